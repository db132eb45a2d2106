import { ApiError } from '@pickup/core/api-error';
import type { FamilyDay } from '@pickup/core/contract/family';
import { judgeAbsence, wordsFor, type PartOfDay } from '@pickup/core/families/absence';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Guardianship } from '../../access/family.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadChildsDays, lockChild, tellGuardians } from '../runs/index.ts';
import { narrowAbsences, recordAbsences, type AbsenceScope } from '../timetable/index.ts';

/** For one child. Each change sends messages, which the academy pays for. */
const CHANGES_PER_DAY = 10;

interface Report {
  /** Picks the days that are meant from those to come, or refuses. */
  pickDays: (days: FamilyDay[]) => FamilyDay[];
  routeId: string | null;
  absent: boolean;
  note: string;
}

async function limitChanges(db: Db, services: Services, child: Guardianship): Promise<void> {
  const { studentId, guardianId } = child;
  const confirmations = await db
    .selectFrom('message')
    .select('id')
    .where((row) => row.and({ studentId, guardianId, day: seoulDay(services.now()) }))
    .where('type', 'in', ['absence', 'absence_undone'])
    .execute();
  if (confirmations.length >= CHANGES_PER_DAY * services.settings.RATE_LIMIT_FACTOR) {
    throw new ApiError('too_many_absence_changes');
  }
}

const scopesOf = ({ day, rides, whole }: PartOfDay): AbsenceScope[] =>
  whole ? [{ day, routeId: null }] : rides.map(({ routeId }) => ({ day, routeId }));

function stillReported({ day, rides: undone }: PartOfDay, days: FamilyDay[]): string[] {
  const rides = days.find((it) => it.day === day)?.rides ?? [];
  return rides.filter((it) => it.reported && !undone.includes(it)).map(({ routeId }) => routeId);
}

/** Records or undoes a guardian's "not riding". Saying the same again changes and sends nothing. */
export async function changeAbsence(
  db: Db,
  services: Services,
  child: Guardianship,
  report: Report,
): Promise<{ late: boolean }> {
  const { academyId, studentId, guardianName } = child;
  const { absent, note } = report;
  const now = services.now();
  // Two guardians may speak at once, or one of them just as the child is tapped.
  await lockChild(db, studentId);
  const { days, routes } = await loadChildsDays(db, studentId, now);

  const { changes, news, late } = judgeAbsence(report.pickDays(days), report);
  if (changes.length === 0) {
    if (late) throw new ApiError('too_late_to_change');
    return { late };
  }
  await limitChanges(db, services, child);

  if (absent) {
    await recordAbsences(db, child, changes.flatMap(scopesOf), { note, now });
  } else {
    for (const part of changes) {
      await narrowAbsences(db, studentId, part.day, stillReported(part, days));
    }
  }
  if (news.length > 0) {
    const type = absent ? 'absence' : 'absence_undone';
    const details = { ...wordsFor(news, days), guardian: guardianName };
    await tellGuardians({ db, services, now }, studentId, type, details);
  }
  for (const { id: routeId } of routes) {
    afterCommit(db, () => services.changes.announce({ academyId, routeId }));
  }
  return { late };
}
