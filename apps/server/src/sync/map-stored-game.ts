import type { GameEntity } from '../database/entities/game.entity.ts';
import type { FeedGame } from '../feeds/league-feed.ts';
import { formatInstant } from '../format-instant.ts';

export function mapStoredGame(game: Pick<GameEntity, keyof FeedGame>): FeedGame {
  return {
    id: game.id,
    leagueId: game.leagueId,
    season: game.season,
    phase: game.phase,
    gameDay: game.gameDay,
    startUtc: formatInstant(game.startUtc),
    homeTeamId: game.homeTeamId,
    awayTeamId: game.awayTeamId,
    status: game.status,
    arena: game.arena,
    homeScore: game.homeScore,
    awayScore: game.awayScore,
    endType: game.endType,
  };
}
