import type { Direction } from '../contract/roster-entities.ts';
import type { Side } from '../contract/roster-files.ts';
import { MAX_GUARDIANS, MAX_RIDES } from '../contract/students.ts';
import type { MutableType } from '../runs/taps.ts';
import { mergeGuardians } from './merge-guardians.ts';
import type { Places } from './merge-rides.ts';
import { Fault } from './problems.ts';
import { Referee } from './referee.ts';
import { settleRides } from './settle-rides.ts';
import { keyOf } from './sheet/cells.ts';
import type { Entry } from './sheet/entry.ts';
import { currentGuardians, type StudentRecord } from './student-record.ts';

/** One student's rows, and the directions in which they list all that student's rides. */
export interface Listing {
  student: StudentRecord;
  isNew: boolean;
  entries: readonly Entry[];
  covered: ReadonlySet<Direction | null>;
  /** For a new guardian of whose notices the rows say nothing. */
  mutedByDefault: MutableType[];
}

interface Merged {
  after: StudentRecord;
  remarks: Fault[];
}

/** Lays a student's rows over what is known of them. */
function mergeStudent(
  places: Places,
  { student, entries, covered, mutedByDefault }: Listing,
  referee: Referee,
): Merged {
  const { memory } = student;
  const phoneCells = entries.flatMap((entry) => entry.phoneCells);
  const statedRides = entries.flatMap((entry) => entry.rides ?? []);
  if (Math.max(entries.length, statedRides.length) > MAX_RIDES)
    throw new Fault('too_many', student.name);

  const { guardians, remembered, remarks } = mergeGuardians(student, phoneCells, referee, () => ({
    id: places.draft.newId(),
    mutedTypes: mutedByDefault,
  }));

  const speaksOfRides = entries.some((entry) => entry.rides);
  if (!speaksOfRides && student.rides.some((ride) => covered.has(places.draft.directionOf(ride))))
    remarks.push(new Fault('rides_kept', student.name));
  const settled = speaksOfRides
    ? settleRides(places, student, { rides: statedRides, covered }, referee, remarks)
    : { rides: student.rides, remembered: memory.rides };

  const grade = entries.findLast((entry) => entry.grade)?.grade;
  const keepsGrade = !grade || referee.keeps(keyOf(student.grade), keyOf(grade), memory.grade);
  // A blank cell clears only a note that a file wrote.
  const isCleared =
    entries.some((entry) => entry.note === '') && memory.note === keyOf(student.note);
  const note = entries.findLast((entry) => entry.note)?.note ?? (isCleared ? '' : null);
  const keepsNote = note === null || referee.keeps(keyOf(student.note), keyOf(note), memory.note);

  const after: StudentRecord = {
    ...student,
    deleted: false,
    grade: keepsGrade ? student.grade : grade,
    note: keepsNote ? student.note : note,
    guardians,
    rides: settled.rides,
    memory: {
      names: [...new Set([...(memory.names ?? []), ...entries.map(({ name }) => name)])],
      grade: grade ? keyOf(grade) : memory.grade,
      note: note === null ? memory.note : keyOf(note),
      guardians: remembered,
      rides: settled.remembered,
    },
  };
  if (currentGuardians(after).length > MAX_GUARDIANS || after.rides.length > MAX_RIDES)
    throw new Fault('too_many', student.name);
  return { after, remarks };
}

export const withoutRides = (student: StudentRecord): StudentRecord => ({
  ...student,
  rides: [],
  memory: { ...student.memory, rides: [] },
});

/** A student as the app and as the file would have them, and which of the two holds. */
export type Conflict = Record<Side, StudentRecord> & { holds: Side };

/** As `mergeStudent`, and where the app and the file disagree, it shows both outcomes. */
export function settleStudent(
  places: Places,
  listing: Listing,
  chosen: Side | undefined,
): Merged & { conflict?: Conflict } {
  const { student } = listing;
  const referee = new Referee(chosen);
  const { after, remarks } = mergeStudent(places, listing, referee);
  if (referee.rulings.size === 0) return { after, remarks };

  const outcome = (side: Side): StudentRecord =>
    mergeStudent(places, listing, new Referee(side)).after;
  const holds = referee.rulings.has('file') ? 'file' : 'app';
  const remark = new Fault(
    holds === 'app' ? 'app_change_kept' : 'app_change_replaced',
    student.name,
  );
  return {
    after,
    remarks: [...remarks, remark],
    conflict: { holds, app: outcome('app'), file: outcome('file') },
  };
}
