import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors, type Color } from '@/ui/theme';

export type Progress = 'passed' | 'current' | 'ahead';

const RING_FILLS: Record<Progress, Color> = { passed: 'ink', current: 'accent', ahead: 'ground' };

interface RouteLineProps {
  /** Draws a stop's ring. */
  progress?: Progress;
  above: boolean;
  below: boolean;
}

/** One row's stretch of the line that runs down the board. */
export const RouteLine = memo(function RouteLine({
  progress,
  above,
  below,
}: RouteLineProps): ReactNode {
  const colors = useColors();
  // The narrowest phones need its room for the buttons.
  if (useWindowDimensions().width < 350) return null;
  const ring = progress && {
    borderColor: colors.ink,
    backgroundColor: colors[RING_FILLS[progress]],
  };
  const span = { top: above ? 0 : '50%', bottom: below ? 0 : '50%' } as const;
  return (
    <View style={styles.lane}>
      <View style={[styles.line, span, { backgroundColor: colors.ink }]} />
      {ring && <View style={[styles.ring, ring]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { width: 20, marginRight: 6, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: 4 },
  ring: { width: 20, height: 20, borderRadius: 10, borderWidth: 4 },
});
