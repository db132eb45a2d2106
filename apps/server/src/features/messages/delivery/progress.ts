import type { Outcome } from '@pickup/core/dispatcher';
import { closesOnlyKakao, isTrouble, type Trouble } from '@pickup/core/messages/fail-reasons';
import { HOUR, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../db/tables.ts';

/** How long a message stays with a worker that shows no sign of life. */
export const LEASE = 15 * SECOND;
/** The one retry of a message whose recipient could not be reached. */
export const RETRY_AFTER = MINUTE;
export const UNCONFIRMED_AFTER = 10 * MINUTE;
/** The latest that carriers report on a long text. */
export const LAST_REPORT = 80 * HOUR;

/** The longest pause before the gateway is called again, by what the message is waiting for. */
export const LONGEST_PAUSE = {
  gateway: 15 * SECOND,
  account: 30 * SECOND,
  report: 30 * SECOND,
  lateReport: HOUR,
};

/** How far a message's delivery has come. */
export type Progress = Pick<
  Selectable<Tables['message']>,
  | 'state'
  | 'channel'
  | 'failReason'
  | 'trouble'
  | 'dueAt'
  | 'attempt'
  | 'retried'
  | 'leftAt'
  | 'calledAt'
  | 'accepted'
  | 'holdsLine'
  | 'receipt'
  | 'sharedBy'
>;

export const after = (moment: Date, delay: number): string =>
  new Date(moment.getTime() + delay).toISOString();

/** Due by any clock, however it has been set since. */
export const AT_ONCE = new Date(0).toISOString();

/** Where the gateway's answer leaves a message. */
export function advance(current: Progress, outcome: Outcome, now: Date): Progress {
  const { result, reason = null } = outcome;
  const receipt = outcome.receipt ?? current.receipt;
  if (result === 'failed') return tryAgain(current, reason, now);
  if (result === 'accepted') return awaitReport({ ...current, accepted: true, receipt }, now);
  return {
    ...current,
    state: 'sent',
    channel: result,
    failReason: null,
    trouble: isTrouble(reason) ? reason : null,
    dueAt: null,
    receipt,
  };
}

function tryAgain(current: Progress, reason: string | null, now: Date): Progress {
  const failed = { ...giveUp(current, reason), attempt: current.attempt + 1 };
  if (!isTrouble(reason)) {
    const dueAt = current.retried ? null : after(now, RETRY_AFTER);
    return { ...failed, trouble: null, retried: true, dueAt };
  }
  const pause =
    reason === 'gateway_unavailable'
      ? Math.min(2 ** (current.attempt - 1) * SECOND, LONGEST_PAUSE.gateway)
      : LONGEST_PAUSE.account;
  // The next in line may have a template that Kakao accepts.
  return { ...failed, holdsLine: !closesOnlyKakao(reason), dueAt: after(now, pause) };
}

/** It reached nobody, and will not go by itself. */
export const giveUp = (current: Progress, reason: string | null): Progress => ({
  ...putBack(current),
  state: 'failed',
  failReason: reason,
  trouble: isTrouble(reason) ? reason : current.trouble,
  dueAt: null,
  holdsLine: false,
});

/** The gateway was not called after all, so it returns to its place in line. */
export const putBack = (current: Progress): Progress => ({
  ...current,
  dueAt: AT_ONCE,
  leftAt: null,
  calledAt: null,
  accepted: false,
  holdsLine: true,
  receipt: null,
  sharedBy: null,
});

/** It may have arrived, so it is never sent under another reference. */
export const unconfirmed = (current: Progress): Progress => ({
  ...current,
  state: 'failed',
  failReason: 'unconfirmed',
  dueAt: null,
  holdsLine: false,
});

/** It has left, or may have. Nothing remains but to ask what became of it. */
export function awaitReport(current: Progress, now: Date): Progress {
  const age = ageOf(current, now);
  if (age >= LAST_REPORT) return unconfirmed(current);
  if (age >= UNCONFIRMED_AFTER) {
    return { ...unconfirmed(current), dueAt: nextLookup(current, now, LONGEST_PAUSE.lateReport) };
  }
  const dueAt = nextLookup(current, now, Math.min(LONGEST_PAUSE.report, UNCONFIRMED_AFTER - age));
  return { ...current, state: 'queued', failReason: null, holdsLine: false, dueAt };
}

/** The gateway is not known to have it, and cannot take it now. It is repeated once that is safe. */
export const awaitGateway = (current: Progress, trouble: Trouble, now: Date): Progress => ({
  ...current,
  state: 'failed',
  failReason: trouble,
  trouble,
  holdsLine: true,
  dueAt: nextLookup(current, now, LONGEST_PAUSE.gateway),
});

// Either way, so that an attempt stamped by a clock far ahead does not stay new until that day.
const ageOf = ({ leftAt }: Progress, now: Date): number =>
  Math.abs(now.getTime() - millisOf(leftAt ?? now));

/** Most reports come within seconds and a few take days, so the pauses grow with the wait. */
const nextLookup = (current: Progress, now: Date, longest: number): string =>
  after(now, Math.max(SECOND, Math.min(ageOf(current, now) / 2, longest)));
