import { getPlan, type Plan } from '@pickup/core/contract/plan';
import type { Day } from '@pickup/core/seoul-time';
import { expectationOf, planRun } from '@pickup/core/timetable/plan';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import type { Api } from '../../http/api.ts';
import { loadCalendar } from './calendar.ts';
import { selectExceptions } from './exceptions.ts';
import { selectRides } from './rides.ts';
import { routesOn } from './select-routes.ts';

async function loadPlan(db: Db, caller: Staff, today: Day, day: Day): Promise<Plan> {
  const calendar = await loadCalendar(db, day);
  const routes = await routesOn(db, caller, today, calendar);
  const { rides, exceptions } = await readTogether(db, {
    rides: selectRides(sql`ride.route_id = any(${routes.map(({ id }) => id)})`),
    exceptions: selectExceptions(day, sql`true`),
  });
  const ridesOf = Map.groupBy(rides, ({ studentId }) => studentId);
  const exceptionsOf = Map.groupBy(exceptions, ({ studentId }) => studentId);
  const mentionsOf = Map.groupBy([...rides, ...exceptions], ({ routeId }) => routeId);

  const runs = routes
    .map((route) => planRun(route, calendar))
    .filter(({ scheduled }) => scheduled)
    .map((run) => {
      const { route, vehicleId, departureTime } = run;
      const studentIds = new Set(mentionsOf.get(route.id)?.map(({ studentId }) => studentId));
      const riders = Array.from(studentIds, (studentId) => {
        const schedule = {
          rides: ridesOf.get(studentId) ?? [],
          exceptions: exceptionsOf.get(studentId) ?? [],
        };
        return { studentId, ...expectationOf(schedule, run) };
      }).filter(({ attendance }) => attendance === 'expected');
      return { routeId: route.id, vehicleId, departureTime, riders };
    });
  return { day, closed: calendar.closed, runs };
}

export function servePlan(api: Api): void {
  api.serve(getPlan, ({ query, caller, today, inAcademy }) =>
    inAcademy((db) => loadPlan(db, caller, today, query.day || today), 'snapshot'),
  );
}
