import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export const Chip = memo(function Chip({
  label,
  tone = 'neutral',
  icon,
  testID,
}: ChipProps): ReactNode {
  const colors = useColors();
  const { ink, fill } = TONES[tone];
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});
