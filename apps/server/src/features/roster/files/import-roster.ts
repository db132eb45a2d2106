import { setImmediate } from 'node:timers/promises';
import type { ImportResult, importStudents, Particulars } from '@pickup/core/contract/roster-files';
import type { StudentRecord } from '@pickup/core/roster/merge-student';
import { planImport } from '@pickup/core/roster/plan-import';
import { v7 as newId } from 'uuid';
import { lockRoster } from '../../../db/roster-lock.ts';
import type { Context } from '../../../http/api.ts';
import { readWorkbook } from '../../../spreadsheet/index.ts';
import { loadCalendar, routesOn } from '../../timetable/index.ts';
import { loadWholeStudents } from '../load-students.ts';
import { applyPlan } from './apply-plan.ts';
import { layOut } from './lay-out.ts';

const STEPS_PER_TURN = 100;

/** Runs long work a few milliseconds at a time, so that sends are served in between. */
async function inSlices<Result>(work: Generator<void, Result>): Promise<Result> {
  for (let steps = 1; ; steps++) {
    const step = work.next();
    if (step.done) return step.value;
    if (steps % STEPS_PER_TURN === 0) await setImmediate();
  }
}

const particularsOf = (student: StudentRecord): Particulars => ({
  ...student,
  guardians: student.guardians.filter(({ removed }) => !removed),
});

export async function importRoster(context: Context<typeof importStudents>): Promise<ImportResult> {
  const { file, query, caller, now, today, inAcademy } = context;
  const sheets = await readWorkbook(file);
  const layout = layOut(sheets, query);

  const { drafts, ...plan } = await inAcademy(async (db) => {
    await lockRoster(db);
    const [students, routes] = await Promise.all([
      loadWholeStudents(db, today),
      loadCalendar(db, today).then((calendar) => routesOn(db, caller, today, calendar)),
    ]);
    const planned = await inSlices(planImport({ students, routes }, layout, newId));
    if (!query.preview) await applyPlan(db, planned, { actor: caller, at: now });
    return planned;
  });

  const updated = drafts.filter(({ before }) => before).length;
  return {
    ...plan,
    created: drafts.length - updated,
    updated,
    problems: [...layout.problems, ...plan.problems],
    questions: plan.questions.map((question) => ({
      ...question,
      namesakes: question.namesakes.map(particularsOf),
    })),
    changes: (query.preview ? drafts : []).map(({ row, before, after }) => ({
      row,
      before: before && particularsOf(before),
      after: particularsOf(after),
    })),
    sheets: sheets.map(({ name }) => name),
    sheet: layout.sheet,
    columns: layout.columns,
  };
}
