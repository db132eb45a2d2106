import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from '@/shaken/react-hook-form';
import type { Form } from './use-form';

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds one of a form's values to a control such as `Choice`, `Select` or `DayField`. */
export function useField<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  { control }: Form<Input, Output>,
  name: Name,
): Bound<FieldPathValue<Input, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
