import type { Direction, Guardian, Ride } from '../contract/roster-entities.ts';

export interface GuardianRecord extends Guardian {
  removed: boolean;
  linkConsentWithdrawn: boolean;
}

/** A student together with what people removed, which an import must not bring back. */
export interface StudentRecord {
  id: string;
  name: string;
  grade: string;
  note: string;
  deleted: boolean;
  guardians: GuardianRecord[];
  rides: Ride[];
  memory: Memory;
}

/** What earlier files said of a student. Whatever differs from it now was changed in the app. */
export interface Memory {
  names?: string[];
  grade?: string;
  note?: string;
  guardians?: RememberedGuardian[];
  rides?: RememberedRides[];
}

export interface RememberedGuardian {
  id: string;
  /** Whose column listed them, such as 어머니1. */
  column: string;
  name: string | null;
  muted: string | null;
}

/** A student's rides in one direction. */
export interface RememberedRides {
  direction: Direction | null;
  /** The file's words, and the rides that they led to, each as a text to compare. */
  said: string;
  left: string;
  /** The file's stop, if it named just one. */
  stop: string | null;
  /** This is remembered of the timetable from which the present one was copied. */
  inherited?: boolean;
}

export const currentGuardians = ({ guardians }: StudentRecord): GuardianRecord[] =>
  guardians.filter(({ removed }) => !removed);

/** All that an import can change of a guardian. */
const guardianKey = (guardian: GuardianRecord): string => {
  const { id, name, mutedTypes, linkConsent, removed } = guardian;
  return [id, name, linkConsent, removed, ...new Set(mutedTypes.toSorted())].join('\n');
};

const rideKey = ({ routeId, visitId, direction, weekdays, weekdaysStated }: Ride): string =>
  [routeId, visitId, direction, weekdays.join(''), weekdaysStated].join();

export const sameRides = (some: readonly Ride[], others: readonly Ride[]): boolean =>
  some.map(rideKey).sort().join('\n') === others.map(rideKey).sort().join('\n');

/** What an import does to one student. */
export interface StudentChange {
  before: StudentRecord | null;
  after: StudentRecord;
}

export function changedGuardians({ before, after }: StudentChange): GuardianRecord[] {
  const known = before?.guardians.map(guardianKey) ?? [];
  return after.guardians.filter((guardian) => !known.includes(guardianKey(guardian)));
}

export const changesDetails = ({ before, after }: StudentChange): boolean =>
  before?.grade !== after.grade || before.note !== after.note || before.deleted !== after.deleted;

export const changesRides = ({ before, after }: StudentChange): boolean =>
  !sameRides(before?.rides ?? [], after.rides);

export const changesAnything = (change: StudentChange): boolean =>
  changesDetails(change) || changesRides(change) || changedGuardians(change).length > 0;

/** Also a student whom an undone import had added, and who is now added again. */
export const addsStudent = ({ before }: StudentChange): boolean => !before || before.deleted;
