import { judgeTap, type NoticeType } from '@pickup/core/runs/taps';
import { SECOND } from '@pickup/core/seoul-time';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoardingGate } from '@/features/location';
import { buzz } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { refusalText } from './dock/red-row';
import type { Card } from './model/cards';
import { isAboard, withoutHistory } from './model/foresee';
import { sendQueue } from './sends/use-sends';

export interface Taps {
  ticked: Card[];
  tick: (card: Card) => void;
  clearTicks: () => void;
  send: (type: NoticeType, cards: Card[]) => void;
  /** Why the last tap was blocked, for a few seconds. */
  blocked: { message: string } | null;
  /** What is asked before a first boarding. */
  sheets: ReactNode;
}

export function useTaps(routeId: string, cards: Card[]): Taps {
  const gate = useBoardingGate();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [blocked, setBlocked] = useState<Taps['blocked']>(null);
  useEffect(() => {
    if (!blocked) return;
    const timer = setTimeout(() => setBlocked(null), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [blocked]);

  // A tick ends when its child boards, by this phone or another.
  const ticked = cards.filter((card) => tickedIds.includes(card.id) && !isAboard(card));
  if (ticked.length < tickedIds.length) setTickedIds(ticked.map(({ id }) => id));

  function tap(type: NoticeType, tapped: Card[]): void {
    const studentIds = tapped.map(({ id }) => id);
    const { accepted, skipped } = judgeTap(tapped.map(withoutHistory), {
      type,
      studentIds,
      tappedAt: Date.now(),
    });
    const lines = skipped.map(({ studentId, reason }) => {
      return `${tapped.find(({ id }) => id === studentId)?.label ?? ''}: ${refusalText(reason)}`;
    });
    setBlocked(lines.length > 0 ? { message: lines.join('\n') } : null);
    const students = accepted.map(({ id, label }) => ({ id, name: label }));
    if (students.length > 0) sendQueue().tap({ localId: newId(), routeId, type, students });
    else buzz('failure');
  }

  return {
    ticked,
    blocked,
    sheets: gate.sheets,
    tick: ({ id }) =>
      setTickedIds((ids) => (ids.includes(id) ? ids.filter((it) => it !== id) : [...ids, id])),
    clearTicks: () => setTickedIds([]),
    send(type, tapped) {
      if (type === 'boarding') gate.pass(() => tap(type, tapped));
      else tap(type, tapped);
    },
  };
}
