import { randomUUID } from 'node:crypto';
import { getAccessLog } from '@pickup/core/contract/audit';
import { createException, deleteException, listExceptions } from '@pickup/core/contract/exceptions';
import {
  getFamily,
  getFamilyToday,
  makeOwnChoices,
  reportAbsence,
} from '@pickup/core/contract/family';
import {
  answerRequest,
  listWaitingRequests,
  makeRequest,
  takeBackRequest,
} from '@pickup/core/contract/family-requests';
import { putLinkSettings } from '@pickup/core/contract/guardian-link';
import { makeGuardianChoices } from '@pickup/core/contract/guardians';
import { getPlan } from '@pickup/core/contract/plan';
import { createSend } from '@pickup/core/contract/sends';
import {
  createStudent,
  getStudent,
  setLinkConsent,
  updateStudent,
} from '@pickup/core/contract/students';
import { startTrip, uploadPoints } from '@pickup/core/contract/trips';
import type { NoticeType } from '@pickup/core/runs/taps';
import { afterAll, describe, expect, test } from 'vitest';
import { addAcademy, nextPhone } from '../../../test/academy.ts';
import { addClasses } from '../../../test/classes.ts';
import { signInFamily } from '../../../test/family-client.ts';
import { toldOf } from '../../../test/loops.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

const [MONDAY, WEDNESDAY, FRIDAY] = ['2027-03-08', '2027-03-10', '2027-03-12'];
const at = (time: string) => server.clock.set(`${MONDAY}T${time}:00+09:00`);

/** 김민준 is collected at 푸른초 at 15:45, by a van that leaves at 15:35, and goes home at 16:55. */
async function aMonday() {
  at('15:00');
  const academy = await addAcademy(server);
  const { admin } = academy;
  const { classes, addVan } = await addClasses(academy, 2);
  const { loops, enrol } = await addVan();
  const [wayIn, wayHome] = [loops[0]!.id, loops[1]!.id];
  const child = await enrol('김민준', 0);
  const guardian = child.guardians[0]!;
  await admin.call(setLinkConsent, { body: { guardianIds: [guardian.id], granted: true } });
  const { call } = await signInFamily(server, guardian.phone);

  async function setOut() {
    const trip = await admin.call(startTrip, { body: { localId: randomUUID(), routeId: wayIn } });
    return () => {
      const sentAt = server.clock.now().toISOString();
      const points = [{ recordedAt: sentAt, lat: 37.5, lng: 127 }];
      return admin.call(uploadPoints, { params: trip, body: { sentAt, points } });
    };
  }

  return {
    admin,
    classes,
    wayIn,
    wayHome,
    child,
    guardian,
    call,
    setOut,
    addOther: (name: string, stopName: string) =>
      admin.call(createStudent, {
        body: {
          name,
          guardians: [{ name: '보호자', phone: nextPhone() }],
          rides: [{ routeId: wayIn, direction: 'to_academy', stopName }],
        },
      }),
    tap: (type: NoticeType, { id }: { id: string } = child) =>
      admin.call(createSend, {
        body: { localId: randomUUID(), routeId: wayIn, studentIds: [id], type },
      }),
    say: (
      absent: boolean,
      fromDay: string,
      more: { toDay?: string; routeId?: string; note?: string } = {},
    ) => call(reportAbsence, { params: child, body: { absent, fromDay, toDay: fromDay, ...more } }),
    firstRide: async () => (await call(getFamilyToday)).rides[0]!,
    /** What has come since the code. */
    told: async () => (await toldOf(server, child)).slice(1),
    expectedOn: async (day: string) =>
      (await admin.call(getPlan, { query: { day } })).runs.flatMap(({ riders }) =>
        riders.map(({ stopName, plannedTime }) => `${stopName} ${plannedTime}`),
      ),
  };
}

describe('the coming van', () => {
  test('shows from ten minutes before it is due until the child is off, and nothing of others', async () => {
    const { admin, call, setOut, addOther, tap, firstRide } = await aMonday();
    const other = await addOther('이서연', '공원');
    expect((await call(getFamilyToday)).rides).toMatchObject([
      { direction: 'to_academy', stopName: '푸른초', plannedTime: '15:45', van: null },
      { direction: 'from_academy', stopName: '도서관', plannedTime: '17:10', van: null },
    ]);

    at('15:30');
    const report = await setOut();
    await report();
    expect(await firstRide()).toMatchObject({ van: null, unseen: 'not_yet' });
    at('15:35');
    expect(await firstRide()).toMatchObject({ van: null, unseen: 'no_fix_yet' });
    await report();
    expect((await firstRide()).van).toMatchObject({ lat: 37.5, lng: 127, stopsAway: 2 });
    await tap('boarding', other);
    expect((await firstRide()).van).toMatchObject({ stopsAway: 1 });

    const everything = JSON.stringify([await call(getFamilyToday), await call(getFamily)]);
    expect(everything).not.toMatch(new RegExp(`이서연|공원|\\+82|${other.id}`));
    expect(everything.match(/"lat"/g)).toHaveLength(1);

    await tap('boarding');
    expect(await firstRide()).toMatchObject({ standing: 'aboard', van: { lat: 37.5 } });
    await tap('arrival');
    expect(await firstRide()).toMatchObject({
      van: null,
      events: [{ type: 'boarding' }, { type: 'arrival' }],
    });

    const { entries } = await admin.call(getAccessLog, { query: { action: 'link_viewed' } });
    expect(entries.filter(({ detail }) => detail === 'position')).toMatchObject([
      { actorName: '어머니' },
    ]);
  });

  type Scene = Awaited<ReturnType<typeof aMonday>>;
  const ENDINGS: [string, string, (scene: Scene) => unknown][] = [
    ['the child is absent', 'ride_over', ({ say }) => say(true, MONDAY)],
    ['the child was not at the stop', 'ride_over', ({ tap }) => tap('no_show')],
    [
      'it has gone on to a later stop',
      'passed',
      async ({ tap, addOther }) => tap('boarding', await addOther('박서준', '도서관')),
    ],
    [
      'the child has been aboard for 90 minutes',
      'too_long',
      ({ tap }) => tap('boarding').then(() => at('17:07')),
    ],
    [
      'it has been coming for 90 minutes',
      'too_long',
      async ({ tap, addOther }) =>
        tap('boarding', await addOther('이서연', '공원')).then(() => at('17:07')),
    ],
  ];

  test.for(ENDINGS)('waits for 출발, and is hidden once %s', async ([, unseen, happen]) => {
    const scene = await aMonday();
    at('15:36');
    expect(await scene.firstRide()).toMatchObject({ van: null, unseen: 'not_yet' });
    const report = await scene.setOut();
    await report();
    expect((await scene.firstRide()).van).not.toBeNull();
    await happen(scene);
    expect(await scene.firstRide()).toMatchObject({ van: null, unseen });
  });
});

describe('not riding', () => {
  test('is said of one ride or a range, with a note, and undone ride by ride', async () => {
    const { admin, wayIn, wayHome, say, told, expectedOn } = await aMonday();
    expect(await say(true, MONDAY, { routeId: wayHome, note: '치과' })).toEqual({ late: false });
    expect(await expectedOn(MONDAY)).toEqual(['푸른초 15:45']);
    expect(await admin.call(listExceptions)).toMatchObject([{ source: 'guardian', note: '치과' }]);

    await say(true, WEDNESDAY, { toDay: '2027-03-21' });
    await say(false, FRIDAY, { routeId: wayIn });
    expect(await expectedOn(WEDNESDAY)).toEqual([]);
    expect(await expectedOn(FRIDAY)).toEqual(['푸른초 15:45']);
    expect(await told()).toEqual([
      expect.stringContaining('3월 8일(월) 하원 차량을 타지 않는'),
      expect.stringContaining('3월 10일(수)~3월 19일(금) 차량을 타지 않는'),
      expect.stringContaining('3월 12일(금) 등원 차량을 다시 타는'),
    ]);
    await expect(say(true, MONDAY, { toDay: '2027-04-12' })).rejects.toMatchObject({
      code: 'beyond_family_days',
    });
  });

  test('said of today while the child is aboard changes only the later ride', async () => {
    const { admin, wayHome, say, tap } = await aMonday();
    await tap('boarding');
    await say(true, MONDAY);
    expect(await admin.call(listExceptions)).toMatchObject([{ routeId: wayHome }]);
  });

  test('says to call when the van is about to leave, and can then not be undone', async () => {
    const { wayIn, say, expectedOn } = await aMonday();
    at('15:26');
    expect(await say(true, MONDAY, { routeId: wayIn })).toEqual({ late: true });
    await expect(say(false, MONDAY)).rejects.toMatchObject({ code: 'too_late_to_change' });
    expect(await expectedOn(MONDAY)).toEqual(['도서관 17:10']);
  });

  test('undone while the academy’s own absence stands promises no ride', async () => {
    const { admin, child, call, say, told } = await aMonday();
    await say(true, WEDNESDAY);
    await admin.call(createException, {
      body: { kind: 'absence', studentId: child.id, fromDay: WEDNESDAY, toDay: WEDNESDAY },
    });
    await say(false, WEDNESDAY);
    expect(await told()).toEqual([expect.stringContaining('타지 않는')]);
    const [ride] = (await call(getFamily)).children[0]!.days[2]!.rides;
    expect(ride).toMatchObject({ standing: 'absent', reported: false, excused: true });
  });

  test('undone by staff is told to the guardian', async () => {
    const { admin, say, told } = await aMonday();
    await say(true, WEDNESDAY);
    await admin.call(deleteException, { params: (await admin.call(listExceptions))[0]! });
    expect((await told())[1]).toMatch(/3월 10일\(수\) 차량을 다시 타는.*요청: 학원/);
  });

  test('goes with a number that is corrected, as do its requests', async () => {
    const { admin, child, wayIn, call, say, expectedOn } = await aMonday();
    await say(true, WEDNESDAY);
    await call(makeRequest, {
      params: child,
      body: { kind: 'stop', day: FRIDAY, routeId: wayIn, stopName: '공원' },
    });
    const student = await admin.call(getStudent, { params: child });
    await admin.call(updateStudent, { params: child, body: student });
    expect(await expectedOn(WEDNESDAY)).toEqual([]);

    const guardians = [{ name: '어머니', phone: nextPhone() }];
    await admin.call(updateStudent, { params: child, body: { ...student, guardians } });
    expect(await expectedOn(WEDNESDAY)).toHaveLength(2);
    expect(await admin.call(listWaitingRequests)).toEqual([]);
  });
});

describe('a request', () => {
  test('for another class, and then another stop, changes the plan only once accepted', async () => {
    const { admin, classes, child, wayHome, call, told, expectedOn } = await aMonday();
    const accept = (params: { id: string }) =>
      admin.call(answerRequest, { params, body: { accepted: true } });
    expect((await call(getFamily)).children[0]!.days[2]!.otherClasses).toMatchObject([
      { name: '2부' },
    ]);

    const toClass = await call(makeRequest, {
      params: child,
      body: { kind: 'class', day: WEDNESDAY, classId: classes[1]!.id },
    });
    expect(await expectedOn(WEDNESDAY)).toEqual(['푸른초 15:45', '도서관 17:10']);
    await Promise.all([accept(toClass), accept(toClass)]);
    expect(await expectedOn(WEDNESDAY)).toEqual(['푸른초 17:05', '도서관 18:30']);

    await accept(
      await call(makeRequest, {
        params: child,
        body: { kind: 'stop', day: WEDNESDAY, routeId: wayHome, stopName: '공 원' },
      }),
    );
    expect(await expectedOn(WEDNESDAY)).toEqual(['공원 17:00', '도서관 18:30']);
    expect(await told()).toEqual([
      expect.stringMatching(/수업 변경\(2부\).*수락/),
      expect.stringMatching(/장소 변경.*수락/),
    ]);
  });

  test('replaces an earlier one, stays refused, and is too late once the van is about to leave', async () => {
    const { admin, child, wayIn, call, told, expectedOn } = await aMonday();
    const ask = (stopName: string) =>
      call(makeRequest, {
        params: child,
        body: { kind: 'stop', day: MONDAY, routeId: wayIn, stopName },
      });
    await ask('공원');
    const { id } = await ask('할머니 댁');
    expect(await admin.call(listWaitingRequests)).toMatchObject([
      { id, studentName: '김민준', offRoute: true },
    ]);

    const answer = (accepted: boolean) =>
      admin.call(answerRequest, { params: { id }, body: { accepted } });
    const answered = { code: 'request_answered' };
    await answer(false);
    await expect(answer(true)).rejects.toMatchObject(answered);
    await expect(
      call(takeBackRequest, { params: { id: child.id, requestId: id } }),
    ).rejects.toMatchObject(answered);
    expect((await call(getFamily)).children[0]!.requests).toMatchObject([{ state: 'refused' }]);
    expect(await expectedOn(MONDAY)).toContain('푸른초 15:45');
    expect(await told()).toEqual([expect.stringContaining('수락하지 못했습니다')]);

    at('15:26');
    await expect(ask('공원')).rejects.toMatchObject({ code: 'too_late_to_change' });
  });
});

test('guardian and staff set the same choices, and the page needs no notice', async () => {
  const { admin, child, guardian, call, setOut, tap, told, firstRide } = await aMonday();
  await admin.call(putLinkSettings, { body: { approachMessages: true } });
  const wish = { leg: 'drop_off', wanted: true } as const;
  await admin.call(makeGuardianChoices, { params: guardian, body: { approach: [wish] } });
  await call(makeOwnChoices, { params: child, body: { mutedTypes: ['boarding'] } });
  expect((await call(getFamily)).children).toMatchObject([
    { mutedTypes: ['boarding'], approach: [{ leg: 'pick_up', wanted: false }, wish] },
  ]);

  const report = await setOut();
  await tap('boarding');
  at('15:01');
  await report();
  expect(await told()).toEqual([]);
  expect(await firstRide()).toMatchObject({ standing: 'aboard', van: { lat: 37.5 } });
});
