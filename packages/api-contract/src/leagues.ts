import { z } from 'zod';

export const LEAGUE_IDS = ['nhl', 'liiga', 'shl'] as const;
export const leagueIdSchema = z.enum(LEAGUE_IDS);
export type LeagueId = z.infer<typeof leagueIdSchema>;

export interface League {
  id: LeagueId;
  name: string;
  /** IANA zone in which a game's `gameDay` is the date of its `startUtc`. */
  timeZone: string;
  hasGoalClips: boolean;
  hasCondensed: boolean;
}

export const LEAGUES: Record<LeagueId, League> = {
  nhl: {
    id: 'nhl',
    name: 'NHL',
    timeZone: 'America/New_York',
    hasGoalClips: true,
    hasCondensed: true,
  },
  liiga: {
    id: 'liiga',
    name: 'Liiga',
    timeZone: 'Europe/Helsinki',
    hasGoalClips: false,
    hasCondensed: false,
  },
  shl: {
    id: 'shl',
    name: 'SHL',
    timeZone: 'Europe/Stockholm',
    hasGoalClips: false,
    hasCondensed: false,
  },
};
