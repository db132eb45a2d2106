import { getAcademy } from '@pickup/core/contract/academy';
import { eraseStudentData } from '@pickup/core/contract/privacy';
import { listImports } from '@pickup/core/contract/roster-files';
import { listRoutes } from '@pickup/core/contract/routes';
import { listStudents, setLinkConsent } from '@pickup/core/contract/students';
import { listTimetables } from '@pickup/core/contract/timetables';
import { DAY } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { anySheet } from '../../../../../../packages/core/test/sheets.ts';
import { addImporter, causes } from '../../../../test/importer.ts';
import { startTestServer } from '../../../../test/server.ts';
import { forgetOldImports } from './forget.ts';

const server = await startTestServer();
afterAll(server.close);

test('import then undo restores the plan', { timeout: 120_000 }, async () => {
  const sheet = anySheet.map((text) => text.replaceAll('|', '\t'));
  const query = fc.record({
    missing: fc.constantFrom('keep', 'end'),
    fromDay: fc.constantFrom(undefined, undefined, '2027-03-09'),
  });
  const restores = fc.property(sheet, sheet, query, async (first, second, options) => {
    const { admin, send, undo, runsOn } = await addImporter(server);
    const sorted = (items: object[]) => items.map((it) => JSON.stringify(it)).sort();
    const everything = async () => ({
      runs: [...(await runsOn('2027-03-08')), ...(await runsOn('2027-03-09'))].map((run) => ({
        ...run,
        riders: sorted(run.riders),
      })),
      students: (await admin.call(listStudents)).map(({ id, grade, note, rides }) => [
        id,
        grade,
        note,
        sorted(rides),
      ]),
      routes: sorted(await admin.call(listRoutes)),
      timetables: await admin.call(listTimetables),
      vehicles: (await admin.call(getAcademy)).vehicles,
    });
    await send(first);
    const before = await everything();
    await undo(await send(second, options));
    expect(await everything()).toEqual(before);
  });
  await fc.assert(restores, { numRuns: Number(process.env.IMPORTS ?? 12) });
});

const HEADER = '이름,학년,노선,모 연락처,부 연락처,링크 동의\n';

test('an undo keeps later changes, and the same file can then be imported again', async () => {
  const { admin, send, undo, edit, student, roster } = await addImporter(server);
  await send(`${HEADER}가,초1,1호차,010-0000-1001,,`);
  const file = `${HEADER}가,초2,2호차,010-0000-1001,010-0000-1002,동의\n나,,2호차,010-0000-1003,,동의`;
  const mistake = await send(file);
  await send(file);
  await edit('가', () => ({ grade: '초3' }));
  await admin.call(setLinkConsent, {
    body: { guardianIds: [(await student('나')).guardians[0]!.id], granted: false },
  });

  await undo(mistake);
  await undo(mistake);
  expect(await roster()).toEqual(['가 초3 | 어머니 1001 | 1호차//매일']);
  expect(await admin.call(listImports)).toHaveLength(1);

  expect(causes((await send(file)).remarks)).toEqual(['2 app_change_replaced', '3 consent_kept']);
  expect(await roster()).toEqual([
    '가 초2 | 어머니 1001 link | 아버지 1002 link | 2호차//매일',
    '나 | 어머니 1003 | 2호차//매일',
  ]);
});

test('an import cannot be undone while a child whom it added is aboard', async () => {
  const { academy, send, undo, student, roster } = await addImporter(server);
  const van = await academy.addVan();
  const result = await send(`${HEADER}가,,1호차,010-0000-1001,,`);
  await van.tap('boarding', [await student('가')]);
  await expect(undo(result)).rejects.toMatchObject({ code: 'student_aboard' });
  expect(await roster()).toEqual(['가 | 어머니 1001 | 1호차//매일']);
});

test('what is kept of imports is erased with the child, and expires', async () => {
  const { academy, admin, send, undo, student } = await addImporter(server);
  const sheet = (note: string) =>
    `이름,보호자 연락처,메모\n김지움,010-0000-1001,비밀${note}\n이남음,010-0000-1002,${note}`;
  await send(sheet('하나'));
  const second = await send(sheet('둘'));
  const kept = async () => {
    const own = sql`academy_id = ${academy.id}`;
    const { rows } = await sql`
      select memory from import_memory where ${own}
      union all select change from import_change where ${own}`.execute(server.db);
    return JSON.stringify(rows);
  };
  const daysOn = (days: number) => new Date(server.clock.now().getTime() + days * DAY);

  expect(await kept()).toMatch(/김지움.*비밀/);
  await admin.call(eraseStudentData, { params: await student('김지움') });
  expect(await kept()).not.toMatch(/김지움|비밀/);
  await forgetOldImports(server.db, daysOn(31));
  await expect(undo(second)).rejects.toMatchObject({ code: 'not_found' });
  expect(await kept()).toContain('이남음');
  await forgetOldImports(server.db, daysOn(401));
  expect(await kept()).toBe('[]');
});
