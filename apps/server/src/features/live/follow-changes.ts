import { PassThrough } from 'node:stream';
import { HEARTBEAT_INTERVAL, type RouteChange } from '@pickup/core/contract/live';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import type { ReadRights } from './rights.ts';

/** A reader this far behind is cut off, and fetches everything afresh when it returns. */
const MAX_UNREAD_BYTES = 512 * 1024;

const eventOf = (change: RouteChange): string => `data: ${JSON.stringify(change)}\n\n`;

/** The caller's event stream. It ends as soon as they lose any right that they had. */
export function followChanges(
  { changes, now, log }: Services,
  readRights: ReadRights,
  { sessionId, academyId, role }: Staff,
): PassThrough {
  const stream = new PassThrough();
  let routeIds = new Set<string>();
  let day = seoulDay(now());

  function write(text: string): void {
    if (stream.writableLength > MAX_UNREAD_BYTES) stream.destroy();
    if (stream.writable) stream.write(text);
  }

  async function checkRights(): Promise<void> {
    const rights = await readRights(sessionId);
    const reach = new Set(rights?.routeIds);
    const kept = rights?.academyId === academyId && rights.role === role;
    if (!kept || !reach.isSupersetOf(routeIds)) stream.end();
    routeIds = reach;
  }

  async function pass({ routeId, positionOnly, batchId }: Change): Promise<void> {
    if (!routeId) {
      await checkRights();
      write(Array.from(routeIds, (id) => eventOf({ routeId: id, scope: 'academy' })).join(''));
    } else if (routeIds.has(routeId)) {
      // The end of a trip can end a substitute's right; a van's moving cannot.
      if (!positionOnly) await checkRights();
      write(eventOf({ routeId, scope: positionOnly ? 'position' : 'route', batchId }));
    }
  }

  // One at a time, so that no event overtakes the loss of the right to it.
  let queue = Promise.resolve();
  function enqueue(work: () => Promise<void>): void {
    queue = queue.then(work).catch((err: unknown) => {
      if (stream.writable) log.warn({ err }, 'could not check a live stream’s rights');
      stream.end();
    });
  }

  /** Midnight resets every board, and starts and ends substitutes' days. */
  function noticeNewDay(): void {
    const today = seoulDay(now());
    if (today !== day) enqueue(() => pass({ academyId }));
    day = today;
  }

  const unsubscribe = changes.subscribe(academyId, (change) => {
    noticeNewDay();
    enqueue(() => pass(change));
  });
  const heartbeat = setInterval(() => {
    noticeNewDay();
    write(':\n\n');
  }, HEARTBEAT_INTERVAL);
  // The first bytes tell the client that no later change will be missed.
  enqueue(() => checkRights().then(() => write(':\n\n')));

  return stream.once('close', () => {
    unsubscribe();
    clearInterval(heartbeat);
  });
}
