import { minutesOf } from '../../timetable/times.ts';
import { EVERY_DAY, shareADay } from '../../timetable/weekdays.ts';
import type { RideEntry } from '../sheet/entry.ts';

/** A van that makes no call for longer has been back to the academy. */
export const LONGEST_MINUTES_BETWEEN_STOPS = 25;
/** Nor does it return to a stop, or turn to another class, sooner than this on a new run. */
const SHORTEST_RUN_MINUTES = 15;

export type TimedRide = RideEntry & { time: string };

/** Rides that one van gives in one direction on one run, between two minutes of the day. */
export interface TimedRun {
  rides: [TimedRide, ...TimedRide[]];
  first: number;
  last: number;
}

/** Tells one van's runs apart by the times of its calls. */
export function splitRuns(rides: readonly TimedRide[]): TimedRun[] {
  const runs: TimedRun[] = [];
  const firstCalls = new Map<string, TimedRide>();

  function continues(run: TimedRun, ride: TimedRide): boolean {
    const minute = minutesOf(ride.time);
    const earlier = firstCalls.get(ride.stopName);
    const comesAgain =
      earlier !== undefined &&
      minute - minutesOf(earlier.time) >= SHORTEST_RUN_MINUTES &&
      shareADay(earlier.weekdays ?? EVERY_DAY, ride.weekdays ?? EVERY_DAY);
    const sameClass = JSON.stringify(ride.class) === JSON.stringify(run.rides.at(-1)?.class);
    const pause = minute - run.last;
    return (
      !comesAgain &&
      (sameClass ? pause <= LONGEST_MINUTES_BETWEEN_STOPS : pause < SHORTEST_RUN_MINUTES)
    );
  }

  for (const ride of rides.toSorted((a, b) => minutesOf(a.time) - minutesOf(b.time))) {
    const minute = minutesOf(ride.time);
    const run = runs.at(-1);
    if (run && continues(run, ride)) {
      run.rides.push(ride);
      run.last = minute;
    } else {
      runs.push({ rides: [ride], first: minute, last: minute });
      firstCalls.clear();
    }
    if (ride.stopName && !firstCalls.has(ride.stopName)) firstCalls.set(ride.stopName, ride);
  }
  return runs;
}
