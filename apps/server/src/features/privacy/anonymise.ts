import { sql, type RawBuilder } from 'kysely';
import { recordAudit, type AuditEntry } from '../../audit/record.ts';
import type { Db } from '../../db/database.ts';
import { forgetImportedGuardians, forgetImportedStudents } from '../roster/index.ts';
import { forgetFormerRides, forgetStopsOf } from '../timetable/index.ts';

/** How Korean records write a withheld name. */
const NO_NAME = '○○○';

// No academy's query may rewrite an event, so all of this runs across academies and names its own.

/** Keeps what happened and when, and takes away all that says to whom. The students are deleted. */
export function anonymiseStudents(
  acrossAcademies: Db,
  academyId: string,
  studentIds: string[],
  by: Pick<AuditEntry, 'actor' | 'at'>,
): Promise<void> {
  return acrossAcademies.transaction().execute(async (db) => {
    const students = await db
      .updateTable('student')
      .set({
        name: NO_NAME,
        nameInitials: '',
        grade: '',
        note: '',
        handoverTo: null,
        anonymisedAt: by.at,
      })
      .where('academyId', '=', academyId)
      .where(sql<boolean>`id = any(${studentIds})`)
      .where('deletedAt', 'is not', null)
      .where('anonymisedAt', 'is', null)
      .returning('id')
      .execute();
    const erasedIds = students.map(({ id }) => id);
    const theirs = sql<boolean>`student_id = any(${erasedIds})`;
    // An alert to staff names whoever was aboard, or should have been.
    const aboutTheirVans = sql`type = 'staff_alert'
      and (trip_id in (select trip_id from event where ${theirs})
        or incident_id in (
          select id from incident where academy_id = ${academyId} and alert_ids && array(
            select id from alert where academy_id = ${academyId} and named_ids && ${erasedIds}::uuid[])))`;

    await forgetFormerRides(db, erasedIds);
    await forgetStopsOf(db, academyId, erasedIds);
    await forgetImportedStudents(db, erasedIds);
    await db
      .updateTable('event')
      .set({ stopName: '', visitId: null, reason: null, receivedBy: null })
      .where(theirs)
      .execute();
    await sql`
      update message
      set variables = jsonb_build_object('academy', variables -> 'academy', 'student', ${NO_NAME}::text)
      where academy_id = ${academyId} and (${theirs} or ${aboutTheirVans})`.execute(db);
    await anonymiseGuardians(db, academyId, theirs, by.at);
    for (const { id } of students) {
      await recordAudit(db, { action: 'erased', academyId, subjectId: id, ...by });
    }
  });
}

/** Call it in a transaction. */
export async function anonymiseGuardians(
  db: Db,
  academyId: string,
  which: RawBuilder<boolean>,
  now: Date,
): Promise<void> {
  const chosen = sql`academy_id = ${academyId} and ${which}`;
  await sql`
    delete from family_request
    where academy_id = ${academyId} and guardian_id in (select id from guardian where ${chosen})`.execute(
    db,
  );
  await forgetImportedGuardians(db, chosen);
  await sql`
    update day_exception set created_by_name = ${NO_NAME}
    where source = 'guardian'
      and (student_id, created_by_name) in (select student_id, name from guardian where ${chosen})`.execute(
    db,
  );
  await sql`
    with erased as (
      update guardian
      set name = ${NO_NAME}, phone = '', link_consent_at = null, removed_at = coalesce(removed_at, ${now})
      where ${chosen} returning id, student_id
    )
    update message
    set recipient = case when guardian_id in (select id from erased) then '' else recipient end,
      variables = variables - 'guardian'
    where academy_id = ${academyId} and student_id in (select student_id from erased)`.execute(db);
}
