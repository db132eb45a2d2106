import type { Config } from 'jest';

// Expo's own fetch needs its native module, so the app is given Node's, which makes real requests.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that ship only ES modules or uncompiled source. */
const COMPILED = ['@?react-native', '@?expo', 'standard-navigation', 'ky/', '@shopify/flash-list', 'eventsource-parser'];

const project = (platform: 'android' | 'ios') => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
});

export default {
  projects: [project('android'), project('ios')],
  testTimeout: 180_000,
} satisfies Config;
