import { found } from '@pickup/core/api-error';
import { happensAtStop } from '@pickup/core/boarding/named-stop';
import type { EventType } from '@pickup/core/boarding/rules';
import type { LinkedRide, VanPosition, Unseen } from '@pickup/core/contract/link-view';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { millisOf, MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadRiders } from '../board/index.ts';
import { forecast } from './forecast.ts';
import type { Link } from './open-link.ts';

/** A forgotten alighting must not let a guardian follow the chaperone home. */
const LONGEST_WATCH = 90 * MINUTE;

export interface RideRecord {
  routeId: string;
  direction: Direction | null;
  tripId: string;
  recorded: boolean;
  beganTheTrip: boolean;
  stopName: string;
  boardedAt: string;
  endType: EventType | null;
  endedAt: string | null;
}

/** A ride runs from its boarding to the child's next event; a correction can carry it to a new trip. */
export async function loadRide(db: Db, { eventId }: Link): Promise<RideRecord> {
  const since = sql`standing_event
    where student_id = boarding.student_id and route_id = boarding.route_id
      and seq >= boarding.seq and day >= (select day - 1 from trip where id = boarding.trip_id)`;
  const { rows } = await sql<RideRecord>`
    select boarding.route_id, direction, trip.id as trip_id, recorded, boarding.stop_name,
      boarding.occurred_at <= trip.started_at as began_the_trip,
      boarding.occurred_at as boarded_at, ending.type as end_type, ending.occurred_at as ended_at
    from event boarding
    join route on route.id = boarding.route_id
    left join lateral (select * from ${since} and type <> 'boarding' order by seq limit 1) ending
      on true
    join trip on trip.id = (
      select trip_id from ${since} and (seq < ending.seq) is not false order by seq desc limit 1)
    where boarding.id = ${eventId}`.execute(db);
  return found(rows[0]);
}

export function describeRide(ride: RideRecord, { academyName }: Link): LinkedRide {
  const { direction, stopName, boardedAt, endType, endedAt } = ride;
  const placeOf = (type: EventType): string | null => {
    if (happensAtStop(type, direction)) return stopName || null;
    return direction || type === 'arrival' ? academyName : null;
  };
  const seen = endType !== 'accounted_for';
  return {
    boardedAt,
    from: placeOf('boarding'),
    to: seen ? placeOf(endType ?? 'alighting') : null,
    end: endType && { type: endType, at: seen ? endedAt : null },
  };
}

export async function sightVan(
  db: Db,
  services: Services,
  { studentId }: Link,
  { routeId, direction, tripId, ...ride }: RideRecord,
): Promise<VanPosition | Unseen> {
  const now = services.now();
  if (ride.endType) return 'ride_over';
  if (millisOf(now) - millisOf(ride.boardedAt) > LONGEST_WATCH) return 'too_long';
  if (!ride.recorded) return 'not_recorded';

  const students = await loadRiders(db, [routeId], seoulDay(now));
  const route = { id: routeId, direction };
  const { lastFix, nextStops } = await forecast(db, services, { route, tripId, students });
  // An earlier fix could show where another child got on.
  const earliest = ride.beganTheTrip ? 0 : millisOf(ride.boardedAt);
  if (!lastFix || millisOf(lastFix.recordedAt) < earliest) return 'no_fix_yet';
  const { estimate, place } = found(nextStops.get(studentId));
  const recordedAt = new Date(lastFix.recordedAt).toISOString();
  return { lat: lastFix.lat, lng: lastFix.lng, recordedAt, stop: place, estimate };
}
