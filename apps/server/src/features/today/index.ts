import type { Feature } from '../../http/feature.ts';

export const today: Feature = () => undefined;
