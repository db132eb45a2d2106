import type { ImportResult } from '../contract/roster-files.ts';
import { holdsMobile } from './cells.ts';
import { PER_GUARDIAN } from './column-names.ts';
import { fieldOf } from './headers.ts';

export type Column = ImportResult['columns'][number];
type Row = readonly string[];

/** How much of a sheet is looked at for its header and for samples. */
export const TOP_ROWS = 100;

export interface Header {
  /** The index of the first row below it; 0 where cells were pasted without one. */
  firstRow: number;
  columns: Column[];
  /** How many different fields it names. */
  recognised: number;
}

const countFields = (headers: Row): number =>
  new Set(headers.map(fieldOf).filter((field) => field !== 'ignore')).size;

/** A header of two rows as one: 보호자 above 이름 and 연락처 belongs to both. */
function stacked(upper: Row, lower: Row): Row {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', own = ''] = [upper[column], lower[column]];
    if (above || !own) group = above;
    const joined = `${group} ${own}`.trim();
    // An empty cell above may be part of a merged one, or only empty.
    return group === own || (!above && fieldOf(joined) === 'ignore') ? own : joined;
  });
}

function columnsOf(headers: Row, below: readonly Row[]): Column[] {
  const length = Math.max(headers.length, ...below.map((row) => row.length));
  const fields = headers.map(fieldOf);
  return Array.from({ length }, (_, index) => {
    const sample = below.find((row) => row[index])?.[index] ?? '';
    let field = fields[index] ?? 'ignore';
    // Under a bare 어머니 some write her name, and some her number.
    if (field === 'guardianName' && holdsMobile(sample)) field = 'guardianPhone';
    if (!PER_GUARDIAN.includes(field) && fields.indexOf(field) < index) field = 'ignore';
    return { header: headers[index] ?? '', field, sample };
  });
}

/** Finds the header among a sheet's top rows, below any title, and guesses what each column holds. */
export function findHeader(top: readonly Row[]): Header {
  // Where no word is recognised, the header is whatever stands above the first phone number.
  const firstRow = Math.max(
    0,
    top.findIndex((row) => row.some(holdsMobile)),
  );
  let best = { firstRow, headers: top[firstRow - 1] ?? [], recognised: 0 };

  for (const [index, row] of top.entries()) {
    if (row.some(holdsMobile)) continue;
    for (const headers of [row, stacked(top[index - 1] ?? [], row)]) {
      const recognised = countFields(headers);
      // Among the children, one word such as 엄마 is a guardian's name.
      const enough = index > firstRow ? Math.max(best.recognised, 1) : best.recognised;
      if (recognised > enough) best = { firstRow: index + 1, headers, recognised };
    }
  }
  const { headers, ...found } = best;
  return { ...found, columns: columnsOf(headers, top.slice(best.firstRow)) };
}
