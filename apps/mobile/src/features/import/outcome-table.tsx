import type { ImportResult, Particulars, Problem } from '@pickup/core/contract/roster-files';
import { isAboutSheet, PROBLEMS } from '@pickup/core/roster/problems';
import type { ReactElement, ReactNode } from 'react';
import { useStudentWords } from '@/features/students';
import { useLanguage, useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/row';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { importText } from './text';

const LOOKS = {
  problem: { tone: 'danger', icon: 'alert' },
  remark: { tone: 'caution', icon: 'info' },
  updated: { tone: 'aboard', icon: 'edit' },
  created: { tone: 'done', icon: 'plus' },
} as const;

type Told = Problem | ImportResult['changes'][number];
type Outcome = Told & { id: number; kind: keyof typeof LOOKS };

/** What needs a look comes first. */
function outcomesOf({ problems, remarks, changes }: ImportResult): Outcome[] {
  const groups: [Outcome['kind'], Told[]][] = [
    ['problem', problems.filter((problem) => !isAboutSheet(problem))],
    ['remark', remarks],
    ['updated', changes.filter(({ before }) => before)],
    ['created', changes.filter(({ before }) => !before)],
  ];
  return groups
    .flatMap(([kind, group]) => group.map((told) => ({ ...told, kind })))
    .map((outcome, id) => ({ ...outcome, id }));
}

export function OutcomeTable({
  result,
  children,
}: {
  result: ImportResult;
  children: ReactElement;
}): ReactNode {
  const t = useText(importText);
  const language = useLanguage();
  const wide = useIsWide();
  const words = useStudentWords(result.newRoutes);

  const factsOf = ({ grade, guardians, rides }: Particulars): string[] =>
    [
      grade,
      ...guardians.map((guardian) =>
        [words.contact(guardian), words.wishes(guardian)].filter(Boolean).join(' · '),
      ),
      ...rides.map(words.ride),
    ].filter(Boolean);

  function detailsOf(outcome: Outcome): ReactNode {
    if ('code' in outcome) return <Text variant="small">{PROBLEMS[outcome.code][language]}</Text>;
    const [before, after] = [outcome.before ? factsOf(outcome.before) : [], factsOf(outcome.after)];
    const replaced = before.filter((fact) => !after.includes(fact));
    return (
      <>
        <Text variant="small">
          {after.filter((fact) => !before.includes(fact)).join(wide ? '  /  ' : '\n')}
        </Text>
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

  return (
    <Table
      items={outcomesOf(result)}
      header={children}
      columns={[
        { title: t.row, flex: 0.5, cell: ({ row }) => row },
        { title: t.outcome, cell: chipOf },
        {
          title: t.subject,
          flex: 1.5,
          cell: (outcome) => <Text variant="strong">{subjectOf(outcome)}</Text>,
        },
        { title: t.details, flex: 5, cell: detailsOf },
      ]}
      narrow={(outcome) => (
        <Row title={`${t.rowNumber(outcome.row)}  ${subjectOf(outcome)}`}>
          {chipOf(outcome)}
          {detailsOf(outcome)}
        </Row>
      )}
    />
  );
}
