import { shiftDay } from '@freshice/api-contract';
import type { FeedClient } from '../http/feed-client.ts';
import { getSeasonOfDay } from '../league-calendar.ts';
import type {
  DayRange,
  FeedGame,
  FeedGameDetails,
  FeedSchedule,
  FeedStanding,
  LeagueFeed,
} from '../league-feed.ts';
import { mapNhlPlays } from './map-nhl-plays.ts';
import { mapNhlRightRail } from './map-nhl-right-rail.ts';
import { mapNhlSchedule } from './map-nhl-schedule.ts';
import { landingSchema, playByPlaySchema, rightRailSchema } from './nhl-gamecenter-schemas.ts';
import {
  scheduleWeekSchema,
  standingsSchema,
  type NhlGame,
  type NhlScheduleWeek,
} from './nhl-schedule-schemas.ts';
import { mapNhlStandings } from './nhl-standings.ts';

export class NhlFeed implements LeagueFeed {
  readonly leagueId = 'nhl';

  constructor(private readonly client: FeedClient) {}

  async fetchSchedule(season: number, range: DayRange, signal: AbortSignal): Promise<FeedSchedule> {
    const rows: NhlGame[] = [];
    let weekStart = range.firstDay;
    while (weekStart <= range.lastDay) {
      const path = `/schedule/${weekStart}`;
      const week = await this.client.fetchRequired(path, scheduleWeekSchema, signal);
      rows.push(...week.gameWeek.filter((row) => row.season === season));
      weekStart = getNextWeekStart(weekStart, week);
    }
    return mapNhlSchedule(rows);
  }

  async fetchGameDetails(game: FeedGame, signal: AbortSignal): Promise<FeedGameDetails | null> {
    const { client } = this;
    const path = `/gamecenter/${game.id}`;
    const landing = await client.fetchOptional(`${path}/landing`, landingSchema, signal);
    const playByPlay = await client.fetchOptional(`${path}/play-by-play`, playByPlaySchema, signal);
    const rightRail = await client.fetchOptional(`${path}/right-rail`, rightRailSchema, signal);

    const playParts = landing && playByPlay && mapNhlPlays({ game, landing, playByPlay });
    const rightRailParts = rightRail && mapNhlRightRail(game, rightRail);
    if (!playParts && !rightRailParts) return null;
    return {
      events: playParts?.events ?? [],
      playerLines: playParts?.playerLines ?? [],
      videos: [...(playParts?.videos ?? []), ...(rightRailParts?.videos ?? [])],
      teamStats: rightRailParts?.teamStats ?? [],
    };
  }

  async getStandings(
    asOfDate: string,
    _seasonGames: FeedGame[],
    signal: AbortSignal,
  ): Promise<FeedStanding[]> {
    const path = `/standings/${asOfDate}`;
    const response = await this.client.fetchRequired(path, standingsSchema, signal);
    return mapNhlStandings(response, getSeasonOfDay(asOfDate));
  }
}

/** In the off-season, the feed's own dates point past the weeks without games. */
function getNextWeekStart(weekStart: string, week: NhlScheduleWeek): string {
  return [week.nextStartDate, week.preSeasonStartDate]
    .filter((day) => day !== undefined)
    .reduce((latestDay, day) => (day > latestDay ? day : latestDay), shiftDay(weekStart, 7));
}
