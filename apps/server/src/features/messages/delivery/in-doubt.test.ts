import type { Notice } from '@pickup/core/contract/notice';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { createDispatcher } from '@pickup/gateways/nhn';
import { simulateNhn } from '@pickup/gateways/testing/nhn';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, nextPhone } from '../../../../test/academy.ts';
import { startTestServer } from '../../../../test/server.ts';
import { stoppedClock } from '../../../../test/watched-server.ts';
import { abandonUnfinished } from '../outbox.ts';

// Through NHN Cloud, whose key lasts ten minutes. SOLAPI can always be made to tell what it did.

const clock = stoppedClock();
const gateway = simulateNhn();
const { conditions, ledger } = gateway;
conditions.now = () => clock.now().getTime();
const dispatcher = createDispatcher(await gateway.openDoor(), clock.now);
const server = await startTestServer({ clock, dispatcher });
afterAll(async () => {
  await server.close();
  await gateway[Symbol.asyncDispose]();
});
beforeEach(async () => {
  await abandonUnfinished(server.db, clock.now());
  clock.advance(MINUTE);
  conditions.listingLag = () => 0;
  ledger.length = 0;
});

const AWAY = 'gateway_unavailable';

/** The status or reason of each notice, while the clock moves on by `step` for each look. */
const fatesOf = (notices: Notice[], step = 0) =>
  expect.poll(async () => {
    clock.advance(step);
    const ids = notices.map(({ id }) => id);
    const messages = server.db.selectFrom('message').selectAll().where('id', 'in', ids);
    return (await messages.orderBy('seq').execute()).map((it) => it.failReason ?? it.status);
  });

test.for([
  { fault: 'lose_reply', named: '김민준, 김서연', fates: ['sent_kakao', 'sent_kakao'] },
  { fault: 'lose_request', named: '김서연', fates: ['withdrawn', 'sent_kakao'] },
] as const)(
  '$fault, half corrected and listed five minutes late: siblings’ guardian is told once',
  async ({ fault, named, fates }) => {
    const faults = [fault];
    conditions.fault = ({ kind }) => (kind === 'send' ? faults.pop() : undefined);
    conditions.listingLag = () => 5 * MINUTE;
    const academy = await addAcademy(server);
    const guardians = [{ phone: nextPhone() }];
    const van = await academy.addVan(['김민준', '김서연'].map((name) => ({ name, guardians })));
    const notices = await van.tap('boarding', van.students);
    await expect.poll(() => faults).toEqual([]);
    await academy.admin.call(withdrawEvent, { params: { id: notices[0]!.eventId! } });

    const second = server.db.selectFrom('message').selectAll().where('id', '=', notices[1]!.id);
    await expect.poll(() => second.executeTakeFirst()).toMatchObject({ turn: 2 });
    clock.advance(3 * MINUTE);
    await expect.poll(() => second.executeTakeFirst()).toMatchObject({ accepted: true });
    await fatesOf(notices, 30 * SECOND).toEqual(fates);
    const boardings = ledger.filter(({ text }) => text.endsWith('승차했습니다.'));
    expect(boardings).toMatchObject([{ text: expect.stringContaining(`] ${named} 학생이`) }]);
  },
);

/** Boards these children one after another, each once the notice before has turned red. */
async function boardDuringOutage(names: string[]) {
  const van = await (await addAcademy(server)).addVan(names);
  const notices: Notice[] = [];
  for (const student of van.students) {
    const tapped = await van.tap('boarding', [student]);
    await fatesOf(tapped, SECOND / 10).toEqual([AWAY]);
    notices.push(...tapped);
  }
  return notices;
}

test('what was tapped during twenty minutes of 5xx goes when the gateway returns', async () => {
  conditions.fault = () => 'error_before';
  const notices = await boardDuringOutage(['김민준', '이서연']);
  clock.advance(20 * MINUTE);
  conditions.fault = () => undefined;
  await fatesOf(notices, SECOND).toEqual(['sent_kakao', 'sent_kakao']);
  expect(ledger).toHaveLength(2);
});

test('if only its sending is down, two requests show that, and the rest are never put in doubt', async () => {
  conditions.fault = ({ kind }) => (kind === 'send' ? 'error_before' : undefined);
  const notices = await boardDuringOutage(['김민준', '이서연', '박서준', '최지우']);
  clock.advance(20 * MINUTE);
  conditions.fault = () => undefined;
  const fates = ['unconfirmed', 'unconfirmed', 'sent_kakao', 'sent_kakao'];
  await fatesOf(notices, SECOND).toEqual(fates);
  expect(ledger).toHaveLength(2);
});
