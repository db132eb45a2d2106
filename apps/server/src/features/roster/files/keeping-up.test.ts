import { getAcademy, updateVehicle } from '@pickup/core/contract/academy';
import { listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { afterAll, expect, test } from 'vitest';
import { addImporter, causes, sample } from '../../../../test/importer.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

test.each(['rosters/clean.csv', 'timetables/term.csv', 'timetables/weekday-ticks.xlsx'])(
  'a child, van, route and stop that were renamed in the app are still those of %s',
  async (path) => {
    const { admin, send, edit, roster } = await addImporter(server);
    await send(sample(path));
    const [route] = await admin.call(listRoutes);
    const [vehicle] = (await admin.call(getAcademy)).vehicles;
    const renamedStops = [{ from: route!.stops[0]!, to: '새 정류장' }];
    await admin.call(updateRoute, {
      params: route!,
      body: { name: '첫차', departureTime: '14:20', renamedStops },
    });
    await admin.call(updateVehicle, { params: vehicle!, body: { name: '노란차' } });
    await edit((await roster()).at(-1)!.split(' ')[0]!, () => ({ name: '고친 이름' }));

    const before = [await roster(), await admin.call(listRoutes)];
    expect(await send(sample(path))).toMatchObject({
      created: 0,
      updated: 0,
      problems: [],
      conflicts: [],
      missing: [],
    });
    expect([await roster(), await admin.call(listRoutes)]).toEqual(before);
    expect(before[1]).toContainEqual(
      expect.objectContaining({ name: '첫차', departureStated: true }),
    );
  },
);

test('a new child joins the renamed route at the renamed stop', async () => {
  const { admin, send, roster } = await addImporter(server);
  const sheet = (child: string) =>
    `이름,보호자 연락처,노선,정류장\n${child},010-0000-1001,1호차,공원`;
  await send(sheet('가'));
  const [route] = await admin.call(listRoutes);
  await admin.call(updateRoute, {
    params: route!,
    body: { name: '첫차', renamedStops: [{ from: '공원', to: '공원 앞' }] },
  });
  await send(sheet('나'));
  expect(await roster()).toContain('나 | 보호자 1001 | 첫차/공원 앞/매일');
});

test('another stop chosen in the app is kept and shown, until the file is given the word', async () => {
  const { send, edit, roster, runsOn } = await addImporter(server);
  const sheet = (days: string) =>
    `이름,보호자 연락처,노선,정류장,요일\n가,010-0000-1001,1호차,공원,${days}`;
  await send(sheet('월'));
  await edit('가', ({ rides }) => ({ rides: [{ ...rides[0], stopName: '도서관' }] }));

  expect(await send(sheet('월'))).toMatchObject({
    unchanged: 1,
    conflicts: [{ row: 2, holds: 'app', file: { rides: [{ stopName: '공원' }] } }],
  });
  await send(sheet('월화'));
  expect(await roster()).toEqual(['가 | 보호자 1001 | 1호차/도서관/월화']);
  await send(sheet('수'), { fromDay: '2027-09-01' });
  expect(await runsOn('2027-09-01')).toMatchObject([{ riders: [{ stopName: '도서관' }] }]);

  await send(sheet('월화'), { answers: '2:file' });
  expect(await roster()).toEqual(['가 | 보호자 1001 | 1호차/공원/월화']);
  expect(await send(sheet('월화'))).toMatchObject({ conflicts: [] });
});

test('a changed phone replaces the old one, which no older file or undo brings back', async () => {
  const { send, undo, student, roster } = await addImporter(server);
  const sheet = (phone: string) => `이름,보호자 연락처,링크 동의\n가,010-0000-${phone},동의`;
  await send(sheet('1001'));
  const replacing = await send(sheet('2002'), { answers: `2:${(await student('가')).id}` });
  await send(sheet('2002'));
  expect(await roster()).toEqual(['가 | 보호자 2002']);

  await undo(replacing);
  expect(causes((await send(sheet('1001'))).remarks)).toEqual(['2 guardian_removed']);
  expect(await roster()).toEqual(['가 | 보호자 2002']);
});

test('a guardian added in the app stays, and a child marked as gone loses their rides', async () => {
  const { send, edit, roster } = await addImporter(server);
  const sheet = '이름,모 연락처,보호자2 연락처,노선,상태\n가,010-0000-1001,,1호차,';
  await send(sheet);
  await edit('가', ({ guardians }) => ({
    guardians: [...guardians, { name: '이모', phone: '010-0000-1002' }],
  }));
  expect(await send(`${sheet}재원`)).toMatchObject({ unchanged: 1 });
  await send(`${sheet}휴원`);
  expect(await roster()).toEqual(['가 | 어머니 1001 | 이모 1002']);
  await send(`${sheet}재원`);
  expect(await roster()).toEqual(['가 | 어머니 1001 | 이모 1002 | 1호차//매일']);
});

test('an import reaches the timetables to come, and keeps a change that is planned for later', async () => {
  const { send, edit, runsOn } = await addImporter(server);
  const sheet = (...rows: string[]) =>
    ['보호자 연락처,이름,노선,정류장,요일', ...rows].join('\n010-0000-1001,');
  const stopsOn = async (day: string) =>
    (await runsOn(day)).flatMap(({ riders }) => riders.map((it) => it.stopName)).sort();
  await send(sheet('가,1호차,공원,월'));
  await send(sheet('가,1호차,공원,월'), { fromDay: '2027-09-06' });
  await edit('가', ({ rides }) => ({
    fromDay: '2027-03-15',
    rides: [{ ...rides[0], stopName: '도서관' }],
  }));

  await send(sheet('가,1호차,공원,월화', '나,1호차,학교,월'));
  expect(await stopsOn('2027-03-08')).toEqual(['공원', '학교']);
  expect(await stopsOn('2027-03-15')).toEqual(['도서관', '학교']);
  expect(await stopsOn('2027-09-06')).toEqual(['도서관', '학교']);
});
