import { device } from 'detox';
import { CHECKS, PHONE_CHECKS } from '../acceptance/checks.ts';
import { spawnStage } from '../acceptance/spawn-stage.ts';
import { detoxDriver } from './detox-driver.ts';

/** An iOS simulator has no airplane mode and no dialler, and does not tell who uses location. */
const ANDROID_ONLY = /^(6|10|11)\./;

let stage: Awaited<ReturnType<typeof spawnStage>>;
beforeAll(async () => void (stage = await spawnStage(8080)));
afterAll(() => stage.stop());

for (const [name, check] of Object.entries({ ...CHECKS, ...PHONE_CHECKS })) {
  const possible = device.getPlatform() === 'android' || !ANDROID_ONLY.test(name);
  (possible ? test : test.skip)(name, () => check(detoxDriver, stage));
}
