import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import type { Outcome } from '@pickup/core/dispatcher';
import { isTrouble, type Trouble } from '@pickup/core/messages/fail-reasons';
import { HOUR, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';

/** How long a message stays with a worker, or its job, that shows no sign of life. */
export const LEASE = 15 * SECOND;
export const RETRY_AFTER = MINUTE;
export const UNCONFIRMED_AFTER = 10 * MINUTE;
/** The latest that carriers report on a long text. */
export const LAST_REPORT = 80 * HOUR;

/** How long after its event a message may still go by itself. */
export const shelfLife = (type: MessageType): number => (type === 'approach' ? 2 * MINUTE : HOUR);

/** The columns of a message that say how far its delivery has come. */
export interface Progress {
  status: NoticeStatus;
  failReason: string | null;
  trouble: Trouble | null;
  dueAt: string | null;
  attempt: number;
  retried: boolean;
  leftAt: string | null;
  receipt: string | null;
}

export const after = (moment: Date, delay: number): string =>
  new Date(moment.getTime() + delay).toISOString();

/** Where an outcome leaves a message. An unknown fate is treated as `accepted`. */
export function advance(current: Progress, outcome: Outcome, now: Date): Progress {
  const { result, reason = null } = outcome;
  const receipt = outcome.receipt ?? current.receipt;
  switch (result) {
    case 'kakao':
    case 'sms':
    case 'lms': {
      const trouble = isTrouble(reason) ? reason : null;
      const status = result === 'kakao' ? 'sent_kakao' : 'sent_sms';
      return { ...current, status, failReason: null, trouble, receipt, dueAt: null };
    }
    case 'failed':
      return {
        ...giveUp(current, reason),
        dueAt: current.retried ? null : after(now, RETRY_AFTER),
        attempt: current.attempt + 1,
        retried: true,
      };
    case 'accepted': {
      const age = now.getTime() - millisOf(current.leftAt ?? now);
      const dueAt = age < LAST_REPORT ? after(now, pauseBeforeLookup(age)) : null;
      return age < UNCONFIRMED_AFTER
        ? { ...current, status: 'queued', failReason: null, receipt, dueAt }
        : { ...unconfirmed(current), receipt, dueAt };
    }
  }
}

/** It reached nobody, and will not go by itself. */
export const giveUp = (current: Progress, reason: string | null): Progress => ({
  ...current,
  status: 'failed',
  failReason: reason,
  trouble: isTrouble(reason) ? reason : null,
  dueAt: null,
  leftAt: null,
  receipt: null,
});

/** It may have arrived, so it is never sent under another reference. */
export const unconfirmed = (current: Progress): Progress => ({
  ...current,
  status: 'failed',
  failReason: 'unconfirmed',
  dueAt: null,
});

/** Most reports come within seconds and a few take days, so the pauses grow with the wait. */
function pauseBeforeLookup(age: number): number {
  const longest = age < UNCONFIRMED_AFTER ? Math.min(30 * SECOND, UNCONFIRMED_AFTER - age) : HOUR;
  return Math.max(SECOND, Math.min(age / 2, longest));
}
