import type { EndType, GameStatus } from '@freshice/api-contract';
import { normalizeOutcome } from '../game-outcome.ts';
import { getLeagueDay } from '../league-calendar.ts';
import type { FeedGame, FeedSchedule, SeasonPhase } from '../league-feed.ts';
import { removeDuplicates } from '../remove-duplicates.ts';
import { resolveTeams, type ReportedTeam } from '../teams/league-teams.ts';
import { buildVideos, type VideoReference } from '../videos.ts';
import { mapNhlBroadcasts } from './map-nhl-broadcasts.ts';
import type { NhlGame, NhlTeam } from './nhl-schedule-schemas.ts';

const PHASE_BY_GAME_TYPE: Record<NhlGame['gameType'], SeasonPhase> = {
  1: 'preseason',
  2: 'regular',
  3: 'playoffs',
};

const STATUS_BY_GAME_STATE: Record<NhlGame['gameState'], GameStatus> = {
  FUT: 'scheduled',
  PRE: 'scheduled',
  LIVE: 'live',
  CRIT: 'live',
  OVER: 'live',
  FINAL: 'final',
  OFF: 'final',
};

const POSTPONED_SCHEDULE_STATES = ['PPD', 'CNCL', 'SUSP'];

const END_TYPE_BY_PERIOD_TYPE: Record<'REG' | 'OT' | 'SO', EndType> = {
  REG: 'regulation',
  OT: 'ot',
  SO: 'so',
};

/** `rows` are in date order. A game that is listed on two days takes the later one. */
export function mapNhlSchedule(rows: NhlGame[]): FeedSchedule {
  const latestRows = removeDuplicates(rows.toReversed(), (row) => row.id).reverse();
  const entries = latestRows.map((row) => ({ row, game: mapGame(row) }));
  const reportedTeams = entries.flatMap(({ row }) => [row.homeTeam, row.awayTeam].map(mapTeam));
  const videoReferences = entries
    .filter(({ game }) => game.status === 'final')
    .flatMap(({ row }) => listVideoReferences(row));
  return {
    teams: resolveTeams('nhl', reportedTeams),
    games: entries.map(({ game }) => game),
    videos: buildVideos('nhl', videoReferences),
    broadcasts: entries.flatMap(({ row }) => mapNhlBroadcasts(row.id, row.tvBroadcasts)),
  };
}

function mapGame(row: NhlGame): FeedGame {
  const isPostponed = POSTPONED_SCHEDULE_STATES.includes(row.gameScheduleState);
  return {
    id: row.id,
    leagueId: 'nhl',
    season: row.season,
    phase: PHASE_BY_GAME_TYPE[row.gameType],
    gameDay: getLeagueDay('nhl', row.startTimeUTC),
    startUtc: row.startTimeUTC,
    homeTeamId: row.homeTeam.abbrev,
    awayTeamId: row.awayTeam.abbrev,
    arena: row.venue,
    ...normalizeOutcome({
      status: isPostponed ? 'postponed' : STATUS_BY_GAME_STATE[row.gameState],
      homeScore: row.homeTeam.score ?? null,
      awayScore: row.awayTeam.score ?? null,
      endType: row.gameOutcome ? END_TYPE_BY_PERIOD_TYPE[row.gameOutcome.lastPeriodType] : null,
    }),
  };
}

function mapTeam({ abbrev, placeName, commonName, logo }: NhlTeam): ReportedTeam {
  const name = `${placeName} ${commonName}`.trim() || abbrev;
  return { id: abbrev, abbrev, name, shortName: commonName || name, logoUrl: logo };
}

function listVideoReferences(row: NhlGame): VideoReference[] {
  return [
    { gameId: row.id, kind: 'recap', videoId: row.threeMinRecap?.split(/[-/]/).at(-1) },
    { gameId: row.id, kind: 'condensed', videoId: row.condensedGame?.split(/[-/]/).at(-1) },
  ];
}
