import { LEAGUE_IDS, LEAGUES, shiftDay } from '@freshice/api-contract';
import * as fc from 'fast-check';
import { buildGame } from '../../../test/support/builders';
import { getLatestListDay, getLeagueDays, selectGames } from './dayGrouping';

const HOUR_MS = 3_600_000;

/** From UTC-11 to UTC+14, with fractional offsets and clock changes at midnight. */
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Atlantic/Azores',
  'UTC',
  'Europe/Stockholm',
  'Europe/Helsinki',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];
const CLOCK_CHANGE_DAYS = [
  '2026-09-06',
  '2026-09-27',
  '2026-10-04',
  '2026-10-25',
  '2026-11-01',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
];

/** Uses Intl directly, so that the expectation shares no code with the implementation. */
function getExpectedDay(startMs, timeZone) {
  return new Date(startMs).toLocaleDateString('sv-SE', { timeZone });
}

it.each(['league', 'calendar'])('lists each game on exactly one %s day', (dayMode) => {
  const startMsArbitrary = fc
    .tuple(fc.constantFrom(...CLOCK_CHANGE_DAYS), fc.integer({ min: -192, max: 192 }))
    .map(([day, quarterHourCount]) => Date.parse(day) + (quarterHourCount * HOUR_MS) / 4);

  const property = fc.property(
    fc.constantFrom(...LEAGUE_IDS),
    fc.constantFrom(...TIME_ZONES),
    startMsArbitrary,
    (leagueId, timeZone, startMs) => {
      const grouping = { dayMode, timeZone };
      const gameDay = getExpectedDay(startMs, LEAGUES[leagueId].timeZone);
      const { game } = buildGame({ leagueId, gameDay, startUtc: new Date(startMs).toISOString() });

      const listedDays = [-2, -1, 0, 1, 2].flatMap((dayOffset) => {
        const listDay = shiftDay(gameDay, dayOffset);
        const responses = getLeagueDays(leagueId, listDay, grouping).map((day) => ({
          teams: [],
          games: day === gameDay ? [game] : [],
        }));
        return selectGames(responses, listDay, grouping).map(() => listDay);
      });

      expect(listedDays).toEqual([
        dayMode === 'league' ? gameDay : getExpectedDay(startMs, timeZone),
      ]);
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 3000 });
});

it('opens the calendar on the date of the latest final game, not of a later live game', () => {
  const games = [
    buildGame({ startUtc: '2026-10-24T17:00:00Z', status: 'final' }).game,
    buildGame({ startUtc: '2026-10-24T23:00:00Z', status: 'live' }).game,
  ];

  expect(
    getLatestListDay(
      { day: '2026-10-24', games },
      { dayMode: 'calendar', timeZone: 'Europe/Helsinki' },
    ),
  ).toBe('2026-10-24');
});
