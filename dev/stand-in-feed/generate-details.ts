import { type GameEvent, LEAGUES, type TeamGameStats } from '@freshice/api-contract';
import {
  buildPlayerLines,
  type FeedGame,
  type FeedGameDetails,
  type FeedPlayerLine,
} from '@freshice/server';
import { generateEvents } from './generate-events.ts';
import { Random } from './random.ts';
import { generateRoster } from './rosters.ts';
import { buildStandInVideo } from './videos.ts';

function assignStars(lines: FeedPlayerLine[]): FeedPlayerLine[] {
  const stars = lines
    .toSorted((first, second) => second.goals - first.goals || second.assists - first.assists)
    .slice(0, 3);
  return lines.map((line) => ({
    ...line,
    star: stars.includes(line) ? stars.indexOf(line) + 1 : null,
  }));
}

function generateTeamStats(game: FeedGame, events: GameEvent[], random: Random): TeamGameStats[] {
  const homeFaceoffPct = random.getInteger(40, 60);
  const penalties = events.filter(({ type }) => type === 'penalty');

  return [game.homeTeamId, game.awayTeamId].map((teamId) => {
    const ownPenaltyCount = penalties.filter((penalty) => penalty.teamId === teamId).length;
    return {
      gameId: game.id,
      teamId,
      shots: random.getInteger(19, 41),
      ppGoals: events.filter((event) => event.teamId === teamId && event.strength === 'pp').length,
      ppChances: penalties.length - ownPenaltyCount,
      pim: 2 * ownPenaltyCount,
      faceoffPct: teamId === game.homeTeamId ? homeFaceoffPct : 100 - homeFaceoffPct,
    };
  });
}

export function generateDetails(game: FeedGame): FeedGameDetails {
  const random = new Random(`${game.leagueId}/${game.id}`);
  const players = [game.homeTeamId, game.awayTeamId].flatMap((teamId) =>
    generateRoster(game.leagueId, teamId),
  );
  const events = generateEvents(game, players, random);
  const goalsWithClip = LEAGUES[game.leagueId].hasGoalClips
    ? events.filter(({ type }) => type === 'goal')
    : [];

  return {
    events,
    videos: goalsWithClip.map((goal) => buildStandInVideo(game.id, 'goal', goal.id)),
    playerLines: assignStars(buildPlayerLines(game.id, players, events)),
    teamStats: generateTeamStats(game, events, random),
  };
}
