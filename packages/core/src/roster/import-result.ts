import type { ImportResult, Particulars } from '../contract/roster-files.ts';
import type { Day } from '../seoul-time.ts';
import type { ImportTarget } from './import-target.ts';
import type { Planned } from './plan-import.ts';
import { Fault } from './problems.ts';
import { byId } from './routes/records.ts';
import { weekOf } from './routes/week.ts';
import { about, type Layout } from './sheet/lay-out.ts';
import {
  addsStudent,
  changesAnything,
  currentGuardians,
  type StudentRecord,
} from './student-record.ts';
import { changesTimetable, timetableChange } from './undo/timetable-change.ts';

const particularsOf = (student: StudentRecord): Particulars => ({
  ...student,
  guardians: currentGuardians(student),
});

/** What the administrator is told of an import. */
export function resultOf(
  { roster, plan }: Planned,
  layout: Layout,
  target: ImportTarget,
  { isPreview, today }: { isPreview: boolean; today: Day },
): Omit<ImportResult, 'importId' | 'sheets'> {
  const { main } = layout;
  const gone = plan.ended.flatMap(({ sheet = 0, row, ...change }) =>
    row ? { sheet, row, ...change } : [],
  );
  const changed = plan.listed.filter(changesAnything);
  const created = changed.filter(addsStudent).length;
  const knownRoutes = byId(roster.timetable.routes);
  const keptRoutes = byId(plan.timetable.routes);
  const knowsNobody =
    plan.listed.length === 0 && plan.problems.some(({ code }) => code === 'unknown_student');
  return {
    created,
    updated: changed.length - created + gone.length,
    unchanged: plan.listed.length - changed.length,
    problems: [
      ...layout.problems,
      ...about(main, knowsNobody ? [new Fault('no_phone_column')] : []),
      ...plan.problems,
    ],
    remarks: [...layout.remarks, ...plan.remarks],
    questions: plan.questions.map((it) => ({ ...it, namesakes: it.namesakes.map(particularsOf) })),
    conflicts: plan.conflicts.map((it) => ({
      ...it,
      app: particularsOf(it.app),
      file: particularsOf(it.file),
    })),
    missing: plan.missing.map(({ id }) => id),
    missingRiders: plan.missing.filter(({ rides }) => rides.length > 0),
    newRoutes: plan.timetable.routes.filter(({ id }) => !knownRoutes.has(id)),
    droppedRoutes: roster.timetable.routes.filter(({ id }) => !keptRoutes.has(id)),
    lacks: plan.lacks,
    timetable: {
      ...target,
      ...weekOf(plan.timetable, plan.students, roster.timetable, target.firstDay ?? today),
      routes: plan.timetable.routes,
      classes: plan.timetable.classes.toSorted((a, b) => a.startTime.localeCompare(b.startTime)),
      changed:
        (!target.id && plan.listed.length > 0) ||
        changesTimetable(timetableChange(roster.timetable, plan.timetable)),
    },
    changes: (isPreview ? [...changed, ...gone] : []).map((change) => ({
      ...change,
      before: change.before && !addsStudent(change) ? particularsOf(change.before) : null,
      after: particularsOf(change.after),
    })),
    title: main.title,
    sheet: main.index,
    sheetsRead: layout.tables.map(({ index }) => index),
    columns: main.columns,
  };
}
