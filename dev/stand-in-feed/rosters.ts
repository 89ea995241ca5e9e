import type { LeagueId, PlayerPosition } from '@freshice/api-contract';
import type { GamePlayer } from '@freshice/server';
import { Random } from './random.ts';

/** Family names are a random prefix and suffix, so the players are invented. */
const NAME_PARTS: Record<
  LeagueId,
  { givenNames: string[]; prefixes: string[]; suffixes: string[] }
> = {
  nhl: {
    givenNames: [
      'Owen',
      'Carter',
      'Miles',
      'Jonah',
      'Reid',
      'Tobias',
      'Émile',
      'Nolan',
      'Dane',
      'Lucas',
    ],
    prefixes: [
      'Ash',
      'Brad',
      'Cald',
      'Dun',
      'Fair',
      'Hal',
      'Kings',
      'Mar',
      'Pem',
      'Red',
      'Stan',
      'Whit',
    ],
    suffixes: ['bourne', 'brook', 'combe', 'croft', 'holt', 'ridge', 'wick', 'worth'],
  },
  liiga: {
    givenNames: ['Aleksi', 'Eetu', 'Joona', 'Lauri', 'Mikael', 'Niilo', 'Otto', 'Santeri', 'Veeti'],
    prefixes: ['Halla', 'Jää', 'Kaisla', 'Lumi', 'Myrsky', 'Routa', 'Tuuli', 'Usva', 'Viima'],
    suffixes: ['harju', 'koski', 'lahti', 'mäki', 'niemi', 'salmi', 'vaara', 'virta'],
  },
  shl: {
    givenNames: ['Albin', 'Elias', 'Filip', 'Hampus', 'Isak', 'Linus', 'Måns', 'Oskar', 'Viggo'],
    prefixes: ['Alm', 'Björk', 'Ceder', 'Fjäll', 'Frost', 'Hägg', 'Lönn', 'Rönn', 'Snö'],
    suffixes: ['bäck', 'dahl', 'fors', 'gren', 'hage', 'mark', 'stedt', 'vall'],
  },
};

const LINE_POSITIONS: PlayerPosition[] = ['LW', 'C', 'RW', 'D', 'D'];
const ROSTER_POSITIONS: PlayerPosition[] = [
  ...LINE_POSITIONS,
  ...LINE_POSITIONS,
  ...LINE_POSITIONS,
  'LW',
  'C',
  'RW',
  'G',
  'G',
];

export function generateRoster(leagueId: LeagueId, teamId: string): GamePlayer[] {
  const random = new Random(`${leagueId}/${teamId}`);
  const { givenNames, prefixes, suffixes } = NAME_PARTS[leagueId];
  const familyNames = random.shuffleItems(
    prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)),
  );

  return ROSTER_POSITIONS.map((position, index) => ({
    playerId: `${teamId}-${index}`,
    name: `${random.pickItem(givenNames)} ${familyNames[index]}`,
    teamId,
    position,
    star: null,
  }));
}
