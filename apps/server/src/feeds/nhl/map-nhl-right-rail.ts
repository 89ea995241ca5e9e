import type { TeamGameStats } from '@freshice/api-contract';
import { convertToPercentage } from '../faceoff-percentage.ts';
import { getTeamId, type Side } from '../game-sides.ts';
import type { FeedGame, FeedGameDetails } from '../league-feed.ts';
import { buildVideos } from '../videos.ts';
import type { NhlRightRail } from './nhl-gamecenter-schemas.ts';

export function mapNhlRightRail(
  game: FeedGame,
  rightRail: NhlRightRail,
): Pick<FeedGameDetails, 'videos' | 'teamStats'> {
  const homeStats = mapTeamStats(game, rightRail, 'home');
  const awayStats = mapTeamStats(game, rightRail, 'away');
  return {
    videos: buildVideos('nhl', [
      { gameId: game.id, kind: 'recap', videoId: rightRail.gameVideo.threeMinRecap },
      { gameId: game.id, kind: 'condensed', videoId: rightRail.gameVideo.condensedGame },
    ]),
    teamStats: homeStats && awayStats ? [homeStats, awayStats] : [],
  };
}

function mapTeamStats(game: FeedGame, rightRail: NhlRightRail, side: Side): TeamGameStats | null {
  const { sog, pim, powerPlay, faceoffWinningPctg } = rightRail.teamGameStats[side];
  if (sog === undefined || pim === undefined || faceoffWinningPctg === undefined || !powerPlay) {
    return null;
  }
  const [ppGoals, ppChances] = powerPlay;
  return {
    gameId: game.id,
    teamId: getTeamId(game, side),
    shots: sog,
    ppGoals,
    ppChances,
    pim,
    faceoffPct: convertToPercentage(faceoffWinningPctg),
  };
}
