import { ApiError, found } from '@pickup/core/api-error';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { EMPTY_CHECK_WINDOW } from '@pickup/core/watchdog/causes';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';

type CheckedTrip = Selectable<Tables['trip']> & { routeOnTrip: boolean };

/** What a confirmation writes, or null if somebody has already made it. */
export type Check = (
  trip: CheckedTrip,
  byName: string,
  now: Date,
) => Updateable<Tables['trip']> | null;

export const beltsCheck: Check = (trip, byName, now) => {
  if (trip.beltsConfirmedAt) return null;
  if (trip.endedAt) throw new ApiError('belts_after_trip');
  return { beltsConfirmedAt: now, beltsConfirmedByName: byName };
};

export const emptyVanCheck: Check = (trip, byName, now) => {
  if (trip.emptyConfirmedAt) return null;
  if (!trip.endedAt || trip.routeOnTrip) throw new ApiError('van_not_empty');
  if (millisOf(now) - millisOf(trip.endedAt) > EMPTY_CHECK_WINDOW) {
    throw new ApiError('too_late_to_confirm');
  }
  return { emptyConfirmedAt: now, emptyConfirmedByName: byName };
};

/** Returns the trip's route. */
export async function recordCheck(
  db: Db,
  caller: Staff,
  { check, tripId, now }: { check: Check; tripId: string; now: Date },
): Promise<string> {
  // A substitute whose trip ended after midnight has lost the route, but still owes its check.
  const { rows } = await sql<CheckedTrip>`
    select trip.*,
      exists (select from trip where route_id = route.id and ended_at is null) as route_on_trip
    from trip join route on route.id = trip.route_id
    where trip.id = ${tripId}
      and (chaperone_id = ${caller.id} or ${withinReach(caller, seoulDay(now))})
    for no key update of trip`.execute(db);
  const trip = found(rows[0]);
  const confirmation = check(trip, caller.name, now);
  if (confirmation)
    await db.updateTable('trip').set(confirmation).where('id', '=', tripId).execute();
  return trip.routeId;
}
