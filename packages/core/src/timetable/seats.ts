import type { Route, Visit } from '../contract/roster-entities.ts';
import type { Guess, PlanWarning, WeekRun } from '../contract/week.ts';
import type { Expectation } from './plan.ts';

type Seated = Pick<Expectation, 'direction' | 'visitId' | 'stated'>;

interface Course {
  route: Pick<Route, 'departureTime' | 'departureStated'>;
  visits: readonly Pick<Visit, 'id' | 'orderStated'>[];
}

export type Load = Omit<WeekRun, 'day' | 'departureTime'>;

/** Where along a run each rider gets on or off, with its stops numbered in driving order. */
class Tally {
  private fromTheStart = 0;
  private readonly changeAt: number[];

  constructor(places: number) {
    this.changeAt = new Array<number>(places).fill(0);
  }

  /** A ride with no direction keeps its seat all the way. */
  add({ direction }: Seated, place: number): void {
    if (direction !== 'to_academy') this.fromTheStart += 1;
    if (direction === null) return;
    this.changeAt[place] = (this.changeAt[place] ?? 0) + (direction === 'to_academy' ? 1 : -1);
  }

  /** At a stop, children get off before others get on. */
  mostAboard(): number {
    let aboard = this.fromTheStart;
    let most = aboard;
    for (const change of this.changeAt) {
      aboard += change;
      most = Math.max(most, aboard);
    }
    return most;
  }
}

/** How full a run is with the riders whom it expects, and what of that is a guess. */
export function loadOf({ route, visits }: Course, riders: readonly Seated[]): Load {
  const [first, last] = [0, visits.length + 1];
  const places = new Map<string | null, number>(visits.map(({ id }, index) => [id, index + 1]));
  const asListed = new Tally(last + 1);
  const atBest = new Tally(last + 1);
  const guesses = new Set<Guess>();
  if (route.departureTime && !route.departureStated) guesses.add('departure');

  let toAcademy = 0;
  let fromAcademy = 0;
  for (const rider of riders) {
    if (rider.direction === 'to_academy') toAcademy += 1;
    if (rider.direction === 'from_academy') fromAcademy += 1;
    const place = places.get(rider.visitId) ?? last;
    const placeStated = visits[place - 1]?.orderStated === true;
    // At best, a stop whose place is a guess frees its seats first and fills them last.
    const bestPlace = rider.direction === 'to_academy' ? last : first;
    asListed.add(rider, place);
    if (rider.stated) atBest.add(rider, placeStated ? place : bestPlace);
    else guesses.add('weekdays');
    if (!placeStated && visits.length > 0) guesses.add('order');
  }

  return {
    toAcademy,
    fromAcademy,
    seatsUsed: asListed.mostAboard(),
    seatsCertain: atBest.mostAboard(),
    guesses: [...guesses].sort(),
  };
}

export const lacksSeats = (load: Load, vehicle: { seats: number | null } | null): boolean =>
  load.seatsCertain > (vehicle?.seats ?? Infinity);

export function seatWarnings(
  routeId: string,
  run: Omit<WeekRun, 'departureTime'>,
  vehicle: { id: string; seats: number | null } | null | undefined,
): PlanWarning[] {
  if (!vehicle || !lacksSeats(run, vehicle)) return [];
  return [{ kind: 'too_few_seats', day: run.day, routeIds: [routeId], subjectId: vehicle.id }];
}

/** 14, or 12~14 where a guess leaves it open. */
export const formatSeats = ({ seatsCertain, seatsUsed }: Load): string =>
  seatsCertain === seatsUsed ? `${seatsUsed}` : `${seatsCertain}~${seatsUsed}`;
