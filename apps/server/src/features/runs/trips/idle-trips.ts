import { hasLapsed, IDLE_LIMIT, type TripFacts } from '@pickup/core/runs/trip-rules';
import { SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { inOrder } from '../../../db/in-order.ts';
import type { Services } from '../../../services.ts';
import { repeating } from '../../../workers.ts';
import { lockRuns } from '../locks.ts';
import { selectTripFacts } from './select-trips.ts';
import { endTrip } from './trip-life.ts';

/** It ends at its last tap, so that the path keeps nothing of where the phone went afterwards. */
function endIfLapsed(services: Services, { id, academyId, routeIds }: TripFacts): Promise<void> {
  return services.database.withAcademy(academyId, async (db) => {
    const now = services.now();
    const [, trip] = await inOrder(
      () => lockRuns({ db, services, now }, { routeIds }),
      () => selectTripFacts(db).where('id', '=', id).executeTakeFirst(),
    );
    if (trip && hasLapsed(trip, now)) await endTrip(db, id, trip.lastTapAt);
  });
}

export async function endIdleTrips(services: Services): Promise<void> {
  const now = services.now();
  const emptyVans = await selectTripFacts(services.database.acrossAcademies)
    .where('endedAt', 'is', null)
    .where('startedAt', '<=', new Date(now.getTime() - IDLE_LIMIT).toISOString())
    .where(
      sql<boolean>`not exists (select from trip_student where trip_id = trip.id and left_at is null)`,
    )
    .execute();
  for (const trip of emptyVans.filter((it) => hasLapsed(it, now))) {
    await endIfLapsed(services, trip).catch((err: unknown) =>
      services.log.error({ err, tripId: trip.id }, 'could not end an idle trip'),
    );
  }
}

export const startEndingIdleTrips = repeating('ending idle trips', 5 * SECOND, endIdleTrips);
