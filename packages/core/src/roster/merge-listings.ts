import { rowKey, Side, type Problem, type RowPlace } from '../contract/roster-files.ts';
import type { Answers } from './identify.ts';
import type { Places } from './merge-rides.ts';
import { settleStudent, type Conflict, type Listing } from './merge-student.ts';
import { attempt, type Fault } from './problems.ts';
import { problemAt, type Entry } from './sheet/entry.ts';
import type { StudentChange } from './student-record.ts';

export interface MergedListings {
  /** Every student whom the file lists, changed or not, with their first row. */
  listed: (StudentChange & RowPlace)[];
  refused: Map<Entry, Fault>;
  remarks: Problem[];
  conflicts: (RowPlace & Conflict)[];
}

/** Lays each student's rows over them. Rows that contradict one another are all refused. */
export function* mergeListings(
  places: Places,
  listings: readonly Listing[],
  { answers, conflicts }: { answers: Answers; conflicts?: Side },
): Generator<void, MergedListings> {
  const merged: MergedListings = { listed: [], refused: new Map(), remarks: [], conflicts: [] };
  for (const listing of listings) {
    yield;
    const { student, isNew, entries } = listing;
    const place = { sheet: entries[0]?.sheet ?? 0, row: entries[0]?.row ?? 0 };
    const chosen = Side.options.find((side) => answers.get(rowKey(place))?.includes(side));
    const faults: Fault[] = [];
    const settled = attempt(faults, () => settleStudent(places, listing, chosen ?? conflicts));
    for (const fault of faults) for (const entry of entries) merged.refused.set(entry, fault);
    if (!settled) continue;

    merged.listed.push({ ...place, before: isNew ? null : student, after: settled.after });
    merged.remarks.push(
      ...entries.flatMap((entry) => entry.remarks.map((remark) => problemAt(entry, remark))),
      ...settled.remarks.map((remark) => problemAt(place, remark)),
    );
    if (settled.conflict) merged.conflicts.push({ ...place, ...settled.conflict });
  }
  return merged;
}
