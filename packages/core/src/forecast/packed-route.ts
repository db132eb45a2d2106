import type { LearnedRoute, Passing, PastTrip } from './learn.ts';

/** A learned route in a fifth of the memory, since a server holds one for each van on the road. */
export interface PackedRoute extends Omit<LearnedRoute, 'trips'> {
  /** For each trip: its start, its departure, its number of fixes, and the two units of its track. */
  headings: Float64Array;
  /** Every fix of every trip, in its track's units: about half a metre on a route of 16 km. */
  fixes: Int16Array;
  /** For each trip and stop: when it passed, or NaN, how long it halted, and 1 if there was a tap. */
  passings: Float32Array;
}

const LARGEST_INT16 = 32_767;
const NUMBERS_PER_HEADING = 5;
const NUMBERS_PER_FIX = 3;
const NUMBERS_PER_PASSING = 3;

const isTime = (index: number): boolean => index % NUMBERS_PER_FIX === 0;

/** The finest unit in which all of these fit 16 bits. */
const unitFor = (values: Float32Array): number =>
  values.reduce((largest, value) => Math.max(largest, Math.abs(value)), 1) / LARGEST_INT16;

export function packRoute({ trips, ...route }: LearnedRoute): PackedRoute {
  const headings: number[] = [];
  const fixes: number[] = [];
  const passings: number[] = [];
  for (const { track, departure, visits } of trips) {
    const seconds = unitFor(track.packed.filter((_, index) => isTime(index)));
    const metres = unitFor(track.packed.filter((_, index) => !isTime(index)));
    headings.push(track.startedAt, departure, track.length, seconds, metres);
    track.packed.forEach((value, index) => {
      fixes.push(Math.round(value / (isTime(index) ? seconds : metres)));
    });
    for (const stop of route.stops.keys()) {
      const { t = NaN, halt = 0, tapped = false } = visits.get(stop) ?? {};
      passings.push(t, halt, Number(tapped));
    }
  }
  return {
    ...route,
    headings: new Float64Array(headings),
    fixes: new Int16Array(fixes),
    passings: new Float32Array(passings),
  };
}

export function unpackRoute({ headings, fixes, passings, ...route }: PackedRoute): LearnedRoute {
  const trips: PastTrip[] = [];
  const numbers = new Float32Array(fixes);
  let nextFix = 0;
  let nextPassing = 0;
  for (let next = 0; next < headings.length; next += NUMBERS_PER_HEADING) {
    const [startedAt = 0, departure = 0, length = 0, seconds = 1, metres = 1] =
      headings.subarray(next);
    const packed = numbers.subarray(nextFix, nextFix + NUMBERS_PER_FIX * length);
    nextFix += packed.length;
    for (let index = 0; index < packed.length; index++) {
      packed[index] = (packed[index] ?? 0) * (isTime(index) ? seconds : metres);
    }

    const visits = new Map<string, Passing>();
    for (const stop of route.stops.keys()) {
      const [t = NaN, halt = 0, tapped] = passings.subarray(nextPassing);
      nextPassing += NUMBERS_PER_PASSING;
      if (!Number.isNaN(t)) visits.set(stop, { t, tapped: tapped === 1, halt });
    }
    trips.push({ track: { startedAt, length, packed }, departure, visits });
  }
  return { ...route, trips };
}
