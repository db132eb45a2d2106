import { Direction, type Ride } from '../contract/roster-entities.ts';
import { combined, mergeRides, ridesOnRoute, type Places, type Statement } from './merge-rides.ts';
import type { Fault } from './problems.ts';
import type { Referee } from './referee.ts';
import { keyOf } from './sheet/cells.ts';
import type { RideEntry } from './sheet/entry.ts';
import { sameRides, type RememberedRides, type StudentRecord } from './student-record.ts';

export const EVERY_WAY = [...Direction.options, null];

function onlyStop(rides: readonly { stopName: string }[]): string | null {
  const [stop, other] = new Set(rides.map(({ stopName }) => stopName));
  return stop && other === undefined ? stop : null;
}

const wordsOf = (rides: readonly RideEntry[]): string =>
  rides
    .map((it) =>
      keyOf(
        [
          it.routeName,
          it.stopName,
          it.weekdays?.join(''),
          it.time,
          it.class?.name,
          it.class?.startTime,
        ].join(),
      ),
    )
    .sort()
    .join(';');

/** Rides in terms that outlast renaming. A visit's id also outlasts the copying of its timetable. */
function traceOf(rides: readonly Ride[]): string {
  const traces = rides.map((ride) => `${ride.visitId ?? ride.routeId} ${ride.weekdays.join('')}`);
  return traces.sort().join(';');
}

const movedTo = (places: Places, stopName: string, ride: Ride): Ride[] =>
  ridesOnRoute(
    places,
    places.draft.routeOf(ride),
    { routeName: '', direction: ride.direction, stopName, weekdays: null, time: null, class: null },
    [ride],
  );

/** Weighs a file's rides, one direction at a time, against what was changed in the app since the last. */
export function settleRides(
  places: Places,
  student: StudentRecord,
  statement: Statement,
  referee: Referee,
  remarks: Fault[],
): { rides: Ride[]; remembered: RememberedRides[] } {
  const fromFile = mergeRides(places, student.rides, statement, remarks);

  const ways = EVERY_WAY.map((direction) => {
    const goesThatWay = (ride: Ride): boolean => places.draft.directionOf(ride) === direction;
    const current = student.rides.filter(goesThatWay);
    const filed = fromFile.filter(goesThatWay);
    const stated = statement.rides.filter((ride) => (ride.direction ?? direction) === direction);
    const said = wordsOf(stated);
    const stop = onlyStop(stated);
    const remembered = student.memory.rides?.find((it) => it.direction === direction);
    // In a copy, only rides that have visits can be compared with those of the original.
    const isComparable =
      !remembered?.inherited || (current.length > 0 && current.every((it) => it.visitId));
    const last = isComparable ? remembered : undefined;

    function settled(): Ride[] {
      if (!last || sameRides(current, filed)) return filed;
      const repeatsItself = last.said === said;
      const changedInApp = last.left !== traceOf(current);
      if (!changedInApp) return repeatsItself ? current : filed;

      // A stop that was changed in the app follows the child to the file's new days and runs.
      const appStop = onlyStop(current);
      const isStopStale = stop !== null && stop === last.stop && appStop !== onlyStop(filed);
      if (!repeatsItself && appStop && isStopStale && referee.appHolds(true))
        return filed.flatMap((ride) => movedTo(places, appStop, ride));
      return referee.appHolds(repeatsItself) ? current : filed;
    }

    const isSpokenOf = statement.covered.has(direction) || !sameRides(current, filed);
    const rides = settled();
    const stands = last?.said === said && rides === current;
    const now = { direction, said, stop, left: traceOf(filed) };
    return { rides, remembered: isSpokenOf && !stands ? now : last };
  });

  return {
    rides: combined(ways.flatMap(({ rides }) => rides)),
    remembered: ways.flatMap(({ remembered }) => remembered ?? []),
  };
}
