import {
  byId,
  type ClassRecord,
  type RouteRecord,
  type TimetableRecord,
  type VehicleRecord,
  type VisitRecord,
} from '@pickup/core/roster/routes/records';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { readTogether } from '../../db/read-together.ts';
import { loadFollowers, loadTimetables } from './calendar.ts';
import { carryAdditions, carryEdits, carryRemovals } from './carry-revision.ts';
import { changeRides } from './change-rides.ts';
import { markLastDays } from './follow-calendar.ts';
import { notEndedBy, setRides, type ChildRides } from './rides.ts';
import { removeTimetable } from './timetables.ts';
import { writeVisits } from './visits.ts';

const isOnTrip = sql`exists (
  select from trip join trip_run on trip_id = trip.id
  where trip.academy_id = route.academy_id and ended_at is null and trip_run.route_id = route.id)`;

/** A timetable as an import sees it, with any of the given routes that were deleted from it. */
export function loadTimetableRecord(
  db: Db,
  timetableId: string | null,
  today: Day,
  deletedRouteIds: readonly string[] = [],
): Promise<TimetableRecord> {
  return readTogether(db, {
    vehicles: sql<VehicleRecord>`
      select id, name, seats, imported_as from vehicle where deleted_at is null order by created_at, id`,
    classes: sql<ClassRecord>`
      select id, name, start_time, end_time from class where timetable_id = ${timetableId} order by id`,
    routes: sql<RouteRecord>`
      select id, name, direction, departure_time, departure_stated, vehicle_id, brings_class_id,
        takes_home_class_id, imported_as,
        ${isOnTrip} or id in (
          select route_id from day_exception where kind = 'other_ride' and to_day >= ${today}
          union select route_id from ride where from_day > ${today}) as needed,
        (select coalesce(json_agg(it), '[]') from (
          select visit.id, stop_id, stop.name as stop_name, planned_time, order_stated, imported_as,
            imported_time
          from visit join stop on stop.id = stop_id where route_id = route.id order by position
        ) it) as visits
      from route
      where timetable_id = ${timetableId} and (deleted_at is null or id = any(${deletedRouteIds}))
      order by departure_time, name, id`,
  });
}

/** A timetable before and after an import, or its undoing. */
export interface Revision {
  timetableId: string;
  before: TimetableRecord;
  after: TimetableRecord;
  /** The day from which it is carried into later plans, as any edit is; null if it is not. */
  carriedFrom: Day | null;
  /** It undoes the import that made the timetable, which then goes. */
  removesTimetable?: boolean;
}

async function reachesLater(db: Db, revision: Revision, today: Day): Promise<boolean> {
  if (!revision.carriedFrom) return false;
  return (await loadFollowers(db, revision.timetableId, today)).length > 0;
}

const idsOf = (items: readonly { id: string }[]): string[] => items.map(({ id }) => id);

function compare<Item extends { id: string }>(
  before: readonly Item[],
  after: readonly Item[],
): { added: Item[]; changed: Item[]; goneIds: string[] } {
  const [old, kept] = [byId(before), byId(after)];
  return {
    added: after.filter(({ id }) => !old.has(id)),
    changed: after.filter((item) => old.has(item.id) && !isDeepStrictEqual(old.get(item.id), item)),
    goneIds: before.flatMap(({ id }) => (kept.has(id) ? [] : id)),
  };
}

const vehicleRows = (vehicles: readonly VehicleRecord[]): RawBuilder<unknown> => sql`
  json_to_recordset(${JSON.stringify(vehicles)})
    as it (id uuid, name text, seats smallint, "importedAs" text[])`;

const saveRoutes = (
  timetableId: string,
  routes: readonly RouteRecord[],
): RawBuilder<unknown> => sql`
  insert into route (timetable_id, id, name, direction, departure_time, departure_stated, vehicle_id,
    brings_class_id, takes_home_class_id, imported_as)
  select ${timetableId}, * from json_to_recordset(${JSON.stringify(routes)}) as (
    id uuid, name text, direction text, "departureTime" text, "departureStated" boolean,
    "vehicleId" uuid, "bringsClassId" uuid, "takesHomeClassId" uuid, "importedAs" text[])
  on conflict (id) do update set name = excluded.name, direction = excluded.direction,
    departure_time = excluded.departure_time, departure_stated = excluded.departure_stated,
    vehicle_id = excluded.vehicle_id, brings_class_id = excluded.brings_class_id,
    takes_home_class_id = excluded.takes_home_class_id, imported_as = excluded.imported_as,
    deleted_at = null`;

/** Looked up by key: as a join, a new academy's statistics would compare every pair of visits. */
async function rememberVisits(
  db: Db,
  visits: readonly (VisitRecord & { routeId: string })[],
): Promise<void> {
  const routeIds = [...new Set(visits.map(({ routeId }) => routeId))];
  const imported = JSON.stringify(
    Object.fromEntries(
      visits.map(({ routeId, id, importedAs, importedTime }) => [
        routeId + id,
        { importedAs, importedTime },
      ]),
    ),
  );
  const own = sql`${imported}::jsonb -> concat(route_id, id)`;
  await sql`
    update visit set (imported_as, imported_time) = (
      select * from jsonb_to_record(${own}) as ("importedAs" text[], "importedTime" text))
    where route_id = any(${routeIds}) and ${own} is not null`.execute(db);
}

/** Writes all that a revision's rides need. It takes no lock that a send waits for. */
export async function beginRevision(db: Db, revision: Revision, now: Date): Promise<void> {
  const { timetableId, before, after } = revision;
  const today = seoulDay(now);
  const carries = await reachesLater(db, revision, today);
  const routes = compare(before.routes, after.routes);
  const classes = compare(before.classes, after.classes);
  const visits = [...routes.added, ...routes.changed].flatMap((route) =>
    route.visits.map((visit, position) => ({ ...visit, routeId: route.id, position })),
  );
  const addVehicles = sql`
    insert into vehicle (created_at, id, name, seats, imported_as)
    select ${now}, * from ${vehicleRows(compare(before.vehicles, after.vehicles).added)}`;
  const addClasses = sql`
    insert into class (timetable_id, id, name, start_time, end_time)
    select ${timetableId}, *
    from json_to_recordset(${JSON.stringify(classes.added)})
      as (id uuid, name text, "startTime" text, "endTime" text)`;
  await inOrder(
    () => addVehicles.execute(db),
    () => addClasses.execute(db),
    () => saveRoutes(timetableId, routes.added).execute(db),
  );
  await carryEdits(db, carries ? idsOf(routes.changed) : [], today, () => writeVisits(db, visits));
  await rememberVisits(db, visits);
  if (!carries) return;
  const added = { classIds: idsOf(classes.added), routeIds: idsOf(routes.added) };
  await carryAdditions(db, timetableId, added, today);
}

async function hasPlansAfter(db: Db, day: Day): Promise<boolean> {
  const turnsLater = sql`from_day > ${day} or to_day >= ${day}`;
  const { rows } = await sql`
    select from timetable where ${turnsLater} union all select from ride where ${turnsLater} limit 1
  `.execute(db);
  return rows.length > 0;
}

export async function reviseRides(
  db: Db,
  { timetableId, carriedFrom }: Revision,
  children: readonly ChildRides[],
  now: Date,
): Promise<void> {
  const today = seoulDay(now);
  // Carrying takes time, and most imports have nowhere to carry to.
  const carries = carriedFrom && (await hasPlansAfter(db, today));
  if (carries) await changeRides(db, { today, day: carriedFrom }, children);
  else await setRides(db, timetableId, children);
}

/** Once the rides are written, changes the known routes and removes what is gone. */
export async function finishRevision(db: Db, revision: Revision, now: Date): Promise<void> {
  const { timetableId, before, after } = revision;
  const today = seoulDay(now);
  const carries = await reachesLater(db, revision, today);
  const routes = compare(before.routes, after.routes);
  const classes = compare(before.classes, after.classes);
  const vehicles = compare(before.vehicles, after.vehicles);
  const changedIds = idsOf(routes.changed);
  const keptVisitIds = routes.changed.flatMap(({ visits }) => idsOf(visits));
  const run = (steps: RawBuilder<unknown>[]): Promise<unknown> =>
    inOrder(...steps.map((step) => () => step.execute(db)));
  const edits = [
    // In the order in which a send locks them, or the two could deadlock.
    sql`select from route where id = any(${[...changedIds, ...routes.goneIds]}) order by id for no key update`,
    saveRoutes(timetableId, routes.changed),
    sql`delete from visit where route_id = any(${changedIds}) and id <> all(${keptVisitIds})
      and not exists (select from ride where (route_id, visit_id) = (visit.route_id, visit.id))`,
  ];
  await carryEdits(db, carries ? changedIds : [], today, () => run(edits));
  const gone = { classIds: classes.goneIds, routeIds: routes.goneIds };
  if (carries) await carryRemovals(db, timetableId, gone, now);
  await run([
    sql`update route set deleted_at = ${now} where id = any(${routes.goneIds})
      and not ${isOnTrip} and not exists (select from ride where route_id = route.id and ${notEndedBy(today)})`,
    sql`delete from class where id = any(${classes.goneIds})`,
    sql`update vehicle set imported_as = "importedAs" from ${vehicleRows(vehicles.changed)}
      where vehicle.id = it.id`,
  ]);
  if (revision.removesTimetable) await removeTimetable(db, timetableId, now);
  else await markLastDays(db, await loadTimetables(db));
}

/** Deletes those of the vehicles that drive no route, and of which nobody has said anything more. */
export async function removeUnusedVehicles(
  db: Db,
  ids: readonly string[],
  now: Date,
): Promise<void> {
  await sql`
    update vehicle set deleted_at = ${now}
    where id = any(${ids}) and deleted_at is null and plate = '' and driver_name = ''
      and not exists (select from route where vehicle_id = vehicle.id and deleted_at is null)
      and not exists (select from crew_member where vehicle_id = vehicle.id)`.execute(db);
}
