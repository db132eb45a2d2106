import { planDay } from '../boarding/day-plan.ts';
import { ABSENCE_DAYS } from '../contract/guardian-link.ts';
import type { RideDay } from '../contract/link-view.ts';
import type { DayException, Ride } from '../contract/roster-entities.ts';
import { addDays, type Day } from '../seoul-time.ts';

export interface Timetable {
  rides: readonly Ride[];
  exceptions: readonly DayException[];
  closureDays: readonly Day[];
}

/** Today and the coming days on which a van would expect a child, and whether one still does. */
export function rideDays({ rides, exceptions, closureDays }: Timetable, today: Day): RideDay[] {
  const routeIds = [...rides, ...exceptions].flatMap(({ routeId }) => routeId ?? []);
  const days = Array.from({ length: ABSENCE_DAYS }, (_, index) => addDays(today, index));
  return days.flatMap((day): RideDay[] => {
    const closed = closureDays.includes(day);
    const ofDay = exceptions.filter(({ fromDay, toDay }) => fromDay <= day && day <= toDay);
    const expectedGiven = (...kinds: DayException['kind'][]): boolean => {
      const child = { rides, exceptions: ofDay.filter(({ kind }) => kinds.includes(kind)) };
      return routeIds.some((routeId) => planDay(child, { routeId, day, closed }).expectedToday);
    };
    if (ofDay.some(({ source }) => source === 'guardian')) return [{ day, state: 'absent' }];
    if (!expectedGiven('other_ride')) return [];
    return [{ day, state: expectedGiven('other_ride', 'absence') ? 'riding' : 'excused' }];
  });
}
