import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TARGET, TONES, useColors, type Tone } from '@/ui/theme';
import { RouteAlerts } from '../alert-banner';
import { alarmText } from './text';

/** It opens the alerts in a sheet, so that a half-filled form beneath is kept. */
export function AlarmBar({ title, tone }: { title: string; tone: Tone }): ReactNode {
  const t = useText(alarmText);
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const { ink, fill } = TONES[tone];
  return (
    <>
      <View role="alert" style={{ backgroundColor: colors[fill] }}>
        <Pressable
          role="button"
          testID="alarm-bar"
          onPress={() => setOpen(true)}
          style={({ pressed }) => [
            styles.bar,
            { borderColor: colors[ink] },
            pressed && styles.pressed,
          ]}
        >
          <Icon name="alert" color={ink} />
          <Text variant="strong" color={ink} style={styles.title}>
            {title}
          </Text>
          <Icon name="forward" color={ink} />
        </Pressable>
      </View>
      {open && (
        <Sheet title={t.name} onClose={() => setOpen(false)}>
          <RouteAlerts />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 2,
  },
  pressed: { opacity: 0.5 },
  title: { flex: 1 },
});
