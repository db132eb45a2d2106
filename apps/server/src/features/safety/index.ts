import type { Feature } from '../../http/feature.ts';

export const safety: Feature = () => undefined;
