import { DaySpan } from '@pickup/core/contract/day-span';
import { addDays, seoulDay } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { useWatch } from '@/shaken/react-hook-form';
import { DaySpanField } from '@/ui/day-span-field';
import { FormSheet } from '@/ui/form-sheet';
import { useForm } from '@/ui/use-form';

interface SpanFormProps {
  title: string;
  submitLabel?: string;
  /** The span first offered ends today, and starts this many days earlier. */
  daysBack: number;
  onSubmit: (span: DaySpan) => Promise<unknown>;
  onClose: () => void;
}

export function SpanForm({ daysBack, onSubmit, ...sheet }: SpanFormProps): ReactNode {
  const today = seoulDay(new Date());
  const form = useForm(DaySpan, { fromDay: addDays(today, -daysBack), toDay: today }, (span) =>
    onSubmit(span).then(sheet.onClose),
  );
  const [fromDay, toDay] = useWatch({ control: form.control, name: ['fromDay', 'toDay'] });
  return (
    <FormSheet form={form} {...sheet}>
      <DaySpanField
        value={{ fromDay, toDay }}
        onChange={form.setValue}
        error={form.formState.errors.toDay?.message}
      />
    </FormSheet>
  );
}
