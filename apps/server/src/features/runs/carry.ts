import { ApiError, found } from '@pickup/core/api-error';
import { carryChild, type Carrying } from '@pickup/core/contract/board';
import type { Answer } from '@pickup/core/contract/endpoint';
import { carriedRide } from '@pickup/core/runs/carried-ride';
import { routesListing } from '@pickup/core/runs/board';
import { HOUR, seoulDay } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { sql } from 'kysely';
import { requireRoute } from '../../access/route-reach.ts';
import { limitFailures } from '../../access/throttle.ts';
import { inOrder } from '../../db/in-order.ts';
import type { Feature } from '../../http/feature.ts';
import { recordException, selectRoutes } from '../timetable/index.ts';
import { perform, type Act } from './act.ts';
import { announceException } from './exceptions.ts';
import { loadChildren } from './load-children.ts';
import { lockChild } from './locks.ts';

async function putOnRun(
  act: Act,
  routeId: string,
  studentId: string,
  wish: Carrying,
): Promise<void> {
  const { db, caller, now } = act;
  const today = seoulDay(now);
  const [, { calendar, children }] = await inOrder(
    () => lockChild(db, studentId),
    () => loadChildren(db, [studentId], today),
  );
  const child = found(children[0]);
  const routeIds = [routeId, ...routesListing(child)];
  const routes = await selectRoutes(db)
    .where(sql<boolean>`id = any(${routeIds})`)
    .execute();
  const runs = routes.map((route) => planRun(route, calendar));
  const run = found(runs.find(({ route }) => route.id === routeId));
  const ride = carriedRide(child, run, runs, wish, now);
  if (!ride) return;
  const draft = {
    ...ride,
    studentId,
    routeId,
    fromDay: today,
    toDay: today,
    carried: true,
    note: '',
  };
  announceException(act, await recordException(db, caller, { ...draft, kind: 'other_ride' }, now));
}

/** A chaperone cannot list the academy's children, so only a whole name finds one. */
export async function carry(
  act: Act,
  routeId: string,
  wish: Carrying,
): Promise<Answer<typeof carryChild>> {
  const { db, caller, now } = act;
  await requireRoute(db, caller, seoulDay(now), routeId);
  const { rows } = await sql<{ id: string; grade: string; phoneEnd: string }>`
    select id, grade, coalesce((
      select right(phone, 4) from guardian
      where student_id = student.id and removed_at is null order by position limit 1), '') as phone_end
    from student
    where deleted_at is null and lower(replace(name, ' ', '')) = lower(replace(${wish.name} collate "C", ' ', ''))
    order by grade, id`.execute(db);
  const meant = rows.filter(({ id }) => !wish.studentId || id === wish.studentId);
  const [child, namesake] = meant;
  if (!child) throw new ApiError('unknown_name');
  if (namesake) return { studentId: null, namesakes: meant };
  await putOnRun(act, routeId, child.id, wish);
  return { studentId: child.id, namesakes: [] };
}

export const serveCarrying: Feature = (api, services) => {
  api.serve(carryChild, (call) => {
    const guesses = { key: ['carry', call.caller.id], attempts: 60, perMillis: HOUR };
    return limitFailures(services, [guesses], () =>
      perform(services, call, (act) => carry(act, call.params.id, call.body)),
    );
  });
};
