import { listRoutes } from '@pickup/core/contract/routes';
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
import { Icon } from '@/ui/icon';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { FormField } from '@/ui/text-field';
import { TYPE } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { MemberSheet } from './member-sheet';
import { staffText } from './text';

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
  const routes = useAnswer(listRoutes).data;
  const [opened, open] = useState<User | null>(null);

  const nameOf = ({ id, name }: User): string => (id === me.id ? t.you(name) : name);
  const roleOf = ({ role }: User): ReactNode => (
    <Chip label={t.roles[role]} icon={role === 'admin' ? 'shield' : 'person'} />
  );
  function routesOf({ id }: User): string | undefined {
    const names = routes?.filter((it) => it.chaperoneIds.includes(id)).map((it) => it.name);
    return names && (names.join(', ') || t.noRoute);
  }

  return (
    <Screen title={t.title} width="full" scroll={false}>
      <Loaded query={staff}>
        {(members) => (
          <Table
            items={members}
            header={<LinkForm />}
            onOpen={open}
            columns={[
              { title: t.name, cell: nameOf },
              { title: t.role, cell: roleOf },
              { title: t.phone, cell: ({ phone }) => formatMobile(phone) },
              { title: t.email, flex: 1.6, cell: ({ email }) => email },
              { title: t.routes, flex: 1.8, cell: routesOf },
            ]}
            narrow={(member) => (
              <Row
                icon={member.role === 'admin' ? 'shield' : 'person'}
                title={nameOf(member)}
                detail={member.role === 'admin' ? t.roles.admin : routesOf(member)}
                end={<Icon name="forward" color="inkSoft" />}
                onPress={() => open(member)}
              />
            )}
          />
        )}
      </Loaded>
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
