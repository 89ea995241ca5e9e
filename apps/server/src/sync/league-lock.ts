import type { LeagueId } from '@freshice/api-contract';
import { Inject, Injectable } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.ts';
import { runWithAdvisoryLock, type AdvisoryLock } from '../database/advisory-lock.ts';
import type { LeagueFeed } from '../feeds/league-feed.ts';

export const LEAGUE_FEEDS = Symbol('LEAGUE_FEEDS');

/** Gives one process at a time access to a league's feed. */
@Injectable()
export class LeagueLock {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    @Inject(LEAGUE_FEEDS) private readonly leagueFeeds: LeagueFeed[],
  ) {}

  async runWithFeed<Result>(
    leagueId: LeagueId,
    task: (feed: LeagueFeed, lock: AdvisoryLock) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const feed = this.leagueFeeds.find((candidate) => candidate.leagueId === leagueId);
    if (!feed) throw new Error(`leagueFeeds has no feed for league ${leagueId}`);
    const options = { databaseUrl: this.config.databaseUrl, lockName: `sync:${leagueId}`, signal };
    return runWithAdvisoryLock(options, (lock) => task(feed, lock));
  }
}
