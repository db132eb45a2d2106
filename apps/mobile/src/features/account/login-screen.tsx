import { ApiError } from '@pickup/core/api-error';
import { logIn } from '@pickup/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  chooseLanguage,
  commonText,
  errorText,
  LANGUAGE_NAMES,
  useLanguage,
  useText,
} from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { EMAIL_INPUT, PasswordField } from './fields';
import { RouteSign } from './route-sign';
import { signIn } from './sign-in';
import { accountText } from './text';

export function LoginScreen(): ReactNode {
  const t = useText(accountText);
  const other = useLanguage() === 'ko' ? 'en' : 'ko';
  const form = useForm(logIn.body, { email: '', password: '' }, signIn);
  const refused = form.error instanceof ApiError && form.error.status < 500;
  return (
    <Screen
      title={useText(commonText).appName}
      width="form"
      actions={
        <Button kind="plain" label={LANGUAGE_NAMES[other]} onPress={() => chooseLanguage(other)} />
      }
    >
      <Text color="inkSoft">{t.tagline}</Text>
      <RouteSign />
      <FormField form={form} name="email" label={t.email} {...EMAIL_INPUT} />
      <PasswordField form={form} name="password" label={t.password} />
      {form.error !== null && (
        <Banner tone="danger" title={refused ? errorText(form.error) : t.unavailable} />
      )}
      <Column gap={8}>
        <Button kind="primary" large label={t.logIn} busy={form.busy} onPress={form.submit} />
        <Button label={t.signUp} onPress={() => router.push('/signup')} />
        <Button kind="plain" label={t.forgot} onPress={() => router.push('/reset-password')} />
      </Column>
    </Screen>
  );
}
