import type { Route } from '@pickup/core/contract/roster-entities';
import type { RouteChange } from '@pickup/core/contract/routes';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import type { Edit } from '@pickup/core/timetable/carry/edit';
import type { Follower } from '@pickup/core/timetable/carry/followers';
import { carryRoute } from '@pickup/core/timetable/carry/route';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { loadFollowers, loadSuccessorIds, loadTimetables } from './calendar.ts';
import { changeRoute, holdRoute, retireRoute } from './change-route.ts';
import { classCounterpart, copyRoutes } from './copy.ts';
import { markLastDays } from './follow-calendar.ts';
import { recordMissedEdits } from './missed-edits.ts';
import { loadCounterparts } from './select-routes.ts';
import { writeVisits } from './visits.ts';

type Heir = Pick<Follower, 'relation'> & { timetableId: string; routeId: string };

/** A route's counterparts in the later timetables that take over its edits. */
async function heirsOf(db: Db, route: Route, today: Day): Promise<Heir[]> {
  const followers = await loadFollowers(db, route.timetableId, today);
  if (followers.length === 0) return [];
  const counterpartOf = await loadCounterparts(db, [{ routeId: route.id }]);
  return followers.flatMap(({ id: timetableId, relation }) => {
    const routeId = counterpartOf(route.id, timetableId)?.id;
    return routeId && relation !== 'resumption' ? { timetableId, routeId, relation } : [];
  });
}

async function withClassesOf(db: Db, timetableId: string, route: Route): Promise<Route> {
  return {
    ...route,
    bringsClassId: await classCounterpart(db, route.bringsClassId, timetableId),
    takesHomeClassId: await classCounterpart(db, route.takesHomeClassId, timetableId),
  };
}

export async function carryNewRoute(db: Db, route: Route, today: Day): Promise<void> {
  for (const timetableId of await loadSuccessorIds(db, route.timetableId, today)) {
    await copyRoutes(db, [route.id], timetableId);
  }
  await markLastDays(db, await loadTimetables(db));
}

export async function carryRouteEdit(
  db: Db,
  { before, after, renamedStops }: Edit<Route> & Pick<RouteChange, 'renamedStops'>,
  today: Day,
): Promise<void> {
  for (const heir of await heirsOf(db, after, today)) {
    const { routeId, timetableId } = heir;
    // Renaming comes first, since it can make two visits one and move their children.
    const later = await changeRoute(db, await holdRoute(db, routeId), { renamedStops });
    const edit = {
      before: await withClassesOf(db, timetableId, before),
      after: await withClassesOf(db, timetableId, after),
    };
    const { value: change, missed } = carryRoute(edit, later);
    // Written beforehand, so that a new visit has one id in every timetable.
    await writeVisits(
      db,
      change.visits.map((visit, position) => ({ ...visit, routeId, position })),
    );
    await changeRoute(db, later, change);
    if (missed) await recordMissedEdits(db, [heir]);
  }
}

/** Call it while the route still has its rides. A counterpart that has other children stays. */
export async function carryRouteDeletion(db: Db, route: Route, now: Date): Promise<void> {
  for (const heir of await heirsOf(db, route, seoulDay(now))) {
    const { rows: otherRiders } = await sql`
      select student_id from ride where route_id = ${heir.routeId}
      except select student_id from ride where route_id = ${route.id}`.execute(db);
    const follows = heir.relation === 'successor' && otherRiders.length === 0;
    await (follows ? retireRoute(db, heir.routeId, now) : recordMissedEdits(db, [heir]));
  }
}
