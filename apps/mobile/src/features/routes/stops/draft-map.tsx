import type { Route } from '@pickup/core/contract/roster-entities';
import { listStops, type Stop } from '@pickup/core/contract/stops';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useWatch } from '@/shaken/react-hook-form';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import type { RouteFormState, TypedVisit } from '../route-draft';
import { RouteMap } from './route-map';
import { StopsSheet } from './stops-sheet';
import { stopsText } from './text';

/** The pins in the order that the form has now, so that a detour shows before it is saved. */
export function DraftMap({ form, route }: { form: RouteFormState; route: Route }): ReactNode {
  const t = useText(stopsText);
  const visits = useWatch({ control: form.control, name: 'visits' });
  const { data: stops = [] } = useAnswer(listStops);
  const [pinning, setPinning] = useState(false);

  function stopOf({ savedAs, savedName, stopName }: TypedVisit): Stop | undefined {
    if (stopName !== savedName) return stops.find(({ name }) => name === stopName);
    const stopId = route.visits.find(({ id }) => id === savedAs?.id)?.stopId;
    return stops.find(({ id }) => id === stopId);
  }

  if (route.visits.length === 0) return null;
  return (
    <>
      <RouteMap stops={visits.map(stopOf)} />
      <Button icon="pin" label={t.pinStops} onPress={() => setPinning(true)} />
      {pinning && <StopsSheet routeId={route.id} pinOnly onClose={() => setPinning(false)} />}
    </>
  );
}
