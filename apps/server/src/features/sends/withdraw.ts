import { ApiError, found } from '@pickup/core/api-error';
import { MAX_TAP_AGE } from '@pickup/core/boarding/rules';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import type { Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';
import { withdrawNotices } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import { announceBoards } from './announce-boards.ts';
import { recordEvents } from './events.ts';
import { lockRoute } from './locks.ts';
import { activeTripId, endTripIfEmpty, reopenTrip, seatChildren } from './trip-life.ts';

type Event = Selectable<Tables['event']>;

/** Takes back a child's latest event on a route. Doing it again changes nothing. */
export async function withdraw(
  db: Db,
  services: Services,
  caller: Staff,
  eventId: string,
): Promise<void> {
  const now = services.now();
  const event = found(
    await db.selectFrom('event').selectAll().where('id', '=', eventId).executeTakeFirst(),
  );
  const { routeId, studentId, tripId } = event;
  const [route, withdrawn, latest, runningTripId, student] = await Promise.all([
    lockRoute(db, caller, routeId, now, [studentId]),
    db.selectFrom('withdrawal').select('eventId').where('eventId', '=', eventId).executeTakeFirst(),
    latestEvent(db, event),
    activeTripId(db, routeId),
    db
      .selectFrom('student')
      .select('deletedAt')
      .where('id', '=', studentId)
      .executeTakeFirstOrThrow(),
  ]);
  if (withdrawn) return;
  if (student.deletedAt) throw new ApiError('not_found');
  if (latest?.id !== eventId) throw new ApiError('not_latest_event');
  const recent =
    event.day === seoulDay(now) || millisOf(now) - millisOf(event.occurredAt) < MAX_TAP_AGE;
  if (!recent && tripId !== runningTripId) throw new ApiError('too_old_to_withdraw');

  await takeBack(db, services, caller, event, runningTripId);
  announceBoards(db, services, route);
}

const latestEvent = (db: Db, { studentId, routeId }: Event): Promise<Event | undefined> =>
  db
    .selectFrom('standingEvent')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('routeId', '=', routeId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

async function takeBack(
  db: Db,
  services: Services,
  caller: Staff,
  event: Event,
  runningTripId: string | undefined,
): Promise<void> {
  const now = services.now();
  const { id: eventId, studentId, tripId } = event;
  await db
    .insertInto('withdrawal')
    .values({ eventId, createdBy: caller.id, createdByName: caller.name, createdAt: now })
    .execute();
  await withdrawNotices(db, services, eventId, caller.id);
  if (!tripId) return;

  await db
    .deleteFrom('tripStudent')
    .where('tripId', '=', tripId)
    .where('studentId', '=', studentId)
    .execute();
  const previous = await latestEvent(db, event);
  if (event.type === 'boarding') {
    await seatChildren(db, tripId, [studentId]);
    await endTripIfEmpty(db, tripId, now);
    // It was carried over from an earlier trip, and guardians were told of the original.
    if (previous?.type === 'boarding')
      await takeBack(db, services, caller, previous, runningTripId);
  } else {
    await putBackAboard(db, caller, found(previous), runningTripId ?? tripId);
  }
}

async function putBackAboard(
  db: Db,
  caller: Staff,
  boarding: Event,
  tripId: string,
): Promise<void> {
  if (boarding.tripId === tripId) {
    await reopenTrip(db, tripId);
  } else {
    // The van has begun another trip with the child still in it, so the boarding carries over.
    const child = { eventId: newId(), id: boarding.studentId, stopName: boarding.stopName };
    await recordEvents(db, caller, { ...boarding, tripId }, [child]);
  }
  await seatChildren(db, tripId, [boarding.studentId]);
}
