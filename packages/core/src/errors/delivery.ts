import type { ErrorCatalogue } from './catalogue.ts';

export const deliveryErrors = {} satisfies ErrorCatalogue;
