import { ApiError, found } from '@pickup/core/api-error';
import type { FamilyRequest, WaitingRequest } from '@pickup/core/contract/family-requests';
import type { Route, Visit } from '@pickup/core/contract/roster-entities';
import { koreanDay } from '@pickup/core/families/korean-day';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import {
  loadChildsDays,
  lockChild,
  moveToClass,
  recordRunException,
  tellGuardians,
  type Act,
} from '../runs/index.ts';
import { selectRoutes } from '../timetable/index.ts';

/** Guardians are shown no list of stops, so they type the name in their own way. */
function visitNamed(route: Route | undefined, typed: string): Visit | undefined {
  const plain = (name: string): string => name.replace(/\s/g, '').toLowerCase();
  return route?.visits.find(({ stopName }) => plain(stopName) === plain(typed));
}

export async function loadWaitingRequests(db: Db, today: Day): Promise<WaitingRequest[]> {
  const requests = await db
    .selectFrom('familyRequest')
    .innerJoin('student', 'student.id', 'familyRequest.studentId')
    .innerJoin('guardian', 'guardian.id', 'guardianId')
    .selectAll('familyRequest')
    .select(['student.name as studentName', 'guardian.name as guardianName'])
    .where('state', '=', sql.lit('waiting'))
    .where('day', '>=', today)
    .orderBy('day')
    .orderBy('familyRequest.createdAt')
    .execute();
  if (requests.length === 0) return [];
  const routes = await selectRoutes(db)
    .where(sql<boolean>`id = any(${requests.flatMap(({ routeId }) => routeId ?? [])})`)
    .execute();
  return requests.map((request) => {
    const route = routes.find(({ id }) => id === request.routeId);
    const offRoute = route !== undefined && !visitNamed(route, request.name);
    return { ...request, routeName: route?.name ?? null, offRoute };
  });
}

async function changePlan(act: Act, request: FamilyRequest): Promise<void> {
  const { studentId, day, routeId, classId, name, note } = request;
  if (classId) {
    await moveToClass(act, { studentId, day, classId });
    return;
  }
  const { days, routes } = await loadChildsDays(act.db, studentId, act.now);
  const ride = days.find((it) => it.day === day)?.rides.find((it) => it.routeId === routeId);
  if (ride?.standing !== 'waiting') throw new ApiError('request_outdated');
  const route = routes.find(({ id }) => id === routeId);
  // The ride may itself be a change of class, whose usual van must not expect the child again.
  const move = await act.db
    .selectFrom('dayException')
    .select('insteadOfRouteId')
    .where((row) => row.and({ studentId, kind: 'other_ride', toDay: day, routeId, carried: false }))
    .executeTakeFirst();
  await recordRunException(act, {
    kind: 'other_ride',
    studentId,
    day,
    note,
    routeId: ride.routeId,
    direction: ride.direction,
    stopName: visitNamed(route, name)?.stopName ?? name,
    visitId: null,
    insteadOfRouteId: move?.insteadOfRouteId ?? null,
  });
}

/** Giving the same answer again does nothing. */
export async function giveAnswer(act: Act, id: string, accepted: boolean): Promise<void> {
  const { db } = act;
  const stored = db.selectFrom('familyRequest').selectAll().where('id', '=', id);
  await lockChild(db, found(await stored.executeTakeFirst()).studentId);
  const request = found(await stored.forUpdate().executeTakeFirst());

  const state = accepted ? 'accepted' : 'refused';
  if (request.state === state) return;
  if (request.state !== 'waiting') throw new ApiError('request_answered');
  if (accepted) await changePlan(act, request);
  await db.updateTable('familyRequest').set({ state }).where('id', '=', id).execute();
  await tellGuardians(act, request.studentId, `request_${state}`, {
    days: koreanDay(request.day),
    wish: `${request.classId ? '수업' : '승하차 장소'} 변경(${request.name})`,
  });
}
