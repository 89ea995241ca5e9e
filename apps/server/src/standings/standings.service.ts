import type { LeagueId, StandingsResponse } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { getSeasonOfDay } from '../feeds/league-calendar.ts';
import { StandingsRepository } from './standings.repository.ts';

@Injectable()
export class StandingsService {
  constructor(private readonly repository: StandingsRepository) {}

  /** After the regular season, its last table applies until the season ends. */
  async getStandings(leagueId: LeagueId, asOfDate: string): Promise<StandingsResponse> {
    const lastDay = await this.repository.findLastRegularDay(leagueId, getSeasonOfDay(asOfDate));
    const tableDate = lastDay && lastDay < asOfDate ? lastDay : asOfDate;
    const rows = await this.repository.findTable(leagueId, tableDate);
    return {
      leagueId,
      standings: rows.map((row) => ({
        teamId: row.teamId,
        asOfDate,
        rank: row.rank,
        points: row.points,
        gamesPlayed: row.gamesPlayed,
        lastCountedGame: row.lastCountedGame,
      })),
    };
  }
}
