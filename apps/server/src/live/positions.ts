import { EventEmitter } from 'node:events';
import type { Fix } from '@pickup/core/geo';
import { afterFix, type Whereabouts } from '@pickup/core/latest-position';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Keyring } from '../crypto/keyring.ts';
import type { PointOwner } from '../crypto/position-cipher.ts';
import type { Bus } from './bus.ts';

/** Each van's latest position, which every server process holds in memory and none stores. */
export interface Positions {
  /** A stray or late fix goes no further. */
  report: (owner: PointOwner, fix: Fix) => void;
  latestOf: (tripId: string) => Fix | undefined;
  /** No position overtakes a change announced before it. Returns the way to stop listening. */
  subscribe: (academyId: string, listener: (tripId: string, fix: Fix) => void) => () => void;
}

type Report = [academyId: string, tripId: string, fix: Fix];

/** After this, the end of the path says where a silent van was last seen. */
const KEPT_FOR = 30 * MINUTE;
/** Sealed, so many fit one line of the bus. */
const REPORTS_PER_LINE = 25;
const SEALED_FOR = 'positions';

export function positionsOn(bus: Bus, keyring: Keyring): Positions {
  const academies = new EventEmitter<Record<string, [string, Fix]>>().setMaxListeners(0);
  const trips = new LRUCache<string, Whereabouts>({ ttl: KEPT_FOR, ttlAutopurge: true });
  const unsent: Report[] = [];

  /** Those of one turn are sealed together, which costs little more than sealing one. */
  function sendUnsent(): void {
    while (unsent.length > 0) {
      const plain = Buffer.from(JSON.stringify(unsent.splice(0, REPORTS_PER_LINE)));
      const { keyId, iv, cipher } = keyring.seal(plain, SEALED_FOR);
      bus.send('position', [keyId, iv.toString('base64'), cipher.toString('base64')]);
    }
  }

  function hear([academyId, tripId, fix]: Report): void {
    const lead = millisOf(fix.recordedAt) - millisOf(trips.get(tripId)?.believed.recordedAt ?? 0);
    if (lead > 0) trips.set(tripId, { believed: fix });
    if (lead >= 0) academies.emit(academyId, tripId, fix);
  }

  bus.on('position', ([keyId = '', iv = '', cipher = '']) => {
    const sealed = { keyId, iv: Buffer.from(iv, 'base64'), cipher: Buffer.from(cipher, 'base64') };
    const reports = JSON.parse(keyring.open(sealed, SEALED_FOR).toString()) as Report[];
    reports.forEach(hear);
  });

  return {
    report({ academyId, tripId }, fix) {
      const whereabouts = afterFix(trips.get(tripId), fix);
      trips.set(tripId, whereabouts);
      if (whereabouts.believed !== fix) return;
      if (unsent.length === 0) process.nextTick(sendUnsent);
      unsent.push([academyId, tripId, fix]);
    },
    latestOf: (tripId) => trips.get(tripId)?.believed,
    subscribe(academyId, listener) {
      academies.on(academyId, listener);
      return () => void academies.off(academyId, listener);
    },
  };
}
