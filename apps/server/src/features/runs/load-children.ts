import { found } from '@pickup/core/api-error';
import type { DayException, Guardian, Route, Student } from '@pickup/core/contract/roster-entities';
import type { ChildEvent, ChildFacts } from '@pickup/core/runs/rider';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { departureOn } from '@pickup/core/timetable/times';
import { sql, type RawBuilder } from 'kysely';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { selectTogether, type SelectsOf } from '../../db/read-together.ts';
import {
  calendarOf,
  calendarSelects,
  notEndedBy,
  selectExceptions,
  selectRides,
  type CalendarRows,
} from '../timetable/index.ts';

type Owned<Part> = Part & { studentId: string };

/** A large academy's day has thousands of events, so their fields come without names. */
type EventRow = [
  studentId: string,
  id: string,
  type: ChildEvent['type'],
  routeId: string,
  day: Day,
  runDay: Day,
  occurredAt: string,
  direction: ChildEvent['direction'],
  visitId: string | null,
  stopName: string,
  place: ChildEvent['place'],
  withdrawnAt: string | null,
];

export interface ChildRows extends CalendarRows {
  students: Omit<Student, 'guardians' | 'rides' | 'deleted'>[];
  guardians: Owned<Guardian>[];
  rides: Owned<ChildFacts['rides'][number]>[];
  exceptions: DayException[];
  events: { fields: EventRow }[];
  eventRoutes: Pick<Route, 'id' | 'name' | 'departureTime' | 'weekdayTimes'>[];
  onTrips: Owned<ChildFacts['onTrips'][number]>[];
}

const chosenIds = sql`(select ids from chosen)::uuid[]`;
const theirs = sql`student_id = any(${chosenIds})`;

/** The clause that tells `childSelects` which children are meant. */
export const withChildren = (
  ids: RawBuilder<readonly string[]>,
  day: Given<Day>,
): RawBuilder<unknown> => sql`
  with chosen as (select ${ids}::uuid[] as ids),
  on_trip as (
    select * from trip_student
    where trip_id = any(array(select id from trip where ended_at is null)) and ${theirs}),
  their_event as (
    select * from event where ${theirs} and day >= ${day}
    union all
    select * from event where day < ${day} and id = any(array(
      select boarding_id from on_trip
      where status = 'aboard' and boarded_at < ${day}::timestamp at time zone 'Asia/Seoul')))`;

/** For `selectTogether`; `childrenIn` takes their rows. */
export const childSelects = (day: Given<Day>, whichRides = theirs): SelectsOf<ChildRows> => ({
  ...calendarSelects(day),
  students: sql`
    select id, academy_id, name, name_initials, grade, note, handover_to
    from student where id = any(${chosenIds}) and deleted_at is null
    order by name, id`,
  guardians: sql`
    select student_id, id, name, phone, muted_types, link_consent_at is not null as link_consent
    from guardian where ${theirs} and removed_at is null order by position`,
  rides: selectRides(sql`${whichRides} and ${notEndedBy(day)}`),
  exceptions: selectExceptions(day, theirs),
  events: sql`
    select json_build_array(student_id, id, type, route_id, day, run_day, occurred_at, direction,
      visit_id, stop_name, place, (select created_at from withdrawal where event_id = event.id)) as fields
    from their_event event order by seq`,
  eventRoutes: sql`
    select id, name, departure_time, weekday_times from route
    where id = any(array(select route_id from their_event))`,
  onTrips: sql`
    select student_id, route_id, boarding_id, status = 'aboard' as aboard
    from on_trip order by left_at desc nulls first`,
});

/** The inputs of `boardOf` for one day, with the children in the order of their names. */
export interface DayChildren {
  calendar: CalendarDay;
  children: ChildFacts[];
}

function byStudent<Row extends { studentId: string }>(rows: Row[]): (id: string) => Row[] {
  const groups = Map.groupBy(rows, ({ studentId }) => studentId);
  return (id) => groups.get(id) ?? [];
}

function eventsIn({ events, eventRoutes }: ChildRows): Owned<ChildEvent>[] {
  const routes = new Map(eventRoutes.map((route) => [route.id, route]));
  return events.map(({ fields }) => {
    const [
      studentId,
      id,
      type,
      routeId,
      day,
      runDay,
      occurredAt,
      direction,
      visitId,
      stopName,
      place,
      withdrawnAt,
    ] = fields;
    const route = found(routes.get(routeId));
    return {
      studentId,
      id,
      type,
      routeId,
      day,
      runDay,
      occurredAt,
      direction,
      visitId,
      stopName,
      place,
      withdrawnAt,
      routeName: route.name,
      departureTime: departureOn(route, weekdayOf(runDay)),
    };
  });
}

export function childrenIn(rows: ChildRows, day: Day): DayChildren {
  const guardiansOf = byStudent(rows.guardians);
  const ridesOf = byStudent(rows.rides);
  const exceptionsOf = byStudent(rows.exceptions);
  const eventsOf = byStudent(eventsIn(rows));
  const tripsOf = byStudent(rows.onTrips);
  const children = rows.students.map((student) =>
    Object.assign(student, {
      deleted: false,
      guardians: guardiansOf(student.id),
      rides: ridesOf(student.id),
      exceptions: exceptionsOf(student.id),
      events: eventsOf(student.id),
      onTrips: tripsOf(student.id),
    }),
  );
  return { calendar: calendarOf(day, rows), children };
}

const readChildren = compiledOnce<{ ids: readonly string[]; day: Day }, ChildRows>(
  (_, { ids, day }) => selectTogether(childSelects(day), withChildren(ids, day)),
);

export async function loadChildren(db: Db, ids: readonly string[], day: Day): Promise<DayChildren> {
  const [rows] = await readChildren(db, { ids, day });
  return childrenIn(found(rows), day);
}
