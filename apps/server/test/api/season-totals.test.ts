import { describe, expect, it } from 'vitest';
import { buildDetails, buildGame, buildPlayerLine, OLD_START } from '../support/builders.ts';
import { startSyncedServer, startTestServer, syncAfter } from '../support/test-server.ts';

const TWO_GAMES = [buildGame({ id: 'old', startUtc: OLD_START }), buildGame()];

function buildPoints(goals, assists) {
  return buildDetails({ playerLines: [buildPlayerLine({ goals, assists })] });
}

async function getTotals(server, gameId) {
  const [line] = (await server.getDetails(gameId)).playerLines;
  return [line.seasonGoals, line.seasonAssists];
}

describe('season totals', () => {
  it('count this game and earlier ones, but no later game', async () => {
    const detailsByGameId = { old: buildPoints(2, 1), g1: buildPoints(1, 3) };
    const server = await startSyncedServer({ games: TWO_GAMES, detailsByGameId });

    expect(await getTotals(server, 'old')).toEqual([2, 1]);
    expect(await getTotals(server, 'g1')).toEqual([3, 4]);
  });

  it('are zero for a player without points', async () => {
    const server = await startSyncedServer({ detailsByGameId: { g1: buildPoints(0, 0) } });
    expect(await getTotals(server, 'g1')).toEqual([0, 0]);
  });

  it('restart in the playoffs', async () => {
    const server = await startSyncedServer({
      games: [TWO_GAMES[0], buildGame({ phase: 'playoffs' })],
    });
    expect(await getTotals(server, 'g1')).toEqual([1, 0]);
  });

  it('restart each season', async () => {
    const lastSeasonGame = buildGame({ id: 'old', season: 2025, startUtc: '2026-01-10T23:00:00Z' });
    const server = await startSyncedServer({ games: [lastSeasonGame, buildGame()] });
    await server.importSeason(2025);
    expect(await getTotals(server, 'g1')).toEqual([1, 0]);
  });

  it('are null until an earlier game is loaded', async () => {
    const server = await startSyncedServer({
      games: TWO_GAMES,
      detailsByGameId: { old: new Error('HTTP 500') },
    });
    expect(await getTotals(server, 'g1')).toEqual([null, null]);

    server.feed.detailsByGameId = {};
    await syncAfter(server, { minutes: 2 });
    expect(await getTotals(server, 'g1')).toEqual([2, 0]);
  });

  it("are null until the season's whole schedule is loaded", async () => {
    const server = await startTestServer();
    const { fetchSchedule } = server.feed;
    fetchSchedule.mockImplementationOnce(fetchSchedule.getMockImplementation());
    fetchSchedule.mockRejectedValueOnce(new Error('HTTP 500'));

    await server.syncNow();

    expect(await getTotals(server, 'g1')).toEqual([null, null]);
  });

  it('ignore an earlier game for which the feed has no details', async () => {
    const server = await startSyncedServer({ games: TWO_GAMES, detailsByGameId: { old: null } });
    expect(await getTotals(server, 'g1')).toEqual([1, 0]);
  });

  it('ignore an earlier game that stays malformed', async () => {
    const server = await startSyncedServer({
      games: TWO_GAMES,
      detailsByGameId: { old: new Error('invalid body') },
    });
    for (let retryCount = 0; retryCount < 4; retryCount++) await syncAfter(server, { minutes: 15 });
    expect(await getTotals(server, 'g1')).toEqual([1, 0]);
  });
});
