import { isAboardKind, type AboardKind } from '../contract/alert-kind.ts';
import type { AlertTimes } from '../contract/alerts.ts';
import { getsOff } from '../runs/taps.ts';
import { millisOf, MINUTE } from '../seoul-time.ts';
import { within, type Cause } from './deadline.ts';
import {
  earliestDeparture,
  foresee,
  progressOf,
  visitsToMake,
  type Presence,
} from './foresight.ts';
import { passedAt } from './passing.ts';
import { lastStandstill, type Span } from './standstill.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import { waitAtPickUp, type Wait } from './waiting.ts';
import type { ChildAboard, WatchedTrip } from './watched-trip.ts';

/** What holds for the whole van, worked out once for all of its children. */
export interface Situation {
  trip: WatchedTrip;
  progress: Presence[];
  quietSince: number;
  /** When the van is due at its next visit, if that is known. */
  nextTapDue: number | null;
  standstill: Span | null;
  wait: Wait | null;
}

export function situationOf(trip: WatchedTrip): Situation {
  const progress = progressOf(trip);
  const hasLeft = trip.taps.some(({ type }) => getsOff(type));
  const quietSince = Math.max(millisOf(trip.lastTapAt), hasLeft ? 0 : earliestDeparture(trip));
  const dueTimes = visitsToMake(trip, progress)
    .filter(({ key }) => key !== progress.at(-1)?.visit.key)
    .flatMap((visit) => foresee(trip, progress, visit) ?? []);
  const hasGoneQuiet = millisOf(trip.path.at(-1)?.recordedAt ?? 0) > quietSince;
  return {
    trip,
    progress,
    quietSince,
    nextTapDue: dueTimes.length > 0 ? Math.min(...dueTimes) : null,
    standstill: hasGoneQuiet ? lastStandstill(trip.path, trip.times.standingStill * MINUTE) : null,
    wait: hasGoneQuiet ? waitAtPickUp(trip, progress) : null,
  };
}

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

function troublesOf(situation: Situation, child: ChildAboard): Trouble[] {
  const { trip, progress, quietSince, nextTapDue, standstill, wait } = situation;
  const { times } = trip;
  const boardedAt = millisOf(child.boardedAt);
  const visit = trip.visits.find(({ gettingOff }) => gettingOff.includes(child.id));
  const ride = progress.filter(({ at }) => at >= boardedAt);
  const waitsUntil = wait && excuses(wait, visit) ? wait.until : 0;
  const heldUpUntil = wait?.isAtStop ? waitsUntil : 0;
  // A long leg explains a silence only for a child whose own time is known from the last tap.
  const isForeseen = visit && foresee(trip, progress.slice(-1), visit) !== null;
  const quietUntil = isForeseen && nextTapDue ? within(times.overdue, nextTapDue) : 0;
  // From the last of the others, so that a class that is tapped off one by one raises nothing.
  const arrival = trip.taps.findLast(
    ({ type, place, at }) => getsOff(type) && place === 'academy' && at >= boardedAt,
  );

  return [
    { kind: 'left_at_academy', minutes: times.leftAtAcademy, from: arrival?.at },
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
      excusedUntil: waitsUntil,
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
      excusedUntil: Math.max(quietUntil, isForeseen ? waitsUntil : heldUpUntil),
    },
    { kind: 'aboard_too_long', minutes: times.aboardTooLong, from: boardedAt },
  ];
}

/** When a person last said that this child was aboard. */
const accountedAt = ({ boardedAt, seenAt }: ChildAboard): number =>
  Math.max(millisOf(boardedAt), millisOf(seenAt ?? boardedAt));

/** The first alert that a child will be due, if nobody accounts for them. */
export function firstCauseFor(situation: Situation, child: ChildAboard): Cause {
  const causes = troublesOf(situation, child).flatMap((trouble): Cause | [] => {
    const { kind, minutes, from, until = Infinity, excusedUntil = 0 } = trouble;
    if (!from) return [];
    const since = Math.max(from, accountedAt(child));
    const dueAt = Math.max(within(minutes, since), excusedUntil);
    return dueAt <= until ? { kind, since, dueAt, studentIds: [child.id] } : [];
  });
  return causes.reduce((first, cause) => (cause.dueAt < first.dueAt ? cause : first));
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
