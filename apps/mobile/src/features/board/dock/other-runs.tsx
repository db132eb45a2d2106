import type { Board } from '@pickup/core/contract/board';
import { isLeftOpen } from '@pickup/core/runs/trip-rules';
import { MINUTE } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { boardText } from '../text';
import { useRuns } from '../use-board';

/** Explains the part of the head count that has no card here, and leads to those cards. */
export function OtherRuns({ board: { route, van } }: { board: Board }): ReactNode {
  const t = useText(boardText);
  const now = useNow(MINUTE);
  const routeIds = van.activeTrips.flatMap((trip) => trip.routeIds).filter((id) => id !== route.id);
  const runs = useRuns().data?.runs.filter(
    (run) => run.aboard > 0 && routeIds.includes(run.route.id),
  );
  const leftOpen = van.activeTrips.some((trip) => isLeftOpen(trip, now));
  return (
    <Banner
      testID="other-runs"
      tone={leftOpen ? 'danger' : 'aboard'}
      icon="van"
      title={t.aboardOtherRuns(van.aboardOtherRuns)}
      message={leftOpen ? t.closeOtherTrip : undefined}
    >
      {runs?.map(({ route: { id, name } }) => (
        <Button key={id} label={name} onPress={() => router.replace(`/board/${id}`)} />
      ))}
    </Banner>
  );
}
