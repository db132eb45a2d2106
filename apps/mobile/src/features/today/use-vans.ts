import { listVans, type Van } from '@pickup/core/contract/today';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { HOUR, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { useAnswer } from '@/api/queries';
import { textNow } from '@/text';
import { useNow } from '@/ui/use-now';
import { todayText } from './text';

export interface SeenVan extends Van {
  /** Of its fix, in words; null when it has none. */
  age: string | null;
  stale: boolean;
}

function ageText(age: number): string {
  const t = textNow(todayText);
  if (age < 10 * SECOND) return t.justNow;
  if (age < MINUTE) return t.ago(Math.floor(age / (10 * SECOND)) * 10, 's');
  return age < HOUR ? t.ago(Math.floor(age / MINUTE), 'min') : t.ago(Math.floor(age / HOUR), 'h');
}

/** The vans on the road, whose fixes go on ageing between answers. */
export function useVans(): SeenVan[] {
  const { data = [], dataUpdatedAt } = useAnswer(listVans);
  const sinceAnswer = Math.max(0, useNow(5 * SECOND) - dataUpdatedAt);
  return data.map((van) => {
    const age = (van.position?.ageMs ?? Infinity) + sinceAnswer;
    return { ...van, age: van.position && ageText(age), stale: age > LONGEST_SILENCE };
  });
}
