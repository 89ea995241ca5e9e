import type { CoveredGame, Team } from '@freshice/api-contract';
import { getSeasonBroadcasts } from '../broadcasts/season-broadcasts.ts';
import type { GameEntity } from '../database/entities/game.entity.ts';
import type { TeamEntity } from '../database/entities/team.entity.ts';
import { formatInstant } from '../format-instant.ts';
import type { CoveredRelations } from './covered-games.repository.ts';

/** Lists every field: a spread of `game` would send its result. */
export function mapCoveredGame(game: GameEntity, relations: CoveredRelations): CoveredGame {
  const videos = relations.videos.filter(
    ({ gameId }) => gameId === game.id && game.status === 'final',
  );
  const feedBroadcasts = relations.broadcasts.filter(({ gameId }) => gameId === game.id);
  return {
    id: game.id,
    leagueId: game.leagueId,
    gameDay: game.gameDay,
    startUtc: formatInstant(game.startUtc),
    homeTeamId: game.homeTeamId,
    awayTeamId: game.awayTeamId,
    status: game.status,
    arena: game.arena,
    updatedAt: formatInstant(relations.lastSyncedAt),
    videos: videos.map((video) => ({
      id: video.id,
      gameId: game.id,
      kind: video.kind,
      eventId: null,
      embedUrl: video.embedUrl,
      durationSec: video.durationSec,
    })),
    broadcasts: [...feedBroadcasts, ...getSeasonBroadcasts(game)].map((broadcast) => ({
      gameId: game.id,
      region: broadcast.region,
      name: broadcast.name,
      kind: broadcast.kind,
    })),
  };
}

export function mapTeam(team: TeamEntity): Team {
  return {
    id: team.id,
    leagueId: team.leagueId,
    name: team.name,
    shortName: team.shortName,
    abbrev: team.abbrev,
    logoUrl: team.logoUrl,
    primaryColor: team.primaryColor,
    secondaryColor: team.secondaryColor,
  };
}
