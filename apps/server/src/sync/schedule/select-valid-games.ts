import { gameSchema } from '@freshice/api-contract';
import { z } from 'zod';
import type { FeedGame, FeedSchedule } from '../../feeds/league-feed.ts';
import { removeDuplicates } from '../../feeds/remove-duplicates.ts';

/** Returns the games that can be stored and served, one per id. */
export function selectValidGames(
  schedule: FeedSchedule,
  onInvalidGame: (game: FeedGame, error: Error) => void,
): FeedGame[] {
  const teamIds = new Set(schedule.teams.map((team) => team.id));
  const teamIdSchema = z.string().refine((id) => teamIds.has(id), 'is not a team of the schedule');
  const storableGameSchema = gameSchema
    .omit({ updatedAt: true, videos: true, broadcasts: true })
    .extend({
      homeTeamId: teamIdSchema,
      awayTeamId: teamIdSchema,
      arena: z.string().refine((arena) => !arena.includes('\0'), 'contains a NUL character'),
    });

  const validGames = schedule.games.filter((game) => {
    const { error } = storableGameSchema.safeParse(game);
    if (error) onInvalidGame(game, error);
    return !error;
  });
  return removeDuplicates(validGames, (game) => game.id);
}
