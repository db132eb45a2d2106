import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { useColors } from './theme';

export interface TimelineStop {
  key: string;
  time: string;
  title: string;
  /** `void` is struck out; `faint` has not happened yet, or is a mere aside. */
  look?: 'current' | 'faint' | 'void' | 'alarm';
  children?: ReactNode;
}

const INKS = { current: 'ink', faint: 'inkSoft', void: 'inkSoft', alarm: 'danger' } as const;

/** Happenings along the route line. */
export function Timeline({ stops }: { stops: readonly TimelineStop[] }): ReactNode {
  const colors = useColors();
  return (
    <View role="list">
      {stops.map(({ key, time, title, look, children }, index) => {
        const last = index === stops.length - 1;
        const color = look ? INKS[look] : 'ink';
        const ring = {
          borderColor: color === 'inkSoft' ? colors.outline : colors[color],
          backgroundColor: look === 'current' ? colors.accent : colors.ground,
        };
        return (
          <View key={key} role="listitem" style={[styles.stop, !last && styles.followed]}>
            {!last && <View style={[styles.line, { backgroundColor: colors.ink }]} />}
            <View style={[styles.ring, ring]} />
            <Inline style={styles.heading}>
              {time !== '' && (
                <Text variant="name" color={color}>
                  {time}
                </Text>
              )}
              <Text
                variant="strong"
                color={color}
                style={[styles.title, look === 'void' && styles.struck]}
              >
                {title}
              </Text>
            </Inline>
            {children}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { gap: 2, paddingLeft: 32 },
  followed: { paddingBottom: 16 },
  line: { position: 'absolute', left: 8, top: 14, bottom: -14, width: 4 },
  ring: {
    position: 'absolute',
    left: 0,
    top: 4,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 4,
  },
  heading: { minHeight: 28, rowGap: 0 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
