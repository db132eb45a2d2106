import type { Feature } from '../../http/feature.ts';

export const academy: Feature = () => undefined;
