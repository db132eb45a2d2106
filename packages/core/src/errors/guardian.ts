import type { ErrorCatalogue } from './catalogue.ts';

export const guardianErrors = {} satisfies ErrorCatalogue;
