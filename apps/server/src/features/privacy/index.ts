import { found } from '@pickup/core/api-error';
import { getAccessLog } from '@pickup/core/contract/audit';
import { eraseStudentData, exportMyData, exportStudentData } from '@pickup/core/contract/privacy';
import { recordAudit } from '../../audit/record.ts';
import type { Feature } from '../../http/feature.ts';
import { downloadWorkbook } from '../../spreadsheet/index.ts';
import { removeStudent } from '../roster/index.ts';
import { accessLogPage } from './access-log.ts';
import { anonymiseStudents } from './anonymise.ts';
import { familySheets } from './family-sheets.ts';
import { accountSheet, tripSheets } from './staff-sheets.ts';
import { studentSheets } from './student-sheets.ts';

export { startRetention } from './retention.ts';

export const privacy: Feature = (api, services) => {
  const { acrossAcademies, withAcademy } = services.database;

  api.serve(getAccessLog, ({ query, inAcademy }) => inAcademy((db) => accessLogPage(db, query)));

  api.serve(eraseStudentData, async ({ params: { id }, caller, now, inAcademy }) => {
    await inAcademy(async (db) => {
      const student = db.selectFrom('student').select('deletedAt').where('id', '=', id);
      if (!found(await student.executeTakeFirst()).deletedAt) await removeStudent(db, id, now);
    });
    await anonymiseStudents(acrossAcademies, caller.academyId, [id], { actor: caller, at: now });
  });

  api.serve(exportStudentData, async ({ params: { id }, caller, now, today, reply, inAcademy }) => {
    const sheets = await inAcademy(async (db) => {
      const about = { subjectId: id, detail: 'personal_data' };
      await recordAudit(db, { action: 'exported', actor: caller, ...about, at: now });
      return [...(await studentSheets(db, id)), ...(await familySheets(db, id))];
    });
    return downloadWorkbook(reply, `학생-개인정보-${today}`, sheets);
  });

  api.serve(exportMyData, async ({ caller, now, today, reply }) => {
    const account = await accountSheet(acrossAcademies, caller.id);
    const trips = caller.academyId
      ? await withAcademy(caller.academyId, async (db) => {
          const about = { subjectId: caller.id, detail: 'personal_data' };
          await recordAudit(db, { action: 'exported', actor: caller, ...about, at: now });
          return tripSheets(db, caller.id);
        })
      : [];
    return downloadWorkbook(reply, `내-개인정보-${today}`, [account, ...trips]);
  });
};
