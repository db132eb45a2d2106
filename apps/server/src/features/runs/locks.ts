import { found } from '@pickup/core/api-error';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach } from '../../access/route-reach.ts';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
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

type Locker = Omit<Act, 'caller'>;
type Locked = { academyId: string };

/** Locks all of the routes if one of them meets the condition, and otherwise none. */
const lockRoutesIf = (
  routeIds: Given<readonly string[]>,
  mayLock: Expression<boolean>,
): RawBuilder<Locked> => sql`
  select academy_id from route
  where id = any(${routeIds}) and exists (select from route where id = any(${routeIds}) and ${mayLock})
  order by id for no key update`;

const lockOwnRoutes = compiledOnce<
  Pick<Staff, 'id' | 'role'> & { routeIds: readonly string[]; today: Day },
  Locked
>((_, { id, role, routeIds, today }) => lockRoutesIf(routeIds, withinReach({ id, role }, today)));

/** Gives the routes whose boards show one of them. A `union all` runs its parts in order. */
const lockVansThenChildren = compiledOnce<Required<Scope> & { today: Day }, { routeId: string }>(
  (_, { routeIds, vehicleIds, studentIds, today }) => sql`
    with van as materialized (
      select vehicle_id, pg_advisory_xact_lock(hashtextextended(current_academy() || ' ' || vehicle_id, 0))
      from (${vehiclesOf(routeIds, today)} union select unnest(${vehicleIds}::uuid[]) order by 1) vans
    )
    select unnest(array(
      select id from route
      where vehicle_id = van.vehicle_id and deleted_at is null
        and timetable_id = any(array(select timetable_id from route where id = any(${routeIds})))
      union all
      select route_id from run_exception where day = ${today} and vehicle_id = van.vehicle_id
    )) as route_id from van
    union all
    select unnest(array(
      select route_id from ride where student_id = child.id
      union all
      select route_id from day_exception
      where student_id = child.id and to_day = ${today} and kind = 'other_ride'
    ))
    from (select id from student where id = any(${studentIds}) order by id for no key update) child`,
);

/**
 * Everything that changes a run takes these locks first, and reads only afterwards: the routes,
 * then their vans, which runs share, then the children, whose standing spans routes. Each kind is
 * taken by id, so that two vans cannot deadlock. After the commit, every board that shows one of
 * them hears of the change.
 */
async function lockInOrder(
  { db, services, now, batchId, holdsLocks }: Locker,
  { routeIds, studentIds = [], vehicleIds = [] }: Scope,
  lockRoutes: () => Promise<Locked[]>,
): Promise<void> {
  if (holdsLocks) {
    // Only the right to the routes remains to be checked.
    found((await lockRoutes())[0]);
    return;
  }

  const [locked, showing] = await inOrder(lockRoutes, () =>
    lockVansThenChildren(db, { routeIds, studentIds, vehicleIds, today: seoulDay(now) }),
  );
  const { academyId } = found(locked[0]);
  const changed = new Set([...routeIds, ...showing.map(({ routeId }) => routeId)]);
  afterCommit(db, () => {
    for (const routeId of changed) {
      const indirect = routeIds.includes(routeId) ? undefined : true;
      services.changes.announce({ academyId, routeId, kind: 'run', indirect, batchId });
    }
  });
}

/** Locks runs, provided that one of their routes meets the condition. */
export function lockRuns(
  locker: Locker,
  scope: Scope,
  mayLock = sql<boolean>`true`,
): Promise<void> {
  return lockInOrder(locker, scope, async () => {
    const { rows } = await lockRoutesIf(scope.routeIds, mayLock).execute(locker.db);
    return rows;
  });
}

/** Locks runs for a member of staff, who must have one of the routes within reach. */
export function lockOwnRuns(act: Act, scope: Scope): Promise<void> {
  const { id, role } = act.caller;
  const asked = { id, role, routeIds: scope.routeIds, today: seoulDay(act.now) };
  return lockInOrder(act, scope, () => lockOwnRoutes(act.db, asked));
}

/** For a change to one child's day that touches no trip. */
export async function lockChild(db: Db, id: string): Promise<void> {
  await db.selectFrom('student').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
