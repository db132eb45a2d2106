import type { Feature } from '../../http/feature.ts';

export const exceptions: Feature = () => undefined;
