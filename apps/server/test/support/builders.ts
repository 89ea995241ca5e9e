import { getLeagueDay } from '../../src/index.ts';

/** The default game is final, and started 13 hours before the test clock. */
export const GAME_DAY = '2026-10-24';
export const MORNING_AFTER = '2026-10-25T12:00:00Z';
export const OLD_START = '2026-10-10T23:00:00Z';

export function buildTeam(id, overrides = {}) {
  return {
    id,
    leagueId: 'nhl',
    name: `${id} name`,
    shortName: `${id} short name`,
    abbrev: id,
    logoUrl: null,
    primaryColor: '#00205B',
    secondaryColor: '#FFFFFF',
    ...overrides,
  };
}

export function buildGame({
  leagueId = 'nhl',
  startUtc = '2026-10-24T23:00:00Z',
  status = 'final',
  ...overrides
} = {}) {
  const result =
    status === 'final'
      ? { homeScore: 2, awayScore: 1, endType: 'ot' }
      : { homeScore: null, awayScore: null, endType: null };
  return {
    id: 'g1',
    leagueId,
    season: 2026,
    phase: 'regular',
    gameDay: getLeagueDay(leagueId, startUtc),
    startUtc,
    homeTeamId: 'TOR',
    awayTeamId: 'MTL',
    status,
    arena: 'Scotiabank Arena',
    ...result,
    ...overrides,
  };
}

/** One game a day from 1 October, with the ids `day1`, `day2` and so on. */
export function buildDailyGames(gameCount) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({
      id: `day${index + 1}`,
      startUtc: new Date(Date.UTC(2026, 9, index + 1, 23)).toISOString(),
    }),
  );
}

export function buildVideo({ id = 'recap1', ...overrides } = {}) {
  const embedUrl = `https://player.example/${id}`;
  return {
    id,
    gameId: 'g1',
    kind: 'recap',
    eventId: null,
    embedUrl,
    durationSec: null,
    ...overrides,
  };
}

export function buildGoalVideo(overrides = {}) {
  return buildVideo({ id: 'clip1', kind: 'goal', eventId: 'goal1', ...overrides });
}

export function buildBroadcast(overrides = {}) {
  return { gameId: 'g1', region: 'CA', name: 'Sportsnet', kind: 'tv', ...overrides };
}

export function buildEvent(overrides = {}) {
  return {
    id: 'goal1',
    gameId: 'g1',
    type: 'goal',
    period: 1,
    clock: '06:00',
    teamId: 'TOR',
    playerIds: ['p1'],
    strength: 'even',
    isEmptyNet: false,
    minutes: null,
    infraction: null,
    causedByPenaltyId: null,
    ...overrides,
  };
}

export function buildPlayerLine(overrides = {}) {
  return {
    gameId: 'g1',
    playerId: 'p1',
    name: 'Alex Player',
    teamId: 'TOR',
    position: 'C',
    goals: 1,
    assists: 0,
    star: 1,
    ...overrides,
  };
}

export function buildTeamStats(overrides = {}) {
  return {
    gameId: 'g1',
    teamId: 'TOR',
    shots: 28,
    ppGoals: 1,
    ppChances: 3,
    pim: 4,
    faceoffPct: 53.6,
    ...overrides,
  };
}

export function buildDetails(overrides = {}) {
  return {
    events: [buildEvent()],
    videos: [buildGoalVideo()],
    playerLines: [buildPlayerLine()],
    teamStats: [buildTeamStats()],
    ...overrides,
  };
}
