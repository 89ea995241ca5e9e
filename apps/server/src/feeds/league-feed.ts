import type {
  Broadcast,
  Game,
  GameEvent,
  LeagueId,
  PlayerLine,
  Team,
  TeamGameStats,
  TeamStanding,
  Video,
} from '@freshice/api-contract';

/**
 * One league's data source. An adapter maps the feed to these records and stores nothing.
 * Every method rejects when the feed is unreachable, when its response is invalid, or when
 * `signal` aborts. A season is its start year in every league: 2026 is 2026-27.
 */
export interface LeagueFeed {
  readonly leagueId: LeagueId;

  /** Returns at least the games of `season` within `range`. A feed without a date filter returns the whole season. */
  fetchSchedule(season: number, range: DayRange, signal: AbortSignal): Promise<FeedSchedule>;

  /** Returns null when the feed has no details for this final game. */
  fetchGameDetails(game: FeedGame, signal: AbortSignal): Promise<FeedGameDetails | null>;

  /** Looks up the recaps of these final games. Absent when the schedule carries the recaps. */
  fetchRecaps?(games: FeedGame[], signal: AbortSignal): Promise<Video[]>;

  /**
   * Returns the table after the games of `asOfDate`, or an empty array where none exists.
   * `seasonGames` are the stored games of that season, for a league whose table is computed.
   */
  getStandings(
    asOfDate: string,
    seasonGames: FeedGame[],
    signal: AbortSignal,
  ): Promise<FeedStanding[]>;
}

/** League days as YYYY-MM-DD. Both ends are inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** Player totals restart in each phase. Only `regular` counts in the standings. */
export type SeasonPhase = 'preseason' | 'regular' | 'playoffs' | 'playout' | 'relegation';

/** `homeScore`, `awayScore` and `endType` are null unless `status` is final. */
export interface FeedGame extends Omit<Game, 'updatedAt' | 'videos' | 'broadcasts'> {
  season: number;
  phase: SeasonPhase;
}

export interface FeedSchedule {
  /** Every team that `games` refers to. */
  teams: Team[];
  games: FeedGame[];
  /** Recaps and condensed games. */
  videos: Video[];
  broadcasts: Broadcast[];
}

export type FeedPlayerLine = Omit<PlayerLine, 'seasonGoals' | 'seasonAssists'>;

/** A part that the feed lacks is an empty array. */
export interface FeedGameDetails {
  /** Chronological, with power-play links. Ids are unique within the game. */
  events: GameEvent[];
  /** Goal clips. A recap or condensed game listed here is used only when the schedule has none. */
  videos: Video[];
  playerLines: FeedPlayerLine[];
  teamStats: TeamGameStats[];
  /** `events` or `playerLines` come from a fallback source. They never replace details that did not. */
  isPartial?: boolean;
}

export type FeedStanding = Pick<TeamStanding, 'teamId' | 'rank' | 'points' | 'gamesPlayed'>;
