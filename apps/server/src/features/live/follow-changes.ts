import { HEARTBEAT_INTERVAL, type RouteChange } from '@pickup/core/contract/live';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import type { EventStream } from '../../http/event-streams.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import type { ReadRights } from './rights.ts';

/** The caller's event stream. It ends as soon as they lose any right that they had. */
export function followChanges(
  { changes, now }: Services,
  stream: EventStream,
  readRights: ReadRights,
  { sessionId, academyId, role }: Staff,
): void {
  const { enqueue } = stream;
  const send: (change: RouteChange) => void = stream.send;
  let routeIds = new Set<string>();
  let day = seoulDay(now());

  async function checkRights(): Promise<void> {
    const rights = await readRights(sessionId);
    const reach = new Set(rights?.routeIds);
    const kept = rights?.academyId === academyId && rights.role === role;
    if (!kept || !reach.isSupersetOf(routeIds)) stream.end();
    routeIds = reach;
  }

  async function pass({ routeId, positionOnly, path, batchId }: Change): Promise<void> {
    if (!routeId) {
      await checkRights();
      for (const id of routeIds) send({ routeId: id, scope: 'academy' });
    } else if (routeIds.has(routeId)) {
      await checkRights();
      send({ routeId, scope: positionOnly ? 'position' : 'route', path, batchId });
    }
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
  stream.onEnd(unsubscribe);
  stream.every(HEARTBEAT_INTERVAL, noticeNewDay);
  // The first bytes tell the client that no later change will be missed.
  enqueue(() => checkRights().then(stream.beat));
}
