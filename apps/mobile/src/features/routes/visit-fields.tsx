import type { Ride } from '@pickup/core/contract/roster-entities';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { TARGET } from '@/ui/theme';
import { NEW_VISIT, type RouteFormState } from './route-draft';
import { routesText } from './text';

interface VisitFieldsProps {
  form: RouteFormState;
  rides: readonly Ride[];
}

export function VisitFields({ form, rides }: VisitFieldsProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'visits' });
  const visits = useWatch({ control: form.control, name: 'visits' });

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

  return (
    <Column gap={12}>
      <View>
        <Text variant="label">{t.stops}</Text>
        <Text variant="small" color="inkSoft">
          {t.stopsHint}
        </Text>
      </View>
      {fields.map(({ id, savedAs }, index) => {
        const label = t.stopNumber(index + 1);
        const riders = rides.filter(({ visitId }) => visitId === savedAs?.id).length;
        return (
          <Inline key={id} gap={0} style={styles.visit}>
            <View style={styles.fields}>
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
            </View>
            <Inline gap={0}>
              <IconButton
                icon="up"
                label={`${t.earlier}: ${label}`}
                disabled={index === 0}
                onPress={() => moveByHand(index, index - 1)}
              />
              <IconButton
                icon="down"
                label={`${t.later}: ${label}`}
                disabled={index === fields.length - 1}
                onPress={() => moveByHand(index, index + 1)}
              />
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
            </Inline>
          </Inline>
        );
      })}
      <Button icon="plus" label={t.addStop} onPress={() => append(NEW_VISIT)} />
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
  visit: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: 260, flexDirection: 'row', gap: 8 },
  name: { flex: 5 },
  time: { flex: 2 },
  riders: { minWidth: TARGET, textAlign: 'center' },
});
