import { MAX_GUARDIANS } from '@pickup/core/contract/students';
import type { ReactNode } from 'react';
import { useFieldArray } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FormField } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import type { FieldsProps } from './form-part';
import { HANDOVER_RULES, NEW_RECEIVER, type HandoverRule } from './student-draft';
import { studentsText } from './text';

export function HandoverFields({ form }: FieldsProps): ReactNode {
  const t = useText(studentsText);
  const common = useText(commonText);
  const rule = useField(form, 'handover');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'receivers' });

  function choose(chosen: HandoverRule): void {
    rule.onChange(chosen);
    if (chosen === 'named' && fields.length === 0) append(NEW_RECEIVER);
  }

  return (
    <>
      <Choice
        label={t.handover}
        options={HANDOVER_RULES.map((value) => ({ value, label: t.handoverRule[value] }))}
        value={rule.value}
        error={rule.error && t.nameAReceiver}
        onChange={choose}
      />
      {rule.value === 'named' && (
        <>
          {fields.map(({ id }, index) => (
            <FormField
              key={id}
              form={form}
              name={`receivers.${index}.name`}
              label={t.receiverNumber(index + 1)}
              end={
                fields.length > 1 && (
                  <IconButton
                    icon="trash"
                    label={`${common.delete}: ${t.receiverNumber(index + 1)}`}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          ))}
          {fields.length < MAX_GUARDIANS && (
            <Button icon="plus" label={t.addReceiver} onPress={() => append(NEW_RECEIVER)} />
          )}
        </>
      )}
    </>
  );
}
