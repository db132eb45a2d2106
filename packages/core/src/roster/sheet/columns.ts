import type { ColumnField, ImportResult } from '../../contract/roster-files.ts';
import { PER_GUARDIAN } from '../column-names.ts';
import { holdsMobile, saysNo, saysNoVan, saysYes } from './cells.ts';
import { isDitto } from './ditto.ts';
import { isStatus } from './enrolment.ts';
import { fieldOf, isBareDirection, weekdaysOf } from './headers.ts';
import { NUMBERED_CLASS, timesIn, withColon } from './times-in-text.ts';
import { fullVanName, vanIn } from './van-words.ts';
import { datedParts, namedWeekdays } from './weekdays-in-text.ts';

export type Column = ImportResult['columns'][number];
export type Row = readonly string[];

const REPEATABLE: readonly ColumnField[] = [...PER_GUARDIAN, 'class', 'status', 'gone', 'note'];

/** Two columns with one role say the same thing, and the first of them counts. */
export const roleOf = ({ header, field }: Omit<Column, 'sample'>): string =>
  `${field} ${weekdaysOf(header)?.join('') ?? ''}`;

export const mayRepeat = (field: ColumnField): boolean => REPEATABLE.includes(field);

const isTime = (cell: string): boolean =>
  datedParts(withColon(cell)).every(({ text }) => timesIn(text).rest === '');
const holdsTime = (cell: string): boolean => timesIn(cell).times.length > 0;
const isClass = (cell: string): boolean => NUMBERED_CLASS.test(cell) || holdsTime(cell);
const isVan = (cell: string): boolean => vanIn(fullVanName(cell)) !== undefined;
const isTelling = (cell: string): boolean => !saysNo(cell) && !saysNoVan(cell) && !isDitto(cell);
const isDirection = (cell: string): boolean => /^(?:등원|하원|등하원)만?$/.test(cell);

/** Where a header leaves it open, the cells below tell what a column holds. */
function fieldByCells(header: string, cells: Row, hasVanColumn: boolean): ColumnField {
  const field = fieldOf(header);
  const telling = cells.filter(isTelling);
  const mostly = (test: (cell: string) => unknown): boolean =>
    telling.filter(test).length * 2 > telling.length;

  if (isBareDirection(header)) {
    const way = field.startsWith('to') ? 'to' : 'from';
    if (mostly(isTime)) return `${way}Time`;
    if (mostly(isVan)) return `${way}Route`;
    if (mostly(saysYes)) return `${way}Time`;
    if (mostly(namedWeekdays)) return `${way}Weekdays`;
    return hasVanColumn ? `${way}Stop` : field;
  }
  // Under a bare 어머니 some write her name, and some her number.
  if (field === 'guardianName' && cells.some(holdsMobile)) return 'guardianPhone';
  if (/^(?:부|반|반명|구분)$/.test(header) && mostly(isClass)) return 'class';
  if (field === 'route' && mostly((cell) => saysYes(cell) && !isVan(cell))) return 'usesVan';
  if (field === 'ignore' && mostly(isDirection)) return 'usesVan';
  if (field === 'ignore' && mostly((cell) => /^[재휴퇴]원생?$/.test(cell))) return 'status';
  return field;
}

export function columnsOf(headers: Row, below: readonly Row[]): Column[] {
  const length = Math.max(headers.length, ...below.map((row) => row.length));
  const hasVanColumn = headers.map(fieldOf).includes('route');
  const cellsAt = (place: number): Row =>
    below.map((row) => row[place] ?? '').filter((cell) => cell && cell !== headers[place]);
  const underDirections = headers.flatMap((it, place) =>
    isBareDirection(it) ? cellsAt(place) : [],
  );
  const columns = Array.from({ length }, (_, place) => {
    const header = headers[place] ?? '';
    const own = cellsAt(place);
    // A 하원 that nobody takes holds the same kind of thing as the 등원 beside it.
    const cells = isBareDirection(header) && !own.some(isTelling) ? underDirections : own;
    return { header, field: fieldByCells(header, cells, hasVanColumn), sample: own[0] ?? '' };
  });

  const roles = columns.map(roleOf);
  const repeats = columns.filter(
    (column, place) => column.field !== 'ignore' && roles.indexOf(roleOf(column)) < place,
  );
  // A second 이름 alone may be the guardian's. With a number, or other columns again, it is a child's.
  const secondName = repeats.find(({ field }) => field === 'name');
  const again = repeats.filter(
    ({ header }) => headers.indexOf(header) < headers.lastIndexOf(header),
  );
  if (secondName && (/\d/.test(secondName.header) || again.length > 1)) return columns;
  return columns.map((column) =>
    repeats.includes(column) && !mayRepeat(column.field) ? { ...column, field: 'ignore' } : column,
  );
}

/** The fields once a person has given one column another. One that cannot repeat moves there. */
export function withField(
  columns: readonly Column[],
  place: number,
  field: ColumnField,
): ColumnField[] {
  const role = roleOf({ header: columns[place]?.header ?? '', field });
  const hasSeveralLists = columns.filter((it) => it.field === 'name').length > 1;
  const moves = !mayRepeat(field) && !hasSeveralLists;
  return columns
    .map((it) => (moves && roleOf(it) === role ? 'ignore' : it.field))
    .with(place, field);
}

/** Whether leaving a cell unread calls for a word. */
export const seemsToMatter = (cell: string): boolean =>
  holdsMobile(cell) ||
  holdsTime(cell) ||
  isStatus(cell) ||
  namedWeekdays(cell) !== null ||
  datedParts(cell).some(({ weekdays }) => weekdays);
