import { Day } from '@pickup/core/contract/fields';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { router, useLocalSearchParams } from 'expo-router';
import { useNow } from './use-now';

interface DayInView {
  day: string;
  today: string;
  setDay: (day: string) => void;
}

/** The day that a screen shows: today, unless its address says otherwise. A reload keeps it. */
export function useDayInView(): DayInView {
  const today = seoulDay(useNow(MINUTE));
  const asked = Day.safeParse(useLocalSearchParams().day).data;
  return {
    day: asked ?? today,
    today,
    setDay: (day) => router.setParams({ day: day === today ? undefined : day }),
  };
}
