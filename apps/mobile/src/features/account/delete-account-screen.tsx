import { logIn } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { firstScreenOf, useSession } from '@/session';
import { commonText, defineText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { EMAIL_INPUT, PasswordField } from './fields';
import { OperatorSection } from './operator-section';
import { DeletionSheet } from './settings-sheets';
import { signIn } from './sign-in';
import { accountText } from './text';

const text = defineText({
  ko: { signInFirst: (app: string) => `삭제할 ‘${app}’ 계정으로 먼저 로그인해 주세요.` },
  en: { signInFirst: (app) => `First sign in to the ${app} account that you want deleted.` },
});

function SignInFirst(): ReactNode {
  const t = useText(accountText);
  const { appName } = useText(commonText);
  const { signInFirst } = useText(text);
  const form = useForm(logIn.body, { email: '', password: '' }, signIn);
  return (
    <>
      <Text variant="strong">{signInFirst(appName)}</Text>
      <FormField form={form} name="email" label={t.email} {...EMAIL_INPUT} />
      <PasswordField form={form} name="password" label={t.password} />
      <ErrorBanner error={form.error} />
      <Column gap={8}>
        <Button kind="primary" large label={t.logIn} busy={form.busy} onPress={form.submit} />
        <Button kind="plain" label={t.forgot} onPress={() => router.push('/reset-password')} />
      </Column>
    </>
  );
}

function Deletion({ user }: { user: User }): ReactNode {
  const t = useText(accountText);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon="person" title={user.name} detail={user.email} />
      <Button kind="danger" large label={t.deleteAccount} onPress={() => setAsking(true)} />
      {asking && <DeletionSheet onClose={() => setAsking(false)} />}
    </>
  );
}

/** For someone who no longer has the app. A store's listing links here. */
export function DeleteAccountScreen(): ReactNode {
  const t = useText(accountText);
  const user = useSession().session?.user;
  return (
    <Screen title={t.deleteAccount} back={firstScreenOf(user)} width="form">
      <Text>{t.deleteEffect}</Text>
      {user ? <Deletion user={user} /> : <SignInFirst />}
      <OperatorSection />
      <Button kind="plain" label={t.privacy} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}
