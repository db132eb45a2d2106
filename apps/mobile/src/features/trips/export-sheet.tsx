import { DaySpan } from '@pickup/core/contract/day-span';
import { exportTrips } from '@pickup/core/contract/roster-files';
import type { Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { download } from '@/api/download';
import { currentLanguage, useText } from '@/text';
import { DayField } from '@/ui/day-field';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { useForm } from '@/ui/use-form';
import { tripText } from './text';

export function ExportSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactNode {
  const t = useText(tripText);
  const monthSoFar = { fromDay: `${day.slice(0, 8)}01`, toDay: day };
  const form = useForm(DaySpan, monthSoFar, async (span) => {
    const name = `${t.fileName}-${span.fromDay}~${span.toDay}.xlsx`;
    await download(name, exportTrips, { query: { ...span, language: currentLanguage() } });
    onClose();
  });
  return (
    <FormSheet title={t.exportTitle} form={form} submitLabel={t.download} onClose={onClose}>
      <Text color="inkSoft">{t.exportAbout}</Text>
      {(['fromDay', 'toDay'] as const).map((name) => (
        <Controller
          key={name}
          name={name}
          control={form.control}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DayField label={t[name]} error={error?.message} {...{ value, onChange }} />
          )}
        />
      ))}
    </FormSheet>
  );
}
