import { gameIdSchema, LEAGUE_IDS } from '@freshice/api-contract';
import { z } from 'zod';

const LEAGUE_ERROR = `must be exactly one of ${LEAGUE_IDS.join(', ')}`;

export const leagueParameterSchema = z
  .string(LEAGUE_ERROR)
  .trim()
  .toLowerCase()
  .meta({ enum: [...LEAGUE_IDS] })
  .pipe(z.enum(LEAGUE_IDS, LEAGUE_ERROR));

/** ISO 8601 allows the year 0000, which PostgreSQL rejects. */
const dayParameterSchema = z.iso
  .date({ error: 'must be exactly one valid date as YYYY-MM-DD', abort: true })
  .refine((day) => day >= '1900' && day < '3000', 'must be in the years 1900 to 2999');

export const gameDayQuerySchema = z.object({
  league: leagueParameterSchema,
  day: dayParameterSchema.optional(),
});
export type GameDayQuery = z.infer<typeof gameDayQuerySchema>;

export const gamePathSchema = z.object({ league: leagueParameterSchema, id: gameIdSchema });
export type GamePath = z.infer<typeof gamePathSchema>;

export const standingsQuerySchema = z.object({
  league: leagueParameterSchema,
  asOf: dayParameterSchema,
});
export type StandingsQuery = z.infer<typeof standingsQuerySchema>;
