import type { Day } from '@pickup/core/seoul-time';
import { nextMonday } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { DayChoice } from '@/ui/day-choice';
import { useDayInView } from '@/ui/use-day-in-view';
import { timetablesText } from './text';

interface FromDayFieldProps {
  /** null for the whole of the timetable in view. */
  value: Day | null;
  onChange: (day: Day | null) => void;
}

/** Asks from when an edit holds. */
export function FromDayField({ value, onChange }: FromDayFieldProps): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const { day, today } = useDayInView();
  const soon = [
    { value: today, label: t.atOnce },
    { value: nextMonday(today), label: t.nextMonday },
  ];
  return (
    <DayChoice
      label={t.fromWhen}
      hint={value ? t.laterHint(common.day(value)) : undefined}
      options={day === today ? soon : [{ value: day, label: t.throughout }]}
      value={value ?? day}
      onChange={(chosen) => onChange(chosen === day ? null : chosen)}
    />
  );
}
