import { ABSENCE_DAYS } from '../contract/guardian-link.ts';
import type { RideDay } from '../contract/link-view.ts';
import type { Route } from '../contract/roster-entities.ts';
import { addDays, type Day } from '../seoul-time.ts';
import type { CalendarDay } from '../timetable/calendar.ts';
import { expectationOf, planRun, type Schedule } from '../timetable/plan.ts';

/** What decides a child's coming days. */
export interface ComingDays extends Schedule, Pick<CalendarDay, 'timetables'> {
  routes: readonly Route[];
  closureDays: readonly Day[];
}

/** Today and the coming days on which a van would expect a child, and whether one still does. */
export function rideDays(child: ComingDays, today: Day): RideDay[] {
  const { routes, timetables, closureDays } = child;
  const days = Array.from({ length: ABSENCE_DAYS }, (_, index) => addDays(today, index));
  return days.flatMap((day): RideDay[] => {
    const ofDay = child.exceptions.filter(({ fromDay, toDay }) => fromDay <= day && day <= toDay);
    if (ofDay.some(({ source }) => source === 'guardian')) return [{ day, state: 'absent' }];

    const calendar = { day, timetables, closed: closureDays.includes(day), runExceptions: [] };
    const answers = routes.map(
      (route) => expectationOf(child, planRun(route, calendar)).attendance,
    );
    if (answers.includes('expected') || answers.includes('no_show'))
      return [{ day, state: 'riding' }];
    return answers.includes('absent') ? [{ day, state: 'excused' }] : [];
  });
}
