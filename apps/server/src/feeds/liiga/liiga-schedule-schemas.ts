import { z } from 'zod';
import {
  countSchema,
  createRowListSchema,
  instantSchema,
  logoUrlSchema,
  nameSchema,
  textSchema,
} from '../feed-schemas.ts';
import { goalSchema, powerPlaySchema } from './liiga-detail-schemas.ts';

const teamSchema = powerPlaySchema.extend({
  /** The number in "495643563:kärpät". */
  teamId: z
    .string()
    .transform((teamId) => teamId.split(':')[0])
    .pipe(z.string().regex(/^\d{1,20}$/)),
  teamName: nameSchema,
  logos: z.object({ lightBg: logoUrlSchema }).nullish(),
  goals: countSchema,
  /** Null if malformed: the schedule does not depend on the goal events. */
  goalEvents: z.array(goalSchema).nullable().catch(null),
});
export type LiigaTeam = z.infer<typeof teamSchema>;

const gameSchema = z.object({
  id: z.int().positive(),
  /** The end year: 2027 is 2026-27. */
  season: z.int().min(1).max(9999),
  serie: z.string(),
  start: instantSchema,
  started: z.boolean(),
  ended: z.boolean(),
  finishedType: z.string().catch(''),
  iceRink: z.object({ name: textSchema.nullish() }).nullish(),
  homeTeam: teamSchema,
  awayTeam: teamSchema,
});
export type LiigaGame = z.infer<typeof gameSchema>;

const undecidedTeamSchema = z.object({ teamId: z.literal('').nullish() });

/** A playoff game is listed before its teams are known. It is not malformed, and has no row yet. */
const undecidedGameSchema = z.union([
  z.object({ serie: z.literal('PLAYOFFS'), homeTeam: undecidedTeamSchema }),
  z.object({ serie: z.literal('PLAYOFFS'), awayTeam: undecidedTeamSchema }),
]);

export const gameListSchema = z
  .array(z.unknown())
  .transform((rows) => rows.filter((row) => !undecidedGameSchema.safeParse(row).success))
  .pipe(createRowListSchema(gameSchema, 'Liiga game', 'id'));

export const gameDaySchema = z.object({ games: gameListSchema });
