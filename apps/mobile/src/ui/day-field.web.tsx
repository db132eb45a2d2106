import { Day } from '@pickup/core/contract/fields';
import { useState, type ReactNode } from 'react';
import type { DayFieldProps } from './day-field';
import { Field } from './field';
import { RADIUS, TARGET, TYPE, useColors } from './theme';

export function DayField({ value, onChange, ...field }: DayFieldProps): ReactNode {
  const colors = useColors();
  // A year passes through 0002 and 0020 while it is typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        max="2099-12-31"
        value={unfinished ?? value}
        onBlur={() => setUnfinished(null)}
        onChange={({ target }) => {
          const { success } = Day.safeParse(target.value);
          setUnfinished(success ? null : target.value);
          if (success) onChange(target.value);
        }}
        style={{
          boxSizing: 'border-box',
          minHeight: TARGET,
          padding: '0 12px',
          border: `1px solid ${field.error ? colors.danger : colors.outline}`,
          borderRadius: RADIUS,
          background: colors.sunken,
          color: colors.ink,
          font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
        }}
      />
    </Field>
  );
}
