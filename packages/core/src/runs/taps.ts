import { HOUR, millisOf, SECOND, type Moment } from '../seoul-time.ts';

/** The notices that a guardian may choose to do without. */
export const MUTABLE_TYPES = ['boarding', 'alighting', 'arrival', 'walking_departure'] as const;
export type MutableType = (typeof MUTABLE_TYPES)[number];

export const NOTICE_TYPES = [...MUTABLE_TYPES, 'no_show'] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

/** The last two take a child off a trip that is being closed, and have no notice. */
export const EVENT_TYPES = [...NOTICE_TYPES, 'accounted_for', 'did_not_ride'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const STATUSES = ['waiting', 'aboard', 'alighted', 'walked'] as const;
export type Status = (typeof STATUSES)[number];

export const SKIP_REASONS = [
  'already_aboard',
  'not_aboard',
  'already_walked',
  'aboard_a_van',
  'trip_not_ended',
  'stale_tap',
  'not_waiting',
  'needs_handover',
  'not_listed',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const CANCEL_WINDOW = 3 * SECOND;
export const MAX_TAP_AGE = 4 * HOUR;

/** Two phones' taps this close together may commit in either order. */
export const STALE_AFTER = 30 * SECOND;

export const STATUS_AFTER: Record<EventType, Status> = {
  boarding: 'aboard',
  alighting: 'alighted',
  arrival: 'alighted',
  accounted_for: 'alighted',
  walking_departure: 'walked',
  no_show: 'waiting',
  did_not_ride: 'waiting',
};

export const getsOff = (type: EventType): boolean => type === 'alighting' || type === 'arrival';

/** What a tap is judged by. A `Rider` has it all. */
export interface Tappable {
  id: string;
  status: Status;
  statusEvent: { type: EventType; occurredAt: string } | null;
  direction: 'to_academy' | 'from_academy' | null;
  handoverTo: readonly string[] | null;
  onActiveTrip: boolean;
  aboardElsewhere: boolean;
  lastEventAt: string | null;
  correctedAt: string | null;
}

export interface Tap {
  type: NoticeType;
  studentIds: readonly string[];
  tappedAt: Moment;
  localId?: string;
}

export interface Skip {
  studentId: string;
  reason: SkipReason;
}

/** Whether this child may be let off only into the hands of named people. */
export const needsHandover = (child: Pick<Tappable, 'direction' | 'handoverTo'>): boolean =>
  child.direction !== 'to_academy' && Boolean(child.handoverTo?.length);

/**
 * The event that a late tap must not undo. Getting on or off answers to this run alone: whatever
 * happened elsewhere since, the van's record must say who is in it.
 */
function rivalOf({ statusEvent, lastEventAt }: Tappable, type: NoticeType): string | null {
  if (type !== 'boarding' && !getsOff(type)) return lastEventAt;
  return statusEvent && statusEvent.type !== 'no_show' ? statusEvent.occurredAt : null;
}

/** A stamp in the future was made before the clock was set back, and is no newer than a tap. */
export const isNewer = (stamp: string | null, than: Moment, now: Moment): boolean =>
  stamp !== null && millisOf(stamp) > millisOf(than) && millisOf(stamp) <= millisOf(now);

const isStale = (child: Tappable, { type, tappedAt }: Tap, now: Moment): boolean =>
  isNewer(child.correctedAt, tappedAt, now) ||
  isNewer(rivalOf(child, type), millisOf(tappedAt) + STALE_AFTER, now);

/** Why this tap cannot apply to this child, or null if it can. */
export function skipReason(child: Tappable, tap: Tap, now: Moment): SkipReason | null {
  if (isStale(child, tap, now)) return 'stale_tap';
  switch (tap.type) {
    case 'boarding':
      return child.status === 'aboard' ? 'already_aboard' : null;
    case 'alighting': {
      if (child.status !== 'aboard') return 'not_aboard';
      // When the tap comes late the child has gone, and refusing it would only leave them aboard.
      const isLate = millisOf(now) - millisOf(tap.tappedAt) > STALE_AFTER;
      return needsHandover(child) && tap.studentIds.length > 1 && !isLate ? 'needs_handover' : null;
    }
    case 'arrival':
      return child.status === 'aboard' ? null : 'not_aboard';
    case 'walking_departure':
      if (child.status === 'aboard' || child.aboardElsewhere) return 'aboard_a_van';
      if (child.status === 'walked') return 'already_walked';
      return child.status === 'alighted' && child.onActiveTrip ? 'trip_not_ended' : null;
    case 'no_show':
      if (child.status === 'aboard') return 'already_aboard';
      if (child.aboardElsewhere) return 'aboard_a_van';
      return child.status === 'waiting' && child.statusEvent?.type !== 'no_show'
        ? null
        : 'not_waiting';
  }
}

/** Sorts the tapped children into those the tap applies to and those it skips. */
export function judgeTap<Child extends Tappable>(
  children: readonly Child[],
  tap: Tap,
  now: Moment,
): { accepted: Child[]; skipped: Skip[] } {
  const accepted: Child[] = [];
  const skipped: Skip[] = [];
  for (const child of children.filter(({ id }) => tap.studentIds.includes(id))) {
    const reason = skipReason(child, tap, now);
    if (reason) skipped.push({ studentId: child.id, reason });
    else accepted.push(child);
  }
  return { accepted, skipped };
}
