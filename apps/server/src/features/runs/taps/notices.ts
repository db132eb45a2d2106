import type { Rider } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import { hasMovedOn } from '@pickup/core/runs/place';
import { hasGoneOn } from '@pickup/core/runs/standing';
import type { NoticeType } from '@pickup/core/runs/taps';
import type { MessageDraft } from '../../messages/index.ts';
import type { Act } from '../act.ts';
import type { EventDraft, Occasion } from '../events.ts';

interface Told extends Occasion {
  run: RunPlan;
  type: NoticeType;
  localId: string;
  academyName: string;
}

/** The guardians have had newer word from another van, so this tap only puts the record right. */
function isOldNews({ type, run }: Told, rider: Rider): boolean {
  if (type !== 'no_show') return hasMovedOn(rider);
  return rider.elsewhere?.carried === true || hasGoneOn(rider, run);
}

/** What each guardian is told of a tap's event. */
export function noticesOf({ caller }: Act, told: Told, event: EventDraft): MessageDraft[] {
  const { type, localId, routeId, tripId, occurredAt, academyName } = told;
  const { rider, place } = event;
  const stop = place === 'stop' && rider.stopName ? rider.stopName : undefined;
  return rider.guardians.map((guardian) => ({
    type,
    localId,
    routeId,
    tripId,
    occurredAt,
    eventId: event.id,
    academyId: caller.academyId,
    createdBy: caller.id,
    studentId: rider.id,
    guardianId: guardian.id,
    recipient: guardian.phone,
    muted: isOldNews(told, rider) || guardian.mutedTypes.some((muted) => muted === type),
    variables: { academy: academyName, student: rider.name, stop },
  }));
}
