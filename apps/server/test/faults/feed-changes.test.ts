import { describe, expect, it } from 'vitest';
import { buildYoutubeFeed } from '../feeds/liiga-fixtures.ts';
import {
  buildNhlGame,
  buildNhlGoalPlay,
  buildNhlPlayByPlay,
  buildNhlRosterSpot,
  buildNhlWeek,
  NHL_GAME_ID,
} from '../feeds/nhl-fixtures.ts';
import { GAME_DAY } from '../support/builders.ts';
import { startServerWithRealFeeds } from '../support/real-feeds-server.ts';
import { syncAfter } from '../support/test-server.ts';

async function getGames(server, leagueId, day = GAME_DAY) {
  return (await server.getJson(`/games?league=${leagueId}&day=${day}`)).games;
}

describe('with the real feed adapters, the API serves', () => {
  it('a corrected scorer', async () => {
    const server = await startServerWithRealFeeds();
    await server.syncNow();
    server.feedServer.responses['/play-by-play'] = buildNhlPlayByPlay({
      plays: [buildNhlGoalPlay({ details: { scoringPlayerId: 3 } })],
      rosterSpots: [buildNhlRosterSpot(1), buildNhlRosterSpot(3)],
    });

    await syncAfter(server, { days: 2 });

    expect(await server.getDetails(NHL_GAME_ID)).toMatchObject({
      events: [{ playerIds: ['3'] }],
      playerLines: [
        { playerId: '1', seasonGoals: 0 },
        { playerId: '3', seasonGoals: 1 },
      ],
    });
  });

  it.each([
    [
      'nhl',
      '/schedule/',
      buildNhlWeek([buildNhlGame({ threeMinRecap: undefined, condensedGame: undefined })]),
    ],
    ['liiga', '/youtube', buildYoutubeFeed([])],
    ['shl', '/videos-for-game', { items: [] }],
  ])('a late %s recap', async (leagueId, urlPart, responseWithoutRecap) => {
    const server = await startServerWithRealFeeds();
    const { responses } = server.feedServer;
    const responseWithRecap = responses[urlPart];

    responses[urlPart] = responseWithoutRecap;
    await server.syncNow(leagueId);
    expect(await getGames(server, leagueId)).toMatchObject([{ videos: [] }]);

    responses[urlPart] = responseWithRecap;
    await server.syncNow(leagueId);
    expect((await getGames(server, leagueId))[0].videos[0].kind).toBe('recap');
  });

  it('a rescheduled game on its new day only', async () => {
    const server = await startServerWithRealFeeds();
    const { responses } = server.feedServer;
    responses['/schedule/'] = buildNhlWeek([
      buildNhlGame({ gameState: 'FUT', gameScheduleState: 'PPD' }),
    ]);
    await server.syncNow();
    expect(await getGames(server, 'nhl')).toMatchObject([{ status: 'postponed' }]);

    responses['/schedule/'] = buildNhlWeek([
      buildNhlGame({ gameState: 'FUT', startTimeUTC: '2026-10-27T23:00:00Z' }),
    ]);
    await server.syncNow();

    expect(await getGames(server, 'nhl')).toEqual([]);
    expect(await getGames(server, 'nhl', '2026-10-27')).toMatchObject([{ status: 'scheduled' }]);
  });

  it('a game with its season totals after an empty first schedule', async () => {
    const server = await startServerWithRealFeeds();
    server.feedServer.responses['/schedule/'] = buildNhlWeek([]);
    await server.syncNow();

    server.feedServer.responses['/schedule/'] = buildNhlWeek();
    await server.syncNow();

    const { playerLines } = await server.getDetails(NHL_GAME_ID);
    expect(playerLines).toContainEqual(expect.objectContaining({ seasonGoals: 1 }));
  });
});
