import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { useColors, type Color } from './theme';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: Color;
  onPress?: () => unknown;
  /** Beside the part that can be pressed, so it may hold buttons. */
  end?: ReactNode;
  /** Beneath the title. */
  children?: ReactNode;
  testID?: string;
}

/** One line of a list or menu. */
export function Row({
  title,
  detail,
  icon,
  color,
  onPress,
  end,
  children,
  testID,
}: RowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="inkSoft">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  return (
    <Inline testID={testID} style={{ borderBottomWidth: 1, borderColor: colors.line }}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => void onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {end}
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  pressed: { opacity: 0.5 },
  words: { flex: 1, gap: 2 },
});
