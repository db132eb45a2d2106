import type { Ride, Visit } from '@pickup/core/contract/roster-entities';
import { getOrAdd } from '@pickup/core/get-or-add';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database.ts';

type OwnedRide = Ride & { studentId: string };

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
export async function loadRides(
  db: Db,
  whichRoutes: Expression<unknown>,
  whichRides: Expression<unknown> = sql`true`,
): Promise<OwnedRide[]> {
  const shared = sql`route_id, stop_name, direction, weekdays_stated, from_day, to_day`;
  const { rows } = await sql<LikeRides>`
    select alike.* from (select id from route where ${whichRoutes}) as chosen, lateral (
      select ${shared}, to_json(array_agg(student_id)) as student_ids,
        to_json(array_agg(visit_id)) as visit_ids,
        to_json(array_agg(array_to_string(weekdays, ''))) as weeks
      from ride where route_id = chosen.id and ${whichRides}
      group by ${shared}
    ) as alike`.execute(db);

  const parsedWeeks = new Map<string, number[]>();
  const weekdaysIn = (week: string): number[] =>
    getOrAdd(parsedWeeks, week, () => Array.from(week, Number));
  return rows.flatMap((row) =>
    row.studentIds.map((studentId, index) => ({
      studentId,
      routeId: row.routeId,
      visitId: row.visitIds[index] ?? null,
      direction: row.direction,
      weekdays: weekdaysIn(row.weeks[index] ?? ''),
      weekdaysStated: row.weekdaysStated,
      fromDay: row.fromDay,
      toDay: row.toDay,
      stopName: row.stopName,
    })),
  );
}

interface RouteVisits {
  id: string;
  visits: readonly Pick<Visit, 'id' | 'stopName'>[];
}

const sortKeyOf = ({ weekdays, routeId }: Ride): string => `${weekdays.join('')} ${routeId}`;

/** Each child's rides on these routes, with their stops' names, in the order of their weekdays. */
export async function loadRidesByChild(
  db: Db,
  routes: readonly RouteVisits[],
  whichRides?: Expression<unknown>,
): Promise<Map<string, Ride[]>> {
  const stopNames = new Map(
    routes.map(({ id, visits }) => [id, new Map(visits.map((it) => [it.id, it.stopName]))]),
  );
  const rides = await loadRides(db, sql`id = any(${[...stopNames.keys()]})`, whichRides);
  const named = rides.map((ride) => ({
    ...ride,
    stopName: stopNames.get(ride.routeId)?.get(ride.visitId ?? '') ?? ride.stopName,
  }));
  const byChild = Map.groupBy(named, ({ studentId }) => studentId);
  for (const own of byChild.values()) own.sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1));
  return byChild;
}
