import { ApiError } from '../../api-error.ts';
import { ColumnField, type ImportOptions, type Problem } from '../../contract/roster-files.ts';
import { Fault } from '../problems.ts';
import { holdsMobile, keyOf } from './cells.ts';
import { seemsToMatter, type Column } from './columns.ts';
import { PLACE_FIELDS } from './ditto.ts';
import { problemAt } from './entry.ts';
import { findHeader, TOP_ROWS, type Header } from './find-header.ts';
import { isBarePhone } from './headers.ts';
import { readHeading, saysAnything } from './heading.ts';

export interface TextSheet {
  name: string;
  /** Each row's cells joined by tabs: one string crosses between threads much faster than many. */
  lines: string[];
  /** The columns that are struck out in each row, and the rows that are hidden, all by index. */
  struck: Map<number, number[]>;
  hidden: Set<number>;
}

export interface Table extends TextSheet, Header {
  index: number;
  title: string;
  /** A person has said what its columns are, now or for an earlier file. */
  chosen: boolean;
}

export interface Layout {
  /** The sheet whose columns the administrator sees and corrects. */
  main: Table;
  /** The sheets that belong to the import, and those of them whose columns allow it. */
  tables: Table[];
  readable: Table[];
  problems: Problem[];
  remarks: Problem[];
}

export const cellsOf = (line: string): string[] => line.split('\t');

/** What two sheets of the same layout have in common. Empty for cells pasted with no header. */
export const layoutKey = (columns: readonly Column[]): string =>
  columns
    .map(({ header }) => keyOf(header))
    .join('\t')
    .trimEnd();

const has = ({ columns }: Table, ...fields: ColumnField[]): boolean =>
  columns.some(({ field }) => fields.includes(field));

function tableOf(sheet: TextSheet, index: number): Table {
  const top = sheet.lines.slice(0, TOP_ROWS).map(cellsOf);
  const header = findHeader(top);
  const titles = new Set(top.slice(0, header.titleRows).flat().filter(Boolean));
  return { ...sheet, ...header, index, title: [...titles].join(' '), chosen: false };
}

/** Whether a sheet's name or title makes it one van's, day's, class's or direction's. */
function isPart({ name, title }: Table): boolean {
  const { gone, ...heading } = readHeading(`${name} ${title}`);
  return !gone && saysAnything(heading);
}

const tellsOfRides = (table: Table): boolean =>
  isPart(table) || has(table, ...PLACE_FIELDS, 'onDays', 'weekdays', 'usesVan');

const isRoster = (table: Table): boolean =>
  table.columns.some(({ sample }) => holdsMobile(sample))
    ? table.recognised > 0
    : has(table, 'name') && tellsOfRides(table);

/** What keeps a whole sheet from being imported with these columns. */
function columnFaults(table: Table): Fault[] {
  const faults = has(table, 'name') ? [] : [new Fault('no_name_column')];
  if (has(table, 'guardianPhone')) return faults;
  const bare = table.columns.find(({ header }) => isBarePhone(header));
  if (bare && !(table.chosen && tellsOfRides(table)))
    return [...faults, new Fault('whose_phone', bare.header)];
  return tellsOfRides(table) ? faults : [...faults, new Fault('no_phone_column')];
}

function columnsSetAside({ columns, lines, firstRow }: Table): Fault[] {
  const rows = lines.slice(firstRow, firstRow + TOP_ROWS).map(cellsOf);
  return columns
    .filter(
      ({ field }, place) =>
        field === 'ignore' && rows.some((row) => seemsToMatter(row[place] ?? '')),
    )
    .map(({ header, sample }) => new Fault('column_set_aside', header || sample));
}

/** Faults of a whole sheet, as problems of its header's row. */
export const about = (table: Table, faults: readonly Fault[]): Problem[] =>
  faults.map((fault) => problemAt({ sheet: table.index, row: Math.max(table.firstRow, 1) }, fault));

/** Finds the lists in a workbook. The administrator's choices, new or remembered, correct the guesses. */
export function layOut(
  sheets: readonly TextSheet[],
  options: Pick<ImportOptions, 'sheet' | 'columns'>,
  rememberedFor: (layoutKey: string) => ColumnField[] | undefined,
): Layout {
  const guessed = sheets.map(tableOf);
  const rosters = guessed.filter(isRoster);
  const rank = (table: Table): number =>
    readHeading(table.name).gone ? 0 : table.recognised + (has(table, 'guardianPhone') ? 100 : 0);
  const [likeliest = guessed[0]] = rosters.toSorted((a, b) => rank(b) - rank(a));
  const first = options.sheet === undefined ? likeliest : guessed[options.sheet];
  if (!first) throw new ApiError('file_empty');

  const given = options.columns?.split(',').map((field) => ColumnField.parse(field));
  const firstKey = layoutKey(first.columns);
  function corrected(table: Table): Table {
    const key = layoutKey(table.columns);
    const fields = (key === firstKey ? given : undefined) ?? rememberedFor(key);
    if (!fields) return table;
    const columns = table.columns.map((it, place) => ({ ...it, field: fields[place] ?? 'ignore' }));
    return { ...table, columns, chosen: true };
  }

  const others = options.sheet === undefined ? rosters.filter((table) => table !== first) : [];
  const parts = partsBeside(first, others);
  const overlooked = others.filter((table) => !parts.includes(table));
  const main = corrected(first);
  const tables = [main, ...parts.map(corrected)];
  const readable = tables.filter((table) => columnFaults(table).length === 0);
  return {
    main,
    tables,
    readable,
    problems: [
      ...tables.flatMap((table) => about(table, columnFaults(table))),
      ...about(
        main,
        overlooked.map(({ name }) => new Fault('other_sheet', name)),
      ),
    ],
    remarks: readable.flatMap((table) =>
      table.chosen ? [] : about(table, columnsSetAside(table)),
    ),
  };
}

/**
 * The vans' sheets that go with a register, or with another van's sheet. Two that say the same of
 * themselves, such as March's 1호차 and April's, are versions and not parts.
 */
function partsBeside(first: Table, others: readonly Table[]): Table[] {
  if (tellsOfRides(first) && !isPart(first)) return [];
  const parts = others.filter(isPart);
  const headings = [first, ...parts].map(({ name, title }) =>
    JSON.stringify([readHeading(name), readHeading(title)]),
  );
  return new Set(headings).size === headings.length ? parts : [];
}
