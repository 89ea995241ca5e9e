import { describe, expect, it } from 'vitest';
import {
  buildDetails,
  buildEvent,
  buildGame,
  buildGoalVideo,
  buildPlayerLine,
  buildTeamStats,
} from '../support/builders.ts';
import { createFakeFeed } from '../support/fake-league-feed.ts';
import { DAY_URL, startSyncedServer, startTestServer } from '../support/test-server.ts';

describe('GET /games/{league}/{id}/covered', () => {
  it('returns the same record as the day list', async () => {
    const server = await startSyncedServer();
    const { teams, games } = await server.getJson(DAY_URL);
    expect(await server.getJson('/games/nhl/g1/covered')).toEqual({ teams, game: games[0] });
  });
});

describe('GET /games/{league}/{id}', () => {
  it('adds the result to the covered game', async () => {
    const server = await startSyncedServer();
    const { teams, game } = await server.getJson('/games/nhl/g1/covered');

    expect(await server.getDetails()).toEqual({
      teams,
      game: { ...game, homeScore: 2, awayScore: 1, endType: 'ot' },
      events: [buildEvent()],
      goalVideos: [buildGoalVideo()],
      playerLines: [buildPlayerLine({ seasonGoals: 1, seasonAssists: 0 })],
      teamStats: [buildTeamStats()],
    });
  });

  it("keeps the feed's order of events in the same second", async () => {
    const events = ['9', '10', '2'].map((id) => buildEvent({ id }));
    const server = await startSyncedServer({ detailsByGameId: { g1: buildDetails({ events }) } });
    expect((await server.getDetails()).events).toEqual(events);
  });

  it("withholds a live game's score even if the feed reports it", async () => {
    const games = [buildGame({ status: 'live', homeScore: 3, awayScore: 3, endType: 'ot' })];
    const server = await startSyncedServer({ games });

    expect(await server.getDetails()).toMatchObject({
      game: { status: 'live', homeScore: null, awayScore: null, endType: null },
      events: [],
      goalVideos: [],
      playerLines: [],
      teamStats: [],
    });
  });

  it('returns the score of a game for which the feed has no details', async () => {
    const server = await startSyncedServer({ detailsByGameId: { g1: null } });
    expect(await server.getDetails()).toMatchObject({ game: { homeScore: 2 }, events: [] });
  });

  it('returns the other parts when the feed lacks one', async () => {
    const server = await startSyncedServer({
      detailsByGameId: { g1: buildDetails({ playerLines: [] }) },
    });
    expect(await server.getDetails()).toMatchObject({
      events: [buildEvent()],
      playerLines: [],
      teamStats: [buildTeamStats()],
    });
  });

  it('separates leagues that use the same game, team, player and video ids', async () => {
    const shlFeed = createFakeFeed({
      leagueId: 'shl',
      games: [buildGame({ leagueId: 'shl', homeScore: 7 })],
    });
    const server = await startTestServer({ leagueFeeds: [createFakeFeed(), shlFeed] });
    await server.syncNow('nhl');
    const nhlDetails = await server.getJson('/games/nhl/g1');

    await server.syncNow('shl');

    expect(await server.getJson('/games/nhl/g1')).toEqual(nhlDetails);
    expect((await server.getJson('/games/shl/g1')).game.homeScore).toBe(7);
  });
});
