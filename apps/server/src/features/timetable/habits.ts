import { found } from '@pickup/core/api-error';
import type { Route } from '@pickup/core/contract/roster-entities';
import { getRouteHabits } from '@pickup/core/contract/routes';
import { addDays, HOUR, seoulDay, weekdayOf, type Day } from '@pickup/core/seoul-time';
import { habitsOf, RUNS_TO_JUDGE_BY, type Habits } from '@pickup/core/timetable/habits';
import { departureOn } from '@pickup/core/timetable/times';
import { sql } from 'kysely';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { repeating } from '../../workers.ts';
import { carryRouteEdit } from './carry-routes.ts';
import { changeRoute, holdRoute } from './change-route.ts';
import { selectRoutes, withCounterparts } from './select-routes.ts';

type PastRunRow = Pick<Route, 'departureTime' | 'weekdayTimes'> & {
  day: Day;
  firstTaps: [visitId: string, at: string][];
};

const DAYS_TO_LOOK_BACK = 60;

/** Goes by the times of taps, so it reads no position and needs no recorded path. */
async function loadHabits(db: Db, route: Route, today: Day): Promise<Habits> {
  const { rows } = await sql<PastRunRow>`
    select run_day as day, departure_time, weekday_times,
      json_agg(json_build_array(visit_id, first_at)) as first_taps
    from (
      select route_id, run_day, visit_id, min(occurred_at) as first_at from standing_event
      where route_id = any(array(${withCounterparts([route.id])}))
        and day > ${addDays(today, -DAYS_TO_LOOK_BACK)}
        and type in ('boarding', 'alighting') and place = 'stop' and visit_id is not null
      group by route_id, run_day, visit_id
    ) tap join route on route.id = route_id
    where retimed_after is null or run_day > retimed_after
    group by route.id, run_day order by run_day desc limit ${RUNS_TO_JUDGE_BY}`.execute(db);
  const runs = rows.map((run) => ({
    day: run.day,
    departureTime: departureOn(run, weekdayOf(run.day)),
    firstTaps: new Map(run.firstTaps),
  }));
  return habitsOf(route, runs);
}

const loadRoute = (db: Db, id: string): Promise<Route> =>
  selectRoutes(db)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst()
    .then(found);

async function bearOutOrder(db: Db, services: Services, routeId: string): Promise<void> {
  const today = seoulDay(services.now());
  // Asked before locking too, since the lock holds up the route's sends.
  const seen = await loadHabits(db, await loadRoute(db, routeId), today);
  if (seen.borneOutIds.length === 0) return;
  const before = await holdRoute(db, routeId);
  const { borneOutIds } = await loadHabits(db, before, today);
  const visits = before.visits.map((visit) => ({
    ...visit,
    orderStated: visit.orderStated || borneOutIds.includes(visit.id),
  }));
  await carryRouteEdit(db, { before, after: await changeRoute(db, before, { visits }) }, today);
  afterCommit(db, () => services.changes.announce({ academyId: before.academyId }));
}

/** A guessed order that the latest trips bear out is a guess no longer. */
export async function bearOutOrders(services: Services): Promise<void> {
  const { database, log } = services;
  const since = new Date(services.now().getTime() - 3 * HOUR);
  const { rows: routes } = await sql<{ id: string; academyId: string }>`
    select id, academy_id from route
    where deleted_at is null and id in (select route_id from visit where not order_stated)
      and exists (select from trip_run where route_id = route.id and joined_at > ${since})
  `.execute(database.acrossAcademies);
  for (const { id, academyId } of routes) {
    await database
      .withAcademy(academyId, (db) => bearOutOrder(db, services, id))
      .catch((err: unknown) => log.error({ err, routeId: id }, 'could not judge a guessed order'));
  }
}

export const startBearingOutOrders = repeating('bearing out orders', HOUR, bearOutOrders);

export function serveHabits(api: Api): void {
  api.serve(getRouteHabits, ({ params, today, inAcademy }) =>
    inAcademy(async (db) => loadHabits(db, await loadRoute(db, params.id), today)),
  );
}
