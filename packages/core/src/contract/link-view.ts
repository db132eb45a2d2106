import type { EventType } from '../runs/taps.ts';
import type { Day } from '../seoul-time.ts';
import * as z from '../shaken/zod.ts';
import { ArrivalEstimate } from './arrival-estimate.ts';
import { Instant } from './fields.ts';
import type { ApproachWish } from './guardian-link.ts';

/** The ride that a link was sent for. A place is null where the route's direction is not known. */
export interface LinkedRide {
  boardedAt: string;
  from: string | null;
  to: string | null;
  /** `at` is null when a forgotten trip was closed: nobody knows when the child really left. */
  end: { type: EventType; at: string | null } | null;
}

const Position = z.object({ lat: z.number(), lng: z.number() });

export const VanPosition = Position.extend({
  recordedAt: Instant,
  /** This child's own stop, once it has been learned. */
  stop: Position.nullable(),
  estimate: ArrivalEstimate,
});
export type VanPosition = z.infer<typeof VanPosition>;

/** Why the van is not shown. `not_yet` and `passed` are only for a child who has not boarded. */
export const Unseen = z.enum([
  'not_yet',
  'passed',
  'ride_over',
  'too_long',
  'not_recorded',
  'no_fix_yet',
]);
export type Unseen = z.infer<typeof Unseen>;

export interface RideDay {
  day: Day;
  /** `absent` is a guardian's word, which a guardian can undo; `excused` is the academy's. */
  state: 'riding' | 'absent' | 'excused';
  /** The crew may not see a change any more. */
  mustCall: boolean;
}

/** Everything that a guardian's link ever reveals. */
export interface LinkView {
  now: string;
  trial: boolean;
  academy: { name: string; phone: string };
  student: string;
  ride: LinkedRide;
  van: VanPosition | Unseen;
  tiles: { url: string; attribution: string } | null;
  /** Empty where the academy does not offer the message. */
  approach: ApproachWish[];
  days: RideDay[];
}
