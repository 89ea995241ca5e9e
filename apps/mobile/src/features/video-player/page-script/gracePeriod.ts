/** Returns a function that tells whether its argument has been true for `durationMs` in a row. */
export function createGracePeriod(durationMs: number): (condition: boolean) => boolean {
  let startMs: number | undefined;

  return (condition) => {
    startMs = condition ? (startMs ?? performance.now()) : undefined;
    return startMs !== undefined && performance.now() - startMs > durationMs;
  };
}
