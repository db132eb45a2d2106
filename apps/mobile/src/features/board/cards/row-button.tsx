import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColors, type Color } from '@/ui/theme';

export type RowButtonLook = 'loud' | 'ready' | 'outlined' | 'quiet';

export const ROW_BUTTON_LOOKS: Record<RowButtonLook, { ink: Color; fill?: Color; edge?: Color }> = {
  loud: { ink: 'ground', fill: 'aboard', edge: 'aboard' },
  ready: { ink: 'aboard', edge: 'aboard' },
  outlined: { ink: 'ink', fill: 'ground', edge: 'outline' },
  quiet: { ink: 'inkSoft' },
};

interface RowButtonProps {
  label: string;
  'aria-label': string;
  look: RowButtonLook;
  onPress: () => void;
  testID?: string;
}

/** Drawn smaller than it can be pressed, so that those of neighbouring rows stand apart. */
export function RowButton({ label, look, ...props }: RowButtonProps): ReactNode {
  const colors = useColors();
  const { ink, fill, edge } = ROW_BUTTON_LOOKS[look];
  const face = {
    backgroundColor: fill && colors[fill],
    borderColor: edge ? colors[edge] : 'transparent',
  };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      {...props}
    >
      <Text variant={look === 'quiet' ? 'body' : 'strong'} color={ink} style={[styles.face, face]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  face: {
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    textAlign: 'center',
  },
  pressed: { opacity: 0.5 },
});
