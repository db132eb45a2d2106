import { found } from '@pickup/core/api-error';
import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import type { RideInput } from '@pickup/core/contract/students';
import type { Day } from '@pickup/core/seoul-time';
import { joinWeekdays } from '@pickup/core/timetable/carry/week';
import { findVisit } from '@pickup/core/timetable/visits';
import { EVERY_DAY, shareADay } from '@pickup/core/timetable/weekdays';
import { sql, type RawBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { forgetMissedEdits } from './missed-edits.ts';
import { selectRoutes } from './select-routes.ts';
import { writeVisits, type VisitDraft } from './visits.ts';

export interface ChildRides<Known = RideInput> {
  id: string;
  rides: readonly Known[];
}

/** Whether the row `ride` holds on a day, or will later. */
export const notEndedBy = (day: Given<Day>): RawBuilder<boolean> =>
  sql`(ride.to_day is null or ride.to_day >= ${day})`;

/**
 * The rows of `ride` that meet a condition, each with its stop's name. They may be of several
 * weeks of one child: `ridesOn` picks those of a day.
 */
export const selectRides = (
  condition: RawBuilder<unknown>,
): RawBuilder<Ride & { studentId: string }> => sql`
  select student_id, route_id, visit_id, direction, to_json(weekdays) as weekdays, weekdays_stated,
    from_day, to_day, coalesce((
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

/** Finds each ride's visit on its route, and adds the visits that are new. */
export async function placeRides(
  db: Db,
  routes: readonly Route[],
  children: readonly ChildRides[],
): Promise<{ id: string; rides: Ride[] }[]> {
  const { visitIdOf, added } = visitFinder(routes);
  const place = (ride: RideInput): Ride => ({
    routeId: ride.routeId,
    visitId: visitIdOf(ride),
    stopName: ride.stopName,
    direction: ride.direction ?? null,
    weekdays: ride.weekdays ?? [...EVERY_DAY],
    weekdaysStated: areWeekdaysStated(ride),
  });
  // Two rides can turn out to be one, as when only one of them names its visit.
  const placed = children.map(({ id, rides }) => ({ id, rides: joinWeekdays(rides.map(place)) }));
  await writeVisits(db, added);
  return placed;
}

/**
 * Whether the row `ride` is one of these children's. `is true` has PostgreSQL hash the ids. As a join,
 * it would go through them for every ride of an academy that its statistics still take for empty.
 */
export const isOfChildren = (children: readonly { id: string }[]): RawBuilder<boolean> =>
  sql`(student_id in (select unnest(${children.map(({ id }) => id)}::uuid[]))) is true`;

/** Replaces these children's rides in these timetables. */
export async function writeRides(
  db: Db,
  timetableIds: readonly string[],
  children: readonly ChildRides<Ride>[],
): Promise<void> {
  const rows = children.flatMap(({ id, rides }) =>
    rides.map((ride) => ({ ...ride, id, weekdaysStated: areWeekdaysStated(ride) })),
  );
  const remove = sql`
    delete from ride
    where ${isOfChildren(children)}
      and (select timetable_id from route where id = route_id) = any(${timetableIds})`;
  const add = sql`
    insert into ride (stop_name, student_id, route_id, visit_id, direction, weekdays,
      weekdays_stated, from_day, to_day)
    select case when "visitId" is null then "stopName" else '' end, id, "routeId", "visitId",
      direction, weekdays, "weekdaysStated", "fromDay", "toDay"
    from json_to_recordset(${JSON.stringify(rows)}) as ("stopName" text, id uuid, "routeId" uuid,
      "visitId" uuid, direction text, weekdays smallint[], "weekdaysStated" boolean,
      "fromDay" date, "toDay" date)`;
  await inOrder(
    () => remove.execute(db),
    () => add.execute(db),
  );
}

/**
 * Replaces all that these children have in one timetable, whatever its dates, and tells no other
 * timetable. For an edit, use `changeRides`. Hold the roster's lock.
 */
export async function setRides(
  db: Db,
  timetableId: string,
  children: readonly ChildRides[],
): Promise<void> {
  const routes = await selectRoutes(db)
    .where('timetableId', '=', timetableId)
    .where('deletedAt', 'is', null)
    .execute();
  await writeRides(db, [timetableId], await placeRides(db, routes, children));
}

/** Fewer than seven days are always somebody's word. All seven may be the default, sent back. */
const areWeekdaysStated = ({ weekdays, weekdaysStated = true }: RideInput): boolean =>
  weekdays !== undefined && (weekdays.length < EVERY_DAY.length || weekdaysStated);

export async function removeRidesOf(db: Db, studentId: string): Promise<void> {
  await db.deleteFrom('ride').where('studentId', '=', studentId).execute();
  await forgetMissedEdits(db, sql`student_id = ${studentId}`);
}

/** They would keep their visits on the route. */
export async function removeEndedRides(db: Db, routeId: string, today: Day): Promise<void> {
  await db.deleteFrom('ride').where('routeId', '=', routeId).where('toDay', '<', today).execute();
}
