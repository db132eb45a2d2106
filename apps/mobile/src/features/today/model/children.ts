import type { Standing } from '@pickup/core/contract/board';
import type { Today, TodayRider, TodayRun } from '@pickup/core/contract/today';

/** A child on one of today's runs. */
export type RiderOnRun = TodayRider & { run: TodayRun };

/** In the order of the day. */
const ridersOf = ({ runs }: Pick<Today, 'runs'>): RiderOnRun[] =>
  runs.flatMap((run) => run.seats.map((rider) => ({ ...rider, run })));

export const ridesOf = (today: Pick<Today, 'runs'>, id: string): RiderOnRun[] =>
  ridersOf(today).filter(({ studentId }) => studentId === id);

const UNRIDDEN: readonly Standing[] = ['missed', 'no_show', 'did_not_ride'];
const wasNotRidden = ({ standing }: TodayRider): boolean => UNRIDDEN.includes(standing);

export const isDone = ({ standing }: TodayRider): boolean =>
  standing === 'alighted' || standing === 'walked';

/** Surely expected, never tapped, and not seen since. */
export const isUnaccountedFor = ({ standing, stated, seenSince }: TodayRider): boolean =>
  standing === 'missed' && stated && !seenSince;

/** The one of a child's rides that best says where they are now. */
export const currentOf = (rides: readonly RiderOnRun[]): RiderOnRun | undefined =>
  rides.find(({ standing }) => standing === 'aboard') ??
  rides.findLast((ride) => wasNotRidden(ride) && !ride.seenSince) ??
  rides.findLast(isDone) ??
  rides.find(({ standing }) => standing === 'waiting') ??
  rides[0];

export type ChildCounts = Record<'aboard' | 'toRide' | 'done' | 'notRidden', number>;

function countedAs(rides: readonly RiderOnRun[]): keyof ChildCounts {
  const current = currentOf(rides);
  if (current?.standing === 'aboard') return 'aboard';
  if (current && wasNotRidden(current)) return 'notRidden';
  if (rides.some(({ standing }) => standing === 'waiting')) return 'toRide';
  return current && isDone(current) ? 'done' : 'notRidden';
}

/** Each child counts once, however many rides they have. */
export function countChildren(today: Pick<Today, 'runs'>): ChildCounts {
  const byChild = new Map<string, RiderOnRun[]>();
  for (const rider of ridersOf(today)) {
    byChild.set(rider.studentId, [...(byChild.get(rider.studentId) ?? []), rider]);
  }
  const counts = { aboard: 0, toRide: 0, done: 0, notRidden: 0 };
  for (const rides of byChild.values()) counts[countedAs(rides)] += 1;
  return counts;
}

export type Concern = 'missed' | 'noShow' | 'perhapsMissed' | 'seenSince' | 'carried';

function concernOf(rider: TodayRider): Concern | null {
  if (!wasNotRidden(rider)) return rider.carriedBy === null ? null : 'carried';
  if (rider.standing === 'missed' && !rider.stated) return 'perhapsMissed';
  if (rider.seenSince) return 'seenSince';
  return isUnaccountedFor(rider) ? 'missed' : 'noShow';
}

/** The rides that did not go as planned. */
export function concernsOf(today: Pick<Today, 'runs'>): Record<Concern, RiderOnRun[]> {
  const concerns: Record<Concern, RiderOnRun[]> = {
    missed: [],
    noShow: [],
    perhapsMissed: [],
    seenSince: [],
    carried: [],
  };
  for (const rider of ridersOf(today)) {
    const concern = concernOf(rider);
    if (concern) concerns[concern].push(rider);
  }
  return concerns;
}

/** No run is late, and nobody who was expected has failed to ride. */
export const isAsPlanned = ({ runs }: Pick<Today, 'runs'>): boolean =>
  runs.every(({ minutesLate, seats }) => minutesLate === null && !seats.some(wasNotRidden));
