import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** Whether a press should act. It goes by the touches' own times, so a busy phone judges alike. */
export function admitPress({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  // A press from a keyboard or a screen reader has no position.
  if (!pageX && !pageY) return true;
  const distance = Math.max(Math.abs(pageX - last.pageX), Math.abs(pageY - last.pageY));
  const pause = timestamp - last.timestamp;
  last = { pageX, pageY, timestamp };
  const isRepeat = distance < DOUBLE_TAP.reach && Math.abs(pause) < DOUBLE_TAP.millis;
  return !isRepeat;
}
