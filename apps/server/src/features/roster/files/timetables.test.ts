import { getAcademy } from '@pickup/core/contract/academy';
import { listRoutes } from '@pickup/core/contract/routes';
import { listTimetables } from '@pickup/core/contract/timetables';
import { getWeek } from '@pickup/core/contract/week';
import { addDays } from '@pickup/core/seoul-time';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { addImporter, causes, sample } from '../../../../test/importer.ts';
import { startTestServer } from '../../../../test/server.ts';
import { writeWorkbook } from '../../../spreadsheet/write-workbook.ts';

const server = await startTestServer();
afterAll(server.close);

const fixture = (name: string) => sample(`timetables/${name}`);

type Importer = Awaited<ReturnType<typeof addImporter>>;

/** How many ride each way on each day from a Monday, and the most that one run collects. */
async function weekFrom({ runsOn }: Importer, monday: string) {
  const days = await Promise.all([0, 1, 2, 3, 4, 5, 6].map((n) => runsOn(addDays(monday, n))));
  const going = (runs: (typeof days)[number], way: string) =>
    runs.flatMap(({ riders }) => riders).filter(({ direction }) => direction === way).length;
  return {
    to: days.map((runs) => going(runs, 'to_academy')),
    from: days.map((runs) => going(runs, 'from_academy')),
    fullest: Math.max(...days.flat().map((run) => going([run], 'to_academy'))),
    runs: days[0]!.length,
  };
}

const TERM = [108, 122, 108, 122, 77, 0, 0];
const TERM_WEEK = { to: TERM, from: TERM, fullest: 14, runs: 12 };

test('term.csv gives five classes and each van’s loops, and marks what is a guess', async () => {
  const director = await addImporter(server);
  const { admin, send, student } = director;
  expect(await send(fixture('term.csv'))).toMatchObject({
    created: 140,
    problems: [],
    remarks: [],
    lacks: { classMinutes: 60, seats: 15 },
    timetable: { children: TERM },
  });
  expect(await weekFrom(director, '2027-03-08')).toEqual(TERM_WEEK);
  const { vans } = await admin.call(getWeek, { query: {} });
  const runs = vans.flatMap((van) => van.routes).flatMap((route) => route.runs);
  expect(Math.max(...runs.map(({ seatsUsed }) => seatsUsed))).toBe(14);
  expect((await student('정준우')).note).toBe('할머니께 직접 인계');

  const [timetable] = await admin.call(listTimetables);
  expect(timetable!.classes.map((it) => it.startTime)).toEqual([
    '14:00',
    '15:20',
    '16:40',
    '18:00',
    '19:20',
  ]);
  const routes = await admin.call(listRoutes);
  expect(
    routes.filter(({ name }) => name.startsWith('1')).map((it) => `${it.departureTime} ${it.name}`),
  ).toEqual([
    '13:30 1호차 14:00부 등원',
    '15:00 1호차 14:00부 하원·15:20부 등원',
    '16:20 1호차 15:20부 하원·16:40부 등원',
    '17:40 1호차 16:40부 하원·18:00부 등원',
    '19:00 1호차 18:00부 하원·19:20부 등원',
    '20:20 1호차 19:20부 하원',
  ]);
  expect(
    routes.filter(
      (it) =>
        it.departureStated || it.visits.some((visit) => visit.orderStated || visit.plannedTime),
    ),
  ).toEqual([]);
  expect((await admin.call(getAcademy)).vehicles).toMatchObject([{ seats: null }, { seats: null }]);
  expect(await send(fixture('term.csv'))).toMatchObject({
    unchanged: 140,
    timetable: { changed: false },
  });
});

test('a dated file that takes nobody leaves no timetable behind', async () => {
  const { admin, send } = await addImporter(server);
  const dates = { fromDay: '2027-07-26', toDay: '2027-08-22' };

  const { problems } = await send('이름,연락처\n노하람,모름', dates);

  expect(problems).toHaveLength(1);
  expect(await admin.call(listTimetables)).toHaveLength(1);
});

test('vacation.csv holds between its dates, and the term before and after', async () => {
  const director = await addImporter(server);
  const { admin, send, undo } = director;
  await send(fixture('term.csv'), { seats: 15 });
  const dates = { fromDay: '2027-07-26', toDay: '2027-08-22' };

  const preview = await send(fixture('vacation.csv'), { ...dates, preview: 'true' });
  expect([preview.created, preview.missing.length, preview.conflicts]).toEqual([6, 10, []]);
  expect(await admin.call(listTimetables)).toHaveLength(1);

  const kept = await send(fixture('vacation.csv'), dates);
  expect((await weekFrom(director, dates.fromDay)).to).toEqual(preview.timetable.children);
  const ended = await send(fixture('vacation.csv'), { ...dates, missing: 'end' });
  const days = [104, 118, 104, 118, 73, 0, 0];
  expect(await weekFrom(director, dates.fromDay)).toEqual({
    to: days,
    from: days,
    fullest: 17,
    runs: 14,
  });
  expect(ended.timetable.classes).toHaveLength(5);
  const { vans } = await admin.call(getWeek, { query: { day: dates.fromDay } });
  expect(ended.timetable.vans).toMatchObject(vans);
  expect(await weekFrom(director, '2027-07-19')).toEqual(TERM_WEEK);
  expect(await weekFrom(director, '2027-08-23')).toEqual(TERM_WEEK);

  await expect(undo(kept)).rejects.toMatchObject({ code: 'later_import' });
  await undo(ended);
  expect((await weekFrom(director, dates.fromDay)).to).toEqual(preview.timetable.children);
  await undo(kept);
  expect(await weekFrom(director, dates.fromDay)).toEqual(TERM_WEEK);
  expect(await admin.call(listTimetables)).toHaveLength(1);
  expect(await send(fixture('vacation.csv'), dates)).toMatchObject({ created: 6, problems: [] });
});

test.each([
  [
    'weekday-ticks.xlsx',
    [],
    [
      '문서하 | 보호자 1302 | 1호차 1부 등원/중앙공원/14:40/화목 | 1호차 1부 하원/중앙공원/17:20/화목',
      '배시온 | 보호자 1303 | 1호차 2부 등원/한솔아파트/16:50/월수 | 1호차 2부 하원/한솔아파트/19:30/월수',
      '한도윤 | 보호자 1301 | 1호차 1부 등원/푸른초 정문/14:35/월수금 | 1호차 1부 하원/푸른초 정문/17:15/월수금',
    ],
  ],
  [
    'weekdays-inside-cells.csv',
    [],
    [
      '노하람 | 보호자 1604',
      '문서하 | 보호자 1602 | 1호차 4부 등원/중앙공원/17:50/매일 | 1호차 4부 하원/중앙공원/19:10/매일',
      '배시온 | 보호자 1603 | 1호차 1부 등원/푸른초 정문/13:50/월수금 | 2호차 1부 등원/피아노학원/13:50/화목 | 1호차 1부 하원/호수마을/15:15/월~금',
      '한도윤 | 보호자 1601 | 1호차 1부 등원/푸른초 정문/13:50/매일 | 1호차 1부 하원/한솔아파트/15:10/매일',
    ],
  ],
  [
    'enrolment-status.xlsx',
    ['3 not_enrolled', '4 not_enrolled', '1 column_set_aside'],
    ['노하람 초5 | 노을진 1104', '한도윤 초3 | 오미래 1101'],
  ],
  [
    'phones-with-notes.csv',
    [
      '7 bad_phone',
      '2 phone_set_aside',
      '3 phone_set_aside',
      '4 bad_phone',
      '5 phone_set_aside',
      '6 bad_phone',
    ],
    [
      '노하람 | 어머니 1704 | 1호차//매일',
      '문서하 | 어머니 1702 | 1호차//매일',
      '배시온 | 어머니 1703 | 1호차//매일',
      '유지안 | 어머니 1705 | 1호차//매일',
      '한도윤 | 어머니 1701 | 1호차//매일',
    ],
  ],
])('%s needs no answers', async (name, told, expected) => {
  const { send, roster } = await addImporter(server);
  const { problems, remarks } = await send(fixture(name));
  expect(causes([...problems, ...remarks])).toEqual(told);
  expect(await roster()).toEqual(expected);
});

test('sheet-per-van.xlsx asks once whose phone it is, and the answer is remembered', async () => {
  const { admin, send, roster } = await addImporter(server);
  const file = fixture('sheet-per-van.xlsx');
  const { problems, columns } = await send(file);
  expect(causes(problems)).toEqual(['2 whose_phone', '2 whose_phone']);

  await send(file, {
    columns: columns.map((it) => (it.header === '전화' ? 'guardianPhone' : it.field)).join(),
  });
  expect(await roster()).toEqual([
    '노하람 | 보호자 1404 | 2호차 15:00부 등원/한솔아파트/14:35/화목 | 2호차 15:00부 하원/한솔아파트/17:15/화목',
    '문서하 | 보호자 1402 | 1호차 15:00부 등원/푸른초 정문/14:35/월수금 | 1호차 15:00부 하원/푸른초 정문/17:15/월수금',
    '배시온 | 보호자 1403 | 1호차 15:00부 등원/중앙공원/14:42/월수금 | 1호차 15:00부 하원/중앙공원/17:22/월수금',
    '한도윤 | 보호자 1401 | 1호차 15:00부 등원/푸른초 정문/14:35/월수금 | 1호차 15:00부 하원/푸른초 정문/17:15/월수금',
  ]);
  expect((await admin.call(getAcademy)).vehicles).toHaveLength(2);
  expect(await send(file)).toMatchObject({ unchanged: 4, problems: [] });
});

test.each([
  [
    'plain-no-phones.csv',
    ['1호차 하원/푸른초 정문/화목', '1호차 하원/중앙공원/월수', '1호차 하원/푸른초 정문/월수금'],
  ],
  [
    'run-sheet-no-phones.xlsx',
    [
      '1호차 16:10 하원/푸른초 정문/16:12/화목',
      '1호차 16:10 하원/중앙공원/16:18/월수',
      '1호차 16:10 하원/푸른초 정문/16:10/월수금',
    ],
  ],
])('%s gives known children their rides, and asks about a shared name', async (name, rides) => {
  const { send, roster } = await addImporter(server);
  expect(causes((await send(fixture(name))).problems)[0]).toMatch('no_phone_column');
  await send(fixture('known-children.csv'));
  expect(await send(fixture(name))).toMatchObject({ updated: 3, problems: [], remarks: [] });
  expect((await roster()).map((line) => line.split(' | ')[2])).toEqual(rides);

  await send('이름,보호자 연락처\n한도윤,010-0000-1509', { answers: '2:new' });
  const { problems, questions } = await send(fixture(name));
  expect(problems).toMatchObject([{ code: 'shared_name' }]);
  const answers = `${questions[0]!.row}:${questions[0]!.namesakes[1]!.id}`;
  expect(await send(fixture(name), { answers })).toMatchObject({ updated: 1, problems: [] });
});

test('a name that is struck out has left, and a hidden row is named', async () => {
  const rows = [
    ['이름', '보호자 연락처'],
    ...['가', '나', '다'].map((name) => [name, '010-0000-1001']),
  ];
  const parts = unzipSync(writeWorkbook([{ name: '명단', rows }]));
  const rewrite = (path: string, from: RegExp, to: string) => {
    parts[path] = strToU8(strFromU8(parts[path]!).replace(from, to));
  };
  rewrite('xl/styles.xml', /<\/fonts>/, '<font><strike/></font>$&');
  rewrite('xl/styles.xml', /<\/cellXfs>/, '<xf numFmtId="0" fontId="1"/>$&');
  rewrite('xl/worksheets/sheet1.xml', /r="A2" s="1"/, 'r="A2" s="2"');
  rewrite('xl/worksheets/sheet1.xml', /<row r="3"/, '$& hidden="1"');

  const { send } = await addImporter(server);
  const { created, problems } = await send(zipSync(parts));
  expect([created, ...causes(problems)]).toEqual([1, '2 not_enrolled', '3 hidden_row']);
});
