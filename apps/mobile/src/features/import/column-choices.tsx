import { ColumnField } from '@pickup/core/contract/roster-files';
import { COLUMN_NAMES } from '@pickup/core/roster/column-names';
import { isAboutSheet, PROBLEMS } from '@pickup/core/roster/problems';
import { withField } from '@pickup/core/roster/sheet/columns';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { Select } from '@/ui/select';
import { useIsWide } from '@/ui/theme';
import { importText } from './text';
import { NO_ROW_ANSWERS, type PreviewProps } from './use-import';

export function ColumnChoices({ result, choices, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const language = useLanguage();
  const size = useIsWide() ? { width: 176 } : { flexGrow: 1, flexBasis: 136 };
  const fields = choices.fields ?? result.columns.map(({ field }) => field);
  const options = ColumnField.options.map((value) => ({
    value,
    label: COLUMN_NAMES[value][language],
  }));

  function assign(place: number, field: ColumnField): void {
    const columns = result.columns.map((it, index) => ({
      ...it,
      field: fields[index] ?? it.field,
    }));
    choose({ ...NO_ROW_ANSWERS, fields: withField(columns, place, field) });
  }

  // Sheets of one layout have the same things to say.
  const told = new Map(
    [...result.problems, ...result.remarks].filter(isAboutSheet).map((it) => [it.message, it]),
  );

  return (
    <Section title={t.columns}>
      {[...told.values()].map(({ code, value, message }) => {
        const place = result.columns.findIndex(({ header }) => header === value);
        return (
          <Banner
            key={message}
            title={[value, PROBLEMS[code][language]].filter(Boolean).join(': ')}
          >
            {code === 'whose_phone' && place >= 0 && (
              <Button label={t.guardiansPhones} onPress={() => assign(place, 'guardianPhone')} />
            )}
          </Banner>
        );
      })}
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
