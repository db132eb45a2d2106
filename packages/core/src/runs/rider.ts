import type { Elsewhere, Rider } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import type { DayException, Direction, Student } from '../contract/roster-entities.ts';
import type { Place } from '../contract/trips.ts';
import { millisOf, type Day, type Moment } from '../seoul-time.ts';
import { expectationOf, type Expectation } from '../timetable/plan.ts';
import { findVisit } from '../timetable/visits.ts';
import {
  isNewer,
  MAX_TAP_AGE,
  STALE_AFTER,
  STATUS_AFTER,
  type EventType,
  type Status,
} from './taps.ts';

export interface ChildEvent {
  id: string;
  type: EventType;
  routeId: string;
  routeName: string;
  departureTime: string | null;
  /** The Seoul day of its tap, and that of its run: they differ on a trip past midnight. */
  day: Day;
  runDay: Day;
  occurredAt: string;
  withdrawnAt: string | null;
  direction: Direction | null;
  visitId: string | null;
  stopName: string;
  place: Place | null;
}

/** All that is known of a child on a day. */
export interface ChildFacts extends Student {
  exceptions: DayException[];
  /** On any route, in commit order: the day's events, and any earlier boarding that has not ended. */
  events: ChildEvent[];
  /** Their boardings on trips that have not ended. */
  onTrips: { routeId: string; boardingId: string; aboard: boolean }[];
}

// A no-show or a closed trip says nothing of where a child is.
const locatesChild = ({ type }: ChildEvent): boolean =>
  type !== 'no_show' && type !== 'accounted_for' && type !== 'did_not_ride';

export function latestOf(stamps: (string | null)[]): string | null {
  const moments = stamps.flatMap((stamp) => (stamp ? millisOf(stamp) : []));
  return moments.length > 0 ? new Date(Math.max(...moments)).toISOString() : null;
}

/** A tap after midnight on yesterday's run shows for as long as it can be corrected. */
const showsOn = ({ day }: RunPlan, event: ChildEvent, now: Moment): boolean =>
  event.runDay === day ||
  (event.day === day && millisOf(now) - millisOf(event.occurredAt) < MAX_TAP_AGE);

/** A child is aboard as long as the trip says so; any other status lasts for its run. */
function statusOf(aboard: boolean, event: ChildEvent | undefined): Status {
  if (aboard) return 'aboard';
  if (!event) return 'waiting';
  return event.type === 'boarding' ? 'alighted' : STATUS_AFTER[event.type];
}

function statusEventOf(event: ChildEvent, events: ChildEvent[]): Rider['statusEvent'] {
  const { id, type, routeId, occurredAt, place } = event;
  if (STATUS_AFTER[type] !== 'alighted') return { id, type, occurredAt, place };
  const boarding = events.findLast((it) => it.type === 'boarding' && it.routeId === routeId);
  return { id, type, occurredAt, place, boardedAt: boarding?.occurredAt };
}

/** A child who was taken off the route after a tap keeps the place in which they were tapped. */
function withPlaceOf(
  event: ChildEvent | undefined,
  planned: Expectation,
  run: RunPlan,
): Expectation {
  if (!event || planned.attendance !== 'not_today') return planned;
  const visit = findVisit(run.visits, event, event.direction);
  return {
    ...planned,
    direction: event.direction,
    visitId: visit?.id ?? null,
    stopName: visit?.stopName ?? event.stopName,
    plannedTime: visit?.plannedTime ?? null,
  };
}

const setsOut = ({ type }: ChildEvent): boolean =>
  type === 'boarding' || type === 'walking_departure';

/** Whether the child has boarded another run, or left on foot, since a late tap was made. */
export const hasSetOutSince = (
  { events }: ChildFacts,
  { routeId, tappedAt }: { routeId: string; tappedAt: Moment },
  now: Moment,
): boolean =>
  events.some(
    (event) =>
      event.routeId !== routeId &&
      !event.withdrawnAt &&
      setsOut(event) &&
      isNewer(event.occurredAt, millisOf(tappedAt) + STALE_AFTER, now),
  );

function elsewhereOf(
  events: ChildEvent[],
  run: RunPlan,
  { exceptions }: Expectation,
  here?: ChildEvent,
): Elsewhere | null {
  const others = events.filter(({ routeId }) => routeId !== run.route.id);
  if (others.length === 0) return null;
  // Commit order settles only what is close in time, since a whole run may arrive late.
  function isAfter(event: ChildEvent, other: ChildEvent): boolean {
    const gap = millisOf(event.occurredAt) - millisOf(other.occurredAt);
    return Math.abs(gap) > STALE_AFTER ? gap > 0 : events.indexOf(event) > events.indexOf(other);
  }
  const latest = others.reduce((sofar, event) => (isAfter(event, sofar) ? event : sofar));
  const { type, routeId, routeName, departureTime, direction, occurredAt } = latest;
  const setOutAt =
    others.findLast((it) => it.routeId === routeId && setsOut(it))?.occurredAt ?? null;
  const overtakes = others.some((event) => setsOut(event) && here && isAfter(event, here));
  const carried = others.some(
    (event) =>
      event.type === 'boarding' &&
      exceptions.some((it) => it.carried && it.routeId === event.routeId),
  );
  return {
    type,
    routeId,
    routeName,
    departureTime,
    direction,
    occurredAt,
    setOutAt,
    overtakes,
    carried,
  };
}

/** A child as one run sees them. */
export function riderOf(child: ChildFacts, run: RunPlan, now: Moment): Rider {
  const { events: allEvents, onTrips } = child;
  const isHere = ({ routeId }: { routeId: string }): boolean => routeId === run.route.id;
  const events = allEvents.filter(({ withdrawnAt }) => !withdrawnAt);
  const onTrip = onTrips.find(isHere);
  const event = onTrip?.aboard
    ? events.find(({ id }) => id === onTrip.boardingId)
    : events.findLast((it) => isHere(it) && showsOn(run, it, now));
  const expectation = withPlaceOf(event, expectationOf(child, run), run);
  // Of yesterday's runs, all that matters is whether the child is still aboard.
  const current = events.filter(
    ({ id, runDay }) =>
      runDay >= run.day || onTrips.some(({ aboard, boardingId }) => aboard && boardingId === id),
  );

  // Field by field, since spreading them costs more than all the rules above.
  return {
    id: child.id,
    academyId: child.academyId,
    name: child.name,
    nameInitials: child.nameInitials,
    grade: child.grade,
    note: child.note,
    handoverTo: child.handoverTo,
    guardians: child.guardians,
    rides: child.rides.filter(isHere),
    deleted: child.deleted,
    attendance: expectation.attendance,
    direction: expectation.direction,
    visitId: expectation.visitId,
    stopName: expectation.stopName,
    plannedTime: expectation.plannedTime,
    stated: expectation.stated,
    exceptions: expectation.exceptions,
    expectedToday: expectation.attendance === 'expected',
    status: statusOf(onTrip?.aboard === true, event),
    statusEvent: event ? statusEventOf(event, events) : null,
    onActiveTrip: onTrip !== undefined,
    aboardElsewhere: onTrips.some((it) => it.aboard && !isHere(it)),
    elsewhere: elsewhereOf(current, run, expectation, event),
    lastEventAt: latestOf(events.filter(locatesChild).map(({ occurredAt }) => occurredAt)),
    correctedAt: latestOf(
      allEvents.filter((it) => isHere(it) && locatesChild(it)).map((it) => it.withdrawnAt),
    ),
  };
}
