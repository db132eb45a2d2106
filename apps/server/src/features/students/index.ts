import type { Feature } from '../../http/feature.ts';

export const students: Feature = () => undefined;
