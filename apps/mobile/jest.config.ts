import type { Config } from 'jest';

// Leaves Node's fetch in place until test/network.ts has put it behind Expo's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that ship only ES modules or uncompiled source. */
const COMPILED = [
  '@?react-native',
  // The router is the largest of these, and its build is CommonJS already.
  '@?expo(?!-router/build/)',
  'standard-navigation',
  'ky/',
  '@shopify/flash-list',
  'eventsource-parser',
  'p-limit',
  'yocto-queue',
];

const project = (platform: 'android' | 'ios'): Config => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  // A locked phone freezes timers, but not the work that is already due.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
});

export default {
  projects: [project('android'), project('ios')],
  testTimeout: 180_000,
} satisfies Config;
