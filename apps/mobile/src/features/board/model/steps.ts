import type { Board, Rider } from '@pickup/core/contract/board';
import {
  DEPARTURE,
  hasWork,
  nextVisit,
  RETURN,
  type LineVisit,
} from '@pickup/core/runs/route-line';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { needsHandover, type NoticeType } from '@pickup/core/runs/taps';
import type { Card } from './cards';
import type { Side } from './groups';

/** What one press does for a side of a visit. */
export interface Step {
  type: Extract<NoticeType, 'boarding' | 'alighting' | 'arrival'>;
  cards: Card[];
  /** False when it leaves out a child who needs a tap of their own. */
  all: boolean;
}

function stepFor(type: Step['type'], due: Card[], cards = due): Step | undefined {
  return cards.length > 0 ? { type, cards, all: cards.length === due.length } : undefined;
}

export function stepOf(visit: LineVisit<Card>, side: Side): Step | undefined {
  if (side === 'gettingOn') {
    const awaited = visit.gettingOn.filter(isAwaited);
    const here = awaited.filter(({ aboardElsewhere }) => !aboardElsewhere);
    return stepFor('boarding', awaited, here);
  }
  const aboard = visit.gettingOff.filter(isAboard);
  if (visit.place === 'academy') return stepFor('arrival', aboard);
  const alone = aboard.filter((card) => !needsHandover(card));
  return stepFor('alighting', aboard, alone.length > 0 ? alone : aboard.slice(0, 1));
}

/** Where the van goes next; nowhere once the run has ended. */
export const visitDue = <Child extends Rider>(
  { trip }: Pick<Board, 'trip'>,
  line: readonly LineVisit<Child>[],
): LineVisit<Child> | undefined =>
  trip?.state === 'ended' ? undefined : nextVisit(line, trip?.departedAt);

export const nextStep = (next: LineVisit<Card> | undefined): Step | undefined =>
  next && (stepOf(next, 'gettingOff') ?? stepOf(next, 'gettingOn'));

/** The arrival, where all that comes before it is one stop whose children may not have come. */
export function arrivalAfter(
  line: readonly LineVisit<Card>[],
  next: LineVisit<Card> | undefined,
): Step | undefined {
  if (next?.place !== 'stop' || next.gettingOff.some(isAboard)) return undefined;
  const following = line.slice(line.indexOf(next) + 1).find(hasWork);
  return following?.key === RETURN ? stepOf(following, 'gettingOff') : undefined;
}

/** 출발 is for a van that leaves empty, or without some of the class. */
export function mayDepart({ trip }: Pick<Board, 'trip'>, next: LineVisit | undefined): boolean {
  if (!next) return false;
  if (next.key !== DEPARTURE) return trip === null;
  return trip !== null && !trip.departedAt && next.gettingOn.some(isAboard);
}
