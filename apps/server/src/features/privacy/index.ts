import type { Feature } from '../../http/feature.ts';

export const privacy: Feature = () => undefined;
