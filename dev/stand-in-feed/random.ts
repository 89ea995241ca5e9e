import seedrandom from 'seedrandom';

/** A deterministic random source: one seed always gives the same sequence. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: string) {
    this.getFraction = seedrandom.alea(seed);
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getFraction() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
