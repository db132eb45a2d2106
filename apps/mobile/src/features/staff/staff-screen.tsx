import { getAcademy } from '@pickup/core/contract/academy';
import { linkStaff, listStaff } from '@pickup/core/contract/staff';
import type { User } from '@pickup/core/contract/user';
import { formatMobile } from '@pickup/core/phone';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { NextSetupStep } from '@/features/academy';
import { useUser } from '@/session';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { FormField } from '@/ui/text-field';
import { TYPE } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useDayInView } from '@/ui/use-day-in-view';
import { useForm } from '@/ui/use-form';
import { CoverSheet } from './cover-sheet';
import { CoveredDays } from './covered-days';
import { MemberSheet } from './member-sheet';
import { staffText } from './text';
import { useDuties } from './use-duties';

const MOST_ROUTES_NAMED = 2;

function LinkForm(): ReactNode {
  const t = useText(staffText);
  const form = useForm(
    linkStaff.body,
    { linkCode: '' },
    async (body) => {
      const { name } = await change(linkStaff, { body });
      toast(t.linked(name));
    },
    { unknown_link_code: 'linkCode' },
  );
  const {
    reset,
    formState: { isSubmitSuccessful },
  } = form;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  return (
    <Column style={styles.form}>
      <NextSetupStep />
      <Inline style={styles.line}>
        <FormField
          form={form}
          name="linkCode"
          label={t.linkCode}
          hint={t.linkHow}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={styles.code}
        />
        <Button
          kind="primary"
          icon="link"
          label={t.link}
          busy={form.busy}
          style={styles.button}
          onPress={form.submit}
        />
      </Inline>
      <ErrorBanner error={form.error} />
    </Column>
  );
}

export function StaffScreen(): ReactNode {
  const t = useText(staffText);
  const me = useUser();
  const staff = useAnswer(listStaff);
  const vehicles = useAnswer(getAcademy).data?.vehicles ?? [];
  const { today } = useDayInView();
  const dutiesOf = useDuties(today);
  const [absent, setAbsent] = useState<User>();
  const [opened, open] = useState<User | null>(null);

  const nameOf = ({ id, name }: User): string => (id === me.id ? t.you(name) : name);
  const roleOf = ({ role }: User): ReactNode => (
    <Chip label={t.roles[role]} icon={role === 'admin' ? 'shield' : 'person'} />
  );
  function routesOf({ id }: User): string | undefined {
    const names = dutiesOf?.(id).map(({ name }) => name);
    if (!names) return undefined;
    const named = names.slice(0, MOST_ROUTES_NAMED).join(', ') || t.noRoute;
    return names.length > MOST_ROUTES_NAMED
      ? t.andMore(named, names.length - MOST_ROUTES_NAMED)
      : named;
  }
  const drives = ({ id }: User): boolean => vehicles.some(({ driverId }) => driverId === id);
  const coverButton = (member: User): ReactNode =>
    dutiesOf?.(member.id).length ? (
      <Button
        label={t.cover}
        aria-label={`${t.cover}: ${member.name}`}
        onPress={() => setAbsent(member)}
      />
    ) : null;

  return (
    <Screen title={t.title} width="full" scroll={false}>
      <Loaded query={staff}>
        {(members) => (
          <Table
            items={members}
            header={<LinkForm />}
            footer={<CoveredDays />}
            onOpen={open}
            columns={[
              { title: t.name, cell: nameOf },
              { title: t.role, cell: roleOf },
              { title: t.phone, cell: ({ phone }) => formatMobile(phone) },
              { title: t.email, flex: 1.6, cell: ({ email }) => email },
              { title: t.routes, flex: 1.8, cell: routesOf },
              { title: '', cell: coverButton },
            ]}
            narrow={(member) => (
              <Row
                icon={member.role === 'admin' ? 'shield' : 'person'}
                title={nameOf(member)}
                detail={member.role === 'admin' ? t.roles.admin : routesOf(member)}
                end={coverButton(member)}
                onPress={() => open(member)}
              />
            )}
          />
        )}
      </Loaded>
      {absent && (
        <CoverSheet
          absent={absent}
          colleagues={staff.data?.filter((it) => it.id !== absent.id && !drives(it)) ?? []}
          today={today}
          onClose={() => setAbsent(undefined)}
        />
      )}
      {opened && <MemberSheet member={opened} onClose={() => open(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { marginBottom: 8 },
  line: { maxWidth: 520, alignItems: 'flex-start' },
  code: { flex: 1, minWidth: 160 },
  // Level with the field, which has a label above it.
  button: { marginTop: TYPE.label.lineHeight + 4 },
});
