import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { cp, mkdtempDisposable, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../project.ts';

const APP = join(ROOT, 'apps/mobile');

/** Runs every config plugin as a release build would, with no platform SDK. */
async function expo(line: string, { cwd = APP, serverUrl = 'https://vans.example' } = {}) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  };
  const words = [join(ROOT, 'node_modules/expo/bin/cli'), ...line.split(' ')];
  return (await promisify(execFile)(process.execPath, words, { cwd, env })).stdout;
}

/** The generated Swift and Kotlin by file name. Icons are left out, since they take ten seconds. */
async function nativeSources(plugins: unknown[]) {
  await using copy = await mkdtempDisposable(join(tmpdir(), 'pickup-prebuild-'));
  const app = {
    android: { package: 'org.example.app' },
    ios: { bundleIdentifier: 'org.example.app' },
    plugins: plugins.filter((plugin) => typeof plugin === 'string'),
  };
  await writeFile(join(copy.path, 'app.json'), JSON.stringify({ expo: app }));
  for (const name of ['package.json', 'plugins']) {
    await cp(join(APP, name), join(copy.path, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy.path, 'node_modules'));
  await expo('prebuild --no-install', { cwd: copy.path });
  const files = globSync(join(copy.path, '{android,ios}/**/*.{kt,swift}'));
  return Object.fromEntries(files.map((file) => [basename(file), readFileSync(file, 'utf8')]));
}

const config = JSON.parse(await expo('config --type introspect --json'));
const { android, ios } = config._internal.modResults;

test('Android may record in the background and set an alarm, and asks for nothing else', () => {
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
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a release allows neither plain HTTP nor a backup of its data', () => {
  const [{ $: application }] = android.manifest.manifest.application;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).not.toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS may record in the background, and explains each permission in both languages', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  // The development launcher takes its own permission out of a release.
  const { NSLocalNetworkUsageDescription, ...released } = ios.infoPlist;
  const purposes = Object.keys(released).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
  for (const key of purposes) {
    expect(config.locales.en.ios[key], key).toBe(ios.infoPlist[key]);
    expect(config.locales.ko.ios[key], key).toMatch(/[가-힣]/);
  }
});

test('the App Store is told that only the system’s own encryption is used', () => {
  expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test('the native projects get our additions, each before the code that depends on it', async () => {
  const sources = await nativeSources(config.plugins);
  expect(sources['MainApplication.kt']).toMatch(/onCreate.*pingInterval.*loadReactNative\(this/s);
  expect(sources['MainActivity.kt']).toMatch(
    /class FinishSendingService.*"finish-sending".*class MainActivity.*onPause.*startService/s,
  );
  expect(android.manifest.manifest.application[0].service).toContainEqual({
    $: { 'android:name': '.FinishSendingService', 'android:exported': 'false' },
  });

  const [launch] = /reactNativeFactory = factory.*?return super/s.exec(
    sources['AppDelegate.swift']!,
  )!;
  expect(launch).toContain('initializeReactHost');
  expect(launch).toContain('#selector(finishSending)');
  expect(sources['AppDelegate.swift']).toMatch(/func finishSending.*beginBackgroundTask/s);
});

test('a release build refuses a server without https', async () => {
  await expect(expo('config', { serverUrl: 'http://vans.example' })).rejects.toThrow(
    'starting with https://',
  );
});
