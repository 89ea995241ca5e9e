import type { EndType, GameStatus } from '@freshice/api-contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { normalizeOutcome } from '../game-outcome.ts';
import { getLeagueDay } from '../league-calendar.ts';
import type { FeedGame, FeedSchedule, SeasonPhase } from '../league-feed.ts';
import { removeDuplicates } from '../remove-duplicates.ts';
import { resolveTeams, type ReportedTeam } from '../teams/league-teams.ts';
import { buildGameId, getFeedSeason } from './liiga-ids.ts';
import type { LiigaGame, LiigaTeam } from './liiga-schedule-schemas.ts';

/** The feed has no flag for a postponed game: it stays unstarted until it receives a new date. */
const POSTPONED_AFTER_HOURS = 4;

/** A day list also has practice and Champions Hockey League games, under other series. */
const PHASE_BY_SERIE = new Map<string, SeasonPhase>([
  ['RUNKOSARJA', 'regular'],
  ['PLAYOFFS', 'playoffs'],
  ['PLAYOUT', 'playout'],
  ['QUALIFICATIONS', 'relegation'],
]);

const END_TYPE_BY_FINISHED_TYPE = new Map<string, EndType>([
  ['ENDED_DURING_REGULAR_GAME_TIME', 'regulation'],
  ['ENDED_DURING_EXTENDED_GAME_TIME', 'ot'],
  ['ENDED_DURING_WINNING_SHOT_COMPETITION', 'so'],
]);

export function mapLiigaSchedule(rows: LiigaGame[], season: number, now: Date): FeedSchedule {
  const games: FeedGame[] = [];
  const reportedTeams: ReportedTeam[] = [];
  for (const row of removeDuplicates(rows, buildGameId)) {
    const phase = PHASE_BY_SERIE.get(row.serie);
    if (!phase || row.season !== getFeedSeason(season)) continue;
    games.push({ ...mapGame(row, now), season, phase });
    reportedTeams.push(mapTeam(row.homeTeam), mapTeam(row.awayTeam));
  }
  return { teams: resolveTeams('liiga', reportedTeams), games, videos: [], broadcasts: [] };
}

function mapGame(row: LiigaGame, now: Date): Omit<FeedGame, 'season' | 'phase'> {
  return {
    id: buildGameId(row),
    leagueId: 'liiga',
    gameDay: getLeagueDay('liiga', row.start),
    startUtc: row.start,
    homeTeamId: row.homeTeam.teamId,
    awayTeamId: row.awayTeam.teamId,
    arena: row.iceRink?.name ?? '',
    ...normalizeOutcome({
      status: getStatus(row, now),
      homeScore: row.homeTeam.goals,
      awayScore: row.awayTeam.goals,
      endType: END_TYPE_BY_FINISHED_TYPE.get(row.finishedType) ?? null,
    }),
  };
}

function getStatus(row: LiigaGame, now: Date): GameStatus {
  if (row.finishedType === 'CANCELLED') return 'postponed';
  if (row.ended) return 'final';
  if (row.started) return 'live';
  return differenceInHours(now, row.start) >= POSTPONED_AFTER_HOURS ? 'postponed' : 'scheduled';
}

function mapTeam({ teamId, teamName, logos }: LiigaTeam): ReportedTeam {
  return {
    id: teamId,
    name: teamName,
    shortName: teamName,
    abbrev: Array.from(teamName).slice(0, 3).join('').toUpperCase(),
    logoUrl: logos?.lightBg ?? null,
  };
}
