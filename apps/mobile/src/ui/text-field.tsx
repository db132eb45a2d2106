import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Field, useFieldBox, type FieldProps } from './field';
import { TYPE, useColors } from './theme';
import type { Form } from './use-form';

export type TextFieldProps = FieldProps & Omit<ComponentProps<typeof TextInput>, 'style'>;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const box = useFieldBox(error);
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.inkSoft}
        style={[
          box,
          { fontSize: TYPE.body.fontSize, color: colors.ink },
          input.multiline && { minHeight: 120, paddingVertical: 12 },
        ]}
        {...input}
      />
    </Field>
  );
}

type FormFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  form: Form<Input, Output>;
  name: FieldPath<Input>;
};

/** One of a form's text fields. Enter submits the form. */
export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...{ ref, onBlur }}
      value={value ?? ''}
      onChangeText={onChange}
      onSubmitEditing={form.submit}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
