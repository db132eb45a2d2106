import type { Feature } from '../../http/feature.ts';

export const board: Feature = () => undefined;
