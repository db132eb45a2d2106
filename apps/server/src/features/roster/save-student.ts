import { ApiError, found } from '@pickup/core/api-error';
import type { StudentChange, StudentInput } from '@pickup/core/contract/students';
import { replacementNumbers } from '@pickup/core/roster/replacement-numbers';
import { initialsOf } from '@pickup/core/search';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql, type Insertable, type Updateable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Tables } from '../../db/tables.ts';
import {
  changeRides,
  removeExceptionsOf,
  shelveRidesOf,
  withKnownDetails,
} from '../timetable/index.ts';
import { recordLinkConsent, type Author } from './link-consent.ts';
import { loadWholeStudents } from './load-students.ts';
import { loadMutedByDefault } from './mute-notices.ts';
import { refuseStaleStudent } from './stale-saves.ts';

const columnsOf = ({
  name,
  grade,
  note,
  handoverTo,
}: StudentInput): Insertable<Tables['student']> => ({
  name,
  nameInitials: initialsOf(name),
  grade,
  note,
  handoverTo,
});

/** A number that goes takes its guardian with it, so a link sent to a wrong number dies. */
async function setGuardians(
  db: Db,
  studentId: string,
  { guardians }: StudentInput,
  author: Author,
): Promise<void> {
  const mutedByDefault = await loadMutedByDefault(db);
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
    const mutedTypes = guardian.mutedTypes ?? known?.mutedTypes ?? mutedByDefault;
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

async function setGuardiansAndRides(
  db: Db,
  id: string,
  input: StudentInput,
  author: Author,
): Promise<void> {
  await setGuardians(db, id, input, author);
  const { day, fromDay, rides } = input;
  await changeRides(db, { today: seoulDay(author.at), day, fromDay }, [{ id, rides }]);
}

export async function addStudent(db: Db, input: StudentInput, author: Author): Promise<string> {
  const id = newId();
  await lockRoster(db);
  await db
    .insertInto('student')
    .values({ id, ...columnsOf(input) })
    .execute();
  await setGuardiansAndRides(db, id, input, author);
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
  const students = await loadWholeStudents(db, input.day ?? seoulDay(author.at), [id]);
  const student = found(students.find(({ deleted }) => !deleted));
  refuseStaleStudent(student, input);
  await changeStudent(db, id, columnsOf(input));
  const rides = input.rides.map((ride) => withKnownDetails(ride, student.rides));
  await setGuardiansAndRides(db, id, { ...input, rides }, author);
}

/** The row stays for its past notices, until it is anonymised. */
export async function removeStudent(db: Db, id: string, now: Date): Promise<void> {
  await lockRoster(db);
  await changeStudent(db, id, { deletedAt: now });
  const [aboard] = await Promise.all([
    db
      .selectFrom('tripStudent')
      .select('tripId')
      .where('studentId', '=', id)
      .where('status', '=', sql.lit('aboard'))
      .executeTakeFirst(),
    shelveRidesOf(db, id),
    removeExceptionsOf(db, id),
  ]);
  if (aboard) throw new ApiError('student_aboard');
}
