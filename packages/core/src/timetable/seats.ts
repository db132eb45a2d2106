import type { RunPlan } from '../contract/plan.ts';
import type { Guess, WeekRun } from '../contract/week.ts';
import type { Expectation } from './plan.ts';

type Seated = Pick<Expectation, 'direction' | 'visitId' | 'stated'>;

export type Load = Omit<WeekRun, 'day' | 'departureTime'>;

/**
 * The most children aboard at once. `placeOf` numbers the stops in driving order, from 0. At a stop
 * children get off first, and a ride with no direction keeps its seat all the way.
 */
function mostAboard(riders: readonly Seated[], placeOf: (rider: Seated) => number): number {
  const changeAt: (number | undefined)[] = [];
  let aboard = 0;
  for (const rider of riders) {
    if (rider.direction !== 'to_academy') aboard += 1;
    if (rider.direction === null) continue;
    const place = placeOf(rider);
    changeAt[place] = (changeAt[place] ?? 0) + (rider.direction === 'to_academy' ? 1 : -1);
  }
  let most = aboard;
  for (const change of changeAt) {
    aboard += change ?? 0;
    most = Math.max(most, aboard);
  }
  return most;
}

/** How full a run is with the riders whom it expects, and what of that is a guess. */
export function loadOf({ visits }: RunPlan, riders: readonly Seated[]): Load {
  const [first, last] = [0, visits.length + 1];
  const places = new Map<string | null, { place: number; orderStated: boolean }>(
    visits.map(({ id, orderStated }, index) => [id, { place: index + 1, orderStated }]),
  );
  const isPlaced = ({ visitId }: Seated): boolean => places.get(visitId)?.orderStated === true;
  const listedPlace = ({ visitId }: Seated): number => places.get(visitId)?.place ?? last;

  /** At best, a stop whose place is a guess frees its seats first and fills them last. */
  function bestPlace(rider: Seated): number {
    if (isPlaced(rider)) return listedPlace(rider);
    return rider.direction === 'to_academy' ? last : first;
  }

  const stated = riders.filter((rider) => rider.stated);
  const seatsUsed = mostAboard(riders, listedPlace);
  const seatsCertain = mostAboard(stated, bestPlace);
  const guesses: Guess[] = [];
  if (visits.length > 1 && !riders.every(isPlaced)) guesses.push('order');
  if (stated.length < riders.length) guesses.push('weekdays');
  // Stops that the route does not list have no order either.
  if (guesses.length === 0 && seatsCertain < seatsUsed) guesses.push('order');

  return {
    toAcademy: riders.filter(({ direction }) => direction === 'to_academy').length,
    fromAcademy: riders.filter(({ direction }) => direction === 'from_academy').length,
    seatsUsed,
    seatsCertain,
    guesses,
  };
}

export const lacksSeats = (load: Load, vehicle: { seats: number | null } | null): boolean =>
  load.seatsCertain > (vehicle?.seats ?? Infinity);

/** 14, or 12~14 where a guess leaves it open. */
export const formatSeats = ({ seatsCertain, seatsUsed }: Load): string =>
  seatsCertain === seatsUsed ? `${seatsUsed}` : `${seatsCertain}~${seatsUsed}`;
