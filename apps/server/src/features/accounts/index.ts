import type { Feature } from '../../http/feature.ts';

export const accounts: Feature = () => undefined;
