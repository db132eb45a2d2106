import {
  inSheetOrder,
  type ImportOptions,
  type ImportResult,
  type Problem,
  type RowPlace,
} from '../contract/roster-files.ts';
import type { MutableType } from '../runs/taps.ts';
import { directionsCovered, namesVan, withImpliedVan } from './file-scope.ts';
import { identify, nameKeysOf, type Answers, type Identified, type Question } from './identify.ts';
import { mergeListings, type MergedListings } from './merge-listings.ts';
import { withoutRides } from './merge-student.ts';
import { Fault } from './problems.ts';
import { suggestClassMinutes } from './routes/classes.ts';
import { TimetableDraft } from './routes/draft.ts';
import { placeRides } from './routes/place-rides.ts';
import { byId, type TimetableRecord } from './routes/records.ts';
import { tidy } from './routes/tidy.ts';
import { keyOf } from './sheet/cells.ts';
import { problemAt, type Entry } from './sheet/entry.ts';
import type { StoredMemory } from './stored-memory.ts';
import type { StudentChange, StudentRecord } from './student-record.ts';

const USUAL_SEATS = 15;

export interface Roster {
  students: readonly StudentRecord[];
  /** The ids of students who were deleted only by undoing the import that added them. */
  revivable: ReadonlySet<string>;
  timetable: TimetableRecord;
  /** What is remembered of each student in all timetables. */
  memories: ReadonlyMap<string, StoredMemory>;
}

export interface Choices extends Pick<
  ImportOptions,
  'conflicts' | 'missing' | 'classMinutes' | 'seats'
> {
  answers: Answers;
  isDated: boolean;
  mutedByDefault?: MutableType[];
}

export interface ImportPlan extends Omit<MergedListings, 'refused'> {
  /** Students whose rides end because they are marked as gone or, if so chosen, are left out. */
  ended: (StudentChange & Partial<RowPlace>)[];
  missing: StudentRecord[];
  /** Everyone, and the timetable, as the import leaves them. */
  students: StudentRecord[];
  timetable: TimetableRecord;
  problems: Problem[];
  questions: Question[];
  lacks: ImportResult['lacks'];
}

export interface Planned {
  roster: Roster;
  plan: ImportPlan;
}

/** Takes the rows of children who have left out of `listed`, and returns those who have no other. */
function setGoneAside({ listed, refused }: Identified): Map<StudentRecord, RowPlace> {
  const gone = new Map<StudentRecord, RowPlace>();
  for (const entry of [...refused.keys(), ...[...listed.values()].flat()]) {
    const isSkipped = refused.get(entry)?.code === 'skipped';
    if (entry.gone && !isSkipped) refused.set(entry, new Fault('not_enrolled', entry.name));
  }
  for (const [student, entries] of listed) {
    const [first] = entries;
    const present = entries.filter((entry) => !entry.gone).sort(inSheetOrder);
    if (present.length > 0) listed.set(student, present);
    else if (first && listed.delete(student))
      gone.set(student, { sheet: first.sheet, row: first.row });
  }
  return gone;
}

/**
 * Works out what a file would change, and touches nothing. It yields after each row and student,
 * so that its caller can let other work run in between.
 */
export function* planImport(
  roster: Roster,
  entries: readonly Entry[],
  choices: Choices,
  newId: () => string,
): Generator<void, ImportPlan> {
  const draft = new TimetableDraft(roster.timetable, newId);
  const identified = yield* identify(roster, draft, entries, choices.answers);
  const gone = setGoneAside(identified);
  const { listed, refused, questions } = identified;
  const fileNamesVans = entries.some(namesVan);
  for (const [student, own] of listed) {
    if (!own.some(namesVan))
      listed.set(
        student,
        own.map((entry) => withImpliedVan(draft, student, entry, fileNamesVans)),
      );
  }

  // A child whose row could not be read is neither left out nor fully listed.
  const unread = new Set(
    refused
      .entries()
      .flatMap(([entry, { code }]) => (code === 'not_enrolled' ? [] : [keyOf(entry.name)])),
  );
  const hasUnreadRow = (student: StudentRecord): boolean =>
    nameKeysOf(student).some((it) => unread.has(it));
  const unlisted = roster.students.filter((it) => !it.deleted && !listed.has(it));
  const missing =
    entries.length > 0 ? unlisted.filter((it) => !gone.has(it) && !hasUnreadRow(it)) : [];
  const ending = new Set([...gone.keys(), ...(choices.missing === 'end' ? missing : [])]);
  const ended = [...ending]
    .filter(({ rides }) => rides.length > 0)
    .map((before) => ({ ...gone.get(before), before, after: withoutRides(before) }));

  const rides = {
    stated: [...listed.values()].flat().flatMap((entry) => entry.rides ?? []),
    known: roster.students.flatMap((student) => student.rides),
    leftOut: unlisted.flatMap((student) => (ending.has(student) ? [] : student.rides)),
  };
  const covered = directionsCovered(draft, entries);
  const classMinutes =
    choices.classMinutes ?? suggestClassMinutes(rides.stated, roster.timetable.classes);
  const places = { draft, ...(yield* placeRides(draft, rides, classMinutes)) };

  const known = new Set(roster.students);
  const listings = Array.from(listed, ([student, own]) => ({
    student,
    isNew: !known.has(student),
    entries: own,
    mutedByDefault: choices.mutedByDefault ?? [],
    covered: hasUnreadRow(student) ? new Set<null>() : covered,
  }));
  const merged = yield* mergeListings(places, listings, choices);

  const changed = [...merged.listed, ...ended].map(({ after }) => after);
  const students = [...byId([...roster.students, ...changed]).values()];
  const timetable = tidy(
    { timetable: roster.timetable, rides: rides.known },
    { timetable: draft.timetable, rides: students.flatMap((student) => student.rides) },
    choices.isDated,
  );
  const newVehicles = timetable.vehicles.slice(roster.timetable.vehicles.length);
  for (const vehicle of newVehicles) vehicle.seats = choices.seats ?? null;
  const seats =
    choices.seats ?? roster.timetable.vehicles.findLast((it) => it.seats)?.seats ?? USUAL_SEATS;

  return {
    listed: merged.listed.sort(inSheetOrder),
    ended,
    missing,
    students,
    timetable,
    problems: Array.from([...refused, ...merged.refused], ([entry, fault]) =>
      problemAt(entry, fault),
    ).sort(inSheetOrder),
    remarks: merged.remarks.sort(inSheetOrder),
    questions,
    conflicts: merged.conflicts,
    lacks: {
      classMinutes: places.lacksClassLength ? classMinutes : null,
      seats: newVehicles.length > 0 ? seats : null,
    },
  };
}
