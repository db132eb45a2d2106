import { changePassword, deleteAccount, updateProfile } from '@pickup/core/contract/accounts';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { keepSession, useUser } from '@/session';
import { useText } from '@/text';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { PasswordField, PHONE_INPUT, withConfirmation } from './fields';
import { accountText } from './text';

interface Props {
  onClose: () => void;
}

export function ProfileSheet({ onClose }: Props): ReactNode {
  const t = useText(accountText);
  const { name, phone } = useUser();
  const form = useForm(updateProfile.body, { name, phone: formatMobile(phone) }, (body) =>
    change(updateProfile, { body }).then(onClose),
  );
  return (
    <FormSheet title={t.profile} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.name} autoComplete="name" />
      <FormField form={form} name="phone" label={t.phone} hint={t.phoneHint} {...PHONE_INPUT} />
    </FormSheet>
  );
}

const PasswordChange = withConfirmation(changePassword.body);

export function PasswordSheet({ onClose }: Props): ReactNode {
  const t = useText(accountText);
  const form = useForm(
    PasswordChange,
    { currentPassword: '', password: '', confirm: '' },
    async (body) => {
      await call(changePassword, { body });
      toast(t.passwordChanged);
      onClose();
    },
    { wrong_password: 'currentPassword', common_password: 'password' },
  );
  return (
    <FormSheet title={t.changePassword} form={form} onClose={onClose}>
      <PasswordField form={form} name="currentPassword" label={t.currentPassword} />
      <PasswordField
        form={form}
        name="password"
        label={t.newPassword}
        hint={t.passwordHint}
        isNew
      />
      <PasswordField form={form} name="confirm" label={t.confirm} isNew />
      <Text color="inkSoft">{t.othersEnd}</Text>
    </FormSheet>
  );
}

export function DeletionSheet({ onClose }: Props): ReactNode {
  const t = useText(accountText);
  const form = useForm(
    deleteAccount.body,
    { currentPassword: '' },
    (body) => call(deleteAccount, { body }).then(() => keepSession(null)),
    { wrong_password: 'currentPassword' },
  );
  return (
    <FormSheet
      danger
      title={t.deleteAccount}
      submitLabel={t.deleteAccount}
      form={form}
      onClose={onClose}
    >
      <Text>{t.deleteEffect}</Text>
      <PasswordField form={form} name="currentPassword" label={t.currentPassword} />
    </FormSheet>
  );
}
