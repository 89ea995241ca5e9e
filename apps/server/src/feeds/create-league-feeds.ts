import { FeedClient } from './http/feed-client.ts';
import { HttpTransport, type HttpTransportOptions } from './http/http-transport.ts';
import type { LeagueFeed } from './league-feed.ts';
import { LiigaFeed } from './liiga/liiga-feed.ts';
import { NhlFeed } from './nhl/nhl-feed.ts';
import { SHL_REQUEST_HEADERS, ShlFeed } from './shl/shl-feed.ts';

export interface LeagueFeedOptions extends HttpTransportOptions {
  nhlFeedUrl: string;
  liigaFeedUrl: string;
  shlFeedUrl: string;
  /** The channel feed's URL without a query. */
  youtubeFeedUrl: string;
}

/** Each host has its own transport, so that a slow or rate-limited feed delays no other. */
export function createLeagueFeeds(options: LeagueFeedOptions): LeagueFeed[] {
  const youtubeTransport = new HttpTransport(options, { Accept: 'application/atom+xml, text/xml' });
  return [
    new NhlFeed(new FeedClient(options.nhlFeedUrl, new HttpTransport(options))),
    new LiigaFeed(
      new FeedClient(options.liigaFeedUrl, new HttpTransport(options)),
      new FeedClient(options.youtubeFeedUrl, youtubeTransport, 'xml'),
    ),
    new ShlFeed(
      new FeedClient(options.shlFeedUrl, new HttpTransport(options, SHL_REQUEST_HEADERS)),
    ),
  ];
}
