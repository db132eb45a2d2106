import { deleteException } from '@pickup/core/contract/exceptions';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { listRoutes } from '@pickup/core/contract/routes';
import { mayChange } from '@pickup/core/timetable/exception-reach';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { useUser } from '@/session';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { SHOWN_BY } from './shown-by';
import { EXCEPTION_ICONS, exceptionsText, useExceptionText } from './text';

interface ExceptionListProps {
  exceptions: readonly DayException[];
  /** By default it goes straight to the server. */
  onUndo?: (id: string) => Promise<unknown>;
}

const remove = (id: string): Promise<unknown> =>
  change(deleteException, { params: { id } }, SHOWN_BY);

export function ExceptionList({ exceptions, onUndo = remove }: ExceptionListProps): ReactNode {
  const t = useText(exceptionsText);
  const common = useText(commonText);
  const describe = useExceptionText();
  const { role } = useUser();
  const { data: routes = [] } = useAnswer(listRoutes, undefined, {
    enabled: exceptions.length > 0,
  });
  const undo = useMutation({ mutationFn: onUndo });
  if (exceptions.length === 0) return null;

  function detailOf({ fromDay, toDay, routeId, createdByName }: DayException): string {
    const days = [...new Set([fromDay, toDay])].map(common.day).join(' – ');
    const route = routes.find(({ id }) => id === routeId);
    return [days, route?.name, createdByName].filter(Boolean).join(' · ');
  }

  return (
    <View>
      {exceptions.map((exception) => (
        <Row
          key={exception.id}
          icon={EXCEPTION_ICONS[exception.kind]}
          title={describe(exception)}
          detail={detailOf(exception)}
          end={
            mayChange(exception, role, routes) && (
              <Button
                label={t.undo}
                aria-label={`${t.undo}: ${describe(exception)}`}
                disabled={undo.isPending}
                onPress={() => undo.mutate(exception.id)}
              />
            )
          }
        />
      ))}
      <ErrorBanner error={undo.error} />
    </View>
  );
}
