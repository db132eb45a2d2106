import { MAX_ENTRY_AGE } from '../contract/crew-log.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { STALE_AFTER } from './taps.ts';

/**
 * When each entry of a log was made. A slow request makes its entries look a few seconds newer than
 * they are, so one that would fall just before the entry ahead of it takes that entry's time.
 */
export function entryTimes<Entry extends { ageMs: number }>(
  entries: readonly Entry[],
  latestAt: Moment | null,
  now: Moment,
): (Entry & { at: Date })[] {
  let previous = millisOf(latestAt ?? 0);
  return entries.map((entry) => {
    const stated = millisOf(now) - Math.min(entry.ageMs, MAX_ENTRY_AGE);
    previous = previous - stated > STALE_AFTER ? stated : Math.max(stated, previous);
    return { ...entry, at: new Date(previous) };
  });
}
