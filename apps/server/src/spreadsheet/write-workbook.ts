import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';

export type Cell = string | number | null;

export interface Sheet {
  name: string;
  rows: readonly (readonly Cell[])[];
  /** In characters. By default each column fits its first rows. */
  widths?: readonly number[];
}

const ROWS_MEASURED = 200;
const MAX_WIDTH = 40;
// Excel allows 31 characters, and a repeated name gets a number.
const MAX_NAME_LENGTH = 27;

/** Hangul is twice as wide as a digit. */
const widthOf = (cell: Cell): number => String(cell ?? '').replace(/[^ -~]/g, '00').length;

function fittedWidths(rows: Sheet['rows']): number[] {
  const widths: number[] = [];
  for (const row of rows.slice(0, ROWS_MEASURED)) {
    row.forEach((cell, column) => {
      widths[column] = Math.max(widths[column] ?? 8, Math.min(widthOf(cell) + 2, MAX_WIDTH));
    });
  }
  return widths;
}

/** With Excel's Text format, `=1+1`, `010…` and `3-1` stay as they are even once edited. */
const keptAsTyped = (cell: Cell): Cell | CellObject =>
  typeof cell === 'string' ? { t: 's', v: cell, z: '@' } : cell;

function sheetOf({ rows, widths = fittedWidths(rows) }: Sheet): WorkSheet {
  const cells = rows.map((row) => row.map(keptAsTyped));
  return { ...utils.aoa_to_sheet(cells, { dense: true }), '!cols': widths.map((wch) => ({ wch })) };
}

const legalName = (name: string): string =>
  name
    .replace(/[\\/?*[\]:']|(?<=^history)$/gi, '_')
    .slice(0, MAX_NAME_LENGTH)
    .toWellFormed();

export function writeWorkbook(sheets: readonly Sheet[]): Uint8Array {
  const book = utils.book_new();
  const taken = new Set<string>();
  for (const [index, sheet] of sheets.entries()) {
    const wanted = legalName(sheet.name);
    const name = taken.has(wanted.toLowerCase()) ? `${wanted}~${index + 1}` : wanted;
    taken.add(name.toLowerCase());
    utils.book_append_sheet(book, sheetOf(sheet), name, true);
  }
  return write(book, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  }) as Uint8Array;
}
