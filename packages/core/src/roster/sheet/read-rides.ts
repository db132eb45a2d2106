import { Name, StopName } from '../../contract/fields.ts';
import { Direction } from '../../contract/roster-entities.ts';
import { EVERY_DAY, inWeekOrder } from '../../timetable/weekdays.ts';
import { attempt, Fault } from '../problems.ts';
import { readText, readWeekdays, saysNo, saysNoVan } from './cells.ts';
import { PLACE_FIELDS } from './ditto.ts';
import type { RideEntry } from './entry.ts';
import type { Leg } from './legs.ts';
import { readMark } from './marks.ts';
import { cellAt, columnsFor } from './panels.ts';
import { ridesOn, varyByDay, wordsOn, type RideRow } from './rides-on-day.ts';

function readLeg(row: RideRow, leg: Leg): RideEntry[] {
  const cell = cellAt(row.cells, leg.weekdays[0]);
  if (saysNoVan(cell) || (saysNo(cell) && (leg.sharesVan || cell !== '-'))) return [];
  const stated = row.childsDays ?? attempt(row.remarks, () => readWeekdays(cell));
  const weekdays = stated ?? row.heading.weekdays ?? null;
  const columns = [
    ...leg.route,
    ...leg.stop,
    ...leg.time,
    ...columnsFor(row.panel, 'onDays', 'class'),
  ];
  if (!varyByDay(row, columns)) return ridesOn(row, leg, 1).map((ride) => ({ ...ride, weekdays }));

  const alike = new Map<string, RideEntry>();
  const hasDayColumns = columnsFor(row.panel, 'onDays').length > 0;
  const asked = (hasDayColumns ? stated : weekdays) ?? EVERY_DAY;
  for (const days of Map.groupBy(asked, wordsOn(row, leg)).values()) {
    for (const ride of ridesOn(row, leg, Math.min(...days))) {
      const key = JSON.stringify(ride);
      const earlier = alike.get(key)?.weekdays ?? [];
      alike.set(key, { ...ride, weekdays: inWeekOrder([...earlier, ...days]) });
    }
  }
  return [...alike.values()];
}

const checked = (ride: RideEntry, remarks: Fault[]): RideEntry => ({
  ...ride,
  routeName: ride.routeName && readText(Name, ride.routeName),
  stopName: attempt(remarks, () => readText(StopName, ride.stopName)) ?? '',
  class: ride.class && { ...ride.class, name: ride.class.name && readText(Name, ride.class.name) },
});

/** A row's rides: none where it says that the child takes no van, and null where it says nothing. */
export function readRides(row: RideRow, legs: readonly Leg[]): RideEntry[] | null {
  const { panel, cells, heading, evening, remarks } = row;
  const use = cellAt(cells, columnsFor(panel, 'usesVan')[0]);
  const mark = use ? readMark(use, evening) : { rest: '' };
  if (!mark) return [];
  if (mark.rest) remarks.push(new Fault('bad_mark', use));

  const van = mark.van ?? heading.van;
  const telling = columnsFor(
    panel,
    ...PLACE_FIELDS,
    'onDays',
    'weekdays',
    'toWeekdays',
    'fromWeekdays',
  );
  if (!van && !telling.some((column) => cellAt(cells, column))) return null;

  const narrowed = { ...row, heading: { ...heading, van }, directions: mark.directions };
  const ridesByLeg = legs.map((leg) => readLeg(narrowed, leg));
  // Weekdays written into one direction's cells are the days on which the child comes at all.
  const attended = inWeekOrder(ridesByLeg.flat().flatMap(({ weekdays }) => weekdays ?? []));
  const usual =
    attended.length > 0 && legs.every((leg) => leg.weekdays.length === 0) ? attended : null;
  return ridesByLeg
    .flat()
    .filter(
      ({ direction }) => !direction || (mark.directions ?? Direction.options).includes(direction),
    )
    .map((ride) => checked({ ...ride, weekdays: ride.weekdays ?? usual }, remarks));
}
