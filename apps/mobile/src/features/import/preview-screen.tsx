import type { ImportResult } from '@pickup/core/contract/roster-files';
import { isAboutSheet } from '@pickup/core/roster/problems';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NamedFile } from '@/platform/files';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Column, Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ColumnChoices } from './column-choices';
import { Conflicts } from './conflicts';
import { LackingDetails } from './lacking-details';
import { MissingChildren } from './missing-children';
import { OutcomeTable } from './outcome-table';
import { lacksDates, PeriodChoice } from './period-choice';
import { Questions } from './questions';
import { importText } from './text';
import { NO_ROW_ANSWERS, useImport, type PreviewProps } from './use-import';
import { WeekPreview } from './week-preview';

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

function SheetChoice({ result, choices, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const [together] = useState(result.sheetsRead);
  if (result.sheets.length < 2) return null;
  const all =
    together.length > 1 ? [{ value: undefined, label: t.allSheets(together.length) }] : [];
  return (
    <Choice<number | undefined>
      label={t.sheet}
      options={[...all, ...result.sheets.map((label, value) => ({ value, label }))]}
      value={choices.sheet ?? (together.length > 1 ? undefined : result.sheet)}
      onChange={(sheet) => choose({ ...NO_ROW_ANSWERS, sheet, fields: undefined })}
    />
  );
}

/** What stands above the rows. The columns come first when something about them needs a look. */
function Summary(props: PreviewProps): ReactNode {
  const { problems, remarks } = props.result;
  const [columnsFirst] = useState([...problems, ...remarks].some(isAboutSheet));
  return (
    <>
      <SheetChoice {...props} />
      <Counts result={props.result} />
      {columnsFirst && <ColumnChoices {...props} />}
      <Column style={{ maxWidth: 660, marginBottom: 16 }}>
        <PeriodChoice {...props} />
        <LackingDetails {...props} />
      </Column>
      <Questions {...props} />
      <Conflicts {...props} />
      <MissingChildren {...props} />
      <WeekPreview {...props} />
      {!columnsFirst && <ColumnChoices {...props} />}
    </>
  );
}

interface PreviewScreenProps {
  file: NamedFile;
  onStartOver: () => void;
  onImported: () => void;
}

export function PreviewScreen({ file, onStartOver, onImported }: PreviewScreenProps): ReactNode {
  const t = useText(importText);
  const { choices, choose, preview, result, saving } = useImport(file, ({ created, updated }) => {
    toast(t.imported(created, updated));
    onImported();
  });

  function action(): { label: string; disabled?: boolean } {
    if (result && lacksDates(result, choices)) return { label: t.chooseDates, disabled: true };
    if (result?.changes.length) return { label: t.confirm(result.changes.length) };
    const endsSome = choices.endsMissing === true && Boolean(result?.missingRiders.length);
    if (endsSome || result?.timetable.changed || preview.isFetching)
      return { label: t.confirmTimetable };
    return { label: t.nothing, disabled: true };
  }
  const { label, disabled = preview.isError || choices.classMinutes === null } = action();

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <ErrorBanner error={result && preview.error}>
        <Button label={t.retry} onPress={preview.refetch} />
      </ErrorBanner>
      <Inline style={{ justifyContent: 'flex-end' }}>
        <Button label={t.startOver} disabled={saving.isPending} onPress={onStartOver} />
        <Button
          kind="primary"
          label={label}
          disabled={disabled}
          busy={preview.isFetching || saving.isPending}
          style={{ flexGrow: 1, maxWidth: 320 }}
          onPress={saving.mutate}
        />
      </Inline>
    </>
  );

  return (
    <Screen title={t.preview} width="full" scroll={false} footer={footer}>
      {result ? (
        <OutcomeTable result={result} choices={choices} choose={choose}>
          <Column>
            <Text color="inkSoft">{file.name}</Text>
            <Summary result={result} choices={choices} choose={choose} />
          </Column>
        </OutcomeTable>
      ) : (
        <Loaded query={preview}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
