import type { Ride, Route } from '../contract/roster-entities.ts';
import { statedTime } from '../families/ride-days.ts';
import { DIRECTION_NAMES } from '../messages/compose.ts';
import { addDays, weekdayOf, type Day } from '../seoul-time.ts';
import { covers } from '../timetable/calendar.ts';
import { expectationOf, planRun } from '../timetable/plan.ts';
import { EVERY_DAY, formatWeekdays, inWeekOrder } from '../timetable/weekdays.ts';

/** A ride's direction, time and stop on one day, without whatever of them is only a guess. */
function rideInWords(ride: Ride, route: Route, day: Day): string | null {
  const timetables = [{ id: route.timetableId, fromDay: null, toDay: null }];
  const run = planRun(route, { day, closed: false, timetables, runExceptions: [] });
  const undated = { ...ride, fromDay: null, toDay: null };
  const { attendance, direction, visitId, stopName } = expectationOf(
    { rides: [undated], exceptions: [] },
    run,
  );
  const time = statedTime(run, { visitId });
  if (attendance !== 'expected' || !stopName) return null;
  return [direction ? DIRECTION_NAMES[direction] : route.name, time, stopName]
    .filter(Boolean)
    .join(' ');
}

/** A child's usual week as it stands on a day, in lines such as `등원 15:10 푸른초 정문 (월수금)`. */
export function weekInWords(
  rides: readonly Ride[],
  routes: ReadonlyMap<string, Route>,
  fromDay: Day,
): string[] {
  const days = EVERY_DAY.map((_, index) => addDays(fromDay, index));
  const ridden = rides.flatMap((ride) => {
    const route = routes.get(ride.routeId);
    if (!route || !covers(ride, fromDay)) return [];
    return days.flatMap((day) => {
      const words = rideInWords(ride, route, day);
      return words ? { words, weekday: weekdayOf(day), stated: ride.weekdaysStated } : [];
    });
  });
  const lines = Array.from(
    Map.groupBy(ridden, ({ words }) => words),
    ([words, own]) => {
      const weekdays = formatWeekdays(inWeekOrder(own.map(({ weekday }) => weekday)), 'ko');
      return own.every(({ stated }) => stated) ? `${words} (${weekdays})` : words;
    },
  );
  return lines.sort();
}
