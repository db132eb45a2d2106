import { found } from '@pickup/core/api-error';
import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import type { RideInput } from '@pickup/core/contract/students';
import { findVisit } from '@pickup/core/timetable/visits';
import { EVERY_DAY, shareADay } from '@pickup/core/timetable/weekdays';
import { sql, type RawBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { selectRoutes } from './select-routes.ts';
import { writeVisits, type VisitDraft } from './visits.ts';

/** The rows of `ride` that meet a condition, each with its stop's name. */
export const selectRides = (
  condition: RawBuilder<unknown>,
): RawBuilder<Ride & { studentId: string }> => sql`
  select student_id, route_id, visit_id, direction, to_json(weekdays) as weekdays, weekdays_stated,
    coalesce((
      select name from visit join stop on stop.id = stop_id
      where route_id = ride.route_id and visit.id = visit_id), stop_name) as stop_name
  from ride where ${condition}`;

/** Gives the visit for each ride, and adds one at the end of its route where there is none. */
function visitFinder(routes: readonly Route[]): {
  visitIdOf: (ride: RideInput) => string | null;
  added: VisitDraft[];
} {
  const added: VisitDraft[] = [];
  const lines = new Map(
    routes.map(({ id, direction, visits }) => {
      const byName = Map.groupBy<string, { id: string; stopName: string }>(
        visits,
        (it) => it.stopName,
      );
      return [id, { direction, byName, length: visits.length }];
    }),
  );

  function visitIdOf(ride: RideInput): string | null {
    const { routeId, stopName } = ride;
    const line = found(lines.get(routeId));
    if (!stopName) return null;
    const known = findVisit(
      line.byName.get(stopName) ?? [],
      ride,
      ride.direction ?? line.direction,
    );
    if (known) return known.id;
    const position = line.length++;
    const visit = {
      id: newId(),
      routeId,
      stopName,
      position,
      plannedTime: null,
      orderStated: false,
    };
    line.byName.set(stopName, [visit]);
    added.push(visit);
    return visit.id;
  }

  return { visitIdOf, added };
}

/** What a form leaves out of a ride that the child already has stays as it was. */
export function withKnownDetails(ride: RideInput, knownRides: readonly Ride[]): RideInput {
  const onRoute = knownRides.filter(({ routeId }) => routeId === ride.routeId);
  const atStop = onRoute.filter(({ stopName }) => stopName === ride.stopName);
  const likely = atStop.length > 0 ? atStop : onRoute;
  const known =
    likely.find(({ weekdays }) => shareADay(weekdays, ride.weekdays ?? EVERY_DAY)) ?? likely[0];
  if (!known) return ride;
  const { direction, visitId, weekdaysStated } = known;
  const turnsRound = ride.direction !== undefined && ride.direction !== direction;
  return { direction, visitId: turnsRound ? null : visitId, weekdaysStated, ...ride };
}

/** Replaces these children's rides in one timetable. Hold the roster's lock. */
export async function setRides(
  db: Db,
  timetableId: string,
  children: readonly { id: string; rides: readonly RideInput[] }[],
): Promise<void> {
  const routes = await selectRoutes(db)
    .where('timetableId', '=', timetableId)
    .where('deletedAt', 'is', null)
    .execute();
  const { visitIdOf, added } = visitFinder(routes);
  const rows = children.flatMap(({ id, rides }) =>
    rides.map((ride) => ({
      student: id,
      route: ride.routeId,
      visit: visitIdOf(ride),
      direction: ride.direction,
      weekdays: ride.weekdays ?? EVERY_DAY,
      stated: areWeekdaysStated(ride),
    })),
  );

  await writeVisits(db, added);
  const remove = sql`
    delete from ride
    where student_id in (select unnest(${children.map(({ id }) => id)}::uuid[]))
      and (select timetable_id from route where id = route_id) = ${timetableId}`;
  // Two rides can turn out to be one, as when only one of them names its visit.
  const add = sql`
    insert into ride (student_id, route_id, visit_id, direction, weekdays, weekdays_stated)
    select student, route, visit, direction, array_agg(distinct day order by day), every(stated)
    from json_to_recordset(${JSON.stringify(rows)}) as (
      student uuid, route uuid, visit uuid, direction text, weekdays smallint[], stated boolean),
      unnest(weekdays) as day
    group by student, route, visit, direction`;
  await inOrder(
    () => remove.execute(db),
    () => add.execute(db),
  );
}

/** Fewer than seven days are always somebody's word. All seven may be the default, sent back. */
const areWeekdaysStated = ({ weekdays, weekdaysStated = true }: RideInput): boolean =>
  weekdays !== undefined && (weekdays.length < EVERY_DAY.length || weekdaysStated);

export async function removeRidesOf(db: Db, studentId: string): Promise<void> {
  await db.deleteFrom('ride').where('studentId', '=', studentId).execute();
}
