import { ColumnField, type ImportResult } from '@pickup/core/contract/roster-files';
import { COLUMN_NAMES, PER_GUARDIAN } from '@pickup/core/roster/column-names';
import { isAboutSheet, PROBLEMS } from '@pickup/core/roster/problems';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Inline, Section } from '@/ui/layout';
import { Select } from '@/ui/select';
import { useIsWide } from '@/ui/theme';
import { importText } from './text';

interface ColumnChoicesProps {
  result: ImportResult;
  /** The administrator's, once they have corrected the server's guess. */
  fields?: ColumnField[];
  onChange: (fields: ColumnField[]) => void;
}

export function ColumnChoices({ result, fields: chosen, onChange }: ColumnChoicesProps): ReactNode {
  const t = useText(importText);
  const language = useLanguage();
  const size = useIsWide() ? { width: 176 } : { flexGrow: 1, flexBasis: 136 };
  const fields = chosen ?? result.columns.map(({ field }) => field);
  const options = ColumnField.options.map((value) => ({
    value,
    label: COLUMN_NAMES[value][language],
  }));

  /** A field that cannot repeat moves from the column that had it. */
  function assign(place: number, field: ColumnField): void {
    const freed = fields.map((other) =>
      other === field && !PER_GUARDIAN.includes(field) ? 'ignore' : other,
    );
    onChange(freed.with(place, field));
  }

  return (
    <Section title={t.columns}>
      {result.problems.filter(isAboutSheet).map(({ code, value }) => (
        <Banner
          key={code + value}
          title={[value, PROBLEMS[code][language]].filter(Boolean).join(': ')}
        />
      ))}
      <Inline gap={12} style={{ alignItems: 'flex-start' }}>
        {result.columns.map(({ header, sample }, place) => (
          <Select
            key={place}
            label={header || t.column(place + 1)}
            hint={sample && t.sample(sample.slice(0, 30))}
            options={options}
            value={fields[place] ?? 'ignore'}
            style={size}
            onChange={(field) => assign(place, field)}
          />
        ))}
      </Inline>
    </Section>
  );
}
