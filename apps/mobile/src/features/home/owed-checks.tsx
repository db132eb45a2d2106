import type { Run } from '@pickup/core/contract/board';
import type { ReactNode } from 'react';
import { EmptyVanCheck } from '@/features/board';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { homeText } from './text';

export const owesCheck = ({ duty, van }: Run): boolean =>
  duty === 'chaperone' && van.uncheckedTrip !== null;

/** Each van's empty-van check that is still owed, once however many runs the van makes. */
export function OwedChecks({ runs }: { runs: readonly Run[] }): ReactNode {
  const t = useText(homeText);
  const vans = new Map(runs.filter(owesCheck).map((run) => [run.van.uncheckedTrip?.id, run]));
  return Array.from(vans.values(), ({ route, van }) => {
    const trip = van.uncheckedTrip;
    return (
      trip && (
        <Banner key={trip.id} tone="danger" title={t.checkOwed(trip.routeName)}>
          <EmptyVanCheck routeId={route.id} trip={trip} van={van} heads={van.headCount} />
        </Banner>
      )
    );
  });
}
