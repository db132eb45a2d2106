import { ApiError } from '@pickup/core/api-error';
import type { AbsenceChange } from '@pickup/core/contract/guardian-link';
import type { RideDay } from '@pickup/core/contract/link-view';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { koreanDay } from '@pickup/core/families/korean-day';
import { rideDays, type ComingDays } from '@pickup/core/families/ride-days';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { afterCommit, type Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import { queueMessages } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import { lockChild } from '../runs/index.ts';
import {
  calendarSelects,
  recordAbsences,
  selectRides,
  selectRoutes,
  undoGuardianAbsences,
} from '../timetable/index.ts';
import type { Link } from './open-link.ts';

/** For one child. Each change sends messages, which the academy pays for. */
const CHANGES_PER_DAY = 10;

async function loadComingDays(db: Db, studentId: string, today: Day): Promise<ComingDays> {
  const { closures, ...child } = await readTogether(db, {
    timetables: calendarSelects(today).timetables,
    rides: selectRides(sql`student_id = ${studentId}`),
    exceptions: sql<DayException>`
      select * from day_exception where student_id = ${studentId} and to_day >= ${today}
      order by created_at`,
    closures: sql<{ day: Day }>`select day from closure_day where day >= ${today}`,
  });
  const routeIds = [...child.rides, ...child.exceptions].flatMap(({ routeId }) => routeId ?? []);
  const routes = await selectRoutes(db)
    .where(sql<boolean>`id = any(${routeIds})`)
    .execute();
  return { ...child, routes, closureDays: closures.map(({ day }) => day) };
}

export const loadRideDays = async (db: Db, link: Link, today: Day): Promise<RideDay[]> =>
  rideDays(await loadComingDays(db, link.studentId, today), today);

function loadGuardians(
  db: Db,
  studentId: string,
  today: Day,
): Promise<{ id: string; phone: string; confirmedToday: number }[]> {
  const confirmedToday = sql<number>`(
    select count(*) from message
    where day = ${today} and route_id is null and guardian_id = guardian.id
      and type in ('absence', 'absence_undone'))`;
  return db
    .selectFrom('guardian')
    .select(['id', 'phone', confirmedToday.as('confirmedToday')])
    .where('studentId', '=', studentId)
    .where('removedAt', 'is', null)
    .execute();
}

/** Records or undoes a guardian's "not riding". Saying the same again changes and sends nothing. */
export async function changeAbsence(
  db: Db,
  services: Services,
  link: Link,
  { days, absent }: AbsenceChange,
): Promise<void> {
  const { academyId, studentId, guardianName } = link;
  const now = services.now();
  const today = seoulDay(now);
  // Two guardians may speak at once.
  await lockChild(db, studentId);
  const [comingDays, guardians] = await Promise.all([
    loadComingDays(db, studentId, today),
    loadGuardians(db, studentId, today),
  ]);

  const asked = rideDays(comingDays, today).filter(({ day }) => days.includes(day));
  if (asked.length < new Set(days).size) throw new ApiError('not_a_ride_day');
  const changed = asked
    .filter(({ state }) => state === (absent ? 'riding' : 'absent'))
    .map(({ day }) => day);
  if (changed.length === 0) return;
  const limit = CHANGES_PER_DAY * services.settings.RATE_LIMIT_FACTOR;
  if (guardians.some(({ confirmedToday }) => confirmedToday >= limit)) {
    throw new ApiError('too_many_absence_changes');
  }

  await Promise.all([
    absent ? recordAbsences(db, link, changed, now) : undoGuardianAbsences(db, studentId, changed),
    queueMessages(
      db,
      services,
      guardians.map(({ id, phone }) => ({
        academyId,
        studentId,
        guardianId: id,
        recipient: phone,
        occurredAt: now,
        type: absent ? 'absence' : 'absence_undone',
        variables: {
          academy: link.academyName,
          student: link.studentName,
          guardian: guardianName,
          days: changed.map(koreanDay).join(', '),
        },
      })),
    ),
  ]);

  for (const { id: routeId } of comingDays.routes) {
    afterCommit(db, () => services.changes.announce({ academyId, routeId }));
  }
}
