import { z } from 'zod';
import { clockSchema, countSchema, createRowListSchema, periodSchema } from '../feed-schemas.ts';
import { localizedTextSchema } from './nhl-schedule-schemas.ts';

const idSchema = z.int().transform(String);

/** A cached response can predate the end of the game, and would lack its last events. */
const finalStateSchema = z.enum(['FINAL', 'OFF'], 'the game is not final');

const landingGoalSchema = z.object({
  eventId: idSchema.optional(),
  strength: z.enum(['ev', 'pp', 'sh']).catch('ev'),
  goalModifier: z.string().default('none'),
  highlightClip: idSchema.optional(),
});
export type NhlLandingGoal = z.infer<typeof landingGoalSchema>;

export const landingSchema = z.object({
  gameState: finalStateSchema,
  summary: z.object({
    scoring: z.array(z.object({ goals: z.array(landingGoalSchema) })),
    threeStars: createRowListSchema(
      z.object({ star: z.int().min(1).max(3), playerId: idSchema }),
      'NHL star',
      'playerId',
    ).default([]),
  }),
});
export type NhlLanding = z.infer<typeof landingSchema>;

const playBaseSchema = z.object({
  eventId: idSchema,
  sortOrder: z.number(),
  periodDescriptor: z.object({ number: periodSchema, periodType: z.string() }),
  timeInPeriod: clockSchema,
});

const goalPlaySchema = playBaseSchema.extend({
  typeDescKey: z.literal('goal'),
  details: z.object({
    eventOwnerTeamId: z.int(),
    scoringPlayerId: idSchema,
    assist1PlayerId: idSchema.optional(),
    assist2PlayerId: idSchema.optional(),
  }),
});

const penaltyPlaySchema = playBaseSchema.extend({
  typeDescKey: z.literal('penalty'),
  details: z.object({
    eventOwnerTeamId: z.int(),
    descKey: z.string().default(''),
    duration: countSchema.default(0),
    committedByPlayerId: idSchema.optional(),
  }),
});

const playSchema = z.discriminatedUnion('typeDescKey', [goalPlaySchema, penaltyPlaySchema]);
export type NhlPlay = z.infer<typeof playSchema>;

const rosterSpotSchema = z.object({
  playerId: idSchema,
  teamId: z.int(),
  firstName: localizedTextSchema,
  lastName: localizedTextSchema,
  positionCode: z.string().default(''),
});

export const playByPlaySchema = z.object({
  gameState: finalStateSchema,
  homeTeam: z.object({ id: z.int() }),
  plays: z
    .array(z.looseObject({ typeDescKey: z.string() }))
    .transform((plays): unknown[] =>
      plays.filter((play) => play.typeDescKey === 'goal' || play.typeDescKey === 'penalty'),
    )
    .pipe(z.array(playSchema)),
  rosterSpots: createRowListSchema(rosterSpotSchema, 'NHL player', 'playerId'),
});
export type NhlPlayByPlay = z.infer<typeof playByPlaySchema>;

const teamStatsSchema = z
  .object({
    sog: countSchema,
    pim: countSchema,
    faceoffWinningPctg: z.number().min(0).max(1),
    powerPlay: z
      .string()
      .transform((goalsAndChances) => goalsAndChances.split('/').map(Number))
      .pipe(z.tuple([countSchema, countSchema])),
  })
  .partial();

export const rightRailSchema = z.object({
  gameVideo: z.object({ threeMinRecap: idSchema, condensedGame: idSchema }).partial().default({}),
  teamGameStats: z
    .array(z.looseObject({ category: z.string() }))
    .default([])
    .transform((rows): unknown => ({
      home: Object.fromEntries(rows.map((row) => [row.category, row.homeValue])),
      away: Object.fromEntries(rows.map((row) => [row.category, row.awayValue])),
    }))
    .pipe(z.object({ home: teamStatsSchema, away: teamStatsSchema })),
});
export type NhlRightRail = z.infer<typeof rightRailSchema>;
