import { getPlan, type Plan } from '@pickup/core/contract/plan';
import { getWeek } from '@pickup/core/contract/week';
import type { Day } from '@pickup/core/seoul-time';
import { riderLister } from '@pickup/core/timetable/expected-riders';
import { planRun } from '@pickup/core/timetable/plan';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinSight } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { loadCalendar } from './calendar.ts';
import { loadSchedules } from './plan-facts.ts';
import { inTimetableOf, routesOn } from './select-routes.ts';
import { loadWeek } from './week.ts';

async function loadPlan(db: Db, caller: Staff, today: Day, day: Day): Promise<Plan> {
  const calendar = await loadCalendar(db, day);
  const [routes, schedules] = await Promise.all([
    routesOn(db, caller, today, calendar),
    loadSchedules(db, sql`${inTimetableOf(calendar)} and ${withinSight(caller, today)}`, {
      fromDay: day,
      toDay: day,
    }),
  ]);
  const ridersOf = riderLister(schedules);

  const runs = routes
    .map((route) => planRun(route, calendar))
    .filter(({ scheduled }) => scheduled)
    .map((run) => ({
      routeId: run.route.id,
      vehicleId: run.vehicleId,
      departureTime: run.departureTime,
      departureStated: run.route.departureStated,
      riders: ridersOf(run),
    }));
  return { day, closed: calendar.closed, runs };
}

/** These answers hold the contract's fields alone, and are too long to check again on the way out. */
const sendAsBuilt = (reply: FastifyReply): FastifyReply =>
  reply.type('application/json; charset=utf-8').serializer(JSON.stringify);

export function servePlan(api: Api): void {
  api.serve(getPlan, async ({ query, caller, today, reply, inAcademy }) => {
    const plan = await inAcademy(
      (db) => loadPlan(db, caller, today, query.day || today),
      'snapshot',
    );
    sendAsBuilt(reply);
    return plan;
  });

  api.serve(getWeek, async ({ query, today, reply, inAcademy }) => {
    const week = await inAcademy((db) => loadWeek(db, query.day || today), 'snapshot');
    sendAsBuilt(reply);
    return week;
  });
}
