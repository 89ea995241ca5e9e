import { z } from 'zod';
import { coveredGameSchema, teamSchema, videoSchema } from './covered-game.ts';
import {
  gameEventSchema,
  gameSchema,
  playerLineSchema,
  teamGameStatsSchema,
} from './game-result.ts';
import { leagueIdSchema } from './leagues.ts';
import { teamStandingSchema } from './standings.ts';

/** `GET /games?league=&day=` */
export const gameDayResponseSchema = z.object({
  leagueId: leagueIdSchema,
  day: z.iso.date(),
  previousGameDay: z.iso.date().nullable(),
  nextGameDay: z.iso.date().nullable(),
  teams: z.array(teamSchema),
  games: z.array(coveredGameSchema),
});
export type GameDayResponse = z.infer<typeof gameDayResponseSchema>;

/** `GET /games/{league}/{id}/covered` */
export const coveredGameResponseSchema = z.object({
  teams: z.array(teamSchema),
  game: coveredGameSchema,
});
export type CoveredGameResponse = z.infer<typeof coveredGameResponseSchema>;

/** `GET /games/{league}/{id}`: the only response with a game's result. `events` are chronological. */
export const gameDetailsResponseSchema = z.object({
  teams: z.array(teamSchema),
  game: gameSchema,
  events: z.array(gameEventSchema),
  goalVideos: z.array(videoSchema),
  playerLines: z.array(playerLineSchema),
  teamStats: z.array(teamGameStatsSchema),
});
export type GameDetailsResponse = z.infer<typeof gameDetailsResponseSchema>;

/** `GET /standings?league=&asOf=` */
export const standingsResponseSchema = z.object({
  leagueId: leagueIdSchema,
  standings: z.array(teamStandingSchema),
});
export type StandingsResponse = z.infer<typeof standingsResponseSchema>;
