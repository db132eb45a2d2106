import { useMemo, useState } from 'react';
import type { Card } from './model/cards';
import { isTicked, lastingTicks, tickOn, type Tick } from './model/ticks';

export interface Ticks {
  cards: Card[];
  toggle: (card: Card) => void;
  clear: () => void;
}

export function useTicks(cards: readonly Card[]): Ticks {
  const [ticks, setTicks] = useState<Tick[]>([]);
  const lasting = lastingTicks(ticks, cards);
  if (lasting.length < ticks.length) setTicks(lasting);

  return {
    cards: useMemo(() => cards.filter((card) => isTicked(ticks, card)), [cards, ticks]),
    toggle: (card) =>
      setTicks((before) => {
        const others = before.filter(({ studentId }) => studentId !== card.id);
        return isTicked(before, card) ? others : [...others, tickOn(card)];
      }),
    clear: () => setTicks([]),
  };
}
