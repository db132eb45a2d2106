import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from '@/shaken/react-hook-form';
import type { FieldProps } from './field';
import { TextField } from './text-field';
import type { Form } from './use-form';

interface MinutesFieldProps<Input extends FieldValues, Output> extends FieldProps {
  form: Form<Input, Output>;
  name: FieldPath<Input>;
}

/** A form's whole number of minutes. It is 0 while the field is empty. */
export function MinutesField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: MinutesFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      inputMode="numeric"
      value={field.value === 0 ? '' : String(field.value)}
      onChangeText={(typed) => field.onChange(Number(typed.replace(/\D/g, '')))}
      onSubmitEditing={form.submit}
      maxLength={3}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
