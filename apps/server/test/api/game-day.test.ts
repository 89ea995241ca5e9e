import { gameDayResponseSchema } from '@freshice/api-contract';
import { describe, expect, it } from 'vitest';
import {
  buildBroadcast,
  buildGame,
  buildTeam,
  buildVideo,
  OLD_START,
} from '../support/builders.ts';
import { DAY_URL, startSyncedServer } from '../support/test-server.ts';

const FUTURE_GAME = buildGame({
  id: 'future',
  startUtc: '2026-10-30T23:00:00Z',
  status: 'scheduled',
});

describe('GET /games', () => {
  it('lists a final game with its videos and broadcasts, and without its result', async () => {
    const condensed = buildVideo({ id: 'condensed1', kind: 'condensed' });
    const server = await startSyncedServer({
      videos: [condensed, buildVideo()],
      broadcasts: [buildBroadcast()],
    });

    expect(await server.getJson(DAY_URL)).toEqual({
      leagueId: 'nhl',
      day: '2026-10-24',
      previousGameDay: null,
      nextGameDay: null,
      teams: [buildTeam('MTL'), buildTeam('TOR')],
      games: [
        {
          id: 'g1',
          leagueId: 'nhl',
          gameDay: '2026-10-24',
          startUtc: '2026-10-24T23:00:00Z',
          homeTeamId: 'TOR',
          awayTeamId: 'MTL',
          status: 'final',
          arena: 'Scotiabank Arena',
          updatedAt: '2026-10-25T12:00:00Z',
          videos: [buildVideo(), condensed],
          broadcasts: [
            buildBroadcast(),
            buildBroadcast({ region: 'FI', name: 'Viaplay / Disney+', kind: 'stream' }),
          ],
        },
      ],
    });
  });

  it('matches the contract schema', async () => {
    const server = await startSyncedServer();
    const body = await server.getJson(DAY_URL);
    expect(gameDayResponseSchema.parse(body)).toEqual(body);
  });

  it('orders games by start time, then id', async () => {
    const earlyGame = buildGame({ id: 'c', startUtc: '2026-10-24T17:00:00Z' });
    const server = await startSyncedServer({
      games: [buildGame({ id: 'b' }), buildGame({ id: 'a' }), earlyGame],
    });

    const { games } = await server.getJson(DAY_URL);
    expect(games.map((game) => game.id)).toEqual(['c', 'a', 'b']);
  });

  it.each(['scheduled', 'live', 'postponed'])('lists no videos for a %s game', async (status) => {
    const server = await startSyncedServer({ games: [buildGame({ status })] });
    expect((await server.getJson(DAY_URL)).games).toMatchObject([{ status, videos: [] }]);
  });

  it('names the nearest days with games on an empty day', async () => {
    const server = await startSyncedServer({
      games: [buildGame({ id: 'old', startUtc: OLD_START }), buildGame(), FUTURE_GAME],
    });

    expect(await server.getJson('/games?league=nhl&day=2026-10-27')).toMatchObject({
      previousGameDay: '2026-10-24',
      nextGameDay: '2026-10-30',
      teams: [],
      games: [],
    });
  });

  it('makes no feed request', async () => {
    const server = await startSyncedServer();
    server.feed.fetchSchedule.mockClear();
    await server.get('/games?league=nhl&day=2026-12-01');
    expect(server.feed.fetchSchedule).not.toHaveBeenCalled();
  });
});

describe('GET /games without a day', () => {
  const liveGame = buildGame({ id: 'live', startUtc: '2026-10-25T11:00:00Z', status: 'live' });

  it.each([
    [
      'the latest day with a final game',
      [buildGame({ id: 'old', startUtc: OLD_START }), buildGame(), liveGame],
      '2026-10-24',
    ],
    ['the next day with games before the first result', [FUTURE_GAME], '2026-10-30'],
    ['today during the first game', [liveGame, FUTURE_GAME], '2026-10-25'],
    ['today when the league has no games', [], '2026-10-25'],
  ])('opens on %s', async (_description, games, expectedDay) => {
    const server = await startSyncedServer({ games });
    expect((await server.getJson('/games?league=nhl')).day).toBe(expectedDay);
  });
});
