import { isDeepStrictEqual } from 'node:util';
import { found } from '@pickup/core/api-error';
import type { Board, Rider } from '@pickup/core/contract/board';
import type { SeenVan } from '@pickup/core/contract/family';
import { HEARTBEAT_INTERVAL, RECHECK_INTERVAL } from '@pickup/core/live/intervals';
import { stopsAway, watchOf } from '@pickup/core/families/watch';
import type { Fix } from '@pickup/core/geo';
import { millisOf } from '@pickup/core/seoul-time';
import type { EventStream } from '../../http/event-streams.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import { vanIn } from './sight-van.ts';
import { readRecentTrip, readTripAfter, type TripReading } from './trip-readings.ts';
import type { VanWatcher } from './van-watchers.ts';
import { isLogged, logViewing } from './viewings.ts';

/**
 * Sends a guardian their child's van each time that it moves. The stream ends with their right to
 * see it, and at any tap for the child, which the page then fetches.
 *
 * `readmit` rejects once the link or sign-in no longer holds.
 */
export function followVan(
  services: Services,
  stream: EventStream,
  watcher: VanWatcher,
  readmit: () => Promise<unknown>,
): void {
  const { changes, database, now, positions, watchers } = services;
  const { academyId, guardianId, studentId, routeId, through, watch } = watcher;
  const { tripId } = watch;
  const viewing = { through, guardianId, subjectId: tripId, detail: 'position' } as const;
  let reading: TripReading;
  let ride: { board: Board; rider: Rider; wasTapped: boolean; stopsAway: number | null };
  /** It changes in turn with the rest, so no position is judged by a reading from before a tap. */
  let reported = positions.latestOf(tripId);
  let lastSent: SeenVan | undefined;

  function adopt(next: TripReading): void {
    const board = found(next.boards.find(({ route }) => route.id === routeId));
    const rider = found(board.students.find(({ id }) => id === studentId));
    const wasTapped =
      millisOf(rider.statusEvent?.occurredAt ?? 0) !== millisOf(watcher.statusSince ?? 0);
    reading = next;
    ride = { board, rider, wasTapped, stopsAway: stopsAway(board, rider) };
  }

  async function tell(): Promise<void> {
    const allowed = watchOf(ride.board, ride.rider, now());
    if (ride.wasTapped || typeof allowed === 'string' || allowed.tripId !== tripId) {
      stream.end();
      return;
    }

    const van = vanIn(reading, reported, studentId, watch);
    if (typeof van === 'string') return;
    const seen: SeenVan = { ...van, stopsAway: ride.stopsAway };
    if (seen.recordedAt === lastSent?.recordedAt && isDeepStrictEqual(seen, lastSent)) return;
    if (!isLogged(viewing, now())) {
      await database.withAcademy(academyId, (db) => logViewing(db, viewing, now()));
    }
    lastSent = seen;
    stream.send(seen);
  }

  async function begin(): Promise<void> {
    await readmit();
    adopt(await readRecentTrip(services, { id: tripId, academyId, routeIds: [routeId] }));
    stream.beat();
    await tell();
  }

  function moveTo(fix: Fix): Promise<void> {
    reported = fix;
    return tell();
  }

  async function catchUp(change: Change): Promise<void> {
    if (!change.routeId) await readmit();
    else if (!reading.trip.routeIds.includes(change.routeId)) return;
    adopt(await readTripAfter(services, change, reading.trip));
    await tell();
  }

  stream.enqueue(begin);
  stream.every(HEARTBEAT_INTERVAL, tell);
  stream.every(RECHECK_INTERVAL, readmit);
  stream.onEnd(
    changes.subscribe(academyId, (change) => {
      if (!change.rightsOnly && change.kind !== 'delivery') stream.enqueue(() => catchUp(change));
    }),
  );
  stream.onEnd(
    positions.subscribe(academyId, (movedId, fix) => {
      if (movedId === tripId) stream.enqueue(() => moveTo(fix));
    }),
  );
  stream.onEnd(watchers.watch(academyId, tripId));
}
