import type { Board, Rider } from '@pickup/core/contract/board';
import { applyTap } from '@pickup/core/runs/apply-tap';
import { isAboard } from '@pickup/core/runs/standing';
import { MAX_TAP_AGE, type Tap } from '@pickup/core/runs/taps';
import { isUnderWay, studentIdsOf, type PendingSend, type SendRow } from '../sends/pending-send';

export const tapOf = (send: PendingSend): Tap => ({ ...send, studentIds: studentIdsOf(send) });

/** The children as they will stand once the sends under way have committed. */
export const foresee = (students: Rider[], sends: readonly SendRow[]): Rider[] =>
  sends
    .filter(isUnderWay)
    .reduce((riders, send) => applyTap(riders, tapOf(send), send.tappedAt), students);

/**
 * Who of this run is in the van. A boarding counts even if it was not sent, until something newer
 * is known of the child; an unsent alighting does not.
 */
export function ridersInVan(students: Rider[], sends: readonly SendRow[]): Rider[] {
  const afterSend = (riders: Rider[], send: SendRow): Rider[] => {
    if (isUnderWay(send)) return foresee(riders, [send]);
    const isUnsentBoarding = send.type === 'boarding' && send.phase !== 'partlySent';
    return isUnsentBoarding ? applyTap(riders, tapOf(send), send.tappedAt + MAX_TAP_AGE) : riders;
  };
  return sends.reduce(afterSend, students).filter(isAboard);
}

/** The van's one head count, whatever runs its children are on. */
export const headCount = ({ van, students }: Board, sends: readonly SendRow[]): number =>
  van.aboardOtherRuns + ridersInVan(students, sends).length;
