import { Platform, type PressableProps } from 'react-native';

/** In a browser, Space presses buttons by itself, but not checkboxes or radio buttons. */
export const pressOnSpace =
  (press: () => void): PressableProps['onKeyDown'] =>
  (event) => {
    if (Platform.OS !== 'web' || event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    press();
  };
