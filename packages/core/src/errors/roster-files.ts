import type { ErrorCatalogue } from './catalogue.ts';

export const importErrors = {} satisfies ErrorCatalogue;
