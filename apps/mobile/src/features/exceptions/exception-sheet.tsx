import { createException } from '@pickup/core/contract/exceptions';
import { listRoutes } from '@pickup/core/contract/routes';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import type { ExceptionFormProps, FormException } from './form-props';
import { OtherRideSheet } from './other-ride-sheet';
import { SHOWN_BY } from './shown-by';
import { SpanSheet } from './span-sheet';
import { exceptionsText } from './text';

interface ExceptionSheetProps extends Pick<ExceptionFormProps, 'student' | 'route' | 'onClose'> {
  kind: FormException['kind'];
  /** Today by default. */
  day?: Day;
  /** By default it goes straight to the server. */
  onSave?: (exception: FormException) => Promise<unknown>;
}

const create = (body: FormException): Promise<unknown> =>
  change(createException, { body }, SHOWN_BY);

export function ExceptionSheet({
  kind,
  day,
  onSave = create,
  ...props
}: ExceptionSheetProps): ReactNode {
  const { student, route, onClose } = props;
  const t = useText(exceptionsText);
  const { data: routes = route ? [route] : [] } = useAnswer(
    listRoutes,
    day ? { query: { day } } : undefined,
  );
  const form: ExceptionFormProps = {
    ...props,
    routes,
    day: day ?? seoulDay(new Date()),
    title: `${student.name} · ${t.kind[kind]}`,
    async save(body) {
      await onSave(body);
      onClose();
    },
  };

  if (kind === 'other_ride') return <OtherRideSheet {...form} />;
  return <SpanSheet kind={kind} {...form} />;
}
