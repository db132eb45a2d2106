import { found } from '@pickup/core/api-error';
import {
  createStudent,
  deleteStudent,
  getStudent,
  listDeletedStudents,
  listStudents,
  setLinkConsent,
  updateStudent,
} from '@pickup/core/contract/students';
import type { Feature } from '../../http/feature.ts';
import { recordLinkConsent, requireGuardians } from './link-consent.ts';
import { loadDeletedStudents, loadStudents } from './load-students.ts';
import { addStudent, removeStudent, saveStudent } from './save-student.ts';

export const students: Feature = (api) => {
  api.serve(listStudents, ({ caller, today, inAcademy }) =>
    inAcademy((db) => loadStudents(db, caller, today), 'snapshot'),
  );

  api.serve(listDeletedStudents, ({ inAcademy }) => inAcademy(loadDeletedStudents, 'snapshot'));

  api.serve(getStudent, async ({ params, caller, today, inAcademy }) => {
    const [student] = await inAcademy(
      (db) => loadStudents(db, caller, today, params.id),
      'snapshot',
    );
    return found(student);
  });

  api.serve(createStudent, ({ body, caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const id = await addStudent(db, body, { actor: caller, at: now });
      return found((await loadStudents(db, caller, today, id))[0]);
    }),
  );

  api.serve(updateStudent, ({ params: { id }, body, caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      await saveStudent(db, id, body, { actor: caller, at: now });
      return found((await loadStudents(db, caller, today, id))[0]);
    }),
  );

  api.serve(deleteStudent, ({ params, now, inAcademy }) =>
    inAcademy((db) => removeStudent(db, params.id, now)),
  );

  api.serve(setLinkConsent, ({ body: { guardianIds, granted }, caller, now, inAcademy }) =>
    inAcademy(async (db) => {
      await requireGuardians(db, guardianIds);
      const changed = await recordLinkConsent(db, guardianIds, granted, { actor: caller, at: now });
      return { changed };
    }),
  );
};
