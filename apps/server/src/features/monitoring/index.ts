import type { Feature } from '../../http/feature.ts';

export const monitoring: Feature = () => undefined;
