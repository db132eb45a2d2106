import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

// E-mail addresses, web addresses, Hangul, phone numbers, coordinates, and tokens or keys.
const PERSONAL =
  /[^\s@]+@\S+|\w+:\/\/\S+|\p{Script=Hangul}+|\+?\d[\d -]{7,}\d|\d+\.\d{4,}|[\w+/=-]{32,}/gu;

const scrub = (text: string): string => text.slice(0, 500).replace(PERSONAL, '…');

/** An error's kind and place. Its other fields, and what it quotes, can hold a row or a request. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    const message = scrub(error.message.replace(/".*"/s, '"…"'));
    return { type: 'DatabaseError', message, code, routine, table, column, constraint, stack };
  }
  return {
    type: error.name,
    message: scrub(error.message.replace(/".*"/s, '"…"')),
    code: (error as NodeJS.ErrnoException).code,
    stack,
    cause: error.cause && depth < 3 ? describeError(error.cause, depth + 1) : undefined,
  };
}

const dropLine = (): void => undefined;

/** A line that cannot be written, as on a full disk, is lost. Pino's own stream would throw. */
const standardOutput = (): DestinationStream =>
  process.stdout.off('error', dropLine).on('error', dropLine);

/** JSON lines. Callers log ids and codes only, and pass any error as `err` with a fixed message. */
export function createLog(level: string, destination = standardOutput()): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
