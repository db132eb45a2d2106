import { useRef, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, TARGET } from '@/ui/theme';

interface HandleProps {
  label: string;
  /** From 1. */
  place: number;
  count: number;
  /** How far down it has been pulled; null once it is let go. */
  onDrag: (distance: number | null) => void;
  onDrop: (distance: number) => void;
  onStep: (step: number) => void;
  onTap: () => void;
}

/** By the name of a key, or of a screen reader's action. */
const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, decrement: -1, increment: 1 };
/** A finger that moves less than this has tapped. */
const TREMBLE = 6;

export function Handle({
  label,
  place,
  count,
  onDrag,
  onDrop,
  onStep,
  onTap,
}: HandleProps): ReactNode {
  const startY = useRef(0);
  const distanceOf = (event: GestureResponderEvent): number =>
    event.nativeEvent.pageY - startY.current;

  function grab(event: GestureResponderEvent): boolean {
    startY.current = event.nativeEvent.pageY;
    onDrag(0);
    // Tells Android not to scroll the sheet meanwhile.
    return true;
  }

  function release(event: GestureResponderEvent): void {
    onDrag(null);
    if (Math.abs(distanceOf(event)) < TREMBLE) onTap();
    else onDrop(distanceOf(event));
  }

  function stepFor(name: string, event: { preventDefault: () => void }): void {
    const step = STEPS[name];
    if (!step) return;
    event.preventDefault();
    onStep(step);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={place}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => stepFor(event.nativeEvent.actionName, event)}
      onKeyDown={(event) => stepFor(event.nativeEvent.key, event)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={(event) => onDrag(distanceOf(event))}
      onResponderRelease={release}
      onResponderTerminate={() => onDrag(null)}
      style={[styles.handle, Platform.OS === 'web' && IN_BROWSER]}
    >
      <Icon name="menu" color="inkSoft" size={18} />
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {place}
      </Text>
    </View>
  );
}

// React Native's types lack these, which keep a browser from scrolling or selecting under a drag.
const IN_BROWSER = {
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
} as unknown as ViewStyle;

const styles = StyleSheet.create({
  handle: {
    width: TARGET,
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 2,
    borderRadius: RADIUS,
  },
});
