import type { Feature } from '../../http/feature.ts';

export const staff: Feature = () => undefined;
