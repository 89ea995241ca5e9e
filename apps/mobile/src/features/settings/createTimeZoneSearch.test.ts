import { createTimeZoneSearch } from './createTimeZoneSearch';

it.each([
  ['  HELSINKI ', 'Europe/Helsinki'],
  ['Europe/Helsinki', 'Europe/Helsinki'],
  ['finland', 'Europe/Helsinki'],
  ['Zürich', 'Europe/Zurich'],
  ['montreal', 'America/Toronto'],
  ['são paulo', 'America/Sao_Paulo'],
  ['new-york', 'America/New_York'],
])('finds %j', (query, expectedTimeZone) => {
  expect(createTimeZoneSearch()(query).map(({ timeZone }) => timeZone)).toEqual([expectedTimeZone]);
});

it('treats pattern characters as text', () => {
  expect(createTimeZoneSearch()('(a*')).toEqual([]);
});
