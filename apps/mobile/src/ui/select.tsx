import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '@/text';
import type { ChoiceProps } from './choice';
import { PickerField } from './field';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

/** One of many options, chosen in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const t = useText(commonText);
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? t.choose;

  function choose(chosen: Value): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerField {...field} shown={shown} icon="down" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <View>
            {options.map((it) => (
              <Row
                key={String(it.value)}
                title={it.label}
                end={it.value === value && <Icon name="check" />}
                onPress={() => choose(it.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
