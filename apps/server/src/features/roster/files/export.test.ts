import { read, utils } from '@e965/xlsx';
import { requestFor, type Endpoint } from '@pickup/core/contract/endpoint';
import {
  exportNotices,
  exportStudents,
  exportTrips,
  getRosterTemplate,
  importStudents,
} from '@pickup/core/contract/roster-files';
import { createRoute, listRoutes } from '@pickup/core/contract/routes';
import { createStudent, listStudents } from '@pickup/core/contract/students';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy, nextPhone, type TestUser } from '../../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function download(user: TestUser, endpoint: Endpoint, query: Record<string, string>) {
  const { path, options } = requestFor(endpoint, {}, await user.token());
  const response = await fetch(
    `${server.url}${path}?${new URLSearchParams(query).toString()}`,
    options,
  );
  expect(response.headers.get('content-disposition')).toMatch(/^attachment;.*\.xlsx$/);
  return Buffer.from(await response.arrayBuffer());
}

const rowsOf = (file: Buffer) =>
  Object.values(read(file).Sheets).map((sheet) => utils.sheet_to_json(sheet));

test.each(['ko', 'en'])(
  'the roster in %s imports back unchanged, and whole elsewhere',
  async (language) => {
    const { admin } = await addAcademy(server);
    const to = await admin.call(createRoute, { body: { name: '1호차', direction: 'to_academy' } });
    const plain = await admin.call(createRoute, { body: { name: '+순환' } });
    const child = {
      name: '=1+1',
      grade: '3-1',
      guardians: [
        { name: '<b>', phone: '+821000001001', linkConsent: true, mutedTypes: [] },
        {
          name: '@할머니',
          phone: '+821000001002',
          linkConsent: false,
          mutedTypes: ['arrival' as const],
        },
      ],
    };
    const rides = [
      { routeId: plain.id, stopName: '', weekdays: [6] },
      { routeId: to.id, stopName: '푸른초', weekdays: [1, 3] },
      { routeId: to.id, stopName: '집', weekdays: [5] },
    ];
    await admin.call(createStudent, { body: { ...child, rides } });

    const file = await download(admin, exportStudents, { language });
    const [sheet] = Object.values(read(file).Sheets);
    expect(sheet!.A2).toMatchObject({ t: 's', v: '=1+1' });
    expect(sheet!.A2.f).toBeUndefined();
    expect(await admin.call(importStudents, { file, query: {} })).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 1,
      problems: [],
      remarks: [],
    });

    const other = await addAcademy(server);
    await other.admin.call(importStudents, { file, query: {} });
    expect(await other.admin.call(listStudents)).toMatchObject([
      { ...child, rides: rides.map(({ routeId, ...ride }) => ride) },
    ]);
  },
);

test(
  'export then import changes nothing, whatever was typed in the app',
  { timeout: 120_000 },
  async () => {
    const word = fc.constantFrom(
      '1호차',
      '공원',
      '도보',
      '-',
      '상동',
      '14:35',
      '1',
      '도서관(월)',
      '김민준, 김서아',
      '퇴원',
      '합계',
    );
    const direction = fc.constantFrom(null, 'to_academy', 'from_academy');
    const ride = fc.record({
      stopName: fc.oneof(word, fc.constant('')),
      direction,
      weekdays: fc
        .constantFrom(undefined, [1, 3], [1, 2, 3, 4, 5, 6, 7])
        .map((days) => days && [...days]),
    });
    const child = fc.record({
      name: word,
      note: fc.oneof(word, fc.constant('')),
      rides: fc.array(ride, { maxLength: 3 }),
    });
    const routes = fc.array(fc.record({ name: word, direction }), { minLength: 3, maxLength: 3 });
    const children = fc.array(child, { minLength: 1, maxLength: 4 });

    const changesNothing = fc.property(
      routes,
      children,
      fc.constantFrom('ko', 'en'),
      async (routes, children, language) => {
        const { admin } = await addAcademy(server);
        const made = await Promise.all(routes.map((body) => admin.call(createRoute, { body })));
        for (const { rides, ...details } of children) {
          const guardians = [{ name: '보호자', phone: nextPhone() }];
          const placed = rides.map((it, index) => ({ ...it, routeId: made[index]!.id }));
          await admin.call(createStudent, { body: { ...details, guardians, rides: placed } });
        }
        const everything = async () => [
          await admin.call(listStudents),
          new Set(await admin.call(listRoutes)),
        ];
        const before = await everything();
        const file = await download(admin, exportStudents, { language });
        expect(await admin.call(importStudents, { file, query: { missing: 'end' } })).toMatchObject(
          {
            unchanged: children.length,
            problems: [],
            remarks: [],
          },
        );
        expect(await everything()).toEqual(before);
      },
    );
    await fc.assert(changesNothing, { numRuns: Number(process.env.IMPORTS ?? 8) });
  },
);

test.each(['ko', 'en'])(
  'every column of the %s template is recognised, and it holds no child',
  async (language) => {
    const { admin } = await addAcademy(server);
    const file = await download(admin, getRosterTemplate, { language });
    const { created, problems, columns } = await admin.call(importStudents, { file, query: {} });
    expect([created, problems]).toEqual([0, []]);
    expect(columns.filter(({ field }) => field !== 'ignore')).toHaveLength(17);
  },
);

test('trips and notices export for one academy, and the access log says so', async () => {
  const [academy, other] = await Promise.all([addAcademy(server), addAcademy(server)]);
  for (const [owner, name] of [
    [academy, '김민준'],
    [other, '남의 아이'],
  ] as const) {
    const van = await owner.addVan([{ name, guardians: [{ phone: '+821000001001' }] }]);
    await van.tap('boarding', van.students);
    await van.tap('arrival', van.students);
  }
  const span = { fromDay: '2027-03-07', toDay: '2027-03-09' };
  const taps = [
    { 학생: '김민준', 구분: '승차', 노선: '1호차' },
    { 학생: '김민준', 구분: '학원 도착' },
  ];

  expect(rowsOf(await download(academy.admin, exportTrips, span))).toMatchObject([
    [{ 시작: expect.stringMatching(/^2027-03-08 15:/), '동승 선생님': '정미경', '학생 수': 1 }],
    taps,
  ]);
  expect(rowsOf(await download(academy.admin, exportNotices, span))).toMatchObject([
    taps.map((tap) => ({ ...tap, '받는 번호': '010-0000-1001' })),
  ]);
  const logged = await server.db
    .selectFrom('auditEntry')
    .select('detail')
    .where('academyId', '=', academy.id)
    .where('action', '=', 'exported')
    .orderBy('id')
    .execute();
  expect(logged).toEqual([
    { detail: 'trips 2027-03-07 2027-03-09' },
    { detail: 'notices 2027-03-07 2027-03-09' },
  ]);
});
