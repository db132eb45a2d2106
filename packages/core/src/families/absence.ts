import type { FamilyDay, FamilyRide } from '../contract/family.ts';
import { DIRECTION_NAMES, type MessageVariables } from '../messages/compose.ts';
import type { Day } from '../seoul-time.ts';
import { koreanDay } from './korean-day.ts';
import { liesAhead } from './ride-days.ts';

/** Some of one day's rides. */
export interface PartOfDay {
  day: Day;
  rides: FamilyRide[];
  /** They are all that the day has. */
  whole: boolean;
}

export function partsWhere(
  days: readonly FamilyDay[],
  isMeant: (ride: FamilyRide) => boolean,
): PartOfDay[] {
  return days.flatMap(({ day, rides: all }) => {
    const rides = all.filter(isMeant);
    return rides.length > 0 ? { day, rides, whole: rides.length === all.length } : [];
  });
}

export interface AbsenceVerdict {
  /** Where the guardians' word is to be recorded, or removed. */
  changes: PartOfDay[];
  /** Those of them that change whether a van expects the child. */
  news: PartOfDay[];
  /** Every ride that was meant has begun, or a crew may not see the change. */
  late: boolean;
}

/** What comes of a guardian saying that a child does not ride on these days, or will after all. */
export function judgeAbsence(
  days: readonly FamilyDay[],
  { routeId, absent }: { routeId: string | null; absent: boolean },
): AbsenceVerdict {
  const isMeant = (ride: FamilyRide): boolean => (routeId ?? ride.routeId) === ride.routeId;
  const isSo = (ride: FamilyRide): boolean =>
    absent ? ride.reported || ride.excused : !ride.reported;
  // A van that waits in vain does little harm. A child who waits in vain does.
  const canChange = (ride: FamilyRide): boolean =>
    isMeant(ride) && !isSo(ride) && liesAhead(ride) && (absent || !ride.late);

  const meant = days.flatMap(({ rides }) => rides.filter(isMeant));
  const allHaveBegun = !meant.some(liesAhead);
  return {
    changes: partsWhere(days, canChange),
    news: partsWhere(days, (ride) => canChange(ride) && !ride.excused),
    late: meant.some((ride) => !isSo(ride) && (allHaveBegun || (liesAhead(ride) && ride.late))),
  };
}

function namesOf({ day, rides, whole }: PartOfDay): string[] {
  if (whole) return [koreanDay(day)];
  return rides.map(
    ({ direction, plannedTime }) =>
      `${koreanDay(day)} ${direction ? DIRECTION_NAMES[direction] : (plannedTime ?? '일부')}`,
  );
}

const LONGEST_LIST = 4;

/** How a message names these parts of the child's days: `3월 8일(월) 하원, 3월 9일(화)`. */
export function wordsFor(
  parts: readonly PartOfDay[],
  days: readonly FamilyDay[],
): Pick<MessageVariables, 'days' | 'span'> {
  const listed = { days: parts.flatMap(namesOf).join(', ') };
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last || parts.length <= LONGEST_LIST) return listed;
  const hasNoGap = days
    .filter(({ day, rides }) => first.day <= day && day <= last.day && rides.length > 0)
    .every(({ day }) => parts.some((part) => part.day === day && part.whole));
  return hasNoGap ? { ...listed, span: `${koreanDay(first.day)}~${koreanDay(last.day)}` } : listed;
}
