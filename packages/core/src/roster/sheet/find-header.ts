import { holdsMobile } from './cells.ts';
import { columnsOf, roleOf, type Column, type Row } from './columns.ts';
import { fieldOf } from './headers.ts';

/** How much of a sheet is looked at for its header and for samples. */
export const TOP_ROWS = 100;

export interface Header {
  /** The index of the first row below it; 0 where cells were pasted without one. */
  firstRow: number;
  /** How many rows stand above it. */
  titleRows: number;
  columns: Column[];
  /** How many different fields it names. */
  recognised: number;
}

function countFields(headers: Row): number {
  const named = headers
    .map((header) => ({ header, field: fieldOf(header) }))
    .filter(({ field }) => field !== 'ignore');
  return new Set(named.map(roleOf)).size;
}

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

/** Finds the header among a sheet's top rows, below any title, and guesses what each column holds. */
export function findHeader(top: readonly Row[]): Header {
  // Where no word is recognised, the header is whatever stands above the first phone number.
  const firstRow = Math.max(
    0,
    top.findIndex((row) => row.some(holdsMobile)),
  );
  let best = {
    firstRow,
    titleRows: Math.max(0, firstRow - 1),
    headers: top[firstRow - 1] ?? [],
    recognised: 0,
  };

  for (const [index, row] of top.entries()) {
    if (row.some(holdsMobile)) continue;
    // Cells such as 1호차 and 월수금 read like headers, so the search ends below one that names children.
    if (index > best.firstRow && best.recognised > 1 && best.headers.map(fieldOf).includes('name'))
      break;
    for (const headers of [row, stacked(top[index - 1] ?? [], row)]) {
      const recognised = countFields(headers);
      // Among the children, one word such as 엄마 is a guardian's name.
      const enough = index > firstRow ? Math.max(best.recognised, 1) : best.recognised;
      const titleRows = headers === row ? index : index - 1;
      if (recognised > enough) best = { firstRow: index + 1, titleRows, headers, recognised };
    }
  }
  const { headers, ...found } = best;
  return { ...found, columns: columnsOf(headers, top.slice(best.firstRow)) };
}
