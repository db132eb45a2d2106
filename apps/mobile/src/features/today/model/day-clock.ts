import type { Today, TodayRun } from '@pickup/core/contract/today';
import { millisOf, MINUTE, seoulMoment } from '@pickup/core/seoul-time';
import { minutesOf } from '@pickup/core/timetable/times';

/** In minutes since midnight. */
export interface Span {
  from: number;
  to: number;
}

/** The hours that hold the day's runs, and where each lies in them, by its route. */
export interface DayClock extends Span {
  now: number;
  spans: Map<string, Span>;
}

const MINUTES_PER_DAY = 24 * 60;

/** Shorter than this, a run would be too small to see. */
const LEAST_MINUTES_DRAWN = 30;

export function dayClockOf({ day, asOf }: Pick<Today, 'day' | 'asOf'>, runs: TodayRun[]): DayClock {
  const minutesAt = (moment: string): number =>
    Math.max(0, (millisOf(moment) - millisOf(seoulMoment(day))) / MINUTE);

  /** As it was driven, as far as it has been; the rest as planned. */
  function timesOf({ trip, departureTime, seats }: TodayRun): number[] {
    const planned = [departureTime, ...seats.map(({ plannedTime }) => plannedTime)].flatMap(
      (time) => (time ? minutesOf(time) : []),
    );
    if (!trip) return planned;
    const start = minutesAt(trip.startedAt);
    if (trip.endedAt) return [start, minutesAt(trip.endedAt)];
    return [start, minutesAt(asOf), ...planned.filter((time) => time > start)];
  }

  const spans = new Map<string, Span>();
  for (const run of runs) {
    const times = timesOf(run);
    if (times.length === 0) continue;
    const from = Math.min(...times);
    const to = Math.min(MINUTES_PER_DAY, Math.max(...times, from + LEAST_MINUTES_DRAWN));
    spans.set(run.route.id, { from, to });
  }
  const edges = [...spans.values()].flatMap(({ from, to }) => [from / 60, to / 60]);
  return {
    from: Math.floor(Math.min(24, ...edges)) * 60,
    to: Math.ceil(Math.max(0, ...edges)) * 60,
    now: minutesAt(asOf),
    spans,
  };
}
