import {
  createTimetable,
  deleteTimetable,
  TimetableChange,
  TimetableInput,
  updateTimetable,
  type Timetable,
} from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { firstDayInForce, nextMonday, timetableOn } from '@pickup/core/timetable/calendar';
import { useState, type ReactNode } from 'react';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { DateFields } from './date-fields';
import { timetablesText } from './text';

/** A new term follows the last term, even where it begins in a vacation. */
const predecessorOf = (
  all: readonly Timetable[],
  fromDay: Day,
  toDay?: Day | null,
): Timetable | undefined =>
  timetableOn(toDay ? all : all.filter((it) => it.toDay === null), fromDay);

interface NewTimetableFormProps {
  timetables: readonly Timetable[];
  today: Day;
  /** With the first day on which the new timetable can be looked at. */
  onAdded: (day: Day | undefined) => void;
  onClose: () => void;
}

export function NewTimetableForm({
  timetables,
  today,
  onAdded,
  onClose,
}: NewTimetableFormProps): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  // Until one is chosen, it is a copy of the timetable that it takes over from.
  const [source, setSource] = useState<string | null>();
  const blank = { name: '', fromDay: nextMonday(today), toDay: null };
  const form = useForm(
    TimetableInput,
    blank,
    async (input) => {
      const copyOf =
        source === undefined ? predecessorOf(timetables, input.fromDay, input.toDay)?.id : source;
      const added = await change(createTimetable, { body: { ...input, copyOf } });
      onAdded(firstDayInForce([...timetables, added], added.id, today));
      toast(t.added);
    },
    { day_passed: 'fromDay', timetable_exists: 'fromDay' },
  );
  const [first, last] = [useField(form, 'fromDay'), useField(form, 'toDay')];
  const predecessor = predecessorOf(timetables, first.value, last.value);
  const labelOf = (it: Timetable): string =>
    it.fromDay ? `${t.nameOf(it)} · ${t.from(common.day(it.fromDay))}` : t.nameOf(it);

  return (
    <FormSheet title={t.add} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label={t.name}
        placeholder={t.nameExample[last.value ? 'vacation' : 'term']}
        autoFocus
      />
      <DateFields first={first} last={last} />
      {predecessor && (
        <Select
          label={t.copyOf}
          hint={source === null ? undefined : t.copyHint}
          options={[
            { value: undefined, label: t.inForceThen(t.nameOf(predecessor)) },
            ...timetables.flatMap((it) =>
              it === predecessor ? [] : { value: it.id, label: labelOf(it) },
            ),
            { value: null, label: t.empty },
          ]}
          value={source === predecessor.id ? undefined : source}
          onChange={setSource}
        />
      )}
    </FormSheet>
  );
}

export function TimetableForm({
  timetable,
  onClose,
}: {
  timetable: Timetable;
  onClose: () => void;
}): ReactNode {
  const t = useText(timetablesText);
  const [deleting, setDeleting] = useState(false);
  const { id, name, fromDay, toDay } = timetable;
  const form = useForm(TimetableChange, { name, fromDay, toDay }, async (body) => {
    await change(updateTimetable, { params: { id }, body });
    onClose();
  });
  return (
    <FormSheet title={t.nameOf(timetable)} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.name} />
      <DateFields first={useField(form, 'fromDay')} last={useField(form, 'toDay')} />
      {fromDay && <Button icon="trash" label={t.delete} onPress={() => setDeleting(true)} />}
      {deleting && (
        <ConfirmSheet
          danger
          title={`${t.nameOf(timetable)} · ${t.delete}`}
          message={t.deleteAdvice}
          confirmLabel={t.delete}
          onConfirm={() => change(deleteTimetable, { params: { id } })}
          onClose={() => setDeleting(false)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
