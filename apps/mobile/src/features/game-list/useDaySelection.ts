import { useState } from 'react';

/** A newer selection belongs to a viewer who is still browsing, so a refresh must not replace it. */
const SELECTION_EXPIRY_MS = 30 * 60_000;

interface DaySelection {
  day: string;
  /** The latest day at the time of the selection. */
  latestDay: string | undefined;
  selectedAtMs: number;
}

/**
 * Follows `latestDay` until the viewer selects a day. An old selection expires when a newer day has
 * final games, so that an app left open overnight shows last night's games.
 */
export function useDaySelection(
  latestDay: string | undefined,
  refreshedAtMs: number,
): [day: string | undefined, selectDay: (day: string) => void] {
  const [selection, setSelection] = useState<DaySelection>();

  function selectDay(day: string): void {
    setSelection({ day, latestDay, selectedAtMs: Date.now() });
  }

  if (!selection) return [latestDay, selectDay];
  const isExpired =
    selection.latestDay !== latestDay &&
    refreshedAtMs - selection.selectedAtMs > SELECTION_EXPIRY_MS;
  return [isExpired ? latestDay : selection.day, selectDay];
}
