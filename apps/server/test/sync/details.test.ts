import { describe, expect, it } from 'vitest';
import {
  buildDailyGames,
  buildDetails,
  buildEvent,
  buildGame,
  buildGoalVideo,
  buildPlayerLine,
  buildVideo,
  OLD_START,
} from '../support/builders.ts';
import { listDetailsRequests } from '../support/fake-league-feed.ts';
import { startSyncedServer, syncAfter } from '../support/test-server.ts';

const EMPTY_DETAILS = { events: [], videos: [], playerLines: [], teamStats: [] };

/** Stores the default details, then loads `details` as the next correction. */
async function reloadWith(details) {
  const server = await startSyncedServer();
  const before = await server.getDetails();
  server.feed.detailsByGameId = { g1: details };
  await syncAfter(server, { hours: 12 });
  expect(listDetailsRequests(server.feed)).toEqual(['g1', 'g1']);
  return { before, after: await server.getDetails() };
}

describe('a reload of details', () => {
  it.each([
    ['no details', null],
    ['empty parts', EMPTY_DETAILS],
    ['a fallback source', buildDetails({ isPartial: true, events: [buildEvent({ id: 'other' })] })],
    ['no goal clips', buildDetails({ videos: [] })],
    ['no stars', buildDetails({ playerLines: [buildPlayerLine({ star: null })] })],
    ['an invalid clock', buildDetails({ events: [buildEvent({ clock: '-1:00' })] })],
    [
      'a part that cannot be written',
      buildDetails({
        events: [buildEvent({ id: 'other' })],
        playerLines: [buildPlayerLine(), buildPlayerLine()],
      }),
    ],
  ])('keeps the stored data when it has %s', async (_description, details) => {
    const { before, after } = await reloadWith(details);
    expect(after).toEqual({ ...before, game: after.game });
  });

  it('corrects details from a fallback source with newer ones from it', async () => {
    const server = await startSyncedServer({
      detailsByGameId: { g1: buildDetails({ isPartial: true }) },
    });
    const events = [buildEvent({ id: 'corrected' })];
    server.feed.detailsByGameId = { g1: buildDetails({ isPartial: true, events }) };
    await syncAfter(server, { hours: 12 });
    expect(await server.getDetails()).toMatchObject({ events });
  });

  it('removes a cancelled goal with its clip', async () => {
    const events = [buildEvent({ id: 'goal2' })];
    const { after } = await reloadWith(buildDetails({ events }));
    expect(after).toMatchObject({ events, goalVideos: [] });
  });

  it("does not replace the schedule's recap", async () => {
    const { after } = await reloadWith(buildDetails({ videos: [buildVideo({ id: 'other' })] }));
    expect(after.game.videos).toEqual([buildVideo()]);
  });
});

describe('details sync', () => {
  it('uses a recap from the details when the schedule has none', async () => {
    const videos = [buildVideo({ id: 'fallback' })];
    const server = await startSyncedServer({
      videos: [],
      detailsByGameId: { g1: buildDetails({ videos }) },
    });
    expect((await server.getDetails()).game.videos).toEqual(videos);
  });

  it('adds a late goal clip before the next correction is due', async () => {
    const server = await startSyncedServer({
      detailsByGameId: { g1: buildDetails({ videos: [] }) },
    });
    server.feed.detailsByGameId = {};
    await syncAfter(server, { hours: 2 });
    expect((await server.getDetails()).goalVideos).toEqual([buildGoalVideo()]);
  });

  it.each([
    ['no details', null],
    ['empty parts', EMPTY_DETAILS],
  ])('retries an old game whose first response had %s', async (_description, details) => {
    const server = await startSyncedServer({
      games: [buildGame({ startUtc: OLD_START })],
      detailsByGameId: { g1: details },
    });
    server.feed.detailsByGameId = {};
    await syncAfter(server, { minutes: 15 });
    expect((await server.getDetails()).events).toEqual([buildEvent()]);
  });

  it('reloads a game at once when its score is corrected', async () => {
    const server = await startSyncedServer();
    server.feed.games = [buildGame({ homeScore: 3 })];
    await server.syncNow();
    expect(listDetailsRequests(server.feed)).toEqual(['g1', 'g1']);
  });

  it('logs and skips one malformed game', async () => {
    const server = await startSyncedServer({
      games: buildDailyGames(2),
      detailsByGameId: { day2: new Error('invalid body') },
    });

    expect(server.logMessages).toEqual(['Skipped details of nhl game day2: invalid body']);
    expect((await server.getDetails('day1')).events).toHaveLength(1);
  });

  it('stops the backfill during an outage', async () => {
    const games = buildDailyGames(12);
    const detailsByGameId = Object.fromEntries(games.map(({ id }) => [id, new Error('HTTP 500')]));
    const server = await startSyncedServer({ games, detailsByGameId });
    expect(listDetailsRequests(server.feed)).toHaveLength(5);
  });
});
