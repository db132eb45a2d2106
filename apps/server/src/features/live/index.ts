import type { Feature } from '../../http/feature.ts';

export const live: Feature = () => undefined;
