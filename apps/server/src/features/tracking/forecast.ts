import { found } from '@pickup/core/api-error';
import { estimateByTimetable } from '@pickup/core/forecast/by-timetable';
import type { Course } from '@pickup/core/forecast/learn';
import { predictArrivals } from '@pickup/core/forecast/predict';
import { stopsAhead } from '@pickup/core/forecast/stops';
import { setOutAt } from '@pickup/core/forecast/track';
import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import type { Board } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { offsetBy, type Fix, type Position } from '@pickup/core/geo';
import { endOfPath } from '@pickup/core/latest-position';
import { millisOf } from '@pickup/core/seoul-time';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { selectTogether } from '../../db/read-together.ts';
import type { Services } from '../../services.ts';
import { courseIn, courseSelects, type CourseRows } from './course.ts';
import { digestOf, learnFromPaths, selectPastTrips, type PastTrip } from './learning.ts';

export interface NextStop {
  estimate: ArrivalEstimate;
  place: Position | null;
}

export interface Forecast {
  /** A digest of the past trips behind it. */
  learnedFrom: string;
  /** Kept so that the next forecast decrypts only the points that are new. */
  path: readonly Fix[];
  lastFix: Fix | undefined;
  /** The van has been seen to leave the place where its trip began. */
  underWay: boolean;
  /** By student, for each child who is aboard or still expected. */
  nextStops: Map<string, NextStop>;
}

type Forecastable = Pick<Trip, 'id' | 'routeIds'>;

interface Basis {
  course: Course;
  pastTrips: PastTrip[];
}

const readBasisRows = compiledOnce<
  Forecastable & { after: number },
  CourseRows & Pick<Basis, 'pastTrips'>
>((_, { id, routeIds, after }) =>
  selectTogether({ ...courseSelects(id, after), pastTrips: selectPastTrips(routeIds) }),
);

async function readBasis(
  db: Db,
  services: Services,
  { id, routeIds }: Forecastable,
  knownPath: readonly Fix[],
): Promise<Basis> {
  const after = millisOf(knownPath.at(-1)?.recordedAt ?? 0);
  const rows = found((await readBasisRows(db, { id, routeIds, after }))[0]);
  const { fixes, taps } = courseIn(rows, services);
  const course = { fixes: [...knownPath, ...fixes], taps };
  // A point may have come late, or the path may have been erased.
  const isWhole = knownPath.length === 0 || course.fixes.length === rows.trips[0]?.pointCount;
  return isWhole
    ? { course, pastTrips: rows.pastTrips }
    : readBasis(db, services, { id, routeIds }, []);
}

/** The one source of the times on the link, on Today and behind the approach message. */
export async function forecast(
  db: Db,
  services: Services,
  trip: Forecastable,
  boards: readonly Board[],
  previous?: Forecast,
): Promise<Forecast> {
  const { course, pastTrips } = await readBasis(db, services, trip, previous?.path ?? []);
  const learned = await learnFromPaths(db, services, pastTrips);
  const riders = boards.flatMap(({ students }) => students);
  const now = services.now();
  const plans = riders.map((child) => ({ child, stops: stopsAhead(child) }));
  const ahead = new Set(plans.flatMap(({ stops }) => stops));
  const estimates = predictArrivals(learned, course, ahead, now);

  const isUnlearned = (stop: string | null): boolean =>
    stop !== null && estimates.get(stop)?.state === 'learning';
  if (riders.some(({ visitId }) => isUnlearned(visitId))) {
    for (const run of boards) {
      for (const [visitId, estimate] of estimateByTimetable(run, course, now)) {
        if (isUnlearned(visitId)) estimates.set(visitId, estimate);
      }
    }
  }

  function describe(stop: string): NextStop {
    const estimate = estimates.get(stop) ?? { state: 'learning' };
    const spot = learned.stops.get(stop)?.place;
    return { estimate, place: spot ? offsetBy(learned.origin, spot.y, spot.x) : null };
  }

  const described = new Map(Array.from(ahead, (stop) => [stop, describe(stop)]));
  const nextStops = new Map<string, NextStop>();
  for (const { child, stops } of plans) {
    const options = stops.flatMap((stop) => described.get(stop) ?? []);
    const best =
      options.find(({ estimate }) => estimate.state === 'expected') ??
      options.find(({ place }) => place) ??
      options[0];
    if (best) nextStops.set(child.id, best);
  }
  const underWay = setOutAt(course.fixes) !== null;
  return {
    learnedFrom: digestOf(pastTrips),
    path: course.fixes,
    lastFix: endOfPath(course.fixes),
    underWay,
    nextStops,
  };
}
