import { millisOf, SECOND, type Moment } from './seoul-time.ts';

export interface Position {
  lat: number;
  lng: number;
}

export interface Fix extends Position {
  recordedAt: Moment;
  /** The error that it admits, in metres. */
  accuracy?: number | null;
}

const EARTH_RADIUS = 6_371_008.8;
/** Metres a second: 180 km/h. */
export const IMPOSSIBLE_SPEED = 50;
/** Fixes come every 30 s, so a longer silence than this means that several went missing. */
export const LONGEST_SILENCE = 100 * SECOND;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The place so many metres north and east of another, for distances within a city. */
export function offsetBy(from: Position, north: number, east: number): Position {
  const metresPerDegree = radians(EARTH_RADIUS);
  return {
    lat: from.lat + north / metresPerDegree,
    lng: from.lng + east / (metresPerDegree * Math.cos(radians(from.lat))),
  };
}

export const timeBetween = (a: Fix, b: Fix): number =>
  millisOf(b.recordedAt) - millisOf(a.recordedAt);

const drivable = (a: Fix, b: Fix): boolean =>
  metresBetween(a, b) <= (IMPOSSIBLE_SPEED * timeBetween(a, b)) / SECOND;

/** Leaves out each fix that no van could have reached while its two nearest fixes agree. */
export function withoutSpikes<F extends Fix>(path: readonly F[]): F[] {
  return path.filter((fix, index) => {
    const [twoBefore, before, after, twoAfter] = [-2, -1, 1, 2].map((step) => path[index + step]);
    if ((before && drivable(before, fix)) || (after && drivable(fix, after))) return true;
    const [first, second] = before
      ? after
        ? [before, after]
        : [twoBefore, before]
      : [after, twoAfter];
    return !(first && second && drivable(first, second));
  });
}

/** A path in time order, as unbroken stretches: where the van went between two is not known. */
export function drawablePath<F extends Fix>(path: readonly F[]): F[][] {
  const stretches: F[][] = [];
  for (const fix of withoutSpikes(path)) {
    const stretch = stretches.at(-1) ?? [];
    const previous = stretch.at(-1);
    if (previous && timeBetween(previous, fix) <= LONGEST_SILENCE) stretch.push(fix);
    else stretches.push([fix]);
  }
  return stretches;
}
