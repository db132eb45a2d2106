import type { ImportResult } from '@pickup/core/contract/roster-files';
import { isAboutSheet } from '@pickup/core/roster/problems';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NamedFile } from '@/platform/files';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Column, Inline, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ColumnChoices } from './column-choices';
import { OutcomeTable } from './outcome-table';
import { Questions } from './questions';
import { importText } from './text';
import { useImport } from './use-import';

function Counts({ result }: { result: ImportResult }): ReactNode {
  const { outcomes } = useText(importText);
  const counts = {
    ...result,
    problem: result.problems.filter((problem) => !isAboutSheet(problem)).length,
  };
  return (
    <Inline gap={24} role="status" style={{ marginBottom: 8 }}>
      {(['created', 'updated', 'unchanged', 'problem'] as const).map((outcome) => (
        <View key={outcome} style={{ minWidth: 48 }}>
          <Text variant="label" color="inkSoft">
            {outcomes[outcome]}
          </Text>
          <Text
            variant="display"
            color={outcome === 'problem' && counts.problem > 0 ? 'danger' : 'ink'}
          >
            {counts[outcome]}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

interface PreviewScreenProps {
  file: NamedFile;
  onStartOver: () => void;
  onImported: () => void;
}

export function PreviewScreen({ file, onStartOver, onImported }: PreviewScreenProps): ReactNode {
  const t = useText(importText);
  const { choices, choose, preview, saving } = useImport(file, ({ created, updated }) => {
    toast(t.imported(created, updated));
    onImported();
  });
  const changes = preview.data?.changes.length ?? 0;

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Inline style={{ justifyContent: 'flex-end' }}>
        <Button label={t.startOver} disabled={saving.isPending} onPress={onStartOver} />
        <Button
          kind="primary"
          label={changes === 0 && !preview.isFetching ? t.nothing : t.confirm(changes)}
          disabled={changes === 0}
          busy={preview.isFetching || saving.isPending}
          style={{ flexGrow: 1, maxWidth: 320 }}
          onPress={saving.mutate}
        />
      </Inline>
    </>
  );

  return (
    <Screen title={t.preview} width="full" scroll={false} footer={footer}>
      <Loaded query={preview}>
        {(result) => (
          <OutcomeTable result={result}>
            <Column>
              <Text color="inkSoft">{file.name}</Text>
              {result.sheets.length > 1 && (
                <Choice
                  label={t.sheet}
                  options={result.sheets.map((label, value) => ({ value, label }))}
                  value={choices.sheet ?? result.sheet}
                  onChange={(sheet) => choose({ sheet, answered: [] })}
                />
              )}
              <Counts result={result} />
              <ColumnChoices
                result={result}
                fields={choices.fields}
                onChange={(fields) => choose({ ...choices, fields, answered: [] })}
              />
              <Questions
                open={result.questions}
                answered={choices.answered}
                onChange={(answered) => choose({ ...choices, answered })}
              />
              {result.newRoutes.length > 0 && (
                <Section title={t.newRoutes}>
                  <Inline>
                    {result.newRoutes.map(({ id, name }) => (
                      <Chip key={id} icon="van" label={name} />
                    ))}
                  </Inline>
                </Section>
              )}
            </Column>
          </OutcomeTable>
        )}
      </Loaded>
    </Screen>
  );
}
