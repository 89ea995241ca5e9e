import { expect, it } from 'vitest';
import { buildPlayerLines, formatPlayerName } from '../../src/feeds/player-lines.ts';

it('counts goals and assists, and no penalties', () => {
  const events = [
    { type: 'goal', playerIds: ['a', 'b', 'c'] },
    { type: 'goal', playerIds: ['a', 'c'] },
    { type: 'penalty', playerIds: ['c'] },
  ];
  expect(buildPlayerLines('1', [{ playerId: 'a' }, { playerId: 'c' }], events)).toMatchObject([
    { playerId: 'a', goals: 2, assists: 0 },
    { playerId: 'c', goals: 0, assists: 2 },
  ]);
});

it.each([
  ['VELI-MATTI', 'ÅSTEN', 'Veli-Matti Åsten'],
  ['SEAN', "O'BRIEN", "Sean O'Brien"],
  ['C.J.', 'MCLEOD', 'C.J. McLeod'],
  ['JJ', 'van Riemsdyk', 'JJ van Riemsdyk'],
])('formats the name %s %s as %s', (firstName, lastName, expectedName) => {
  expect(formatPlayerName(firstName, lastName)).toBe(expectedName);
});
