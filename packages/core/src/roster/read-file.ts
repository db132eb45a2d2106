import { ApiError } from '../api-error.ts';
import { inSheetOrder } from '../contract/roster-files.ts';
import { FILE_LIMITS } from '../contract/spreadsheet.ts';
import type { Day } from '../seoul-time.ts';
import type { Answers } from './identify.ts';
import type { Roster } from './plan-import.ts';
import { addTo } from './routes/name-index.ts';
import { keyOf } from './sheet/cells.ts';
import type { Entry } from './sheet/entry.ts';
import type { Layout } from './sheet/lay-out.ts';
import { readTable } from './sheet/read-table.ts';
import { isExportHeader } from './write-roster.ts';

const namesIn = ({ students, timetable }: Roster): Set<string> =>
  new Set(
    [
      ...students.flatMap(({ name, note, rides }) => [
        name,
        note,
        ...rides.map((it) => it.stopName),
      ]),
      ...timetable.routes.map(({ name }) => name),
    ].map(keyOf),
  );

/** Reads all of a workbook's lists. In our own export a stop called 도서관(월) is just a name. */
export function* readFile(
  { readable }: Layout,
  roster: Roster,
  today: Day,
): Generator<void, Entry[]> {
  const entries: Entry[] = [];
  for (const table of readable) {
    const names = isExportHeader(table.columns) ? namesIn(roster) : null;
    for (const entry of readTable(table, (cell) => names?.has(keyOf(cell)) ?? false, today)) {
      if (entry) entries.push(entry);
      if (entries.length > FILE_LIMITS.rows) throw new ApiError('too_many_rows');
      yield;
    }
  }
  return entries.sort(inSheetOrder);
}

/** Reads `7:new,1.9:skip`. A row that names no sheet is in the main one. */
export function readAnswers(text: string | undefined, { main }: Layout): Answers {
  const answers = new Map<string, string[]>();
  for (const answer of text?.split(',') ?? []) {
    const [row = '', word = ''] = answer.split(':');
    addTo(answers, row.includes('.') ? row : `${main.index}.${row}`, word);
  }
  return answers;
}
