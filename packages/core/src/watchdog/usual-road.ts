// Lays a van's fixes along the road that past trips took by a stop, by the Viterbi algorithm. That
// tells a pass from fixes that jump, and from the other side of the road.
import { distance, spotAt, spotOf, type Spot, type Track } from '../forecast/track.ts';
import type { Fix, Position } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf } from '../seoul-time.ts';

/** A past trip was at the stop `t` seconds into its track. */
export interface Pass {
  track: Track;
  origin: Position;
  t: number;
}

/** A road is where a past trip was every 15 s, from four minutes before the stop until four after. */
const STEP = 15;
const STOP = 16;
const PLACES = 2 * STOP + 1;
/** The places at each end, by which a van usually joins the road and leaves it. */
const END = 3;
/** Metres by which two trips' fixes at one place differ, as a standard deviation. */
const SCATTER = 55;
/** Metres along the road within which a van has not left the stop. */
const KERB = 60;

/** Each is the negative logarithm of a likelihood, so they add up. */
const COSTS = {
  /** Of gaining no place, one place and so on, in the time between two points. */
  advance: [2.2, 1.4, 1, 1.8, 2.8, 4, 5],
  jump: 5.5,
  fixElsewhere: 5,
  joinAtEnd: 2,
  sideRoad: 4,
};

/** The likeliest way in which the van came to be somewhere. */
interface Way {
  cost: number;
  /** When it came to the stop, if it has. */
  reachedAt: number | null;
}

interface Ways {
  /** To each place on the road. */
  along: Way[];
  /** To anywhere else, with the road still ahead, and with it behind. */
  before: Way;
  beyond: Way;
}

interface Sample extends Spot {
  at: number;
  /** Milliseconds since the one before. */
  gap: number;
}

const NO_WAY: Way = { cost: Infinity, reachedAt: null };
const OUTSET: Way = { cost: 0, reachedAt: null };

const cheaper = (a: Way, b: Way): Way => (b.cost < a.cost ? b : a);
const plus = ({ cost, reachedAt }: Way, more: number): Way => ({ cost: cost + more, reachedAt });

const roadOf = ({ track, t }: Pass): Spot[] =>
  Array.from({ length: PLACES }, (_, place) => spotAt(track, t + (place - STOP) * STEP));

function wayTo(place: number, { along, before }: Ways, { at, gap }: Sample): Way {
  const joining = place < END ? COSTS.joinAtEnd : COSTS.sideRoad;
  let best = place < STOP ? plus(before, joining) : NO_WAY;
  for (let gained = 0; ; gained++) {
    const from = along[place - gained];
    const advance = COSTS.advance[Math.round((gained * POINT_INTERVAL) / gap)];
    if (!from || advance === undefined) return best;
    if (from.cost + advance >= best.cost) continue;
    const justReachedAt = place >= STOP ? at - (gap * (place - STOP)) / gained : null;
    best = { cost: from.cost + advance, reachedAt: from.reachedAt ?? justReachedAt };
  }
}

function waysAfter(ways: Ways, sample: Sample, road: readonly Spot[]): Ways {
  const along = road.map((spot, place) => {
    const misfit = (distance(sample, spot) / SCATTER) ** 2 / 2;
    return plus(wayTo(place, ways, sample), Math.min(misfit, COSTS.jump));
  });
  const offTheEnd = ways.along.slice(-END).reduce(cheaper, ways.beyond);
  const turnedOff = plus(ways.along.slice(STOP + 2).reduce(cheaper), COSTS.sideRoad);
  return {
    along,
    before: plus(ways.before, COSTS.fixElsewhere),
    beyond: plus(cheaper(offTheEnd, turnedOff), COSTS.fixElsewhere),
  };
}

/** The likeliest way along one past trip. It has a `reachedAt` only if it has left the stop again. */
function likeliestWay(fixes: readonly Fix[], pass: Pass): Way {
  const road = roadOf(pass);
  const along = road.map((_, place) => (place < STOP ? OUTSET : NO_WAY));
  let ways: Ways = { along, before: OUTSET, beyond: NO_WAY };
  let lastAt: number | undefined;
  for (const fix of fixes) {
    const at = millisOf(fix.recordedAt);
    const gap = lastAt === undefined ? POINT_INTERVAL : at - lastAt;
    ways = waysAfter(ways, { ...spotOf(fix, pass.origin), at, gap }, road);
    lastAt = at;
  }

  const best = [ways.before, ways.beyond, ...ways.along].reduce(cheaper);
  const stop = spotAt(pass.track, pass.t);
  const sinceStop = road.slice(STOP, ways.along.indexOf(best) + 1);
  const hasLeft = best === ways.beyond || sinceStop.some((spot) => distance(spot, stop) > KERB);
  return hasLeft ? best : { cost: best.cost, reachedAt: null };
}

/** When a van came to a stop that it has since left, going by the past trip that fits it best. */
export const cameAndWentAt = (fixes: readonly Fix[], passes: readonly Pass[]): number | null =>
  passes.map((pass) => likeliestWay(fixes, pass)).reduce(cheaper, NO_WAY).reachedAt;

/** Whether the past trips' roads have anything to say of these fixes: a third lie on one. */
export function isOnUsualRoad(fixes: readonly Fix[], passes: readonly Pass[]): boolean {
  return passes.some((pass) => {
    const road = roadOf(pass);
    const onIt = fixes
      .map((fix) => spotOf(fix, pass.origin))
      .filter((spot) => road.some((place) => distance(spot, place) <= 2 * SCATTER));
    return onIt.length >= fixes.length / 3;
  });
}
