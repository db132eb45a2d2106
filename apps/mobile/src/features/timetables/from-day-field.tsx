import type { Day } from '@pickup/core/seoul-time';
import { laterOf, nextMonday } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { DayChoice } from '@/ui/day-choice';
import { useDayInView } from '@/ui/use-day-in-view';
import { timetablesText } from './text';

interface FromDayFieldProps {
  /** Rides can change on any day. A route is the same throughout its timetable. */
  edited: 'rides' | 'route';
  /** null for the day in view. */
  value: Day | null;
  onChange: (day: Day | null) => void;
}

/** Asks from when an edit holds. */
export function FromDayField({ edited, value, onChange }: FromDayFieldProps): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const { day: inView, today } = useDayInView();
  const day = edited === 'rides' ? laterOf(today, inView) : inView;

  function likelyDays(): { value: Day; label: string }[] {
    if (day === today) {
      return [
        { value: today, label: t.atOnce },
        { value: nextMonday(today), label: t.nextMonday },
      ];
    }
    if (edited === 'route') return [{ value: day, label: t.throughout }];
    return [day, nextMonday(day)].map((it) => ({ value: it, label: t.from(common.day(it)) }));
  }

  return (
    <DayChoice
      label={t.fromWhen[edited]}
      hint={value ? t.laterHint(common.day(value)) : undefined}
      options={likelyDays()}
      value={value ?? day}
      onChange={(chosen) => onChange(chosen === day ? null : chosen)}
    />
  );
}
