import { found } from '@pickup/core/api-error';
import { getsOff, type EventType } from '@pickup/core/runs/taps';
import type { Direction } from '@pickup/core/contract/roster-entities';
import type { LinkedRide, Unseen } from '@pickup/core/contract/link-view';
import type { Place } from '@pickup/core/contract/trips';
import { LONGEST_WATCH, type Watch } from '@pickup/core/families/watch';
import { placeOf } from '@pickup/core/runs/place';
import { millisOf } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Link } from './open-link.ts';

/** A boarding, and the child's next event on that route. */
export interface Boarding {
  /** The last trip to carry it: a correction or a change of van can carry it to another. */
  tripId: string;
  routeId: string;
  direction: Direction | null;
  boardedAt: string;
  place: Place | null;
  stopName: string;
  endType: EventType | null;
  endedAt: string | null;
  endPlace: Place | null;
  endStopName: string | null;
}

export async function loadBoarding(db: Db, { eventId }: Link): Promise<Boarding> {
  const { rows } = await sql<Boarding>`
    select boarding.route_id, boarding.direction, boarding.occurred_at as boarded_at,
      boarding.place, boarding.stop_name,
      ending.type as end_type, ending.occurred_at as ended_at, ending.place as end_place,
      ending.stop_name as end_stop_name,
      coalesce((
        select trip_id from trip_student where boarding_id = boarding.id
        order by left_at desc nulls first limit 1), boarding.trip_id) as trip_id
    from event boarding left join lateral (
      select * from standing_event
      where student_id = boarding.student_id and route_id = boarding.route_id
        and day >= boarding.run_day and seq > boarding.seq
      order by seq limit 1) ending on true
    where boarding.id = ${eventId}`.execute(db);
  return found(rows[0]);
}

export function describeBoarding(boarding: Boarding, { academyName }: Link): LinkedRide {
  const { boardedAt, endType, endedAt } = boarding;
  const nameOf = (place: Place | null, stopName: string): string | null =>
    place && ({ academy: academyName, stop: stopName }[place] || null);
  return {
    boardedAt,
    from: nameOf(boarding.place, boarding.stopName),
    to: nameOf(
      endType ? boarding.endPlace : placeOf('alighting', boarding),
      boarding.endStopName ?? boarding.stopName,
    ),
    end: endType && { type: endType, at: getsOff(endType) ? endedAt : null },
  };
}

/** A link shows the van for its own boarding alone. */
export function watchOfBoarding(
  { tripId, boardedAt, endType }: Boarding,
  now: Date,
): Watch | Unseen {
  if (endType) return 'ride_over';
  if (millisOf(now) - millisOf(boardedAt) > LONGEST_WATCH) return 'too_long';
  return { tripId, earliestFix: millisOf(boardedAt) };
}
