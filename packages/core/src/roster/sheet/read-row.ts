import { Name } from '../../contract/fields.ts';
import type { ColumnField, RowPlace } from '../../contract/roster-files.ts';
import { Grade, StudentInput } from '../../contract/students.ts';
import type { Day } from '../../seoul-time.ts';
import { attempt, Fault } from '../problems.ts';
import { readText, saysNothing } from './cells.ts';
import { seemsToMatter, type Row } from './columns.ts';
import { isGone } from './enrolment.ts';
import { phonesOf, type Entry } from './entry.ts';
import type { Heading } from './heading.ts';
import { legsOf } from './legs.ts';
import { childrenIn } from './names.ts';
import { cellAt, columnsFor, type Panel } from './panels.ts';
import { guardianReader } from './read-guardians.ts';
import { readRides } from './read-rides.ts';
import type { SheetStyle } from './rides-on-day.ts';

const Note = StudentInput.shape.note.unwrap();

type RowReader = (place: RowPlace, cells: Row, heading: Heading) => Entry[];

/** Gives a reader of the children in one panel of a row. Only a name or phone can keep one out. */
export function rowReader(columns: Panel, style: SheetStyle, today: Day): RowReader {
  const [nameColumn] = columnsFor(columns, 'name');
  // Beside 이름(화목), the 화목 of 시간(화목) adds nothing.
  const panel = columns.map((column) =>
    column.weekdays?.join() === nameColumn?.weekdays?.join()
      ? { ...column, weekdays: null }
      : column,
  );
  const readGuardians = guardianReader(panel);
  const legs = legsOf(panel);

  return (place, cells, heading) => {
    const cellsOf = (field: ColumnField): string[] =>
      columnsFor(panel, field)
        .map((column) => cellAt(cells, column))
        .filter(Boolean);
    const shared: Fault[] = [];
    const phoneCells = readGuardians(cells, shared);
    const phoneFault = phonesOf({ phoneCells }).length === 0 ? shared[0] : undefined;

    const notes = cellsOf('note').filter((it) => style.isKnownName(it) || !saysNothing(it));
    const noteCell = notes.join(' / ');
    const newNote = style.isKnownName(noteCell) ? '' : noteCell;
    const hasNotes = columnsFor(panel, 'note').length > 0;
    const note = hasNotes ? attempt(shared, () => readText(Note, noteCell)) : null;
    const enrolment = { statuses: cellsOf('status'), departures: cellsOf('gone'), note: newNote };
    const gone = isGone(enrolment, today, shared) || heading.gone === true;
    if (note && seemsToMatter(newNote)) shared.push(new Fault('note_not_applied', note));

    const nameCell = cellAt(cells, nameColumn);
    const children = style.isKnownName(nameCell)
      ? [{ name: nameCell, weekdays: null, gone: false }]
      : childrenIn(nameCell);
    const [gradeCell = ''] = cellsOf('grade');
    const grades = children.length > 1 ? gradeCell.split(/[,/·\n]/) : [gradeCell];

    return children.map((child, index) => {
      const remarks = [...shared];
      const faults = child.name ? [] : [new Fault('no_name')];
      const name = attempt(faults, () => child.name && readText(Name, child.name)) ?? '';
      const childsDays = child.weekdays ?? nameColumn?.weekdays ?? null;
      const row = { ...style, panel, cells, heading, childsDays, remarks };
      return {
        ...place,
        name,
        grade: attempt(remarks, () => readText(Grade, grades[index] ?? gradeCell)) ?? '',
        note: note ?? null,
        phoneCells,
        rides: attempt(remarks, () => readRides(row, legs)) ?? null,
        directions: legs.flatMap((leg) => leg.direction ?? heading.direction ?? []),
        gone: gone || child.gone,
        fault: faults[0] ?? phoneFault ?? null,
        remarks: [...new Map(remarks.map((remark) => [remark.message, remark])).values()],
      };
    });
  };
}
