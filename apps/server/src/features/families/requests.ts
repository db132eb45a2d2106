import { ApiError, found } from '@pickup/core/api-error';
import type { FamilyDay } from '@pickup/core/contract/family';
import type { FamilyRequest, NewFamilyRequest } from '@pickup/core/contract/family-requests';
import type { Class } from '@pickup/core/contract/timetables';
import { seoulDay } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import type { Guardianship } from '../../access/family.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadChildsDays, lockChild, type ChildsDays } from '../runs/index.ts';

const WAITING_FOR_A_CHILD = 10;

type DatedClass = Class & { timetableId: string };

export const loadClasses = (db: Db): Promise<DatedClass[]> =>
  db.selectFrom('class').selectAll().orderBy('startTime').execute();

/** The day's classes that none of the child's rides serves. */
export function otherClassesOn(
  { day, closed, rides }: FamilyDay,
  { routes, timetables }: ChildsDays,
  classes: readonly DatedClass[],
): DatedClass[] {
  if (closed) return [];
  const ownIds = rides.map(({ routeId, direction }) => {
    const route = routes.find(({ id }) => id === routeId);
    return direction === 'to_academy' ? route?.bringsClassId : route?.takesHomeClassId;
  });
  const inForce = timetableOn(timetables, day);
  return classes.filter(
    ({ id, timetableId }) => timetableId === inForce?.id && !ownIds.includes(id),
  );
}

/** What is asked for, provided that the child's days allow it. */
async function subjectOf(
  db: Db,
  coming: ChildsDays,
  asked: NewFamilyRequest,
): Promise<Pick<FamilyRequest, 'routeId' | 'classId' | 'name'>> {
  const day = coming.days.find((it) => it.day === asked.day);
  if (!day) throw new ApiError('beyond_family_days');
  const rides = day.rides.filter((it) => asked.kind === 'class' || it.routeId === asked.routeId);
  if (rides.some(({ late }) => late)) throw new ApiError('too_late_to_change');

  if (asked.kind === 'stop') {
    if (rides[0]?.standing !== 'waiting') throw new ApiError('not_a_ride_day');
    return { routeId: asked.routeId, classId: null, name: asked.stopName };
  }
  const classes = otherClassesOn(day, coming, await loadClasses(db));
  const { name } = found(classes.find(({ id }) => id === asked.classId));
  return { routeId: null, classId: asked.classId, name };
}

export async function addRequest(
  db: Db,
  services: Services,
  { academyId, studentId, guardianId }: Guardianship,
  asked: NewFamilyRequest,
): Promise<FamilyRequest> {
  const now = services.now();
  const { day, note } = asked;
  await lockChild(db, studentId);
  const subject = await subjectOf(db, await loadChildsDays(db, studentId, now), asked);

  await db
    .deleteFrom('familyRequest')
    .where((row) => row.and({ studentId, day, state: 'waiting' }))
    .where('routeId', 'is not distinct from', subject.routeId)
    .execute();
  const waiting = await db
    .selectFrom('familyRequest')
    .select('id')
    .where((row) => row.and({ studentId, state: 'waiting' }))
    .where('day', '>=', seoulDay(now))
    .execute();
  if (waiting.length >= WAITING_FOR_A_CHILD) throw new ApiError('too_many_requests_waiting');

  afterCommit(db, () => services.changes.announce({ academyId }));
  return db
    .insertInto('familyRequest')
    .values({ ...subject, studentId, guardianId, day, note, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeRequest(
  db: Db,
  services: Services,
  { academyId, studentId }: Guardianship,
  id: string,
): Promise<void> {
  const removed = await db
    .deleteFrom('familyRequest')
    .where((row) => row.and({ id, studentId }))
    .returning('state')
    .executeTakeFirst();
  if (found(removed).state !== 'waiting') throw new ApiError('request_answered');
  afterCommit(db, () => services.changes.announce({ academyId }));
}
