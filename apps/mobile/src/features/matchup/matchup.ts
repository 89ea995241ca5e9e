import { type CoveredGame, getTeam, type Team } from '@freshice/api-contract';
import type { FinalGame } from '../../api/gameResult';
import type { Messages } from '../../i18n/en';
import { useSetting } from '../settings/useSettings';

/** A game's teams in the order that the viewer chose. Scores and stat columns follow it too. */
export interface Matchup {
  home: Team;
  away: Team;
  first: Team;
  second: Team;
  separator: '–' | '@';
}

export interface Score {
  homeScore: number;
  awayScore: number;
}

export function useMatchup(game: CoveredGame, teams: Team[]): Matchup {
  const home = getTeam(teams, game.homeTeamId);
  const away = getTeam(teams, game.awayTeamId);
  return useSetting('matchupOrder') === 'homeAway'
    ? { home, away, first: home, second: away, separator: '–' }
    : { home, away, first: away, second: home, separator: '@' };
}

export function orderScore({ homeScore, awayScore }: Score, matchup: Matchup): [number, number] {
  return matchup.first === matchup.home ? [homeScore, awayScore] : [awayScore, homeScore];
}

export function formatMatchup({ first, second, separator }: Matchup): string {
  return `${first.shortName} ${separator} ${second.shortName}`;
}

/** The final score as a screen reader says it. */
export function describeFinalScore(game: FinalGame, matchup: Matchup, messages: Messages): string {
  const [firstScore, secondScore] = orderScore(game, matchup);
  return [
    messages.game.finalScore,
    `${matchup.first.shortName} ${firstScore}`,
    `${matchup.second.shortName} ${secondScore}`,
    ...(game.endType === 'regulation' ? [] : [messages.endTypes[game.endType].long]),
  ].join(', ');
}
