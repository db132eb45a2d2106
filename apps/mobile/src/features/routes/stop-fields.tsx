import type { Ride } from '@pickup/core/contract/roster-entities';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { TARGET } from '@/ui/theme';
import type { Form } from '@/ui/use-form';
import type { RouteDraft } from './route-draft';
import { routesText } from './text';

interface StopFieldsProps {
  form: Form<z.input<typeof RouteDraft>, z.output<typeof RouteDraft>>;
  rides: readonly Ride[];
}

export function StopFields({ form, rides }: StopFieldsProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'stops' });

  return (
    <Column gap={8}>
      <Text variant="label">{t.stops}</Text>
      {fields.map(({ id, savedAs }, index) => {
        const label = t.stopNumber(index + 1);
        const riders = rides.filter(({ stopName }) => stopName === savedAs?.name).length;
        return (
          <Inline key={id} gap={0}>
            <FormField
              form={form}
              name={`stops.${index}.name`}
              label={label}
              hideLabel
              style={styles.name}
            />
            <IconButton
              icon="up"
              label={`${t.earlier}: ${label}`}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="down"
              label={`${t.later}: ${label}`}
              disabled={index === fields.length - 1}
              onPress={() => move(index, index + 1)}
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
        );
      })}
      <Button icon="plus" label={t.addStop} onPress={() => append({ name: '', savedAs: null })} />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  riders: { minWidth: TARGET, textAlign: 'center' },
});
