import { shiftDay } from '@freshice/api-contract';
import { createHash } from 'node:crypto';
import type { FeedGame } from '../../feeds/league-feed.ts';

export interface FinishedDate {
  asOfDate: string;
  /** Changes when a result on or before `asOfDate` is added or corrected. */
  resultsHash: string;
}

/**
 * Returns the dates of the regular season whose table can no longer change through play, newest
 * first. A date without games is finished when the game day before it is. `seasonGames` must be
 * ordered by start time.
 */
export function listFinishedDates(seasonGames: FeedGame[]): FinishedDate[] {
  const regularGames = seasonGames.filter((game) => game.phase === 'regular');
  const firstDay = regularGames.at(0)?.gameDay;
  const lastDay = regularGames.at(-1)?.gameDay;
  if (!firstDay || !lastDay) return [];

  const finishedDates: FinishedDate[] = [];
  const runningHash = createHash('sha1');
  let isFinished = false;
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) {
    const games = regularGames.filter(
      (game) => game.gameDay === day && game.status !== 'postponed',
    );
    const finalGames = games.filter((game) => game.status === 'final');
    for (const { id, homeScore, awayScore, endType } of finalGames) {
      runningHash.update(JSON.stringify([id, homeScore, awayScore, endType]));
    }
    if (games.length > 0) isFinished = finalGames.length === games.length;
    if (isFinished)
      finishedDates.push({ asOfDate: day, resultsHash: runningHash.copy().digest('hex') });
  }
  return finishedDates.reverse();
}
