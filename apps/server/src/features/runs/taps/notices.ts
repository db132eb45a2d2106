import type { Rider } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import { LATE_AFTER } from '@pickup/core/messages/compose';
import { hasMovedOn } from '@pickup/core/runs/place';
import { hasGoneOn } from '@pickup/core/runs/standing';
import type { NoticeType } from '@pickup/core/runs/taps';
import { millisOf } from '@pickup/core/seoul-time';
import type { MessageDraft } from '../../messages/index.ts';
import type { Act } from '../act.ts';
import type { EventDraft, Occasion } from '../events.ts';

interface Told extends Occasion {
  run: RunPlan;
  type: NoticeType;
  localId: string;
  academyName: string;
  /** Those who have set out on another run since the tap was made. */
  overtaken: readonly { id: string }[];
}

/** The guardians have had newer word from another van, so this tap only puts the record right. */
function isOldNews({ type, run, overtaken }: Told, rider: Rider): boolean {
  if (overtaken.some(({ id }) => id === rider.id)) return true;
  if (type !== 'no_show') return hasMovedOn(rider);
  return rider.elsewhere?.carried === true || hasGoneOn(rider, run);
}

/** What each guardian is told of a tap's event. */
export function noticesOf(
  { caller, services }: Act,
  told: Told,
  event: EventDraft,
): MessageDraft[] {
  const { type, localId, routeId, tripId, occurredAt, academyName } = told;
  const { rider, place } = event;
  const stop = place === 'stop' && rider.stopName ? rider.stopName : undefined;
  const late = millisOf(services.now()) - millisOf(occurredAt) > LATE_AFTER || undefined;
  const direction = type === 'boarding' ? (rider.direction ?? undefined) : undefined;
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
    variables: { academy: academyName, student: rider.name, stop, late, direction },
  }));
}
