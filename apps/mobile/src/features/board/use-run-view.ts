import type { Board } from '@pickup/core/contract/board';
import { routeLine, type LineVisit } from '@pickup/core/runs/route-line';
import { isLeftOpen } from '@pickup/core/runs/trip-rules';
import { MINUTE } from '@pickup/core/seoul-time';
import { useMemo } from 'react';
import { useRouteNotices } from '@/features/notices';
import { useNow } from '@/ui/use-now';
import { cardsOf, type Card } from './model/cards';
import { headCount } from './model/foresee';
import { visitDue } from './model/steps';
import type { SendRow } from './sends/pending-send';

/** A run as this phone sees it: the server's board, with the phone's own sends laid over it. */
export interface RunView {
  board: Board;
  sends: readonly SendRow[];
  cards: Card[];
  line: LineVisit<Card>[];
  next: LineVisit<Card> | undefined;
  heads: number;
  /** Its trip is an earlier day's, and must be closed before anything else is done. */
  leftOpen: boolean;
}

/** A board `carriedOver` from an earlier day cannot know whether its trip is still open. */
export function useRunView(board: Board, sends: readonly SendRow[], carriedOver: boolean): RunView {
  const now = useNow(MINUTE);
  const notices = useRouteNotices(board.route.id).data;
  return useMemo(() => {
    const cards = cardsOf(board, sends, now, notices);
    const line = routeLine(board, cards);
    return {
      board,
      sends,
      cards,
      line,
      next: visitDue(board, line),
      heads: headCount(board, sends),
      leftOpen: !carriedOver && board.trip !== null && isLeftOpen(board.trip, now),
    };
  }, [board, carriedOver, notices, now, sends]);
}
