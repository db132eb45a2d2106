import { ApiError, found } from '@pickup/core/api-error';
import type { StudentChange, StudentInput } from '@pickup/core/contract/students';
import { replacementNumbers } from '@pickup/core/roster/replacement-numbers';
import { initialsOf } from '@pickup/core/search';
import { sql, type Updateable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Tables } from '../../db/tables/index.ts';
import { addStops } from '../routes/index.ts';
import { recordLinkConsent, type Author } from './link-consent.ts';
import { refuseStaleStudent } from './stale-saves.ts';

const columnsOf = ({
  name,
  grade,
}: StudentInput): Record<'name' | 'nameInitials' | 'grade', string> => ({
  name,
  nameInitials: initialsOf(name),
  grade,
});

/** Checks that the routes exist, and gives them any new stop. */
async function prepareRoutes(db: Db, { rides }: StudentInput): Promise<void> {
  const routes = await db.selectFrom('route').select('id').where('deletedAt', 'is', null).execute();
  for (const { routeId } of rides) found(routes.find(({ id }) => id === routeId));
  await addStops(db, rides);
}

async function setRides(db: Db, studentId: string, { rides }: StudentInput): Promise<void> {
  await db.deleteFrom('ride').where('studentId', '=', studentId).execute();
  if (rides.length === 0) return;
  await db
    .insertInto('ride')
    .values(rides.map((ride) => ({ ...ride, studentId })))
    .execute();
}

/** A number that goes takes its guardian with it, so a link sent to a wrong number dies. */
async function setGuardians(
  db: Db,
  studentId: string,
  { guardians }: StudentInput,
  author: Author,
): Promise<void> {
  const before = await db
    .updateTable('guardian')
    .set({ removedAt: author.at })
    .where('studentId', '=', studentId)
    .where('removedAt', 'is', null)
    .returning(['id', 'phone', 'mutedTypes'])
    .execute();
  const replacements = replacementNumbers(
    before.map(({ phone }) => phone),
    guardians.map(({ phone }) => phone),
  );
  const after = guardians.map((guardian, position) => {
    const known = before.find(({ phone }) => phone === guardian.phone);
    const mutedTypes = guardian.mutedTypes ?? known?.mutedTypes ?? [];
    const linkConsent = replacements.includes(guardian.phone) ? false : guardian.linkConsent;
    return { ...guardian, id: known?.id ?? newId(), studentId, position, mutedTypes, linkConsent };
  });
  await db
    .insertInto('guardian')
    .values(after.map(({ linkConsent, ...columns }) => columns))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((row) => ({
        name: row.ref('excluded.name'),
        position: row.ref('excluded.position'),
        mutedTypes: row.ref('excluded.mutedTypes'),
        removedAt: null,
      })),
    )
    .execute();
  for (const granted of [true, false]) {
    const ids = after.filter(({ linkConsent }) => linkConsent === granted).map(({ id }) => id);
    await recordLinkConsent(db, ids, granted, author);
  }
}

export async function addStudent(db: Db, input: StudentInput, author: Author): Promise<string> {
  const id = newId();
  await lockRoster(db);
  await prepareRoutes(db, input);
  await db
    .insertInto('student')
    .values({ id, ...columnsOf(input) })
    .execute();
  await Promise.all([setGuardians(db, id, input, author), setRides(db, id, input)]);
  return id;
}

/** Takes the row lock that a send takes, so it waits for any send about this child. */
async function changeStudent(
  db: Db,
  id: string,
  change: Updateable<Tables['student']>,
): Promise<void> {
  const update = db.updateTable('student').set(change).where('id', '=', id);
  found(await update.where('deletedAt', 'is', null).returning('id').executeTakeFirst());
}

export async function saveStudent(
  db: Db,
  id: string,
  input: StudentChange,
  author: Author,
): Promise<void> {
  await lockRoster(db);
  await refuseStaleStudent(db, id, input);
  await prepareRoutes(db, input);
  await changeStudent(db, id, columnsOf(input));
  await Promise.all([setGuardians(db, id, input, author), setRides(db, id, input)]);
}

/** The row stays for its past notices, until it is anonymised. */
export async function removeStudent(db: Db, id: string, now: Date): Promise<void> {
  await lockRoster(db);
  await changeStudent(db, id, { deletedAt: now });
  const [seat] = await Promise.all([
    db
      .selectFrom('tripStudent')
      .select('tripId')
      .where('studentId', '=', id)
      .where('status', '=', sql.lit('aboard'))
      .executeTakeFirst(),
    db.deleteFrom('ride').where('studentId', '=', id).execute(),
    db.deleteFrom('dayException').where('studentId', '=', id).execute(),
  ]);
  if (seat) throw new ApiError('student_aboard');
}
