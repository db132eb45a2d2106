import { createException } from '@pickup/core/contract/exceptions';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { listRoutes } from '@pickup/core/contract/routes';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import type { ExceptionFormProps } from './form-props';
import { OtherRideSheet } from './other-ride-sheet';
import { SpanSheet } from './span-sheet';
import { exceptionsText } from './text';

interface ExceptionSheetProps extends Pick<ExceptionFormProps, 'student' | 'route' | 'onClose'> {
  kind: Exclude<DayException['kind'], 'no_show'>;
  /** Today by default. */
  day?: Day;
}

export function ExceptionSheet({ kind, day, ...props }: ExceptionSheetProps): ReactNode {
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
      await change(createException, { body });
      onClose();
    },
  };

  if (kind === 'other_ride') return <OtherRideSheet {...form} />;
  return <SpanSheet kind={kind} {...form} />;
}
