import { updateRoute } from '@pickup/core/contract/routes';
import type { ReactNode } from 'react';
import { changeEach } from '@/api/change-each';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';
import type { RouteRow } from './route-rows';
import { routesText } from './text';

const vanOf = ({ vehicleName, name }: RouteRow): string => vehicleName || name;

/** Lists these routes' estimated departures, van by van, and confirms them in one press. */
export function ConfirmDepartures({ routes }: { routes: readonly RouteRow[] }): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const estimated = routes.filter((route) => route.departureTime && !route.departureStated);
  // With its version, a time that has changed since it was shown is refused.
  const confirmations = estimated.map(({ id, version }) => ({
    params: { id },
    body: { departureStated: true, version },
  }));
  const confirming = useMutation({
    mutationFn: () => changeEach(updateRoute, confirmations),
    onSuccess: () => toast(t.departuresConfirmed),
  });
  if (estimated.length === 0) return null;

  function timesOf({ departureTime, weekdayTimes }: RouteRow): string {
    const others = weekdayTimes.map((it) => `(${common.weekday(it.weekday)} ${it.departureTime})`);
    return [departureTime, ...others].join(' ');
  }
  const lines = Array.from(new Set(estimated.map(vanOf)), (van) => {
    const times = estimated.filter((route) => vanOf(route) === van).map(timesOf);
    return `${van}: ${times.join(', ')}`;
  });

  return (
    <>
      <Banner
        icon="clock"
        title={t.checkDepartures(estimated.length)}
        message={[t.checkDeparturesAdvice, ...lines].join('\n')}
      >
        <Button
          label={t.departuresAreRight}
          busy={confirming.isPending}
          onPress={confirming.mutate}
        />
      </Banner>
      <ErrorBanner error={confirming.error} />
    </>
  );
}
