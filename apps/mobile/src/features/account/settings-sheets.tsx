import {
  changePassword,
  deleteAccount,
  getMe,
  Profile,
  updateProfile,
} from '@pickup/core/contract/accounts';
import type { Answer } from '@pickup/core/contract/endpoint';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change, useAnswer } from '@/api/queries';
import { keepSession } from '@/session';
import { useText } from '@/text';
import { FormSheet } from '@/ui/form-sheet';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useEditForm } from '@/ui/use-edit-form';
import { useForm } from '@/ui/use-form';
import { PasswordField, PHONE_INPUT, withConfirmation } from './fields';
import { accountText } from './text';

interface Props {
  onClose: () => void;
}

function ProfileForm({ me, onClose }: Props & { me: Answer<typeof getMe> }): ReactNode {
  const t = useText(accountText);
  const form = useEditForm(Profile, {
    saved: me,
    draftOf: ({ name, phone }) => ({ name, phone: formatMobile(phone) }),
    reload: () => call(getMe),
    save: (body) => change(updateProfile, { body }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t.profile} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.name} autoComplete="name" />
      <FormField form={form} name="phone" label={t.phone} hint={t.phoneHint} {...PHONE_INPUT} />
    </FormSheet>
  );
}

export function ProfileSheet({ onClose }: Props): ReactNode {
  const t = useText(accountText);
  const me = useAnswer(getMe);
  if (me.data) return <ProfileForm me={me.data} onClose={onClose} />;
  return (
    <Sheet title={t.profile} onClose={onClose}>
      <Loaded query={me}>{() => null}</Loaded>
    </Sheet>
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
    async (body) => {
      await call(deleteAccount, { body });
      await keepSession(null);
      toast(t.deleted);
    },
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
