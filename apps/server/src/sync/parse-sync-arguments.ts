import { parseArgs } from 'node:util';
import { LEAGUE_IDS } from '@freshice/api-contract';
import { z } from 'zod';
import { describeError } from '../describe-error.ts';
import { leagueParameterSchema } from '../http/request-schemas.ts';

const USAGE = `Usage: npm run sync -- --league <${LEAGUE_IDS.join('|')}> --season <start year>`;
const SEASON_ERROR = 'must be a start year such as 2026, or a span such as 2026-27';

function hasMatchingEndYear(season: string): boolean {
  const endYear = season.slice('2026-'.length);
  return String(Number.parseInt(season) + 1).endsWith(endYear);
}

const syncArgumentsSchema = z.object({
  league: leagueParameterSchema,
  season: z
    .string(SEASON_ERROR)
    .trim()
    .regex(/^(19|20)\d\d([-–/](\d\d|\d{4}))?$/, { error: SEASON_ERROR, abort: true })
    .refine(hasMatchingEndYear, SEASON_ERROR)
    .transform((season) => Number.parseInt(season)),
});

export function parseSyncArguments(args: string[]): z.infer<typeof syncArgumentsSchema> {
  try {
    const options = { league: { type: 'string' }, season: { type: 'string' } } as const;
    return syncArgumentsSchema.parse(parseArgs({ args, options }).values);
  } catch (error) {
    throw new Error(`Invalid arguments: ${describeError(error)}. ${USAGE}`, { cause: error });
  }
}
