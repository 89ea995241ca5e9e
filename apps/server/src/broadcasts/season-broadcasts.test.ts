import { describe, expect, it } from 'vitest';
import { getSeasonBroadcasts } from './season-broadcasts.ts';

describe('getSeasonBroadcasts', () => {
  it("lists Liiga's Finnish rights holder", () => {
    expect(getSeasonBroadcasts({ leagueId: 'liiga', season: 2026, phase: 'playoffs' })).toEqual([
      { region: 'FI', name: 'MTV Katsomo', kind: 'stream' },
    ]);
  });

  it.each([
    { leagueId: 'liiga', season: 2099, phase: 'regular' },
    { leagueId: 'shl', season: 2026, phase: 'regular' },
    { leagueId: 'nhl', season: 2026, phase: 'preseason' },
  ] as const)('lists nothing for $leagueId $season $phase, whose rights are unknown', (game) => {
    expect(getSeasonBroadcasts(game)).toEqual([]);
  });
});
