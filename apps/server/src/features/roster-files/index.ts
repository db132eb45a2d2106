import type { Feature } from '../../http/feature.ts';

export const rosterFiles: Feature = () => undefined;
