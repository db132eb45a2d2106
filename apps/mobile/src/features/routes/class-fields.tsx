import { listTimetables } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { FieldRow } from '@/ui/field-row';
import { Select } from '@/ui/select';
import { useField } from '@/ui/use-field';
import type { RouteFormState } from './route-draft';
import { routesText } from './text';

interface ClassFieldsProps {
  form: RouteFormState;
  day: Day;
}

/** Shows nothing in a timetable that has no classes. */
export function ClassFields({ form, day }: ClassFieldsProps): ReactNode {
  const t = useText(routesText);
  const brings = useField(form, 'bringsClassId');
  const takesHome = useField(form, 'takesHomeClassId');
  const classes = timetableOn(useAnswer(listTimetables).data ?? [], day)?.classes;
  if (!classes?.length) return null;

  const options = [
    ...classes.map((it) => ({ value: it.id, label: `${it.name} ${it.startTime}–${it.endTime}` })),
    { value: null, label: t.unset },
  ];
  return (
    <FieldRow>
      <Select label={t.takesHome} options={options} {...takesHome} />
      <Select label={t.brings} options={options} {...brings} />
    </FieldRow>
  );
}
