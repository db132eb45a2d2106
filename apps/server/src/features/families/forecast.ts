import { predictArrivals } from '@pickup/core/arrival/predict';
import { stopsAhead } from '@pickup/core/arrival/stops';
import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import { offsetBy, withoutSpikes, type Fix, type Position } from '@pickup/core/geo';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { Seat } from '../board/index.ts';
import { learnFromPaths, readJourney, type RouteWay } from './journeys.ts';

export interface NextStop {
  estimate: ArrivalEstimate;
  place: Position | null;
}

export interface Forecast {
  lastFix: Fix | undefined;
  /** By student, for each child who is aboard or still expected. */
  nextStops: Map<string, NextStop>;
}

/** The one source of the times on the link, on Today and behind the approach message. */
export async function forecast(
  db: Db,
  services: Services,
  {
    route,
    tripId,
    students,
  }: { route: RouteWay; tripId: string; students: Omit<Seat, 'routeId'>[] },
): Promise<Forecast> {
  const [learned, journey] = await Promise.all([
    learnFromPaths(db, services, route),
    readJourney(db, services, route, tripId),
  ]);
  const plans = students.map((child) => ({ child, stops: stopsAhead(child, route.direction) }));
  const ahead = new Set(plans.flatMap(({ stops }) => stops));
  const estimates = predictArrivals(learned, journey, ahead, services.now());

  function describe(stop: string): NextStop {
    const estimate = estimates.get(stop) ?? { state: 'learning' };
    const spot = estimate.state !== 'learning' && learned.stops.get(stop)?.place;
    return { estimate, place: spot ? offsetBy(learned.origin, spot.y, spot.x) : null };
  }

  const nextStops = new Map<string, NextStop>();
  for (const { child, stops } of plans) {
    const options = stops.map(describe);
    const best =
      options.find(({ estimate }) => estimate.state === 'expected') ??
      options.find(({ place }) => place) ??
      options[0];
    if (best) nextStops.set(child.id, best);
  }
  return { lastFix: withoutSpikes(journey.fixes).at(-1), nextStops };
}
