import type { Status } from '../runs/taps.ts';
import type { ArrivalEstimate } from '../contract/arrival-estimate.ts';
import type { Leg } from '../contract/guardian-link.ts';
import type { Direction } from '../contract/roster-entities.ts';
import { millisOf, MINUTE, type Moment } from '../seoul-time.ts';

const APPROACH_MINUTES = 5;

/** Which end of a ride is at the child's own stop, and how the child stands until then. */
export const APPROACH = {
  to_academy: { leg: 'pick_up', status: 'waiting' },
  from_academy: { leg: 'drop_off', status: 'aboard' },
} as const satisfies Record<Direction, { leg: Leg; status: Status }>;

export const minutesUntil = (arrival: Moment, now: Moment): number =>
  Math.round((millisOf(arrival) - millisOf(now)) / MINUTE);

/** The minutes to name in the message; null while it is too early, or the van is already there. */
export function minutesToAnnounce(estimate: ArrivalEstimate, now: Moment): number | null {
  const minutes = estimate.state === 'expected' ? minutesUntil(estimate.at, now) : 0;
  return minutes >= 1 && minutes <= APPROACH_MINUTES ? minutes : null;
}
