import {
  changedGuardians,
  changesDetails,
  changesRides,
  type StudentChange,
} from '@pickup/core/roster/student-record';
import { initialsOf } from '@pickup/core/search';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { inOrder } from '../../../db/in-order.ts';
import {
  beginRevision,
  finishRevision,
  reviseRides,
  type Revision,
} from '../../timetable/index.ts';
import { recordLinkConsent, type Author } from '../link-consent.ts';
import { inBatches } from './in-slices.ts';

async function writeStudentsAndGuardians(
  db: Db,
  changes: readonly StudentChange[],
  author: Author,
): Promise<void> {
  const students = changes
    .filter(({ before }) => !before)
    .map(({ after: { id, name, grade, note } }) => ({
      id,
      name,
      grade,
      note,
      initials: initialsOf(name),
    }));
  const guardians = changes.flatMap((change) =>
    changedGuardians(change).map((guardian) => ({
      ...guardian,
      student: change.after.id,
      place: change.after.guardians.indexOf(guardian),
      removedAt: guardian.removed ? author.at : null,
    })),
  );
  const consented = new Set(
    changes
      .flatMap(({ before }) => before?.guardians ?? [])
      .flatMap((it) => (it.linkConsent ? it.id : [])),
  );
  const turningTo = (consent: boolean): string[] =>
    guardians.flatMap(({ id, linkConsent }) =>
      linkConsent === consent && consented.has(id) !== consent ? id : [],
    );

  const addStudents = sql`
    insert into student (id, name, name_initials, grade, note)
    select * from json_to_recordset(${JSON.stringify(students)})
      as (id uuid, name text, initials text, grade text, note text)`;
  const saveGuardians = sql`
    insert into guardian (id, student_id, position, name, phone, muted_types, link_consent_withdrawn, removed_at)
    select * from json_to_recordset(${JSON.stringify(guardians)}) as (
      id uuid, student uuid, place smallint, name text, phone text, "mutedTypes" text[],
      "linkConsentWithdrawn" boolean, "removedAt" timestamptz)
    on conflict (id) do update set name = excluded.name, muted_types = excluded.muted_types,
      link_consent_withdrawn = excluded.link_consent_withdrawn, removed_at = excluded.removed_at`;

  // A consent that an undo takes back was not withdrawn by anyone, so its guardian is saved afterwards.
  await recordLinkConsent(db, turningTo(false), false, author);
  await inOrder(
    () => addStudents.execute(db),
    () => saveGuardians.execute(db),
  );
  await recordLinkConsent(db, turningTo(true), true, author);
}

const writeRides = (
  db: Db,
  changes: readonly StudentChange[],
  revision: Revision,
  now: Date,
): Promise<void> =>
  inBatches(db, changes, (batch) => {
    const moved = batch.filter(changesRides).map(({ after }) => after);
    return reviseRides(db, revision, moved, now);
  });

async function writeDetails(db: Db, changes: readonly StudentChange[]): Promise<void> {
  const changed = changes.flatMap((change) =>
    change.before && changesDetails(change) ? change.after : [],
  );
  const ids = changed.map(({ id }) => id);
  const details = JSON.stringify(
    Object.fromEntries(changed.map(({ id, grade, note }) => [id, { grade, note }])),
  );
  // In the order in which a send locks them, or the two could deadlock.
  await sql`select from student where id = any(${ids}) order by id for no key update`.execute(db);
  await sql`
    update student set deleted_at = null, (grade, note) = (
      select * from jsonb_to_record(${details}::jsonb -> id::text) as (grade text, note text))
    where id = any(${ids})`.execute(db);
}

/**
 * Writes an import or its undoing. What sends would wait for comes last. Hold the roster's lock.
 * `beside` needs only the students. It runs beside the rides, so that PostgreSQL works on the one
 * while this process prepares the other.
 */
export async function writeChanges(
  db: Db,
  changes: readonly StudentChange[],
  revision: Revision | null,
  author: Author,
  beside?: () => Promise<void>,
): Promise<void> {
  await Promise.all([
    revision && beginRevision(db, revision, author.at),
    inBatches(db, changes, (batch) => writeStudentsAndGuardians(db, batch, author)),
  ]);
  await Promise.all([revision && writeRides(db, changes, revision, author.at), beside?.()]);
  if (revision) await finishRevision(db, revision, author.at);
  await writeDetails(db, changes);
}
