import { NewOtherRide } from '@pickup/core/contract/exceptions';
import { Direction, type Ride, type Route } from '@pickup/core/contract/roster-entities';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { usualRoutes, type ExceptionFormProps } from './form-props';
import { replacedRide } from './replaced-ride';
import { exceptionsText } from './text';

export function OtherRideSheet(props: ExceptionFormProps): ReactNode {
  const { title, student, route, routes, save, onClose } = props;
  const t = useText(exceptionsText);
  const common = useText(commonText);
  const routeOf = (routeId?: string | null): Route | undefined =>
    routes.find(({ id }) => id === routeId);
  const ridesOn = (day: Day): Ride[] =>
    student.rides.filter(({ weekdays }) => weekdays.includes(weekdayOf(day)));

  // The ride home comes last, and is the one that most often changes.
  const usual = ridesOn(props.day).at(-1);
  const model = usual ?? student.rides.at(-1);
  const form = useForm(
    NewOtherRide,
    {
      kind: 'other_ride',
      studentId: student.id,
      day: props.day,
      insteadOfRouteId: usual?.routeId ?? null,
      routeId: model?.routeId ?? route?.id ?? '',
      stopName: model?.stopName ?? '',
      direction: null,
      note: '',
    },
    save,
  );
  const day = useField(form, 'day');
  const insteadOf = useField(form, 'insteadOfRouteId');
  const ridden = useField(form, 'routeId');
  const stop = useField(form, 'stopName');
  const direction = useField(form, 'direction');
  const [insteadOfChosen, setInsteadOfChosen] = useState(false);
  const [offeredStop, setOfferedStop] = useState(stop.value);
  const stops = [...new Set(routeOf(ridden.value)?.stops)];
  const left = insteadOf.value === ridden.value ? undefined : routeOf(insteadOf.value);

  /** The stop follows the ride that is replaced, until the person names one. */
  function replace(ride: Ride | undefined): void {
    insteadOf.onChange(ride?.routeId ?? null);
    if (stop.value !== offeredStop) return;
    stop.onChange(ride?.stopName ?? '');
    setOfferedStop(ride?.stopName ?? '');
  }

  function chooseInsteadOf(routeId?: string | null): void {
    setInsteadOfChosen(true);
    if (routeId && ridden.value === insteadOf.value) ridden.onChange(routeId);
    replace(ridesOn(day.value).find((ride) => ride.routeId === routeId));
  }

  function chooseRoute(routeId: string): void {
    const chosen = routeOf(routeId);
    ridden.onChange(routeId);
    if (chosen && !insteadOfChosen) replace(replacedRide(ridesOn(day.value), routes, chosen));
  }

  function chooseDay(chosenDay: Day): void {
    const [rides, chosen] = [ridesOn(chosenDay), routeOf(ridden.value)];
    const stillRidden = rides.find(({ routeId }) => routeId === insteadOf.value);
    day.onChange(chosenDay);
    if (insteadOfChosen && !insteadOf.value) return;
    replace(stillRidden ?? (chosen && replacedRide(rides, routes, chosen)));
  }

  const ownRoutes = usualRoutes({ ...props, student: { ...student, rides: ridesOn(day.value) } });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <DayField label={t.day} {...day} onChange={chooseDay} />
      {!route && ownRoutes.length > 0 && (
        <Choice
          label={t.insteadOf}
          options={[...ownRoutes, { value: null, label: t.extraRide }]}
          {...insteadOf}
          onChange={chooseInsteadOf}
        />
      )}
      <Select
        label={t.rides}
        options={routes.map(({ id, name }) => ({ value: id, label: name }))}
        {...ridden}
        onChange={chooseRoute}
      />
      {left && <Banner icon="swap" title={t.leavesRoute(left.name)} />}
      <Choice
        label={t.direction}
        options={[
          { value: null, label: t.usualDirection },
          ...Direction.options.map((value) => ({ value, label: common.direction[value] })),
        ]}
        {...direction}
      />
      <FormField form={form} name="stopName" label={t.stop} />
      {stops.length > 0 && (
        <Choice
          label={t.knownStops}
          options={stops.map((name) => ({ value: name, label: name }))}
          value={stop.value}
          onChange={stop.onChange}
        />
      )}
      <FormField form={form} name="note" label={t.reason} />
    </FormSheet>
  );
}
