import type { Route } from '@pickup/core/contract/roster-entities';
import { listRoutes } from '@pickup/core/contract/routes';
import { MAX_RIDES } from '@pickup/core/contract/students';
import { EVERY_DAY } from '@pickup/core/timetable/weekdays';
import { nameSearch } from '@pickup/core/search';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { MultiChoice } from '@/ui/choice';
import { FieldRow } from '@/ui/field-row';
import { Inline } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { FormPart, type FieldsProps } from './form-part';
import { studentsText } from './text';

const MAX_STOPS_OFFERED = 6;

function Ride({
  form,
  index,
  routes,
}: FieldsProps & { index: number; routes: readonly Route[] }): ReactNode {
  const t = useText(studentsText);
  const { weekday } = useText(commonText);
  const route = useField(form, `rides.${index}.routeId`);
  const stop = useField(form, `rides.${index}.stopName`);
  const weekdays = useField(form, `rides.${index}.weekdays`);

  // Offering the route's own stops keeps one place from being spelled two ways.
  const typed = stop.value;
  const stops = routes.find(({ id }) => id === route.value)?.stops ?? [];
  const offered = stops.includes(typed) ? [] : nameSearch(stops.map((name) => ({ name })))(typed);

  return (
    <>
      <FieldRow>
        <Select
          label={t.route}
          options={routes.map(({ id, name }) => ({ value: id, label: name }))}
          {...route}
        />
        <FormField form={form} name={`rides.${index}.stopName`} label={t.stop} />
      </FieldRow>
      {offered.length > 0 && (
        <Inline>
          {offered.slice(0, MAX_STOPS_OFFERED).map(({ name }) => (
            <Button key={name} icon="pin" label={name} onPress={() => stop.onChange(name)} />
          ))}
        </Inline>
      )}
      <MultiChoice
        label={t.weekdays}
        gap={2}
        options={EVERY_DAY.map((value) => ({ value, label: weekday(value) }))}
        {...weekdays}
      />
    </>
  );
}

export function RideFields({ form }: FieldsProps): ReactNode {
  const t = useText(studentsText);
  const { data: routes = [] } = useAnswer(listRoutes);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rides' });

  function addRide(): void {
    const weekdays = form.getValues('rides').at(-1)?.weekdays ?? [...EVERY_DAY];
    append({ routeId: '', stopName: '', weekdays, savedAs: null }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <FormPart key={id} title={t.rideNumber(index + 1)} onRemove={() => remove(index)}>
          <Ride {...{ form, index, routes }} />
        </FormPart>
      ))}
      {routes.length === 0 ? (
        <Text variant="small" color="inkSoft">
          {t.routesFirst}
        </Text>
      ) : (
        fields.length < MAX_RIDES && <Button icon="plus" label={t.addRide} onPress={addRide} />
      )}
    </>
  );
}
