import { ApiError, found } from '@pickup/core/api-error';
import {
  createException,
  deleteException,
  listExceptions,
  type NewException,
} from '@pickup/core/contract/exceptions';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { createAbsences } from '@pickup/core/contract/student-batches';
import { routesListing } from '@pickup/core/runs/board';
import type { ChildFacts } from '@pickup/core/runs/rider';
import { seoulDay } from '@pickup/core/seoul-time';
import { expectationOf, planRun } from '@pickup/core/timetable/plan';
import { findVisit } from '@pickup/core/timetable/visits';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { routesInReach } from '../../access/route-reach.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import type { Feature } from '../../http/feature.ts';
import {
  loadCalendar,
  recordException,
  removeException,
  selectRoutes,
  type ExceptionDraft,
} from '../timetable/index.ts';
import { perform, type Act } from './act.ts';
import { loadChildren } from './load-children.ts';
import { lockChild } from './locks.ts';
import { commitSend } from './taps/commit-send.ts';
import { withdraw } from './taps/withdraw.ts';
import { tellOfUndoing } from './tell-guardians.ts';

type Input<Kind> = Extract<NewException, { kind: Kind }>;

const NO_RIDE = {
  visitId: null,
  stopName: null,
  direction: null,
  insteadOfRouteId: null,
  carried: false,
};

export function announceException(
  { db, services, caller }: Act,
  { kind, routeId }: DayException,
): void {
  const { academyId } = caller;
  // Another ride also changes the board that the child leaves, and that of any ride it replaces.
  const change = routeId && kind !== 'other_ride' ? { academyId, routeId } : { academyId };
  afterCommit(db, () => services.changes.announce(change));
}

/** A no-show is a tap. Saying it again gives the first. */
async function recordNoShow(
  act: Act,
  { studentId, routeId, note }: Input<'no_show'>,
): Promise<DayException> {
  const { skipped } = await commitSend(act, {
    type: 'no_show',
    localId: newId(),
    routeId,
    studentIds: [studentId],
    ageMs: 0,
    reason: note || undefined,
  });
  const refusal = skipped[0]?.reason ?? 'not_waiting';
  if (refusal !== 'not_waiting') throw new ApiError(refusal);
  const latest = await act.db
    .selectFrom('standingException')
    .selectAll()
    .where((row) => row.and({ kind: 'no_show', studentId, routeId }))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!latest || seoulDay(latest.createdAt) !== seoulDay(act.now)) throw new ApiError(refusal);
  return latest;
}

async function otherRideDraft(
  db: Db,
  child: ChildFacts,
  input: Input<'other_ride'>,
): Promise<ExceptionDraft> {
  const { day, insteadOfRouteId, ...ride } = input;
  if (insteadOfRouteId) found(child.rides.find(({ routeId }) => routeId === insteadOfRouteId));
  const [calendar, route, usualRoute] = await Promise.all([
    loadCalendar(db, day),
    selectRoutes(db).where('id', '=', ride.routeId).executeTakeFirst().then(found),
    selectRoutes(db)
      .where('id', '=', insteadOfRouteId ?? ride.routeId)
      .executeTakeFirst()
      .then(found),
  ]);
  const usual = expectationOf(
    { rides: child.rides, exceptions: [] },
    planRun(usualRoute, calendar),
  );
  const sameRoute = usualRoute.id === route.id;
  const direction =
    ride.direction ?? (sameRoute ? usual.direction : (route.direction ?? usual.direction));
  const sameName = route.visits.filter(({ stopName }) => stopName === ride.stopName);
  return {
    ...ride,
    direction,
    visitId: findVisit(sameName, ride, direction)?.id ?? null,
    fromDay: day,
    toDay: day,
    insteadOfRouteId: sameRoute ? null : insteadOfRouteId,
    carried: false,
  };
}

export async function record(act: Act, input: NewException): Promise<DayException> {
  if (input.kind === 'no_show') return recordNoShow(act, input);
  const { db, caller, now } = act;
  const today = seoulDay(now);
  if (!input.routeId && caller.role !== 'admin') throw new ApiError('admin_only');
  const [, { children }] = await inOrder(
    () => lockChild(db, input.studentId),
    () => loadChildren(db, [input.studentId], today),
  );
  const child = found(children[0]);
  if (caller.role !== 'admin') {
    // A child who is only a guest today must not become this crew's on other days.
    const needsOwnChild = input.kind === 'other_ride' && input.day > today;
    const routeIds = needsOwnChild
      ? child.rides.map(({ routeId }) => routeId)
      : [...routesListing(child)];
    found((await routesInReach(db, caller, today, routeIds))[0]);
  }
  const draft =
    input.kind === 'other_ride' ? await otherRideDraft(db, child, input) : { ...NO_RIDE, ...input };
  const exception = await recordException(db, caller, draft, now);
  announceException(act, exception);
  return exception;
}

/**
 * Undoing a change gives the child back their usual route. If another change has put them on that
 * loop the other way, it must go too, or they would be left with no ride home.
 */
async function changeInTheWayOf(db: Db, undone: DayException): Promise<{ id: string } | undefined> {
  const { studentId, toDay, insteadOfRouteId, direction, carried } = undone;
  if (!insteadOfRouteId || carried) return undefined;
  return db
    .selectFrom('dayException')
    .select('id')
    .where((row) => row.and({ studentId, toDay, routeId: insteadOfRouteId, carried: false }))
    .where('insteadOfRouteId', 'is not', null)
    .where('direction', 'is distinct from', direction)
    .executeTakeFirst();
}

export async function undo(act: Act, id: string): Promise<void> {
  const { db, caller, now } = act;
  const removed = await removeException(db, caller, seoulDay(now), id);
  if (removed) {
    announceException(act, removed);
    const inTheWay = await changeInTheWayOf(db, removed);
    if (inTheWay) await undo(act, inTheWay.id);
    await tellOfUndoing(act, removed);
    return;
  }
  const noShow = await db
    .selectFrom('standingException')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  await withdraw(act, found(noShow).id);
}

export const serveExceptions: Feature = (api, services) => {
  api.serve(listExceptions, ({ today, inAcademy }) =>
    inAcademy((db) =>
      db
        .selectFrom('standingException')
        .selectAll()
        .where('toDay', '>=', today)
        .where(sql<boolean>`(select deleted_at is null from student where id = student_id)`)
        .orderBy('fromDay')
        .orderBy('createdAt')
        .execute(),
    ),
  );

  api.serve(createException, (call) => perform(services, call, (act) => record(act, call.body)));

  api.serve(createAbsences, (call) =>
    perform(services, call, async (act) => {
      const { studentIds, fromDay, toDay, note } = call.body;
      for (const studentId of studentIds) {
        await record(act, { kind: 'absence', studentId, routeId: null, fromDay, toDay, note });
      }
    }),
  );

  api.serve(deleteException, (call) => perform(services, call, (act) => undo(act, call.params.id)));
};
