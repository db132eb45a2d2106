import { MUTABLE_TYPES, type MutableType } from '@pickup/core/runs/taps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';

interface Props {
  muted: MutableType[];
  disabled: boolean;
  onChange: (muted: MutableType[]) => void;
}

/** A box for each kind of notice, ticked unless it is muted. */
export function NoticeBoxes({ muted, disabled, onChange }: Props): ReactNode {
  const { event } = useText(commonText);
  return (
    <View>
      {MUTABLE_TYPES.map((type) => (
        <Checkbox
          key={type}
          label={event[type]}
          checked={!muted.includes(type)}
          disabled={disabled}
          onChange={(on) => onChange(on ? muted.filter((it) => it !== type) : [...muted, type])}
        />
      ))}
    </View>
  );
}
