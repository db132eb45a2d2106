import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getAcademy } from '@pickup/core/contract/academy';
import { getPlan } from '@pickup/core/contract/plan';
import { importStudents } from '@pickup/core/contract/roster-files';
import { listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { listStudents, updateStudent } from '@pickup/core/contract/students';
import { countActions } from './support/actions.ts';
import { printedBy } from './support/printing.ts';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/test.ts';

const fixture = (name: string) =>
  fileURLToPath(new URL(`../apps/server/test/timetables/${name}`, import.meta.url));

test('an empty academy gets to both vans’ printed sheets in at most 25 actions', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, chooseFile, field, open } = rosterPage(page);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin);
  const actions = await countActions(page);

  await open('학생');
  await button('명단 가져오기').click();
  await chooseFile(fixture('term.csv'));
  await field('수업 길이(분)').fill('55');
  await field('새 차량의 좌석 수').fill('14');
  await expect(page.getByText('수업 14:00~14:55, 15:20~16:15')).toBeVisible();
  await expect(page.getByRole('table', { name: '2호차' }).getByRole('rowheader')).toHaveCount(6);
  await button('140명 가져오기').click();
  await expect(page).toHaveURL(/students/);
  await open('주간 운행표');
  const paper = await printedBy(page, () => button('3월 8일 (월) 운행표 인쇄').click());

  expect(await actions()).toBeLessThanOrEqual(25);
  expect(paper).toMatch(/1호차 운행표.*오도윤.*2호차 운행표.*최서연/s);
  expect((await academy.admin.call(getAcademy)).vehicles).toMatchObject([
    { seats: 14 },
    { seats: 14 },
  ]);
});

test('a term’s estimated departures are confirmed in one press, and only as they were shown', async ({
  page,
  academy: { admin },
  signIn,
}) => {
  const { button } = rosterPage(page);
  await admin.call(importStudents, { file: readFileSync(fixture('term.csv')), query: {} });
  const estimated = async () => (await admin.call(listRoutes)).filter((it) => !it.departureStated);
  await signIn(page, admin, '/admin/routes');
  const banner = page.getByRole('status').filter({ hasText: '추정한 출발 시각 12개' });
  await expect(banner).toContainText(/1호차: (\d\d:\d\d, ){5}\d\d:\d\d/);
  await expectAccessible(page, 'estimated departures');

  // The first estimate changes while the press is on its way.
  const [first] = await estimated();
  await page.route(
    `**/routes/${first!.id}`,
    async (request) => {
      await admin.call(updateRoute, { params: first!, body: { departureTime: '09:00' } });
      await admin.call(updateRoute, { params: first!, body: { departureStated: false } });
      await request.continue();
    },
    { times: 1 },
  );
  await button('이 시각이 맞습니다').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(banner).toContainText('09:00');
  expect(await estimated()).toHaveLength(12);

  await button('이 시각이 맞습니다').click();
  await expect(page.getByText('출발 시각을 확인했습니다.')).toBeVisible();
  await expect(banner).toBeHidden();
  expect(await estimated()).toEqual([]);
});

test('a vacation is loaded for its dates in at most 8 actions', async ({
  page,
  academy,
  signIn,
}) => {
  const { admin } = academy;
  const { button, chooseFile, field, open, tick } = rosterPage(page);
  await admin.call(importStudents, {
    file: readFileSync(fixture('term.csv')),
    query: { seats: 15 },
  });
  await page.setViewportSize(DESKTOP);
  await signIn(page, admin);
  const actions = await countActions(page);

  await open('학생');
  await button('명단 가져오기').click();
  await chooseFile(fixture('vacation.csv'));
  await expect(button('날짜를 정해 주세요')).toBeDisabled();
  await field('첫날').fill('2027-07-26');
  await field('마지막 날').fill('2027-08-22');
  await tick('이 기간에는 10명을 차량에서 빼기');
  await expect(page.getByText(/^월\s104명/)).toBeVisible();
  await expect(
    page.getByRole('row').filter({ hasText: '좌석 부족' }).getByText('17').first(),
  ).toBeVisible();
  await expectAccessible(page, 'preview of a vacation');
  await button(/명 가져오기$/).click();
  await expect(page).toHaveURL(/students/);
  expect(await actions()).toBeLessThanOrEqual(8);

  const childrenOn = async (day: string) => {
    const { runs } = await admin.call(getPlan, { query: { day } });
    return new Set(runs.flatMap(({ riders }) => riders.map(({ studentId }) => studentId))).size;
  };
  expect(await Promise.all(['2027-07-19', '2027-07-26', '2027-08-23'].map(childrenOn))).toEqual([
    108, 104, 108,
  ]);
});

test('on a phone, a director answers, skips a row, settles a conflict and undoes it', async ({
  page,
  academy,
  signIn,
}) => {
  const { admin } = academy;
  const { button, chooseFile, open, pick, tick } = rosterPage(page);
  const stops = async () => (await admin.call(listStudents)).map(({ rides }) => rides[0]!.stopName);
  await signIn(page, admin, '/admin/import');
  await chooseFile(fixture('sheet-per-van.xlsx'));
  await button('보호자 번호가 맞습니다').click();
  await button('4명 가져오기').click();
  await button('명단 가져오기').click();

  const [child] = await admin.call(listStudents);
  const rides = child!.rides.map((ride) => ({ ...ride, stopName: '도서관' }));
  await admin.call(updateStudent, { params: child!, body: { ...child!, rides } });
  const before = await stops();

  const pasted = '이름\t장소\n노하람\t놀이터\n문서하\t놀이터';
  await page.getByRole('textbox').fill(pasted);
  await open('학생');
  await button('명단 가져오기').click();
  await expect(page.getByRole('textbox')).toHaveValue(pasted);
  const asked = page
    .waitForEvent('dialog')
    .then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');

  await button('미리 보기').click();
  await pick(/^앱대로: .*도서관/);
  await expect(button('1명 가져오기')).toBeEnabled();
  await pick(/^파일대로: .*놀이터/);
  await expect(button('2명 가져오기')).toBeEnabled();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText(/3행\s+문서하/)).toBeVisible();
  await tick('건너뛰기');
  await expect(button('1명 가져오기')).toBeEnabled();
  await button('1명 가져오기').click();
  await button('명단 가져오기').click();
  expect(await stops()).toEqual(before.with(0, '놀이터'));

  await button('되돌리기').click();
  await page.getByRole('dialog').getByRole('button', { name: '되돌리기' }).click();
  await expect(page.getByText('가져오기를 되돌렸습니다')).toBeVisible();
  expect(await stops()).toEqual(before);
});
