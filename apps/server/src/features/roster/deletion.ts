import { ApiError, found } from '@pickup/core/api-error';
import { restoreStudent } from '@pickup/core/contract/restoration';
import { Student } from '@pickup/core/contract/roster-entities';
import { deleteStudents } from '@pickup/core/contract/student-batches';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { withVersion } from '../../http/version.ts';
import { restoreRidesOf } from '../timetable/index.ts';
import { loadStudents } from './load-students.ts';
import { removeStudent } from './save-student.ts';

/** A child who has been added again would be expected twice, and their guardians told twice. */
async function refuseDouble(db: Db, id: string, name: string): Promise<void> {
  const { rows } = await sql`
    select from student join guardian on student_id = student.id
    where student.name = ${name} and deleted_at is null and removed_at is null
      and phone in (select phone from guardian where student_id = ${id})`.execute(db);
  if (rows.length > 0) throw new ApiError('student_exists');
}

/** Guardians are not touched, so a removal or a withdrawn consent stands. A repeat changes nothing. */
export async function restore(db: Db, id: string, today: Day): Promise<void> {
  await lockRoster(db);
  const student = await db
    .selectFrom('student')
    .select(['name', 'deletedAt'])
    .where('id', '=', id)
    .where('anonymisedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst()
    .then(found);
  if (!student.deletedAt) return;
  await refuseDouble(db, id, student.name);
  await db.updateTable('student').set({ deletedAt: null }).where('id', '=', id).execute();
  await restoreRidesOf(db, id, today);
}

export function serveDeletion(api: Api): void {
  api.serve(deleteStudents, ({ body, now, inAcademy }) =>
    inAcademy(async (db) => {
      for (const id of body.studentIds) await removeStudent(db, id, now);
    }),
  );

  api.serve(restoreStudent, ({ params: { id }, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      await restore(db, id, today);
      const [student] = await loadStudents(db, caller, today, id);
      return withVersion(Student, found(student));
    }),
  );
}
