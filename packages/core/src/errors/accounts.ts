import type { ErrorCatalogue } from './catalogue.ts';

export const accountErrors = {} satisfies ErrorCatalogue;
