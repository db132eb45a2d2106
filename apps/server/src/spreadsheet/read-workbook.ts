import { read, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { ApiError, type ErrorCode } from '@pickup/core/api-error';
import { FILE_LIMITS, MEGABYTE } from '@pickup/core/contract/spreadsheet';
import { unzipSync, zipSync } from 'fflate';
import { decodeText } from './decode-text.ts';

export interface TextSheet {
  name: string;
  /** Each row's cells joined by tabs: one string crosses between threads much faster than many. */
  lines: string[];
}

/** An error loses its class between threads, so a refusal is returned. */
export type Reading = { sheets: TextSheet[] } | { refusal: ErrorCode };

const MAX_UNPACKED_BYTES = FILE_LIMITS.unpackedMegabytes * MEGABYTE;
const MAX_CELL_LENGTH = 300;
// The containers of xlsx and xls. SheetJS would read any other bytes, a photo's too, as CSV.
const ZIP = '504b0304';
const COMPOUND_FILE = 'd0cf11e0';

// Without `raw`, phones lose their 0 and class 3-1 becomes a date.
const OPTIONS = {
  raw: true,
  dense: true,
  cellFormula: false,
  cellHTML: false,
  sheetRows: 2 * FILE_LIMITS.rows,
};

function spending(budget: number): (amount: number) => void {
  return (amount) => {
    if ((budget -= amount) < 0) throw new ApiError('file_too_large');
  };
}

/** SheetJS would unpack without limit, so it is handed an archive that needs no unpacking. */
function unpacked(archive: Uint8Array): Uint8Array {
  const spend = spending(MAX_UNPACKED_BYTES);
  const parts = unzipSync(archive, {
    filter({ size, originalSize }) {
      spend(Math.max(size, originalSize));
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

/**
 * SheetJS tells formats by their first letters, so the title <차량 명단> would pass for XML. A
 * no-break space hides them, and is trimmed from its cell.
 */
const unmistakable = (text: string): string =>
  /^(?:"|sep=)|<(?:\w+:)?table[\s>]/i.test(text) ? text : `\u00a0${text}`;

function open(bytes: Uint8Array): WorkBook {
  const text = decodeText(bytes);
  if (text !== null) return read(unmistakable(text), { ...OPTIONS, type: 'string' });
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === ZIP) return read(Buffer.from(unpacked(bytes)), OPTIONS);
  if (signature === COMPOUND_FILE) return read(Buffer.from(bytes), OPTIONS);
  throw new ApiError('file_unreadable');
}

function textOf(cell: CellObject | undefined): string {
  // A phone stored as a number may be shown rounded while every digit is still there.
  const text = typeof cell?.v === 'number' && cell.v >= 1e8 ? cell.v : (cell?.w ?? cell?.v ?? '');
  return String(text)
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/^="(.*)"$/, '$1')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .toWellFormed()
    .normalize('NFC');
}

function linesOf(sheet: WorkSheet, spend: (characters: number) => void): string[] {
  const cells: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const rows = Array.from(cells, (row = []) => Array.from(row, textOf));
  const tooWide = rows.some((row) => row.findLastIndex(Boolean) >= FILE_LIMITS.columns);
  rows.length = rows.findLastIndex((row) => row.some(Boolean)) + 1;
  if (tooWide || rows.length > FILE_LIMITS.rows) throw new ApiError('too_many_rows');

  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c] ?? '';
    const lastColumn = Math.min(end.c, FILE_LIMITS.columns - 1);
    for (const row of rows.slice(start.r, end.r + 1)) {
      for (let column = start.c; column <= lastColumn; column++) row[column] = text;
    }
  }
  return rows.map((row) => {
    const line = row.join('\t').trimEnd();
    spend(line.length);
    return line;
  });
}

/** The visible sheets of xlsx, xls, HTML or delimited text, told apart by content. */
export function readWorkbook(bytes: Uint8Array): Reading {
  try {
    const { SheetNames, Sheets, Workbook } = open(bytes);
    const spend = spending(MAX_UNPACKED_BYTES);
    const sheets = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
      .map((name) => ({ name, lines: linesOf(Sheets[name] ?? utils.sheet_new(), spend) }))
      .filter(({ lines }) => lines.length > 0);
    return { sheets };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.code };
    // SheetJS's errors have no code.
    return { refusal: /password|encrypt/i.test(String(error)) ? 'file_locked' : 'file_unreadable' };
  }
}
