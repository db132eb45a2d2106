import { randomUUID } from 'node:crypto';
import {
  announce,
  getDayNews,
  previewAnnouncement,
  previewTimetableMessages,
  sendTimetableMessages,
  type RunChange,
} from '@pickup/core/contract/announcements';
import { listAlerts } from '@pickup/core/contract/alerts';
import { getFamily, getFamilyToday } from '@pickup/core/contract/family';
import { resendNotice } from '@pickup/core/contract/notices';
import { getPlan } from '@pickup/core/contract/plan';
import { getToday } from '@pickup/core/contract/today';
import { changeVan } from '@pickup/core/contract/trips';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { addAcademy, nextPhone, type TestAcademy, type TestVan } from '../../../test/academy.ts';
import { signInFamily } from '../../../test/family-client.ts';
import { addVehicle, comingIn, goingHome, toldOf } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { sweep } from '../watchdog/sweep.ts';

const server = await startTestServer();
afterAll(server.close);

const [TODAY, TOMORROW] = ['2027-03-08', '2027-03-09'];
const weekdays = [1, 2, 3];
const delay = (minutes: number): RunChange => ({ kind: 'delay', minutes });
const cancellation = (cancelled = true): RunChange => ({ kind: 'cancellation', cancelled });
const van = (vehicleId: string | null): RunChange => ({ kind: 'van_change', vehicleId });

let academy: TestAcademy;
let vehicle: Awaited<ReturnType<typeof addVehicle>>;
let loop: TestVan;
beforeEach(async () => {
  server.clock.set(MONDAY_AFTERNOON);
  academy = await addAcademy(server);
  vehicle = await addVehicle(academy);
  const guardians = [{ phone: nextPhone(), linkConsentAt: new Date(0) }];
  loop = await vehicle.addLoop(
    [
      comingIn('김민준', '푸른초', { weekdays, guardians }),
      comingIn('김서연', '도서관', { weekdays, guardians }),
      goingHome('박지호', '공원', { weekdays }),
      comingIn('최하은', '공원', { weekdays: [5] }),
    ],
    { departureTime: '15:00' },
  );
  await setStopTime('15:10');
});

const setStopTime = (plannedTime: string) =>
  server.db
    .updateTable('visit')
    .set({ plannedTime })
    .where('routeId', '=', loop.route.id)
    .execute();

function tell(
  change: RunChange,
  { by = loop.chaperone, day = TODAY, localId = randomUUID(), routeIds = [loop.route.id] } = {},
) {
  return by.call(announce, { body: { localId, day, routeIds, change } });
}

const plan = async (day = TODAY) => (await academy.admin.call(getPlan, { query: { day } })).runs;

async function troubleAt(time: string) {
  server.clock.set(`${TODAY}T${time}:00+09:00`);
  await sweep(server.services);
  const [run] = (await academy.admin.call(getToday)).runs;
  return { late: run!.minutesLate !== null, alerts: await academy.admin.call(listAlerts) };
}

test('a delay is counted first, reaches today’s families once, and moves the plan', async () => {
  const body = { day: TODAY, routeIds: [loop.route.id], change: delay(30) };
  const preview = await loop.chaperone.call(previewAnnouncement, { body });
  expect(preview).toMatchObject({ children: 3, messages: 2 });
  expect(preview.example).toContain(
    '김민준, 김서연 학생의 3월 8일(월) 등원 차량이 예정보다 약 30분',
  );
  expect(await plan()).toMatchObject([{ departureTime: '15:00' }]);

  const localId = randomUUID();
  await Promise.all([tell(delay(30), { localId }), tell(delay(30), { localId })]);
  await expect(tell(delay(30), { by: academy.admin })).rejects.toMatchObject({
    code: 'nothing_to_announce',
  });
  expect(await toldOf(server, loop.students[0])).toHaveLength(1);
  expect(await toldOf(server, loop.students[3])).toEqual([]);
  const [run] = await plan();
  expect([run!.departureTime, run!.riders[0]!.plannedTime]).toEqual(['15:30', '15:40']);
  expect(await plan(TOMORROW)).toMatchObject([{ departureTime: '15:00' }]);
  expect(await troubleAt('15:30')).toEqual({ late: false, alerts: [] });
  expect(await troubleAt('16:00')).toMatchObject({ late: true });
});

test('taking it back tells them so, and a late repeat of the first press changes nothing', async () => {
  const localId = randomUUID();
  await tell(delay(10), { localId });
  await tell(delay(0));
  await tell(delay(10), { localId });
  expect(await plan()).toMatchObject([{ departureTime: '15:00' }]);
  expect(await toldOf(server, loop.students[2])).toEqual([
    expect.stringContaining('약 10분 늦어집니다'),
    expect.stringContaining('원래 시간에 운행합니다'),
  ]);
});

test('the day’s news can leave out the runs that nobody has changed', async () => {
  const changedRuns = async () =>
    (await loop.chaperone.call(getDayNews, { query: { changed: 'true' } })).runs;
  expect(await changedRuns()).toEqual([]);
  await tell(delay(10));
  expect(await changedRuns()).toMatchObject([{ delayMinutes: 10 }]);
});

test('a cancelled run expects nobody and alarms nobody, until it is on again', async () => {
  await tell(delay(10));
  await tell(cancellation());
  expect(await plan()).toEqual([]);
  expect((await loop.chaperone.call(getDayNews)).runs).toMatchObject([{ cancelled: true }]);
  expect(await troubleAt('15:45')).toEqual({ late: false, alerts: [] });

  expect(await tell(cancellation(false))).toMatchObject({ children: 3 });
  expect(await plan()).toMatchObject([{ departureTime: '15:00', riders: { length: 3 } }]);
});

test('a cancellation leaves a child aboard, and watched, and tells only those who wait', async () => {
  const jiho = loop.students[2];
  await loop.tap('boarding', [jiho]);
  expect(await tell(cancellation())).toMatchObject({ children: 2, messages: 1 });
  expect(await loop.board()).toMatchObject({ trip: { state: 'active' }, van: { headCount: 1 } });
  expect((await troubleAt('17:00')).alerts[0]!.students).toMatchObject([{ id: jiho!.id }]);

  await loop.tap('alighting', [jiho]);
  expect(await loop.board()).toMatchObject({ trip: { state: 'ended' } });
  expect((await toldOf(server, jiho)).at(-1)).toBe('공원에서 하차했습니다.');
});

test('a run that has been made cannot be cancelled over the children whom it missed', async () => {
  await loop.tap('boarding', [loop.students[1]]);
  await loop.tap('arrival', [loop.students[1]]);
  await expect(tell(cancellation())).rejects.toMatchObject({ code: 'nothing_to_announce' });
});

/** Cancels both of tomorrow's runs of a new child. */
async function cancelBothWays() {
  const home = await vehicle.addLoop([], { name: '저녁', direction: 'from_academy' });
  const come = await vehicle.addLoop([], { name: '낮', direction: 'to_academy' });
  const routeIds = [come.route.id, home.route.id];
  const child = await academy.addStudent({ name: '정도윤' }, routeIds);
  await tell(cancellation(), { by: academy.admin, day: TOMORROW, routeIds });
  return { child, wayIn: come.route.id };
}

test('a child on two of the runs is told of both in one message', async () => {
  const { child } = await cancelBothWays();
  expect(await toldOf(server, child)).toEqual([
    expect.stringContaining('3월 9일(화) 등원·하원 차량은 운행하지 않습니다'),
  ]);
});

test('if that message fails and one run is on again, it still tells of the other', async () => {
  const { child, wayIn } = await cancelBothWays();
  const lastTold = () =>
    server.sent.findLast((it) => it.recipient === child.guardians[0]!.phone)?.text;
  const fail = server.db
    .updateTable('message')
    .set({ state: 'failed', channel: null, failReason: 'unreachable', leftAt: null })
    .set('attempt', (row) => row('attempt', '+', 1))
    .where((row) => row.and({ studentId: child.id, state: 'sent' }))
    .returning('id');
  const failed = await vi.waitFor(() => fail.executeTakeFirstOrThrow(), 20 * SECOND);

  await tell(cancellation(false), { by: academy.admin, day: TOMORROW, routeIds: [wayIn] });
  await expect.poll(lastTold).toContain('(화) 등원 차량은 앞선 운행 취소 안내와 달리');
  await academy.admin.call(resendNotice, { params: failed });
  await expect.poll(lastTold).toContain('(화) 하원 차량은 운행하지 않습니다');
});

test('another van is named with its plate, and on the road only once the children are in it', async () => {
  const spare = await addVehicle(academy, '2호차');
  expect((await tell(van(spare.id))).example).toContain('2호차(00가 0001)');
  expect(await plan()).toMatchObject([{ vehicleId: spare.id }]);
  await tell(van(null));
  expect(await plan()).toMatchObject([{ vehicleId: vehicle.id }]);

  const [boarding] = await loop.tap('boarding', [loop.students[2]]);
  await expect(tell(van(spare.id))).rejects.toMatchObject({ code: 'run_on_the_road' });
  server.clock.advance(MINUTE);
  await loop.chaperone.call(changeVan, {
    params: { id: boarding!.tripId! },
    body: { localId: randomUUID(), vehicleId: spare.id },
  });
  expect(await tell(van(spare.id))).toMatchObject({ children: 3 });
});

test('the family’s page shows each change on its day', async () => {
  const { call } = await signInFamily(server, loop.students[0]!.guardians[0]!.phone);
  const today = async () => (await call(getFamilyToday)).rides[0];
  await tell(delay(20));
  await tell(van((await addVehicle(academy, '2호차')).id));
  expect(await today()).toMatchObject({ plannedTime: '15:30', delayMinutes: 20, otherVan: true });

  await tell(cancellation(), { by: academy.admin, day: TOMORROW });
  const { days } = (await call(getFamily)).children[0]!;
  const standings = days.slice(0, 4).map(({ rides }) => rides[0]?.standing);
  expect(standings).toEqual(['waiting', 'cancelled', 'waiting', undefined]);
  await tell(cancellation());
  expect(await today()).toMatchObject({ standing: 'cancelled', van: null });
});

test('a chaperone speaks only for her own runs, and only for today', async () => {
  const other = await vehicle.addLoop([], { name: '다른 노선' });
  const refusals = [
    [{ routeIds: [loop.route.id, other.route.id] }, 'not_found'],
    [{ day: TOMORROW }, 'only_todays_runs'],
    [{ day: '2027-03-07' }, 'day_passed'],
  ] satisfies [Parameters<typeof tell>[1], string][];
  for (const [options, code] of refusals) {
    await expect(tell(cancellation(), options)).rejects.toMatchObject({ code });
  }
  expect(await plan()).toHaveLength(2);
});

test('families are sent their stops and times, and again only when those change', async () => {
  const body = { fromDay: TOMORROW };
  const send = () => academy.admin.call(sendTimetableMessages, { body });
  const counts = (await Promise.all([send(), send()])).map(({ messages }) => messages);
  expect(counts.sort()).toEqual([0, 4]);
  await toldOf(server, loop.students[2]);
  expect(server.sent.map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/박지호 학생의 3월 9일\(화\)부터.*\n하원 15:10 공원 \(월화수\)/),
  );

  await setStopTime('15:20');
  const preview = await academy.admin.call(previewTimetableMessages, { query: body });
  expect(preview.messages).toBe(4);
});
