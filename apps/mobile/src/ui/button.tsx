import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { RADIUS, TARGET, useColors, type Color } from './theme';

type ButtonKind = 'primary' | 'secondary' | 'plain' | 'danger';

const LOOKS: Record<ButtonKind, { ink: Color; fill?: Color; edge?: Color }> = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'ink', fill: 'ground', edge: 'outline' },
  plain: { ink: 'ink' },
  danger: { ink: 'danger', fill: 'ground', edge: 'danger' },
};

export interface ButtonProps {
  label: string;
  /** What it returns is ignored. */
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  /** The screen's main action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Each tap of a double tap counts, as for stepping through days. */
  repeats?: boolean;
  /** For a label that means little without its row, such as "Cancel". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'secondary', icon, large, busy, disabled, style, ...rest } = props;
  const colors = useColors();
  const { ink, fill, edge } = LOOKS[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled === true || busy}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        label !== '' && styles.labelled,
        large && styles.large,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        (pressed || disabled) && styles.dimmed,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      {label !== '' && (
        <Text variant={large ? 'name' : 'strong'} color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** Its label is spoken, not shown. */
export function IconButton({ label, ...props }: ButtonProps & { icon: IconName }): ReactNode {
  return <Button kind="plain" aria-label={label} label="" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS,
  },
  labelled: { paddingHorizontal: 16, paddingVertical: 8 },
  large: { minHeight: 64 },
  dimmed: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
