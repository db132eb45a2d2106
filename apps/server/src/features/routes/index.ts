import type { Feature } from '../../http/feature.ts';

export const routes: Feature = () => undefined;
