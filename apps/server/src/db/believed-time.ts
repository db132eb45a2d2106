import { DAY } from '@pickup/core/seoul-time';
import type { Selectable } from 'kysely';
import type { Db } from './database.ts';
import type { Tables } from './tables.ts';

type Clock = Selectable<Tables['retentionClock']>;

/** A longer step between two readings is a jump. */
const LONGEST_STEP = DAY;
/** A weekend and a working day, in which a wrong clock is noticed. */
const WAIT_AFTER_JUMP = 3 * DAY;

/**
 * The time by which it is safe to destroy things. A wrong clock looks just like months of being
 * switched off, and PostgreSQL's may be the same clock. So a jump is believed only once the servers
 * have run with it for some days, and nobody has put it back.
 */
export function believedTime(db: Db, now: Date): Promise<Date> {
  return db.transaction().execute(async (locked) => {
    const stored = locked.selectFrom('retentionClock').selectAll().forUpdate();
    const clock = afterReading(await stored.executeTakeFirstOrThrow(), now);
    await locked.updateTable('retentionClock').set(clock).execute();
    return new Date(clock.believed);
  });
}

function afterReading(clock: Clock, now: Date): Clock & { believed: string } {
  const lastReading = now.toISOString();
  const since = (time: string): number => now.getTime() - Date.parse(time);
  const believed = clock.believed ?? lastReading;
  const settled = { lastReading, jumpedTo: null, millisSinceJump: 0 };
  if (since(believed) <= LONGEST_STEP) return { ...settled, believed: lastReading };

  const { jumpedTo } = clock;
  const step = since(clock.lastReading ?? lastReading);
  const wasPutBack = step < -LONGEST_STEP;
  if (!jumpedTo || wasPutBack) return { ...settled, believed, jumpedTo: lastReading };

  // A further jump counts for nothing here, and has its own wait afterwards.
  const millisSinceJump = clock.millisSinceJump + (step <= LONGEST_STEP ? step : 0);
  if (millisSinceJump < WAIT_AFTER_JUMP)
    return { believed, lastReading, jumpedTo, millisSinceJump };
  return { ...settled, believed: new Date(Date.parse(jumpedTo) + millisSinceJump).toISOString() };
}
