import { utils, write, type BookType } from '@e965/xlsx';
import { createRoute, listRoutes } from '@pickup/core/contract/routes';
import { FILE_LIMITS, MEGABYTE } from '@pickup/core/contract/spreadsheet';
import {
  deleteStudent,
  listStudents,
  setLinkConsent,
  updateStudent,
} from '@pickup/core/contract/students';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addImporter, causes, sample } from '../../../../test/importer.ts';
import { startTestServer, type TestServer } from '../../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const fixture = (name: string) => sample(`rosters/${name}`);

function workbook(sheets: Record<string, unknown[][]>, bookType: BookType = 'xlsx'): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType });
}

const director = () => addImporter(server);

const CLEAN = [
  '김민준 초3 | 박지영 1001 | 1호차/푸른초 정문/매일',
  '김민준 초5 | 최은주 1003 | 2호차/중앙공원/매일',
  '김서아 초1 | 박지영 1001 | 1호차/푸른초 정문/매일',
  '박똠 7세 | 박성민 1004 | 2호차/중앙공원/매일',
  '이서연 3-1 | 이정호 1002 | 1호차/한솔아파트, 후문/매일',
];

describe('files as people save them', () => {
  test.each([
    'clean.csv',
    'cp949-two-phones.csv',
    'unicode-text.txt',
    'typed-on-a-mac.csv',
    'title-merged-numbers.xlsx',
    'excel-97.xls',
    'really-html.xls',
  ])('%s gives five students on two routes, once', async (name) => {
    const { admin, send, roster } = await director();
    expect(await send(fixture(name))).toMatchObject({ created: 5, updated: 0, problems: [] });
    expect(await send(fixture(name))).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
    expect(await roster()).toEqual(CLEAN);
    expect(await admin.call(listRoutes)).toMatchObject([
      { name: '1호차', stops: ['푸른초 정문', '한솔아파트, 후문'] },
      { name: '2호차', stops: ['중앙공원'] },
    ]);
  });

  test.each(['xlsx', 'xlsb', 'biff8', 'ods', 'xlml', 'html'] as const)(
    '%s keeps text as text',
    async (type) => {
      const { send, roster } = await director();
      // HTML keeps only what a cell shows, and twelve digits show as 8.21E+11.
      const phone = type === 'html' ? 1000001001 : 821000001001;
      const rows = [
        ['이름', '학년', '보호자 연락처'],
        ['=1+1', '3-1', phone],
        ['<b>똠', 3, '010-0000-1002'],
      ];
      await send(workbook({ 명단: rows }, type));
      expect(await roster()).toEqual(['<b>똠 3 | 보호자 1002', '=1+1 3-1 | 보호자 1001']);
    },
  );

  test.each([
    ['cp949', 'name,parent phone'],
    ['utf-16be', '\ufeff이름,보호자 연락처'],
    ['utf-8', '<2027 차량 명단>\n이름,보호자 연락처'],
    ['utf-8', 'TABLE 1\n이름,보호자 연락처'],
    ['utf-8', 'sep=,\n이름,보호자 연락처'],
    ['utf-8', '"이름, 필수",보호자 연락처'],
  ])('%s text that begins %j is read as typed', async (encoding, top) => {
    const { send, roster } = await director();
    await send(encode(`${top}\n김민준,010-0000-1001`, encoding));
    expect(await roster()).toEqual(['김민준 | 보호자 1001']);
  });

  test('good rows import, and each bad one is named with its cause', async () => {
    const { send, roster } = await director();
    const { problems } = await send(fixture('bad-rows.csv'));
    expect(causes(problems)).toEqual(['3 phone_rounded', '4 no_name', '5 phone_too_short']);
    expect(problems[0]!.message).toContain('8.21E+11');
    expect(await roster()).toEqual([CLEAN[0]]);
  });

  test('a bare 연락처 waits until the administrator says whose it is', async () => {
    const { send, roster } = await director();
    expect(causes((await send(fixture('whose-phone.csv'))).problems)).toEqual(['1 whose_phone']);
    expect(await roster()).toEqual([]);
    const answered = await send(fixture('whose-phone.csv'), { columns: 'name,guardianPhone' });
    expect(answered).toMatchObject({ created: 5, problems: [] });
  });

  test('cells pasted without their header keep their first row', async () => {
    const { send, roster } = await director();
    const cells = '김민준\t엄마\t010-0000-1001\n김서아\t엄마\t\n';
    expect(causes((await send(cells)).problems)).toEqual(['1 no_name_column', '1 no_phone_column']);
    const { problems } = await send(cells, { columns: 'name,guardianName,guardianPhone' });
    expect(causes(problems)).toEqual(['2 no_phone']);
    expect(await roster()).toEqual(['김민준 | 엄마 1001']);
  });

  test('a header of two rows, both parents, both directions, a repeated header and a total', async () => {
    const { admin, send, roster } = await director();
    const header = '번호,성명,어머니,,아버지,등원,,하원,,요일,위치 링크 동의';
    const { problems } = await send(
      [
        '3월 차량 명단',
        header,
        ',,성함,연락처,연락처,차량,장소,차량,장소,,',
        '1,김민준,박지영,010-0000-1001,010-0000-1002,1호차,푸른초,1호차,한솔아파트,월수금,동의',
        header,
        '2,이서연,,,010-0000-1003,도보,,2호차,중앙공원,월~금,',
        '3,,,,,,,,,,',
        '합계,2명',
      ].join('\r\n'),
    );
    expect(problems).toEqual([]);
    expect(await roster()).toEqual([
      '김민준 | 박지영 1001 link | 아버지 1002 link | 1호차 등원/푸른초/월수금 | 1호차 하원/한솔아파트/월수금',
      '이서연 | 아버지 1003 | 2호차/중앙공원/월~금',
    ]);
    const directions = (await admin.call(listRoutes)).map(({ direction }) => direction);
    expect(directions).toEqual(['to_academy', 'from_academy', 'from_academy']);
  });

  test('a second roster in the workbook is named, and can be chosen', async () => {
    const { send, roster } = await director();
    const header = ['이름', '학부모 연락처'];
    const file = workbook({
      안내: [['3월']],
      가: [header, ['김민준', '01000001001']],
      나: [header, ['이서연', '01000001002']],
    });
    expect(await send(file)).toMatchObject({
      sheet: 1,
      problems: [{ code: 'other_sheet', value: '나' }],
    });
    expect(await send(file, { sheet: 2 })).toMatchObject({ created: 1, problems: [] });
    expect(await roster()).toHaveLength(2);
  });
});

describe('importing over a roster', () => {
  const HEADER = '이름,학년,노선,정류장,보호자,보호자 연락처\n';

  test('a preview shows every change and makes none', async () => {
    const { admin, send, roster } = await director();
    const { created, changes, newRoutes } = await send(fixture('clean.csv'), { preview: 'true' });
    expect([created, changes.length, newRoutes.length]).toEqual([5, 5, 2]);
    expect([await roster(), await admin.call(listRoutes)]).toEqual([[], []]);
  });

  test('it moves a listed child, and leaves alone what a row does not speak of', async () => {
    const { send, roster } = await director();
    await send(fixture('clean.csv'));
    const result = await send(
      `${HEADER}김민준,초4,1호차,도서관,,010-0000-1001 / 010-0000-2001\n김서아,,,,,010-0000-1001\n박똠,,3호차,,,010-0000-1004`,
    );
    expect(result).toMatchObject({ created: 0, updated: 2, unchanged: 1, problems: [] });
    expect(await roster()).toEqual(
      CLEAN.with(0, '김민준 초4 | 박지영 1001 | 보호자 2001 | 1호차/도서관/매일').with(
        3,
        '박똠 7세 | 박성민 1004 | 3호차/중앙공원/매일',
      ),
    );
  });

  test('it brings back no student, guardian or consent that a person removed', async () => {
    const { admin, send, roster } = await director();
    const file =
      '이름,보호자 연락처,링크 동의\n가,010-0000-1001,O\n나,010-0000-1002,\n다,010-0000-1003,O';
    await send(file);
    const [deleted, renumbered, withdrawn] = await admin.call(listStudents);
    await admin.call(deleteStudent, { params: deleted! });
    await admin.call(updateStudent, {
      params: renumbered!,
      body: { name: '나', guardians: [{ name: '새 번호', phone: '010-0000-2002' }] },
    });
    await admin.call(setLinkConsent, {
      body: { guardianIds: [withdrawn!.guardians[0]!.id], granted: false },
    });

    const { problems, remarks } = await send(file);
    expect(causes([...problems, ...remarks])).toEqual([
      '2 student_deleted',
      '3 guardian_removed',
      '4 consent_kept',
    ]);
    expect(await roster()).toEqual(['나 | 새 번호 2002', '다 | 보호자 1003']);
  });

  test('a known name and route with an unknown phone waits for the administrator’s word', async () => {
    const { send, roster } = await director();
    await send(fixture('clean.csv'));
    const file = `${HEADER}김서아,,1호차,,아빠,010-0000-3001\n박똠,초2,2호차,,엄마,010-0000-3002`;
    const { problems, questions } = await send(file);
    expect(causes(problems)).toEqual(['2 same_name', '3 same_name']);
    expect(await roster()).toEqual(CLEAN);

    const answers = `2:${questions[0]!.namesakes[0]!.id},3:new`;
    expect(await send(file, { answers })).toMatchObject({ created: 1, updated: 1, problems: [] });
    expect(await roster()).toContain('김서아 초1 | 아빠 3001 | 1호차/푸른초 정문/매일');
    expect(await send(file)).toMatchObject({ unchanged: 2, problems: [] });
  });

  test('it does not guess between routes of one name', async () => {
    const { admin, send } = await director();
    for (const departureTime of ['14:00', '16:00'])
      await admin.call(createRoute, { body: { name: '1호차', departureTime } });
    const { created, problems } = await send(fixture('clean.csv'));
    expect([created, causes(problems)[0]]).toEqual([2, '2 ambiguous_route']);
  });

  test('simultaneous imports of one file add each child once', async () => {
    const { send, roster } = await director();
    await Promise.all(Array.from({ length: 6 }, () => send(fixture('clean.csv'))));
    expect(await roster()).toEqual(CLEAN);
  });
});

test.each([
  ['nothing', () => '', 'file_empty'],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'file_unreadable'],
  [
    'half a workbook',
    () => fixture('title-merged-numbers.xlsx').subarray(0, 4000),
    'file_unreadable',
  ],
  ['too many rows', () => '가,1\n'.repeat(FILE_LIMITS.rows + 1), 'too_many_rows'],
  ['too many columns', () => '가,'.repeat(FILE_LIMITS.columns + 1), 'too_many_rows'],
  [
    'too much once unpacked',
    () =>
      zipSync(
        { 'sheet.xml': new Uint8Array(FILE_LIMITS.unpackedMegabytes * MEGABYTE + 1) },
        { level: 1 },
      ),
    'file_too_large',
  ],
])('%s is refused with its cause', async (_, file, code) => {
  const { send } = await director();
  await expect(send(file())).rejects.toMatchObject({ code });
});
