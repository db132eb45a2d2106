import { addMinutes, minutesOf } from '../../timetable/times.ts';
import { keyOf } from '../sheet/cells.ts';
import type { ClassEntry, RideEntry } from '../sheet/entry.ts';
import { tellsRun } from '../sheet/rides-on-day.ts';
import type { TimetableDraft } from './draft.ts';
import type { ClassRecord } from './records.ts';

const USUAL_CLASS_MINUTES = 60;
const USUAL_LOOP_MINUTES = 20;
/** Between the academy's door and the nearest stop. */
export const MINUTES_TO_STOP = 10;

/** As long as the known classes, or else what leaves time for a loop before the next one starts. */
export function suggestClassMinutes(
  rides: readonly RideEntry[],
  known: readonly ClassRecord[],
): number {
  const starts = [...new Set(rides.flatMap((ride) => ride.class?.startTime ?? []))]
    .sort()
    .map(minutesOf);
  const gaps = starts.slice(1).map((start, index) => start - (starts[index] ?? start));
  // Classes that start closer together than an hour overlap, and tell nothing of their length.
  const gap = Math.min(...gaps.filter((it) => it >= USUAL_CLASS_MINUTES));
  const [usual] = known.map(({ startTime, endTime }) => minutesOf(endTime) - minutesOf(startTime));
  if (usual && usual <= gap) return usual;
  return gap <= 2 * USUAL_CLASS_MINUTES
    ? Math.max(gap - USUAL_LOOP_MINUTES, 50)
    : USUAL_CLASS_MINUTES;
}

const nameOf = ({ name, startTime }: ClassEntry): string => name || `${startTime ?? ''}부`;

function findClass(known: readonly ClassRecord[], stated: ClassEntry): ClassRecord | undefined {
  const { name, startTime, endTime } = stated;
  const sameName = known.filter((it) => keyOf(it.name) === keyOf(nameOf(stated)));
  const sameTime = (it: ClassRecord): boolean =>
    it.startTime === startTime && it.endTime === (endTime ?? it.endTime);
  // 1부 at another hour is another class, but 14:00부 is still itself if its time was corrected in the app.
  return (
    [...sameName, ...known].find(sameTime) ?? (name && startTime ? undefined : sameName.at(-1))
  );
}

export interface RideClasses {
  classOf: Map<RideEntry, ClassRecord>;
  /** Some new class was given its length, because the file does not tell it. */
  lacksLength: boolean;
}

/** Finds or makes each ride's class. Hours that a sheet leaves out are estimated from its vans' times. */
export function findClasses(
  draft: TimetableDraft,
  rides: readonly RideEntry[],
  classMinutes: number,
): RideClasses {
  const found: RideClasses = { classOf: new Map(), lacksLength: false };

  function make(stated: ClassEntry, own: readonly RideEntry[]): ClassRecord | undefined {
    const timesOf = (way: string): string[] =>
      own.flatMap(({ direction, time }) => (direction === way && time ? time : [])).sort();
    const lastPickUp = timesOf('to_academy').at(-1);
    const [firstDropOff] = timesOf('from_academy');
    const start = stated.startTime ?? (lastPickUp && addMinutes(lastPickUp, MINUTES_TO_STOP));
    const end = stated.endTime ?? (firstDropOff && addMinutes(firstDropOff, -MINUTES_TO_STOP));
    const startTime = start ?? (end && addMinutes(end, -classMinutes));
    if (!startTime) return undefined;

    const endTime = end && end > startTime ? end : addMinutes(startTime, classMinutes);
    found.lacksLength ||= !start || endTime !== end;
    const made = {
      id: draft.newId(),
      name: nameOf(stated),
      startTime,
      endTime: endTime > startTime ? endTime : '23:59',
    };
    draft.timetable.classes.push(made);
    return made;
  }

  for (const own of Map.groupBy(rides, (ride) => JSON.stringify(ride.class)).values()) {
    const stated = own[0]?.class ?? null;
    if (!tellsRun(stated)) continue;
    const lesson = findClass(draft.timetable.classes, stated) ?? make(stated, own);
    if (lesson) for (const ride of own) found.classOf.set(ride, lesson);
  }
  return found;
}
