import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { Button } from './button';
import { DiscardQuestion } from './discard-question';
import { FormError } from './form-error';
import { Sheet, type SheetProps } from './sheet';
import type { Submission } from './use-form';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  form: Submission;
  submitLabel?: string;
  danger?: boolean;
}

/** A sheet with Save at its foot, which asks before it lets typed text go. */
export function FormSheet({
  title,
  form,
  submitLabel,
  danger,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const t = useText(commonText);
  const [asking, setAsking] = useState(false);
  // The browser's Back and reload ask too.
  usePreventRemove(form.dirty && !form.busy, () => setAsking(true));
  const footer = (
    <>
      <FormError error={form.error} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t.save}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={form.dirty ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardQuestion onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
