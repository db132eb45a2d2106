import type { Feature } from '../../http/feature.ts';

export const operations: Feature = () => undefined;
