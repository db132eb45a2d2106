import { join } from 'node:path';

/**
 * A file by its path from the project's root. The installed package runs from `apps/server/dist`,
 * which lies as deep as this folder, so the same path serves there and in a checkout.
 */
export const packageFile = (path: string): string => join(import.meta.dirname, '../../..', path);
