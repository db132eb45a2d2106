import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, TONES, useColors, type Tone } from '@/ui/theme';

export interface ConcernItem {
  key: string;
  name: string;
  detail: string;
  onPress: () => void;
}

interface ConcernListProps {
  title: string;
  advice?: string;
  tone: Tone;
  icon: IconName;
  items: ConcernItem[];
  testID: string;
}

const MOST_NAMED_WHEN_FOLDED = 4;

/** Children or runs with one thing amiss. Folded, forty take no more room than one. */
export function ConcernList({
  title,
  advice,
  tone,
  icon,
  items,
  testID,
}: ConcernListProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  if (items.length === 0) return null;
  const { ink, fill } = TONES[tone];
  const names = [...new Set(items.map(({ name }) => name))];
  const ellipsis = names.length > MOST_NAMED_WHEN_FOLDED ? ' …' : '';

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.list, { backgroundColor: colors[fill] }]}
    >
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          <Text variant="strong" color={ink} style={styles.shrinks}>
            {title}
          </Text>
          {!open && (
            <Text variant="small" style={styles.shrinks}>
              {names.slice(0, MOST_NAMED_WHEN_FOLDED).join(', ') + ellipsis}
            </Text>
          )}
        </View>
        <Icon name={open ? 'up' : 'down'} color={ink} size={20} />
      </Pressable>
      {open && (
        <View style={styles.items}>
          {advice !== undefined && <Text variant="small">{advice}</Text>}
          {items.map(({ key, name, detail, onPress }) => (
            <Pressable
              key={key}
              role="button"
              onPress={onPress}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <View style={styles.words}>
                <Text variant="strong" style={styles.shrinks}>
                  {name}
                </Text>
                <Text variant="small" style={styles.shrinks}>
                  {detail}
                </Text>
              </View>
              <Icon name="forward" color="inkSoft" size={20} />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 12, borderRadius: RADIUS },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  pressed: { opacity: 0.5 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  shrinks: { flexShrink: 1 },
  items: { paddingLeft: 32 },
});
