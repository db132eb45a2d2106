import type { NoticeStatus } from '@pickup/core/contract/notice';
import { Counter } from 'prom-client';
import type { Services } from '../../../services.ts';
import type { Claim } from './claims.ts';

/** Gives the way to tell open screens, and the metrics, that a text has a new status. */
export function statusAnnouncer({
  changes,
  metrics,
}: Services): (claim: Claim, status: NoticeStatus) => void {
  const outcomes = new Counter({
    name: 'pickup_message_outcomes_total',
    help: 'Messages that delivery moved to a status',
    labelNames: ['status'],
    registers: [metrics],
  });

  return (claim, status) => {
    outcomes.inc({ status });
    const { id, academyId } = claim;
    const routeId = claim.routeId ?? undefined;
    const hasArrived = status === 'sent_kakao' || status === 'sent_sms';
    // An alert shows whom its messages have reached, so those change more than themselves.
    if (hasArrived && claim.type !== 'staff_alert') {
      changes.announce({ academyId, routeId, kind: 'delivery', delivered: { id, status } });
    } else {
      changes.announce({ academyId, routeId });
    }
  };
}
