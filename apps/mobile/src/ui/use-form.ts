import { ApiError, type ErrorCode } from '@pickup/core/api-error';
import type * as z from '@pickup/core/shaken/zod';
import { useRef, useState } from 'react';
import {
  standardSchemaResolver,
  useForm as useHookForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from '@/shaken/react-hook-form';
import { errorText, issueText } from '@/text';

export interface Submission {
  submit: () => void;
  busy: boolean;
  dirty: boolean;
  /** Why the last submission failed, or null. */
  error: unknown;
}

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  Submission;

// The contract's own English messages would outrank an error map.
function inUsersLanguage<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return standardSchemaResolver<Input, unknown, Output>({
    '~standard': {
      version: 1,
      vendor: 'zod',
      validate(values: unknown) {
        const { data, error } = schema.safeParse(values, { reportInput: true });
        if (!error) return { value: data };
        return { issues: error.issues.map((issue) => ({ ...issue, message: issueText(issue) })) };
      },
    },
  });
}

/** A form that is checked by the same schema as the server's. */
export function useForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output, form: UseFormReturn<Input, unknown, Output>) => unknown,
  /** The server's refusals that belong beside one field. */
  fieldAtFault: Partial<Record<ErrorCode, FieldPath<Input>>> = {},
): Form<Input, Output> {
  const form = useHookForm({ defaultValues, resolver: inUsersLanguage(schema) });
  const [error, setError] = useState<unknown>(null);
  // Enter fires twice while a Korean syllable is being composed.
  const submitting = useRef(false);

  function show(failure: unknown): void {
    const field = failure instanceof ApiError && fieldAtFault[failure.code];
    if (field) form.setError(field, { message: errorText(failure) }, { shouldFocus: true });
    else setError(failure);
  }

  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    setError(null);
    void form
      .handleSubmit((values) => onSubmit(values, form))()
      .catch(show)
      .finally(() => (submitting.current = false));
  }

  return {
    ...form,
    submit,
    error,
    busy: form.formState.isSubmitting,
    dirty: form.formState.isDirty,
  };
}
