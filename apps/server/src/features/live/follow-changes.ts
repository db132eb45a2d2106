import type { RouteChange } from '@pickup/core/contract/live';
import { HEARTBEAT_INTERVAL } from '@pickup/core/live/intervals';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import type { EventStream } from '../../http/event-streams.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import type { ReadRights } from './rights.ts';

const concernsAll = ({ routeId, rightsOnly }: Change): boolean => !routeId && !rightsOnly;

/** The caller's event stream. It ends as soon as they lose any right that they had. */
export function followChanges(
  { changes, now }: Services,
  stream: EventStream,
  readRights: ReadRights,
  { sessionId, academyId, role }: Staff,
): void {
  const { enqueue } = stream;
  const send: (change: RouteChange) => void = stream.send;
  const heard: Change[] = [];
  let routeIds = new Set<string>();
  let day = seoulDay(now());

  async function checkRights(): Promise<void> {
    const rights = await readRights(sessionId);
    const reach = new Set(rights?.routeIds);
    const kept = rights?.academyId === academyId && rights.role === role;
    if (!kept || !reach.isSupersetOf(routeIds)) stream.end();
    routeIds = reach;
  }

  function pass(change: Change): void {
    const { routeId, positionOnly, kind, indirect, delivered, path, batchId } = change;
    if (change.rightsOnly) return;
    if (!routeId) {
      for (const id of routeIds) send({ routeId: id, scope: 'academy' });
    } else if (routeIds.has(routeId)) {
      send({
        routeId,
        scope: positionOnly ? 'position' : 'route',
        kind,
        indirect,
        delivered,
        path,
        batchId,
      });
    }
  }

  /** A crew's routes also depend on their runs' vans and trips. */
  function mayAlterRights({ routeId, positionOnly, kind }: Change): boolean {
    if (!routeId) return true;
    return role !== 'admin' && routeIds.has(routeId) && !positionOnly && kind !== 'delivery';
  }

  /** One check serves all the changes that were heard before it began. */
  async function passHeard(): Promise<void> {
    const waiting = heard.splice(0);
    if (waiting.some(mayAlterRights)) await checkRights();
    // A mailing brings thousands of these, and each would say the same of every route.
    const lastForAll = waiting.findLast(concernsAll);
    waiting.filter((change) => !concernsAll(change) || change === lastForAll).forEach(pass);
  }

  function hear(change: Change): void {
    if (heard.length === 0) enqueue(passHeard);
    heard.push(change);
  }

  /** Midnight resets every board, and starts and ends substitutes' days. */
  function noticeNewDay(): void {
    const today = seoulDay(now());
    if (today !== day) hear({ academyId });
    day = today;
  }

  const unsubscribe = changes.subscribe(academyId, (change) => {
    noticeNewDay();
    hear(change);
  });
  stream.onEnd(unsubscribe);
  stream.every(HEARTBEAT_INTERVAL, noticeNewDay);
  // The first bytes tell the client that no later change will be missed.
  enqueue(() => checkRights().then(stream.beat));
}
