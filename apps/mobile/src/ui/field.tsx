import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

export interface FieldProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above it and its error beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap={4} style={style}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {note !== undefined && (
        <Text
          variant="small"
          color={error ? 'danger' : 'inkSoft'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

type Box = Pick<
  ViewStyle,
  | 'minHeight'
  | 'paddingHorizontal'
  | 'borderWidth'
  | 'borderRadius'
  | 'borderColor'
  | 'backgroundColor'
>;

export function useFieldBox(error?: string): Box {
  const colors = useColors();
  return {
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.sunken,
  };
}

interface PickerFieldProps extends FieldProps {
  shown: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere. */
export function PickerField({ shown, icon, onPress, ...field }: PickerFieldProps): ReactNode {
  const box = useFieldBox(field.error);
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        style={({ pressed }) => [
          box,
          { flexDirection: 'row', alignItems: 'center', gap: 8, opacity: pressed ? 0.5 : 1 },
        ]}
      >
        <Text style={{ flexGrow: 1, flexShrink: 1 }}>{shown}</Text>
        <Icon name={icon} size={20} />
      </Pressable>
    </Field>
  );
}
