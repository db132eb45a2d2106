import { NewAbsence, NewNote } from '@pickup/core/contract/exceptions';
import * as z from '@pickup/core/shaken/zod';
import type { ReactNode } from 'react';
import { useUser } from '@/session';
import { useWatch } from '@/shaken/react-hook-form';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { DaySpanField } from '@/ui/day-span-field';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { usualRoutes, type ExceptionFormProps } from './form-props';
import { exceptionsText } from './text';

const Spanning = z.discriminatedUnion('kind', [NewAbsence, NewNote]);

/** An absence or a note, for one day or several. */
export function SpanSheet(props: ExceptionFormProps & { kind: 'absence' | 'note' }): ReactNode {
  const { kind, title, student, day, route, save, onClose } = props;
  const t = useText(exceptionsText);
  const isAdmin = useUser().role === 'admin';
  const form = useForm(
    Spanning,
    {
      kind,
      studentId: student.id,
      fromDay: day,
      toDay: day,
      note: '',
      routeId: isAdmin ? null : route?.id,
    },
    save,
  );
  const [fromDay, toDay, routeId] = useWatch({
    control: form.control,
    name: ['fromDay', 'toDay', 'routeId'],
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {kind === 'note' && (
        <FormField form={form} name="note" label={t.kind.note} hint={t.noteHint} autoFocus />
      )}
      <DaySpanField
        value={{ fromDay, toDay }}
        onChange={form.setValue}
        error={form.formState.errors.toDay?.message}
      />
      {kind === 'absence' && <FormField form={form} name="note" label={t.reason} />}
      {isAdmin ? (
        <Choice
          label={t.appliesTo}
          options={[{ value: null, label: t.allRoutes }, ...usualRoutes(props)]}
          value={routeId}
          onChange={(id) => form.setValue('routeId', id)}
        />
      ) : (
        <Text variant="small" color="inkSoft">
          {t.thisRouteOnly}
        </Text>
      )}
    </FormSheet>
  );
}
