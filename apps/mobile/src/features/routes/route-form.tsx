import { found } from '@pickup/core/api-error';
import type { Vehicle } from '@pickup/core/contract/academy';
import { Direction, type Ride, type Route } from '@pickup/core/contract/roster-entities';
import { createRoute, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import type { User } from '@pickup/core/contract/user';
import type { Versioned } from '@pickup/core/contract/version';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { Choice, MultiChoice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useField } from '@/ui/use-field';
import { useEditForm } from '@/ui/use-edit-form';
import { DepartureField, WeekdayTimeFields } from './departure-fields';
import { draftOfRoute, RouteDraft } from './route-draft';
import { routesText } from './text';
import { VisitFields } from './visit-fields';

interface RouteFormProps {
  route?: Versioned<Route>;
  rides: readonly Ride[];
  staff: readonly User[];
  vehicles: readonly Vehicle[];
  onClose: () => void;
}

export function RouteForm({ route, rides, staff, vehicles, onClose }: RouteFormProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const form = useEditForm(RouteDraft, {
    saved: route,
    draftOf: draftOfRoute,
    reload: async ({ id }) => found((await call(listRoutes)).find((it) => it.id === id)),
    save({ route: fields, renamedStops, version }) {
      const body = { ...fields, version };
      return route
        ? change(updateRoute, { params: { id: route.id }, body: { ...body, renamedStops } })
        : change(createRoute, { body });
    },
    onSaved() {
      onClose();
      toast(common.saved);
    },
  });
  const direction = useField(form, 'direction');
  const vehicle = useField(form, 'vehicleId');
  const chaperones = useField(form, 'chaperoneIds');
  const active = useField(form, 'active');
  const confirmed = useField(form, 'ridersConfirmed');
  const usualIds = vehicles.find(({ id }) => id === vehicle.value)?.chaperoneIds ?? [];
  const usualCrew = staff.filter(({ id }) => usualIds.includes(id)).map(({ name }) => name);
  const unset = { value: null, label: t.unset };

  return (
    <FormSheet title={route ? t.editTitle : t.add} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.name} autoFocus={!route} />
      <DepartureField form={form} />
      <WeekdayTimeFields form={form} />
      <Choice
        label={t.direction}
        hint={t.directionHint}
        options={[
          ...Direction.options.map((value) => ({ value, label: common.direction[value] })),
          unset,
        ]}
        {...direction}
      />
      {vehicles.length > 0 && (
        <Choice
          label={t.vehicle}
          options={[...vehicles.map(({ id, name }) => ({ value: id, label: name })), unset]}
          {...vehicle}
        />
      )}
      <MultiChoice
        label={t.chaperones}
        hint={usualCrew.length > 0 ? t.usualCrew(usualCrew.join(', ')) : undefined}
        options={staff.map(({ id, name }) => ({ value: id, label: name }))}
        {...chaperones}
      />
      <VisitFields form={form} rides={rides} />
      {route?.ridersConfirmed === false && (
        <Checkbox label={t.confirmRiders} checked={confirmed.value} onChange={confirmed.onChange} />
      )}
      {route && <Checkbox label={t.active} checked={active.value} onChange={active.onChange} />}
    </FormSheet>
  );
}
