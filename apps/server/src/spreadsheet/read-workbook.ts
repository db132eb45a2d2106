import { read, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { ApiError, type ErrorCode } from '@pickup/core/api-error';
import { FILE_LIMITS, MEGABYTE } from '@pickup/core/contract/spreadsheet';
import type { TextSheet } from '@pickup/core/roster/sheet/lay-out';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { markReader } from './cell-marks.ts';

/** An error loses its class between threads, so a refusal is returned. */
export type Reading = { sheets: TextSheet[] } | { refusal: ErrorCode };

const MAX_UNPACKED_BYTES = FILE_LIMITS.unpackedMegabytes * MEGABYTE;
// As much as the largest CSV holds. A workbook could repeat one text without end.
const MAX_CHARACTERS = FILE_LIMITS.megabytes * MEGABYTE;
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

type Spend = (amount: number) => void;

function spending(budget: number): Spend {
  return (amount) => {
    if ((budget -= amount) < 0) throw new ApiError('file_too_large');
  };
}

const withoutCopying = ({ buffer, byteOffset, length }: Uint8Array): Buffer =>
  Buffer.from(buffer, byteOffset, length);

/** An xlsx closes each value with `</v>`. Counting those is far quicker than parsing it. */
function refuseTooManyValues(parts: Uint8Array[]): void {
  const spend = spending(FILE_LIMITS.filledCells);
  for (const part of parts.map(withoutCopying)) {
    for (let at = part.indexOf('</v>'); at >= 0; at = part.indexOf('</v>', at + 1)) spend(1);
  }
}

function unpack(archive: Uint8Array): Unzipped {
  const spend = spending(MAX_UNPACKED_BYTES);
  const parts = unzipSync(archive, {
    filter({ size, originalSize }) {
      spend(Math.max(size, originalSize));
      return true;
    },
  });
  refuseTooManyValues(Object.values(parts));
  return parts;
}

/**
 * SheetJS tells formats by their first letters, so the title <차량 명단> would pass for XML. A
 * no-break space hides them, and is trimmed from its cell.
 */
const unmistakable = (text: string): string =>
  /^(?:"|sep=)|<(?:\w+:)?table[\s>]/i.test(text) ? text : `\u00a0${text}`;

/** `parts` are the files inside an xlsx. */
async function open(bytes: Uint8Array): Promise<{ book: WorkBook; parts?: Unzipped }> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) return { book: read(withoutCopying(bytes), OPTIONS) };
  if (signature === ZIP) {
    // SheetJS would unpack without limit, so it is handed an archive that needs no unpacking.
    const parts = unpack(bytes);
    return { book: read(withoutCopying(zipSync(parts, { level: 0 })), OPTIONS), parts };
  }
  // Its tables of encodings take as long to load as a workbook does to read.
  const { decodeText } = await import('./decode-text.ts');
  const text = decodeText(bytes);
  if (text === null) throw new ApiError('file_unreadable');
  return { book: read(unmistakable(text), { ...OPTIONS, type: 'string' }) };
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

/** A row can be far longer than the cells that it has, so its gaps are never walked. */
function textsOf(row: CellObject[], spendCells: Spend): string[] {
  const texts: string[] = [];
  for (const [column, cell] of Object.entries(row)) {
    const text = textOf(cell);
    if (!text) continue;
    if (Number(column) >= FILE_LIMITS.columns) throw new ApiError('too_many_rows');
    spendCells(1);
    texts[Number(column)] = text;
  }
  return texts;
}

function linesOf(sheet: WorkSheet, spendCells: Spend, spendCharacters: Spend): string[] {
  const cells: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const rows = Array.from(cells, (row = [], index) => {
    // Frees the row, so that the sheet is not held twice.
    cells[index] = undefined;
    return textsOf(row, spendCells);
  });
  rows.length = rows.findLastIndex((row) => row.length > 0) + 1;
  if (rows.length > FILE_LIMITS.rows) throw new ApiError('too_many_rows');

  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c] ?? '';
    const lastColumn = Math.min(end.c, FILE_LIMITS.columns - 1);
    for (const row of rows.slice(start.r, end.r + 1)) {
      for (let column = start.c; column <= lastColumn; column++) row[column] = text;
    }
  }
  return rows.map((row) => {
    const line = row.join('\t').trimEnd();
    spendCharacters(line.length);
    return line;
  });
}

/** The visible sheets of xlsx, xls, HTML or delimited text, told apart by content. */
export async function readWorkbook(bytes: Uint8Array): Promise<Reading> {
  try {
    const { book, parts = {} } = await open(bytes);
    const { SheetNames, Sheets, Workbook } = book;
    const marksOf = markReader(book, parts);
    const spendCells = spending(FILE_LIMITS.filledCells);
    const spendCharacters = spending(MAX_CHARACTERS);
    const sheets = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
      .map((name) => ({
        name,
        lines: linesOf(Sheets[name] ?? utils.sheet_new(), spendCells, spendCharacters),
        ...marksOf(SheetNames.indexOf(name)),
      }))
      .filter(({ lines }) => lines.length > 0);
    return { sheets };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.code };
    // SheetJS's errors have no code.
    return { refusal: /password|encrypt/i.test(String(error)) ? 'file_locked' : 'file_unreadable' };
  }
}
