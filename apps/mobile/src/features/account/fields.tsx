import * as z from '@pickup/core/shaken/zod';
import { useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from '@/shaken/react-hook-form';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import { FormField } from '@/ui/text-field';
import type { Form } from '@/ui/use-form';
import { accountText } from './text';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;

export const PHONE_INPUT = { inputMode: 'tel', autoComplete: 'tel' } as const;

type Repeated = Record<'password' | 'confirm', string>;

/** Adds a field that repeats the new password. The server ignores it. */
export const withConfirmation = <Input, Output>(
  body: z.ZodType<Output, Input>,
): z.ZodType<Output & Repeated, Input & Repeated> =>
  body.and(
    z
      .object({ password: z.string().normalize('NFC'), confirm: z.string().normalize('NFC') })
      .refine(({ password, confirm }) => password === confirm, {
        path: ['confirm'],
        params: { rule: 'mismatch' },
      }),
  );

interface PasswordFieldProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  /** Password managers then offer to make one up. */
  isNew?: boolean;
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...field
}: PasswordFieldProps<Input, Output>): ReactNode {
  const t = useText(accountText);
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...field}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      end={
        <IconButton
          icon={shown ? 'eyeShut' : 'eye'}
          label={shown ? t.conceal : t.reveal}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
