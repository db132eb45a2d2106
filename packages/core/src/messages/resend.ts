import type { Notice } from '../contract/notice.ts';
import { isPass } from '../families/passes.ts';
import { HOUR, millisOf, seoulDay, type Moment } from '../seoul-time.ts';

type Judged = Pick<Notice, 'type' | 'status' | 'failReason' | 'occurredAt'>;

/** Why an administrator may not send this notice again, or null if they may. */
export function resendRefusal(
  { type, status, failReason, occurredAt }: Judged,
  now: Moment,
): 'notice_not_failed' | 'notice_unconfirmed' | 'notice_outdated' | null {
  if (status !== 'failed') return 'notice_not_failed';
  if (failReason === 'unconfirmed') return 'notice_unconfirmed';
  if (failReason === 'superseded') return 'notice_outdated';
  // A resend can pass to a corrected number, which has proved nothing.
  if (isPass(type)) return 'notice_outdated';
  // These two speak of the present. The rest state a time but no date, so they mean today.
  if (type === 'approach' || type === 'staff_alert') return 'notice_outdated';
  const recent =
    seoulDay(occurredAt) === seoulDay(now) || millisOf(now) - millisOf(occurredAt) < HOUR;
  return recent ? null : 'notice_outdated';
}
