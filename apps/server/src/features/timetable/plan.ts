import { getPlan, type Plan } from '@pickup/core/contract/plan';
import { getWeek } from '@pickup/core/contract/week';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import { riderLister } from '@pickup/core/timetable/expected-riders';
import { planRun } from '@pickup/core/timetable/plan';
import type { FastifyReply } from 'fastify';
import type { Staff } from '../../access/caller.ts';
import { withinSight } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { loadCalendar } from './calendar.ts';
import { loadExceptions } from './plan-facts.ts';
import { inTimetableOf } from './select-routes.ts';
import { loadTimetableFacts } from './timetable-facts.ts';
import { loadWeek } from './week.ts';

async function loadPlan(db: Db, caller: Staff, today: Day, day: Day): Promise<Plan> {
  const calendar = await loadCalendar(db, day);
  const timetable = timetableOn(calendar.timetables, day);
  const [{ routes, rides }, exceptions, inSight] = await Promise.all([
    loadTimetableFacts(db, timetable ? [timetable.id] : []),
    loadExceptions(db, { fromDay: day, toDay: day }),
    db
      .selectFrom('route')
      .select('id')
      .where(inTimetableOf(calendar))
      .where(withinSight(caller, today))
      .execute(),
  ]);
  const idsInSight = new Set(inSight.map(({ id }) => id));
  const ridersOf = riderLister({ rides, exceptions });

  const runs = routes
    .filter(({ id }) => idsInSight.has(id))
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
