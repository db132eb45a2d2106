import { requestPasswordReset, resetPassword } from '@pickup/core/contract/accounts';
import { useEffect, useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { awaitedReset, awaitReset, forgetReset } from './awaited-reset';
import { EMAIL_INPUT, PasswordField, withConfirmation } from './fields';
import { enter } from './sign-in';
import { accountText } from './text';

const Reset = withConfirmation(resetPassword.body);

function CodeForm({ email, onStartOver }: { email: string; onStartOver: () => void }): ReactNode {
  const t = useText(accountText);
  const form = useForm(
    Reset,
    { email, code: '', password: '', confirm: '' },
    async (body) => {
      await enter(await call(resetPassword, { body }));
      toast(t.passwordChanged);
      await forgetReset();
    },
    { wrong_reset_code: 'code', common_password: 'password' },
  );
  return (
    <>
      <Text role="status">{t.codeSent(email)}</Text>
      <FormField
        form={form}
        name="code"
        label={t.code}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <PasswordField
        form={form}
        name="password"
        label={t.newPassword}
        hint={t.passwordHint}
        isNew
      />
      <PasswordField form={form} name="confirm" label={t.confirm} isNew />
      <ErrorBanner error={form.error} />
      <Button
        kind="primary"
        large
        label={t.changePassword}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button kind="plain" label={t.newCode} onPress={onStartOver} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const t = useText(accountText);
  const [sentTo, setSentTo] = useState<string>();
  const [noMail, setNoMail] = useState(false);
  const form = useForm(requestPasswordReset.body, { email: '' }, async (body) => {
    const { serverSendsMail } = await call(requestPasswordReset, { body });
    setNoMail(!serverSendsMail);
    if (!serverSendsMail) return;
    await awaitReset(body.email);
    setSentTo(body.email);
  });
  useEffect(() => void awaitedReset().then(setSentTo), []);

  function startOver(email: string): void {
    form.setValue('email', email);
    setSentTo(undefined);
  }

  return (
    <Screen title={t.reset} back="/login" width="form">
      {sentTo ? (
        <CodeForm email={sentTo} onStartOver={() => startOver(sentTo)} />
      ) : (
        <>
          <Text>{t.resetHow}</Text>
          <FormField form={form} name="email" label={t.email} {...EMAIL_INPUT} />
          {noMail && <Banner tone="danger" title={t.noMail} />}
          <ErrorBanner error={form.error} />
          <Button kind="primary" large label={t.sendCode} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
