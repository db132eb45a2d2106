import { signUp } from '@pickup/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { LeavingGuard } from '@/ui/discard-question';
import { Screen } from '@/ui/screen';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { EMAIL_INPUT, PasswordField, PHONE_INPUT, withConfirmation } from './fields';
import { enter } from './sign-in';
import { accountText } from './text';

const SignUp = withConfirmation(signUp.body);

export function SignUpScreen(): ReactNode {
  const t = useText(accountText);
  const form = useForm(
    SignUp,
    { name: '', phone: '', email: '', password: '', confirm: '' },
    async (body) => enter(await call(signUp, { body })),
    { email_taken: 'email', common_password: 'password' },
  );
  return (
    <Screen title={t.signUp} back="/login" width="form">
      <FormField form={form} name="name" label={t.name} autoComplete="name" />
      <FormField form={form} name="phone" label={t.phone} hint={t.phoneHint} {...PHONE_INPUT} />
      <FormField form={form} name="email" label={t.email} {...EMAIL_INPUT} />
      <PasswordField form={form} name="password" label={t.password} hint={t.passwordHint} isNew />
      <PasswordField form={form} name="confirm" label={t.confirm} isNew />
      <ErrorBanner error={form.error} />
      <Button kind="primary" large label={t.createAccount} busy={form.busy} onPress={form.submit} />
      <Button kind="plain" label={t.privacy} onPress={() => router.push('/privacy')} />
      <LeavingGuard typed={form.dirty && !form.busy && !form.formState.isSubmitSuccessful} />
    </Screen>
  );
}
