import { ApiError } from '@pickup/core/api-error';
import { ColumnField, type ImportOptions, type Problem } from '@pickup/core/contract/roster-files';
import { holdsMobile } from '@pickup/core/roster/cells';
import { findHeader, TOP_ROWS, type Column } from '@pickup/core/roster/find-header';
import { problemAt, type RosterFile } from '@pickup/core/roster/plan-import';
import { Fault } from '@pickup/core/roster/problems';
import { columnFaults } from '@pickup/core/roster/read-row';
import type { TextSheet } from '../../../spreadsheet/index.ts';

export interface Layout extends RosterFile {
  columns: Column[];
  sheet: number;
  problems: Problem[];
}

const cellsOf = (line: string): string[] => line.split('\t');

/** Finds the roster in a workbook, as the administrator's choices correct what is guessed. */
export function layOut(sheets: readonly TextSheet[], options: ImportOptions): Layout {
  const tables = sheets.map((sheet, index) => {
    const header = findHeader(sheet.lines.slice(0, TOP_ROWS).map(cellsOf));
    const hasPhones = header.columns.some(({ sample }) => holdsMobile(sample));
    return { ...sheet, ...header, index, hasPhones };
  });
  const rosters = tables.filter(({ hasPhones, recognised }) => hasPhones && recognised > 0);
  const [likeliest = tables[0]] = rosters.toSorted((a, b) => b.recognised - a.recognised);
  const table = options.sheet === undefined ? likeliest : tables[options.sheet];
  if (!table) throw new ApiError('file_empty');

  const fields = options.columns?.split(',').map((field) => ColumnField.parse(field));
  const columns = table.columns.map((column, place) =>
    fields ? { ...column, field: fields[place] ?? 'ignore' } : column,
  );
  const faults = columnFaults(columns);
  const overlooked = rosters.filter((other) => options.sheet === undefined && other !== table);
  const lines = faults.length > 0 ? [] : table.lines;

  return {
    sheet: table.index,
    columns,
    problems: [...faults, ...overlooked.map(({ name }) => new Fault('other_sheet', name))].map(
      (fault) => problemAt(Math.max(table.firstRow, 1), fault),
    ),
    rows: lines
      .values()
      .map((line, index): [number, string[]] => [index + 1, cellsOf(line)])
      .drop(table.firstRow),
    answers: new Map(
      options.answers?.split(',').map((answer) => [parseInt(answer), answer.replace(/^\d+:/, '')]),
    ),
  };
}
