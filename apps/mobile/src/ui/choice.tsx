import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './field';
import { Inline } from './layout';
import { pressOnSpace } from './press-on-space';
import { Pressable } from './pressable';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Chosen = Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Chosen;
  onChange: (value: Chosen) => void;
}

interface ToggleProps {
  role: 'radio' | 'checkbox';
  label: string;
  on: boolean;
  onPress: () => void;
}

function Toggle({ role, label, on, onPress }: ToggleProps): ReactNode {
  const colors = useColors();
  const look = on
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { borderColor: colors.outline };
  return (
    <Pressable
      role={role}
      aria-checked={on}
      onPress={onPress}
      onKeyDown={pressOnSpace(onPress)}
      style={({ pressed }) => [styles.toggle, look, pressed && styles.pressed]}
    >
      <Text variant="strong" color={on ? 'ground' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** One of a few options, all in sight. */
export function Choice<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label}>
        {options.map((it) => (
          <Toggle
            key={String(it.value)}
            role="radio"
            label={it.label}
            on={it.value === value}
            onPress={() => onChange(it.value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

/** Any number of a few options. */
export function MultiChoice<Value>({
  options,
  value,
  onChange,
  gap,
  ...field
}: ChoiceProps<Value, Value[]> & { gap?: number }): ReactNode {
  const toggled = (one: Value): Value[] =>
    value.includes(one) ? value.filter((it) => it !== one) : [...value, one];
  return (
    <Field {...field}>
      <Inline gap={gap} role="group" aria-label={field.label}>
        {options.map((it) => (
          <Toggle
            key={String(it.value)}
            role="checkbox"
            label={it.label}
            on={value.includes(it.value)}
            onPress={() => onChange(toggled(it.value))}
          />
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  pressed: { opacity: 0.5 },
});
