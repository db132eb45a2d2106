import { NewOtherRide } from '@pickup/core/contract/exceptions';
import { Direction } from '@pickup/core/contract/roster-entities';
import { seoulDay } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { useForm } from '@/ui/use-form';
import { usualRoutes, type ExceptionFormProps } from './form-props';
import { exceptionsText } from './text';

export function OtherRideSheet(props: ExceptionFormProps): ReactNode {
  const { title, student, route, routes, save, onClose } = props;
  const t = useText(exceptionsText);
  const common = useText(commonText);
  // The ride home comes last, and is the one that most often changes.
  const usual = student.rides.at(-1);
  const form = useForm(
    NewOtherRide,
    {
      kind: 'other_ride',
      studentId: student.id,
      day: seoulDay(new Date()),
      insteadOfRouteId: usual?.routeId ?? null,
      routeId: usual?.routeId ?? route?.id ?? '',
      stopName: usual?.stopName ?? '',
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
  const stops = [...new Set(routes.find(({ id }) => id === ridden.value)?.stops)];

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <DayField label={t.day} {...day} />
      {!route && usual && (
        <Choice
          label={t.insteadOf}
          options={[...usualRoutes(props), { value: null, label: t.extraRide }]}
          {...insteadOf}
        />
      )}
      <Select
        label={t.rides}
        options={routes.map(({ id, name }) => ({ value: id, label: name }))}
        {...ridden}
      />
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
