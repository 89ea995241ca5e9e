import { z } from 'zod';
import {
  clockSchema,
  countSchema,
  createRowListSchema,
  nameSchema,
  periodSchema,
  textSchema,
} from '../feed-schemas.ts';
import { SIDES } from '../game-sides.ts';

/** A string in the play-by-play and an integer in the boxscore. */
const playerIdSchema = nameSchema.or(z.int().transform(String));

/** A malformed name is empty, so that the event or statistics row that carries it is kept. */
const playerNameSchema = textSchema.catch('');

const eventPlayerSchema = z.object({
  playerId: playerIdSchema,
  firstName: playerNameSchema,
  familyName: playerNameSchema,
});
export type ShlEventPlayer = z.infer<typeof eventPlayerSchema>;

export const SHOOTOUT_PERIOD = 99;

const eventBaseSchema = z.object({
  eventUuid: nameSchema,
  /** Follows the order of entry. */
  eventId: z.int(),
  period: periodSchema.or(z.literal('shootout').transform(() => SHOOTOUT_PERIOD)),
  time: clockSchema,
  eventTeam: z.object({ place: z.enum(SIDES) }),
});

const goalSchema = eventBaseSchema.extend({
  type: z.literal('goal'),
  player: eventPlayerSchema,
  assists: z
    .object({ first: eventPlayerSchema.nullish(), second: eventPlayerSchema.nullish() })
    .nullish(),
  goalStatus: z.string().catch(''),
  isEmptyNetGoal: z.boolean().catch(false),
});

const minutesSchema = z.coerce.number().pipe(countSchema).default(0);

const penaltySchema = eventBaseSchema.extend({
  type: z.literal('penalty'),
  /** Null for a team penalty. */
  player: eventPlayerSchema.nullable().catch(null),
  offence: z.string().catch(''),
  variant: z
    .object({
      minorTime: minutesSchema,
      doubleMinorTime: minutesSchema,
      benchTime: minutesSchema,
      majorTime: minutesSchema,
      misconductTime: minutesSchema,
      gMTime: minutesSchema,
      mPTime: minutesSchema,
    })
    .prefault({}),
});

const eventSchema = z.discriminatedUnion('type', [goalSchema, penaltySchema]);
export type ShlEvent = z.infer<typeof eventSchema>;

export const playRowsSchema = z.array(z.looseObject({ type: z.string() }));

export const playByPlaySchema = playRowsSchema
  .transform((rows): unknown[] =>
    rows.filter((row) => ['goal', 'penalty'].includes(row.type) && row.deleted !== true),
  )
  .pipe(z.array(eventSchema));

const boxscoreRowsSchema = createRowListSchema(
  z.object({
    info: z.object({ playerId: playerIdSchema }),
    POS: z.string().catch(''),
    /** Goalkeeper rows have neither goals nor assists. */
    G: countSchema.optional(),
    A: countSchema.optional(),
  }),
  'SHL player',
  'NR',
);

const namesByPlayerIdSchema = z.record(
  z.string(),
  z.object({
    firstName: playerNameSchema,
    lastName: playerNameSchema,
  }),
);

function createSidesSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<'homeTeamValue' | 'awayTeamValue', Value>> {
  return z.object({ homeTeamValue: valueSchema, awayTeamValue: valueSchema });
}

export const boxscoreSchema = z.object({
  stats: createSidesSchema(boxscoreRowsSchema),
  gkStats: createSidesSchema(boxscoreRowsSchema),
  players: createSidesSchema(namesByPlayerIdSchema),
  goalkeepers: createSidesSchema(namesByPlayerIdSchema),
});
export type ShlBoxscore = z.infer<typeof boxscoreSchema>;

const WHOLE_GAME_PERIOD = 0;

const periodStatisticsSchema = z.object({
  period: z.unknown(),
  parsedTotalStatistics: z.array(z.object({ key: z.string(), value: z.unknown() })),
});

const teamTotalsSchema = z
  .object({ statistics: z.array(periodStatisticsSchema) })
  .transform(({ statistics }): unknown => {
    const totals = statistics.find(({ period }) => period === WHOLE_GAME_PERIOD);
    if (!totals?.parsedTotalStatistics.length) return null;
    return Object.fromEntries(totals.parsedTotalStatistics.map(({ key, value }) => [key, value]));
  })
  .pipe(
    z
      .object({
        SOG: countSchema,
        PPG: countSchema,
        NumPP: countSchema,
        PIM: countSchema,
        FOW: countSchema,
      })
      .nullable(),
  );

export const teamStatsSchema = z.object({ home: teamTotalsSchema, away: teamTotalsSchema });
export type ShlTeamStats = z.infer<typeof teamStatsSchema>;
