import { createVehicle } from '@pickup/core/contract/academy';
import { listAlerts } from '@pickup/core/contract/alerts';
import { setPushAddress } from '@pickup/core/contract/push';
import type { Carrier, MessageDispatcher, Outcome } from '@pickup/core/dispatcher';
import { MINUTE } from '@pickup/core/seoul-time';
import { simulatePush, type Device } from '@pickup/gateways/testing/push';
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { addAcademy, type TestUser } from './academy.ts';
import { startWatchedServer } from './watched-server.ts';

/** A file's watched server, with a gateway that texts and calls, and simulated push services. */
export async function alarmedServer() {
  const heard: { phone: string; by: Outcome['result']; text: string }[] = [];
  const gateway = { isDown: false };
  const carrier = (by: Outcome['result']): Carrier => ({
    send({ recipient, text }) {
      if (gateway.isDown)
        return Promise.resolve({ result: 'failed', reason: 'gateway_unavailable' });
      heard.push({ phone: recipient, by, text });
      return Promise.resolve({ result: by });
    },
  });
  const dispatcher: MessageDispatcher = carrier('kakao');
  const push = await simulatePush();
  const server = await startWatchedServer({ dispatcher, pusher: push.pusher });

  beforeEach(() => {
    gateway.isDown = false;
    dispatcher.voice = carrier('call');
    push.outage.status = undefined;
  });
  afterEach(() => expect(push.complaints).toEqual([]));
  afterAll(() => server.close().then(push[Symbol.asyncDispose]));

  /** Lets time pass, sweeps, and waits until all that is due has been tried. */
  async function pass(millis: number) {
    await server.sweepAfter(millis);
    const untried = server.db
      .selectFrom('message')
      .select('id')
      .where('state', '=', 'queued')
      .where('accepted', '=', false);
    await expect.poll(() => untried.execute()).toEqual([]);
  }

  async function register<Own extends Device>(user: TestUser, device: Own) {
    await user.call(setPushAddress, { body: { address: device.address } });
    return device;
  }

  /** A van at the academy, in which 김민준 is about to be missed. `raise` waits for the alert. */
  async function vanWithChildLeft() {
    const academy = await addAcademy(server);
    const { admin } = academy;
    const driver = await academy.addStaff({ name: '최기사' });
    const body = { name: '1호차', driverId: driver.id };
    const vehicle = await admin.call(createVehicle, { body });
    const van = await academy.addVan(['김민준', '이서연'], { vehicleId: vehicle.id });
    const [notice] = await van.tap('boarding', van.students);
    await van.tap('arrival', [van.students[1]]);
    const raise = () => pass(3 * MINUTE).then(async () => (await admin.call(listAlerts))[0]!);
    return { ...van, academy, admin, driver, trip: { id: notice!.tripId! }, raise };
  }

  const heardBy = ({ phone }: { phone: string }) => heard.filter((it) => it.phone === phone);
  return { server, dispatcher, gateway, push, pass, register, vanWithChildLeft, heardBy };
}
