import type * as Twin from './network';

export const watchNetwork: typeof Twin.watchNetwork = (listener) => {
  listener(navigator.onLine);
  addEventListener('online', () => listener(true));
  addEventListener('offline', () => listener(false));
};
