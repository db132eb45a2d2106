import { MUTABLE_TYPES, type MutableType } from '@pickup/core/runs/taps';
import { getLinkSettings } from '@pickup/core/contract/guardian-link';
import { MAX_GUARDIANS } from '@pickup/core/contract/students';
import { replacementNumbers } from '@pickup/core/roster/replacement-numbers';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useFieldArray, useWatch } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { MultiChoice } from '@/ui/choice';
import { FieldRow } from '@/ui/field-row';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { FormPart, type FieldsProps } from './form-part';
import { hasConsent, NEW_GUARDIAN, numberOf } from './student-draft';
import { studentsText } from './text';

const allBut = (types: MutableType[]): MutableType[] =>
  MUTABLE_TYPES.filter((type) => !types.includes(type));

function Guardian({ form, index }: FieldsProps & { index: number }): ReactNode {
  const t = useText(studentsText);
  const { event } = useText(commonText);
  const muted = useField(form, `guardians.${index}.mutedTypes`);
  const mutedByDefault = useAnswer(getLinkSettings).data?.mutedByDefault ?? [];
  const consent = useField(form, `guardians.${index}.consentedNumber`);
  const [savedNumbers, guardians] = useWatch({
    control: form.control,
    name: ['savedNumbers', 'guardians'],
  });
  const numbers = guardians.map(numberOf);
  const phone = numbers[index] ?? '';
  const replacesAnother = replacementNumbers(savedNumbers, numbers).includes(phone);
  return (
    <>
      <FieldRow>
        <FormField form={form} name={`guardians.${index}.name`} label={t.guardianName} />
        <FormField
          form={form}
          name={`guardians.${index}.phone`}
          label={t.guardianPhone}
          inputMode="tel"
        />
      </FieldRow>
      <MultiChoice
        label={t.receives}
        options={MUTABLE_TYPES.map((value) => ({ value, label: event[value] }))}
        value={allBut(muted.value ?? mutedByDefault)}
        onChange={(received) => muted.onChange(allBut(received))}
      />
      <Checkbox
        label={t.linkConsent}
        checked={!replacesAnother && hasConsent({ phone, consentedNumber: consent.value })}
        disabled={replacesAnother}
        onChange={(agreed) => consent.onChange(agreed ? phone : null)}
      />
      {replacesAnother && (
        <Text variant="small" color="inkSoft">
          {t.newNumber}
        </Text>
      )}
    </>
  );
}

export function GuardianFields({ form }: FieldsProps): ReactNode {
  const t = useText(studentsText);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'guardians' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <FormPart
          key={id}
          title={t.guardianNumber(index + 1)}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <Guardian form={form} index={index} />
        </FormPart>
      ))}
      {fields.length < MAX_GUARDIANS && (
        <Button icon="plus" label={t.addGuardian} onPress={() => append(NEW_GUARDIAN)} />
      )}
    </>
  );
}
