import { gameIdSchema } from '@freshice/api-contract';
import { z } from 'zod';
import {
  countSchema,
  createRowListSchema,
  instantSchema,
  logoUrlSchema,
  nameSchema,
  textSchema,
} from '../feed-schemas.ts';

const filterOptionsSchema = z.array(z.object({ uuid: z.string(), code: z.string() }));

export const filterSchema = z.object({
  season: filterOptionsSchema.min(1),
  series: filterOptionsSchema,
  gameType: filterOptionsSchema,
  defaultSsgtFilter: z.object({ series: z.string(), gameType: z.string() }),
});

const teamSchema = z.object({
  uuid: nameSchema,
  names: z.object({ code: nameSchema, short: nameSchema, long: nameSchema }),
  icon: logoUrlSchema,
  /** "N/A" before the game. */
  score: countSchema.or(z.string().transform(() => null)).nullish(),
});
export type ShlTeam = z.infer<typeof teamSchema>;

const gameSchema = z.object({
  uuid: gameIdSchema,
  rawStartDateTime: instantSchema,
  state: z.string(),
  overtime: z.boolean(),
  shootout: z.boolean(),
  venueInfo: z.object({ name: textSchema.nullish() }).nullish(),
  homeTeamInfo: teamSchema,
  awayTeamInfo: teamSchema,
});
export type ShlGame = z.infer<typeof gameSchema>;

export const scheduleSchema = z.object({
  gameInfo: createRowListSchema(gameSchema, 'SHL game', 'uuid'),
});
