import type { Fix, Position } from '../geo.ts';
import type { Moment } from '../seoul-time.ts';
import { matchMoment } from './match.ts';
import { median, quantile } from './statistics.ts';
import {
  departureOf,
  distance,
  fixOf,
  lastFixOf,
  SAME_PLACE,
  secondsInto,
  seenAt,
  spotAt,
  trackOf,
  type Spot,
  type Track,
} from './track.ts';

/** What is known of one trip, each list in time order. A stop is any name that trips share. */
export interface Course {
  fixes: readonly Fix[];
  taps: readonly { stop: string; at: Moment }[];
}

export const TRIPS_TO_LEARN_FROM = 20;

export interface Passing {
  /** Seconds into the trip. */
  t: number;
  tapped: boolean;
  /** Seconds that the van lost there. */
  halt: number;
}

export interface PastTrip {
  track: Track;
  departure: number;
  /** Every stop that the trip came by, with or without a tap. */
  visits: Map<string, Passing>;
}

export interface LearnedRoute {
  origin: Position;
  stops: Map<string, { place: Spot; usualHalt: number }>;
  trips: PastTrip[];
}

export interface PlacedTap extends Spot {
  stop: string;
  t: number;
  /** False in a gap of the recording: the tap's time is known, and its place is not. */
  seen: boolean;
}

/** Where and when each stop was first tapped. */
export function placeTaps(track: Track, taps: Course['taps']): PlacedTap[] {
  const first = new Map<string, PlacedTap>();
  for (const { stop, at } of taps) {
    const t = secondsInto(track, at);
    if (!first.has(stop)) first.set(stop, { ...spotAt(track, t), stop, t, seen: seenAt(track, t) });
  }
  return [...first.values()];
}

/** A tap far from its stop was made late or by mistake, and says nothing of when the van was there. */
export const madeAt = (tap: PlacedTap, place: Spot): boolean =>
  !tap.seen || distance(tap, place) <= 2 * SAME_PLACE;

/** Metres a second, on the open road. */
function cruisingSpeed(track: Track): number {
  const speeds = Array.from({ length: track.length - 1 }, (_, index) => {
    const [a, b] = [fixOf(track, index), fixOf(track, index + 1)];
    return distance(a, b) / Math.max(1, b.t - a.t);
  });
  return Math.max(1, quantile(speeds, 0.75));
}

/** How much longer the van stayed around where it was at `t` than driving through would take. */
function haltAt(track: Track, t: number, speed: number): number {
  const STEP = 5;
  const here = spotAt(track, t);
  const stays = (moment: number): boolean =>
    moment >= 0 &&
    moment <= lastFixOf(track).t &&
    distance(here, spotAt(track, moment)) <= SAME_PLACE;
  let [from, until] = [t, t];
  while (stays(from - STEP / 2)) from -= STEP;
  while (stays(until + STEP / 2)) until += STEP;
  return Math.max(0, until - from - (2 * SAME_PLACE) / speed);
}

/** Finds a route's stops from where their taps were made, and when each past trip came by each. */
export function learnRoute(courses: readonly Course[]): LearnedRoute {
  const origin = courses.find(({ fixes }) => fixes.length > 0)?.fixes[0] ?? { lat: 0, lng: 0 };
  const driven = courses.flatMap(({ fixes, taps }) => {
    const track = trackOf(fixes, origin);
    const departure = departureOf(track);
    if (departure === null) return [];
    const trip: PastTrip = { track, departure, visits: new Map() };
    return { trip, speed: cruisingSpeed(track), taps: placeTaps(track, taps) };
  });
  const allTaps = driven.flatMap(({ trip, taps }) => taps.map((tap) => ({ ...tap, trip })));

  const stops: LearnedRoute['stops'] = new Map();
  for (const [stop, taps] of Map.groupBy(allTaps, (tap) => tap.stop)) {
    const seen = taps.filter((tap) => tap.seen);
    if (seen.length === 0) continue;
    const middle = { x: median(seen.map(({ x }) => x)), y: median(seen.map(({ y }) => y)) };
    const typical = seen.reduce((a, b) => (distance(a, middle) < distance(b, middle) ? a : b));
    const halts: number[] = [];
    for (const { trip, speed } of driven) {
      const tap = taps.find((it) => it.trip === trip && madeAt(it, typical));
      const passing = tap ?? matchMoment(typical.trip.track, typical.t, trip.track);
      if (!passing) continue;
      const halt = haltAt(trip.track, passing.t, speed);
      trip.visits.set(stop, { t: passing.t, tapped: tap !== undefined, halt });
      if (tap) halts.push(halt);
    }
    stops.set(stop, { place: { x: typical.x, y: typical.y }, usualHalt: median(halts) });
  }
  return { origin, stops, trips: driven.map(({ trip }) => trip) };
}
