import { ApiError } from '@pickup/core/api-error';
import type { Route, Visit } from '@pickup/core/contract/roster-entities';
import type { VisitInput } from '@pickup/core/contract/routes';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import { renameOwnStop, stopsNamed } from './stops.ts';

export interface VisitDraft extends Omit<Visit, 'stopId'> {
  routeId: string;
  position: number;
  /** Without it, the stop is found by its name or made. */
  stopId?: string;
}

export async function writeVisits(db: Db, drafts: readonly VisitDraft[]): Promise<void> {
  if (drafts.length === 0) return;
  const stopIds = await stopsNamed(
    db,
    drafts.flatMap(({ stopId, stopName }) => (stopId ? [] : stopName)),
  );
  const rows = drafts.map((draft) => ({
    ...draft,
    stopId: draft.stopId ?? stopIds.get(draft.stopName),
  }));
  const { numAffectedRows } = await sql`
    insert into visit (id, route_id, stop_id, position, planned_time, order_stated)
    select * from json_to_recordset(${JSON.stringify(rows)}) as draft (
      id uuid, "routeId" uuid, "stopId" uuid, position int, "plannedTime" text, "orderStated" boolean)
    where (select true from stop where id = "stopId")
    on conflict (route_id, id, academy_id) do update set stop_id = excluded.stop_id,
      position = excluded.position, planned_time = excluded.planned_time,
      order_stated = excluded.order_stated`.execute(db);
  if (Number(numAffectedRows) < rows.length) throw new ApiError('not_found');
}

/** The visits that a list of names means: a name's second mention is its stop's second visit. */
export function visitsNamed(known: readonly Visit[], names: readonly string[]): VisitInput[] {
  const unclaimed = Map.groupBy(known, ({ stopName }) => stopName);
  return names.map((stopName) => ({ id: unclaimed.get(stopName)?.shift()?.id, stopName }));
}

/** Sets the driving order. Visits that children use and the order lacks go at its end. */
export async function setVisits(
  db: Db,
  route: Pick<Route, 'id' | 'visits'>,
  order: readonly VisitInput[],
): Promise<void> {
  const leftOut = new Map(route.visits.map((visit) => [visit.id, visit]));
  const listed = order.map(({ id = '', stopId, stopName, plannedTime, orderStated = true }) => {
    const known = leftOut.get(id);
    leftOut.delete(id);
    return {
      id: known?.id ?? newId(),
      stopId: stopId ?? (known?.stopName === stopName ? known.stopId : undefined),
      stopName,
      plannedTime: plannedTime === undefined ? (known?.plannedTime ?? null) : plannedTime,
      orderStated,
    };
  });
  const used = await db
    .selectFrom('ride')
    .select('visitId')
    .distinct()
    .where('routeId', '=', route.id)
    .execute();
  const kept = [...leftOut.values()]
    .filter(({ id }) => used.some(({ visitId }) => visitId === id))
    .map((visit) => ({ ...visit, orderStated: false }));

  const drafts = [...listed, ...kept].map((visit, position) => ({
    ...visit,
    routeId: route.id,
    position,
  }));
  await writeVisits(db, drafts);
  await sql`
    delete from visit where route_id = ${route.id} and id <> all(${drafts.map(({ id }) => id)})
  `.execute(db);
}

async function mergeVisit(db: Db, routeId: string, fromId: string, intoId: string): Promise<void> {
  await sql`
    with moved as (delete from ride where route_id = ${routeId} and visit_id = ${fromId} returning *)
    insert into ride (student_id, route_id, visit_id, direction, weekdays, weekdays_stated, from_day, to_day)
    select student_id, route_id, ${intoId}, direction, weekdays, weekdays_stated, from_day, to_day
    from moved on conflict on constraint one_ride_to_a_place do update
    set weekdays = array(select distinct unnest(ride.weekdays || excluded.weekdays) order by 1)
  `.execute(db);
  await db.deleteFrom('visit').where('routeId', '=', routeId).where('id', '=', fromId).execute();
}

/**
 * Renames stops on one route. Their visits stay, and so does what was learned of them. Two stops
 * given one name become one.
 */
export async function renameStops(
  db: Db,
  route: Route,
  newNames: ReadonlyMap<string, string>,
): Promise<void> {
  const unchanged = route.visits.filter(({ stopName }) => !newNames.has(stopName));
  const holders = new Map(unchanged.map((visit) => [visit.stopName, visit]));
  for (const [position, visit] of route.visits.entries()) {
    const stopName = newNames.get(visit.stopName);
    if (!stopName) continue;
    const holder = holders.get(stopName);
    if (holder && holder.stopId !== visit.stopId) {
      await mergeVisit(db, route.id, visit.id, holder.id);
      continue;
    }
    holders.set(stopName, visit);
    if (!(await renameOwnStop(db, route.id, visit.stopId, stopName))) {
      await writeVisits(db, [
        { ...visit, routeId: route.id, position, stopName, stopId: undefined },
      ]);
    }
  }
  await sql`
    update day_exception set stop_name = renamed.value
    from json_each_text(${JSON.stringify(Object.fromEntries(newNames))}) renamed
    where route_id = ${route.id} and stop_name = renamed.key`.execute(db);
}
