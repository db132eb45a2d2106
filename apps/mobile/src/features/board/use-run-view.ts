import { routeLine, type LineVisit } from '@pickup/core/runs/route-line';
import { isLeftOpen } from '@pickup/core/runs/trip-rules';
import { MINUTE } from '@pickup/core/seoul-time';
import { useMemo } from 'react';
import { useRouteNotices } from '@/features/notices';
import { useNow } from '@/ui/use-now';
import { cardsOf, type Card } from './model/cards';
import { visitDue } from './model/steps';
import type { KnownRun } from './use-board';

/** A run as the board shows it. */
export interface RunView extends KnownRun {
  cards: Card[];
  line: LineVisit<Card>[];
  next: LineVisit<Card> | undefined;
  heads: number;
  /** Its trip is an earlier day's, and must be closed before anything else is done. */
  leftOpen: boolean;
}

export function useRunView(run: KnownRun): RunView {
  const now = useNow(MINUTE);
  const notices = useRouteNotices(run.board.route.id).data;
  return useMemo(() => {
    const { board } = run;
    const cards = cardsOf(run, now, notices);
    const line = routeLine(board, cards);
    return {
      ...run,
      cards,
      line,
      next: visitDue(board, line),
      heads: board.van.headCount,
      leftOpen: board.trip !== null && isLeftOpen(board.trip, now),
    };
  }, [notices, now, run]);
}
