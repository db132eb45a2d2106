import { hasLapsed, IDLE_LIMIT, isOver, type TripFacts } from '@pickup/core/runs/trip-rules';
import { SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { inOrder } from '../../../db/in-order.ts';
import type { Services } from '../../../services.ts';
import { repeating } from '../../../workers.ts';
import { loadBoards } from '../load-boards.ts';
import { lockRuns } from '../locks.ts';
import { selectTripFacts } from './select-trips.ts';
import { endTrip } from './trip-life.ts';

/** When a trip that is over should end; null if it goes on. */
async function endOf(db: Db, trip: TripFacts, now: Date): Promise<Date | string | null> {
  // At its last tap, so that the path keeps nothing of where the phone went afterwards.
  if (hasLapsed(trip, now)) return trip.lastTapAt;
  return isOver(trip, await loadBoards(db, trip.routeIds, trip.day, now), now) ? now : null;
}

function endIfOver(services: Services, seen: TripFacts): Promise<void> {
  const { id, academyId, routeIds } = seen;
  return services.database.withAcademy(academyId, async (db) => {
    const now = services.now();
    // Asked before locking too, since a lock makes every open board reload.
    if (!(await endOf(db, seen, now))) return;
    const [, trip] = await inOrder(
      () => lockRuns({ db, services, now }, { routeIds }),
      () => selectTripFacts(db).where('id', '=', id).executeTakeFirst(),
    );
    const endedAt = trip && (await endOf(db, trip, now));
    if (endedAt) await endTrip(db, id, endedAt, { lapsed: hasLapsed(trip, now) });
  });
}

/** Ends the trips that no tap will: the van is idle, or its last child is no longer expected. */
export async function endIdleTrips(services: Services): Promise<void> {
  const now = services.now();
  const emptyVans = await selectTripFacts(services.database.acrossAcademies)
    .where('endedAt', 'is', null)
    .where(
      sql<boolean>`(started_at <= ${new Date(now.getTime() - IDLE_LIMIT)}
        or continues_trip_id is not null
        or exists (select from event where trip_id = trip.id))`,
    )
    .where(
      sql<boolean>`not exists (select from trip_student where trip_id = trip.id and left_at is null)`,
    )
    .execute();
  for (const trip of emptyVans) {
    await endIfOver(services, trip).catch((err: unknown) =>
      services.log.error({ err, tripId: trip.id }, 'could not end an idle trip'),
    );
  }
}

export const startEndingIdleTrips = repeating('ending idle trips', 5 * SECOND, endIdleTrips);
