import type { Guardian } from '@pickup/core/contract/roster-entities';
import { listStudents, MAX_CONSENTS_AT_ONCE, setLinkConsent } from '@pickup/core/contract/students';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { studentsText } from './text';
import { useStudentSearch } from './use-student-search';
import { useStudentWords } from './use-student-words';

type Listed = Guardian & { child: string };

/** Records or withdraws many guardians' link consent at once. Ticks survive searching. */
export function ConsentScreen(): ReactNode {
  const t = useText(studentsText);
  const { saved } = useText(commonText);
  const { contact } = useStudentWords();
  const query = useAnswer(listStudents);
  const [typed, setTyped] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const shown = useStudentSearch(query.data ?? [], typed).flatMap(({ name, grade, guardians }) =>
    guardians.map((guardian): Listed => ({ ...guardian, child: `${name} ${grade}` })),
  );

  const recording = useMutation({
    async mutationFn(granted: boolean) {
      const ids = [...ticked];
      while (ids.length > 0) {
        await change(setLinkConsent, {
          body: { guardianIds: ids.splice(0, MAX_CONSENTS_AT_ONCE), granted },
        });
      }
      setTicked(new Set());
      toast(saved);
    },
  });

  function tick(guardians: readonly Listed[], on: boolean): void {
    const ids = new Set(guardians.map(({ id }) => id));
    setTicked(new Set(on ? [...ticked, ...ids] : [...ticked].filter((id) => !ids.has(id))));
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
  const footer = ticked.size > 0 && (
    <>
      <ErrorBanner error={recording.error} />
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
