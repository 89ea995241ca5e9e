import { z } from 'zod';
import { type LeagueId, leagueIdSchema, LEAGUES } from './leagues.ts';

/** Game ids are opaque and case-sensitive. They are unique only within a league. */
export const gameIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, hyphens or underscores');

export const teamSchema = z.object({
  id: z.string(),
  leagueId: leagueIdSchema,
  name: z.string(),
  shortName: z.string(),
  abbrev: z.string(),
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
  secondaryColor: z.string(),
});
export type Team = z.infer<typeof teamSchema>;

/** Returns a team of a response. Its `teams` include every team that it refers to. */
export function getTeam(teams: Team[], teamId: string): Team {
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw new Error(`teams has no entry with id "${teamId}"`);
  return team;
}

export const videoSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  kind: z.enum(['recap', 'condensed', 'goal']),
  eventId: z.string().nullable(),
  embedUrl: z.string(),
  durationSec: z.int().positive().nullable(),
});
export type Video = z.infer<typeof videoSchema>;
export type VideoKind = Video['kind'];

/** Excludes goal clips, because their count equals the number of goals. */
export const coveredVideoSchema = videoSchema.extend({
  kind: z.enum(['recap', 'condensed']),
  eventId: z.null(),
});
export type CoveredVideo = z.infer<typeof coveredVideoSchema>;

export function listCoveredVideoKinds(leagueId: LeagueId): CoveredVideo['kind'][] {
  return LEAGUES[leagueId].hasCondensed ? ['recap', 'condensed'] : ['recap'];
}

export const TV_REGIONS = ['FI', 'US', 'CA'] as const;
export type TvRegion = (typeof TV_REGIONS)[number];

export const broadcastSchema = z.object({
  gameId: z.string(),
  region: z.enum(TV_REGIONS),
  name: z.string(),
  kind: z.enum(['tv', 'stream']),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

/** A game before the reveal. No field depends on the result. */
export const coveredGameSchema = z.object({
  id: gameIdSchema,
  leagueId: leagueIdSchema,
  gameDay: z.iso.date(),
  startUtc: z.iso.datetime(),
  homeTeamId: z.string(),
  awayTeamId: z.string(),
  status: z.enum(['scheduled', 'live', 'final', 'postponed']),
  arena: z.string(),
  /** The league's last sync time. A per-game time would show when the game ended. */
  updatedAt: z.iso.datetime(),
  videos: z.array(coveredVideoSchema),
  broadcasts: z.array(broadcastSchema),
});
export type CoveredGame = z.infer<typeof coveredGameSchema>;
export type GameStatus = CoveredGame['status'];
