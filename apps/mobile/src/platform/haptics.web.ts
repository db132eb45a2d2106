import type * as Twin from './haptics';

export const buzz: typeof Twin.buzz = () => undefined;
