import { listExceptions } from '@pickup/core/contract/exceptions';
import { getPlan } from '@pickup/core/contract/plan';
import { listRoutes } from '@pickup/core/contract/routes';
import type { TestAcademy } from '../apps/server/test/academy.ts';
import { addClasses } from '../apps/server/test/classes.ts';
import { countActions } from './support/actions.ts';
import { printedBy } from './support/printing.ts';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/test.ts';

async function ridesOf({ admin }: TestAcademy, child: { id: string }, day: string) {
  const routes = await admin.call(listRoutes);
  const { runs } = await admin.call(getPlan, { query: { day } });
  return runs.flatMap(({ routeId, riders }) =>
    riders
      .filter(({ studentId }) => studentId === child.id)
      .map(({ stopName }) => `${routes.find(({ id }) => id === routeId)!.name} ${stopName}`),
  );
}

test('a child moves to another class for a day, both rides, in at most 4 actions', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, field } = rosterPage(page);
  const { enrol } = await (await addClasses(academy)).addVan();
  const child = await enrol('김민준', 0);
  await enrol('문서하', 0);
  await signIn(page, academy.admin);

  const actions = await countActions(page);
  await page.getByRole('searchbox').fill('ㄱㅁㅈ');
  await button('다른 수업').click();
  await field('날짜').fill('2027-03-10');
  await button('옮기기: 3부').click();
  await expect(page.getByText('3월 10일 (수) 3부 수업으로 옮겼습니다')).toBeVisible();

  expect(await actions()).toBe(4);
  expect(await ridesOf(academy, child, '2027-03-10')).toEqual([
    '1호차 3회 푸른초',
    '1호차 4회 도서관',
  ]);
  expect(await ridesOf(academy, child, '2027-03-12')).toEqual([
    '1호차 1회 푸른초',
    '1호차 2회 도서관',
  ]);
});

test('choosing another van for the pick-up leaves the ride home alone', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, save, select } = rosterPage(page);
  const { addVan } = await addClasses(academy, 1);
  const child = await (await addVan('1호차')).enrol('김민준', 0);
  await addVan('2호차');
  await signIn(page, academy.admin, '/admin/students');
  await button(/^김민준/).click();
  await button('다른 차·장소').click();
  await select('이날 탈 노선', '2호차 1회');
  await save();
  expect(await ridesOf(academy, child, '2027-03-08')).toEqual([
    '2호차 1회 푸른초',
    '1호차 2회 도서관',
  ]);
});

test('a director sees that a van is too full, moves children from next Monday, and prints', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, open, pick, save, select, tick } = rosterPage(page);
  const { addVan } = await addClasses(academy, 1);
  const { enrol } = await addVan('1호차', 2);
  await addVan('2호차');
  const child = await enrol('김민준', 0);
  await enrol('문서하', 0);
  await enrol('한도윤', 0, [1]);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin);

  await open('주간 운행표');
  await expect(page.getByRole('alert')).toContainText('1호차: 좌석이 모자랍니다 (월 · 1호차 1회)');
  await expectAccessible(page, 'week with warnings');
  await button(/^15:35.*좌석 부족/).click();
  await tick('김민준');
  await button('노선 옮기기').click();
  await select('옮길 노선', '2호차 1회');
  await pick('다음 월요일부터');
  await save();

  await button(/^문서하/).click();
  await button('학생 정보 수정').click();
  await select('노선', '2호차 2회');
  await pick('다음 월요일부터');
  await save();
  await button('바뀐 뒤 보기').click();
  await expect(page.getByRole('rowheader').last()).toHaveText('하원 · 도서관 · 2호차 2회');
  await button('닫기').click();

  await open('주간 운행표');
  await expect(page.getByRole('alert')).toContainText('고칠 곳 2건');
  await button('다음 주').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await ridesOf(academy, child, '2027-03-15')).toEqual([
    '2호차 1회 푸른초',
    '1호차 2회 도서관',
  ]);
  const paper = await printedBy(page, () => button('3월 15일 (월) 운행표 인쇄').click());
  expect(paper).toMatch(/1호차 운행표.*한도윤.*2호차 운행표.*김민준.*문서하/s);
});

test('ticked students are marked absent or deleted together, and one is restored', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, save, tick } = rosterPage(page);
  const { enrol } = await (await addClasses(academy, 1)).addVan();
  const [first, second] = [await enrol('김민준', 0), await enrol('문서하', 0)];
  await enrol('한도윤', 0);
  await signIn(page, academy.admin, '/admin/students');

  await tick('김민준');
  await page.getByRole('searchbox').fill('서하');
  await tick('모두 선택 (1명)');
  await expectAccessible(page, 'ticked students');
  await button('결석').click();
  await save();
  const absent = (await academy.admin.call(listExceptions)).map(({ studentId }) => studentId);
  expect(absent.sort()).toEqual([first.id, second.id].sort());

  await page.getByRole('searchbox').fill('');
  await tick('모두 선택 (3명)');
  await button('삭제').click();
  await button('3명 삭제').click();
  await expect(page.getByText('아직 학생이 없습니다')).toBeVisible();
  await button('삭제한 학생').click();
  await button('복원: 문서하').click();
  await expect(page.getByText('노선과 함께 복원했습니다')).toBeVisible();
  expect(await ridesOf(academy, second, '2027-03-10')).toHaveLength(2);
  expect(await ridesOf(academy, first, '2027-03-10')).toEqual([]);
});
