import type { Feature } from '../../http/feature.ts';

export const trips: Feature = () => undefined;
