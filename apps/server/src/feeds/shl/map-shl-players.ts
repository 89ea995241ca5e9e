import type { PlayerPosition } from '@freshice/api-contract';
import { getTeamId, SIDES } from '../game-sides.ts';
import type { FeedGame, FeedPlayerLine } from '../league-feed.ts';
import { buildPlayerLines, formatPlayerName } from '../player-lines.ts';
import { removeDuplicates } from '../remove-duplicates.ts';
import { listEventPlayers } from './map-shl-events.ts';
import type { ShlBoxscore, ShlEvent } from './shl-gameday-schemas.ts';

const POSITION_BY_CODE = new Map<string, PlayerPosition>([
  ['CE', 'C'],
  ['LW', 'LW'],
  ['RW', 'RW'],
  ['LD', 'D'],
  ['RD', 'D'],
  ['GK', 'G'],
]);

/**
 * Where the two disagree the boxscore applies, because its sums are the official season totals.
 * The play-by-play supplies goalkeepers' points and players without a boxscore row.
 */
export function mapShlPlayers(
  game: FeedGame,
  boxscore: ShlBoxscore | null,
  eventRows: ShlEvent[],
): FeedPlayerLine[] {
  const eventLines = mapEventLines(game, eventRows);
  const boxscoreLines = boxscore ? mapBoxscoreLines(game, boxscore, eventLines) : [];
  return removeDuplicates([...boxscoreLines, ...eventLines], (line) => line.playerId).filter(
    (line) => line.name !== '',
  );
}

/** Includes the deciding shootout attempt, which the SHL counts as the player's goal. */
function mapEventLines(game: FeedGame, rows: ShlEvent[]): FeedPlayerLine[] {
  const players = rows.flatMap((row) =>
    listEventPlayers(row).map(({ playerId, firstName, familyName }) => ({
      playerId,
      name: formatPlayerName(firstName, familyName),
      teamId: getTeamId(game, row.eventTeam.place),
      position: null,
      star: null,
    })),
  );
  const events = rows.map((row) => ({
    type: row.type,
    playerIds: listEventPlayers(row).map((player) => player.playerId),
  }));
  return buildPlayerLines(game.id, players, events);
}

function mapBoxscoreLines(
  game: FeedGame,
  boxscore: ShlBoxscore,
  eventLines: FeedPlayerLine[],
): FeedPlayerLine[] {
  return SIDES.flatMap((side) => {
    const sideKey = `${side}TeamValue` as const;
    const namesByPlayerId = { ...boxscore.players[sideKey], ...boxscore.goalkeepers[sideKey] };
    return [...boxscore.stats[sideKey], ...boxscore.gkStats[sideKey]].map((row) => {
      const { playerId } = row.info;
      const { firstName = '', lastName = '' } = namesByPlayerId[playerId] ?? {};
      const eventLine = eventLines.find((line) => line.playerId === playerId);
      return {
        gameId: game.id,
        playerId,
        name: formatPlayerName(firstName, lastName) || (eventLine?.name ?? ''),
        teamId: getTeamId(game, side),
        position: POSITION_BY_CODE.get(row.POS) ?? null,
        goals: row.G ?? eventLine?.goals ?? 0,
        assists: row.A ?? eventLine?.assists ?? 0,
        star: null,
      };
    });
  });
}
