import { hasMovedOn } from '@pickup/core/runs/place';
import type { NoticeType } from '@pickup/core/runs/taps';
import type { MessageDraft } from '../../messages/index.ts';
import type { Act } from '../act.ts';
import type { EventDraft, Occasion } from '../events.ts';

interface Told extends Occasion {
  type: NoticeType;
  localId: string;
  academyName: string;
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
    // Taking a child off a van that they have since left for another only puts the record right.
    muted: hasMovedOn(rider) || guardian.mutedTypes.some((muted) => muted === type),
    variables: { academy: academyName, student: rider.name, stop },
  }));
}
