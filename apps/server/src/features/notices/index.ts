import type { Feature } from '../../http/feature.ts';

export const notices: Feature = () => undefined;
