import { planDay } from '@pickup/core/boarding/day-plan';
import { statusOf, type EventType } from '@pickup/core/boarding/rules';
import type { Ride } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { isClosed } from './is-closed.ts';
import type { Rider } from './riders.ts';

type Place = Pick<Rider, 'routeId' | 'id'>;
export type Seat = Place &
  Pick<Rider, 'status' | 'expectedToday' | 'stopName' | 'rides' | 'exceptions'>;

const keyOf = ({ routeId, id }: Place): string => routeId + id;

/** The part of `loadRiders` that an overview needs, read table by table to suit a whole academy. */
export async function loadSeats(db: Db, routeIds: readonly string[], day: Day): Promise<Seat[]> {
  const [rides, aboard, lastEvents, exceptions, closed] = await Promise.all([
    sql<Place & Ride>`
      select route_id, student_id as id, stop_name, to_json(weekdays) as weekdays
      from ride join student on student.id = student_id
      where route_id = any(${routeIds}) order by name, student_id, stop_name`.execute(db),
    sql<Place>`
      select route_id, unnest(array(
        select student_id from trip_student where trip_id = trip.id and left_at is null)) as id
      from trip where route_id = any(${routeIds}) and ended_at is null`.execute(db),
    sql<Place & { type: EventType }>`
      select distinct on (student_id, route_id) route_id, student_id as id, type from standing_event
      where route_id = any(${routeIds}) and day = ${day}
      order by student_id, route_id, seq desc`.execute(db),
    db
      .selectFrom('dayException')
      .selectAll()
      .where('fromDay', '<=', day)
      .where('toDay', '>=', day)
      .where(sql<boolean>`(select deleted_at is null from student where id = student_id)`)
      .orderBy('createdAt')
      .execute(),
    isClosed(db, day),
  ]);

  const visitors = exceptions.flatMap(({ kind, routeId, studentId: id }) =>
    kind === 'other_ride' && routeId && routeIds.includes(routeId) ? { routeId, id } : [],
  );
  const places = new Map([...rides.rows, ...visitors, ...aboard.rows].map((it) => [keyOf(it), it]));
  const ridesAt = Map.groupBy(rides.rows, keyOf);
  const aboardAt = new Set(aboard.rows.map(keyOf));
  const lastEventAt = new Map(lastEvents.rows.map((event) => [keyOf(event), event.type]));
  const exceptionsOf = Map.groupBy(exceptions, ({ studentId }) => studentId);

  return Array.from(places, ([key, { routeId, id }]) => {
    const schedule = { rides: ridesAt.get(key) ?? [], exceptions: exceptionsOf.get(id) ?? [] };
    return {
      routeId,
      id,
      rides: schedule.rides,
      status: statusOf(aboardAt.has(key), lastEventAt.get(key) ?? null),
      ...planDay(schedule, { routeId, day, closed }),
    };
  });
}
