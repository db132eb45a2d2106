import type * as Twin from './page-close';

export const onPageClose: typeof Twin.onPageClose = (listener) =>
  addEventListener('pagehide', listener);
