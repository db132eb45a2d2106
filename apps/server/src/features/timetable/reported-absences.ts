import type { Day } from '@pickup/core/seoul-time';
import type { Guardianship } from '../../access/family.ts';
import type { Db } from '../../db/database.ts';

/** One day's ride on a route or, with no route, all of that day's. */
export interface AbsenceScope {
  day: Day;
  routeId: string | null;
}

/** A guardian's word, in one row for each day, so that each can be undone alone. */
export async function recordAbsences(
  db: Db,
  { studentId, guardianId, guardianName }: Guardianship,
  scopes: readonly AbsenceScope[],
  { note, now }: { note: string; now: Date },
): Promise<void> {
  const rows = scopes.map(({ day, routeId }) => ({
    kind: 'absence' as const,
    source: 'guardian' as const,
    studentId,
    guardianId,
    routeId,
    note,
    fromDay: day,
    toDay: day,
    createdByName: guardianName,
    createdAt: now,
  }));
  await db.insertInto('dayException').values(rows).execute();
}

/** Takes back what guardians have said of a day, except for the rides on these routes. */
export async function narrowAbsences(
  db: Db,
  studentId: string,
  day: Day,
  keptRouteIds: readonly string[],
): Promise<void> {
  const said = await db
    .deleteFrom('dayException')
    .where((row) => row.and({ studentId, source: 'guardian', toDay: day }))
    .returningAll()
    .execute();
  const kept = keptRouteIds.flatMap((routeId) => {
    const word = said.find((it) => (it.routeId ?? routeId) === routeId);
    return word ? { ...word, id: undefined, routeId } : [];
  });
  if (kept.length > 0) await db.insertInto('dayException').values(kept).execute();
}
