import type { Direction } from '../../contract/roster-entities.ts';
import type { ColumnField } from '../../contract/roster-files.ts';
import { columnsFor, type Panel } from './panels.ts';

/** The columns of one ride in a row. A field has several where their headers name weekdays. */
export interface Leg extends Record<'route' | 'stop' | 'time' | 'weekdays', Panel> {
  direction: Direction | null;
  /** One van is named for both directions, so only the other cells can say that one is not ridden. */
  sharesVan: boolean;
}

/** The rides that one row can hold: to the academy, from it, and one that says which by other means. */
export function legsOf(panel: Panel): Leg[] {
  const first = (...fields: ColumnField[]): Panel =>
    fields.map((field) => columnsFor(panel, field)).find(({ length }) => length > 0) ?? [];
  const has = (...fields: ColumnField[]): boolean => first(...fields).length > 0;

  const hasTo = has('toStop', 'toTime', 'toWeekdays');
  const hasFrom = has('fromStop', 'fromTime', 'fromWeekdays');
  const sharesVan = hasTo && hasFrom && !has('toRoute', 'fromRoute');
  const to: Leg = {
    direction: 'to_academy',
    sharesVan,
    route: first(sharesVan ? 'route' : 'toRoute'),
    stop: first('toStop', 'stop'),
    time: first('toTime', 'time'),
    weekdays: first('toWeekdays', 'weekdays'),
  };
  const from: Leg = {
    direction: 'from_academy',
    sharesVan,
    route: first(sharesVan ? 'route' : 'fromRoute'),
    stop: sharesVan ? first('fromStop', 'stop', 'toStop') : first('fromStop', 'stop'),
    time: sharesVan || has('toRoute') ? first('fromTime') : first('fromTime', 'time'),
    weekdays: first('fromWeekdays', 'weekdays', 'toWeekdays'),
  };
  if (sharesVan) return [to, from];

  const directed = [to, from].filter(({ route }) => route.length > 0);
  if (directed.length > 0 && !has('route')) return directed;
  const timed = [to, from].find(({ time }) => time.some(({ field }) => field !== 'time'));
  const alone = directed.length === 0;
  const plain: Leg = {
    direction: (alone ? timed?.direction : null) ?? null,
    sharesVan: false,
    route: first('route'),
    stop: first('stop', 'toStop', 'fromStop'),
    time: alone ? first('time', 'toTime', 'fromTime') : first('time'),
    weekdays: first('weekdays', 'toWeekdays', 'fromWeekdays'),
  };
  return [...directed, plain];
}
