import { PushAddress } from '@pickup/core/contract/push';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { simulatePush, type PushSimulator } from '../../testing/push.ts';

const PUSH = { title: '차량 안전 알림', body: '지금 차 안을 확인해 주세요.', tag: 'a'.repeat(32) };
const GONE = { result: 'failed', reason: 'recipient_removed' };

let services: PushSimulator;
beforeEach(async () => {
  services = await simulatePush();
});
afterEach(async () => {
  await services[Symbol.asyncDispose]();
  expect(services.complaints).toEqual([]);
});

async function deliver(address: PushAddress) {
  const { pusher } = services;
  const outcome = await pusher.send(address, PUSH);
  if (outcome.result !== 'accepted') return outcome;
  return pusher.lookup({ ...outcome, reference: '1', recipient: '', sentAt: new Date() });
}

describe.for(['addPhone', 'addBrowser'] as const)('%s', (add) => {
  test('the device gets the words, and no other does', async () => {
    const [device, other] = [services[add](), services[add]()];
    expect(await deliver(device.address)).toEqual({ result: 'push' });
    expect([device.received, other.received]).toMatchObject([[PUSH], []]);
  });

  test('a device that is gone is reported as removed', async () => {
    const device = services[add]();
    device.gone = true;
    expect(await deliver(device.address)).toEqual(GONE);
  });

  test('an outage is a failure that may be tried again', async () => {
    services.outage.status = 503;
    const outcome = await deliver(services[add]().address);
    expect(outcome).toEqual({ result: 'failed', reason: 'gateway_unavailable' });
    expect(services.requests).toHaveLength(1);
  });
});

test('a token that Expo never issued is reported as removed', async () => {
  expect(await deliver({ service: 'expo', token: 'ExponentPushToken[unknown]' })).toEqual(GONE);
});

test('keys that are no point on the curve make no request', async () => {
  const { address } = services.addBrowser();
  const keys = { ...address.keys, p256dh: 'A'.repeat(87) };
  expect(await deliver({ ...address, keys })).toEqual(GONE);
  expect(services.requests).toEqual([]);
});

test('a redirect is not followed', async () => {
  const { address } = services.addBrowser();
  services.outage.status = 307;
  expect(await deliver(address)).toMatchObject({ result: 'failed' });
  expect(services.requests).toEqual([address.endpoint]);
});

test.for([
  'https://push.invalid/1',
  'https://fcm.googleapis.com.invalid/1',
  'https://fcm.googleapis.com@push.invalid/1',
  'https://push.invalid/fcm.googleapis.com/1',
  'https://push.invalid#.push.apple.com/1',
  'https://push.invalid\\.push.apple.com/1',
])('%s is refused, and no request is made', async (endpoint) => {
  const address = { ...services.addBrowser().address, endpoint };
  expect(PushAddress.safeParse(address).success).toBe(false);
  expect(await deliver(address)).toEqual(GONE);
  expect(services.requests).toEqual([]);
});
