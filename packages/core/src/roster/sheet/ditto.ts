import type { ColumnField } from '../../contract/roster-files.ts';
import { keyOf } from './cells.ts';

type Row = readonly string[];
interface Placed {
  field: ColumnField;
  place: number;
}

const VANS: ColumnField[] = ['route', 'toRoute', 'fromRoute'];
const STOPS: ColumnField[] = ['stop', 'toStop', 'fromStop'];
const TIMES: ColumnField[] = ['time', 'toTime', 'fromTime'];
/** From the widest to the narrowest: a new van starts new stops, and a new stop has its own time. */
const LEVELS: ColumnField[][] = [VANS, ['class'], STOPS, TIMES];

/** What children who stand together have in common. A phone or a weekday is never one of these. */
export const PLACE_FIELDS = LEVELS.flat();

export const isDitto = (cell: string): boolean =>
  /^(?:상동|동상|위와?(?:같음|동일)|["〃″”↑]|''|ditto|(?:same)?asabove)$/.test(keyOf(cell));

/**
 * Gives a function that fills in 상동 from the rows that it was given before. In a run sheet it fills
 * blanks too, except in a column whose writer repeats values, where a blank must mean something else.
 */
export function dittoFiller(
  columns: readonly Placed[],
  rows: readonly Row[],
  isRunSheet: boolean,
  isKnownName: (cell: string) => boolean,
): { fill: (row: Row) => Row; forget: () => void } {
  const levels = LEVELS.map((fields) => columns.filter(({ field }) => fields.includes(field)));
  const repeats = ({ place }: Placed): boolean =>
    rows.some((row, index) => {
      const cell = row[place] ?? '';
      return /[\p{L}\d]{2}|\d/u.test(cell) && !isDitto(cell) && cell === rows[index - 1]?.[place];
    });
  const sparse = new Set(levels.flat().filter((column) => isRunSheet && !repeats(column)));
  let above: Row = [];

  function fill(row: Row): Row {
    const filled = [...row];
    let sameGroup = true;
    for (const level of levels) {
      for (const column of level) {
        const cell = row[column.place] ?? '';
        const asAbove = cell
          ? isDitto(cell) && !isKnownName(cell)
          : sameGroup && sparse.has(column);
        filled[column.place] = asAbove ? (above[column.place] ?? '') : cell;
      }
      sameGroup &&= level.every(({ place }) => filled[place] === above[place]);
    }
    above = filled;
    return filled;
  }

  function forget(): void {
    above = [];
  }

  return { fill, forget };
}
