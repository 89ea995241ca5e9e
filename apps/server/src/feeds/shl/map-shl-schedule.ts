import type { EndType, GameStatus } from '@freshice/api-contract';
import { normalizeOutcome } from '../game-outcome.ts';
import { getLeagueDay } from '../league-calendar.ts';
import type { FeedGame, FeedSchedule, SeasonPhase } from '../league-feed.ts';
import { removeDuplicates } from '../remove-duplicates.ts';
import { resolveTeams, type ReportedTeam } from '../teams/league-teams.ts';
import type { ShlGame, ShlTeam } from './shl-schedule-schemas.ts';

export interface ShlScheduleRow extends ShlGame {
  phase: SeasonPhase;
  status: GameStatus;
}

export function mapShlSchedule(rows: ShlScheduleRow[], season: number): FeedSchedule {
  const reportedTeams = rows.flatMap((row) => [row.homeTeamInfo, row.awayTeamInfo].map(mapTeam));
  return {
    teams: resolveTeams('shl', reportedTeams),
    games: removeDuplicates(rows, (row) => row.uuid).map((row) => mapGame(row, season)),
    videos: [],
    broadcasts: [],
  };
}

function mapGame(row: ShlScheduleRow, season: number): FeedGame {
  return {
    id: row.uuid,
    leagueId: 'shl',
    season,
    phase: row.phase,
    gameDay: getLeagueDay('shl', row.rawStartDateTime),
    startUtc: row.rawStartDateTime,
    homeTeamId: row.homeTeamInfo.uuid,
    awayTeamId: row.awayTeamInfo.uuid,
    arena: row.venueInfo?.name ?? '',
    ...normalizeOutcome({
      status: row.status,
      homeScore: row.homeTeamInfo.score ?? null,
      awayScore: row.awayTeamInfo.score ?? null,
      endType: getEndType(row),
    }),
  };
}

/** A shootout game has `overtime: false`. */
function getEndType({ shootout, overtime }: ShlGame): EndType {
  if (shootout) return 'so';
  return overtime ? 'ot' : 'regulation';
}

function mapTeam({ uuid, names, icon }: ShlTeam): ReportedTeam {
  return { id: uuid, name: names.long, shortName: names.short, abbrev: names.code, logoUrl: icon };
}
