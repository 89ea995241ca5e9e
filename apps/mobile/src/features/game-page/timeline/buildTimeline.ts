import { type GameEvent, getTeam, type Team, type Video } from '@freshice/api-contract';
import type { FinalGame, GameResult } from '../../../api/gameResult';
import type { Score } from '../../matchup/matchup';
import { abbreviateName } from '../abbreviateName';

export const REGULATION_PERIOD_COUNT = 3;

export interface TimelineEntry {
  event: GameEvent;
  team: Team;
  /** The scorer or the offender. Undefined for a team penalty, or when the feed has no name. */
  playerName: string | undefined;
}

export interface GoalEntry extends TimelineEntry {
  assistNames: string[];
  /** Null when the goal events disagree with the final score, because it could be wrong. */
  runningScore: Score | null;
  clip: Video | undefined;
  causingPenalty: TimelineEntry | undefined;
}

export interface TimelinePeriod {
  periodNumber: number;
  entries: (TimelineEntry | GoalEntry)[];
}

export function isGoalEntry(entry: TimelineEntry): entry is GoalEntry {
  return entry.event.type === 'goal';
}

function countGoals(game: FinalGame, events: GameEvent[]): Score {
  const goals = events.filter(({ type }) => type === 'goal');
  return {
    homeScore: goals.filter(({ teamId }) => teamId === game.homeTeamId).length,
    awayScore: goals.filter(({ teamId }) => teamId === game.awayTeamId).length,
  };
}

/** A feed occasionally omits or repeats a goal. The deciding shootout goal is never an event. */
export function hasEveryGoal({ game, events }: GameResult): boolean {
  const { homeScore, awayScore } = countGoals(game, events);
  if (game.endType !== 'so') return homeScore === game.homeScore && awayScore === game.awayScore;
  return homeScore === awayScore && homeScore === Math.min(game.homeScore, game.awayScore);
}

function findPlayerName(
  { playerLines }: GameResult,
  playerId: string | undefined,
): string | undefined {
  const line = playerLines.find((playerLine) => playerLine.playerId === playerId);
  return line && abbreviateName(line.name);
}

function buildEntry(result: GameResult, event: GameEvent): TimelineEntry {
  return {
    event,
    team: getTeam(result.teams, event.teamId),
    playerName: findPlayerName(result, event.playerIds[0]),
  };
}

/** Groups the events by period. Every period that was played is present, also one without events. */
export function buildTimeline(result: GameResult): TimelinePeriod[] {
  const { game, events, goalVideos } = result;
  const hasRunningScore = hasEveryGoal(result);

  const entries = events.map((event, eventIndex): TimelineEntry | GoalEntry => {
    if (event.type === 'penalty') return buildEntry(result, event);
    const penalty = events.find(({ id }) => id === event.causedByPenaltyId);
    return {
      ...buildEntry(result, event),
      assistNames: event.playerIds.slice(1).flatMap((id) => findPlayerName(result, id) ?? []),
      runningScore: hasRunningScore ? countGoals(game, events.slice(0, eventIndex + 1)) : null,
      clip: goalVideos.find(({ eventId }) => eventId === event.id),
      causingPenalty: penalty && buildEntry(result, penalty),
    };
  });

  const minPeriodCount = REGULATION_PERIOD_COUNT + (game.endType === 'regulation' ? 0 : 1);
  const periodCount = Math.max(minPeriodCount, ...events.map(({ period }) => period));
  return Array.from({ length: periodCount }, (_, periodIndex) => ({
    periodNumber: periodIndex + 1,
    entries: entries.filter(({ event }) => event.period === periodIndex + 1),
  }));
}
