import type { ErrorCatalogue } from './catalogue.ts';

export const rosterErrors = {} satisfies ErrorCatalogue;
