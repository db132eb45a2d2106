import { logOut } from '@pickup/core/contract/accounts';
import { listAlerts } from '@pickup/core/contract/alerts';
import { answerDrill, getOpenDrill } from '@pickup/core/contract/incidents';
import { getLatestDrill, startDrill } from '@pickup/core/contract/ladder';
import { getGatewayState, getNoticeLog } from '@pickup/core/contract/notices';
import { setPushAddress } from '@pickup/core/contract/push';
import { unlinkStaff } from '@pickup/core/contract/staff';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { DRILL_LENGTH } from '@pickup/core/watchdog/ladder-incidents';
import { expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { alarmedServer } from '../../../../test/alarmed-server.ts';

const { server, gateway, push, pass, register, vanWithChildLeft, heardBy } = await alarmedServer();

const addressesIn = ({ id }: { id: string }) =>
  server.db.selectFrom('pushAddress').select('userId').where('academyId', '=', id).execute();

test('with the gateway down, pushes reach the crew and the director on time, and name nobody', async () => {
  const { admin, chaperone, raise } = await vanWithChildLeft();
  const phone = await register(chaperone, push.addPhone());
  const browser = await register(admin, push.addBrowser());
  const counts = () => [phone.received.length, browser.received.length];
  gateway.isDown = true;

  await raise();
  expect(counts()).toEqual([1, 0]);
  await pass(MINUTE);
  expect(counts()).toEqual([2, 0]);
  await pass(110 * SECOND);
  expect(counts()).toEqual([2, 1]);
  expect(JSON.stringify([phone.received, browser.received])).not.toMatch(/민준|서연|호차|한빛/);

  // A push that went says nothing of the gateway, and is no line of the notice log.
  expect((await admin.call(getGatewayState)).trouble?.reason).toBe('gateway_unavailable');
  const { notices } = await admin.call(getNoticeLog, { query: { type: 'staff_alert' } });
  expect(notices.map(({ status }) => status)).toEqual(['failed', 'failed']);
});

test('while a push service is down the texts go, and the push follows when it is back', async () => {
  const { admin, raise } = await vanWithChildLeft();
  const browser = await register(admin, push.addBrowser());
  await raise();
  push.outage.status = 503;
  await pass(3 * MINUTE);
  expect([heardBy(admin).length, browser.received.length]).toEqual([1, 0]);
  expect(await admin.call(getGatewayState)).toMatchObject({ trouble: null });

  push.outage.status = undefined;
  server.clock.advance(20 * SECOND);
  await expect.poll(() => browser.received).toHaveLength(1);
});

test('a device gets nothing once its user has logged out, left, or handed it on', async () => {
  const academy = await addAcademy(server);
  const [loggedOut, unlinked, former] = await Promise.all([1, 2, 3].map(() => academy.addStaff()));
  const devices = [];
  for (const user of [loggedOut!, unlinked!, former!, academy.admin]) {
    devices.push(await register(user, push.addPhone()));
  }
  await loggedOut!.call(logOut);
  await academy.admin.call(unlinkStaff, { params: { id: unlinked!.id } });
  await register((await addAcademy(server)).admin, devices[2]!);

  await academy.admin.call(startDrill);
  await pass(0);
  expect(devices.map(({ received }) => received.length)).toEqual([0, 0, 0, 1]);
});

test('an address that its service reports as gone is forgotten', async () => {
  const academy = await addAcademy(server);
  (await register(academy.admin, push.addBrowser())).gone = true;
  (await register(await academy.addStaff(), push.addPhone())).gone = true;
  expect(await addressesIn(academy)).toHaveLength(2);
  await academy.admin.call(startDrill);
  await pass(0);
  server.clock.advance(5 * SECOND);
  await expect.poll(() => addressesIn(academy)).toEqual([]);
});

test('an endpoint at any other host is refused, stored nowhere and never called', async () => {
  const academy = await addAcademy(server);
  const address = { ...push.addBrowser().address, endpoint: `${server.url}/healthz` };
  const registering = academy.admin.call(setPushAddress, { body: { address } });
  await expect(registering).rejects.toMatchObject({ code: 'bad_input' });
  await academy.admin.call(startDrill);
  await pass(0);
  expect(await addressesIn(academy)).toEqual([]);
  expect(push.requests).not.toContain(address.endpoint);
});

test('a drill is labelled on every path, raises no alert, and shows whom it reached', async () => {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const chaperone = await academy.addStaff();
  const browser = await register(chaperone, push.addBrowser());
  await Promise.all([admin.call(startDrill), admin.call(startDrill)]);
  await pass(0);

  const labelled = expect.stringContaining('훈련');
  expect(heardBy(chaperone)).toMatchObject([{ text: labelled }, { text: labelled }]);
  expect(browser.received).toMatchObject([{ title: labelled }]);
  expect(await admin.call(listAlerts)).toEqual([]);

  expect(await chaperone.call(getOpenDrill)).toMatchObject({ drill: { startedByName: '한원장' } });
  await chaperone.call(answerDrill);
  expect(await chaperone.call(getOpenDrill)).toEqual({ drill: null });
  const { drill } = await admin.call(getLatestDrill);
  expect(drill?.acknowledgements).toMatchObject([{ name: '정미경' }]);
  expect(drill?.reaches.map((it) => `${it.name} ${it.medium} ${it.result}`).sort()).toEqual([
    '정미경 call delivered',
    '정미경 push delivered',
    '정미경 text delivered',
    '한원장 call delivered',
    '한원장 text delivered',
  ]);
});

test('a fourth drill in one day is refused', async () => {
  const { admin } = await addAcademy(server);
  for (let drills = 0; drills < 3; drills++) {
    await admin.call(startDrill);
    await pass(DRILL_LENGTH);
  }
  await expect(admin.call(startDrill)).rejects.toMatchObject({ code: 'too_many_drills' });
});
