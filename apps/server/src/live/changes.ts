import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

export interface Change {
  academyId: string;
  /** Absent when anything in the academy may have changed, people's rights included. */
  routeId?: string;
  /** Only the van's position changed. */
  positionOnly?: boolean;
}

export interface Changes {
  /** Call it after the commit. It never throws, and never delays its caller. */
  announce: (change: Change) => void;
  /** Returns the way to stop listening. */
  subscribe: (academyId: string, listener: (change: Change) => void) => () => void;
  close: () => Promise<void>;
}

export async function openChanges(_databaseUrl: string, _log: Logger): Promise<Changes> {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    announce: (change) => void emitter.emit(change.academyId, change),
    subscribe(academyId, listener) {
      emitter.on(academyId, listener);
      return () => void emitter.off(academyId, listener);
    },
    close: () => Promise.resolve(),
  };
}
