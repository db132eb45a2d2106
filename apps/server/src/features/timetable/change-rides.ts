import { ApiError } from '@pickup/core/api-error';
import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { spellsFrom, timetableOn } from '@pickup/core/timetable/calendar';
import { alike } from '@pickup/core/timetable/carry/edit';
import { rideEditor, ridesOn } from '@pickup/core/timetable/carry/rides';
import { meaningOf } from '@pickup/core/timetable/carry/week';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { loadTimetables } from './calendar.ts';
import { forgetMissedEdits, recordMissedEdits } from './missed-edits.ts';
import { isOfChildren, placeRides, selectRides, writeRides, type ChildRides } from './rides.ts';
import { selectRoutes, withCounterparts } from './select-routes.ts';
import { timetableIdOn } from './timetables.ts';
import { writeVisits, type VisitDraft } from './visits.ts';

export interface RideDates {
  today: Day;
  /** The day whose rides were read and edited; today by default. */
  day?: Day;
  /** The day from which the edit holds; `day` by default. */
  fromDay?: Day;
}

/** A stop that is new to a route joins the end of its counterparts too, as the same visit. */
function visitsLacking(routes: readonly Route[], rides: readonly Ride[]): VisitDraft[] {
  const visits = new Map(routes.flatMap((route) => route.visits).map((it) => [it.id, it]));
  const ridesOf = Map.groupBy(rides, ({ routeId }) => routeId);
  return routes.flatMap((route) => {
    const needed = new Set(ridesOf.get(route.id)?.flatMap(({ visitId }) => visitId ?? []));
    const lacking = needed.difference(new Set(route.visits.map(({ id }) => id)));
    return [...lacking]
      .flatMap((id) => visits.get(id) ?? [])
      .map((visit, index) => ({
        ...visit,
        routeId: route.id,
        position: route.visits.length + index,
        plannedTime: null,
        orderStated: false,
      }));
  });
}

/**
 * Gives children these rides from a day on. What that changes is carried to their later weeks and
 * timetables, or else listed for the director. Hold the roster's lock.
 */
export async function changeRides(
  db: Db,
  { today, day = today, fromDay = day }: RideDates,
  children: readonly ChildRides[],
): Promise<void> {
  if (fromDay < today) throw new ApiError('day_passed');
  const editedId = await timetableIdOn(db, fromDay);
  const timetables = await loadTimetables(db);
  const reachedIds = spellsFrom(timetables, fromDay).map(({ timetable }) => timetable.id);
  const readId = timetableOn(timetables, day)?.id ?? editedId;
  const namedIds = new Set(children.flatMap(({ rides }) => rides.map(({ routeId }) => routeId)));
  const { rows: stored } = await selectRides(isOfChildren(children)).execute(db);
  const riddenIds = namedIds.union(new Set(stored.map(({ routeId }) => routeId)));
  const concerned = selectRoutes(db)
    .select('lineageId')
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`id = any(array(${withCounterparts([...riddenIds])}))`)
    .where(
      sql<boolean>`(timetable_id = any(${[readId, ...reachedIds]}) or id = any(${[...namedIds]}))`,
    );

  const wanted = await placeRides(db, await concerned.execute(), children);
  // Again, with the visits that placing the rides has added.
  const routes = await concerned.execute();
  const storedOf = Map.groupBy(stored, ({ studentId }) => studentId);
  const readRouteIds = new Set(routes.flatMap((it) => (it.timetableId === readId ? it.id : [])));
  const edit = rideEditor({ timetables, routes, today, fromDay });
  const changed = wanted.flatMap(({ id, rides: after }) => {
    const known = storedOf.get(id) ?? [];
    const before = ridesOn(known, day).filter(({ routeId }) => readRouteIds.has(routeId));
    if (alike(meaningOf(before), meaningOf(after))) return [];
    return { id, ...edit(known, { before, after }) };
  });
  if (changed.length === 0) return;

  const allRides = changed.flatMap(({ rides }) => rides);
  await writeVisits(db, visitsLacking(routes, allRides));
  await writeRides(db, reachedIds, changed);
  await forgetMissedEdits(
    db,
    sql`timetable_id = ${editedId} and from_day <= ${fromDay}
      and student_id = any(${changed.map(({ id }) => id)})`,
  );
  await recordMissedEdits(
    db,
    changed.flatMap(({ id, misses }) => misses.map((miss) => ({ ...miss, studentId: id }))),
  );
}
