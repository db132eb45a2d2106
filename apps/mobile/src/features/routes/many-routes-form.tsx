import type { Vehicle } from '@pickup/core/contract/academy';
import { Day } from '@pickup/core/contract/fields';
import type { Route } from '@pickup/core/contract/roster-entities';
import { updateRoute, type RouteChange } from '@pickup/core/contract/routes';
import type { User } from '@pickup/core/contract/user';
import * as z from '@pickup/core/shaken/zod';
import { shiftVisits } from '@pickup/core/timetable/times';
import { useState, type ReactNode } from 'react';
import { changeEach } from '@/api/change-each';
import { FromDayField } from '@/features/timetables';
import { commonText, useText } from '@/text';
import { Choice, MultiChoice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { TypedTime } from '@/ui/typed-time';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { shiftTyped } from './route-draft';
import { routesText } from './text';

/** null, or an empty list, leaves each route's own. */
const ManyRoutesDraft = z.object({
  firstDeparture: TypedTime,
  vehicleId: z.string().nullable(),
  chaperoneIds: z.array(z.string()),
  active: z.boolean().nullable(),
  fromDay: Day.nullable(),
});

function timesMoved(
  { departureTime, weekdayTimes, departureStated, visits }: Route,
  from: string,
  to: string | null,
): RouteChange {
  if (!departureTime || !to || to === from) return {};
  const moved = (time: string): string => shiftTyped(time, from, to);
  return {
    departureTime: moved(departureTime),
    // The server moves visits only with a stated departure.
    visits: departureStated ? undefined : shiftVisits(visits, from, to),
    weekdayTimes: weekdayTimes.map((it) => ({ ...it, departureTime: moved(it.departureTime) })),
  };
}

interface ManyRoutesFormProps {
  routes: readonly Route[];
  staff: readonly User[];
  vehicles: readonly Vehicle[];
  onSaved: () => void;
  onClose: () => void;
}

export function ManyRoutesForm({
  staff,
  vehicles,
  onSaved,
  onClose,
  ...props
}: ManyRoutesFormProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  // As they were when the form opened, so that a second try does not move any of them twice.
  const [routes] = useState(props.routes);
  const [earliest = ''] = routes.flatMap(({ departureTime }) => departureTime ?? []).sort();
  const blank = {
    firstDeparture: earliest,
    vehicleId: null,
    chaperoneIds: [],
    active: null,
    fromDay: null,
  };
  const form = useForm(ManyRoutesDraft, blank, async (draft) => {
    const changeOf = (route: Route): RouteChange => ({
      ...timesMoved(route, earliest, draft.firstDeparture),
      vehicleId: draft.vehicleId ?? undefined,
      chaperoneIds: draft.chaperoneIds.length > 0 ? draft.chaperoneIds : undefined,
      active: draft.active ?? undefined,
      fromDay: draft.fromDay ?? undefined,
    });
    await changeEach(
      updateRoute,
      routes.map((route) => ({ params: { id: route.id }, body: changeOf(route) })),
    );
    onSaved();
    toast(draft.fromDay ? t.savedFrom(common.day(draft.fromDay)) : common.saved);
  });
  const vehicle = useField(form, 'vehicleId');
  const unchanged = { value: null, label: t.unchanged };

  return (
    <FormSheet title={t.editMany(routes.length)} form={form} onClose={onClose}>
      <Text variant="small" color="inkSoft" numberOfLines={3}>
        {routes.map(({ name }) => name).join(', ')}
      </Text>
      {earliest !== '' && (
        <FormField
          form={form}
          name="firstDeparture"
          label={t.firstDeparture}
          hint={t.firstDepartureHint}
          inputMode="numeric"
        />
      )}
      {vehicles.length > 0 && (
        <Choice
          label={t.vehicle}
          options={[unchanged, ...vehicles.map(({ id, name }) => ({ value: id, label: name }))]}
          {...vehicle}
        />
      )}
      <MultiChoice
        label={t.chaperones}
        hint={t.manyChaperonesHint}
        options={staff.map(({ id, name }) => ({ value: id, label: name }))}
        {...useField(form, 'chaperoneIds')}
      />
      <Choice
        label={t.running}
        options={[unchanged, { value: true, label: t.resumed }, { value: false, label: t.paused }]}
        {...useField(form, 'active')}
      />
      <FromDayField edited="route" {...useField(form, 'fromDay')} />
    </FormSheet>
  );
}
