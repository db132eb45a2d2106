import type { Route } from '@pickup/core/contract/roster-entities';
import { updateRoute } from '@pickup/core/contract/routes';
import type { ReactNode } from 'react';
import { changeEach } from '@/api/change-each';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { routesText } from './text';

/** For routes from before 0.2.0. Shows nothing once all are confirmed. */
export function ConfirmRiders({ routes }: { routes: readonly Route[] }): ReactNode {
  const t = useText(routesText);
  const confirmations = routes
    .filter(({ ridersConfirmed }) => !ridersConfirmed)
    .map(({ id }) => ({ params: { id }, body: { ridersConfirmed: true } }));
  const confirming = useMutation({ mutationFn: () => changeEach(updateRoute, confirmations) });
  if (confirmations.length === 0) return null;
  return (
    <>
      <Banner
        icon="people"
        title={t.checkRiders(confirmations.length)}
        message={t.checkRidersAdvice}
      >
        <Button label={t.ridersAreRight} busy={confirming.isPending} onPress={confirming.mutate} />
      </Banner>
      <ErrorBanner error={confirming.error} />
    </>
  );
}
