import type { ColumnField } from '../../contract/roster-files.ts';
import { mayRepeat, roleOf, type Column, type Row } from './columns.ts';
import { PLACE_FIELDS } from './ditto.ts';
import { weekdaysOf } from './headers.ts';

export interface PanelColumn extends Column {
  /** Its index in a row. */
  place: number;
  weekdays: number[] | null;
}

/** The columns that describe one child. A sheet may have several lists side by side. */
export type Panel = readonly PanelColumn[];

export const columnsFor = (panel: Panel, ...fields: ColumnField[]): PanelColumn[] =>
  panel.filter(({ field }) => fields.includes(field));

export const cellAt = (row: Row, column: PanelColumn | undefined): string =>
  (column && row[column.place]) ?? '';

/** Cuts before the first column, after a name, that says again what its panel has said. */
function sideBySide(columns: Panel): PanelColumn[][] {
  const panels: PanelColumn[][] = [];
  for (const column of columns) {
    const panel = panels.at(-1);
    const [name] = columnsFor(panel ?? [], 'name');
    const nextName = columnsFor(columns, 'name').find(({ place }) => place >= column.place);
    const repeats = panel?.some((earlier) =>
      mayRepeat(column.field) || column.field === 'onDays'
        ? earlier.header === column.header
        : earlier.field === column.field,
    );
    if (!panel || (name && nextName && repeats)) panels.push([column]);
    else panel.push(column);
  }
  return panels;
}

/** Each panel has its own columns first, and then those that it shares with the others. */
export function panelsOf(columns: readonly Column[]): Panel[] {
  const used = columns
    .map((column, place) => ({ ...column, place, weekdays: weekdaysOf(column.header) }))
    .filter(({ field }) => field !== 'ignore');
  const panels = sideBySide(used);
  // Under 이름1 and 이름2 stand siblings, who share even their phones and weekdays.
  const [first, second] = columnsFor(used, 'name');
  const between = first && second ? used.slice(used.indexOf(first) + 1, used.indexOf(second)) : [];
  const siblings = !second?.weekdays && between.every(({ field }) => field === 'grade');
  const shared = used.filter(({ field }) =>
    siblings ? field !== 'name' && field !== 'grade' : PLACE_FIELDS.includes(field),
  );
  return panels.map((own) => {
    const roles = own.flatMap((column) => [roleOf(column), roleOf({ ...column, header: '' })]);
    return [...own, ...shared.filter((column) => !roles.includes(roleOf(column)))];
  });
}
