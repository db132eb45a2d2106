import { ApiError } from '@pickup/core/api-error';
import type { AbsenceChange } from '@pickup/core/contract/guardian-link';
import type { RideDay } from '@pickup/core/contract/link-view';
import { koreanDay } from '@pickup/core/guardian/korean-day';
import { rideDays, type Timetable } from '@pickup/core/guardian/ride-days';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { afterCommit, type Db } from '../../db/database.ts';
import { queueMessages } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import type { Link } from './open-link.ts';

/** For one child. Each change sends messages, which the academy pays for. */
const CHANGES_PER_DAY = 10;

async function loadTimetable(db: Db, studentId: string, today: Day): Promise<Timetable> {
  const [rides, exceptions, closures] = await Promise.all([
    db
      .selectFrom('ride')
      .innerJoin('route', 'route.id', 'ride.routeId')
      .select(['routeId', 'stopName', 'weekdays'])
      .where('studentId', '=', studentId)
      .where('active', '=', true)
      .where('deletedAt', 'is', null)
      .execute(),
    db
      .selectFrom('dayException')
      .selectAll()
      .where('studentId', '=', studentId)
      .where('toDay', '>=', today)
      .execute(),
    db.selectFrom('closureDay').select('day').where('day', '>=', today).execute(),
  ]);
  return { rides, exceptions, closureDays: closures.map(({ day }) => day) };
}

export const loadRideDays = async (db: Db, link: Link, today: Day): Promise<RideDay[]> =>
  rideDays(await loadTimetable(db, link.studentId, today), today);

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
  const [, timetable, guardians] = await Promise.all([
    // Two guardians may speak at once.
    db.selectFrom('student').select('id').where('id', '=', studentId).forNoKeyUpdate().execute(),
    loadTimetable(db, studentId, today),
    loadGuardians(db, studentId, today),
  ]);

  const asked = rideDays(timetable, today).filter(({ day }) => days.includes(day));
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
    absent ? recordAbsences(db, link, changed, now) : undoAbsences(db, link, changed),
    queueMessages(
      db,
      services,
      guardians.map(({ id, phone }) => ({
        ...{ academyId, studentId, guardianId: id, recipient: phone, occurredAt: now },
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

  const routeIds = [...timetable.rides, ...timetable.exceptions].flatMap((it) => it.routeId ?? []);
  for (const routeId of new Set(routeIds)) {
    afterCommit(db, () => services.changes.announce({ academyId, routeId }));
  }
}

/** One row for each day, so that each can be undone alone. */
async function recordAbsences(db: Db, link: Link, days: Day[], now: Date): Promise<void> {
  const word = { kind: 'absence', source: 'guardian', createdByName: link.guardianName } as const;
  const rows = days.map((day) => ({
    ...word,
    studentId: link.studentId,
    fromDay: day,
    toDay: day,
    createdAt: now,
  }));
  await db.insertInto('dayException').values(rows).execute();
}

async function undoAbsences(db: Db, link: Link, days: Day[]): Promise<void> {
  await db
    .deleteFrom('dayException')
    .where('studentId', '=', link.studentId)
    .where('source', '=', 'guardian')
    .where(sql<boolean>`to_day = any(${days})`)
    .execute();
}
