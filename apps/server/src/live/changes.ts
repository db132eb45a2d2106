import { EventEmitter } from 'node:events';
import type { PathGrowth, RouteChange } from '@pickup/core/contract/live';
import type { Bus } from './bus.ts';
import { watchPeers } from './peers.ts';

export interface Change extends Pick<RouteChange, 'kind' | 'indirect' | 'delivered'> {
  academyId: string;
  /** Absent when anything in the academy may have changed, people's rights included. */
  routeId?: string;
  /** Only a sign-in or a role has ended. The database says so itself, with the commit. */
  rightsOnly?: boolean;
  /** Only the van's path has grown. */
  positionOnly?: boolean;
  path?: PathGrowth;
  /** The batch that made it, whose sender need fetch nothing. */
  batchId?: string;
}

/** Word of what has changed, from any server process to all of them. */
export interface Changes {
  /** Call it after the commit. It never throws, and never delays its caller. */
  announce: (change: Change) => void;
  /** Returns the way to stop listening. */
  subscribe: (academyId: string, listener: (change: Change) => void) => () => void;
  /** Tells of every change before any subscriber hears it, and of this process's own at once too. */
  onAny: (listener: (change: Change) => void) => void;
  /** Tells when changes of any academy may have gone unheard. */
  onGap: (listener: () => void) => void;
  close: () => void;
}

/**
 * Changes travel after their transactions and not inside them, because PostgreSQL commits
 * notifying transactions one at a time.
 */
export function changesOn(bus: Bus): Changes {
  const academies = new EventEmitter<Record<string, [Change]>>().setMaxListeners(0);
  const all = new EventEmitter<{ change: [Change]; gap: [] }>();

  function deliver(change: Change): void {
    all.emit('change', change);
    academies.emit(change.academyId, change);
  }

  function doubtAll(): void {
    all.emit('gap');
    for (const academyId of academies.eventNames()) academies.emit(academyId, { academyId });
  }

  bus.on('change', (words) => deliver(JSON.parse(words.join(' ')) as Change));
  bus.on('reconnect', doubtAll);
  // A server killed just after a commit has announced nothing of it.
  const close = watchPeers(bus, doubtAll);

  return {
    close,
    announce(change) {
      all.emit('change', change);
      bus.send('change', [JSON.stringify(change)]);
    },
    onAny: (listener) => void all.on('change', listener),
    onGap: (listener) => void all.on('gap', listener),
    subscribe(academyId, listener) {
      academies.on(academyId, listener);
      return () => void academies.off(academyId, listener);
    },
  };
}
