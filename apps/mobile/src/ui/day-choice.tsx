import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { defineText, useText } from '@/text';
import { Choice, type ChoiceProps } from './choice';
import { DayField } from './day-field';
import { Column } from './layout';

const text = defineText({
  ko: { other: '다른 날', day: '날짜' },
  en: { other: 'Another day', day: 'Day' },
});

const OTHER = 'other';

/** The likely days in one press, and any other from a calendar. */
export function DayChoice({ options, value, onChange, ...field }: ChoiceProps<Day>): ReactNode {
  const t = useText(text);
  const [askedForOther, setAskedForOther] = useState(false);
  const isOther = askedForOther || !options.some((option) => option.value === value);

  function choose(chosen: string): void {
    setAskedForOther(chosen === OTHER);
    if (chosen !== OTHER) onChange(chosen);
  }

  return (
    <Column gap={8}>
      <Choice
        {...field}
        options={[...options, { value: OTHER, label: t.other }]}
        value={isOther ? OTHER : value}
        onChange={choose}
      />
      {isOther && <DayField label={t.day} value={value} onChange={onChange} />}
    </Column>
  );
}
