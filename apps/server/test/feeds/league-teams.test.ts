import { LEAGUE_IDS } from '@freshice/api-contract';
import { describe, expect, it } from 'vitest';
import {
  listLeagueTeams,
  NEUTRAL_COLORS,
  resolveTeams,
} from '../../src/feeds/teams/league-teams.ts';

const MIN_RGB_DISTANCE = 100;

function getRgbDistance(firstColor, secondColor) {
  const [first, second] = [firstColor, secondColor].map((color) => [
    ...Buffer.from(color.slice(1), 'hex'),
  ]);
  return Math.hypot(...first.map((channel, index) => channel - second[index]));
}

describe('team tables', () => {
  it.each([
    ['nhl', 32],
    ['liiga', 17],
    ['shl', 14],
  ])('%s has %i teams with distinct ids and names', (leagueId, expectedCount) => {
    for (const field of ['id', 'abbrev', 'name', 'shortName']) {
      expect(new Set(listLeagueTeams(leagueId).map((team) => team[field])).size).toBe(
        expectedCount,
      );
    }
  });

  it('gives every team two distinguishable colours', () => {
    for (const { name, primaryColor, secondaryColor } of LEAGUE_IDS.flatMap(listLeagueTeams)) {
      expect(primaryColor + secondaryColor, name).toMatch(/^(#[\dA-F]{6}){2}$/);
      expect(getRgbDistance(primaryColor, secondaryColor), name).toBeGreaterThan(MIN_RGB_DISTANCE);
    }
  });
});

describe('resolveTeams', () => {
  const reportedTeam = {
    name: 'Feed Name',
    shortName: 'Name',
    abbrev: 'FN',
    logoUrl: 'https://cdn.example/1.svg',
  };

  it("combines a known team's names with the feed's logo", () => {
    expect(resolveTeams('nhl', [{ ...reportedTeam, id: 'TOR' }])).toMatchObject([
      { shortName: 'Maple Leafs', logoUrl: reportedTeam.logoUrl },
    ]);
  });

  it('gives an unknown team its feed names and neutral colours', () => {
    expect(resolveTeams('nhl', [{ ...reportedTeam, id: 'NEW' }])).toEqual([
      { ...reportedTeam, id: 'NEW', leagueId: 'nhl', ...NEUTRAL_COLORS },
    ]);
  });
});
