import { shiftDay } from '@freshice/api-contract';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getLeagueDay, getSeasonOfDay, getSeasonRange } from '../../src/feeds/league-calendar.ts';

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])('process time zone %s', (zone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each([
    ['nhl', '2026-10-08T02:30:00Z', '2026-10-07'],
    ['liiga', '2026-10-07T21:30:00Z', '2026-10-08'],
    ['shl', '2026-10-07T21:30:00Z', '2026-10-07'],
  ] as const)('returns the %s day of %s', (leagueId, instant, expectedDay) => {
    expect(getLeagueDay(leagueId, instant)).toBe(expectedDay);
  });

  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2026-09-05', 1, '2026-09-06'],
    ['2026-04-04', 2, '2026-04-06'],
  ])('shifts %s by %i days', (day, dayCount, expectedDay) => {
    expect(shiftDay(day, dayCount)).toBe(expectedDay);
  });
});

describe('seasons', () => {
  it('starts a new season on 1 July', () => {
    expect([getSeasonOfDay('2026-06-30'), getSeasonOfDay('2026-07-01')]).toEqual([2025, 2026]);
  });

  it('ends a season on 30 June of the next year', () => {
    expect(getSeasonRange(2026)).toEqual({ firstDay: '2026-07-01', lastDay: '2027-06-30' });
  });
});
