import type { ErrorCatalogue } from './catalogue.ts';

export const safetyErrors = {} satisfies ErrorCatalogue;
