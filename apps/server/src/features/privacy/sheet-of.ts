import type { Cell, Sheet } from '../../spreadsheet/index.ts';

/** A sheet with a column for each of `columns`, headed by its key. */
export function sheetOf<Row>(
  name: string,
  rows: readonly Row[],
  columns: Record<string, (row: Row) => Cell>,
): Sheet {
  const cells = rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row)));
  return { name, rows: [Object.keys(columns), ...cells] };
}
