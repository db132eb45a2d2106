import type { ArrivalEstimate } from '../contract/arrival-estimate.ts';
import { LONGEST_SILENCE } from '../geo.ts';
import { DAY, HOUR, millisOf, SECOND, type Moment } from '../seoul-time.ts';
import {
  madeAt,
  placeTaps,
  type Course,
  type LearnedRoute,
  type PastTrip,
  type PlacedTap,
} from './learn.ts';
import { matchMoment, type Match } from './match.ts';
import { FEWEST_TRIPS, meanBetween } from './statistics.ts';
import {
  approachesTo,
  clamp,
  departureOf,
  distance,
  fixOf,
  lastFixOf,
  SAME_PLACE,
  trackOf,
  type Spot,
  type Track,
} from './track.ts';

/** The quicker trips, bar the freaks: a guardian had better wait for the van than the van for them. */
const QUANTILES = [0.1, 0.5] as const;
/** One trip cannot show how much quicker another may be, so this share is taken off its times. */
const LONE_TRIP_MARGIN = 0.08;
/** Today's pace is judged as if so many seconds at the usual pace had gone before it. */
const PACE_INERTIA = 1800;
/** Seconds by which a tap and the van's position can disagree about when it was at a stop. */
const LEEWAY = 60;
/** Metres within which a van has come by a stop. */
const NEAR = 2 * SAME_PLACE;

/** Each of these halves a past trip's say. */
const HALVED_BY = { tripsSince: 10, timeOfDay: HOUR, mismatchMetres: 30 };
/** What is left of its say if it drove to a stop not needed today, or never came by one that is. */
const OTHER_WAY = 0.1;

interface Today {
  track: Track;
  /** Seconds into the trip of the latest fix. */
  t: number;
  departure: number | null;
  taps: PlacedTap[];
  /** The stops with no tap so far, and whether the van has to call at each. */
  calls: Map<string, boolean>;
}

/** A past trip, from the moment at which it was where the van is now. */
interface Precedent {
  trip: PastTrip;
  t: number;
  pace: number;
  weight: number;
}

/** How many milliseconds later in the day one trip began than another, within half a day. */
function laterInDay(track: Track, other: Track): number {
  const apart = track.startedAt - other.startedAt;
  return apart - Math.round(apart / DAY) * DAY;
}

function matchToday(today: Today, trip: PastTrip, earliest: number): Match | null {
  const match = matchMoment(today.track, today.t, trip.track, earliest);
  const sameStart = distance(fixOf(today.track, 0), fixOf(trip.track, 0)) <= SAME_PLACE;
  if (!match || !sameStart || today.departure !== null) return match;
  // A van that is still filling up leaves by the clock, however early its first child boarded.
  const sameTimeOfDay = today.t + laterInDay(today.track, trip.track) / SECOND;
  return { ...match, t: clamp(sameTimeOfDay, 0, trip.departure) };
}

function findPrecedents(route: LearnedRoute, today: Today): Precedent[] {
  return route.trips.flatMap((trip, index) => {
    const shared = today.taps.flatMap(({ stop, t }) => {
      const visit = trip.visits.get(stop);
      return visit ? { today: t, then: visit.t } : [];
    });
    const lastBehind = shared.findLast((stop) => stop.today <= today.t);
    const match = matchToday(today, trip, (lastBehind?.then ?? 0) - LEEWAY);
    if (!match) return [];

    const [since = { today: Infinity, then: Infinity }] = shared;
    const tookToday = Math.max(0, today.t - Math.max(since.today, today.departure ?? Infinity));
    const tookThen = Math.max(0, match.t - Math.max(since.then, trip.departure));
    const detours = [...today.calls].filter(([stop, calls]) => trip.visits.has(stop) !== calls);
    const weight =
      (OTHER_WAY ** detours.length * 0.5 ** ((route.trips.length - index) / HALVED_BY.tripsSince)) /
      (1 + Math.abs(laterInDay(today.track, trip.track)) / HALVED_BY.timeOfDay) /
      (1 + match.mismatch / HALVED_BY.mismatchMetres);
    const pace = (tookToday + PACE_INERTIA) / (tookThen + PACE_INERTIA);
    return { trip, t: match.t, pace, weight };
  });
}

/** Seconds that a precedent would have needed until `arrival`, with today's halts and pace. */
function timeToGo(route: LearnedRoute, today: Today, from: Precedent, arrival: number): number {
  let seconds = arrival - from.t;
  for (const [stop, { t, tapped, halt }] of from.trip.visits) {
    if (t <= from.t || t >= arrival || !today.calls.has(stop)) continue;
    if (!today.calls.get(stop)) seconds -= tapped ? Math.min(halt, seconds) : 0;
    else if (!tapped) seconds += (route.stops.get(stop)?.usualHalt ?? 0) - halt;
  }
  return seconds * from.pace;
}

/**
 * When the van should reach each stop `ahead`: those at which a child has yet to get on or off.
 * Each past trip says how long it took from where the van is now, and the likest count most.
 */
export function predictArrivals(
  route: LearnedRoute,
  course: Course,
  ahead: ReadonlySet<string>,
  now: Moment,
): Map<string, ArrivalEstimate> {
  const track = trackOf(course.fixes, route.origin);
  const taps = placeTaps(track, course.taps).filter((tap) => {
    const stop = route.stops.get(tap.stop);
    return stop && madeAt(tap, stop.place);
  });
  const calls = new Map(Array.from(route.stops.keys(), (stop) => [stop, ahead.has(stop)]));
  for (const { stop } of taps) calls.delete(stop);
  const today = { track, taps, calls, t: lastFixOf(track).t, departure: departureOf(track) };
  const fixedAt = track.startedAt + today.t * SECOND;
  const fresh = track.length > 0 && millisOf(now) - fixedAt <= LONGEST_SILENCE;
  const precedents = fresh ? findPrecedents(route, today) : [];

  const timesTo = (stop: string, from: Precedent[]): { value: number; weight: number }[] =>
    from.flatMap((precedent) => {
      const visit = precedent.trip.visits.get(stop);
      if (!visit) return [];
      return { value: timeToGo(route, today, precedent, visit.t), weight: precedent.weight };
    });

  /** Whether the van came by a stop when it was due there, and has driven away from it. */
  function droveOnFrom(stop: string, place: Spot): boolean {
    if (distance(lastFixOf(track), place) <= NEAR) return false;
    return approachesTo(track, place, NEAR).some(({ t }) => {
      const samples = timesTo(stop, findPrecedents(route, { ...today, t }));
      return samples.length > 0 && meanBetween(samples, ...QUANTILES) <= LEEWAY;
    });
  }

  function estimate(stop: string): ArrivalEstimate {
    // A trip that began at this stop shows nothing of the way there.
    const known = route.trips.filter(({ visits, departure }) => {
      const visit = visits.get(stop);
      return visit?.tapped && visit.t > departure;
    });
    const place = route.stops.get(stop)?.place;
    if (!place) return { state: 'learning' };
    if (!fresh) return { state: 'stale' };
    const samples = timesTo(stop, precedents);
    if (samples.length < clamp(known.length, 1, FEWEST_TRIPS)) {
      if (known.length === 0) return { state: 'learning' };
      // Past trips end at the last stop, so no road beyond it is known.
      return { state: droveOnFrom(stop, place) ? 'passed' : 'off_course' };
    }
    const seconds = meanBetween(samples, ...QUANTILES);
    if (seconds < -LEEWAY) {
      // A van that never came near may only be taking its stops in another order.
      return { state: approachesTo(track, place, NEAR).length > 0 ? 'passed' : 'off_course' };
    }
    const margin = LONE_TRIP_MARGIN / samples.length ** 2;
    const at = Math.max(millisOf(now), fixedAt + (1 - margin) * seconds * SECOND);
    return { state: 'expected', at: new Date(at).toISOString() };
  }

  return new Map(Array.from(ahead, (stop) => [stop, estimate(stop)]));
}
