import { isAboardKind, type AboardKind } from '../contract/alert-kind.ts';
import type { AlertTimes } from '../contract/alerts.ts';
import { getOrAdd } from '../get-or-add.ts';
import { getsOff } from '../runs/taps.ts';
import { millisOf, MINUTE, SECOND } from '../seoul-time.ts';
import { headStartOf, within, type Cause } from './deadline.ts';
import { foresee } from './foresight.ts';
import { passedAt } from './passing.ts';
import type { Situation } from './situation.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { Wait } from './waiting.ts';
import type { ChildAboard, WatchedTrip } from './watched-trip.ts';

/** Longer than a red light, or a run of fixes that jump. */
const LONGEST_PAUSE_IN_A_DRIVE = 170 * SECOND;
/** While nobody is overdue, a van may take this much longer to get away from a wait. */
const SLOW_START = 2 * MINUTE;
/** Between the taps of a class that gets off one by one. */
const NEXT_CHILD_OFF = 20 * SECOND;

/** Something is amiss `from` a moment, and worth an alert if it lasts for `minutes`. */
interface Trouble {
  kind: AboardKind;
  minutes: number;
  from: number | null | undefined;
  until?: number;
  /** It has an innocent reason until then. */
  excusedUntil?: number;
}

/** A wait explains nothing about a child who should have got off by then. */
function excuses({ visit }: Wait, ownVisit: WatchedVisit | undefined): boolean {
  if (!ownVisit) return true;
  return ownVisit !== visit && (visit.guessed || ownVisit.guessed || !comesBefore(ownVisit, visit));
}

/** It counts from the first of the others, but a class that is still being tapped off may finish. */
function leftAtAcademy({ taps, aboard, times }: WatchedTrip, boardedAt: number): Trouble {
  const minutes = times.leftAtAcademy;
  const arrivals = taps
    .filter(({ type, place, at }) => getsOff(type) && place === 'academy' && at >= boardedAt)
    .map(({ at }) => at);
  const [first = 0, latest = 0] = [arrivals[0], arrivals.at(-1)];
  const isLongLine = aboard.length > 2 || latest - first > minutes * MINUTE;
  const excusedUntil = isLongLine ? latest + NEXT_CHILD_OFF : 0;
  return { kind: 'left_at_academy', minutes, from: first, excusedUntil };
}

/** Until when a long leg explains a silence: as foreseen for this child, or else as the fixes show. */
function onLongLegUntil(situation: Situation, isForeseen: boolean): number {
  const { trip, quietSince, nextTapDue, drivingAt } = situation;
  if (isForeseen && nextTapDue) return within(trip.times.overdue, nextTapDue);
  if (!drivingAt) return 0;
  return Math.min(drivingAt + LONGEST_PAUSE_IN_A_DRIVE, within(2 * trip.times.noTap, quietSince));
}

function troublesOf(
  situation: Situation,
  visit: WatchedVisit | undefined,
  boardedAt: number,
): Trouble[] {
  const { trip, progress, quietSince, standstill, wait } = situation;
  const { times } = trip;
  const ride = progress.filter(({ at }) => at >= boardedAt);
  const waitsUntil = wait && excuses(wait, visit) ? wait.until : 0;
  const heldUpUntil = wait?.isAtStop ? waitsUntil : 0;
  const isForeseen = visit !== undefined && foresee(trip, progress.slice(-1), visit) !== null;
  const quietUntil = onLongLegUntil(situation, isForeseen);

  return [
    leftAtAcademy(trip, boardedAt),
    {
      kind: 'passed_stop',
      minutes: times.passedStop,
      from: visit && passedAt(trip, ride, visit),
      excusedUntil: waitsUntil,
    },
    {
      kind: 'standing_still',
      minutes: times.standingStill,
      from: standstill && Math.max(standstill.from, quietSince),
      until: standstill?.until,
      excusedUntil: waitsUntil + SLOW_START,
    },
    {
      kind: 'aboard_too_long',
      minutes: times.overdue,
      from: visit && foresee(trip, progress, visit),
      excusedUntil: heldUpUntil,
    },
    {
      kind: 'no_tap',
      minutes: times.noTap,
      from: quietSince,
      excusedUntil: Math.max(quietUntil, isForeseen ? waitsUntil : 0),
    },
    { kind: 'aboard_too_long', minutes: times.aboardTooLong, from: boardedAt },
  ];
}

/** When a person last said that this child was aboard. */
const accountedAt = ({ boardedAt, seenAt }: ChildAboard): number =>
  Math.max(millisOf(boardedAt), millisOf(seenAt ?? boardedAt));

function firstCauseFor(child: ChildAboard, troubles: readonly Trouble[]): Cause {
  const causes = troubles.flatMap((trouble): Cause | [] => {
    const { kind, minutes, from, until = Infinity, excusedUntil = 0 } = trouble;
    if (!from) return [];
    const since = Math.max(from, accountedAt(child));
    const unexcusedAt = within(minutes, since, headStartOf(kind));
    const dueAt = Math.max(unexcusedAt, excusedUntil);
    return dueAt <= until ? { kind, since, dueAt, unexcusedAt, studentIds: [child.id] } : [];
  });
  return causes.reduce((first, cause) => (cause.dueAt < first.dueAt ? cause : first));
}

/** Gives the first alert that a child will be due, if nobody accounts for them. */
export function firstCauseIn(situation: Situation): (child: ChildAboard) => Cause {
  // Those who got on together and get off together have the same troubles.
  const troublesOfRide = new Map<string, Trouble[]>();
  return (child) => {
    const visit = situation.trip.visits.find(({ gettingOff }) => gettingOff.includes(child.id));
    const boardedAt = millisOf(child.boardedAt);
    const ride = [boardedAt, visit?.routeId, visit?.key].join();
    const troubles = getOrAdd(troublesOfRide, ride, () => troublesOf(situation, visit, boardedAt));
    return firstCauseFor(child, troubles);
  };
}

/** For how long a sighting answers each kind. */
const TIME_OF: Record<AboardKind, keyof AlertTimes> = {
  left_at_academy: 'leftAtAcademy',
  passed_stop: 'passedStop',
  standing_still: 'standingStill',
  no_tap: 'noTap',
  aboard_too_long: 'overdue',
};

/**
 * The open alert that names a child, unless a person has answered it. Neither the trouble's end
 * nor a second trouble takes them out of it.
 */
export function unansweredCauseFor(
  trip: WatchedTrip,
  child: ChildAboard,
  now: number,
): Cause | null {
  const accounted = accountedAt(child);
  for (const { kind, studentIds, ...alert } of trip.openAlerts) {
    if (!isAboardKind(kind) || !studentIds.includes(child.id)) continue;
    const since = millisOf(alert.since);
    const answered = accounted > since && now < within(trip.times[TIME_OF[kind]], accounted);
    if (!answered) return { kind, since, dueAt: now, studentIds: [child.id] };
  }
  return null;
}
