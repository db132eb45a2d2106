import type { Trip } from '@pickup/core/contract/trips';
import * as z from '@pickup/core/shaken/zod';
import { assign, setup, transition } from '@/shaken/xstate';

/** A tap, and the trip that it turns out to have started. */
export const Recording = z.object({
  localId: z.string(),
  routeId: z.string(),
  tappedAt: z.number(),
  tripId: z.string().nullable(),
  /** Entries made while it ran still wait, so the server has not had its last word on the trip. */
  awaitsLog: z.boolean().optional(),
  phase: z.enum(['tapped', 'endedUnsent', 'sent', 'active', 'ended', 'expired', 'dropped']),
});
export type Recording = z.infer<typeof Recording>;

export type SeenTrip = Pick<Trip, 'id' | 'startedBy' | 'state'>;

export type TripEvent =
  | { type: 'END' | 'RESUME' | 'EXPIRE' | 'DROP' }
  /** The route's latest trip, as the server has it. */
  | { type: 'SEEN'; trip: SeenTrip | null };

type Context = Omit<Recording, 'phase'>;

const ownTrip = ({ context, event }: { context: Context; event: TripEvent }): SeenTrip | null =>
  event.type === 'SEEN' && event.trip?.startedBy === context.localId ? event.trip : null;

const confirmed = [
  { guard: 'ownTripActive', target: 'active', actions: 'keepTripId' },
  { guard: 'ownTripEnded', target: 'ended', actions: 'keepTripId' },
] as const;

const tripMachine = setup({
  types: { context: {} as Context, events: {} as TripEvent },
  guards: {
    ownTripActive: (args) => ownTrip(args)?.state === 'active',
    ownTripEnded: (args) => ownTrip(args)?.state === 'ended',
  },
  actions: { keepTripId: assign((args) => ({ tripId: ownTrip(args)?.id ?? null })) },
}).createMachine({
  id: 'trip',
  context: { localId: '', routeId: '', tappedAt: 0, tripId: null },
  initial: 'tapped',
  on: { EXPIRE: '.expired', DROP: '.dropped' },
  states: {
    // A lost reply can hide that the send arrived, so a trip may show up even here.
    tapped: { on: { END: 'endedUnsent', SEEN: confirmed } },
    endedUnsent: { on: { RESUME: 'tapped', SEEN: confirmed } },
    // Only release 0.1.0 stored this: its answer to a tap did not say which trip had begun.
    sent: { on: { SEEN: [...confirmed, { target: 'dropped' }] } },
    active: { on: { END: 'ended', SEEN: [{ guard: 'ownTripActive' }, { target: 'ended' }] } },
    // Withdrawing the last alighting reopens a trip.
    ended: { on: { RESUME: 'active', SEEN: { guard: 'ownTripActive', target: 'active' } } },
    expired: {},
    dropped: { type: 'final' },
  },
});

/** The machine is stepped rather than run, since the system can end the process at any moment. */
export function step(recording: Recording, event: TripEvent): Recording {
  const { phase, ...context } = recording;
  const before = tripMachine.resolveState({ value: phase, context });
  const [after] = transition(tripMachine, before, event);
  return after.value === phase ? recording : { ...after.context, phase: after.value };
}

export const wantsFixes = ({ phase }: Recording): boolean =>
  phase === 'tapped' || phase === 'sent' || phase === 'active';
