import pg from 'pg';
import { QueryFailedError, QueryRunnerAlreadyReleasedError } from 'typeorm';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
/** node-postgres reports these without a class or a code. */
const DRIVER_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)/;

/** Distinguishes an unavailable database from a defect in a query. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof QueryFailedError) {
    const driverError: unknown = error.driverError;
    if (!(driverError instanceof pg.DatabaseError)) return true;
    return UNAVAILABLE_SQLSTATE_PATTERN.test(driverError.code ?? '');
  }
  if (error instanceof AggregateError) return error.errors.some(isConnectionError);
  // TypeORM wraps only query errors, so a bare DatabaseError is a refused connection.
  if (error instanceof pg.DatabaseError) return true;
  if (error instanceof QueryRunnerAlreadyReleasedError) return true;
  return (
    error instanceof Error && ('syscall' in error || DRIVER_MESSAGE_PATTERN.test(error.message))
  );
}
