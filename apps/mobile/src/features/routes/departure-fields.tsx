import { useState, type ReactNode } from 'react';
import { useWatch } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { shiftTyped, timeTyped, type RouteFormState } from './route-draft';
import { routesText } from './text';

/** The visits' times move with it as it is typed, unless it was only an estimate made from them. */
export function DepartureField({ form }: { form: RouteFormState }): ReactNode {
  const t = useText(routesText);
  const departure = useField(form, 'departureTime');
  const stated = useField(form, 'departureStated');
  const wasEstimated = form.formState.defaultValues?.departureStated === false;

  function change(typed: string): void {
    departure.onChange(typed);
    const time = timeTyped(typed);
    if (!time || wasEstimated) return;
    const { timedFrom, visits } = form.getValues();
    form.setValue('timedFrom', time);
    if (!timedFrom) return;
    for (const [index, { plannedTime }] of visits.entries()) {
      form.setValue(`visits.${index}.plannedTime`, shiftTyped(plannedTime, timedFrom, time));
    }
  }

  return (
    <>
      <FormField
        form={form}
        name="departureTime"
        label={t.time}
        hint={t.timeHint}
        inputMode="numeric"
        onChangeText={change}
      />
      {wasEstimated && (
        <Checkbox label={t.confirmDeparture} checked={stated.value} onChange={stated.onChange} />
      )}
    </>
  );
}

export function WeekdayTimeFields({ form }: { form: RouteFormState }): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const days = useWatch({ control: form.control, name: 'weekdayTimes' });
  const [asked, setAsked] = useState(false);
  if (!asked && days.every(({ departureTime }) => departureTime === '')) {
    return <Button icon="calendar" label={t.weekdayTimes} onPress={() => setAsked(true)} />;
  }
  return (
    <Column gap={8} role="group" aria-label={t.weekdayTimes}>
      <Inline style={{ alignItems: 'flex-start' }}>
        {days.map(({ weekday }, index) => (
          <FormField
            key={weekday}
            form={form}
            name={`weekdayTimes.${index}.departureTime`}
            label={t.leavesOn(common.weekday(weekday))}
            inputMode="numeric"
            onFocus={() => setAsked(true)}
            style={{ width: 80 }}
          />
        ))}
      </Inline>
      <Text variant="small" color="inkSoft">
        {t.weekdayTimesHint}
      </Text>
    </Column>
  );
}
