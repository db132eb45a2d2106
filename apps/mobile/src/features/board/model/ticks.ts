import type { Card } from './cards';

/** A tick is for a child as they stood when it was made. */
export interface Tick {
  studentId: string;
  stoodAs: string;
}

const standsAs = ({ status, attendance, aboardElsewhere }: Card): string =>
  [status, attendance, aboardElsewhere].join();

export const tickOn = (card: Card): Tick => ({ studentId: card.id, stoodAs: standsAs(card) });

export const isTicked = (ticks: readonly Tick[], card: Card): boolean =>
  ticks.some(({ studentId, stoodAs }) => studentId === card.id && stoodAs === standsAs(card));

/**
 * A tick ends when anything becomes of its child, on this phone or another. While that can still be
 * cancelled the tick is only hidden, so that Cancel brings it back.
 */
export const lastingTicks = (ticks: readonly Tick[], cards: readonly Card[]): Tick[] =>
  ticks.filter((tick) =>
    cards.some(
      (card) => card.id === tick.studentId && (card.cancellable || isTicked([tick], card)),
    ),
  );
