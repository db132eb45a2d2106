import type { Board } from '@pickup/core/contract/board';
import type { Position } from '@pickup/core/geo';
import { DEPARTURE, RETURN, routeLine } from '@pickup/core/runs/route-line';
import type { NoticeType } from '@pickup/core/runs/taps';

export interface TimedFix extends Position {
  at: number;
}

export interface TimedTap {
  at: number;
  type: NoticeType;
  studentIds: string[];
}

/** What a phone sends on one run. */
export interface Script {
  routeId: string;
  firstTap: TimedTap;
  /** In time order, ending with the tap that empties the van. */
  steps: (TimedFix | TimedTap)[];
}

/** Where a van was, and when. */
export interface Itinerary {
  departsAt: number;
  /** When the van is back at the academy. */
  returnsAt: number;
  /** By the stop's name. */
  arrivals: Map<string, number>;
  fixes: TimedFix[];
}

/** What a careful chaperone taps on a run, among the fixes that her phone would keep. */
export function writeScript(
  board: Board,
  { departsAt, returnsAt, arrivals, fixes }: Itinerary,
): Script | null {
  const riders = board.students.filter(
    ({ expectedToday, stopName }) => expectedToday && arrivals.has(stopName),
  );
  const [firstTap, ...taps] = routeLine(board, riders)
    .flatMap(({ key, stopName, gettingOff, gettingOn }): TimedTap[] => {
      const at = key === DEPARTURE ? departsAt : (arrivals.get(stopName) ?? returnsAt);
      return [
        {
          at,
          type: key === RETURN ? 'arrival' : 'alighting',
          studentIds: gettingOff.map(({ id }) => id),
        },
        { at, type: 'boarding', studentIds: gettingOn.map(({ id }) => id) },
      ];
    })
    .filter(({ studentIds }) => studentIds.length > 0)
    .sort((a, b) => a.at - b.at);
  const lastTap = taps.at(-1);
  if (!firstTap || !lastTap) return null;

  const recorded = fixes.filter(({ at }) => at >= firstTap.at && at <= lastTap.at);
  return {
    routeId: board.route.id,
    firstTap,
    steps: [...recorded, ...taps].sort((a, b) => a.at - b.at),
  };
}
