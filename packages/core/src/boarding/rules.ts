import { HOUR, millisOf, SECOND, type Moment } from '../seoul-time.ts';

export const NOTICE_TYPES = ['boarding', 'alighting', 'arrival', 'walking_departure'] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

/** `accounted_for` takes a child off a forgotten trip, and tells no guardian. */
export const EVENT_TYPES = [...NOTICE_TYPES, 'accounted_for'] as const;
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
};

/** Where a child stands on one route, on one day. */
export interface Standing {
  id: string;
  status: Status;
  /** Has ridden the route's trip that is still running. */
  onActiveTrip: boolean;
  aboardElsewhere: boolean;
  /** The latest event on any route. */
  lastEventAt: string | null;
  /** When one of their events on this route was last withdrawn. */
  correctedAt?: string | null;
}

export interface Tap {
  type: NoticeType;
  studentIds: readonly string[];
  tappedAt: Moment;
}

export interface Skip {
  studentId: string;
  reason: SkipReason;
}

/** A child is aboard as long as the trip says so; any other status lasts for its day. */
export function statusOf(aboard: boolean, lastEventOfDay: EventType | null): Status {
  if (aboard) return 'aboard';
  if (!lastEventOfDay) return 'waiting';
  return lastEventOfDay === 'walking_departure' ? 'walked' : 'alighted';
}

/** Why this tap cannot apply to this child, or null if it can. */
export function skipReason(child: Standing, tap: Omit<Tap, 'studentIds'>): SkipReason | null {
  if (child.lastEventAt && millisOf(child.lastEventAt) - millisOf(tap.tappedAt) > STALE_AFTER) {
    return 'stale_tap';
  }
  if (child.correctedAt && millisOf(child.correctedAt) > millisOf(tap.tappedAt)) return 'stale_tap';
  switch (tap.type) {
    case 'boarding':
      return child.status === 'aboard' ? 'already_aboard' : null;
    case 'alighting':
    case 'arrival':
      return child.status === 'aboard' ? null : 'not_aboard';
    case 'walking_departure':
      if (child.status === 'aboard' || child.aboardElsewhere) return 'aboard_a_van';
      if (child.status === 'walked') return 'already_walked';
      return child.status === 'alighted' && child.onActiveTrip ? 'trip_not_ended' : null;
  }
}

/** Sorts the tapped children into those the tap applies to and those it skips. */
export function judgeTap<Child extends Standing>(
  children: readonly Child[],
  tap: Tap,
): { accepted: Child[]; skipped: Skip[] } {
  const accepted: Child[] = [];
  const skipped: Skip[] = [];
  for (const child of children.filter(({ id }) => tap.studentIds.includes(id))) {
    const reason = skipReason(child, tap);
    if (reason) skipped.push({ studentId: child.id, reason });
    else accepted.push(child);
  }
  return { accepted, skipped };
}

/** A route's whole board as it will stand once the tap commits. */
export function applyTap<Child extends Standing>(board: readonly Child[], tap: Tap): Child[] {
  const { accepted } = judgeTap(board, tap);
  const tapped = board.map((child) => {
    if (!accepted.includes(child)) return child;
    const latest = Math.max(millisOf(tap.tappedAt), millisOf(child.lastEventAt ?? 0));
    return {
      ...child,
      status: STATUS_AFTER[tap.type],
      onActiveTrip: child.onActiveTrip || tap.type === 'boarding',
      lastEventAt: new Date(latest).toISOString(),
    };
  });
  const tripGoesOn = tapped.some(({ status }) => status === 'aboard');
  return tapped.map((child) =>
    child.onActiveTrip && !tripGoesOn ? { ...child, onActiveTrip: false } : child,
  );
}
