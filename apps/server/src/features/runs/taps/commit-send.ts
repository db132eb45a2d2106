import { ApiError } from '@pickup/core/api-error';
import type { Send, SendResult } from '@pickup/core/contract/sends';
import { routesListing } from '@pickup/core/runs/board';
import { knownPlaceOf } from '@pickup/core/runs/place';
import { hasSetOutSince, riderOf } from '@pickup/core/runs/rider';
import { getsOff, isNewer, judgeTap, MAX_TAP_AGE } from '@pickup/core/runs/taps';
import { hasLapsed, isLeftOpen } from '@pickup/core/runs/trip-rules';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { v7 as newId } from 'uuid';
import { inOrder } from '../../../db/in-order.ts';
import { queueMessages } from '../../messages/index.ts';
import type { Act } from '../act.ts';
import { insertEvents } from '../events.ts';
import { loadChildren } from '../load-children.ts';
import { lockOwnRuns } from '../locks.ts';
import { putAboard, takeOff } from '../trips/aboard.ts';
import { setOut } from '../trips/set-out.ts';
import { endTripIfOver } from '../trips/trip-life.ts';
import { noticesOf } from './notices.ts';
import { answerRepeat, keepSend } from './send-record.ts';
import { loadTapFacts } from './tap-facts.ts';

interface Commit extends Send {
  reason?: string;
  /** A child who is not on the run is skipped. Otherwise the whole tap is refused. */
  skipsUnlisted?: boolean;
}

/** One tap, in two round trips: lock and read, then write its trip, events and notices. */
export async function commitSend(act: Act, send: Commit): Promise<SendResult> {
  const { db, services, now } = act;
  const { localId, routeId, studentIds, type, reason } = send;
  const routeIds = [routeId];
  const at = new Date(now.getTime() - Math.min(send.ageMs, MAX_TAP_AGE));
  const day = seoulDay(at);

  const [, facts] = await inOrder(
    () => lockOwnRuns(act, { routeIds, studentIds }),
    () => loadTapFacts(db, send, day),
  );
  const { first, route, trips, academyName } = facts;
  if (first) return answerRepeat(db, first, send);
  if (send.ageMs > MAX_TAP_AGE) throw new ApiError('tap_too_old');

  const trip = trips.find((it) => it.routeIds.includes(routeId) && !hasLapsed(it, at));
  if (trip && isLeftOpen(trip, at)) throw new ApiError('trip_left_open');
  // The route is making a later run by now, which must not take in an earlier one's taps.
  if (trip && isNewer(trip.startedAt, millisOf(at) + MAX_TAP_AGE, services.now())) {
    throw new ApiError('tap_too_old');
  }
  // A trip that runs past midnight is still making yesterday's run.
  const runDay = trip && trip.day < day ? trip.day : day;
  const { calendar, children } =
    runDay === day ? facts : await loadChildren(db, studentIds, runDay);
  const listed = children.filter((child) => routesListing(child).has(routeId));
  const unlistedIds = studentIds.filter((id) => !listed.some((child) => child.id === id));
  if (unlistedIds.length > 0 && !send.skipsUnlisted) throw new ApiError('not_found');

  const run = planRun(route, calendar);
  const riders = listed.map((child) => riderOf(child, run, at));
  // By the clock as it is now, since whatever this tap waited for has been stamped meanwhile.
  const judgedAt = services.now();
  const tap = { routeId, type, studentIds, tappedAt: at };
  const { accepted, skipped } = judgeTap(riders, tap, judgedAt);
  for (const studentId of unlistedIds) skipped.push({ studentId, reason: 'not_listed' });
  const events = accepted.map((rider) => ({
    id: newId(),
    type,
    rider,
    reason,
    place: knownPlaceOf(type, rider, trip),
    receivedBy: type === 'alighting' ? send.receivedBy : undefined,
  }));
  const eventIds = events.map(({ id }) => id);
  if (events.length === 0) {
    await keepSend(db, { ...send, skipped, eventIds }, now);
    return { notices: [], skipped };
  }

  const start =
    type === 'boarding' ? setOut(act, { run, trips, boarding: accepted, localId, at }) : null;
  const tripId = start?.tripId ?? (type === 'walking_departure' ? null : (trip?.id ?? null));
  const occasion = { routeId, tripId, day, runDay, occurredAt: at };
  const overtaken = listed.filter((child) => hasSetOutSince(child, tap, judgedAt));
  const told = { ...occasion, run, type, localId, overtaken, academyName };
  const leavingIds = getsOff(type) ? accepted.map(({ id }) => id) : [];
  const [, , , , , notices] = await inOrder(
    () => keepSend(db, { ...send, skipped, eventIds }, now),
    () => start?.write(),
    () => insertEvents(act, occasion, events),
    () => start && putAboard(db, start.tripId, eventIds),
    () => trip && getsOff(type) && takeOff(db, trip.id, { routeIds, studentIds: leavingIds }, at),
    () =>
      queueMessages(
        db,
        services,
        events.flatMap((event) => noticesOf(act, told, event)),
      ),
  );
  if (!start && trip?.aboard.length === leavingIds.length) await endTripIfOver(db, trip, at);
  return { notices, skipped };
}
