import { z } from 'zod';
import {
  countSchema,
  createRowListSchema,
  instantSchema,
  logoUrlSchema,
  nameSchema,
  textSchema,
} from '../feed-schemas.ts';

export const localizedTextSchema = z
  .object({ default: textSchema })
  .transform((text) => text.default);

/** Converts 20262027 to 2026. */
const seasonSchema = z.int().transform((seasonId) => Math.floor(seasonId / 10_000));

const teamSchema = z.object({
  abbrev: nameSchema,
  placeName: localizedTextSchema.default(''),
  commonName: localizedTextSchema.default(''),
  logo: logoUrlSchema,
  score: countSchema.optional(),
});
export type NhlTeam = z.infer<typeof teamSchema>;

const broadcastSchema = z.object({
  countryCode: z.string(),
  network: nameSchema,
  sequenceNumber: z.number().default(0),
});
export type NhlBroadcast = z.infer<typeof broadcastSchema>;

const gameSchema = z.object({
  id: z.int().positive().transform(String),
  season: seasonSchema,
  gameType: z.literal([1, 2, 3]),
  startTimeUTC: instantSchema,
  venue: localizedTextSchema.default(''),
  gameState: z.enum(['FUT', 'PRE', 'LIVE', 'CRIT', 'OVER', 'FINAL', 'OFF']),
  gameScheduleState: z.string(),
  gameOutcome: z.object({ lastPeriodType: z.enum(['REG', 'OT', 'SO']) }).optional(),
  homeTeam: teamSchema,
  awayTeam: teamSchema,
  tvBroadcasts: createRowListSchema(broadcastSchema, 'NHL broadcast', 'id').catch([]),
  threeMinRecap: z.string().nullish(),
  condensedGame: z.string().nullish(),
});
export type NhlGame = z.infer<typeof gameSchema>;

/** All-Star and international games. Their teams can be undecided, so they are not validated. */
const nonLeagueGameSchema = z.object({ gameType: z.int().gt(3) });

export const scheduleWeekSchema = z.object({
  nextStartDate: z.iso.date().optional(),
  preSeasonStartDate: z.iso.date().optional(),
  gameWeek: z
    .array(z.object({ games: z.array(z.unknown()) }))
    .transform((days) => days.flatMap((day) => day.games))
    .transform((rows) => rows.filter((row) => !nonLeagueGameSchema.safeParse(row).success))
    .pipe(createRowListSchema(gameSchema, 'NHL game', 'id')),
});
export type NhlScheduleWeek = z.infer<typeof scheduleWeekSchema>;

export const standingsSchema = z.object({
  standings: z.array(
    z.object({
      seasonId: seasonSchema,
      teamAbbrev: localizedTextSchema,
      leagueSequence: countSchema,
      points: countSchema,
      gamesPlayed: countSchema,
    }),
  ),
});
export type NhlStandings = z.infer<typeof standingsSchema>;
