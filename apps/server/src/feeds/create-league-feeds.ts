import { FeedClient } from './http/feed-client.ts';
import { HttpTransport, type HttpTransportOptions } from './http/http-transport.ts';
import type { LeagueFeed } from './league-feed.ts';
import { NhlFeed } from './nhl/nhl-feed.ts';

export interface LeagueFeedOptions extends HttpTransportOptions {
  nhlFeedUrl: string;
  liigaFeedUrl: string;
  shlFeedUrl: string;
  /** The channel feed's URL without a query. */
  youtubeFeedUrl: string;
}

/** Each host has its own transport, so that a slow or rate-limited feed delays no other. */
export function createLeagueFeeds(options: LeagueFeedOptions): LeagueFeed[] {
  return [new NhlFeed(new FeedClient(options.nhlFeedUrl, new HttpTransport(options)))];
}
