import type {
  Game,
  GameDetailsResponse,
  GameEvent,
  PlayerLine,
  Team,
  TeamGameStats,
  TeamStanding,
  Video,
} from '@freshice/api-contract';

/** Breakfast in New York on the morning after `GAME_DAY`. */
export const NOW = '2026-10-25T11:12:00Z';
export const GAME_DAY = '2026-10-24';
export const GAME_ID = '2026020169';

export function buildTeam(id: string, name: string, shortName: string): Team {
  return {
    id,
    leagueId: 'nhl',
    name,
    shortName,
    abbrev: id,
    logoUrl: null,
    primaryColor: '#002654',
    secondaryColor: '#CE1126',
  };
}

export const HOME_TEAM = buildTeam('CBJ', 'Columbus Blue Jackets', 'Blue Jackets');
export const AWAY_TEAM = buildTeam('VGK', 'Vegas Golden Knights', 'Golden Knights');
export const OTHER_TEAMS = [
  buildTeam('PIT', 'Pittsburgh Penguins', 'Penguins'),
  buildTeam('NSH', 'Nashville Predators', 'Predators'),
];

export function buildVideo({ id = '1001', ...fields }: Partial<Video> = {}): Video {
  return {
    id,
    gameId: GAME_ID,
    kind: 'recap',
    eventId: null,
    embedUrl: `https://players.brightcove.net/1/player_default/index.html?videoId=${id}`,
    durationSec: null,
    ...fields,
  };
}

export function buildGoal(fields: Partial<GameEvent> = {}): GameEvent {
  return {
    id: 'goal-1',
    gameId: GAME_ID,
    type: 'goal',
    period: 1,
    clock: '11:51',
    teamId: HOME_TEAM.id,
    playerIds: ['fantilli'],
    strength: 'even',
    isEmptyNet: false,
    minutes: null,
    infraction: null,
    causedByPenaltyId: null,
    ...fields,
  };
}

export function buildPenalty(fields: Partial<GameEvent> = {}): GameEvent {
  return buildGoal({
    id: 'penalty-1',
    type: 'penalty',
    clock: '10:15',
    teamId: AWAY_TEAM.id,
    playerIds: ['theodore'],
    strength: null,
    minutes: 2,
    infraction: 'holding',
    ...fields,
  });
}

export function buildPlayerLine(fields: Partial<PlayerLine> = {}): PlayerLine {
  return {
    gameId: GAME_ID,
    playerId: 'fantilli',
    name: 'Adam Fantilli',
    teamId: HOME_TEAM.id,
    position: 'C',
    goals: 1,
    assists: 0,
    seasonGoals: 7,
    seasonAssists: 5,
    star: null,
    ...fields,
  };
}

export function buildTeamStats(fields: Partial<TeamGameStats> = {}): TeamGameStats {
  return {
    gameId: GAME_ID,
    teamId: HOME_TEAM.id,
    shots: 24,
    ppGoals: 1,
    ppChances: 3,
    pim: 2,
    faceoffPct: 47,
    ...fields,
  };
}

export function buildStanding(fields: Partial<TeamStanding> = {}): TeamStanding {
  return {
    teamId: HOME_TEAM.id,
    asOfDate: '2026-10-23',
    rank: 14,
    points: 12,
    gamesPlayed: 10,
    lastCountedGame: null,
    ...fields,
  };
}

type GameFields = Partial<Game> & Partial<Omit<GameDetailsResponse, 'game'>>;

/**
 * Everything that the server knows about a game: by default, a final NHL game with a recap that
 * the Blue Jackets won 2–1 at home. `teams` is the home team, then the away team.
 */
export function buildGame({
  teams = [HOME_TEAM, AWAY_TEAM],
  events = [],
  goalVideos = [],
  teamStats = [],
  playerLines = [
    buildPlayerLine(),
    buildPlayerLine({
      playerId: 'theodore',
      name: 'Shea Theodore',
      teamId: AWAY_TEAM.id,
      position: 'D',
      goals: 0,
    }),
  ],
  ...fields
}: GameFields = {}): GameDetailsResponse {
  const game: Game = {
    id: GAME_ID,
    leagueId: 'nhl',
    gameDay: GAME_DAY,
    startUtc: `${fields.gameDay ?? GAME_DAY}T23:00:00Z`,
    homeTeamId: teams[0].id,
    awayTeamId: teams[1].id,
    status: 'final',
    arena: 'Nationwide Arena',
    updatedAt: NOW,
    videos: [buildVideo()],
    broadcasts: [],
    homeScore: 2,
    awayScore: 1,
    endType: 'regulation',
    ...fields,
  };
  return { teams, game, events, goalVideos, playerLines, teamStats };
}
