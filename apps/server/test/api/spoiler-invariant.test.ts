import { INFRACTIONS, LEAGUE_IDS, shiftDay } from '@freshice/api-contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildBroadcast,
  buildEvent,
  buildGame,
  buildGoalVideo,
  buildPlayerLine,
  buildTeamStats,
  buildVideo,
  MORNING_AFTER,
} from '../support/builders.ts';
import { createFakeFeed } from '../support/fake-league-feed.ts';
import { startTestServer } from '../support/test-server.ts';

const teamIdArbitrary = fc.constantFrom('TOR', 'MTL');

/** Everything that a viewer may know before the reveal. */
const listingArbitrary = fc.record({
  leagueId: fc.constantFrom(...LEAGUE_IDS),
  status: fc.oneof({ arbitrary: fc.constant('final'), weight: 4 }, fc.constant('live')),
  phase: fc.constantFrom('regular', 'playoffs'),
  videos: fc.subarray([buildVideo(), buildVideo({ id: 'condensed1', kind: 'condensed' })]),
  broadcasts: fc.subarray([buildBroadcast(), buildBroadcast({ region: 'US', name: 'ESPN' })]),
});

const resultArbitrary = fc.record({
  score: fc.record({
    homeScore: fc.nat(12),
    awayScore: fc.nat(12),
    endType: fc.constantFrom('regulation', 'ot', 'so'),
  }),
  events: fc.array(
    fc.record({
      type: fc.constantFrom('goal', 'penalty'),
      period: fc.integer({ min: 1, max: 7 }),
      teamId: teamIdArbitrary,
      strength: fc.constantFrom('even', 'pp', 'sh', 'en'),
      infraction: fc.constantFrom(...INFRACTIONS),
      hasClip: fc.boolean(),
    }),
  ),
  playerLines: fc.array(
    fc.record({
      teamId: teamIdArbitrary,
      goals: fc.nat(4),
      assists: fc.nat(4),
      star: fc.constantFrom(null, 1, 2, 3),
    }),
  ),
  teamStats: fc.record({ shots: fc.nat(60), ppGoals: fc.nat(4), pim: fc.nat(120) }),
});

function buildResultDetails({ events, playerLines, teamStats }) {
  return {
    events: events.map((event, index) => buildEvent({ ...event, id: `event${index}` })),
    videos: events.flatMap(({ hasClip }, index) =>
      hasClip ? buildGoalVideo({ id: `clip${index}`, eventId: `event${index}` }) : [],
    ),
    playerLines: playerLines.map((line, index) =>
      buildPlayerLine({ ...line, playerId: `p${index}` }),
    ),
    teamStats: [buildTeamStats(teamStats)],
  };
}

/** Syncs one game with `result` into an empty database, always at the same time of day. */
async function storeGame(server, feed, { videos, broadcasts, ...listing }, result) {
  const game = buildGame({ ...listing, ...result.score });
  const earlierGame = buildGame({
    id: 'earlier',
    leagueId: feed.leagueId,
    startUtc: '2026-10-22T17:00:00Z',
  });
  const detailsByGameId = { g1: buildResultDetails(result) };
  Object.assign(feed, { games: [earlierGame, game], videos, broadcasts, detailsByGameId });

  await server.database.query(`
    DELETE FROM game; DELETE FROM team_standing;
    DELETE FROM league_sync; DELETE FROM season_sync; DELETE FROM standings_sync`);
  const previousReadTime = new Date(server.clock.now()).toISOString();
  server.clock.setTime(MORNING_AFTER);
  await server.syncNow(feed.leagueId);
  server.clock.setTime(previousReadTime);
  server.expireCache();
  return game;
}

async function getCoveredResponses(server, { leagueId, gameDay }) {
  const urls = [
    `/games?league=${leagueId}`,
    `/games?league=${leagueId}&day=${gameDay}`,
    `/games/${leagueId}/g1/covered`,
    `/game/${leagueId}/g1`,
    `/standings?league=${leagueId}&asOf=${shiftDay(gameDay, -1)}`,
  ];
  const responses = await Promise.all(
    urls.flatMap((url) => [server.get(url), server.get(url, { 'accept-encoding': 'gzip' })]),
  );
  return responses.map(({ statusCode, headers, rawPayload }) => {
    expect(statusCode).toBe(200);
    return { headers: { ...headers, date: undefined }, bytes: rawPayload.toString('latin1') };
  });
}

it('sends identical covered responses for games that differ only in their result', async () => {
  const leagueFeeds = LEAGUE_IDS.map((leagueId) => createFakeFeed({ leagueId }));
  const server = await startTestServer({ leagueFeeds });

  async function observeGame(listing, result) {
    const feed = leagueFeeds.find(({ leagueId }) => leagueId === listing.leagueId);
    const game = await storeGame(server, feed, listing, result);
    if (game.status === 'final') {
      // The comparison would pass trivially if the server did not hold this result.
      const details = await server.getJson(`/games/${game.leagueId}/g1`);
      expect(details.game).toMatchObject({ ...result.score });
      expect(details.events).toHaveLength(result.events.length);
    }
    return getCoveredResponses(server, game);
  }

  await fc.assert(
    fc.asyncProperty(
      listingArbitrary,
      resultArbitrary,
      resultArbitrary,
      async (listing, firstResult, secondResult) => {
        const firstResponses = await observeGame(listing, firstResult);
        expect(await observeGame(listing, secondResult)).toEqual(firstResponses);
      },
    ),
    { seed: 20261024, numRuns: 40, endOnFailure: true },
  );
});
