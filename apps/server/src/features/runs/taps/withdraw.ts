import { ApiError, found } from '@pickup/core/api-error';
import { MAX_TAP_AGE, STATUS_AFTER } from '@pickup/core/runs/taps';
import { tripToRejoin, type TripFacts } from '@pickup/core/runs/trip-rules';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import type { Selectable } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { inOrder } from '../../../db/in-order.ts';
import type { Tables } from '../../../db/tables.ts';
import { withdrawNotices } from '../../messages/index.ts';
import type { Act } from '../act.ts';
import { lockOwnRuns } from '../locks.ts';
import { putAboard } from '../trips/aboard.ts';
import {
  carriesAnyOf,
  isOnRecord,
  requireTrip,
  selectTripFacts,
  selectTrips,
} from '../trips/select-trips.ts';
import { endTripIfOver, forgetBoarding, joinTrip, reopenTrip } from '../trips/trip-life.ts';

type Event = Selectable<Tables['event']>;

/** The child's last two standing events on the event's route, the latest first. */
const latestEvents = (db: Db, { studentId, routeId }: Event): Promise<Event[]> =>
  db
    .selectFrom('standingEvent')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('routeId', '=', routeId)
    .orderBy('seq', 'desc')
    .limit(2)
    .execute();

/** Takes back a child's latest event on a route. Doing it again changes nothing. */
export async function withdraw(act: Act, eventId: string): Promise<void> {
  const { db, now } = act;
  const event = found(
    await db.selectFrom('event').selectAll().where('id', '=', eventId).executeTakeFirst(),
  );
  const { routeId, studentId } = event;
  const [, withdrawn, [latest, previous], activeTrips, student] = await inOrder(
    () => lockOwnRuns(act, { routeIds: [routeId], studentIds: [studentId] }),
    () =>
      db
        .selectFrom('withdrawal')
        .select('eventId')
        .where('eventId', '=', eventId)
        .executeTakeFirst(),
    () => latestEvents(db, event),
    () => selectTripFacts(db).where('endedAt', 'is', null).execute(),
    () =>
      db.selectFrom('student').select('deletedAt').where('id', '=', studentId).executeTakeFirst(),
  );
  if (withdrawn) return;
  if (student?.deletedAt) throw new ApiError('not_found');
  if (event.type === 'did_not_ride') throw new ApiError('boarding_withdrawn');
  // No later event rests on a no-show.
  if (latest?.id !== eventId && event.type !== 'no_show') throw new ApiError('not_latest_event');
  const trip = activeTrips.find(({ routeIds }) => routeIds.includes(routeId));
  const isRecent =
    event.day === seoulDay(now) || millisOf(now) - millisOf(event.occurredAt) < MAX_TAP_AGE;
  if (!isRecent && event.runDay !== trip?.day) throw new ApiError('too_old_to_withdraw');

  await takeBack(act, eventId);
  if (event.type === 'boarding') {
    await forgetBoarding(db, eventId);
    if (trip) await endTripIfOver(db, trip, now);
  } else if (STATUS_AFTER[event.type] === 'alighted') {
    await putBackAboard(act, found(previous), found(event.tripId), activeTrips);
  }
}

/** Marks an event as withdrawn, and corrects what guardians were told of it. */
export async function takeBack(
  { db, services, caller, now }: Act,
  eventId: string,
  { linkStays = false } = {},
): Promise<void> {
  await db
    .insertInto('withdrawal')
    .values({
      eventId,
      linkStays,
      createdBy: caller.id,
      createdByName: caller.name,
      createdAt: now,
    })
    .execute();
  await withdrawNotices(db, services, eventId, caller.id);
}

/** The child never left, so they have been in the van of their run's latest trip. */
async function putBackAboard(
  { db, now }: Act,
  boarding: Event,
  leftTripId: string,
  activeTrips: readonly TripFacts[],
): Promise<void> {
  const left = await requireTrip(db, leftTripId);
  const latest = await selectTrips(db)
    .where('day', '=', left.day)
    .where(carriesAnyOf([boarding.routeId]))
    .where(isOnRecord)
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
  const { id } = tripToRejoin(boarding.routeId, latest ?? left, activeTrips);
  await inOrder(
    () => reopenTrip(db, id),
    () => joinTrip(db, id, [boarding.routeId], now),
    () => putAboard(db, id, [boarding.id]),
  );
}
