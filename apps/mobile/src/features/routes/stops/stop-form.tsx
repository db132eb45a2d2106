import { Name } from '@pickup/core/contract/fields';
import type { Route } from '@pickup/core/contract/roster-entities';
import { updateRoute } from '@pickup/core/contract/routes';
import { createStop, updateStop, type Stop } from '@pickup/core/contract/stops';
import type { Versioned } from '@pickup/core/contract/version';
import * as z from '@pickup/core/shaken/zod';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { RouteMap } from './route-map';
import { stopsText } from './text';
import { pinText, pinTyped, TypedPin } from './typed-pin';

const StopDraft = z.object({ name: Name, pin: TypedPin, separate: z.boolean() });

/** Gives one route a stop of its own in place of one that it shares. */
async function separateStop(
  route: Versioned<Route>,
  { id: sharedId, ...body }: Stop,
): Promise<void> {
  const { id: stopId } = await call(createStop, { body });
  const visits = route.visits.map((it) => (it.stopId === sharedId ? { ...it, stopId } : it));
  await change(updateRoute, { params: { id: route.id }, body: { visits, version: route.version } });
}

interface StopFormProps {
  route: Versioned<Route>;
  stop: Stop;
  /** All of the academy's. */
  stops: readonly Stop[];
  /** Other routes visit it too. */
  shared: boolean;
  pinOnly?: boolean;
  onClose: () => void;
}

export function StopForm({
  route,
  stop,
  stops,
  shared,
  pinOnly,
  onClose,
}: StopFormProps): ReactNode {
  const t = useText(stopsText);
  const saved = { name: stop.name, pin: pinText(stop.pin), separate: false };
  const form = useForm(StopDraft, saved, async ({ name, pin, separate }) => {
    // What was not edited is not sent, so that it cannot undo someone else's change.
    const body = {
      name: name === saved.name ? undefined : name,
      pin: pinText(pin) === saved.pin ? undefined : pin,
    };
    if (separate) await separateStop(route, { id: stop.id, name, pin });
    else await change(updateStop, { params: { id: stop.id }, body });
    onClose();
  });
  const pin = useField(form, 'pin');
  const separate = useField(form, 'separate');
  const asTyped = [{ ...stop, pin: pinTyped(pin.value) }, ...stops];

  return (
    <FormSheet title={stop.name} form={form} onClose={onClose}>
      <Text color="inkSoft">{t.pickAdvice}</Text>
      <RouteMap
        stops={route.visits.map(({ stopId }) => asTyped.find(({ id }) => id === stopId))}
        chosenId={stop.id}
        near={stops.flatMap((it) => it.pin ?? [])[0]}
        onPick={(position) => pin.onChange(pinText(position))}
      />
      <FormField form={form} name="pin" label={t.coordinates} hint={t.coordinatesHint} />
      {!pinOnly && (
        <FormField
          form={form}
          name="name"
          label={t.name}
          hint={separate.value ? undefined : t.nameHint}
        />
      )}
      {!pinOnly && shared && (
        <Checkbox label={t.separate} checked={separate.value} onChange={separate.onChange} />
      )}
    </FormSheet>
  );
}
