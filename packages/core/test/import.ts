import { ImportOptions } from '../src/contract/roster-files.ts';
import { planImport, type Roster } from '../src/roster/plan-import.ts';
import { readAnswers, readFile } from '../src/roster/read-file.ts';
import { layOut } from '../src/roster/sheet/lay-out.ts';
import { changesAnything } from '../src/roster/student-record.ts';
import { formatWeekdays } from '../src/timetable/weekdays.ts';

let ids = 0;
const newId = () => `00000000-0000-0000-0000-${String(++ids).padStart(12, '0')}`;

export const EMPTY: Roster = {
  students: [],
  revivable: new Set(),
  memories: new Map(),
  timetable: { vehicles: [], classes: [], routes: [] },
};

function finish<Result>(work: Generator<void, Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Imports sheets written with `|` between cells, and `#1` for the phone 010-0000-1001. */
export function imported(roster: Roster, book: string | Record<string, string>, query = {}) {
  const sheets = Object.entries(typeof book === 'string' ? { Sheet1: book } : book).map(
    ([name, text]) => ({
      name,
      lines: text
        .split('\n')
        .map((line) => line.trim().replaceAll('|', '\t').replaceAll('#', '010-0000-100')),
      struck: new Map(),
      hidden: new Set<number>(),
    }),
  );
  const options = ImportOptions.parse(query);
  const layout = layOut(sheets, options, () => undefined);
  const entries = finish(readFile(layout, roster, '2027-03-08'));
  const choices = { ...options, answers: readAnswers(options.answers, layout), isDated: false };
  const plan = finish(planImport(roster, entries, choices, newId));
  return {
    ...roster,
    ...plan,
    changes: [...plan.listed, ...plan.ended].filter(changesAnything),
    told: [layout.problems, plan.problems, layout.remarks, plan.remarks]
      .flat()
      .map(({ row, code }) => `${row} ${code}`),
  };
}

const ARROWS = { to_academy: '↑', from_academy: '↓', none: '' };

/** Each student's rides in words, by name: ↑ to the academy, ↓ from it. */
export function ridesInWords({ students, timetable }: Roster): Record<string, string[]> {
  const words = students.map(({ name, rides }) => [
    name,
    rides.map(({ routeId, visitId, stopName, direction, weekdays, weekdaysStated }) => {
      const route = timetable.routes.find(({ id }) => id === routeId)!;
      const time = route.visits.find(({ id }) => id === visitId)?.plannedTime;
      const arrow = ARROWS[direction ?? route.direction ?? 'none'];
      const days = weekdaysStated && formatWeekdays(weekdays, 'ko');
      return [arrow + route.name, stopName, time, days].filter(Boolean).join('/');
    }),
  ]);
  return Object.fromEntries(words);
}
