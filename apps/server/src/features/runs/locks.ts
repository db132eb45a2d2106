import { found } from '@pickup/core/api-error';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { withinReach } from '../../access/route-reach.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import type { Act } from './act.ts';
import { vehiclesOf } from './trips/select-trips.ts';

interface Scope {
  routeIds: readonly string[];
  studentIds?: readonly string[];
  /** Vans that the routes are about to move to. */
  vehicleIds?: readonly string[];
}

type ScopeOfDay = Required<Scope> & { today: Day };
type Shown = { routeId: string };

// Locking a van or a child also lists the other routes whose boards show them.
const lockVans = compiledOnce<ScopeOfDay, Shown>(
  (_, { routeIds, vehicleIds, today }) => sql<Shown>`
    with van as materialized (
      select vehicle_id, pg_advisory_xact_lock(hashtextextended(current_academy() || ' ' || vehicle_id, 0))
      from (${vehiclesOf(routeIds, today)} union select unnest(${vehicleIds}::uuid[]) order by 1) vans
    )
    select unnest(array(
      select id from route
      where vehicle_id = van.vehicle_id and deleted_at is null
        and timetable_id = any(array(select timetable_id from route where id = any(${routeIds})))
      union
      select route_id from run_exception where day = ${today} and vehicle_id = van.vehicle_id
    )) as route_id from van`,
);
const lockChildren = compiledOnce<ScopeOfDay, Shown>(
  (_, { studentIds, today }) => sql<Shown>`
    select unnest(array(
      select route_id from ride where student_id = child.id
      union
      select route_id from day_exception
      where student_id = child.id and to_day = ${today} and kind = 'other_ride'
    )) as route_id
    from (select id from student where id = any(${studentIds}) order by id for no key update) child`,
);

/**
 * Everything that changes a run takes these locks first, and reads only afterwards: the routes,
 * then their vans, which runs share, then the children, whose standing spans routes. Each kind is
 * taken by id, so that two vans cannot deadlock. After the commit, every board that shows one of
 * them hears of the change.
 */
export async function lockRuns(
  { db, services, now, batchId, holdsLocks }: Omit<Act, 'caller'>,
  { routeIds, studentIds = [], vehicleIds = [] }: Scope,
  mayLock = sql<boolean>`true`,
): Promise<void> {
  const allowed = sql`select from route where id = any(${routeIds}) and ${mayLock}`;
  if (holdsLocks) {
    found((await allowed.execute(db)).rows[0]);
    return;
  }

  const scope = { routeIds, studentIds, vehicleIds, today: seoulDay(now) };
  const routes = sql<{ academyId: string }>`
    select academy_id from route
    where id = any(${routeIds}) and exists (${allowed})
    order by id for no key update`;

  const [locked, ...others] = await inOrder(
    () => routes.execute(db),
    () => lockVans(db, scope),
    () => lockChildren(db, scope),
  );
  const { academyId } = found(locked.rows[0]);
  const otherIds = others.flat().map(({ routeId }) => routeId);
  const changed = new Set([...routeIds, ...otherIds]);
  afterCommit(db, () => {
    for (const routeId of changed)
      services.changes.announce({ academyId, routeId, kind: 'run', batchId });
  });
}

/** The same for a member of staff, who must have one of the routes within reach. */
export const lockOwnRuns = (act: Act, scope: Scope): Promise<void> =>
  lockRuns(act, scope, withinReach(act.caller, seoulDay(act.now)));

/** For a change to one child's day that touches no trip. */
export async function lockChild(db: Db, id: string): Promise<void> {
  await db.selectFrom('student').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
