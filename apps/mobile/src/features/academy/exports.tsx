import { exportNotices, exportStudents, exportTrips } from '@pickup/core/contract/roster-files';
import { useState, type ReactNode } from 'react';
import { download } from '@/api/download';
import { useMutation } from '@/shaken/react-query';
import { useLanguage, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { SpanForm } from './span-form';
import { academyText } from './text';

const HISTORIES = { trips: exportTrips, notices: exportNotices };

export function Exports(): ReactNode {
  const t = useText(academyText);
  const language = useLanguage();
  const [history, setHistory] = useState<keyof typeof HISTORIES>();
  const roster = useMutation({
    mutationFn: () =>
      download(`${t.exported.students}.xlsx`, exportStudents, { query: { language } }),
  });
  return (
    <Section title={t.exports}>
      <Inline>
        <Button
          icon="download"
          label={t.exported.students}
          busy={roster.isPending}
          onPress={roster.mutate}
        />
        <Button icon="download" label={t.exported.trips} onPress={() => setHistory('trips')} />
        <Button icon="download" label={t.exported.notices} onPress={() => setHistory('notices')} />
      </Inline>
      <ErrorBanner error={roster.error} />
      {history && (
        <SpanForm
          title={t.exported[history]}
          submitLabel={t.download}
          daysBack={30}
          onSubmit={(span) =>
            download(
              `${t.exported[history]} ${span.fromDay} ${span.toDay}.xlsx`,
              HISTORIES[history],
              { query: { ...span, language } },
            )
          }
          onClose={() => setHistory(undefined)}
        />
      )}
    </Section>
  );
}
