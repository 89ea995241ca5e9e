import timeZoneRecords from '@vvo/tzdb/raw-time-zones.json';
import { getTimeZoneCity } from '../../time/timeZones';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
}

/** Removes letter case, accents, spaces and punctuation: "São_Paulo " becomes "saopaulo". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_/.,'’-]/g, '');
}

/** Returns a search over each zone's id, country and largest cities. Results are ordered by city. */
export function createTimeZoneSearch(): (query: string) => TimeZoneOption[] {
  const entries = timeZoneRecords.map(({ name, countryName, alternativeName, mainCities }) => {
    const city = getTimeZoneCity(name);
    return {
      option: { timeZone: name, city },
      searchTerms: [name + countryName, alternativeName, ...mainCities].map(normalizeText),
    };
  });
  entries.sort((first, second) => (first.option.city < second.option.city ? -1 : 1));

  return (query) => {
    const normalizedQuery = normalizeText(query);
    return entries
      .filter(({ searchTerms }) => searchTerms.some((term) => term.includes(normalizedQuery)))
      .map(({ option }) => option);
  };
}
