import type { DaySpan } from '@pickup/core/contract/day-span';
import type { ReactNode } from 'react';
import { defineText, useText } from '@/text';
import { DayField } from './day-field';
import { FieldRow } from './field-row';

const text = defineText({
  ko: { first: '첫날', last: '마지막 날' },
  en: { first: 'First day', last: 'Last day' },
});

interface DaySpanFieldProps {
  value: DaySpan;
  onChange: (end: keyof DaySpan, day: string) => void;
  error?: string;
}

export function DaySpanField({ value, onChange, error }: DaySpanFieldProps): ReactNode {
  const t = useText(text);

  /** One day stays one day when it is moved. */
  function moveFirst(day: string): void {
    onChange('fromDay', day);
    if (value.toDay === value.fromDay || value.toDay < day) onChange('toDay', day);
  }

  return (
    <FieldRow>
      <DayField label={t.first} value={value.fromDay} onChange={moveFirst} />
      <DayField
        label={t.last}
        value={value.toDay}
        error={error}
        onChange={(day) => onChange('toDay', day)}
      />
    </FieldRow>
  );
}
