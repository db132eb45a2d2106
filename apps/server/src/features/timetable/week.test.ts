import { readFileSync } from 'node:fs';
import { addClosure, updateVehicle } from '@pickup/core/contract/academy';
import { getAccessLog } from '@pickup/core/contract/audit';
import { requestFor, type CallInput } from '@pickup/core/contract/endpoint';
import { createException } from '@pickup/core/contract/exceptions';
import { getPlan } from '@pickup/core/contract/plan';
import { importStudents } from '@pickup/core/contract/roster-files';
import { updateRoute } from '@pickup/core/contract/routes';
import { createTimetable } from '@pickup/core/contract/timetables';
import { getWeek, printRunSheets } from '@pickup/core/contract/week';
import ky from 'ky';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { addVehicle, comingIn, goingHome } from '../../../test/loops.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

const weekdays = [1, 2, 3, 4, 5];

/** A van of two seats whose loop has three aboard between its second stop and its third. */
async function tightLoop() {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const vehicle = await addVehicle(academy, '10호차');
  await admin.call(updateVehicle, {
    params: { id: vehicle.id },
    body: { name: '10호차', seats: 2 },
  });
  const loop = await vehicle.addLoop(
    [
      goingHome('한도윤', '공원', { weekdays }),
      comingIn('문서하', '푸른초', { weekdays }),
      comingIn('<b>배시온', '푸른초', { weekdays: [1, 3] }),
      goingHome('노하람', '도서관', { weekdays, handoverTo: ['할머니'] }),
    ],
    { departureTime: '15:00' },
  );
  const absent = (studentId: string, day: string) =>
    admin.call(createException, { body: { kind: 'absence', studentId, fromDay: day, toDay: day } });
  async function sheets(query: CallInput<typeof printRunSheets>['query']) {
    const { path, options } = requestFor(printRunSheets, { query }, await admin.token());
    return ky(server.url + path, options).text();
  }
  return { academy, admin, vehicle, loop, absent, sheets };
}

test('the week follows absences, closures and a timetable that starts within it', async () => {
  const { admin, loop, absent } = await tightLoop();
  await absent(loop.students[1]!.id, '2027-03-10');
  await admin.call(addClosure, { body: { fromDay: '2027-03-11', toDay: '2027-03-11' } });
  await admin.call(createTimetable, { body: { name: '새 학기', fromDay: '2027-03-12' } });

  const { days, vans, warnings } = await admin.call(getWeek, { query: { day: '2027-03-14' } });
  expect(days.map(({ children }) => children)).toEqual([4, 3, 3, 0, 0, 0, 0]);
  expect(days[3]).toMatchObject({ day: '2027-03-11', closed: true });
  expect(vans[0]!.routes[0]!.runs.map(({ seatsUsed }) => seatsUsed)).toEqual([3, 2, 2]);
  expect(warnings).toMatchObject([
    { kind: 'too_few_seats', day: '2027-03-08', subjectName: '10호차', routeIds: [loop.route.id] },
  ]);
});

test('a warning names the child or the chaperone who is wanted twice', async () => {
  const { academy, admin, loop } = await tightLoop();
  const other = await (await addVehicle(academy, '2호차')).addLoop([], { departureTime: '15:00' });
  await academy.addStudent(comingIn('오태윤', '도서관', { weekdays: [2] }), [
    loop.route.id,
    other.route.id,
  ]);
  const chaperoneIds = [loop.chaperone.id];
  await admin.call(updateRoute, { params: other.route, body: { chaperoneIds } });

  const { vans, warnings } = await admin.call(getWeek, { query: {} });
  expect(vans.map(({ vehicle }) => vehicle?.name)).toEqual(['2호차', '10호차']);
  expect(warnings.filter(({ day }) => day === '2027-03-09')).toMatchObject([
    { kind: 'chaperone_twice', subjectName: '정미경' },
    { kind: 'child_twice', subjectName: '오태윤' },
  ]);
});

test('an academy’s own sheets raise no warning in term, and flag the vacation’s large classes', async () => {
  const { admin } = await addAcademy(server);
  const sheet = (name: string) =>
    readFileSync(new URL(`../../../test/timetables/${name}`, import.meta.url));
  await admin.call(importStudents, { file: sheet('term.csv'), query: { seats: 15 } });
  await admin.call(importStudents, {
    file: sheet('vacation.csv'),
    query: { fromDay: '2027-07-26', toDay: '2027-08-22', missing: 'end' },
  });

  const term = await admin.call(getWeek, { query: {} });
  expect(term.days.map(({ children }) => children)).toEqual([108, 122, 108, 122, 77, 0, 0]);
  expect(term.warnings).toEqual([]);

  const { vans, warnings } = await admin.call(getWeek, { query: { day: '2027-07-26' } });
  const flagged = vans
    .flatMap(({ routes }) => routes)
    .filter(({ id }) => warnings.some(({ routeIds }) => routeIds.includes(id)));
  expect(new Set(warnings.map(({ kind }) => kind))).toEqual(new Set(['too_few_seats']));
  // Each van has a class of 16 and one of 17, which fill the loops before and after them.
  expect(flagged.map(({ runs }) => Math.max(...runs.map((run) => run.seatsCertain)))).toEqual([
    17, 17, 16, 16, 16, 17, 17,
  ]);
});

test.each([getPlan, getWeek])(
  '$path answers with its contract’s fields and no others',
  async (it) => {
    const { admin } = await tightLoop();
    const { path, options } = requestFor(it, {}, await admin.token());
    const sent = await ky(server.url + path, options).json();
    expect(it.response.parse(sent)).toEqual(sent);
  },
);

test('the first and the last week that can be asked for are answered', async () => {
  const { admin } = await tightLoop();
  for (const day of ['2000-01-01', '2099-12-31']) {
    const { days } = await admin.call(getWeek, { query: { day } });
    expect(days).toContainEqual(expect.objectContaining({ day }));
  }
});

test('a run sheet lists children in driving order, marks guesses, and is logged', async () => {
  const { academy, admin, vehicle, loop, absent, sheets } = await tightLoop();
  await academy.addVan(['김민준'], { name: '도보 인솔' });
  await absent(loop.students[1]!.id, '2027-03-10');

  const own = await sheets({ day: '2027-03-10', vehicleId: vehicle.id });
  expect(own.match(/<[bs]>.*?<\/[bs]>/g)).toEqual([
    '<b>한도윤</b>',
    '<b>&lt;b&gt;배시온</b>',
    '<s>문서하</s>',
    '<b>노하람</b>',
  ]);
  expect(own).toContain('할머니에게 인계');
  expect(own).not.toMatch(/미확인|좌석 부족/);

  const all = await sheets({});
  expect(all).toMatch(
    /10호차 운행표.*좌석 부족.*차량 미지정 운행표.*<th>\?<.*김민준.*요일 미확인/s,
  );
  const { entries } = await admin.call(getAccessLog, { query: { action: 'exported' } });
  expect(entries.map(({ detail }) => detail)).toEqual([
    'run_sheets 2027-03-08',
    'run_sheets 2027-03-10',
  ]);
});
