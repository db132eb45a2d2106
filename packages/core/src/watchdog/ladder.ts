import type { LadderSettings, Medium } from '../contract/ladder.ts';
import { millisOf, MINUTE, SECOND, type Moment } from '../seoul-time.ts';

export type Audience = 'crew' | 'drivers' | 'administrators' | 'emergencyContact' | 'allStaff';

/** Whom each rung tells, and how. */
export const RUNGS = {
  prompt: { audiences: ['crew'], media: ['push'] },
  crew: { audiences: ['crew'], media: ['text', 'push'] },
  administrators: { audiences: ['administrators'], media: ['text', 'push'] },
  calls: {
    audiences: ['crew', 'drivers', 'administrators', 'emergencyContact'],
    media: ['call', 'push'],
  },
  drill: { audiences: ['allStaff', 'emergencyContact'], media: ['text', 'push', 'call'] },
} satisfies Record<string, { audiences: Audience[]; media: Medium[] }>;
export type Rung = keyof typeof RUNGS;

export const ROUNDS_OF_CALLS = 15;
const MESSAGES: Rung[] = ['prompt', 'crew', 'administrators'];

export const LADDERS = {
  child: MESSAGES.concat(Array<Rung>(ROUNDS_OF_CALLS).fill('calls')),
  empty_check: MESSAGES,
  late_runs: ['prompt', 'administrators'],
  drill: ['drill'],
} satisfies Record<string, Rung[]>;
export type Ladder = keyof typeof LADDERS;

export type LadderTimes = Pick<LadderSettings, 'crew' | 'escalation' | 'calls'>;
export const DEFAULT_RUNG_TIMES = { crew: 1, calls: 2 };

export const PAUSE = 5 * MINUTE;
/** The administrators' time is a promise, so their rung allows for a sweep and for delivery. */
const HEAD_START = 15 * SECOND;

/** Where an incident stands on its ladder. */
export interface Climb {
  ladder: Ladder;
  openedAt: Moment;
  /** How many rungs have been climbed, and when the last was. */
  climbed: number;
  climbedAt: Moment;
  /** The first acknowledgement, and the latest. */
  firstAcknowledgedAt: Moment | null;
  acknowledgedAt: Moment | null;
}

/** Either way, so that a stamp from a clock that was far ahead holds nothing up. */
export const timeSince = (moment: Moment, now: Moment): number =>
  Math.abs(millisOf(now) - millisOf(moment));

export const isPausing = (acknowledgedAt: Moment | null, now: Moment): boolean =>
  acknowledgedAt !== null && timeSince(acknowledgedAt, now) < PAUSE;

export const rungsClimbed = ({ ladder, climbed }: Pick<Climb, 'ladder' | 'climbed'>): Rung[] =>
  LADDERS[ladder].slice(0, climbed);

export const isAtTop = ({ ladder, climbed }: Pick<Climb, 'ladder' | 'climbed'>): boolean =>
  climbed >= LADDERS[ladder].length;

/** Messages are timed from the incident's start, so that no late sweep delays the next rung. */
function waitFor(rung: Rung, times: LadderTimes): number {
  const toAdministrators = times.escalation * MINUTE - HEAD_START;
  if (rung === 'administrators') return toAdministrators;
  return rung === 'crew' ? Math.min(times.crew * MINUTE, toAdministrators) : 0;
}

/**
 * The rungs to climb now, in order. All overdue messages go together, but a round of calls always
 * leaves time to answer what went before it. With no crew to answer, nothing waits for one. Only the
 * first acknowledgement holds back a message, so no pressing keeps the administrators unaware.
 */
export function dueRungs(climb: Climb, times: LadderTimes, now: Moment, hasCrew = true): Rung[] {
  const ahead: Rung[] = LADDERS[climb.ladder].slice(climb.climbed);
  if (ahead[0] === 'calls') {
    if (isPausing(climb.acknowledgedAt, now)) return [];
    return timeSince(climb.climbedAt, now) >= times.calls * MINUTE ? ['calls'] : [];
  }
  if (isPausing(climb.firstAcknowledgedAt, now)) return [];
  const waited = hasCrew ? timeSince(climb.openedAt, now) : Infinity;
  return ahead.filter((rung) => rung !== 'calls' && waited >= waitFor(rung, times));
}
