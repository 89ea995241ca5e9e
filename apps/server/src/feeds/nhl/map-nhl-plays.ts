import type { GameEvent, PlayerPosition } from '@freshice/api-contract';
import type { FeedGame, FeedGameDetails } from '../league-feed.ts';
import { buildPlayerLines, formatPlayerName, type GamePlayer } from '../player-lines.ts';
import { buildGoalEvent, buildPenaltyEvent, buildTimeline } from '../timeline.ts';
import { buildVideos, type VideoReference } from '../videos.ts';
import { mapNhlInfraction } from './map-nhl-infraction.ts';
import type {
  NhlLanding,
  NhlLandingGoal,
  NhlPlay,
  NhlPlayByPlay,
} from './nhl-gamecenter-schemas.ts';

/** Only `playByPlay` has penalty ids and rosters. Only `landing` has strengths, clips and stars. */
interface PlaySources {
  game: FeedGame;
  landing: NhlLanding;
  playByPlay: NhlPlayByPlay;
}

const POSITION_BY_CODE = new Map<string, PlayerPosition>([
  ['C', 'C'],
  ['L', 'LW'],
  ['R', 'RW'],
  ['D', 'D'],
  ['G', 'G'],
]);

export function mapNhlPlays(sources: PlaySources): Omit<FeedGameDetails, 'teamStats'> {
  const events = buildTimeline(
    sources.playByPlay.plays
      .filter((play) => play.periodDescriptor.periodType !== 'SO')
      .sort((first, second) => first.sortOrder - second.sortOrder)
      .map((play) => mapPlay(play, sources)),
  );
  const clipReferences = events
    .filter((event) => event.type === 'goal')
    .map((goal) => getClipReference(goal, sources));
  return {
    events,
    videos: buildVideos('nhl', clipReferences),
    playerLines: buildPlayerLines(sources.game.id, listPlayers(sources), events),
  };
}

function mapPlay(play: NhlPlay, sources: PlaySources): GameEvent {
  const base = {
    id: play.eventId,
    gameId: sources.game.id,
    period: play.periodDescriptor.number,
    clock: play.timeInPeriod,
    teamId: resolveTeamId(play.details.eventOwnerTeamId, sources),
    playerIds: listPlayerIds(play),
  };
  if (play.typeDescKey === 'penalty') {
    return buildPenaltyEvent(base, play.details.duration, mapNhlInfraction(play.details.descKey));
  }
  const { strength, goalModifier } = getLandingGoal(play.eventId, sources);
  const isEmptyNet = goalModifier.includes('empty-net');
  return buildGoalEvent(base, strength === 'ev' ? 'even' : strength, isEmptyNet);
}

function listPlayerIds({ typeDescKey, details }: NhlPlay): string[] {
  const playerIds =
    typeDescKey === 'goal'
      ? [details.scoringPlayerId, details.assist1PlayerId, details.assist2PlayerId]
      : [details.committedByPlayerId];
  return playerIds.filter((playerId) => playerId !== undefined);
}

function getLandingGoal(eventId: string, { game, landing }: PlaySources): NhlLandingGoal {
  const goal = landing.summary.scoring
    .flatMap((period) => period.goals)
    .find((candidate) => candidate.eventId === eventId);
  if (!goal) throw new Error(`The landing response of NHL game ${game.id} lacks goal ${eventId}`);
  return goal;
}

function getClipReference(goal: GameEvent, sources: PlaySources): VideoReference {
  const videoId = getLandingGoal(goal.id, sources).highlightClip;
  return { gameId: goal.gameId, kind: 'goal', eventId: goal.id, videoId };
}

function listPlayers(sources: PlaySources): GamePlayer[] {
  const { threeStars } = sources.landing.summary;
  return sources.playByPlay.rosterSpots.map((player) => ({
    playerId: player.playerId,
    name: formatPlayerName(player.firstName, player.lastName),
    teamId: resolveTeamId(player.teamId, sources),
    position: POSITION_BY_CODE.get(player.positionCode) ?? null,
    star: threeStars.find(({ playerId }) => playerId === player.playerId)?.star ?? null,
  }));
}

function resolveTeamId(numericTeamId: number, { game, playByPlay }: PlaySources): string {
  return numericTeamId === playByPlay.homeTeam.id ? game.homeTeamId : game.awayTeamId;
}
