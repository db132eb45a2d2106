import { distance, spotOf, type Spot } from '../forecast/track.ts';
import type { Position } from '../geo.ts';
import type { Pass } from './usual-road.ts';

/** Where a stop most likely is. */
export interface Landmark extends Position {
  /** How the latest few trips came by it. */
  passes: readonly Pass[];
  /** Every place along the road where it may be, in metres from here. */
  stretch: readonly Spot[];
  /** Metres from one of those within which a van that is at the stop may be. */
  radius: number;
  /** A first trip or two may have been driven or tapped wrongly. */
  isSure: boolean;
}

/** Metres: a school's frontage, and a receiver's error. */
const PINNED_RADIUS = 100;

/** A place that a person has pinned, or where the van itself was just seen. */
export const landmarkAt = ({ lat, lng }: Position): Landmark => ({
  lat,
  lng,
  passes: [],
  stretch: [{ x: 0, y: 0 }],
  radius: PINNED_RADIUS,
  isSure: true,
});

export function metresFrom(landmark: Landmark, position: Position): number {
  const spot = spotOf(position, landmark);
  return Math.min(...landmark.stretch.map((place) => distance(place, spot)));
}

/** A pin overrules what was learned. Past trips still show the road to it, unless it has moved. */
export function pinned(pin: Position, learned: Landmark | undefined): Landmark {
  const isSamePlace = learned && metresFrom(learned, pin) <= PINNED_RADIUS;
  return { ...landmarkAt(pin), passes: isSamePlace ? learned.passes : [] };
}
