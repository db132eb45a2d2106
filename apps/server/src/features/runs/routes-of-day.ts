import type { Duty } from '@pickup/core/contract/board';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn, type CalendarDay } from '@pickup/core/timetable/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach, withinSight } from '../../access/route-reach.ts';
import { compiledOnce, type Places } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';

/** A route that the caller may read. */
export interface RouteInSight {
  id: string;
  duty: Duty;
}

type Asker = Pick<Staff, 'id' | 'role'> & { day: Day };

const selectInSight = ({ id, role, day }: Places<Asker>): RawBuilder<RouteInSight> => sql`
  select id, case when ${withinReach({ id, role }, day)} then 'chaperone' else 'driver' end as duty
  from route where ${withinSight({ id, role }, day)}`;

const readAmong = compiledOnce<Asker & { routeIds: readonly string[] }, RouteInSight>(
  (_, input) => sql`${selectInSight(input)} and id = any(${input.routeIds})`,
);

export const routesInSight = (
  db: Db,
  { id, role }: Staff,
  day: Day,
  routeIds: readonly string[],
): Promise<RouteInSight[]> => readAmong(db, { id, role, day, routeIds });

const readOfDay = compiledOnce<Asker & { timetableId: string | undefined }, RouteInSight>(
  (
    _,
    input,
  ) => sql`${selectInSight(input)} and (timetable_id = ${input.timetableId} or id = any(array(
    select route_id from trip_run where trip_id = any(array(select id from trip where ended_at is null)))))`,
);

/** The caller's routes in the day's timetable, and any other that is still on a trip. */
export const routesOfDay = (
  db: Db,
  { id, role }: Staff,
  { day, timetables }: CalendarDay,
): Promise<RouteInSight[]> =>
  readOfDay(db, { id, role, day, timetableId: timetableOn(timetables, day)?.id });
