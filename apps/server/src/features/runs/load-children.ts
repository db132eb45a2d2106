import { found } from '@pickup/core/api-error';
import type { DayException, Guardian, Route, Student } from '@pickup/core/contract/roster-entities';
import type { ChildEvent, ChildFacts } from '@pickup/core/runs/rider';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { departureOn } from '@pickup/core/timetable/times';
import { sql, type RawBuilder } from 'kysely';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { selectTogether } from '../../db/read-together.ts';
import {
  calendarOf,
  calendarSelects,
  notEndedBy,
  selectExceptions,
  selectRides,
  type CalendarRows,
} from '../timetable/index.ts';

type Owned<Part> = Part & { studentId: string };

/** The ids of the children whom these routes' boards may list on a day. */
export const listedOn = (
  routeIds: Given<readonly string[]>,
  day: Given<Day>,
): RawBuilder<string[]> => sql`array(
  select student_id from ride where route_id = any(${routeIds}) and ${notEndedBy(day)}
  union
  select student_id from day_exception
  where route_id = any(${routeIds}) and kind = 'other_ride' and to_day = ${day}
  union
  select student_id from standing_event where route_id = any(${routeIds}) and day = ${day}
  union
  select student_id from trip_student
  where route_id = any(${routeIds}) and left_at is null
    and trip_id = any(array(select id from trip where ended_at is null)))`;

function byStudent<Row extends { studentId: string }>(rows: Row[]): (id: string) => Row[] {
  const groups = Map.groupBy(rows, ({ studentId }) => studentId);
  return (id) => groups.get(id) ?? [];
}

interface ChildRows extends CalendarRows {
  students: Omit<Student, 'guardians' | 'rides'>[];
  guardians: Owned<Guardian>[];
  rides: Owned<ChildFacts['rides'][number]>[];
  exceptions: DayException[];
  events: (Owned<ChildEvent> & Pick<Route, 'weekdayTimes'>)[];
  onTrips: Owned<ChildFacts['onTrips'][number]>[];
}

function selectChildRows(
  ids: RawBuilder<readonly string[]>,
  day: Given<Day>,
): RawBuilder<ChildRows> {
  const theirs = sql`student_id = any((select ids from chosen)::uuid[])`;
  const selects = {
    ...calendarSelects(day),
    students: sql<ChildRows['students'][number]>`
      select id, academy_id, name, name_initials, grade, note, handover_to, false as deleted
      from student where id = any((select ids from chosen)::uuid[]) and deleted_at is null
      order by name, id`,
    guardians: sql<ChildRows['guardians'][number]>`
      select student_id, id, name, phone, muted_types, link_consent_at is not null as link_consent
      from guardian where ${theirs} and removed_at is null order by position`,
    rides: selectRides(sql`${theirs} and ${notEndedBy(day)}`),
    exceptions: selectExceptions(day, theirs),
    events: sql<ChildRows['events'][number]>`
      select student_id, id, type, route_id, day, run_day, occurred_at, direction, visit_id,
        stop_name, place,
        (select name from route where id = route_id) as route_name,
        (select departure_time from route where id = route_id),
        (select weekday_times from route where id = route_id),
        (select created_at from withdrawal where event_id = event.id) as withdrawn_at
      from (
        select * from event where ${theirs} and day >= ${day}
        union all
        select * from event where day < ${day} and id = any(array(
          select boarding_id from trip_student where ${theirs} and status = 'aboard'))
      ) event
      order by seq`,
    onTrips: sql<ChildRows['onTrips'][number]>`
      select student_id, route_id, boarding_id, status = 'aboard' as aboard
      from trip_student
      where ${theirs} and trip_id = any(array(select id from trip where ended_at is null))
      order by left_at desc nulls first`,
  };
  return selectTogether(selects, sql`with chosen as (select ${ids}::uuid[] as ids)`);
}

const readById = compiledOnce<{ ids: readonly string[]; day: Day }, ChildRows>((_, { ids, day }) =>
  selectChildRows(ids, day),
);
const readListed = compiledOnce<{ routeIds: readonly string[]; day: Day }, ChildRows>(
  (_, { routeIds, day }) => selectChildRows(listedOn(routeIds, day), day),
);

/** The inputs of `boardOf` for one day, with the children in the order of their names. */
interface DayChildren {
  calendar: CalendarDay;
  children: ChildFacts[];
}

function childrenIn(rows: ChildRows, day: Day): DayChildren {
  const guardiansOf = byStudent(rows.guardians);
  const ridesOf = byStudent(rows.rides);
  const exceptionsOf = byStudent(rows.exceptions);
  const eventsOf = byStudent(
    rows.events.map((event) => ({
      ...event,
      departureTime: departureOn(event, weekdayOf(event.runDay)),
    })),
  );
  const tripsOf = byStudent(rows.onTrips);
  const children = rows.students.map((student) => ({
    ...student,
    guardians: guardiansOf(student.id),
    rides: ridesOf(student.id),
    exceptions: exceptionsOf(student.id),
    events: eventsOf(student.id),
    onTrips: tripsOf(student.id),
  }));
  return { calendar: calendarOf(day, rows), children };
}

export async function loadChildren(db: Db, ids: readonly string[], day: Day): Promise<DayChildren> {
  const [rows] = await readById(db, { ids, day });
  return childrenIn(found(rows), day);
}

export async function loadListedChildren(
  db: Db,
  routeIds: readonly string[],
  day: Day,
): Promise<DayChildren> {
  const [rows] = await readListed(db, { routeIds, day });
  return childrenIn(found(rows), day);
}
