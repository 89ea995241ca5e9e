/** Builders of Liiga responses. The default game is HPK against Ässät, 1-0 in regulation. */

export const HPK_ID = '55786244';
export const ASSAT_ID = '679171680';

export function buildLiigaGoal(overrides = {}) {
  return {
    eventId: 20,
    period: 1,
    gameTime: 360,
    goalTypes: [],
    scorerPlayerId: 1,
    scorerPlayer: { playerId: 1, firstName: 'Aatos', lastName: 'Pelaaja1' },
    assistantPlayerIds: [],
    assistantPlayers: [],
    ...overrides,
  };
}

export function buildLiigaPenalty(overrides = {}) {
  return {
    eventId: 10,
    period: 1,
    gameTime: 300,
    playerId: 2,
    suffererPlayerId: 0,
    penaltyMinutes: 2,
    penaltyFaultType: 'KOU',
    penaltyFaultName: 'Koukkaaminen',
    penaltyInfo: '',
    ...overrides,
  };
}

function buildLiigaTeam(id, teamName, overrides) {
  return {
    teamId: `${id}:${teamName.toLowerCase()}`,
    teamName,
    logos: { lightBg: `https://cdn.example/logos/${id}` },
    goals: 0,
    goalEvents: [],
    penaltyEvents: [],
    powerplayGoals: 0,
    powerplayInstances: 0,
    ...overrides,
  };
}

/** A row of `/games?tournament=&season=`. */
export function buildLiigaGame({ home = {}, away = {}, ...overrides } = {}) {
  return {
    id: 1,
    season: 2027,
    serie: 'RUNKOSARJA',
    start: '2026-10-24T14:00:00Z',
    started: true,
    ended: true,
    finishedType: 'ENDED_DURING_REGULAR_GAME_TIME',
    iceRink: { name: 'Jäähalli' },
    homeTeam: buildLiigaTeam(HPK_ID, 'HPK', { goals: 1, goalEvents: [buildLiigaGoal()], ...home }),
    awayTeam: buildLiigaTeam(ASSAT_ID, 'Ässät', away),
    ...overrides,
  };
}

export function buildLiigaPlayer(id, overrides = {}) {
  return {
    id,
    firstName: 'Aatos',
    lastName: `Pelaaja${id}`,
    role: 'CENTER',
    line: 1,
    ...overrides,
  };
}

/** `/games/{season}/{id}`. Player 1 is on the home roster and player 2 on the away roster. */
export function buildLiigaDetail({ home, away, ended = true, ...overrides } = {}) {
  return {
    game: buildLiigaGame({ home, away, ended }),
    homeTeamPlayers: [buildLiigaPlayer(1)],
    awayTeamPlayers: [buildLiigaPlayer(2)],
    awards: [],
    ...overrides,
  };
}

/** An element of `homeTeam` or `awayTeam` in `/games/stats/{season}/{id}`. */
export function buildLiigaPeriodStats({ saves = 0, playerIds = [], ...overrides } = {}) {
  return {
    shots: 50,
    penaltyMinutes: 0,
    faceOffWins: null,
    periodPlayerStats: playerIds.map((playerId) => ({ playerId })),
    goaliePeriodStats: [{ playerId: 99, period: { saves } }],
    ...overrides,
  };
}

/** The channel's Atom feed. Each `title` must be escaped for XML. */
export function buildYoutubeFeed(uploads) {
  const entries = uploads.map(
    ({ videoId, title }) =>
      `<entry><yt:videoId>${videoId}</yt:videoId><title>${title}</title></entry>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><feed><title>Liiga</title>${entries.join('')}</feed>`;
}
