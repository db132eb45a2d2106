import type * as Twin from './haptics';

/** Milliseconds on, off and on again. */
const PATTERNS = {
  send: [30],
  cancel: [30, 60, 30],
  failure: [80, 60, 80, 60, 80],
  signal: [300, 100, 300],
};

export const buzz: typeof Twin.buzz = (occasion) => {
  // Safari cannot vibrate.
  if ('vibrate' in navigator) navigator.vibrate(PATTERNS[occasion]);
};
