import type { ReactNode } from 'react';
import { commonText, errorText, useText } from '@/text';
import { Banner, ErrorBanner } from './banner';
import { isStaleForm } from './use-edit-form';

interface FormErrorProps {
  error: unknown;
  /** What the screen did about someone else's change, if not what `useEditForm` does. */
  whenStale?: string;
}

/** Why a save failed. Shows nothing while there is no error. */
export function FormError({ error, whenStale }: FormErrorProps): ReactNode {
  const t = useText(commonText);
  if (!isStaleForm(error)) return <ErrorBanner error={error} />;
  return <Banner tone="danger" title={errorText(error)} message={whenStale ?? t.changesTakenIn} />;
}
