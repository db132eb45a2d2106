import { found } from '@pickup/core/api-error';
import { Student } from '@pickup/core/contract/roster-entities';
import {
  createStudent,
  deleteStudent,
  getStudent,
  listDeletedStudents,
  listStudents,
  setLinkConsent,
  updateStudent,
  type StudentOnDay,
} from '@pickup/core/contract/students';
import type { Versioned } from '@pickup/core/contract/version';
import type { Day } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Feature } from '../../http/feature.ts';
import { withVersion } from '../../http/version.ts';
import { recordLinkConsent, requireGuardians } from './link-consent.ts';
import { loadDeletedStudents, loadStudents } from './load-students.ts';
import { addStudent, removeStudent, saveStudent } from './save-student.ts';
import { refuseStaleConsents } from './stale-saves.ts';

async function showStudent(
  db: Db,
  caller: Staff,
  today: Day,
  id: string,
  day?: Day,
): Promise<Versioned<StudentOnDay>> {
  const [student] = await loadStudents(db, caller, today, id, day);
  return withVersion(Student, found(student));
}

export const students: Feature = (api) => {
  api.serve(listStudents, async ({ query, caller, today, inAcademy }) => {
    const listed = await inAcademy(
      (db) => loadStudents(db, caller, today, undefined, query.day || today),
      'snapshot',
    );
    return listed.map((student) => withVersion(Student, student));
  });

  api.serve(listDeletedStudents, ({ today, inAcademy }) =>
    inAcademy((db) => loadDeletedStudents(db, today), 'snapshot'),
  );

  api.serve(getStudent, ({ params, query, caller, today, inAcademy }) =>
    inAcademy((db) => showStudent(db, caller, today, params.id, query.day || today), 'snapshot'),
  );

  api.serve(createStudent, ({ body, caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const id = await addStudent(db, body, { actor: caller, at: now });
      return showStudent(db, caller, today, id, body.day);
    }),
  );

  api.serve(updateStudent, ({ params: { id }, body, caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      await saveStudent(db, id, body, { actor: caller, at: now });
      return showStudent(db, caller, today, id, body.day);
    }),
  );

  api.serve(deleteStudent, ({ params, now, inAcademy }) =>
    inAcademy((db) => removeStudent(db, params.id, now)),
  );

  api.serve(
    setLinkConsent,
    ({ body: { guardianIds, granted, versions }, caller, now, today, inAcademy }) =>
      inAcademy(async (db) => {
        await lockRoster(db);
        if (versions) await refuseStaleConsents(db, today, guardianIds, new Set(versions));
        await requireGuardians(db, guardianIds);
        const changed = await recordLinkConsent(db, guardianIds, granted, {
          actor: caller,
          at: now,
        });
        return { changed };
      }),
  );
};
