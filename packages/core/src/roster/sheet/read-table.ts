import type { ColumnField } from '../../contract/roster-files.ts';
import type { Day } from '../../seoul-time.ts';
import { Fault } from '../problems.ts';
import { holdsMobile } from './cells.ts';
import type { Row } from './columns.ts';
import { dittoFiller, PLACE_FIELDS } from './ditto.ts';
import type { Entry } from './entry.ts';
import { fieldOf } from './headers.ts';
import { isOnlyHeading, readHeading, saysAnything, type Heading } from './heading.ts';
import { cellsOf, type Table } from './lay-out.ts';
import { dayCellReader } from './marks.ts';
import { cellAt, columnsFor, panelsOf, type Panel } from './panels.ts';
import { rowReader } from './read-row.ts';
import type { SheetStyle } from './rides-on-day.ts';
import { countsToTwelve, timesIn } from './times-in-text.ts';

const TOTAL = /^(?:합 ?계|소계|총계|총원|총 ?인원|계|총|total|sum)(?:$|[ :\d])/i;

const textsOf = (row: Row): string[] => [...new Set(row.filter(Boolean))];
const nameIn = (row: Row, panel: Panel): string => cellAt(row, columnsFor(panel, 'name')[0]);

const isHeader = (row: Row, panel: Panel): boolean =>
  !row.some(holdsMobile) && fieldOf(nameIn(row, panel)) === 'name';

/** A line such as 2호차 or 5시 하원 between the rows, or any line without a child above a repeated header. */
function isHeadingRow(row: Row, next: Row, panel: Panel): boolean {
  const name = nameIn(row, panel);
  const isMerged = row.indexOf(name) !== row.lastIndexOf(name);
  if (name && !isMerged && !isOnlyHeading(name)) return false;
  const texts = textsOf(row);
  const text = texts.join(' ');
  const standsAlone = texts.length === 1 && timesIn(text).rest !== '';
  return (standsAlone || isHeader(next, panel)) && saysAnything(readHeading(text));
}

function styleOf(panels: readonly Panel[], rows: readonly Row[]): Omit<SheetStyle, 'isKnownName'> {
  const cellsUnder = (...fields: ColumnField[]): Set<string> =>
    new Set(
      columnsFor(panels.flat(), ...fields).flatMap((column) =>
        rows.map((row) => cellAt(row, column)),
      ),
    );
  const evening = cellsUnder('onDays', 'class', 'toTime').values().some(countsToTwelve);
  return { evening, readDayCell: dayCellReader(cellsUnder('onDays'), evening) };
}

/** Yields each child in a sheet. It also yields at every row, so that other work can run in between. */
export function* readTable(
  table: Table,
  isKnownName: SheetStyle['isKnownName'],
  today: Day,
): Generator<Entry | undefined, void> {
  const rows: Row[] = [];
  for (const line of table.lines) {
    rows.push(cellsOf(line));
    yield;
  }
  const panels = panelsOf(table.columns);
  const style = { ...styleOf(panels, rows), isKnownName };
  for (const [index, panel] of panels.entries()) {
    const span = [index === 0 ? 0 : panel[0]?.place, panels[index + 1]?.[0]?.place];
    /** Lists side by side may each have a title of their own. */
    const headingIn = (row: Row): Heading =>
      readHeading(
        textsOf(textsOf(row).length > 1 ? row.slice(...span) : row).join(' '),
        style.evening,
      );
    yield* readPanel(table, rows, panel, headingIn, style, today);
  }
}

function* readPanel(
  table: Table,
  rows: readonly Row[],
  panel: Panel,
  headingIn: (row: Row) => Heading,
  style: SheetStyle,
  today: Day,
): Generator<Entry | undefined, void> {
  const readRow = rowReader(panel, style, today);
  let heading = readHeading(table.name);
  for (const title of rows.slice(0, table.titleRows)) heading = { ...heading, ...headingIn(title) };

  const namePlace = columnsFor(panel, 'name')[0]?.place ?? 0;
  // A run sheet is ordered by where the van goes, and a register by child.
  const isRunSheet =
    heading.van !== undefined ||
    columnsFor(panel, ...PLACE_FIELDS).some(({ place }) => place < namePlace);
  const ditto = dittoFiller(panel, rows.slice(table.firstRow), isRunSheet, style.isKnownName);
  const personal = isRunSheet ? columnsFor(panel, 'name', 'guardianPhone') : panel;
  /** A row with no name is a fault, unless its other cells may be a bare stop's or another child's. */
  const isChild = (row: Row): boolean =>
    nameIn(row, panel) !== '' ||
    (personal.some((column) => cellAt(row, column)) &&
      !table.columns.some(({ field }, place) => field === 'name' && row[place]));

  for (const [index, written] of rows.entries().drop(table.firstRow)) {
    yield;
    const isTotal = TOTAL.test(written.find(Boolean) ?? '') && !written.some(holdsMobile);
    if (isHeadingRow(written, rows[index + 1] ?? [], panel)) {
      heading = { ...heading, gone: false, ...headingIn(written) };
      ditto.forget();
      continue;
    }
    if (isTotal || isHeader(written, panel) || !panel.some((it) => cellAt(written, it))) continue;

    const struck = table.struck.get(index) ?? [];
    const gone = struck.includes(namePlace);
    const unused = gone
      ? []
      : panel.filter((it) => struck.includes(it.place) && cellAt(written, it));
    const cells = ditto.fill(unused.reduce((row, { place }) => row.with(place, '-'), written));
    if (!isChild(cells)) continue;

    for (const entry of readRow({ sheet: table.index, row: index + 1 }, cells, heading)) {
      entry.gone ||= gone;
      entry.remarks.push(...unused.map((it) => new Fault('struck_out', cellAt(written, it))));
      if (table.hidden.has(index)) entry.fault = new Fault('hidden_row', entry.name);
      yield entry;
    }
  }
}
