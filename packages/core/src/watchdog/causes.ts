import type { AlertKind, AlertTimes } from '../contract/alerts.ts';
import { DAY, HOUR, millisOf, MINUTE, seoulDay, seoulMoment, type Moment } from '../seoul-time.ts';
import { lastStandstill, type MeasuredFix } from './standstill.ts';

/** Later than this after a trip, a look into the van says nothing about that trip. */
export const EMPTY_CHECK_WINDOW = 12 * HOUR;

export interface ChildAboard {
  id: string;
  boardedAt: Moment;
  /** When they boarded another van that they have not left either. */
  boardedElsewhereAt: Moment | null;
}

/** All that the watchdog knows of a trip. */
export interface WatchedTrip {
  times: AlertTimes;
  /** The route's, as `HH:MM` in Seoul. */
  departureTime: string | null;
  startedAt: Moment;
  endedAt: Moment | null;
  lastTapAt: Moment;
  /** When children were tapped as having reached the academy. */
  arrivals: readonly Moment[];
  aboard: readonly ChildAboard[];
  /** The latest fixes in time order; needed only when `mayBeStandingStill`. */
  path: readonly MeasuredFix[];
  /** Nobody has confirmed the empty van, and the route has had no later trip. */
  awaitsEmptyCheck: boolean;
  openAlerts: readonly { kind: AlertKind }[];
}

export interface Cause {
  kind: AlertKind;
  since: number;
  studentIds: string[];
}

type Rule = (trip: WatchedTrip, now: number) => Omit<Cause, 'kind'> | null;

const lasted = (minutes: number, since: number, until: number): boolean =>
  until - since >= minutes * MINUTE;

/** The departure nearest to the first boarding, which around midnight may be on another day. */
function departureOf({ departureTime, startedAt }: WatchedTrip): number {
  if (!departureTime) return millisOf(startedAt);
  const sameDay = millisOf(seoulMoment(seoulDay(startedAt), departureTime));
  const nearest = sameDay + Math.round((millisOf(startedAt) - sameDay) / DAY) * DAY;
  // An evening ride on the morning's route must not go unwatched all night.
  return nearest - millisOf(startedAt) > HOUR ? sameDay : nearest;
}

const quietSince = (trip: WatchedTrip): number =>
  Math.max(millisOf(trip.lastTapAt), departureOf(trip));

/** Whether the path could change the verdict. Most vans' paths need not be read or decrypted. */
export const mayBeStandingStill = (trip: WatchedTrip, now: Moment): boolean =>
  trip.aboard.length > 0 && lasted(trip.times.standingStill, quietSince(trip), millisOf(now));

/** The children aboard for whom `troubleSince` gives a moment, and the earliest such moment. */
function concerning(
  { aboard }: WatchedTrip,
  troubleSince: (child: ChildAboard) => number | null,
): ReturnType<Rule> {
  const troubled = aboard.flatMap((child) => {
    const since = troubleSince(child);
    return since === null ? [] : { id: child.id, since };
  });
  if (troubled.length === 0) return null;
  return {
    since: Math.min(...troubled.map(({ since }) => since)),
    studentIds: troubled.map(({ id }) => id).sort(),
  };
}

const RULES: Record<AlertKind, Rule> = {
  left_at_academy: (trip, now) =>
    concerning(trip, ({ boardedAt }) => {
      const since = Math.min(
        ...trip.arrivals.map(millisOf).filter((arrival) => arrival >= millisOf(boardedAt)),
      );
      return lasted(trip.times.leftAtAcademy, since, now) ? since : null;
    }),

  standing_still(trip, now) {
    const standstill = mayBeStandingStill(trip, now) && lastStandstill(trip.path);
    if (!standstill) return null;
    const since = Math.max(standstill.from, quietSince(trip));
    // Jitter moves a standstill's start by a fix or two, which must not clear and repeat its alert.
    const raised = trip.openAlerts.some(({ kind }) => kind === 'standing_still');
    const minutes = trip.times.standingStill / (raised ? 2 : 1);
    return lasted(minutes, since, Math.min(now, standstill.until))
      ? concerning(trip, () => since)
      : null;
  },

  no_tap(trip, now) {
    const since = quietSince(trip);
    return lasted(trip.times.noTap, since, now) ? concerning(trip, () => since) : null;
  },

  two_vans: (trip) =>
    concerning(trip, ({ boardedAt, boardedElsewhereAt }) =>
      boardedElsewhereAt === null
        ? null
        : Math.max(millisOf(boardedAt), millisOf(boardedElsewhereAt)),
    ),

  empty_check_missing({ endedAt, awaitsEmptyCheck, times }, now) {
    if (endedAt === null || !awaitsEmptyCheck) return null;
    const since = millisOf(endedAt);
    const due = lasted(times.emptyCheckMissing, since, now) && now - since <= EMPTY_CHECK_WINDOW;
    return due ? { since, studentIds: [] } : null;
  },
};

/** Each reason for which a trip should have an open alert now. */
export function causesForAlarm(trip: WatchedTrip, now: Moment): Cause[] {
  return (Object.keys(RULES) as AlertKind[]).flatMap((kind) => {
    const cause = RULES[kind](trip, millisOf(now));
    return cause ? { kind, ...cause } : [];
  });
}
