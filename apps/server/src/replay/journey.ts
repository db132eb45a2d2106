import type { NoticeType } from '@pickup/core/runs/taps';
import type { Route } from '@pickup/core/contract/roster-entities';
import type { Position } from '@pickup/core/geo';

export interface TimedFix extends Position {
  at: number;
}

/** The van's call at a stop, with the children who use that stop. */
export interface StopVisit {
  at: number;
  studentIds: string[];
}

export interface TimedTap extends StopVisit {
  type: NoticeType;
}

export interface Journey {
  routeId: string;
  firstTap: TimedTap;
  /** In time order, ending with the tap that empties the van. */
  steps: (TimedFix | TimedTap)[];
}

export interface Timetable {
  departsAt: number;
  /** When the van is back at the academy. */
  returnsAt: number;
  visits: StopVisit[];
  fixes: TimedFix[];
}

/** What a careful chaperone taps on a run, among the fixes that her phone would keep. */
export function planJourney(
  route: Pick<Route, 'id' | 'direction'>,
  { departsAt, returnsAt, visits, fixes }: Timetable,
): Journey | null {
  const calls = visits.filter(({ studentIds }) => studentIds.length > 0);
  const studentIds = calls.flatMap((visit) => visit.studentIds);
  const atEachStop = (type: NoticeType): TimedTap[] => calls.map((visit) => ({ ...visit, type }));
  const [firstTap, ...taps]: TimedTap[] =
    route.direction === 'to_academy'
      ? [...atEachStop('boarding'), { at: returnsAt, type: 'arrival', studentIds }]
      : [{ at: departsAt, type: 'boarding', studentIds }, ...atEachStop('alighting')];
  const lastTap = taps.at(-1);
  if (!firstTap || !lastTap) return null;

  const recorded = fixes.filter(({ at }) => at >= firstTap.at && at <= lastTap.at);
  return { routeId: route.id, firstTap, steps: [...recorded, ...taps].sort((a, b) => a.at - b.at) };
}
