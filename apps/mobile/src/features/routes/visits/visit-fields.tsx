import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFieldArray, useWatch } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { TARGET } from '@/ui/theme';
import { NEW_VISIT, withTimesInOrder, type RouteFormState } from '../route-draft';
import { routesText } from '../text';
import { HabitOffers } from './habit-offers';
import { SortableList } from './sortable-list';

interface VisitFieldsProps {
  form: RouteFormState;
  route?: Route;
  rides: readonly Ride[];
}

export function VisitFields({ form, route, rides }: VisitFieldsProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const { fields, append, remove, move, replace } = useFieldArray({
    control: form.control,
    name: 'visits',
  });
  const visits = useWatch({ control: form.control, name: 'visits' });
  const retimed = withTimesInOrder(visits);

  const stateOrder = (index: number): void =>
    form.setValue(`visits.${index}.orderStated`, true, { shouldDirty: true });

  function moveByHand(from: number, to: number): void {
    stateOrder(from);
    move(from, to);
  }

  function marksOf(index: number): string | undefined {
    const visit = visits[index];
    if (!visit?.stopName) return undefined;
    const soFar = visits.slice(0, index + 1).filter(({ stopName }) => stopName === visit.stopName);
    const marks = [
      soFar.length > 1 && t.visitedAgain(soFar.length),
      !visit.orderStated && t.guessed,
    ];
    return marks.filter(Boolean).join(' · ') || undefined;
  }

  const rows = fields.map(({ id, savedAs }, index) => {
    const label = t.stopNumber(index + 1);
    const riders = rides.filter(({ visitId }) => visitId === savedAs?.id).length;
    const content = (
      <>
        <Inline style={styles.fields}>
          <FormField
            form={form}
            name={`visits.${index}.stopName`}
            label={label}
            hideLabel
            hint={marksOf(index)}
            style={styles.name}
          />
          <FormField
            form={form}
            name={`visits.${index}.plannedTime`}
            label={`${t.plannedTime}: ${label}`}
            hideLabel
            placeholder={t.plannedTime}
            inputMode="numeric"
            style={styles.time}
          />
        </Inline>
        {riders > 0 ? (
          <Text variant="small" color="inkSoft" style={styles.riders}>
            {t.shortCount(riders)}
          </Text>
        ) : (
          <IconButton
            icon="trash"
            label={`${common.delete}: ${label}`}
            onPress={() => remove(index)}
          />
        )}
      </>
    );
    return { key: id, label: visits[index]?.stopName || label, content };
  });

  return (
    <Column gap={12}>
      <View>
        <Text variant="label">{t.stops}</Text>
        <Text variant="small" color="inkSoft">
          {t.stopsHint}
        </Text>
      </View>
      <SortableList rows={rows} onMove={moveByHand} />
      <Button icon="plus" label={t.addStop} onPress={() => append(NEW_VISIT)} />
      {retimed && (
        <Banner icon="clock" title={t.timesOutOfOrder}>
          <Button label={t.sortTimes} onPress={() => replace(retimed)} />
        </Banner>
      )}
      {route && <HabitOffers form={form} route={route} onTake={replace} />}
      {visits.some(({ orderStated }) => !orderStated) && (
        <Banner title={t.orderGuessed} message={t.orderGuessedAdvice}>
          <Button
            label={t.confirmOrder}
            onPress={() => visits.forEach((_, index) => stateOrder(index))}
          />
        </Banner>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1, alignItems: 'flex-start' },
  name: { flexGrow: 8, flexShrink: 1, flexBasis: 130 },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 76 },
  riders: { minWidth: TARGET, paddingTop: 14, textAlign: 'center' },
});
