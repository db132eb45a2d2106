import type { Guardian, Ride } from '../contract/roster-entities.ts';
import { MAX_GUARDIANS, MAX_RIDES } from '../contract/students.ts';
import { formatMobile } from '../phone.ts';
import { keyOf } from './cells.ts';
import { mergeRides, sameRides, type StatedRide } from './merge-rides.ts';
import { Fault } from './problems.ts';
import type { Entry, GuardianEntry } from './read-row.ts';

export interface GuardianRecord extends Guardian {
  removed: boolean;
  linkConsentWithdrawn: boolean;
}

/** A student together with what people removed, which an import must not bring back. */
export interface StudentRecord {
  id: string;
  name: string;
  grade: string;
  deleted: boolean;
  guardians: GuardianRecord[];
  rides: Ride[];
}

/** One student, as the rows read so far leave them. What they do not change keeps its identity. */
export interface Draft {
  /** The first row about them. */
  row: number;
  before: StudentRecord | null;
  after: StudentRecord;
  statedRides: StatedRide[];
}

const NEW_GUARDIAN = {
  mutedTypes: [],
  linkConsent: false,
  linkConsentWithdrawn: false,
  removed: false,
};

const restated = (known: string, stated: string): string =>
  stated && keyOf(stated) !== keyOf(known) ? stated : known;

function mergeGuardian(known: GuardianRecord, stated: GuardianEntry): GuardianRecord {
  return {
    ...known,
    name: restated(known.name, stated.name),
    mutedTypes: stated.mutedTypes ?? known.mutedTypes,
    linkConsent: known.linkConsent || (stated.linkConsent === true && !known.linkConsentWithdrawn),
  };
}

const guardianKey = ({ id, name, mutedTypes, linkConsent }: Guardian): string =>
  [id, name, linkConsent, ...new Set(mutedTypes.toSorted())].join('\n');

/** Lays one row over a student. It adds and changes, and never removes or blanks. */
export function mergeStudent(
  draft: Draft,
  entry: Entry,
  rides: readonly StatedRide[],
  newId: () => string,
): { draft: Draft; remarks: Fault[] } {
  const { before, after } = draft;
  const remarks: Fault[] = [];
  const guardians = new Map(after.guardians.map((guardian) => [guardian.id, guardian]));

  for (const stated of entry.guardians) {
    const { phone, relation, linkConsent } = stated;
    const matches = [...guardians.values()].filter((guardian) => guardian.phone === phone);
    const current = matches.find(({ removed }) => !removed);
    if (!current && matches.length > 0) {
      remarks.push(new Fault('guardian_removed', formatMobile(phone)));
      continue;
    }
    const merged = mergeGuardian(
      current ?? { ...NEW_GUARDIAN, id: newId(), name: relation, phone },
      stated,
    );
    guardians.set(merged.id, merged);
    if (linkConsent === !merged.linkConsent)
      remarks.push(new Fault('consent_kept', formatMobile(phone)));
  }

  const statedRides = [...draft.statedRides, ...rides];
  const mergedRides = mergeRides(before?.rides ?? [], statedRides);
  const merged: StudentRecord = {
    ...after,
    grade: restated(after.grade, entry.grade),
    guardians: [...guardians.values()].map(
      (guardian) =>
        before?.guardians.find((known) => guardianKey(known) === guardianKey(guardian)) ?? guardian,
    ),
    rides: before && sameRides(before.rides, mergedRides) ? before.rides : mergedRides,
  };
  if (
    merged.guardians.filter(({ removed }) => !removed).length > MAX_GUARDIANS ||
    Math.max(statedRides.length, mergedRides.length) > MAX_RIDES
  ) {
    throw new Fault('too_many', entry.name);
  }
  return { draft: { ...draft, after: merged, statedRides }, remarks };
}

export const changedGuardians = ({ before, after }: Draft): GuardianRecord[] =>
  after.guardians.filter((guardian) => !before?.guardians.includes(guardian));

export const isChanged = (draft: Draft): boolean =>
  draft.before?.grade !== draft.after.grade ||
  draft.before.rides !== draft.after.rides ||
  changedGuardians(draft).length > 0;
