import { describe, expect, it } from 'vitest';
import { buildBroadcast, buildGame, buildVideo } from '../support/builders.ts';
import { DAY_URL, startSyncedServer, syncAfter } from '../support/test-server.ts';

const TONIGHT = '2026-10-25T23:00:00Z';

describe('schedule sync', () => {
  it('stores the result and details when a live game ends', async () => {
    const server = await startSyncedServer({ games: [buildGame({ status: 'live' })] });
    server.feed.games = [buildGame()];
    await server.syncNow();
    expect(await server.getDetails()).toMatchObject({
      game: { status: 'final', homeScore: 2 },
      events: [{ id: 'goal1' }],
    });
  });

  it.each(['live', 'scheduled', 'postponed'])(
    'never changes a final game to %s',
    async (status) => {
      const server = await startSyncedServer();
      server.feed.games = [buildGame({ status })];
      await server.syncNow();
      expect((await server.getDetails()).game).toMatchObject({ status: 'final', homeScore: 2 });
    },
  );

  it('keeps videos and broadcasts that a later schedule lacks', async () => {
    const server = await startSyncedServer({ broadcasts: [buildBroadcast()] });
    Object.assign(server.feed, { videos: [], broadcasts: [] });

    await server.syncNow();

    const { game } = await server.getDetails();
    expect(game.videos).toEqual([buildVideo()]);
    expect(game.broadcasts).toContainEqual(buildBroadcast());
  });

  it('replaces changed broadcasts', async () => {
    const server = await startSyncedServer({ broadcasts: [buildBroadcast()] });
    server.feed.broadcasts = [buildBroadcast({ name: 'CBC' })];
    await server.syncNow();
    expect((await server.getDetails()).game.broadcasts).toMatchObject([
      { name: 'CBC' },
      { region: 'FI' },
    ]);
  });

  it.each([
    ['id', { id: 'not/valid' }],
    ['homeTeamId', { id: 'bad', homeTeamId: 'UNKNOWN' }],
    ['arena', { id: 'bad', arena: 'Arena\0' }],
  ])('logs and skips a game with an invalid %s, and keeps its day', async (field, overrides) => {
    const server = await startSyncedServer({ games: [buildGame(overrides), buildGame()] });

    expect((await server.getJson(DAY_URL)).games).toMatchObject([{ id: 'g1' }]);
    expect(server.logMessages[0]).toContain(`Skipped nhl game ${overrides.id}: ${field}`);
  });

  it('reloads the whole season once a day', async () => {
    const server = await startSyncedServer();
    server.feed.games.push(
      buildGame({ id: 'added', startUtc: '2027-03-01T23:00:00Z', status: 'scheduled' }),
    );

    await syncAfter(server, { hours: 23 });
    expect((await server.get('/games/nhl/added')).statusCode).toBe(404);

    await syncAfter(server, { hours: 1 });
    expect((await server.get('/games/nhl/added')).statusCode).toBe(200);
  });
});

describe('an upcoming game that the schedule drops', () => {
  async function startAfterDrop(phase) {
    const playedGame = buildGame({ phase });
    const droppedGame = buildGame({ id: 'dropped', phase, startUtc: TONIGHT, status: 'scheduled' });
    const server = await startSyncedServer({ games: [playedGame, droppedGame] });
    server.feed.games = [playedGame];
    return server;
  }

  it('stays listed before its start, so that it does not disclose the end of a series', async () => {
    const server = await startAfterDrop('playoffs');
    await syncAfter(server, { hours: 2 });
    expect((await server.getDetails('dropped')).game.status).toBe('scheduled');
  });

  it('is deleted after its start time in the playoffs', async () => {
    const server = await startAfterDrop('playoffs');
    await syncAfter(server, { hours: 18 });
    expect((await server.get('/games/nhl/dropped')).statusCode).toBe(404);
  });

  it('is postponed after its start time in the regular season', async () => {
    const server = await startAfterDrop('regular');
    await syncAfter(server, { hours: 18 });
    expect((await server.getDetails('dropped')).game.status).toBe('postponed');
  });

  it.each([
    ['is empty', []],
    ['lacks the whole phase', [buildGame({ id: 'regular' })]],
  ])('is kept when the schedule %s', async (_description, games) => {
    const server = await startAfterDrop('playoffs');
    server.feed.games = games;
    await syncAfter(server, { hours: 18 });
    expect((await server.getDetails('dropped')).game.status).toBe('scheduled');
  });

  it('moves to a distant new date within an hour', async () => {
    const server = await startAfterDrop('regular');
    server.feed.games.push(
      buildGame({ id: 'dropped', startUtc: '2027-03-01T23:00:00Z', status: 'scheduled' }),
    );
    await syncAfter(server, { hours: 1 });
    expect((await server.getDetails('dropped')).game.gameDay).toBe('2027-03-01');
  });
});
