import type { Day } from '@pickup/core/seoul-time';
import { nextMonday } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { DayChoice } from '@/ui/day-choice';
import { studentsText } from './text';
import { useRosterDay } from './use-roster-day';

/** The day from which a change of rides holds: the one in view, the Monday after, or any other. */
export function FromDayField({
  value,
  onChange,
}: {
  value: Day;
  onChange: (day: Day) => void;
}): ReactNode {
  const t = useText(studentsText);
  const common = useText(commonText);
  const { day, today } = useRosterDay();
  const monday = nextMonday(day);

  return (
    <DayChoice
      label={t.holdsFrom}
      options={[
        { value: day, label: day === today ? t.fromToday : t.from(common.day(day)) },
        { value: monday, label: day === today ? t.fromNextMonday : t.from(common.day(monday)) },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
