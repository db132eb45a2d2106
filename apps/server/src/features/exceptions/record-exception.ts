import { ApiError, found } from '@pickup/core/api-error';
import type { NewException } from '@pickup/core/contract/exceptions';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { mayChange } from '@pickup/core/roster/exception-reach';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { selectRoutes } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import { loadRiders } from '../board/index.ts';
import { loadStudents } from '../roster/index.ts';

type Draft = Omit<DayException, 'id' | 'source' | 'createdByName' | 'createdAt'>;

function draftOf(input: NewException, today: Day): Draft {
  if (input.kind !== 'other_ride') {
    return { fromDay: today, toDay: today, stopName: null, insteadOfRouteId: null, ...input };
  }
  const { day, insteadOfRouteId, ...ride } = input;
  const anotherVan = insteadOfRouteId !== ride.routeId;
  return {
    ...ride,
    fromDay: day,
    toDay: day,
    insteadOfRouteId: anotherVan ? insteadOfRouteId : null,
  };
}

/** What the draft says again or overrules: a child cannot take one ride in two places. */
function supersededBy(draft: Draft): RawBuilder<boolean> {
  const { studentId, kind, fromDay, toDay, routeId, insteadOfRouteId, note } = draft;
  return sql`(student_id, kind, from_day, to_day) = (${studentId}, ${kind}, ${fromDay}, ${toDay})
    and source = 'staff' and (kind <> 'note' or note = ${note})
    and (route_id is not distinct from ${routeId}
      or coalesce(instead_of_route_id, route_id) = ${insteadOfRouteId ?? routeId})`;
}

export async function requireReach(
  db: Db,
  caller: Staff,
  today: Day,
  ...changed: Draft[]
): Promise<void> {
  const routes = await selectRoutes(db, caller, today).execute();
  if (!changed.every((exception) => mayChange(exception, caller.role, routes))) {
    throw new ApiError('not_found');
  }
}

export async function recordException(
  db: Db,
  caller: Staff,
  input: NewException,
  now: Date,
): Promise<DayException> {
  const today = seoulDay(now);
  const draft = draftOf(input, today);
  const { studentId, routeId, insteadOfRouteId } = draft;
  if (!routeId && caller.role !== 'admin') throw new ApiError('admin_only');

  // The lock that a send takes: a boarding and a no-show of one child cannot cross.
  await db
    .selectFrom('student')
    .select('id')
    .where('id', '=', studentId)
    .forNoKeyUpdate()
    .execute();
  const { rides } = found((await loadStudents(db, caller, today, studentId))[0]);
  if (insteadOfRouteId) found(rides.find((ride) => ride.routeId === insteadOfRouteId));
  const superseded = await db
    .deleteFrom('dayException')
    .where(supersededBy(draft))
    .returningAll()
    .execute();
  await requireReach(db, caller, today, draft, ...superseded);

  if (draft.toDay < today) throw new ApiError('day_passed');
  if (input.kind === 'no_show') {
    const [rider] = await loadRiders(db, [input.routeId], today, [studentId]);
    if (found(rider).status === 'aboard') throw new ApiError('already_aboard');
  }
  return db
    .insertInto('dayException')
    .values({ ...draft, createdByName: caller.name, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
