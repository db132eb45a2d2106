import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { openChannel } from './channel.ts';

export interface Change {
  academyId: string;
  /** Absent when anything in the academy may have changed, people's rights included. */
  routeId?: string;
  /** Only the van's position changed. */
  positionOnly?: boolean;
  /** The batch that made it, whose sender need fetch nothing. */
  batchId?: string;
}

/** Word of what has changed, from any server process to all of them. */
export interface Changes {
  /** Call it after the commit. It never throws, and never delays its caller. */
  announce: (change: Change) => void;
  /** Returns the way to stop listening. */
  subscribe: (academyId: string, listener: (change: Change) => void) => () => void;
  close: () => Promise<void>;
}

/** The pause after each batch: a lone change leaves at once, and a rush costs 40 queries a second. */
const BATCH_INTERVAL = 25;
const CHANGES_PER_PAYLOAD = 65;
const MOVED = 'moved';

const encode = ({ academyId, routeId, positionOnly, batchId }: Change): string =>
  [academyId, routeId, positionOnly ? MOVED : batchId].filter(Boolean).join(' ');

function decode(line: string): Change {
  const [academyId = '', routeId, cause] = line.split(' ');
  const positionOnly = cause === MOVED;
  return { academyId, routeId, positionOnly, batchId: positionOnly ? undefined : cause };
}

/**
 * Changes travel after their transactions and not inside them, because PostgreSQL commits
 * notifying transactions one at a time.
 */
export async function openChanges(databaseUrl: string, log: Logger): Promise<Changes> {
  const academies = new EventEmitter<Record<string, [Change]>>().setMaxListeners(0);
  const deliver = (change: Change): void => void academies.emit(change.academyId, change);
  const channel = await openChannel(databaseUrl, log, {
    onPayload: (payload) => payload.split('\n').map(decode).forEach(deliver),
    onReconnect: () => academies.eventNames().forEach((academyId) => deliver({ academyId })),
  });

  const waiting = new Set<string>();
  let sending: Promise<void> | null = null;
  let closing = false;

  async function sendWaiting(): Promise<void> {
    while (waiting.size > 0) {
      const lines = [...waiting];
      waiting.clear();
      const payloads = Map.groupBy(lines, (_, index) => Math.floor(index / CHANGES_PER_PAYLOAD));
      await channel.notify(Array.from(payloads.values(), (it) => it.join('\n'))).catch(() => {
        if (!closing) lines.forEach((line) => waiting.add(line));
      });
      await sleep(BATCH_INTERVAL);
    }
    sending = null;
  }

  return {
    announce(change) {
      waiting.add(encode(change));
      sending ??= sendWaiting();
    },
    subscribe(academyId, listener) {
      academies.on(academyId, listener);
      return () => void academies.off(academyId, listener);
    },
    async close() {
      closing = true;
      await sending;
      await channel.close();
    },
  };
}
