import type { FailReason } from '@pickup/core/messages/fail-reasons';
import { supersedes } from '@pickup/core/messages/supersedes';
import { isTooLate } from '@pickup/core/messages/too-late';
import type { Claim } from './claims.ts';

/** Why a message must not be sent now or later, or null if it may. */
export function objectionTo(claim: Claim, now: Date): FailReason | null {
  const deviceIsGone = claim.medium === 'push' && !claim.pushAddress;
  if (claim.recipientRemoved || deviceIsGone) return 'recipient_removed';
  if (claim.overtakers.some((later) => supersedes(later, claim))) return 'superseded';
  if (isTooLate(claim, now)) return 'too_late';
  // Without these a false message would stand. Each follows another, so they cannot run away.
  const takesBack =
    claim.type === 'correction' ||
    claim.type === 'absence_undone' ||
    claim.variables.news?.endsWith('_undone');
  return !takesBack && claim.beyondCap ? 'daily_cap' : null;
}
