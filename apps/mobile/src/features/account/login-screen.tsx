import { ApiError } from '@pickup/core/api-error';
import { logIn } from '@pickup/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { keepSession } from '@/session';
import { commonText, errorText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { accountText } from './text';

export function LoginScreen(): ReactNode {
  const t = useText(accountText);
  const form = useForm(logIn.body, { email: '', password: '' }, async (body) =>
    keepSession(await call(logIn, { body })),
  );
  const refused = form.error instanceof ApiError && form.error.status < 500;
  return (
    <Screen title={useText(commonText).appName} width="form">
      <FormField
        form={form}
        name="email"
        label={t.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <FormField
        form={form}
        name="password"
        label={t.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      {form.error !== null && (
        <Banner tone="danger" title={refused ? errorText(form.error) : t.unavailable} />
      )}
      <Button kind="primary" large label={t.logIn} busy={form.busy} onPress={form.submit} />
      <Button label={t.signUp} onPress={() => router.push('/signup')} />
      <Button kind="plain" label={t.forgot} onPress={() => router.push('/reset-password')} />
    </Screen>
  );
}
