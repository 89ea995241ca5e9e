import { describe, expect, it } from 'vitest';
import { captureWarnings } from './capture-warnings.ts';
import { buildFeedGame, createFakeFeed, NO_RESULT } from './fake-feeds.ts';
import { ASSAT_ID, buildLiigaGame, buildYoutubeFeed, HPK_ID } from './liiga-fixtures.ts';
import { setCurrentTime } from './set-current-time.ts';

async function fetchGames(runkosarja, playoffs = []) {
  return (await createFakeFeed('liiga', { runkosarja, playoffs }).fetchSchedule()).games;
}

describe('Liiga games', () => {
  it('maps a final game', async () => {
    const row = buildLiigaGame({ finishedType: 'ENDED_DURING_WINNING_SHOT_COMPETITION' });
    expect(await fetchGames([row])).toEqual([
      buildFeedGame({
        id: '2027-1',
        leagueId: 'liiga',
        startUtc: '2026-10-24T14:00:00.000Z',
        homeTeamId: HPK_ID,
        awayTeamId: ASSAT_ID,
        arena: 'Jäähalli',
        endType: 'so',
      }),
    ]);
  });

  it.each([
    ['17:59', { started: false }, 'scheduled'],
    ['18:00', { started: false }, 'postponed'],
    ['10:00', { started: false, finishedType: 'CANCELLED' }, 'postponed'],
    ['18:00', { started: true }, 'live'],
  ])('at %s maps an unfinished 14:00 game with %j to %s', async (time, overrides, status) => {
    setCurrentTime(`2026-10-24T${time}:00Z`);
    const games = await fetchGames([buildLiigaGame({ ended: false, ...overrides })]);
    expect(games).toMatchObject([{ status, ...NO_RESULT }]);
  });

  it('maps the series to phases and omits practice games', async () => {
    const rows = ['PLAYOFFS', 'PLAYOUT', 'QUALIFICATIONS', 'PRACTICE'].map((serie, index) =>
      buildLiigaGame({ id: index + 1, serie }),
    );
    const games = await fetchGames([], rows);
    expect(games.map((game) => game.phase)).toEqual(['playoffs', 'playout', 'relegation']);
  });

  it('omits an undecided playoff pairing without a warning', async () => {
    const warnings = captureWarnings();
    const games = await fetchGames(
      [],
      [buildLiigaGame({ serie: 'PLAYOFFS', away: { teamId: null } })],
    );
    expect({ games, warnings }).toEqual({ games: [], warnings: [] });
  });

  it('logs and skips only a malformed game', async () => {
    const warnings = captureWarnings();
    const rows = [buildLiigaGame({ id: 7, home: { teamName: 'H\0PK' } }), buildLiigaGame()];
    expect(await fetchGames(rows)).toMatchObject([{ id: '2027-1' }]);
    expect(warnings).toEqual([expect.stringContaining('Skipped Liiga game with id 7')]);
  });

  it('keeps a game whose goal events are malformed', async () => {
    expect(await fetchGames([buildLiigaGame({ home: { goalEvents: [{}] } })])).toHaveLength(1);
  });

  it.each([502, null, '<html>'])(
    'keeps the regular season when the playoffs answer %j',
    async (playoffs) => {
      captureWarnings();
      expect(await fetchGames([buildLiigaGame()], playoffs)).toHaveLength(1);
    },
  );

  it('loads a short range from the day lists when the season list answers 502', async () => {
    captureWarnings();
    const feed = createFakeFeed('liiga', {
      runkosarja: 502,
      'date=2026-10-23': { games: [] },
      'date=2026-10-24': { games: [buildLiigaGame()] },
    });
    const { games } = await feed.fetchSchedule(2026, {
      firstDay: '2026-10-23',
      lastDay: '2026-10-24',
    });
    expect(games).toMatchObject([{ id: '2027-1' }]);
  });

  it('rejects a whole season when the season list answers 502', async () => {
    await expect(fetchGames(502)).rejects.toThrow('runkosarja&season=2027 failed: HTTP 502');
  });
});

describe('Liiga recaps', () => {
  const game = buildFeedGame({
    gameDay: '2026-09-08',
    homeTeamId: '1368624751',
    awayTeamId: ASSAT_ID,
  });
  const fetchRecaps = (body) =>
    createFakeFeed('liiga', { '/videos.xml': body }).fetchRecaps([game]);

  it.each([
    'Ottelukooste: K-Espoo – Ässät | 8.9.2026',
    'Ottelukooste: Kiekko-Espoo \u2212 Ässät | 08.09.2026',
    'Talviklassikon ottelukooste: K-ESPOO - ÄSSÄT | 8.9.2026',
  ])('matches "%s"', async (title) => {
    const recaps = await fetchRecaps(buildYoutubeFeed([{ videoId: '00000000001', title }]));
    expect(recaps).toMatchObject([
      { id: '00000000001', gameId: game.id, kind: 'recap', durationSec: null },
    ]);
  });

  it.each([
    'Lehdistötilaisuus: K-Espoo – Ässät | 8.9.2026',
    'Ottelukooste: K-Espoo – Ässät | 9.9.2026',
    'Ottelukooste: Ässät – K-Espoo | 8.9.2026',
  ])('does not match "%s"', async (title) => {
    expect(await fetchRecaps(buildYoutubeFeed([{ videoId: '00000000001', title }]))).toEqual([]);
  });

  it('takes the newest upload of a recap', async () => {
    const title = 'Ottelukooste: K-Espoo – Ässät | 8.9.2026';
    const uploads = ['newer-video', 'older-video'].map((videoId) => ({ videoId, title }));
    expect(await fetchRecaps(buildYoutubeFeed(uploads))).toMatchObject([{ id: 'newer-video' }]);
  });

  it('rejects an HTML page', async () => {
    await expect(fetchRecaps('<html><body>Error</body></html>')).rejects.toThrow('invalid body');
  });
});
