/** The shortest known SHL recap lasts 172 seconds. */
const MIN_RECAP_DURATION_SEC = 120;
/** A video can be edited after its duration was published. */
const DURATION_TOLERANCE = 0.25;

/**
 * Identifies an advertisement by its duration, for players that do not announce one.
 * Doubtful media counts as an advertisement, because that never reveals or closes.
 */
export function isAdvertisementDuration(
  mediaDurationSec: number,
  expectedDurationSec: number | null,
): boolean {
  const isShorterThanRecap = mediaDurationSec < MIN_RECAP_DURATION_SEC;
  if (expectedDurationSec === null) return isShorterThanRecap;

  const ratio = mediaDurationSec / expectedDurationSec;
  if (ratio < 1 - DURATION_TOLERANCE) return true;
  return ratio > 1 + DURATION_TOLERANCE && isShorterThanRecap;
}
