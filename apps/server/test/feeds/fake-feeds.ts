import { FeedClient } from '../../src/feeds/http/feed-client.ts';
import { FeedError } from '../../src/feeds/http/feed-error.ts';
import { getSeasonRange } from '../../src/feeds/league-calendar.ts';
import { LiigaFeed } from '../../src/feeds/liiga/liiga-feed.ts';
import { NhlFeed } from '../../src/feeds/nhl/nhl-feed.ts';
import { ShlFeed } from '../../src/feeds/shl/shl-feed.ts';

const ADAPTER_BY_LEAGUE = { nhl: NhlFeed, liiga: LiigaFeed, shl: ShlFeed };

/**
 * Runs a league's real adapter on an in-memory transport. A request receives the value of the first
 * key of `responses` that its URL contains: a string is the body, a number is an error status, and
 * any other value is sent as JSON. Null, or no matching key, is a 404.
 */
export function createFakeFeed(leagueId, responses) {
  const requestedUrls = [];
  const transport = {
    async fetchBody(url) {
      requestedUrls.push(url);
      const response = Object.entries(responses).find(([key]) => url.includes(key))?.[1] ?? null;
      if (typeof response === 'number') throw new FeedError(url, `HTTP ${response}`, response);
      return response === null || typeof response === 'string'
        ? response
        : JSON.stringify(response);
    },
  };
  const adapter = new ADAPTER_BY_LEAGUE[leagueId](
    new FeedClient('', transport),
    new FeedClient('/videos.xml', transport, 'xml'),
  );
  const { signal } = new AbortController();
  return {
    responses,
    requestedUrls,
    fetchSchedule: (season = 2026, range = getSeasonRange(season)) =>
      adapter.fetchSchedule(season, range, signal),
    fetchGameDetails: (game) => adapter.fetchGameDetails(game, signal),
    fetchRecaps: (games) => adapter.fetchRecaps(games, signal),
    getStandings: (asOfDate, games = []) => adapter.getStandings(asOfDate, games, signal),
  };
}

export function buildFeedGame(overrides = {}) {
  return {
    id: '2026020001',
    leagueId: 'nhl',
    season: 2026,
    phase: 'regular',
    gameDay: '2026-10-24',
    startUtc: '2026-10-24T23:00:00.000Z',
    homeTeamId: 'TOR',
    awayTeamId: 'MTL',
    arena: 'Scotiabank Arena',
    status: 'final',
    homeScore: 1,
    awayScore: 0,
    endType: 'regulation',
    ...overrides,
  };
}

export const NO_RESULT = { homeScore: null, awayScore: null, endType: null };
