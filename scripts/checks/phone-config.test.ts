import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const app = new URL('../../apps/mobile/', import.meta.url);
const expo = createRequire(app).resolve('expo/bin/cli');

/** Runs every config plugin as a build would, with no platform SDK. */
async function generate(serverUrl: string) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  };
  const line = [expo, 'config', '--type', 'introspect', '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, line, { cwd: app, env })).stdout);
}

const config = await generate('https://vans.example');
const { android, ios } = config._internal.modResults;

test('Android may record in the background, and asks for nothing else', () => {
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  expect(asked.toSorted()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('a release allows neither plain HTTP nor a backup of its data', () => {
  const [{ $: application }] = android.manifest.manifest.application;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).not.toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS may record in the background, and explains each permission in both languages', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  // The development launcher takes its own permission out of a release.
  const { NSLocalNetworkUsageDescription, ...released } = ios.infoPlist;
  const purposes = Object.keys(released).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
  for (const key of purposes) {
    expect(config.locales.en.ios[key], key).toBe(ios.infoPlist[key]);
    expect(config.locales.ko.ios[key], key).toMatch(/[가-힣]/);
  }
});

test('a release build refuses a server without https', async () => {
  await expect(generate('http://vans.example')).rejects.toThrow('starting with https://');
});
