import { z } from 'zod';
import { countSchema, createRowListSchema, periodSchema, textSchema } from '../feed-schemas.ts';

/** The feed writes 0 for "no player". */
const playerIdSchema = z
  .int()
  .nullish()
  .transform((playerId) => (playerId ? String(playerId) : null));

const eventBaseSchema = z.object({
  eventId: z.int(),
  period: periodSchema,
  /** Seconds since the opening face-off. */
  gameTime: z.int(),
});
export type LiigaEvent = z.infer<typeof eventBaseSchema>;

const namedPlayerSchema = z
  .object({ playerId: z.int().transform(String), firstName: textSchema, lastName: textSchema })
  .nullable()
  .catch(null);

export const goalSchema = eventBaseSchema.extend({
  goalTypes: z.array(z.string()),
  scorerPlayerId: playerIdSchema,
  assistantPlayerIds: z.array(playerIdSchema),
  scorerPlayer: namedPlayerSchema,
  assistantPlayers: z.array(namedPlayerSchema).catch([]),
});
export type LiigaGoal = z.infer<typeof goalSchema>;

const penaltySchema = eventBaseSchema.extend({
  playerId: playerIdSchema,
  /** The player who serves the penalty, not the victim. */
  suffererPlayerId: playerIdSchema,
  penaltyMinutes: countSchema,
  penaltyFaultType: z.string().catch(''),
  penaltyFaultName: z.string().catch(''),
  penaltyInfo: z.string().catch(''),
});
export type LiigaPenalty = z.infer<typeof penaltySchema>;

export const powerPlaySchema = z.object({
  powerplayGoals: countSchema.catch(0),
  powerplayInstances: countSchema.catch(0),
});

const teamEventsSchema = powerPlaySchema.extend({
  goalEvents: z.array(goalSchema),
  penaltyEvents: z.array(penaltySchema),
});

const rosterSchema = createRowListSchema(
  z.object({
    id: z.int().transform(String),
    firstName: textSchema,
    lastName: textSchema,
    role: z.string().catch(''),
    line: z.int().nullable().catch(null),
  }),
  'Liiga player',
  'id',
);

const awardSchema = z.object({
  awardName: z.string().catch(''),
  awardPoint: z.int().catch(0),
  playerId: playerIdSchema,
});

export const gameDetailSchema = z
  .object({
    // During an outage the feed answers 200 with the rosters and no `game`.
    game: z.object({
      ended: z.boolean(),
      homeTeam: teamEventsSchema,
      awayTeam: teamEventsSchema,
    }),
    homeTeamPlayers: rosterSchema,
    awayTeamPlayers: rosterSchema,
    awards: z.array(awardSchema).nullish(),
  })
  .transform(({ game, homeTeamPlayers, awayTeamPlayers, awards }) => ({
    ended: game.ended,
    home: { ...game.homeTeam, roster: homeTeamPlayers },
    away: { ...game.awayTeam, roster: awayTeamPlayers },
    awards: awards ?? [],
  }));
export type LiigaGameDetail = z.infer<typeof gameDetailSchema>;

const nullableCountSchema = countSchema.nullable().transform((count) => count ?? 0);

const periodStatsSchema = z.object({
  penaltyMinutes: nullableCountSchema,
  faceOffWins: nullableCountSchema,
  periodPlayerStats: z.array(z.object({ playerId: playerIdSchema })),
  goaliePeriodStats: z.array(
    z.object({ playerId: playerIdSchema, period: z.object({ saves: nullableCountSchema }) }),
  ),
});

export const gameStatsSchema = z
  .object({ homeTeam: z.array(periodStatsSchema), awayTeam: z.array(periodStatsSchema) })
  .transform(({ homeTeam, awayTeam }) => ({ home: homeTeam, away: awayTeam }));
export type LiigaGameStats = z.infer<typeof gameStatsSchema>;
