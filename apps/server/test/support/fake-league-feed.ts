import { vi } from 'vitest';
import { computeStandings } from '../../src/index.ts';
import { buildDetails, buildGame, buildTeam, buildVideo } from './builders.ts';

/**
 * A `LeagueFeed` that serves its own mutable fields. A value in `detailsByGameId` can be details,
 * null or an Error. A game without an entry has the default details.
 */
export function createFakeFeed({ leagueId = 'nhl', ...overrides } = {}) {
  const feed = {
    leagueId,
    teams: [buildTeam('TOR', { leagueId }), buildTeam('MTL', { leagueId })],
    games: [buildGame({ leagueId })],
    videos: [buildVideo()],
    broadcasts: [],
    detailsByGameId: {},

    fetchSchedule: vi.fn(async (_season, { firstDay, lastDay }) => ({
      teams: feed.teams,
      games: feed.games.filter(({ gameDay }) => gameDay >= firstDay && gameDay <= lastDay),
      videos: feed.videos,
      broadcasts: feed.broadcasts,
    })),
    fetchGameDetails: vi.fn(async (game) => {
      const details = feed.detailsByGameId[game.id];
      if (details instanceof Error) throw details;
      return details === undefined ? buildDetails() : details;
    }),
    getStandings: vi.fn(async (asOfDate, games) => computeStandings(leagueId, asOfDate, games)),
    ...overrides,
  };
  return feed;
}

export function listDetailsRequests(feed) {
  return feed.fetchGameDetails.mock.calls.map(([game]) => game.id);
}

/** Makes the next call of a feed method wait until the returned function is called. */
export function holdNextCall(feedMethod) {
  const implementation = feedMethod.getMockImplementation();
  let releaseCall;
  const released = new Promise((resolve) => (releaseCall = resolve));
  feedMethod.mockImplementationOnce((...args) => released.then(() => implementation(...args)));
  return releaseCall;
}
