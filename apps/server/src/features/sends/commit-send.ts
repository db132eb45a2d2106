import { ApiError, found } from '@pickup/core/api-error';
import { happensAtStop } from '@pickup/core/boarding/named-stop';
import { judgeTap, MAX_TAP_AGE } from '@pickup/core/boarding/rules';
import type { Send, SendResult } from '@pickup/core/contract/sends';
import { seoulDay } from '@pickup/core/seoul-time';
import { v7 as newId } from 'uuid';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { queueMessages, type MessageDraft } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import { loadRiders } from '../board/index.ts';
import { announceBoards } from './announce-boards.ts';
import { recordEvents } from './events.ts';
import { loadHistories } from './histories.ts';
import { lockRoute } from './locks.ts';
import { answerRepeat, findSend, keepSend } from './send-record.ts';
import { activeTripId, endTripIfEmpty, seatChildren, startTrip } from './trip-life.ts';

/** One tap, in two round trips: lock and read, then write its events, trip, notices and job. */
export async function commitSend(
  db: Db,
  services: Services,
  caller: Staff,
  send: Send,
): Promise<SendResult> {
  const { localId, routeId, studentIds, type } = send;
  const now = services.now();
  const occurredAt = new Date(now.getTime() - Math.min(send.ageMs, MAX_TAP_AGE));
  const day = seoulDay(occurredAt);

  const [route, first, runningTripId, riders, histories] = await Promise.all([
    lockRoute(db, caller, routeId, now, studentIds),
    findSend(db, localId),
    activeTripId(db, routeId),
    loadRiders(db, [routeId], day, studentIds),
    loadHistories(db, send, now),
  ]);
  if (first) return answerRepeat(db, first, send);
  if (send.ageMs > MAX_TAP_AGE) throw new ApiError('tap_too_old');
  if (riders.length < studentIds.length) throw new ApiError('not_found');

  const standings = riders.map((rider) => ({ ...rider, ...found(histories.get(rider.id)) }));
  const { accepted, skipped } = judgeTap(standings, { type, studentIds, tappedAt: occurredAt });
  const children = accepted.map((rider) => ({ ...rider, eventId: newId() }));
  const record = { ...send, skipped, eventIds: children.map(({ eventId }) => eventId) };
  if (children.length === 0) {
    await keepSend(db, record, now);
    return { notices: [], skipped };
  }

  const tripId = type === 'walking_departure' ? null : (runningTripId ?? newId());
  const happening = { routeId, tripId, type, day, occurredAt };
  const drafts = children.flatMap(({ id, eventId, name, stopName, guardians, changedVans }) =>
    guardians.map((guardian): MessageDraft => ({
      ...{ routeId, tripId, type, occurredAt, localId, eventId },
      academyId: caller.academyId,
      createdBy: caller.id,
      studentId: id,
      guardianId: guardian.id,
      recipient: guardian.phone,
      muted: guardian.mutedTypes.includes(type) || (changedVans && type !== 'boarding'),
      variables: {
        academy: route.academyName,
        student: name,
        ...(stopName && happensAtStop(type, route.direction) && { stop: stopName }),
      },
    })),
  );

  const [, notices] = await Promise.all([
    Promise.all([
      keepSend(db, record, now),
      tripId && !runningTripId && startTrip(db, caller, happening, localId),
      recordEvents(db, caller, happening, children),
      tripId &&
        seatChildren(
          db,
          tripId,
          children.map(({ id }) => id),
        ),
      tripId && type !== 'boarding' && endTripIfEmpty(db, tripId, occurredAt),
    ]),
    queueMessages(db, services, drafts),
  ]);
  announceBoards(db, services, route);
  return { notices, skipped };
}
