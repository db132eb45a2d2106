import type * as Twin from './ids';

export const newId: typeof Twin.newId = () => crypto.randomUUID();
