import type { GameEvent, PlayerPosition } from '@freshice/api-contract';
import { getTeamId, SIDES } from '../game-sides.ts';
import type { FeedGame, FeedPlayerLine } from '../league-feed.ts';
import { buildPlayerLines, formatPlayerName } from '../player-lines.ts';
import type { LiigaGameDetail, LiigaGameStats } from './liiga-detail-schemas.ts';
import { isGoal } from './liiga-goals.ts';

type TeamDetail = LiigaGameDetail['home'];
type RosterPlayer = TeamDetail['roster'][number];

const POSITION_BY_ROLE = new Map<string, PlayerPosition>([
  ['GOALIE', 'G'],
  ['DEFENSEMAN', 'D'],
  ['LEFT_DEFENSEMAN', 'D'],
  ['RIGHT_DEFENSEMAN', 'D'],
  ['SEVENTH_DEFENSEMAN', 'D'],
  ['EIGHTH_DEFENSEMAN', 'D'],
  ['CENTER', 'C'],
  ['LEFT_WING', 'LW'],
  ['RIGHT_WING', 'RW'],
  ['STRIKER', 'F'],
  ['THIRTEENTH_STRIKER', 'F'],
]);

const STAR_AWARD_PREFIX = 'Alumni';

const STAR_BY_AWARD_POINT = new Map([
  [3, 1],
  [2, 2],
  [1, 3],
]);

export function mapLiigaPlayers(
  game: FeedGame,
  detail: LiigaGameDetail,
  stats: LiigaGameStats | null,
  events: GameEvent[],
): FeedPlayerLine[] {
  const starByPlayerId = new Map(
    detail.awards
      .filter((award) => award.awardName.startsWith(STAR_AWARD_PREFIX))
      .map((award) => [award.playerId, STAR_BY_AWARD_POINT.get(award.awardPoint)]),
  );
  const players = SIDES.flatMap((side) => {
    const teamId = getTeamId(game, side);
    const participantIds = new Set([
      ...events.filter((event) => event.teamId === teamId).flatMap((event) => event.playerIds),
      ...listStatsPlayerIds(stats?.[side] ?? []),
      ...starByPlayerId.keys(),
    ]);
    return listTeamPlayers(detail[side], participantIds).map((player) => ({
      playerId: player.id,
      name: formatPlayerName(player.firstName, player.lastName),
      teamId,
      position: POSITION_BY_ROLE.get(player.role) ?? null,
      star: starByPlayerId.get(player.id) ?? null,
    }));
  });
  return buildPlayerLines(game.id, players, events);
}

function listStatsPlayerIds(periods: LiigaGameStats['home']): (string | null)[] {
  return periods
    .flatMap((period) => [...period.periodPlayerStats, ...period.goaliePeriodStats])
    .map((player) => player.playerId);
}

/**
 * A roster includes players who did not dress, and before 2025-26 no player has a `line`.
 * The players named in the goal events follow, for those who are missing from the roster.
 */
function listTeamPlayers(team: TeamDetail, participantIds: Set<string | null>): RosterPlayer[] {
  const dressedPlayers = team.roster.filter(
    (player) => player.line !== null || participantIds.has(player.id),
  );
  const goalPlayers = team.goalEvents
    .filter(isGoal)
    .flatMap((goal) => [goal.scorerPlayer, ...goal.assistantPlayers])
    .filter((player) => player !== null)
    .map(({ playerId, ...names }) => ({ id: playerId, ...names, role: '', line: null }));
  return [...dressedPlayers, ...goalPlayers];
}
