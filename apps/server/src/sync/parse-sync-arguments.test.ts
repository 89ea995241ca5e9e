import { describe, expect, it } from 'vitest';
import { parseSyncArguments } from './parse-sync-arguments.ts';

describe('parseSyncArguments', () => {
  it.each(['2026', '2026-27', '2026-2027', '2026/27', ' 2026 '])(
    'reads the season "%s"',
    (season) => {
      expect(parseSyncArguments(['--league', 'NHL', '--season', season])).toEqual({
        league: 'nhl',
        season: 2026,
      });
    },
  );

  it.each([
    ['--league khl --season 2026', 'league must be exactly one of nhl, liiga, shl'],
    ['--league nhl', 'season must be a start year'],
    ['--league nhl --season 26', 'season must be a start year'],
    ['--league nhl --season 2026-28', 'season must be a start year'],
    ['--league nhl --year 2026', "Unknown option '--year'"],
  ])('rejects "%s"', (commandLine, expectedMessage) => {
    expect(() => parseSyncArguments(commandLine.split(' '))).toThrow(expectedMessage);
  });
});
