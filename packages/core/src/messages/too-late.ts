import type { MessageType } from '../contract/notice.ts';
import { PASS_LIFE } from '../families/passes.ts';
import { HOUR, millisOf, MINUTE, seoulDay, type Moment } from '../seoul-time.ts';
import type { MessageVariables } from './compose.ts';

export interface Perishable {
  type: MessageType;
  occurredAt: Moment;
  resentAt: Moment | null;
  /** Null for a message that tells of no alert. */
  alertIsOpen: boolean | null;
}

/** Whether a message may no longer go by itself. */
export function isTooLate(
  message: Perishable & { variables?: Pick<MessageVariables, 'news'> },
  now: Moment,
): boolean {
  const { type, occurredAt, resentAt, alertIsOpen } = message;
  if (alertIsOpen !== null) return !alertIsOpen;

  const age = millisOf(now) - millisOf(resentAt ?? occurredAt);
  // It was made while the clock was wrong, so the time that it states is false.
  if (age < -HOUR) return true;
  if (type === 'family_code') return age > PASS_LIFE.family_code / 2;
  if (type === 'approach') return age > 2 * MINUTE;
  const holdsAllDay =
    type === 'correction' || (type === 'announcement' && message.variables?.news !== 'delay');
  if (holdsAllDay && seoulDay(occurredAt) === seoulDay(now)) return false;
  return age > HOUR;
}
