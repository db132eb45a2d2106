import { found } from '@pickup/core/api-error';
import type { Vehicle } from '@pickup/core/contract/academy';
import { Direction, type Ride, type Route } from '@pickup/core/contract/roster-entities';
import { createRoute, listRoutes, updateRoute, type NewRoute } from '@pickup/core/contract/routes';
import { listTimetables } from '@pickup/core/contract/timetables';
import type { User } from '@pickup/core/contract/user';
import type { Versioned } from '@pickup/core/contract/version';
import { timetableOn } from '@pickup/core/timetable/calendar';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { FromDayField } from '@/features/timetables';
import { commonText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { Choice, MultiChoice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useDayInView } from '@/ui/use-day-in-view';
import { useField } from '@/ui/use-field';
import { useEditForm } from '@/ui/use-edit-form';
import { ClassFields } from './class-fields';
import { DepartureField, WeekdayTimeFields } from './departure-fields';
import { draftOfRoute, RouteDraft } from './route-draft';
import { DraftMap } from './stops/draft-map';
import { routesText } from './text';
import { VisitFields } from './visits/visit-fields';

/** Adds it to the timetable of the day in view. */
async function addRoute(route: NewRoute, day: string): Promise<Versioned<Route>> {
  const timetableId = timetableOn(await call(listTimetables), day)?.id;
  return change(createRoute, { body: { ...route, timetableId } });
}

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
  const { day } = useDayInView();
  const form = useEditForm(RouteDraft, {
    saved: route,
    draftOf: draftOfRoute,
    reload: async ({ id }) =>
      found((await call(listRoutes, { query: { day } })).find((it) => it.id === id)),
    async save({ route: fields, renamedStops, version }) {
      const body = { ...fields, renamedStops, version };
      const saved = await (route
        ? change(updateRoute, { params: { id: route.id }, body }, [listRoutes, listTimetables])
        : addRoute(fields, day));
      toast(fields.fromDay ? t.savedFrom(common.day(fields.fromDay)) : common.saved);
      return saved;
    },
    onSaved: onClose,
  });
  const direction = useField(form, 'direction');
  const vehicle = useField(form, 'vehicleId');
  const chaperones = useField(form, 'chaperoneIds');
  const active = useField(form, 'active');
  const confirmed = useField(form, 'ridersConfirmed');
  const usualIds = vehicles.find(({ id }) => id === vehicle.value)?.chaperoneIds ?? [];
  const usualCrew = staff.filter(({ id }) => usualIds.includes(id)).map(({ name }) => name);
  const fromDay = <FromDayField edited="route" {...useField(form, 'fromDay')} />;
  const unset = { value: null, label: t.unset };

  return (
    <FormSheet title={route ? t.editTitle : t.add} form={form} onClose={onClose}>
      {route && fromDay}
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
      <ClassFields form={form} day={day} />
      <VisitFields form={form} route={route} rides={rides} />
      {route && <DraftMap form={form} route={route} />}
      {route?.ridersConfirmed === false && (
        <Checkbox label={t.confirmRiders} checked={confirmed.value} onChange={confirmed.onChange} />
      )}
      {route && <Checkbox label={t.active} checked={active.value} onChange={active.onChange} />}
      {!route && fromDay}
    </FormSheet>
  );
}
