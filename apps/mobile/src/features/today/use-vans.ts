import { listVans, type Van } from '@pickup/core/contract/today';
import { LONGEST_SILENCE, timeBetween } from '@pickup/core/geo';
import { HOUR, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { useAnswer } from '@/api/queries';
import { useVanMoves } from '@/live';
import { textNow } from '@/text';
import { useNow } from '@/ui/use-now';
import { todayText } from './text';

export interface SeenVan extends Van {
  /** Of its fix, in words; null when it has none. */
  age: string | null;
  stale: boolean;
}

const ASK_WITHOUT_STREAM = 10 * SECOND;

function ageText(age: number): string {
  const t = textNow(todayText);
  if (age < 10 * SECOND) return t.justNow;
  if (age < MINUTE) return t.ago(Math.floor(age / (10 * SECOND)) * 10, 's');
  return age < HOUR ? t.ago(Math.floor(age / MINUTE), 'min') : t.ago(Math.floor(age / HOUR), 'h');
}

/** The vans on the road, each where it was last heard of. Their fixes go on ageing meanwhile. */
export function useVans(): SeenVan[] {
  const { byTrip, down } = useVanMoves();
  const refetchInterval = down && ASK_WITHOUT_STREAM;
  const { data = [], dataUpdatedAt } = useAnswer(listVans, undefined, { refetchInterval });
  const now = useNow(5 * SECOND);
  return data.map((van) => {
    const move = byTrip[van.tripId];
    const hasMoved = move && (!van.position || timeBetween(van.position, move.position) > 0);
    const { position, heardAt } = hasMoved ? move : { ...van, heardAt: dataUpdatedAt };
    const age = (position?.ageMs ?? Infinity) + Math.max(0, now - heardAt);
    return { ...van, position, age: position && ageText(age), stale: age > LONGEST_SILENCE };
  });
}
