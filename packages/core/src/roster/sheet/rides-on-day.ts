import { Direction } from '../../contract/roster-entities.ts';
import { Fault } from '../problems.ts';
import { keyOf, saysNo, saysNoVan, saysYes } from './cells.ts';
import type { Row } from './columns.ts';
import type { ClassEntry, RideEntry } from './entry.ts';
import type { Heading } from './heading.ts';
import type { Leg } from './legs.ts';
import type { Mark } from './marks.ts';
import { cellAt, columnsFor, type Panel } from './panels.ts';
import { classIn, NUMBERED_CLASS, timesIn, withColon } from './times-in-text.ts';
import { DIRECTION_WORDS, directionIn, fullVanName, vanIn } from './van-words.ts';
import { datedParts, partOn } from './weekdays-in-text.ts';

/** How a whole sheet is written. */
export interface SheetStyle {
  /** 7:20 means 19:20. */
  evening: boolean;
  /** Reads a cell under a weekday. */
  readDayCell: (cell: string) => Mark | null;
  /** Whether a cell is a name to be taken as it stands, whatever it looks like. */
  isKnownName: (cell: string) => boolean;
}

/** One child's row, with all that bears on their rides. */
export interface RideRow extends SheetStyle {
  panel: Panel;
  cells: Row;
  heading: Heading;
  /** The weekdays written beside or above their name. */
  childsDays: number[] | null;
  directions?: readonly Direction[];
  remarks: Fault[];
}

/** What a field's columns say for a weekday; null where they speak only of other days. */
function textOn({ cells, isKnownName }: RideRow, columns: Panel, day: number): string | null {
  if (columns.length === 0) return '';
  const filled = columns.filter((it) => !it.weekdays || cellAt(cells, it));
  const column = partOn(filled, day);
  if (!column) return null;
  const cell = cellAt(cells, column);
  return isKnownName(cell) ? cell : (partOn(datedParts(cell), day)?.text ?? null);
}

/** Whether these columns' headers or cells differ by weekday. */
export const varyByDay = ({ cells, isKnownName }: RideRow, columns: Panel): boolean =>
  columns.some((column) => {
    const cell = cellAt(cells, column);
    return column.weekdays ?? (!isKnownName(cell) && datedParts(cell).some((it) => it.weekdays));
  });

function markOn(row: RideRow, day: number): Mark | null {
  const columns = columnsFor(row.panel, 'onDays');
  if (columns.length === 0) return { rest: '' };
  return row.readDayCell(textOn(row, columns, day) ?? '');
}

/** The class that day: null if none is named, and undefined if the child has none that day. */
function classOn(row: RideRow, day: number): ClassEntry | null | undefined {
  const texts = columnsFor(row.panel, 'class').map((column) => textOn(row, [column], day));
  if (texts.length > 0 && texts.every((text) => text === null)) return undefined;
  const said = texts.flatMap((text) => (text && !saysNo(text) ? withColon(text) : []));
  return classIn(said.join(' ').replace(/^\d$/, '$&부'), row.evening) ?? row.heading.class ?? null;
}

const SAME_AS_PICK_UP = /^(?:좌동|(?:등원|승차)?(?:장소)?[과와]?(?:동일|같음)|same)$/;

/** The van, stop and time of a leg on a weekday; null where one of them says that it is not ridden. */
function placeOn(
  row: RideRow,
  leg: Leg,
  day: number,
): Record<'van' | 'stop' | 'time', string> | null {
  const van = textOn(row, leg.route, day);
  const time = textOn(row, leg.time, day);
  let stop = textOn(row, leg.stop, day);
  if (stop && !row.isKnownName(stop) && SAME_AS_PICK_UP.test(keyOf(stop)))
    stop = textOn(row, columnsFor(row.panel, 'toStop'), day);
  if (van === null || stop === null || time === null) return null;

  const isNo = (cell: string): boolean => saysNo(cell) && !row.isKnownName(cell);
  if (isNo(van) || [van, stop, time].some((it) => saysNoVan(it) && !row.isKnownName(it)))
    return null;
  // Beside a van that is named for this ride alone, a dash only says that a cell has nothing to say.
  const endsRide = (cell: string): boolean => isNo(cell) && (leg.sharesVan || !van || cell !== '-');
  if (endsRide(stop) || endsRide(time)) return null;
  return { van, stop: isNo(stop) ? '' : stop, time: isNo(time) ? '' : time };
}

/** Whether a row fills in the other direction and leaves this one blank. */
function isLeftBlank({ panel, cells }: RideRow, leg: Leg): boolean {
  const isFilled = (columns: Panel): boolean => columns.some((column) => cellAt(cells, column));
  if (!leg.sharesVan)
    return !isFilled(leg.route) && isFilled(columnsFor(panel, 'route', 'toRoute', 'fromRoute'));
  const stops = columnsFor(panel, 'toStop', 'fromStop');
  const hasOwnStop = new Set(stops.map(({ field }) => field)).size > 1 && isFilled(leg.stop);
  const otherIsTimed = isFilled(columnsFor(panel, 'toTime', 'fromTime'));
  return leg.time.length > 0 && !isFilled(leg.time) && !hasOwnStop && otherIsTimed;
}

/** Takes the time from its own cell, or from beside the stop or the van. */
function withTime(
  row: RideRow,
  leg: Leg,
  place: Record<'van' | 'stop' | 'time', string>,
): Pick<RideEntry, 'routeName' | 'stopName' | 'time'> {
  const goesHome = (leg.direction ?? row.heading.direction) === 'from_academy';
  const split = (cell: string): ReturnType<typeof timesIn> =>
    row.isKnownName(cell) || !cell.includes(':')
      ? { times: [], rest: cell }
      : timesIn(cell, row.evening || goesHome);

  const own = timesIn(withColon(place.time), row.evening || goesHome);
  if (own.times.length !== 1 && place.time && !saysYes(place.time))
    row.remarks.push(new Fault('bad_time', place.time));
  const stop = split(place.stop);
  const van = split(place.van);
  // In 1호차 15:00 등원 the time is part of a route's name.
  const isTimedVan = van.times.length > 0 && (van.rest === '' || vanIn(van.rest) === van.rest);
  const routeName = isTimedVan ? van.rest : place.van;
  return {
    routeName: row.isKnownName(routeName) ? routeName : fullVanName(routeName),
    stopName: stop.rest,
    time: own.times[0] ?? stop.times[0] ?? (isTimedVan ? van.times[0] : null) ?? null,
  };
}

/** Whether a class tells which run a child takes. A subject or a level does not. */
export const tellsRun = (lesson: ClassEntry | null): lesson is ClassEntry =>
  lesson !== null && (lesson.startTime !== null || NUMBERED_CLASS.test(lesson.name));

/** All that `ridesOn` reads for a weekday. Days with the same words have the same rides. */
export function wordsOn(row: RideRow, leg: Leg): (day: number) => string {
  const { panel } = row;
  const classes = columnsFor(panel, 'class').map((column) => [column]);
  const places = [leg.route, leg.time, leg.stop, columnsFor(panel, 'toStop')];
  const fields = [columnsFor(panel, 'onDays'), ...places, ...classes];
  const varying = fields.filter((columns) => varyByDay(row, columns));
  return (day) => JSON.stringify(varying.map((columns) => textOn(row, columns, day)));
}

/**
 * The rides that one leg of a row gives on a weekday, with their `weekdays` yet to be filled in.
 * A class with no direction gives one each way.
 */
export function ridesOn(row: RideRow, leg: Leg, day: number): RideEntry[] {
  const { heading, remarks } = row;
  const mark = markOn(row, day);
  const place = mark && placeOn(row, leg, day);
  const lesson = mark?.class ?? classOn(row, day);
  if (!place || lesson === undefined || isLeftBlank(row, leg)) return [];

  const { routeName, stopName, time } = withTime(row, leg, place);
  // With every field from the start: a copy that adds one takes many times as long.
  const ride: RideEntry = {
    routeName: mark.van ?? (routeName || heading.van) ?? '',
    stopName,
    time,
    class: lesson,
    direction: null,
    weekdays: null,
  };
  if (mark.rest && leg.stop.length === 0) ride.stopName = mark.rest;
  else if (mark.rest) remarks.push(new Fault('bad_mark', mark.rest));

  const allowed = mark.directions ?? row.directions;
  const only = leg.direction ?? heading.direction;
  if (only) {
    if (heading.runTime && !ride.time && ride.routeName === heading.van)
      ride.routeName = `${heading.van} ${heading.runTime} ${DIRECTION_WORDS[only]}`;
    return allowed?.includes(only) === false ? [] : [{ ...ride, direction: only }];
  }
  if (directionIn(ride.routeName) ?? !(allowed ?? tellsRun(lesson))) return [ride];

  const directions = allowed ?? Direction.options;
  const afterClass = ride.time && lesson?.startTime && ride.time > lesson.startTime;
  const timed = directions.at(afterClass ? -1 : 0);
  return directions.map((direction) => ({
    ...ride,
    direction,
    time: direction === timed ? ride.time : null,
  }));
}
