import type { Roster } from '@pickup/core/roster/plan-import';
import type { StoredMemory } from '@pickup/core/roster/stored-memory';
import type { Memory } from '@pickup/core/roster/student-record';
import type { Day } from '@pickup/core/seoul-time';
import { ridesOn } from '@pickup/core/timetable/carry/rides';
import type { Db } from '../../../db/database.ts';
import { loadRidesByChild, loadTimetableRecord } from '../../timetable/index.ts';
import { loadWithGuardians } from '../load-students.ts';
import { loadMemories, loadRevivable } from './memory.ts';

/** Every student with their rides in one timetable on a day. `recall` picks what is remembered for that one. */
export async function loadRoster(
  db: Db,
  { timetableId, day }: { timetableId: string | null; day: Day },
  today: Day,
  recall: (stored: StoredMemory) => Memory,
): Promise<Roster> {
  const [students, timetable, memories, revivable] = await Promise.all([
    loadWithGuardians(db),
    loadTimetableRecord(db, timetableId, today),
    loadMemories(db),
    loadRevivable(db),
  ]);
  const ridesOf = await loadRidesByChild(db, timetable.routes);
  return {
    timetable,
    memories,
    revivable,
    students: students.map((student) => {
      const stored = memories.get(student.id) ?? {};
      return {
        ...student,
        // Nobody chose to remove these, so a file may add their numbers again.
        guardians: student.guardians.filter(({ id }) => !stored.undoneGuardianIds?.includes(id)),
        rides: ridesOn(ridesOf.get(student.id) ?? [], day),
        memory: recall(stored),
      };
    }),
  };
}
