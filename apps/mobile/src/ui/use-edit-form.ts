import { ApiError } from '@pickup/core/api-error';
import type * as z from '@pickup/core/shaken/zod';
import { useState } from 'react';
import { queryClient } from '@/api/queries';
import type {
  DefaultValues,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { mergeEdits } from './merge-edits';
import { useForm, type Form } from './use-form';

export const isStaleForm = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'stale_form';

interface Editing<Saved, Input, Output> {
  /** As it is when the form opens; undefined for something new. */
  saved: Saved;
  draftOf: (saved: Saved) => NoInfer<Input>;
  reload: (saved: NonNullable<Saved>) => Promise<Saved>;
  /** `values` carry the version on which they are based. */
  save: (values: Output & { version?: string }) => Promise<Saved>;
  onSaved: (after: Saved, before: Saved) => void;
}

/**
 * A form for something that others may change while it is open. When its save is refused as stale,
 * it takes in their changes, keeps what was typed, and waits for the person to save again.
 */
export function useEditForm<
  Saved extends { version: string } | undefined,
  Input extends FieldValues,
  Output,
>(
  schema: z.ZodType<Output, Input>,
  { saved, draftOf, reload, save, onSaved }: Editing<Saved, Input, Output>,
): Form<Input, Output> {
  const t = useText(commonText);
  // Not `saved`, which live updates renew while the fields stay as they were.
  const [basis, setBasis] = useState(saved);

  async function takeInChanges(
    form: UseFormReturn<Input, unknown, Output>,
    stale: NonNullable<Saved>,
  ): Promise<void> {
    // Their change may name a route or a vehicle that this screen has yet to hear of.
    await queryClient.invalidateQueries();
    const current = await reload(stale);
    const theirs = draftOf(current);
    const merged = mergeEdits({ opened: draftOf(stale), mine: form.getValues(), theirs });
    setBasis(current);
    form.reset(theirs);
    form.reset(merged.value, { keepDefaultValues: true });
    for (const path of merged.clashes) {
      form.setError(path.join('.') as FieldPath<Input>, { message: t.changedByBoth });
    }
  }

  return useForm(schema, draftOf(basis) as DefaultValues<Input>, async (values, form) => {
    try {
      const after = await save({ ...values, version: basis?.version });
      setBasis(after);
      onSaved(after, basis);
    } catch (error) {
      if (basis && isStaleForm(error)) await takeInChanges(form, basis);
      throw error;
    }
  });
}
