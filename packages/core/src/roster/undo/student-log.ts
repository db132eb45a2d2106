import type { Ride } from '../../contract/roster-entities.ts';
import type { RouteRecord } from '../routes/records.ts';
import type { StoredMemory } from '../stored-memory.ts';
import {
  addsStudent,
  changedGuardians,
  currentGuardians,
  sameRides,
  type GuardianRecord,
  type StudentChange,
  type StudentRecord,
} from '../student-record.ts';
import { fieldChange, putBack, type FieldChange } from './put-back.ts';

const GUARDIAN_DETAILS = ['name', 'mutedTypes', 'linkConsent'] as const;

interface GuardianLog {
  id: string;
  /** Left out for a guardian whom the import added. */
  change?: FieldChange<Pick<GuardianRecord, (typeof GUARDIAN_DETAILS)[number]>>;
}

/**
 * What an import did to a student. It holds no phone, and nothing of a guardian whom the import
 * removed or of the number that took their place, so no undo can bring one back.
 */
export interface StudentLog {
  guardians: GuardianLog[];
  /** Left out for a student whom the import added. */
  known?: {
    details: FieldChange<Pick<StudentRecord, 'grade' | 'note'>>;
    rides: FieldChange<Ride[]>;
    memory: Omit<StoredMemory, 'guardians'>;
  };
}

export function studentLog(change: StudentChange, stored: StoredMemory = {}): StudentLog {
  const { before, after } = change;
  if (!before || addsStudent(change)) return { guardians: [] };
  const changed = changedGuardians(change);
  const replacesOne = changed.some(({ removed }) => removed);
  const { guardians, ...memory } = stored;
  return {
    guardians: changed.flatMap((guardian): GuardianLog[] => {
      const old = before.guardians.find(({ id }) => id === guardian.id);
      if (guardian.removed || (!old && replacesOne)) return [];
      return [{ id: guardian.id, change: old && fieldChange(old, guardian, GUARDIAN_DETAILS) }];
    }),
    known: {
      details: fieldChange(before, after, ['grade', 'note']),
      rides: { was: before.rides, became: after.rides },
      memory,
    },
  };
}

/** Those of the rides whose routes remain, each with its stop's present name. */
const stillPossible = (rides: readonly Ride[], routes: ReadonlyMap<string, RouteRecord>): Ride[] =>
  rides.flatMap((ride) => {
    const route = routes.get(ride.routeId);
    const visit = route?.visits.find(({ id }) => id === ride.visitId);
    return route ? { ...ride, stopName: visit?.stopName ?? ride.stopName } : [];
  });

export interface UndoneStudent extends StudentChange {
  /** The import added them, so they are to be deleted. */
  wasAdded: boolean;
  memory: StoredMemory;
}

export function undoStudent(
  { student, memory, log }: { student: StudentRecord; memory: StoredMemory; log: StudentLog },
  routes: ReadonlyMap<string, RouteRecord>,
  now: Date,
): UndoneStudent {
  const { known } = log;
  if (!known) {
    const forgotten = { ...memory, rides: [], undoneAt: now.toISOString() };
    return { before: student, after: { ...student, rides: [] }, wasAdded: true, memory: forgotten };
  }

  const logOf = ({ id }: { id: string }): GuardianLog | undefined =>
    log.guardians.find((it) => it.id === id);
  const current = currentGuardians(student);
  const added = current.filter((guardian) => logOf(guardian) && !logOf(guardian)?.change);
  // A child always keeps someone to be told.
  const leaving = added.length < current.length ? added : [];
  const after = {
    ...putBack(student, known.details),
    guardians: student.guardians.map((guardian) => {
      if (guardian.removed) return guardian;
      return { ...putBack(guardian, logOf(guardian)?.change), removed: leaving.includes(guardian) };
    }),
    rides: sameRides(student.rides, known.rides.became)
      ? stillPossible(known.rides.was, routes)
      : student.rides,
  };
  return {
    before: student,
    after,
    wasAdded: false,
    memory: {
      ...known.memory,
      guardians: memory.guardians?.map((it) =>
        logOf(it) ? { ...it, name: null, muted: null } : it,
      ),
      undoneGuardianIds: [...(memory.undoneGuardianIds ?? []), ...leaving.map(({ id }) => id)],
    },
  };
}
