import { listTimetables } from '@pickup/core/contract/timetables';
import { spellsFrom, timetableOn } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Choice } from '@/ui/choice';
import { Select } from '@/ui/select';
import { useIsWide } from '@/ui/theme';
import { useDayInView } from '@/ui/use-day-in-view';
import { timetablesText } from './text';

/** Moves the day in view to another timetable. Shows nothing while no other is to come. */
export function TimetableSwitch(): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const Control = useIsWide() ? Choice : Select;
  const { day, today, setDay } = useDayInView();
  const { data: timetables = [] } = useAnswer(listTimetables);
  const firstSpells = spellsFrom(timetables, today).filter(({ resumes }) => !resumes);
  if (firstSpells.length < 2 && day >= today) return null;

  const inView = firstSpells.find(({ timetable }) => timetable === timetableOn(timetables, day));
  const options = firstSpells.map(({ timetable, fromDay }) => {
    const when = fromDay === today ? t.now : t.from(common.day(fromDay));
    return { value: fromDay, label: `${when} · ${t.nameOf(timetable)}` };
  });
  return (
    <Control
      label={t.title}
      hideLabel
      options={options}
      value={inView?.fromDay ?? day}
      onChange={setDay}
    />
  );
}
