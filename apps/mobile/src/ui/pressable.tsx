import type { ComponentProps, ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- The one bare Pressable.
import { Platform, Pressable as BarePressable, type GestureResponderEvent } from 'react-native';
import { admitPress } from './admit-press';

interface PressableProps extends ComponentProps<typeof BarePressable> {
  /** For a control that stays put and is meant to be pressed in quick succession. */
  repeats?: boolean;
}

/** In a browser, the pressed look ends a moment late, so that what the press does is drawn first. */
const LINGERING = Platform.select({ web: { delayPressOut: 50 } });

/** Whatever can be pressed. A double tap is one press, whatever the first tap puts in its place. */
export function Pressable({ repeats, onPress, ...props }: PressableProps): ReactNode {
  function press(event: GestureResponderEvent): void {
    if (repeats || admitPress(event)) onPress?.(event);
  }
  return <BarePressable {...LINGERING} {...props} onPress={press} />;
}
