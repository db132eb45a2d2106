import { Direction, type Route } from '@pickup/core/contract/roster-entities';
import { MAX_RIDES } from '@pickup/core/contract/students';
import { EVERY_DAY } from '@pickup/core/timetable/weekdays';
import { nameSearch } from '@pickup/core/search';
import { findVisit } from '@pickup/core/timetable/visits';
import type { ReactNode } from 'react';
import { useFieldArray } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Choice, MultiChoice } from '@/ui/choice';
import { FieldRow } from '@/ui/field-row';
import { Inline } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { FormPart, type FieldsProps } from './form-part';
import { studentsText } from './text';
import { useRosterRoutes } from './use-roster-day';

const MAX_STOPS_OFFERED = 6;

function Ride({
  form,
  index,
  routes,
}: FieldsProps & { index: number; routes: readonly Route[] }): ReactNode {
  const t = useText(studentsText);
  const common = useText(commonText);
  const route = useField(form, `rides.${index}.routeId`);
  const stop = useField(form, `rides.${index}.stopName`);
  const weekdays = useField(form, `rides.${index}.weekdays`);
  const stated = useField(form, `rides.${index}.weekdaysStated`);
  const visit = useField(form, `rides.${index}.visitId`);
  const direction = useField(form, `rides.${index}.direction`);
  const { visits = [], direction: usualWay = null } =
    routes.find(({ id }) => id === route.value) ?? {};

  // Offering the route's own stops keeps one place from being spelled two ways.
  const typed = stop.value;
  const stops = [...new Set(visits.map(({ stopName }) => stopName))];
  const offered = stops.includes(typed) ? [] : nameSearch(stops.map((name) => ({ name })))(typed);

  const visitsHere = visits.filter(({ stopName }) => stopName === typed);
  const meant = findVisit(
    visitsHere,
    { visitId: visit.value, stopName: typed },
    direction.value ?? usualWay,
  );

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
      <Choice
        label={t.direction}
        options={[
          ...Direction.options.map((value) => ({ value, label: common.direction[value] })),
          { value: null, label: usualWay ? t.asRoute(common.direction[usualWay]) : t.noDirection },
        ]}
        {...direction}
      />
      {visitsHere.length > 1 && (
        <Choice
          label={t.whichVisit}
          options={visitsHere.map(({ id, plannedTime }, at) => ({
            value: id,
            label: [t.visitNumber(at + 1), plannedTime].filter(Boolean).join(' · '),
          }))}
          value={meant?.id ?? null}
          onChange={visit.onChange}
        />
      )}
      <MultiChoice
        label={t.weekdays}
        gap={2}
        options={EVERY_DAY.map((value) => ({ value, label: common.weekday(value) }))}
        {...weekdays}
      />
      {weekdays.value.length === EVERY_DAY.length && (
        <Checkbox label={t.reallyEveryDay} checked={stated.value} onChange={stated.onChange} />
      )}
    </>
  );
}

export function RideFields({ form }: FieldsProps): ReactNode {
  const t = useText(studentsText);
  const routes = useRosterRoutes();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rides' });

  function addRide(): void {
    const { weekdays = [...EVERY_DAY], weekdaysStated = false } =
      form.getValues('rides').at(-1) ?? {};
    append(
      {
        routeId: '',
        stopName: '',
        visitId: null,
        direction: null,
        weekdays,
        weekdaysStated,
        savedAs: null,
      },
      { shouldFocus: false },
    );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <FormPart key={id} title={t.rideNumber(index + 1)} onRemove={() => remove(index)}>
          <Ride form={form} index={index} routes={routes} />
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
