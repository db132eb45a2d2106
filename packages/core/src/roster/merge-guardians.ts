import { formatMobile } from '../phone.ts';
import { Fault } from './problems.ts';
import type { Referee } from './referee.ts';
import { replacementNumbers } from './replacement-numbers.ts';
import { keyOf } from './sheet/cells.ts';
import { phonesOf, type GuardianEntry, type PhoneCell } from './sheet/entry.ts';
import { isOnlyRelation, relationsIn } from './sheet/headers.ts';
import {
  currentGuardians,
  type GuardianRecord,
  type RememberedGuardian,
  type StudentRecord,
} from './student-record.ts';

const newGuardian = (
  { id, mutedTypes }: Pick<GuardianRecord, 'id' | 'mutedTypes'>,
  { phone, relation, linkConsent }: GuardianEntry,
  replacesAnother: boolean,
): GuardianRecord => ({
  id,
  name: relation,
  phone,
  mutedTypes,
  linkConsent: false,
  // The sheet's 동의 was given for the old number, and will still stand there next time.
  linkConsentWithdrawn: linkConsent === true && replacesAnother,
  removed: false,
});

/**
 * The guardians whom the file's columns would list, and do not. A file with only the mother's column
 * says nothing of the father, and no file of someone who was added in the app since the last.
 */
function guardiansDropped(student: StudentRecord, phoneCells: PhoneCell[]): GuardianRecord[] {
  const current = currentGuardians(student);
  if (current.length === 0) return [];
  const isCurrent = (phone: string): boolean => current.some((it) => it.phone === phone);
  const isRemoved = (phone: string): boolean =>
    !isCurrent(phone) && student.guardians.some((it) => it.phone === phone);
  const columns = Array.from(
    Map.groupBy(phoneCells, ({ column }) => column),
    ([name, cells]) => ({
      name,
      relation: relationsIn(name)[0],
      phones: phonesOf({ phoneCells: cells }),
    }),
    // A column that still holds a removed number is out of date.
  ).filter(({ phones }) => !phones.some(isRemoved));
  if (columns.every(({ phones }) => phones.length === 0)) return [];

  const vacant = new Set(columns.filter(({ phones }) => !phones.some(isCurrent)));
  const listed = phonesOf({ phoneCells });
  return current.filter((guardian) => {
    if (listed.includes(guardian.phone)) return false;
    // What an undone import said of a child has no standing.
    if (student.deleted) return true;
    const column = student.memory.guardians?.find(({ id }) => id === guardian.id)?.column;
    if (student.memory.guardians && !column) return false;
    const [relation] = relationsIn(column ?? '').concat(
      isOnlyRelation(guardian.name) ? relationsIn(guardian.name) : [],
    );
    const theirs =
      columns.find(({ name }) => name === column) ??
      [...vacant].find((it) =>
        it.relation && relation ? it.relation === relation : !it.relation || it.phones.length > 0,
      );
    if (theirs) vacant.delete(theirs);
    return theirs !== undefined;
  });
}

function mergeGuardian(
  known: GuardianRecord,
  stated: GuardianEntry,
  remembered: RememberedGuardian | undefined,
  referee: Referee,
): GuardianRecord {
  const { name, mutedTypes, linkConsent } = stated;
  const keepsName = !name || referee.keeps(keyOf(known.name), keyOf(name), remembered?.name);
  const keepsMuted =
    !mutedTypes ||
    referee.keeps(
      known.mutedTypes.toSorted().join(),
      mutedTypes.toSorted().join(),
      remembered?.muted,
    );
  return {
    ...known,
    name: keepsName ? known.name : name,
    mutedTypes: keepsMuted ? known.mutedTypes : mutedTypes,
    linkConsent: known.linkConsent || (linkConsent === true && !known.linkConsentWithdrawn),
  };
}

interface MergedGuardians {
  guardians: GuardianRecord[];
  remembered: RememberedGuardian[] | undefined;
  remarks: Fault[];
}

/** Lays a file's phone cells over a student's guardians. Nobody and no consent ever comes back. */
export function mergeGuardians(
  student: StudentRecord,
  phoneCells: PhoneCell[],
  referee: Referee,
  startGuardian: () => Pick<GuardianRecord, 'id' | 'mutedTypes'>,
): MergedGuardians {
  const { memory } = student;
  const remarks: Fault[] = [];
  const guardians = new Map(student.guardians.map((guardian) => [guardian.id, guardian]));
  const remembered = new Map(memory.guardians?.map((guardian) => [guardian.id, guardian]));
  const dropped = guardiansDropped(student, phoneCells);
  for (const guardian of dropped) {
    guardians.set(guardian.id, { ...guardian, removed: true });
    remembered.delete(guardian.id);
  }
  const before = currentGuardians(student);
  const replacements = replacementNumbers(
    before.map(({ phone }) => phone),
    [
      ...before.filter((it) => !dropped.includes(it)).map(({ phone }) => phone),
      ...phonesOf({ phoneCells }),
    ],
  );

  for (const { column, guardians: listed } of phoneCells) {
    for (const stated of listed) {
      const { phone, linkConsent } = stated;
      const matches = [...guardians.values()].filter((guardian) => guardian.phone === phone);
      const known = matches.find(({ removed }) => !removed);
      if (!known && matches.length > 0) {
        remarks.push(new Fault('guardian_removed', formatMobile(phone)));
        continue;
      }
      const guardian = known ?? newGuardian(startGuardian(), stated, replacements.includes(phone));
      const last = memory.guardians?.find(({ id }) => id === guardian.id);
      const merged = mergeGuardian(guardian, stated, last, referee);
      guardians.set(merged.id, merged);
      remembered.set(merged.id, {
        id: merged.id,
        column,
        name: keyOf(stated.name) || (last?.name ?? null),
        muted: stated.mutedTypes?.toSorted().join() ?? last?.muted ?? null,
      });
      if (linkConsent === !merged.linkConsent)
        remarks.push(new Fault('consent_kept', formatMobile(phone)));
    }
  }
  return {
    guardians: [...guardians.values()],
    remembered: phoneCells.length > 0 ? [...remembered.values()] : memory.guardians,
    remarks,
  };
}
