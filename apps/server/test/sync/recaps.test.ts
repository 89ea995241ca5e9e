import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SCHEDULER_TICK_MS } from '../../src/index.ts';
import { buildGame, buildVideo, OLD_START } from '../support/builders.ts';
import { DAY_URL, startSyncedServer, syncAfter } from '../support/test-server.ts';

const OLD_GAMES = [buildGame({ startUtc: OLD_START })];

describe('recap lookup', () => {
  it('repeats for a recent game until the recap is found', async () => {
    const fetchRecaps = vi.fn().mockResolvedValueOnce([]).mockResolvedValueOnce([buildVideo()]);
    const server = await startSyncedServer({ videos: [], fetchRecaps });

    await server.syncNow();
    await server.syncNow();

    expect(fetchRecaps).toHaveBeenCalledTimes(2);
    expect((await server.getDetails()).game.videos).toEqual([buildVideo()]);
  });

  it('runs once for a backfilled game', async () => {
    const fetchRecaps = vi.fn().mockResolvedValue([]);
    const server = await startSyncedServer({ games: OLD_GAMES, videos: [], fetchRecaps });
    await syncAfter(server, { days: 1 });
    expect(fetchRecaps).toHaveBeenCalledOnce();
  });

  it('repeats for a backfilled game after a failure', async () => {
    const fetchRecaps = vi
      .fn()
      .mockRejectedValueOnce(new Error('HTTP 500'))
      .mockResolvedValue([buildVideo()]);
    const server = await startSyncedServer({ games: OLD_GAMES, videos: [], fetchRecaps });
    await server.syncNow();
    expect((await server.getDetails()).game.videos).toEqual([buildVideo()]);
  });

  it('is aborted before it delays the next poll', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const fetchRecaps = async (_games, signal) => {
      vi.advanceTimersByTime(45_000);
      signal.throwIfAborted();
      return [];
    };

    const server = await startSyncedServer({ videos: [], fetchRecaps });

    expect(server.logMessages).toEqual([
      expect.stringContaining('"recent recaps" failed: timeout'),
    ]);
  });

  it('does not block the details when it fails', async () => {
    const fetchRecaps = vi.fn().mockRejectedValue(new Error('HTTP 500'));
    const server = await startSyncedServer({ videos: [], fetchRecaps });
    expect((await server.getDetails()).events).toHaveLength(1);
  });
});

it('serves a recap within 3 minutes when it appears just after a poll', async () => {
  const server = await startSyncedServer({ videos: [] });
  server.clock.advance({ minutes: 2 });
  await server.syncIfDue();
  server.feed.videos = [buildVideo()];
  const publishedMs = server.clock.now();

  let response;
  do {
    server.clock.advance({ seconds: SCHEDULER_TICK_MS / 1000 });
    // The request precedes the sync, so that it fills the response cache with the old list.
    response = await server.get(DAY_URL);
    await server.syncIfDue();
  } while (response.json().games[0].videos.length === 0);

  const maxAgeSec = Number(response.headers['cache-control'].match(/max-age=(\d+)/)[1]);
  expect((server.clock.now() - publishedMs) / 1000 + maxAgeSec).toBeLessThanOrEqual(180);
});
