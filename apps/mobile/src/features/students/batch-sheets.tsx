import type { Route, Student } from '@pickup/core/contract/roster-entities';
import {
  createAbsences,
  deleteStudents,
  transferRides,
} from '@pickup/core/contract/student-batches';
import { useState, type ReactNode } from 'react';
import { change } from '@/api/queries';
import { exceptionsText } from '@/features/exceptions';
import { FromDayField } from '@/features/timetables';
import { useWatch } from '@/shaken/react-hook-form';
import { useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { DaySpanField } from '@/ui/day-span-field';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { studentsText } from './text';
import { useRosterDay, useRosterRoutes } from './use-roster-day';

const NAMES_SHOWN = 30;

export interface BatchProps {
  students: readonly Student[];
  onDone: () => void;
  onClose: () => void;
}

const idsOf = (students: readonly Student[]): string[] => students.map(({ id }) => id);

/** A search may be hiding some of those who are ticked, so each sheet names them. */
function Names({ students }: Pick<BatchProps, 'students'>): ReactNode {
  const t = useText(studentsText);
  const names = students.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = students.length > NAMES_SHOWN ? ' …' : '';
  return <Text variant="strong">{`${t.count(students.length)}: ${names.join(', ')}${more}`}</Text>;
}

export function AbsencesSheet({ students, onDone, onClose }: BatchProps): ReactNode {
  const words = useText(exceptionsText);
  const { day } = useRosterDay();
  const form = useForm(
    createAbsences.body,
    { studentIds: idsOf(students), fromDay: day, toDay: day, note: '' },
    (body) => change(createAbsences, { body }).then(onDone),
  );
  const [fromDay, toDay] = useWatch({ control: form.control, name: ['fromDay', 'toDay'] });
  return (
    <FormSheet title={words.kind.absence} form={form} onClose={onClose}>
      <Names students={students} />
      <DaySpanField
        value={{ fromDay, toDay }}
        onChange={form.setValue}
        error={form.formState.errors.toDay?.message}
      />
      <FormField form={form} name="note" label={words.reason} />
    </FormSheet>
  );
}

export function TransferSheet(props: BatchProps & { from: Route }): ReactNode {
  const { from, students, onDone, onClose } = props;
  const t = useText(studentsText);
  const { day } = useRosterDay();
  const [fromDay, setFromDay] = useState<string | null>(null);
  const others = useRosterRoutes().filter(({ id }) => id !== from.id);
  const form = useForm(
    transferRides.body,
    { studentIds: idsOf(students), toRouteId: '', day },
    (values) =>
      change(transferRides, {
        params: { id: from.id },
        body: { ...values, fromDay: fromDay ?? day },
      }).then(onDone),
  );
  const to = useField(form, 'toRouteId');
  return (
    <FormSheet title={t.transfer} form={form} onClose={onClose}>
      <Names students={students} />
      <Select
        label={t.transferTo}
        hint={t.transferHint(from.name)}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        {...to}
      />
      <FromDayField edited="rides" value={fromDay} onChange={setFromDay} />
    </FormSheet>
  );
}

export function DeletionSheet({ students, onDone, onClose }: BatchProps): ReactNode {
  const t = useText(studentsText);
  return (
    <ConfirmSheet
      danger
      title={t.delete}
      message={t.deleteAdvice}
      confirmLabel={t.deleteSome(students.length)}
      onConfirm={() => change(deleteStudents, { body: { studentIds: idsOf(students) } })}
      onDone={onDone}
      onClose={onClose}
    >
      <Names students={students} />
    </ConfirmSheet>
  );
}
