import { DaySpan } from '@pickup/core/contract/day-span';
import type { exportNotices, exportTrips } from '@pickup/core/contract/roster-files';
import type { Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { download } from '@/api/download';
import { useWatch } from '@/shaken/react-hook-form';
import { currentLanguage, defineText, useText } from '@/text';
import { DaySpanField } from './day-span-field';
import { FormSheet } from './form-sheet';
import { useForm } from './use-form';

const text = defineText({ ko: { download: '엑셀 파일 받기' }, en: { download: 'Download' } });

interface ExportSheetProps {
  title: string;
  endpoint: typeof exportNotices | typeof exportTrips;
  fileName: string;
  /** It offers this day's month so far. */
  day: Day;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a span of days, and saves its spreadsheet. */
export function ExportSheet(props: ExportSheetProps): ReactNode {
  const { title, endpoint, fileName, day, onClose, children } = props;
  const t = useText(text);
  const form = useForm(DaySpan, { fromDay: `${day.slice(0, 8)}01`, toDay: day }, async (span) => {
    const name = `${fileName}-${span.fromDay}~${span.toDay}.xlsx`;
    await download(name, endpoint, { query: { ...span, language: currentLanguage() } });
    onClose();
  });
  const [fromDay, toDay] = useWatch({ control: form.control, name: ['fromDay', 'toDay'] });
  return (
    <FormSheet title={title} form={form} submitLabel={t.download} onClose={onClose}>
      {children}
      <DaySpanField
        value={{ fromDay, toDay }}
        error={form.formState.errors.toDay?.message}
        onChange={(end, value) => form.setValue(end, value, { shouldValidate: true })}
      />
    </FormSheet>
  );
}
