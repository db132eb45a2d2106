import { Guess, type VanWeek } from '@pickup/core/contract/week';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Text } from '@/ui/text';
import { weekText } from './text';

interface GridLegendProps {
  vans: readonly VanWeek[];
  /** Pressing a run opens its students. */
  opens?: boolean;
}

export function GridLegend({ vans, opens = false }: GridLegendProps): ReactNode {
  const t = useText(weekText);
  const runs = vans.flatMap(({ routes }) => routes.flatMap((route) => route.runs));
  const guessed = Guess.options
    .filter((guess) => runs.some(({ guesses }) => guesses.includes(guess)))
    .map((guess) => t.guess[guess]);
  const sentences = [
    t.legend,
    opens && t.openLegend,
    guessed.length > 0 && t.guessLegend(t.unconfirmed(guessed.join(', '))),
  ];
  return (
    <Text variant="small" color="inkSoft">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
