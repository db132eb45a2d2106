import {
  inSheetOrder,
  MAX_ANSWERS,
  rowKey,
  type ImportResult,
  type Problem,
} from '@pickup/core/contract/roster-files';
import { isAboutSheet, PROBLEMS } from '@pickup/core/roster/problems';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { importText } from './text';
import { useFacts } from './use-facts';
import { answersOf, type PreviewProps } from './use-import';

const LOOKS = {
  problem: { tone: 'danger', icon: 'alert' },
  remark: { tone: 'caution', icon: 'info' },
  skipped: { tone: 'neutral', icon: 'minus' },
  updated: { tone: 'aboard', icon: 'edit' },
  created: { tone: 'done', icon: 'plus' },
} as const;

type Told = Problem | ImportResult['changes'][number];
type Outcome = Told & { id: string; kind: keyof typeof LOOKS };

/** What needs a look comes first. A row that is skipped keeps its place among the changes. */
function outcomesOf({ problems, remarks, changes }: ImportResult): Outcome[] {
  const as = (kind: Outcome['kind'], group: Told[]): Outcome[] =>
    group.map((told, index) => ({ ...told, kind, id: `${kind} ${index}` }));
  const isFault = (told: Problem): boolean => !isAboutSheet(told) && told.code !== 'skipped';
  const rows = [
    ...as(
      'skipped',
      problems.filter(({ code }) => code === 'skipped'),
    ),
    ...as(
      'updated',
      changes.filter(({ before }) => before),
    ),
    ...as(
      'created',
      changes.filter(({ before }) => !before),
    ),
  ].sort(inSheetOrder);
  return [
    ...as('problem', problems.filter(isFault)),
    ...as('remark', remarks.filter(isFault)),
    ...rows,
  ];
}

export function OutcomeTable({
  result,
  choices,
  choose,
  children,
}: PreviewProps & { children: ReactElement }): ReactNode {
  const t = useText(importText);
  const language = useLanguage();
  const wide = useIsWide();
  const factsOnlyIn = useFacts(result);

  function detailsOf(outcome: Outcome): ReactNode {
    if ('code' in outcome) return <Text variant="small">{PROBLEMS[outcome.code][language]}</Text>;
    const { before, after } = outcome;
    const replaced = before ? factsOnlyIn(before, after) : [];
    return (
      <>
        <Text variant="small">{factsOnlyIn(after, before).join(wide ? '  /  ' : '\n')}</Text>
        {replaced.length > 0 && (
          <Text variant="small" color="inkSoft">{`${t.was}: ${replaced.join(', ')}`}</Text>
        )}
      </>
    );
  }
  const subjectOf = (outcome: Outcome): string =>
    'code' in outcome ? outcome.value : outcome.after.name;
  const chipOf = ({ kind }: Outcome): ReactNode => (
    <Chip {...LOOKS[kind]} label={t.outcomes[kind]} />
  );

  const placeOf = ({ sheet, row }: Outcome): string =>
    [result.sheetsRead.length > 1 && result.sheets[sheet], t.rowNumber(row)]
      .filter(Boolean)
      .join(' ');

  function skipBox(outcome: Outcome): ReactNode {
    if (outcome.kind === 'problem') return null;
    const key = rowKey(outcome);
    const others = choices.skipped.filter((it) => it !== key);
    const checked = choices.skipped.includes(key);
    return (
      <Checkbox
        hideLabel={wide}
        label={wide ? `${placeOf(outcome)} ${t.skip}` : t.skip}
        checked={checked}
        disabled={!checked && answersOf(choices).length >= MAX_ANSWERS}
        onChange={(skips) => choose({ skipped: skips ? [...others, key] : others })}
      />
    );
  }

  return (
    <Table
      items={outcomesOf(result)}
      header={children}
      columns={[
        { title: t.row, flex: 0.8, cell: placeOf },
        { title: t.outcome, cell: chipOf },
        {
          title: t.subject,
          flex: 1.5,
          cell: (outcome) => <Text variant="strong">{subjectOf(outcome)}</Text>,
        },
        { title: t.details, flex: 5, cell: detailsOf },
        { title: t.skip, flex: 0.8, cell: skipBox },
      ]}
      narrow={(outcome) => (
        <Row title={`${placeOf(outcome)}  ${subjectOf(outcome)}`}>
          <Inline style={{ justifyContent: 'space-between' }}>
            {chipOf(outcome)}
            {skipBox(outcome)}
          </Inline>
          {detailsOf(outcome)}
        </Row>
      )}
    />
  );
}
