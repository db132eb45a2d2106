import type { Guardian, Student } from '@pickup/core/contract/roster-entities';
import { listStudents, MAX_CONSENTS_AT_ONCE, setLinkConsent } from '@pickup/core/contract/students';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { FormError } from '@/ui/form-error';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { isStaleForm } from '@/ui/use-edit-form';
import { studentsText } from './text';
import { useStudentSearch } from './use-student-search';
import { useStudentWords } from './use-student-words';

/** The version is the child's. */
type Listed = Versioned<Guardian & { child: string }>;

const guardiansOf = (students: readonly Versioned<Student>[]): Listed[] =>
  students.flatMap(({ name, grade, guardians, version }) =>
    guardians.map((guardian) => ({ ...guardian, child: `${name} ${grade}`, version })),
  );

const byId = (guardians: readonly Listed[]): ReadonlyMap<string, Listed> =>
  new Map(guardians.map((guardian) => [guardian.id, guardian]));

async function recordConsent(guardians: readonly Listed[], granted: boolean): Promise<void> {
  for (let start = 0; start < guardians.length; start += MAX_CONSENTS_AT_ONCE) {
    const batch = guardians.slice(start, start + MAX_CONSENTS_AT_ONCE);
    const guardianIds = batch.map(({ id }) => id);
    const versions = batch.map(({ version }) => version);
    await change(setLinkConsent, { body: { guardianIds, granted, versions } });
  }
}

/** Records or withdraws many guardians' link consent at once. Ticks survive searching. */
export function ConsentScreen(): ReactNode {
  const t = useText(studentsText);
  const { saved } = useText(commonText);
  const { contact } = useStudentWords();
  const query = useAnswer(listStudents);
  const [typed, setTyped] = useState('');
  // Each guardian as they were shown when ticked.
  const [ticked, setTicked] = useState(byId([]));
  const shown = guardiansOf(useStudentSearch(query.data ?? [], typed));

  async function untickChanged(): Promise<void> {
    const { data = [] } = await query.refetch({ throwOnError: true });
    const unchanged = guardiansOf(data).filter(
      ({ id, linkConsent }) => ticked.get(id)?.linkConsent === linkConsent,
    );
    setTicked(byId(unchanged));
  }

  const recording = useMutation({
    async mutationFn(granted: boolean) {
      try {
        await recordConsent([...ticked.values()], granted);
      } catch (error) {
        if (isStaleForm(error)) await untickChanged();
        throw error;
      }
      setTicked(byId([]));
      toast(saved);
    },
  });

  function tick(guardians: readonly Listed[], on: boolean): void {
    const chosen = byId(guardians);
    const others = [...ticked.values()].filter(({ id }) => !chosen.has(id));
    setTicked(byId(on ? [...others, ...guardians] : others));
  }

  const box = (guardian: Listed): ReactNode => (
    <Checkbox
      hideLabel
      label={`${guardian.child} ${contact(guardian)}`}
      checked={ticked.has(guardian.id)}
      onChange={(on) => tick([guardian], on)}
    />
  );
  const standing = ({ linkConsent }: Listed): ReactNode =>
    linkConsent ? (
      <Chip tone="done" icon="check" label={t.consent} />
    ) : (
      <Chip icon="minus" label={t.noConsent} />
    );

  const header = (
    <Column gap={8}>
      <Text color="inkSoft">{t.consentAdvice}</Text>
      <SearchField label={t.search} value={typed} onChange={setTyped} />
      <Checkbox
        label={t.chooseAll(shown.length)}
        checked={shown.length > 0 && shown.every(({ id }) => ticked.has(id))}
        onChange={(on) => tick(shown, on)}
      />
    </Column>
  );
  const footer = (ticked.size > 0 || recording.isError) && (
    <>
      <FormError error={recording.error} whenStale={t.changedUnticked} />
      {ticked.size > 0 && (
        <Inline>
          <Button
            label={t.withdraw(ticked.size)}
            disabled={recording.isPending}
            style={{ flexGrow: 1 }}
            onPress={() => recording.mutate(false)}
          />
          <Button
            kind="primary"
            label={t.grant(ticked.size)}
            disabled={recording.isPending}
            style={{ flexGrow: 1 }}
            onPress={() => recording.mutate(true)}
          />
        </Inline>
      )}
    </>
  );

  return (
    <Screen title={t.consentTitle} back="/admin/students" scroll={false} footer={footer}>
      <Loaded query={query}>
        {() => (
          <Table
            items={shown}
            header={header}
            columns={[
              { title: '', flex: 0.3, cell: box },
              { title: t.name, cell: ({ child }) => <Text variant="strong">{child}</Text> },
              { title: t.guardians, flex: 2, cell: contact },
              { title: t.consent, cell: standing },
            ]}
            narrow={(guardian) => (
              <Row title={guardian.child} detail={contact(guardian)} end={box(guardian)}>
                {standing(guardian)}
              </Row>
            )}
            empty={<Empty icon="search" title={t.noMatch} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
