import { SECOND } from '@pickup/core/seoul-time';
import pg from 'pg';
import { OperatorError, reasonOf } from '../operator-error.ts';

/** No answer came from the database. What was asked of it may or may not have been done. */
export class DatabaseUnreachable extends OperatorError {
  constructor(cause: unknown) {
    super(`The database could not be reached: ${reasonOf(cause)}`, { cause });
  }
}

export const READ_ONLY = '25006';
export const LOCK_NOT_AVAILABLE = '55P03';

/** PostgreSQL's error codes, and whole classes of them, that are no fault of the statement. */
const UNAVAILABLE = [
  '08', // the connection failed
  '25P03', // the transaction stood idle too long
  '53', // out of disk, memory or connections
  '57', // timed out, or shutting down
  '58', // input or output failed
  READ_ONLY,
  LOCK_NOT_AVAILABLE,
];

export const hasCode = (error: unknown, codeOrClass: string): boolean =>
  error instanceof pg.DatabaseError && Boolean(error.code?.startsWith(codeOrClass));

/** Whether the database could not do the work just now, so that the same work may succeed later. */
export const isUnavailable = (error: unknown): boolean =>
  error instanceof DatabaseUnreachable || UNAVAILABLE.some((code) => hasCode(error, code));

/** Stops waiting for the database after `limit` milliseconds. What was asked of it goes on. */
export async function answeredWithin<Answer>(
  limit: number,
  answer: Promise<Answer>,
): Promise<Answer> {
  const late = Promise.withResolvers<never>();
  const giveUp = (): void =>
    late.reject(new DatabaseUnreachable(`no answer in ${limit / SECOND} s`));
  const timer = setTimeout(giveUp, limit);
  try {
    return await Promise.race([answer, late.promise]);
  } finally {
    clearTimeout(timer);
  }
}
