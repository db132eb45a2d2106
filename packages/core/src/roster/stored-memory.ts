import type { ImportTarget } from './import-target.ts';
import type { Memory, RememberedRides } from './student-record.ts';

const MAX_RIDES_REMEMBERED = 18;

/** A student's `Memory` for all timetables, with what undoing imports took away. */
export interface StoredMemory extends Memory {
  rides?: (RememberedRides & { timetableId: string })[];
  undoneAt?: string;
  undoneGuardianIds?: string[];
}

export function recalled(stored: StoredMemory, { id, originalId }: ImportTarget): Memory {
  const ridesIn = (timetableId: string | null): RememberedRides[] =>
    stored.rides?.filter((it) => it.timetableId === timetableId) ?? [];
  const own = ridesIn(id);
  return {
    ...stored,
    rides: own.length > 0 ? own : ridesIn(originalId).map((it) => ({ ...it, inherited: true })),
  };
}

export function toStore(
  memory: Memory,
  timetableId: string,
  stored: StoredMemory = {},
): StoredMemory {
  const elsewhere = stored.rides?.filter((it) => it.timetableId !== timetableId) ?? [];
  const here = memory.rides?.map((it) => ({ ...it, timetableId })) ?? [];
  const rides = [...here, ...elsewhere].slice(0, MAX_RIDES_REMEMBERED);
  return { ...memory, rides, undoneGuardianIds: stored.undoneGuardianIds };
}
