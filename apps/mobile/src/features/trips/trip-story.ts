import type { Point, TripDetail, TripEvent } from '@pickup/core/contract/trips';
import { drawablePath } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';

/** Taps of one kind, place and person. A withdrawn tap, or one with a reason, stands alone. */
export interface Halt {
  first: TripEvent;
  names: string[];
  /** Undefined when no fix is near enough in time to say. */
  place: Point | undefined;
}

export interface TripStory {
  stretches: Point[][];
  gaps: { from: string; minutes: number }[];
  halts: Halt[];
}

const plain = ({ withdrawnAt, reason }: TripEvent): boolean => !withdrawnAt && !reason;

const together = (first: TripEvent, next: TripEvent): boolean =>
  plain(first) &&
  plain(next) &&
  first.type === next.type &&
  first.createdByName === next.createdByName &&
  first.receivedBy === next.receivedBy &&
  first.place === next.place &&
  (first.place !== 'stop' || first.stopName === next.stopName) &&
  millisOf(next.occurredAt) - millisOf(first.occurredAt) < MINUTE;

export const minutesBetween = (from: string, to: string): number =>
  Math.round((millisOf(to) - millisOf(from)) / MINUTE);

function placeAt(path: Point[], moment: string): Point | undefined {
  const apart = (point: Point): number => Math.abs(millisOf(point.recordedAt) - millisOf(moment));
  return path.filter((it) => apart(it) <= POINT_INTERVAL).sort((a, b) => apart(a) - apart(b))[0];
}

export function storyOf({ points, events }: Pick<TripDetail, 'points' | 'events'>): TripStory {
  const stretches = drawablePath(points);
  const gaps = stretches.flatMap(([resumed], index) => {
    const from = stretches[index - 1]?.at(-1)?.recordedAt;
    return from && resumed ? { from, minutes: minutesBetween(from, resumed.recordedAt) } : [];
  });

  const path = stretches.flat();
  const halts: Halt[] = [];
  for (const event of events) {
    const halt = halts.at(-1);
    if (halt && together(halt.first, event)) halt.names.push(event.studentName);
    else
      halts.push({
        first: event,
        names: [event.studentName],
        place: placeAt(path, event.occurredAt),
      });
  }
  return { stretches, gaps, halts };
}
