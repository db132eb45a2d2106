import type { RunWatch } from '@pickup/core/contract/alerts';
import type { Board } from '@pickup/core/contract/board';
import type { Fix } from '@pickup/core/geo';
import { applyTap } from '@pickup/core/runs/apply-tap';
import type { NoticeType } from '@pickup/core/runs/taps';
import { millisOf } from '@pickup/core/seoul-time';
import { OWN_FIXES, ownAlarmAt } from '@pickup/core/watchdog/own-alarm';

interface Tap {
  type: NoticeType;
  studentIds: string[];
  tappedAt: number;
}

/** Whether the phone rings by itself during a run. As in the app, each tap and fix sets it anew. */
export function ringsByItself(opening: Board, watch: RunWatch, taps: Tap[], fixes: Fix[]): boolean {
  const board = { ...opening };
  const moments = [
    ...taps.map((tap) => ({ at: tap.tappedAt, tap })),
    ...fixes.map((fix) => ({ at: millisOf(fix.recordedAt), tap: null })),
  ].sort((a, b) => a.at - b.at);

  let ringsAt = Infinity;
  for (const { at, tap } of moments) {
    if (ringsAt < at) return true;
    if (tap) board.students = applyTap(board.students, tap, at);
    const path = fixes.filter(({ recordedAt }) => millisOf(recordedAt) <= at).slice(-OWN_FIXES);
    ringsAt = ownAlarmAt(board, { ...watch, path }) ?? Infinity;
  }
  return false;
}
