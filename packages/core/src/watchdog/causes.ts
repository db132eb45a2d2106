import { AlertKind } from '../contract/alerts.ts';
import { DAY, millisOf, MINUTE, seoulDay, seoulMoment, type Moment } from '../seoul-time.ts';
import { lastStandstill, type Span } from './standstill.ts';
import type { ChildAboard, OpenAlert, WatchedTrip } from './watched-trip.ts';

/** A van that boards earlier than this before its time is not waiting: it is running off schedule. */
const LONGEST_WAIT_TO_DEPART = 30 * MINUTE;

export interface Cause {
  kind: AlertKind;
  since: number;
  studentIds: string[];
}

/** What one rule judges. */
interface Case {
  trip: WatchedTrip;
  now: number;
  /** The alert of the rule's own kind. */
  open: OpenAlert | undefined;
  /** What the graver rules have found. */
  graver: readonly Cause[];
}

type Finding = Omit<Cause, 'kind'> | null;

const lasted = (minutes: number, since: number, until: number): boolean =>
  until - since >= minutes * MINUTE;

/** The time for which a van that has just boarded is waiting, which may be after midnight. */
function departureOf({ departureTime, startedAt, anyoneAlighted }: WatchedTrip): number {
  const start = millisOf(startedAt);
  if (!departureTime || anyoneAlighted) return start;
  const sameDay = millisOf(seoulMoment(seoulDay(start), departureTime));
  const next = sameDay < start ? sameDay + DAY : sameDay;
  return next - start <= LONGEST_WAIT_TO_DEPART ? next : start;
}

const quietSince = (trip: WatchedTrip): number =>
  Math.max(millisOf(trip.lastTapAt), departureOf(trip));

/** When a person last said that this child was aboard. */
const accountedAt = ({ boardedAt, seenAt }: ChildAboard): number =>
  Math.max(millisOf(boardedAt), millisOf(seenAt ?? boardedAt));

/** Whether the path could change the verdict. Most vans' paths need not be read or decrypted. */
export const mayBeStandingStill = (trip: WatchedTrip, now: Moment): boolean =>
  trip.aboard.length > 0 && lasted(trip.times.standingStill, quietSince(trip), millisOf(now));

/** The children aboard for whom `troubleSince` gives a moment, and the earliest such moment. */
function concerning(
  { aboard }: WatchedTrip,
  troubleSince: (child: ChildAboard) => number | null,
): Finding {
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

/**
 * Since when `trouble` has gone on with nobody accounting for the child, if that is `minutes` or
 * more. Once the alert names them, the trouble's end changes nothing: only a person's word does.
 */
function unaccountedSince(
  { open, now }: Case,
  child: ChildAboard,
  minutes: number,
  trouble: Span | null,
): number | null {
  const accounted = accountedAt(child);
  if (trouble) {
    const since = Math.max(trouble.from, accounted);
    if (lasted(minutes, since, trouble.until)) return since;
  }
  if (!open?.studentIds.includes(child.id)) return null;
  const answered = accounted > millisOf(open.since) && !lasted(minutes, accounted, now);
  return answered ? null : millisOf(open.since);
}

function quietStandstill(trip: WatchedTrip, now: number): Span | null {
  if (!mayBeStandingStill(trip, now)) return null;
  const span = lastStandstill(trip.path, trip.times.standingStill * MINUTE);
  return span && { from: Math.max(span.from, quietSince(trip)), until: Math.min(span.until, now) };
}

const RULES: Record<AlertKind, (it: Case) => Finding> = {
  left_at_academy(it) {
    const { trip, now } = it;
    return concerning(trip, (child) => {
      const missed = trip.arrivals.map(millisOf).filter((at) => at >= millisOf(child.boardedAt));
      if (missed.length === 0) return null;
      const left = { from: Math.min(...missed), until: now };
      return unaccountedSince(it, child, trip.times.leftAtAcademy, left);
    });
  },

  standing_still(it) {
    const { trip, now } = it;
    const still = quietStandstill(trip, now);
    return concerning(trip, (child) =>
      unaccountedSince(it, child, trip.times.standingStill, still),
    );
  },

  no_tap(it) {
    const { trip, now } = it;
    const silence = { from: quietSince(trip), until: now };
    return concerning(trip, (child) => unaccountedSince(it, child, trip.times.noTap, silence));
  },

  aboard_too_long(it) {
    const { trip, now, graver } = it;
    return concerning(trip, (child) => {
      // It catches what the other rules miss, and is no second alarm for the same child.
      const named = graver.some(({ studentIds }) => studentIds.includes(child.id));
      const ride = named ? null : { from: millisOf(child.boardedAt), until: now };
      return unaccountedSince(it, child, trip.times.aboardTooLong, ride);
    });
  },

  two_vans: ({ trip }) =>
    concerning(trip, ({ boardedAt, boardedElsewhereAt }) =>
      boardedElsewhereAt === null
        ? null
        : Math.max(millisOf(boardedAt), millisOf(boardedElsewhereAt)),
    ),

  empty_check_missing({ trip: { endedAt, awaitsEmptyCheck, times }, now }) {
    if (endedAt === null || !awaitsEmptyCheck) return null;
    const since = millisOf(endedAt);
    return lasted(times.emptyCheckMissing, since, now) ? { since, studentIds: [] } : null;
  },
};

/** Each reason for which a trip should have an open alert now, the gravest first. */
export function causesForAlarm(trip: WatchedTrip, now: Moment): Cause[] {
  const causes: Cause[] = [];
  for (const kind of AlertKind.options) {
    const open = trip.openAlerts.find((alert) => alert.kind === kind);
    const finding = RULES[kind]({ trip, now: millisOf(now), open, graver: causes });
    if (finding) causes.push({ kind, ...finding });
  }
  return causes;
}
