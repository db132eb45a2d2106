import { randomUUID } from 'node:crypto';
import { createSighting, getAlertTimes, listAlerts } from '@pickup/core/contract/alerts';
import { acknowledgeAlert } from '@pickup/core/contract/incidents';
import { getLadder, listTripIncidents, setLadder } from '@pickup/core/contract/ladder';
import { getNoticeLog } from '@pickup/core/contract/notices';
import { eraseStudentData } from '@pickup/core/contract/privacy';
import { uploadPoints } from '@pickup/core/contract/trips';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { addAcademy, nextPhone } from '../../../../test/academy.ts';
import { alarmedServer } from '../../../../test/alarmed-server.ts';

const { server, dispatcher, gateway, pass, vanWithChildLeft, heardBy } = await alarmedServer();

const ways = (...people: { phone: string }[]) =>
  people.map((person) =>
    heardBy(person)
      .map(({ by }) => by)
      .join(' '),
  );

test('the crew, the administrators, then calls to all, until the child is accounted for', async () => {
  const van = await vanWithChildLeft();
  const { admin, chaperone, driver } = van;
  const bystander = await van.academy.addStaff();
  const emergencyContact = { name: '한이사', phone: nextPhone() };
  await admin.call(setLadder, { body: { ...(await admin.call(getLadder)), emergencyContact } });
  const told = () => ways(chaperone, admin, driver, emergencyContact, bystander);

  await van.raise();
  await pass(59 * SECOND);
  expect(told()).toEqual(['', '', '', '', '']);
  await pass(SECOND);
  expect(told()).toEqual(['kakao', '', '', '', '']);
  await pass(110 * SECOND);
  expect(told()).toEqual(['kakao', 'kakao', '', '', '']);
  await pass(2 * MINUTE);
  await pass(2 * MINUTE);
  const afterTwoRounds = ['kakao call call', 'kakao call call', 'call call', 'call call', ''];
  expect(told()).toEqual(afterTwoRounds);
  expect(await driver.call(listAlerts)).toMatchObject([
    { duty: 'driver', escalatedAt: expect.any(String), incident: { repeating: 'calls' } },
  ]);

  await van.tap('arrival', [van.students[0]]);
  await pass(2 * MINUTE);
  expect(told()).toEqual(afterTwoRounds);
  const [record, ...others] = await admin.call(listTripIncidents, { params: van.trip });
  expect([record?.closedAt, others]).toEqual([server.clock.now().toISOString(), []]);
  expect(record?.reaches).toContainEqual(
    expect.objectContaining({ name: '한이사', medium: 'call', tries: 2, result: 'delivered' }),
  );
});

test('a crew that answers within the minute has nobody messaged', async () => {
  const van = await vanWithChildLeft();
  await van.raise();
  await pass(55 * SECOND);
  await van.chaperone.call(createSighting, { params: van.trip, body: { localId: randomUUID() } });
  await pass(10 * SECOND);
  expect(ways(van.chaperone, van.admin)).toEqual(['', '']);
});

test('an acknowledgement shows who is checking, pauses for five minutes, and ends nothing', async () => {
  const { admin, chaperone, driver, raise } = await vanWithChildLeft();
  const alert = await raise();
  await driver.call(acknowledgeAlert, { params: alert });
  await pass(5 * MINUTE - SECOND);
  await driver.call(acknowledgeAlert, { params: alert });
  expect(ways(chaperone, admin)).toEqual(['', '']);
  expect(await chaperone.call(listAlerts)).toMatchObject([
    { incident: { checking: [{ name: '최기사' }] } },
  ]);

  await pass(SECOND);
  expect(ways(chaperone, admin)).toEqual(['kakao', 'kakao']);
  expect(await admin.call(listAlerts)).toMatchObject([{ incident: { checking: [] } }]);
});

test('a crew that takes turns to press cannot keep it from the director', async () => {
  const { admin, chaperone, driver, raise } = await vanWithChildLeft();
  const alert = await raise();
  await driver.call(acknowledgeAlert, { params: alert });
  await pass(4 * MINUTE);
  await chaperone.call(acknowledgeAlert, { params: alert });
  await pass(MINUTE);
  expect(ways(admin)).toEqual(['kakao']);
});

test('a key pressed in a call acknowledges, even for someone with no account', async () => {
  const { admin, driver, raise } = await vanWithChildLeft();
  const emergencyContact = { name: '한이사', phone: nextPhone() };
  await admin.call(setLadder, { body: { ...(await admin.call(getLadder)), emergencyContact } });
  const unanswered = dispatcher.voice!;
  dispatcher.voice = {
    send: async (call, ...rest) =>
      call.recipient === emergencyContact.phone
        ? { result: 'call_answered' }
        : unanswered.send(call, ...rest),
  };
  await raise();
  for (const minutes of [3, 2, 4]) await pass(minutes * MINUTE);
  expect(ways(driver)).toEqual(['call']);
  expect(await admin.call(listAlerts)).toMatchObject([
    { incident: { checking: [{ name: '한이사', userId: null }] } },
  ]);

  await pass(MINUTE);
  expect(ways(driver)).toEqual(['call call']);
});

test.for([
  ['covers a second child who was missed before it', 30 * SECOND, ''],
  ['does not cover a second child who is missed during it', 0, 'kakao'],
] as const)('a pause %s', async ([, hesitation, heard]) => {
  const academy = await addAcademy(server);
  const { chaperone, students, tap } = await academy.addVan(['김민준', '이서연', '박서준']);
  const [notice] = await tap('boarding', students);
  await tap('arrival', [students[2]]);
  await pass(30 * SECOND);
  const body = { localId: randomUUID(), studentIds: [students[1]!.id] };
  await chaperone.call(createSighting, { params: { id: notice!.tripId! }, body });
  await pass(30 * SECOND);
  const [alert] = await chaperone.call(listAlerts);
  expect(alert?.students).toMatchObject([{ name: '김민준' }]);

  await pass(hesitation);
  await chaperone.call(acknowledgeAlert, { params: alert! });
  await pass(30 * SECOND);
  await pass(3 * MINUTE);
  expect(ways(academy.admin)).toEqual([heard]);
});

test('a phone that has gone silent is reported as a van that cannot be reached', async () => {
  const { admin, chaperone, trip, raise } = await vanWithChildLeft();
  const sentAt = server.clock.now().toISOString();
  const points = [{ recordedAt: sentAt, lat: 37.5, lng: 127 }];
  await chaperone.call(uploadPoints, { params: trip, body: { sentAt, points } });
  expect(await raise()).toMatchObject({ incident: { vanUnreachable: true } });
  await pass(3 * MINUTE);
  expect(heardBy(admin)[0]?.text).toMatch(/연락이 닿지 않습니다.*김민준/);
});

test('a gateway without calls repeats messages, which say so', async () => {
  dispatcher.voice = undefined;
  const { admin, driver, raise } = await vanWithChildLeft();
  await raise();
  await pass(3 * MINUTE);
  await pass(2 * MINUTE);
  expect(ways(admin, driver)).toEqual(['kakao kakao', 'kakao']);
  expect(heardBy(driver)[0]?.text).toMatch(/김민준.*전화를 걸 수 없어/);
  expect(await admin.call(listAlerts)).toMatchObject([{ incident: { repeating: 'messages' } }]);
});

test.for([
  ['only the latest round of calls goes', false, 1],
  ['nobody is called about what someone is checking', true, 0],
] as const)('after an outage, %s', async ([, isAcknowledged, calls]) => {
  const { academy, admin, raise } = await vanWithChildLeft();
  const alert = await raise();
  gateway.isDown = true;
  for (const minutes of [3, 2, 2, 2]) await pass(minutes * MINUTE);
  if (isAcknowledged) await admin.call(acknowledgeAlert, { params: alert });

  gateway.isDown = false;
  server.clock.advance(20 * SECOND);
  const waiting = server.db
    .selectFrom('message')
    .select('id')
    .where('academyId', '=', academy.id)
    .where('unfinished', '=', true);
  await expect.poll(() => waiting.execute()).toEqual([]);
  const counts = Object.groupBy(heardBy(admin), ({ by }) => by);
  expect([counts.kakao?.length, counts.call?.length ?? 0]).toEqual([1, calls]);
});

test('the ladder keeps a time that 0.1.0 stored, follows the director’s, and refuses a stale save', async () => {
  const { academy, admin, chaperone, raise } = await vanWithChildLeft();
  const times = JSON.stringify({ escalation: 7, noTap: 30 });
  await server.db.insertInto('alertSetting').values({ academyId: academy.id, times }).execute();
  const opened = await admin.call(getLadder);
  expect(opened).toMatchObject({ crew: 1, escalation: 7, canCall: true, canPush: true });

  await admin.call(setLadder, { body: { ...opened, crew: 2, escalation: 4 } });
  await expect(admin.call(setLadder, { body: opened })).rejects.toMatchObject({
    code: 'stale_form',
  });
  expect(await admin.call(getAlertTimes)).toMatchObject({ escalation: 4, noTap: 30 });

  await raise();
  const told = [];
  for (let minute = 1; minute <= 4; minute++) {
    await pass(MINUTE);
    told.push(ways(chaperone, admin).join());
  }
  expect(told).toEqual([',', 'kakao,', 'kakao,', 'kakao,kakao']);
});

test('a missing empty-van check reaches the crew and the director at night, with no call', async () => {
  server.clock.set('2027-03-10T02:00:00+09:00');
  const van = await vanWithChildLeft();
  await van.tap('arrival', [van.students[0]]);
  for (const minutes of [5, 1, 2, 10]) await pass(minutes * MINUTE);
  expect(ways(van.chaperone, van.admin, van.driver)).toEqual(['kakao', 'kakao', '']);
});

test('late runs make one message for the academy, and no call; erasing a child clears it', async () => {
  server.clock.set('2027-03-11T14:00:00+09:00');
  const academy = await addAcademy(server);
  const addRun = (name: string, departureTime: string, child: string) =>
    academy.addVan([{ name: child, weekdays: [4], direction: 'from_academy' }], {
      name,
      departureTime,
    });
  await addRun('가호차', '14:03', '이서연');
  await addRun('나호차', '14:04', '박서준');
  const last = await addRun('다호차', '14:05', '김민준');
  for (const minutes of [15, 3, 5]) await pass(minutes * MINUTE);
  expect(ways(academy.admin, last.chaperone)).toEqual(['kakao', '']);
  expect(heardBy(academy.admin)[0]?.text).toContain('가호차 외 2개 노선');

  await academy.admin.call(eraseStudentData, { params: { id: last.students[0]!.id } });
  const { notices } = await academy.admin.call(getNoticeLog, { query: {} });
  expect(notices).toMatchObject([{ studentName: '○○○' }]);
});
