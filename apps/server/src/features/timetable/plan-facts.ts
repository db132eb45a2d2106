import type { Vehicle } from '@pickup/core/contract/academy';
import type { DaySpan } from '@pickup/core/contract/day-span';
import type { DayException, Ride } from '@pickup/core/contract/roster-entities';
import { getOrAdd } from '@pickup/core/get-or-add';
import type { Crews } from '@pickup/core/timetable/crew';
import type { Schedules } from '@pickup/core/timetable/expected-riders';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';

interface LikeRides extends Omit<Ride, 'visitId' | 'weekdays'> {
  studentIds: string[];
  /** In the same order. */
  visitIds: (string | null)[];
  /** Likewise, each ride's weekdays as digits. */
  weeks: string[];
}

/**
 * Thousands of rows are slow to read, so rides that differ only in child, visit and weekdays come
 * as one. A run knows its visits' names, so none is looked up.
 */
async function loadRides(db: Db, whichRoutes: Expression<boolean>): Promise<Schedules['rides']> {
  const shared = sql`route_id, stop_name, direction, weekdays_stated, from_day, to_day`;
  const { rows } = await sql<LikeRides>`
    select alike.* from (select id from route where ${whichRoutes}) as chosen, lateral (
      select ${shared}, to_json(array_agg(student_id)) as student_ids,
        to_json(array_agg(visit_id)) as visit_ids,
        to_json(array_agg(array_to_string(weekdays, ''))) as weeks
      from ride where route_id = chosen.id
      group by ${shared}
    ) as alike`.execute(db);

  const parsedWeeks = new Map<string, number[]>();
  const weekdaysIn = (week: string): number[] =>
    getOrAdd(parsedWeeks, week, () => Array.from(week, Number));
  return rows.flatMap((row) =>
    row.studentIds.map((studentId, index) => ({
      studentId,
      visitId: row.visitIds[index] ?? null,
      weekdays: weekdaysIn(row.weeks[index] ?? ''),
      routeId: row.routeId,
      stopName: row.stopName,
      direction: row.direction,
      weekdaysStated: row.weekdaysStated,
      fromDay: row.fromDay,
      toDay: row.toDay,
    })),
  );
}

/** The rides on the routes that meet a condition, and the exceptions of these days. */
export async function loadSchedules(
  db: Db,
  whichRoutes: Expression<boolean>,
  { fromDay, toDay }: DaySpan,
): Promise<Schedules> {
  const [rides, { exceptions }] = await Promise.all([
    loadRides(db, whichRoutes),
    readTogether(db, {
      exceptions: sql<DayException>`
        select * from standing_exception where to_day >= ${fromDay} and from_day <= ${toDay}
        order by created_at`,
    }),
  ]);
  return { rides, exceptions };
}

export type FleetVehicle = Omit<Vehicle, 'version' | 'driverId'>;

export interface Fleet extends Crews {
  vehicles: FleetVehicle[];
}

/** 2호차 comes before 10호차. */
const byNumber = new Intl.Collator('ko', { numeric: true });

/** Every vehicle, since a past run may name a removed one, and these days' substitutes. */
export async function loadFleet(db: Db, { fromDay, toDay }: DaySpan): Promise<Fleet> {
  const { vehicles, substitutes } = await readTogether(db, {
    vehicles: sql<FleetVehicle>`
      select id, name, plate, driver_name, seats, array(
        select user_id from crew_member where vehicle_id = vehicle.id and duty = 'chaperone'
      ) as chaperone_ids
      from vehicle`,
    substitutes: sql<Crews['substitutes'][number]>`
      select route_id, user_id, day from assignment where day between ${fromDay} and ${toDay}`,
  });
  return { vehicles: vehicles.sort((a, b) => byNumber.compare(a.name, b.name)), substitutes };
}
