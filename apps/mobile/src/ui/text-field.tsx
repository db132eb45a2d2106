import type { ComponentProps, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useController, type FieldPath, type FieldValues } from '@/shaken/react-hook-form';
import { Field, useFieldBox, type FieldProps } from './field';
import { TARGET, TYPE, useColors } from './theme';
import type { Form } from './use-form';

export interface TextFieldProps
  extends FieldProps, Omit<ComponentProps<typeof TextInput>, 'style'> {
  /** An icon button inside the field. */
  end?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  end,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const box = useFieldBox(error);
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inkSoft}
          style={[
            box,
            { fontSize: TYPE.body.fontSize, color: colors.ink },
            input.multiline && { minHeight: 120, paddingVertical: 12 },
            Boolean(end) && { paddingRight: TARGET },
          ]}
          {...input}
        />
        <View style={{ position: 'absolute', right: 0 }}>{end}</View>
      </View>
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
