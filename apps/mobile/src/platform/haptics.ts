import Haptics from 'react-native-haptic-feedback';

const EFFECTS = {
  send: 'impactMedium',
  cancel: 'notificationWarning',
  failure: 'notificationError',
  signal: 'notificationSuccess',
} as const;

export const buzz = (occasion: keyof typeof EFFECTS): void => Haptics.trigger(EFFECTS[occasion]);
