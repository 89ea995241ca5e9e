/** Returns 0 to 100 with one decimal, and 0 when no face-off was recorded. */
export function getFaceoffPercentage(wonCount: number, lostCount: number): number {
  const totalCount = wonCount + lostCount;
  return totalCount === 0 ? 0 : convertToPercentage(wonCount / totalCount);
}

export function convertToPercentage(fraction: number): number {
  return Math.round(fraction * 1000) / 10;
}
