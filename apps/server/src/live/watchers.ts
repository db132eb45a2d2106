import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { PACES } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Bus } from './bus.ts';

/** In place of a trip's id: all of an academy's vans, as on Today's map. */
export const EVERY_VAN = '*';

/** Which vans somebody is looking at, through any server process. */
export interface Watchers {
  /** Returns the way to stop watching. */
  watch: (academyId: string, tripId: string) => () => void;
  /** The milliseconds between positions that a trip's watchers call for. */
  paceOf: (academyId: string, tripId: string) => number;
  /** Tells when a van of the academy begins to be watched. Returns the way to stop listening. */
  subscribe: (academyId: string, listener: () => void) => () => void;
  close: () => void;
}

/** Each server repeats what it watches, so that a new one learns it and a dead one's watches end. */
const REPEAT_EVERY = 10 * SECOND;

export function watchersOn(bus: Bus): Watchers {
  const thisServer = randomUUID().slice(0, 8);
  const academies = new EventEmitter<Record<string, []>>().setMaxListeners(0);
  const countsHere = new Map<string, number>();
  const elsewhere = new LRUCache<string, true>({ ttl: 2.5 * REPEAT_EVERY, ttlAutopurge: true });
  const keyOf = (academyId: string, tripId: string): string => `${academyId}/${tripId}`;
  const isWatched = (key: string): boolean => countsHere.has(key) || elsewhere.has(key);

  bus.on('watch', ([server, key = '', begunIn]) => {
    if (server !== thisServer) elsewhere.set(key, true);
    if (begunIn) academies.emit(begunIn);
  });
  const repeating = setInterval(() => {
    for (const key of countsHere.keys()) bus.send('watch', [thisServer, key]);
  }, REPEAT_EVERY);

  function count(key: string, more: number): number {
    const total = (countsHere.get(key) ?? 0) + more;
    if (total > 0) countsHere.set(key, total);
    else countsHere.delete(key);
    return total;
  }

  return {
    watch(academyId, tripId) {
      const key = keyOf(academyId, tripId);
      if (count(key, 1) === 1) bus.send('watch', [thisServer, key, academyId]);
      return () => void count(key, -1);
    },
    paceOf(academyId, tripId) {
      if (isWatched(keyOf(academyId, tripId))) return PACES.watched;
      return isWatched(keyOf(academyId, EVERY_VAN)) ? PACES.onMap : PACES.unseen;
    },
    subscribe(academyId, listener) {
      academies.on(academyId, listener);
      return () => void academies.off(academyId, listener);
    },
    close: () => clearInterval(repeating),
  };
}
