import type { Position } from '@pickup/core/geo';

export interface Pin extends Position {
  /** A pin that keeps its id from one drawing to the next glides to its new place. */
  id?: string;
  /** Shown beside it. A pin without one is a plain ring. */
  label?: string;
  detail?: string;
  look: 'stop' | 'chosen' | 'start' | 'van' | 'stale' | 'alarm';
}

export interface Drawing {
  /** Unbroken stretches of a path. Nothing is drawn between two of them. */
  stretches: Position[][];
  pins: Pin[];
  /** Where a map on which a place is picked opens, while there is nothing to show. */
  near?: Position;
}
