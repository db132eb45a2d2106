import { ok, rejects } from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { by, device, element, expect } from 'detox';
import type { PhoneDriver, Target } from '../acceptance/driver.ts';

const APP_ID = process.env.APP_ID ?? 'org.example.pickupnotifier';
const METRO = encodeURIComponent('http://127.0.0.1:8081/?disableOnboarding=1');
const LOCATION_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

/** What Detox has no call for. An iOS simulator has no counterpart. */
const adb = async (command: string) =>
  (await promisify(execFile)('adb', ['-s', device.id, 'shell', command])).stdout;

function matcherOf(target: Target) {
  if (typeof target === 'string') return by.text(target);
  // Detox matches a pattern against the whole text.
  if (target instanceof RegExp) return by.text(new RegExp(`.*${target.source}.*`, 's'));
  if ('id' in target) return by.id(target.id);
  if ('button' in target) return by.label(target.button);
  const field = device.getPlatform() === 'ios' ? 'UITextField' : 'android.widget.EditText';
  return by.label(target.label).and(by.type(field));
}

const find = (target: Target) => element(matcherOf(target)).atIndex(0);

async function eventually<Result>(attempt: () => Result): Promise<Awaited<Result>> {
  const deadline = Date.now() + 30_000;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(200);
    }
  }
}

export const detoxDriver: PhoneDriver = {
  async install({ backgroundLocation } = { backgroundLocation: true }) {
    await device.uninstallApp();
    await device.installApp();
    if (device.getPlatform() === 'android') {
      for (const name of LOCATION_PERMISSIONS)
        await adb(`pm grant ${APP_ID} android.permission.${name}`);
      const verb = backgroundLocation ? 'grant' : 'revoke';
      await adb(`pm ${verb} ${APP_ID} android.permission.ACCESS_BACKGROUND_LOCATION`);
    }
    await device.launchApp({
      newInstance: true,
      url: `exp+pickup-notifier://expo-development-client/?url=${METRO}`,
      permissions: { location: backgroundLocation ? 'always' : 'inuse' },
      // Detox would wait for ever for the live stream to end.
      launchArgs: { detoxEnableSynchronization: 0 },
    });
    await device.setLocation(37.4996, 127.0628);
  },
  open: (path) => device.openURL({ url: `pickup-notifier:/${path}` }),
  tap: (target) => eventually(() => find(target).tap()),
  type: (target, text) => eventually(() => find(target).replaceText(text)),
  see: (target, text) =>
    eventually(async () => {
      if (text === undefined) return expect(find(target)).toExist();
      const [outer, words] = [matcherOf(target), matcherOf(new RegExp(text))];
      await expect(element(outer.and(words)).atIndex(0))
        .toExist()
        .catch(() => expect(element(matcherOf(target).withDescendant(words)).atIndex(0)).toExist());
    }),
  seeNo: (target) => eventually(() => rejects(expect(find(target)).toBeVisible())),
  async read(target) {
    const attributes = await eventually(() => find(target).getAttributes());
    ok('text' in attributes && attributes.text);
    return attributes.text;
  },
  async pass(millis) {
    // A simulator reports a position only when it changes.
    for (const end = Date.now() + millis; Date.now() < end; await sleep(1000)) {
      await device.setLocation(37.4996 + (end - Date.now()) / 1e8, 127.0628);
    }
  },
  async setAirplaneMode(on) {
    await adb(`cmd connectivity airplane-mode ${on ? 'enable' : 'disable'}`);
    // The server is reached through adb, which airplane mode leaves connected.
    await (on ? device.unreverseTcpPort(8080) : device.reverseTcpPort(8080));
  },
  dialled: async () => /dat=(tel:\d+)/.exec(await adb('dumpsys activity activities'))?.[1],
  isUsingLocation: async () =>
    (await adb(`dumpsys activity services ${APP_ID}`)).includes('isForeground=true'),
  eventually,
  lock: () => device.sendToHome(),
};
