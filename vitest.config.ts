import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const setupFiles = ['scripts/seed-properties.ts'];
const resolve = { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } };

export default defineConfig({
  test: {
    projects: [
      {
        resolve,
        test: {
          name: 'unit',
          include: ['{packages,scripts,bench}/**/*.test.ts', 'apps/mobile/src/**/*.test.ts'],
          setupFiles,
          testTimeout: 60_000,
        },
      },
      {
        resolve,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'apps/mobile/test/no-signal/*.test.ts'],
          globalSetup: ['apps/server/test/postgres.ts'],
          setupFiles,
          // Every file starts its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 25 } },
        },
      },
    ],
  },
});
