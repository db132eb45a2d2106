import { EventEmitter } from 'node:events';
import type { Fix } from '@pickup/core/geo';
import { afterFix, type Whereabouts } from '@pickup/core/latest-position';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Keyring } from '../crypto/keyring.ts';
import { openPosition, sealPosition, type PointOwner } from '../crypto/position-cipher.ts';
import type { Bus } from './bus.ts';

/** Each van's latest position, which every server process holds in memory and none stores. */
export interface Positions {
  /** A stray or late fix goes no further. */
  report: (owner: PointOwner, fix: Fix) => void;
  latestOf: (tripId: string) => Fix | undefined;
  /** No position overtakes a change announced before it. Returns the way to stop listening. */
  subscribe: (academyId: string, listener: (tripId: string, fix: Fix) => void) => () => void;
}

/** After this, the end of the path says where a silent van was last seen. */
const KEPT_FOR = 30 * MINUTE;

export function positionsOn(bus: Bus, keyring: Keyring): Positions {
  const academies = new EventEmitter<Record<string, [string, Fix]>>().setMaxListeners(0);
  const trips = new LRUCache<string, Whereabouts>({ ttl: KEPT_FOR, ttlAutopurge: true });

  bus.on('position', ([academyId = '', tripId = '', time, keyId = '', iv = '', cipher = '']) => {
    const recordedAt = Number(time);
    let fix = trips.get(tripId)?.believed;
    if (!fix || millisOf(fix.recordedAt) < recordedAt) {
      const bytes = { iv: Buffer.from(iv, 'base64'), cipher: Buffer.from(cipher, 'base64') };
      fix = { recordedAt, ...openPosition(keyring, { academyId, tripId, keyId, ...bytes }) };
      trips.set(tripId, { believed: fix });
    }
    if (millisOf(fix.recordedAt) === recordedAt) academies.emit(academyId, tripId, fix);
  });

  return {
    report(owner, fix) {
      const whereabouts = afterFix(trips.get(owner.tripId), fix);
      trips.set(owner.tripId, whereabouts);
      if (whereabouts.believed !== fix) return;
      const { keyId, iv, cipher } = sealPosition(keyring, owner, fix);
      bus.send('position', [
        owner.academyId,
        owner.tripId,
        String(millisOf(fix.recordedAt)),
        keyId,
        iv.toString('base64'),
        cipher.toString('base64'),
      ]);
    },
    latestOf: (tripId) => trips.get(tripId)?.believed,
    subscribe(academyId, listener) {
      academies.on(academyId, listener);
      return () => void academies.off(academyId, listener);
    },
  };
}
