import { RECHECK_INTERVAL } from '@pickup/core/live/intervals';
import type { VanMove } from '@pickup/core/contract/positions';
import type { Fix } from '@pickup/core/geo';
import { agedPoint } from '@pickup/core/points';
import type { Staff } from '../../access/caller.ts';
import { isViewLogged, recordLocationViews } from '../../audit/location-views.ts';
import type { EventStream } from '../../http/event-streams.ts';
import { EVERY_VAN } from '../../live/watchers.ts';
import type { Services } from '../../services.ts';
import type { ReadRights } from './rights.ts';

/** Sends each new position of the academy's vans, for as long as the viewer administers it. */
export function followVans(
  { changes, database, now, positions, watchers }: Services,
  stream: EventStream,
  readRights: ReadRights,
  viewer: Staff,
  pickedTripIds: readonly string[],
): void {
  const { academyId } = viewer;

  async function checkRights(): Promise<void> {
    const rights = await readRights(viewer.sessionId);
    if (rights?.academyId !== academyId || rights.role !== 'admin') stream.end();
  }

  async function pass(tripId: string, fix: Fix): Promise<void> {
    if (!isViewLogged(viewer, tripId, now())) {
      await database.withAcademy(academyId, (db) =>
        recordLocationViews(db, viewer, [tripId], now()),
      );
    }
    stream.send({ tripId, position: agedPoint(fix, now()) } satisfies VanMove);
  }

  stream.enqueue(() => checkRights().then(stream.beat));
  stream.every(RECHECK_INTERVAL, checkRights);
  stream.onEnd(
    changes.subscribe(academyId, ({ routeId }) => {
      if (!routeId) stream.enqueue(checkRights);
    }),
  );
  stream.onEnd(
    positions.subscribe(academyId, (tripId, fix) => stream.enqueue(() => pass(tripId, fix))),
  );
  for (const tripId of [EVERY_VAN, ...pickedTripIds]) {
    stream.onEnd(watchers.watch(academyId, tripId));
  }
}
