import { Logger } from '@nestjs/common';
import { z } from 'zod';
import { describeError } from '../describe-error.ts';

const logger = new Logger('Feeds');

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export const textSchema = z
  .string()
  .trim()
  .max(500)
  .regex(/^[^\0\p{Surrogate}]*$/u, 'must not contain NUL or an unpaired surrogate');

export const nameSchema = textSchema.min(1);

/** The upper bound keeps a corrupt value from overflowing a database column. */
export const countSchema = z.int().min(0).max(9999);

export const periodSchema = z.int().min(1).max(99);

export const clockSchema = z.string().regex(/^\d\d:[0-5]\d$/);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());

/** The app draws a jersey where the logo is null, so an invalid URL does not discard the game. */
export const logoUrlSchema = textSchema
  .pipe(z.url({ protocol: /^https$/ }))
  .nullable()
  .catch(null);

/**
 * Returns the schema of an array whose malformed rows are logged and skipped. The log names a row
 * by `rowName` and its `idKey` value. Several rows of which none is valid mean that the feed's
 * format has changed, so such an array is invalid.
 */
export function createRowListSchema<Row>(
  rowSchema: z.ZodType<Row>,
  rowName: string,
  idKey: string,
): z.ZodType<Row[], unknown[]> {
  return z.array(z.unknown()).transform((rows, context) => {
    const validRows = rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      if (result.success) return [result.data];
      const rowId = JSON.stringify(z.looseObject({}).safeParse(row).data?.[idKey]);
      logger.warn(`Skipped ${rowName} with ${idKey} ${rowId}: ${describeError(result.error)}`);
      return [];
    });
    if (rows.length > 1 && validRows.length === 0) {
      context.addIssue(`all ${rows.length} ${rowName} rows are malformed`);
    }
    return validRows;
  });
}
