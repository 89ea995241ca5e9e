/** Builders of NHL responses. The default game is Montréal at Toronto, 0-1 in regulation. */

export const NHL_GAME_ID = 2026020001;
export const TORONTO_ID = 10;
export const MONTREAL_ID = 8;

export function buildNhlTeam(abbrev, overrides = {}) {
  return {
    abbrev,
    placeName: { default: 'Place' },
    commonName: { default: 'Nickname' },
    logo: `https://assets.nhle.com/logos/nhl/svg/${abbrev}_light.svg`,
    ...overrides,
  };
}

export function buildNhlGame(overrides = {}) {
  return {
    id: NHL_GAME_ID,
    season: 20262027,
    gameType: 2,
    startTimeUTC: '2026-10-24T23:00:00Z',
    venue: { default: 'Scotiabank Arena' },
    gameState: 'OFF',
    gameScheduleState: 'OK',
    gameOutcome: { lastPeriodType: 'REG' },
    homeTeam: buildNhlTeam('TOR', { score: 1 }),
    awayTeam: buildNhlTeam('MTL', { score: 0 }),
    tvBroadcasts: [],
    threeMinRecap: '/video/mtl-at-tor-recap-6400000001112',
    condensedGame: '/video/mtl-at-tor-condensed-game-6400000002112',
    ...overrides,
  };
}

/** `/schedule/{date}` */
export function buildNhlWeek(games = [buildNhlGame()], overrides = {}) {
  return { gameWeek: [{ games }], ...overrides };
}

export function buildNhlLandingGoal(overrides = {}) {
  return {
    eventId: 100,
    strength: 'ev',
    goalModifier: 'none',
    highlightClip: 6400000003112,
    ...overrides,
  };
}

/** `/gamecenter/{id}/landing` */
export function buildNhlLanding({
  goals = [buildNhlLandingGoal()],
  threeStars = [],
  gameState = 'OFF',
} = {}) {
  return { gameState, summary: { scoring: [{ goals }], threeStars } };
}

function buildNhlPlay(typeDescKey, eventId, sortOrder, timeInPeriod) {
  const periodDescriptor = { number: 1, periodType: 'REG' };
  return { typeDescKey, eventId, sortOrder, periodDescriptor, timeInPeriod };
}

export function buildNhlGoalPlay({ details = {}, ...overrides } = {}) {
  return {
    ...buildNhlPlay('goal', 100, 200, '06:00'),
    details: { eventOwnerTeamId: TORONTO_ID, scoringPlayerId: 1, ...details },
    ...overrides,
  };
}

export function buildNhlPenaltyPlay({ details = {}, ...overrides } = {}) {
  return {
    ...buildNhlPlay('penalty', 500, 100, '05:00'),
    details: {
      eventOwnerTeamId: MONTREAL_ID,
      descKey: 'hooking',
      duration: 2,
      committedByPlayerId: 2,
      ...details,
    },
    ...overrides,
  };
}

export function buildNhlRosterSpot(playerId, overrides = {}) {
  return {
    playerId,
    teamId: TORONTO_ID,
    firstName: { default: 'Alex' },
    lastName: { default: `Player${playerId}` },
    positionCode: 'C',
    ...overrides,
  };
}

/** `/gamecenter/{id}/play-by-play` */
export function buildNhlPlayByPlay(overrides = {}) {
  return {
    gameState: 'OFF',
    homeTeam: { id: TORONTO_ID },
    awayTeam: { id: MONTREAL_ID },
    plays: [{ eventId: 1, typeDescKey: 'faceoff' }, buildNhlGoalPlay()],
    rosterSpots: [buildNhlRosterSpot(1), buildNhlRosterSpot(2, { teamId: MONTREAL_ID })],
    ...overrides,
  };
}

/** `/gamecenter/{id}/right-rail` */
export function buildNhlRightRail(overrides = {}) {
  return {
    teamGameStats: [
      { category: 'sog', homeValue: 28, awayValue: 32 },
      { category: 'faceoffWinningPctg', homeValue: 0.535714, awayValue: 0.464286 },
      { category: 'powerPlay', homeValue: '1/3', awayValue: '0/2' },
      { category: 'pim', homeValue: 4, awayValue: 6 },
    ],
    ...overrides,
  };
}

/** `/standings/{date}`. `abbrevs` are in rank order. */
export function buildNhlStandings(abbrevs = ['TOR', 'MTL'], rowOverrides = {}) {
  return {
    standings: abbrevs.map((abbrev, index) => ({
      seasonId: 20262027,
      teamAbbrev: { default: abbrev },
      leagueSequence: index + 1,
      points: 2 * (abbrevs.length - index - 1),
      gamesPlayed: abbrevs.length - 1,
      ...rowOverrides,
    })),
  };
}
