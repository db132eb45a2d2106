import {
  inviteFamilies,
  listGuardians,
  type ListedGuardian,
} from '@pickup/core/contract/guardians';
import { listRoutes } from '@pickup/core/contract/routes';
import { toInvite } from '@pickup/core/families/passes';
import { nameSearch } from '@pickup/core/search';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { contactOf, GuardianSheet, openConsents } from './guardian-sheet';
import { familiesText } from './text';

const childOf = ({ studentName, grade }: ListedGuardian): string =>
  `${studentName} ${grade}`.trim();

const countNumbers = (guardians: ListedGuardian[]): number =>
  new Set(guardians.map(({ phone }) => phone)).size;

function StateChip({ guardian }: { guardian: ListedGuardian }): ReactNode {
  const { states } = useText(familiesText);
  if (guardian.signIns.length > 0) return <Chip tone="done" icon="check" label={states.signedIn} />;
  if (!guardian.opensBy) return <Chip tone="caution" icon="lock" label={states.needsConsent} />;
  if (guardian.invitedAt) return <Chip icon="message" label={states.invited} />;
  return <Chip icon="minus" label={states.notInvited} />;
}

/** An import guesses the stops' times, and a guess reaches no guardian. */
function UntimedRoutes(): ReactNode {
  const t = useText(familiesText);
  const routes = useAnswer(listRoutes).data ?? [];
  const guessed = routes.filter(({ visits }) => visits.some(({ orderStated }) => !orderStated));
  if (guessed.length === 0) return null;
  return (
    <Banner icon="clock" title={t.untimed(guessed.length)}>
      <Button label={t.openRoutes} onPress={() => router.push('/admin/routes')} />
    </Banner>
  );
}

function GuardianTable({ guardians }: { guardians: ListedGuardian[] }): ReactNode {
  const t = useText(familiesText);
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState<string>();
  const search = useMemo(
    () => nameSearch(guardians.map((guardian) => ({ name: guardian.studentName, guardian }))),
    [guardians],
  );
  const open = guardians.find(({ id }) => id === openId);
  const signedIn = guardians.filter(({ signIns }) => signIns.length > 0);
  const shutOut = guardians.filter(({ opensBy }) => !opensBy);

  const header = (
    <Column gap={8}>
      <Text variant="name">{t.inUse(countNumbers(signedIn), countNumbers(guardians))}</Text>
      <Text color="inkSoft">{t.about}</Text>
      {shutOut.length > 0 && (
        <Banner icon="lock" title={t.needConsent(shutOut.length)}>
          <Button label={t.recordConsent} onPress={openConsents} />
        </Banner>
      )}
      <UntimedRoutes />
      <SearchField label={t.search} value={typed} onChange={setTyped} />
    </Column>
  );

  return (
    <>
      <Table
        items={search(typed).map(({ guardian }) => guardian)}
        header={header}
        columns={[
          { title: t.student, cell: childOf },
          { title: t.guardian, flex: 1.5, cell: contactOf },
          { title: t.state, cell: (guardian) => <StateChip guardian={guardian} /> },
        ]}
        onOpen={({ id }) => setOpenId(id)}
        narrow={(guardian) => (
          <Row
            title={childOf(guardian)}
            detail={contactOf(guardian)}
            onPress={() => setOpenId(guardian.id)}
            end={
              <Column>
                <StateChip guardian={guardian} />
              </Column>
            }
          />
        )}
        empty={<Empty icon="search" title={t.noMatch} />}
      />
      {open && <GuardianSheet guardian={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

/** Who uses the family's page, and one press to invite the rest. */
export function FamiliesScreen(): ReactNode {
  const t = useText(familiesText);
  const query = useAnswer(listGuardians);
  const [inviting, setInviting] = useState(false);
  const count = toInvite(query.data ?? []).length;

  const footer = count > 0 && (
    <Button
      kind="primary"
      icon="message"
      label={t.inviteAll(count)}
      onPress={() => setInviting(true)}
    />
  );

  return (
    <Screen title={t.title} scroll={false} footer={footer}>
      <Loaded query={query}>
        {(guardians) =>
          guardians.length > 0 ? (
            <GuardianTable guardians={guardians} />
          ) : (
            <Empty icon="people" title={t.none} message={t.noneAdvice} />
          )
        }
      </Loaded>
      {inviting && (
        <ConfirmSheet
          title={t.inviteAll(count)}
          message={t.inviteAdvice(count)}
          confirmLabel={t.send}
          onConfirm={() => change(inviteFamilies, undefined)}
          onDone={() => toast(t.sent)}
          onClose={() => setInviting(false)}
        />
      )}
    </Screen>
  );
}
