import { rowKey, type RowPlace } from '../contract/roster-files.ts';
import { attempt, Fault } from './problems.ts';
import type { TimetableDraft } from './routes/draft.ts';
import { addTo } from './routes/name-index.ts';
import { keyOf } from './sheet/cells.ts';
import { phonesOf, type Entry } from './sheet/entry.ts';
import { DIRECTION_WORDS } from './sheet/van-words.ts';
import type { StudentRecord } from './student-record.ts';

const MAX_NAMESAKES_OFFERED = 10;

/** The administrator's words on each row, by its `rowKey`. */
export type Answers = ReadonlyMap<string, readonly string[]>;

export interface Question extends RowPlace {
  phones: string[];
  namesakes: StudentRecord[];
}

export interface Identified {
  /** Each student's rows. A student whom the roster lacks is new. */
  listed: Map<StudentRecord, Entry[]>;
  /** The rows that are left out, and why. */
  refused: Map<Entry, Fault>;
  questions: Question[];
}

export const nameKeysOf = ({ name, memory }: StudentRecord): string[] => [
  ...new Set([name, ...(memory.names ?? [])].map(keyOf)),
];

/** Says which student each row means. Those of `revivable` were deleted only by undoing an import. */
export function* identify(
  roster: { students: readonly StudentRecord[]; revivable: ReadonlySet<string> },
  draft: TimetableDraft,
  entries: readonly Entry[],
  answers: Answers,
): Generator<void, Identified> {
  const found: Identified = { listed: new Map(), refused: new Map(), questions: [] };
  const byPhone = new Map<string, StudentRecord[]>();
  const byName = new Map<string, StudentRecord[]>();
  for (const student of roster.students) {
    for (const name of nameKeysOf(student)) {
      for (const { phone } of student.guardians) addTo(byPhone, phone + name, student);
      if (!student.deleted) addTo(byName, name, student);
    }
    yield;
  }
  const some = (index: typeof byName, key: string): StudentRecord[] =>
    index.get(key)?.slice(0, MAX_NAMESAKES_OFFERED) ?? [];

  function sharesRoute({ rides }: StudentRecord, entry: Entry): boolean {
    const stated = entry.rides?.filter(({ routeName }) => routeName) ?? [];
    if (stated.length === 0) return rides.length === 0;
    return stated
      .flatMap(({ routeName, direction }) => [
        routeName,
        routeName + (direction ? DIRECTION_WORDS[direction] : ''),
      ])
      .flatMap((name) => draft.routesNamed(name))
      .some(({ id }) => rides.some(({ routeId }) => routeId === id));
  }

  const sharesVanOrStop = ({ rides }: StudentRecord, entry: Entry): boolean =>
    entry.rides?.some(({ routeName, stopName }) =>
      rides.some(
        (ride) =>
          (stopName && keyOf(stopName) === keyOf(ride.stopName)) ||
          draft.routeOf(ride).vehicleId === draft.findVehicle(routeName)?.id,
      ),
    ) ?? true;

  function withPhone(entry: Entry): StudentRecord | undefined {
    const phones = phonesOf(entry);
    const matches = [
      ...new Set(phones.flatMap((phone) => some(byPhone, phone + keyOf(entry.name)))),
    ];
    const present = matches.filter(({ deleted }) => !deleted);
    const revived = matches.find(({ id }) => roster.revivable.has(id));
    if (present.length === 0 && matches.length > 0 && !revived)
      throw new Fault('student_deleted', entry.name);
    // A number once typed for the wrong namesake, and since removed, points to the other one.
    const clues = [
      ({ guardians }: StudentRecord) =>
        guardians.every((it) => !it.removed || !phones.includes(it.phone)),
      ({ name }: StudentRecord) => keyOf(name) === keyOf(entry.name),
      ({ grade }: StudentRecord) => grade === entry.grade,
      (student: StudentRecord) => sharesRoute(student, entry),
    ];
    return narrowed(present, clues)[0] ?? revived;
  }

  function ask(
    entry: Entry,
    namesakes: StudentRecord[],
    code: 'same_name' | 'shared_name',
  ): StudentRecord {
    const meant = namesakes.find(({ id }) => answers.get(rowKey(entry))?.includes(id));
    if (meant) return meant;
    found.questions.push({
      sheet: entry.sheet,
      row: entry.row,
      phones: phonesOf(entry),
      namesakes,
    });
    throw new Fault(code, entry.name);
  }

  /** A new phone beside a known name is another child, or the same one with a new number. */
  function withNewPhone(entry: Entry): StudentRecord {
    const namesakes = some(byName, keyOf(entry.name)).filter(
      (it) => sharesRoute(it, entry) || (!found.listed.has(it) && sharesVanOrStop(it, entry)),
    );
    if (namesakes.length > 0 && !answers.get(rowKey(entry))?.includes('new'))
      return ask(entry, namesakes, 'same_name');
    return {
      id: draft.newId(),
      name: entry.name,
      grade: '',
      note: '',
      deleted: false,
      guardians: [],
      rides: [],
      memory: {},
    };
  }

  function byNameAlone(entry: Entry): StudentRecord {
    if (entry.phoneCells.length > 0) throw new Fault('no_phone', entry.name);
    const inGrade = ({ grade }: StudentRecord): boolean =>
      grade !== '' && keyOf(grade) === keyOf(entry.grade);
    const namesakes = narrowed(some(byName, keyOf(entry.name)), [inGrade]);
    if (namesakes.length > 1) return ask(entry, namesakes, 'shared_name');
    if (!namesakes[0]) throw new Fault('unknown_student', entry.name);
    return namesakes[0];
  }

  /** Settles the rows that `find` can, and returns the rest. */
  function* settle(open: readonly Entry[], find: typeof withPhone): Generator<void, Entry[]> {
    const rest: Entry[] = [];
    for (const entry of open) {
      const faults: Fault[] = [];
      const student = attempt(faults, () => find(entry));
      if (student) {
        addTo(found.listed, student, entry);
        for (const phone of phonesOf(entry)) addTo(byPhone, phone + keyOf(entry.name), student);
      } else if (faults[0]) found.refused.set(entry, faults[0]);
      else rest.push(entry);
      yield;
    }
    return rest;
  }

  const unknown = yield* settle(entries, (entry) => {
    if (answers.get(rowKey(entry))?.includes('skip')) throw new Fault('skipped', entry.name);
    if (entry.fault) throw entry.fault;
    return withPhone(entry);
  });
  const phoneless = yield* settle(unknown, (entry) => {
    if (phonesOf(entry).length === 0) return undefined;
    if (entry.gone) throw new Fault('not_enrolled', entry.name);
    return withPhone(entry) ?? withNewPhone(entry);
  });
  // Only now do new students count as namesakes: within one file, two phones are two children.
  const known = new Set(roster.students);
  for (const student of found.listed.keys())
    if (!known.has(student)) addTo(byName, keyOf(student.name), student);
  yield* settle(phoneless, byNameAlone);
  return found;
}

/** Applies each clue in turn, unless it would rule out everyone. */
function narrowed<Item>(items: Item[], clues: readonly ((item: Item) => boolean)[]): Item[] {
  return clues.reduce(
    (left, clue) => (left.length > 1 && left.some(clue) ? left.filter(clue) : left),
    items,
  );
}
