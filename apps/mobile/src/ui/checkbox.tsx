import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { pressOnSpace } from './press-on-space';
import { Pressable } from './pressable';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

/** The box alone, for a row that is itself the checkbox. */
export const CheckMark = memo(function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const colors = useColors();
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.ink }
    : { backgroundColor: colors.ground, borderColor: colors.outline };
  return (
    <View style={[styles.box, look]}>
      {checked && <Icon name="check" color="onAccent" size={20} />}
    </View>
  );
});

interface CheckboxProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({
  label,
  hideLabel,
  checked,
  onChange,
  ...rest
}: CheckboxProps): ReactNode {
  const toggle = (): void => onChange(!checked);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      onKeyDown={rest.disabled ? undefined : pressOnSpace(toggle)}
      style={({ pressed }) => [styles.row, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    >
      <CheckMark checked={checked} />
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { minHeight: TARGET, minWidth: TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  dimmed: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
