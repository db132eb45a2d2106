import { ApiError, found } from '@pickup/core/api-error';
import { carryChild, type Carrying, type Namesake } from '@pickup/core/contract/board';
import type { Answer } from '@pickup/core/contract/endpoint';
import { carriedRide } from '@pickup/core/runs/carried-ride';
import { routesListing } from '@pickup/core/runs/board';
import { HOUR, seoulDay } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { requireRoute } from '../../access/route-reach.ts';
import { limitFailures } from '../../access/throttle.ts';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import type { Feature } from '../../http/feature.ts';
import type { Services } from '../../services.ts';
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

export async function childrenNamed(db: Db, name: string): Promise<Namesake[]> {
  const { rows } = await sql<Namesake>`
    select id, grade, coalesce((
      select right(phone, 4) from guardian
      where student_id = student.id and removed_at is null order by position limit 1), '') as phone_end
    from student
    where deleted_at is null and lower(replace(name, ' ', '')) = lower(replace(${name} collate "C", ' ', ''))
    order by grade, id`.execute(db);
  return rows;
}

/** A chaperone cannot list the academy's children, so only a whole name finds one. */
export async function carry(
  act: Act,
  routeId: string,
  wish: Carrying,
): Promise<Answer<typeof carryChild>> {
  const { db, caller, now } = act;
  await requireRoute(db, caller, seoulDay(now), routeId);
  const named = await childrenNamed(db, wish.name);
  const meant = named.filter(({ id }) => !wish.studentId || id === wish.studentId);
  const [child, namesake] = meant;
  if (!child) throw new ApiError('unknown_name');
  if (namesake) return { studentId: null, namesakes: meant };
  await putOnRun(act, routeId, child.id, wish);
  return { studentId: child.id, namesakes: [] };
}

/** So that nobody lists the academy's children by trying names. */
export const limitGuesses = <Result>(
  services: Services,
  caller: Staff,
  guess: () => Promise<Result>,
): Promise<Result> =>
  limitFailures(services, [{ key: ['carry', caller.id], attempts: 60, perMillis: HOUR }], guess);

export const serveCarrying: Feature = (api, services) => {
  api.serve(carryChild, (call) =>
    limitGuesses(services, call.caller, () =>
      perform(services, call, (act) => carry(act, call.params.id, call.body)),
    ),
  );
};
