import type { GestureResponderEvent } from 'react-native';
import { raiseShield } from './shield';

/** Admits every press, and shields its spot from the next. */
export function admitPress({ nativeEvent }: GestureResponderEvent): boolean {
  if (nativeEvent instanceof MouseEvent) raiseShield(nativeEvent);
  return true;
}
