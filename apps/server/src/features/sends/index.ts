import type { Feature } from '../../http/feature.ts';

export const sends: Feature = () => undefined;
