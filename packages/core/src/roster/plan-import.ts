import type { NamedRoute, Problem } from '../contract/roster-files.ts';
import { keyOf, saysNothing } from './cells.ts';
import type { Column } from './find-header.ts';
import type { StatedRide } from './merge-rides.ts';
import { isChanged, mergeStudent, type Draft, type StudentRecord } from './merge-student.ts';
import { Fault } from './problems.ts';
import { rowReader, type Entry } from './read-row.ts';
import { routeFinder } from './route-finder.ts';

export interface Roster {
  students: readonly StudentRecord[];
  routes: readonly NamedRoute[];
}

export interface RosterFile {
  columns: readonly Column[];
  /** The rows below the header, each with its number in the sheet. */
  rows: Iterable<[row: number, cells: readonly string[]]>;
  /** The administrator's word on rows that wait: `new`, or the id of the student meant. */
  answers: ReadonlyMap<number, string>;
}

export interface ImportPlan {
  /** The students to create or change. */
  drafts: Draft[];
  unchanged: number;
  newRoutes: NamedRoute[];
  problems: Problem[];
  remarks: Problem[];
  questions: { row: number; phones: string[]; namesakes: StudentRecord[] }[];
}

export const problemAt = (row: number, { code, message, value }: Fault): Problem => ({
  row,
  code,
  message,
  value,
});

const NO_ROUTE = [{ routeId: '' }];
const MAX_NAMESAKES_OFFERED = 10;

type Named<Parts> = Parts & { name: string };

const phoneKeys = ({ name, guardians }: Named<{ guardians: { phone: string }[] }>): string[] =>
  guardians.map(({ phone }) => `${phone} ${keyOf(name)}`);

const routeKeys = ({ name, rides }: Named<{ rides: { routeId: string }[] }>): string[] =>
  (rides.length > 0 ? rides : NO_ROUTE).map(({ routeId }) => `${routeId} ${keyOf(name)}`);

/** Students, each under any number of keys. */
class StudentIndex {
  readonly #byKey = new Map<string, Set<StudentRecord>>();

  add(student: StudentRecord, keys: string[]): void {
    for (const key of keys)
      this.#byKey.set(key, (this.#byKey.get(key) ?? new Set<StudentRecord>()).add(student));
  }

  find(keys: string[]): StudentRecord[] {
    const some = (key: string): StudentRecord[] => [
      ...(this.#byKey.get(key)?.values().take(MAX_NAMESAKES_OFFERED) ?? []),
    ];
    return [...new Set(keys.flatMap(some))];
  }
}

/**
 * Works out what a file would change, and touches nothing. It yields after each row and student,
 * so that its caller can let other work run in between.
 */
export function* planImport(
  roster: Roster,
  file: RosterFile,
  newId: () => string,
): Generator<void, ImportPlan> {
  const problems: Problem[] = [];
  const remarks: Problem[] = [];
  const questions: ImportPlan['questions'] = [];
  const routes = routeFinder(roster.routes, newId);
  const drafts = new Map<StudentRecord, Draft>();
  const byPhone = new StudentIndex();
  // Only students from before the import: within one file, two phones are two children.
  const byRoute = new StudentIndex();

  function attempt(row: number, work: () => void): void {
    try {
      work();
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      problems.push(problemAt(row, error));
    }
  }

  const ridesOf = (entry: Entry, student?: StudentRecord): StatedRide[] =>
    entry.rides.flatMap((ride) => {
      const route = routes.find(ride, student?.rides ?? []);
      return route ? { routeId: route.id, stopName: ride.stopName, weekdays: ride.weekdays } : [];
    });

  const draftOf = (row: number, student: StudentRecord): Draft =>
    drafts.get(student) ?? { row, before: student, after: student, statedRides: [] };

  /** The student whom a row means, or undefined for a new one. */
  function identify(row: number, entry: Entry): StudentRecord | undefined {
    const matches = byPhone.find(phoneKeys(entry));
    const phones = entry.guardians.map(({ phone }) => phone);
    const listed = matches.filter(({ deleted }) => !deleted);
    // A number once typed for the wrong namesake, and since removed, points to the other one.
    const rightful = listed.filter(({ guardians }) =>
      guardians.every(({ phone, removed }) => !removed || !phones.includes(phone)),
    );
    const current = rightful.length > 0 ? rightful : listed;
    if (current.length === 1) return current[0];
    if (current.length > 1) {
      const fits = (student: StudentRecord): boolean =>
        !isChanged(
          mergeStudent(
            { ...draftOf(row, student), statedRides: [] },
            entry,
            ridesOf(entry, student),
            newId,
          ).draft,
        );
      return current.find(fits) ?? current[0];
    }
    if (matches.length > 0) throw new Fault('student_deleted', entry.name);

    const namesakes = byRoute.find(routeKeys({ name: entry.name, rides: ridesOf(entry) }));
    const answer = file.answers.get(row);
    const meant = namesakes.find(({ id }) => id === answer);
    if (meant || answer === 'new' || namesakes.length === 0) return meant;
    questions.push({ row, phones, namesakes });
    throw new Fault('same_name', entry.name);
  }

  function apply(row: number, entry: Entry): void {
    const known = identify(row, entry);
    const student = known ?? {
      id: newId(),
      name: entry.name,
      grade: '',
      deleted: false,
      guardians: [],
      rides: [],
    };
    const draft = known ? draftOf(row, known) : { ...draftOf(row, student), before: null };
    const rides = ridesOf(entry, student);
    const merged = mergeStudent(draft, entry, rides, newId);
    drafts.set(student, merged.draft);
    byPhone.add(student, phoneKeys(entry));

    const stop = entry.rides.find(({ stopName }) => !saysNothing(stopName))?.stopName;
    if (stop && rides.length === 0) merged.remarks.push(new Fault('no_route', stop));
    remarks.push(...merged.remarks.map((remark) => problemAt(row, remark)));
  }

  for (const student of roster.students) {
    byPhone.add(student, phoneKeys(student));
    if (!student.deleted) byRoute.add(student, routeKeys(student));
    yield;
  }

  const readRow = rowReader(file.columns);
  const entries = new Map<number, Entry>();
  for (const [row, cells] of file.rows) {
    attempt(row, () => {
      const entry = readRow(cells);
      if (entry) entries.set(row, entry);
      entry?.rides.forEach(routes.notice);
    });
    yield;
  }
  for (const [row, entry] of entries) {
    attempt(row, () => apply(row, entry));
    yield;
  }

  const changed = [...drafts.values()].filter(isChanged);
  // A route is made only for a row that is imported.
  const ridden = new Set(changed.flatMap(({ after }) => after.rides.map(({ routeId }) => routeId)));
  return {
    drafts: changed,
    unchanged: drafts.size - changed.length,
    newRoutes: routes.made.filter(({ id }) => ridden.has(id)),
    problems: problems.sort((a, b) => a.row - b.row),
    remarks,
    questions,
  };
}
