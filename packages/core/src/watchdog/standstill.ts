import { median, quantile } from '../forecast/statistics.ts';
import { metresBetween, type Fix, type Position } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf, SECOND } from '../seoul-time.ts';

export interface Span {
  from: number;
  until: number;
}

export interface Standstill extends Span {
  spot: Position;
}

/** Where the fixes of one half-minute put the van, whether there was one of them or thirty. */
interface Sample extends Position, Span {
  accuracy: number;
}

/** Metres. A parked phone's fixes wander by 30 m, and now and then by three times that. */
const WANDER = 100;
/** Metres. Fixes that scatter further than this cannot be told from driving. */
const WIDEST_SCATTER = 500;
/** A slowing van is within `WANDER` of its spot for about this long before it stops. */
const ROLLING_IN = 15 * SECOND;

const middleOf = (positions: readonly Position[]): Position => ({
  lat: median(positions.map(({ lat }) => lat)),
  lng: median(positions.map(({ lng }) => lng)),
});

function samplesOf(path: readonly Fix[]): Sample[] {
  const intervals = new Map<number, Fix[]>();
  for (const fix of path) {
    const interval = Math.floor(millisOf(fix.recordedAt) / POINT_INTERVAL);
    const fixes = intervals.get(interval) ?? [];
    fixes.push(fix);
    intervals.set(interval, fixes);
  }
  return Array.from(intervals.values(), (fixes) => {
    const times = fixes.map(({ recordedAt }) => millisOf(recordedAt));
    const accuracy = median(fixes.map((fix) => fix.accuracy ?? 0));
    return { ...middleOf(fixes), accuracy, from: Math.min(...times), until: Math.max(...times) };
  });
}

/**
 * How far off the samples really are, whatever they claim. A van's true position lies close to
 * halfway between the one before and the one after; the calmest quarter leaves out its turns.
 */
function scatterOf(samples: readonly Sample[]): number {
  const swerves = samples.flatMap((sample, index) => {
    const [before, after] = [samples[index - 1], samples[index + 1]];
    if (!before || !after) return [];
    const halfway = { lat: (before.lat + after.lat) / 2, lng: (before.lng + after.lng) / 2 };
    return metresBetween(sample, halfway);
  });
  // Three times the lower quartile takes in nearly all of a normal scatter.
  return Math.min(3 * quantile(swerves, 0.25), WIDEST_SCATTER);
}

/**
 * Finds the spot where a path spent most of its last `lookBack` milliseconds, and gives the longest
 * span in which the van was there most of the time. The rest of that span is taken for strays.
 */
export function lastStandstill(path: readonly Fix[], lookBack: number): Standstill | null {
  const samples = samplesOf(path);
  const end = samples.at(-1)?.until ?? 0;
  const latest = samples.filter(({ until }) => end - until <= lookBack);
  const spot = middleOf(latest);
  const radius = Math.max(WANDER, scatterOf(latest));
  const there = samples.flatMap((sample, index) =>
    metresBetween(sample, spot) <= Math.max(radius, sample.accuracy) ? { ...sample, index } : [],
  );

  const last = there.at(-1);
  if (!last) return null;
  const first = there.find(({ index }, earlier) => {
    const shareThere = (there.length - earlier) / (last.index - index + 1);
    return shareThere > 0.5;
  });
  // A fix speaks only until the next is due: silence is no proof of standing still.
  return { spot, from: (first ?? last).from + ROLLING_IN, until: last.until + POINT_INTERVAL };
}
