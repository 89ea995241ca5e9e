import type { FeedGame, FeedGameDetails } from '../league-feed.ts';
import type { LiigaGameDetail, LiigaGameStats } from './liiga-detail-schemas.ts';
import type { LiigaGame } from './liiga-schedule-schemas.ts';
import { mapLiigaEvents } from './map-liiga-events.ts';
import { mapLiigaPlayers } from './map-liiga-players.ts';
import { mapLiigaTeamStats } from './map-liiga-team-stats.ts';

export function mapLiigaDetails(
  game: FeedGame,
  detail: LiigaGameDetail,
  stats: LiigaGameStats | null,
): FeedGameDetails {
  const events = mapLiigaEvents(game, detail);
  return {
    events,
    videos: [],
    playerLines: mapLiigaPlayers(game, detail, stats, events),
    teamStats: mapLiigaTeamStats(game, detail, stats),
  };
}

/** A season list row has the goals and their players, but no penalties, rosters or stars. */
export function convertListRowToDetail(row: LiigaGame): LiigaGameDetail | null {
  const { ended, homeTeam, awayTeam } = row;
  if (!ended || !homeTeam.goalEvents || !awayTeam.goalEvents) return null;
  return {
    ended,
    home: { ...homeTeam, goalEvents: homeTeam.goalEvents, penaltyEvents: [], roster: [] },
    away: { ...awayTeam, goalEvents: awayTeam.goalEvents, penaltyEvents: [], roster: [] },
    awards: [],
  };
}
