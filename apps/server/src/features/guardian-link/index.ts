import type { Feature } from '../../http/feature.ts';

export const guardianLink: Feature = () => undefined;
