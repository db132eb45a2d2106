import type { ListedGuardian } from '../contract/guardians.ts';
import type { MessageType } from '../contract/notice.ts';
import { DAY, MINUTE } from '../seoul-time.ts';

/** A pass is a message that lets a guardian sign in, once and within this long. */
export const PASS_LIFE = { family_code: 10 * MINUTE, family_invitation: 7 * DAY };
export type PassType = keyof typeof PASS_LIFE;

export const isPass = (type: MessageType): type is PassType => type in PASS_LIFE;

/** Whom "invite everyone" reaches: one guardian for each number that has no way in yet. */
export function toInvite(guardians: readonly ListedGuardian[]): ListedGuardian[] {
  const waiting = guardians.filter(
    ({ opensBy, invitedAt, signIns }) => opensBy && !invitedAt && signIns.length === 0,
  );
  return [...new Map(waiting.map((guardian) => [guardian.phone, guardian])).values()];
}
