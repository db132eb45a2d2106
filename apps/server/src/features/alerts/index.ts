import type { Feature } from '../../http/feature.ts';

export const alerts: Feature = () => undefined;
