import { getAcademy, updateAcademy } from '@pickup/core/contract/academy';
import { listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { listStops } from '@pickup/core/contract/stops';
import { MINUTE } from '@pickup/core/seoul-time';
import type { Page } from '@playwright/test';
import { comingIn } from '../apps/server/test/loops.ts';
import {
  addPlannedAcademy,
  AFTER_VACATION,
  FRIDAY,
  NEXT_MONDAY,
  TODAY,
  VACATION,
} from '../apps/server/test/planning.ts';
import { countActions } from './support/actions.ts';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/test.ts';

test.use({ viewport: DESKTOP });

const handleOf = (page: Page, stop: string) => page.getByRole('slider', { name: `순서: ${stop}` });

test('a sick chaperone’s whole day is covered in four actions, and the substitute sees it coming', async ({
  page,
  server,
  signIn,
  openDevice,
  clock,
}) => {
  const { admin, addStaff } = await addPlannedAcademy(server);
  const phone = await openDevice({ viewport: PHONE });
  await signIn(phone, await addStaff({ name: '오수진' }));
  await signIn(page, admin);
  const office = rosterPage(page);

  const actions = await countActions(page);
  await office.open('직원');
  await office.button('하루 대체: 정미경').click();
  await office.pick('내일');
  await office.save('맡기기: 오수진');
  expect(await actions()).toBe(4);
  await expect(office.button('대체 취소: 3월 9일 (화) 오수진')).toBeVisible();

  await clock.advance(MINUTE);
  await expect(phone.getByRole('heading', { name: '3월 9일 (화) 대체 운행' })).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText(['14:00등원', '16:00하원']);
  await clock.set('2027-03-09T13:00:00+09:00');
  await expect(phone.getByTestId('run-등원')).toBeVisible();
  await expect(phone.getByTestId('run-하원')).toBeVisible();
});

test('a vacation is copied early and retimed, and later edits reach it or are shown', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, planOn } = await addPlannedAcademy(server);
  const office = rosterPage(page);
  await signIn(page, admin, '/admin/timetables');

  await office.button('시간표 추가').click();
  await office.field('시간표 이름').fill('봄방학');
  await office.pick('방학·특강');
  await office.field('첫날').fill(VACATION.fromDay);
  await office.field('마지막 날').fill(FRIDAY);
  await office.button('저장').click();
  await expect(page.getByText('마지막 날이 첫날보다 빠릅니다.')).toBeVisible();
  await office.field('마지막 날').fill(VACATION.toDay);
  await office.save();

  await expect(page.getByRole('radio', { name: /봄방학/ })).toBeChecked();
  await office.tick('2개 모두 선택');
  await office.button('함께 수정').click();
  await office.field('첫 출발 시각').fill('900');
  await office.save();
  expect(await planOn(VACATION.toDay)).toEqual(['민준 푸른초 09:10', '민준 공원 11:10']);

  await office.pick('지금 · 기본 시간표');
  await expect(page.getByText('16:00')).toBeVisible();
  await page.getByRole('searchbox').fill('ㄱㅇ');
  await expect(office.button('등원')).toBeHidden();
  await office.button('하원').click();
  await office.pick('다음 월요일부터');
  await office.field('출발 시각').fill('1630');
  await office.save();
  expect(await planOn(FRIDAY)).toContain('민준 공원 16:10');
  expect(await planOn(NEXT_MONDAY)).toContain('민준 공원 16:40');
  expect(await planOn(AFTER_VACATION)).toContain('민준 공원 16:40');

  await office.open('오늘');
  await office.button('확인하기').click();
  await page.getByRole('button', { name: /^하원.*3월 22일.*봄방학/ }).click();
  await expect(page.getByText('11:00')).toBeVisible();

  await office.open('시간표');
  await expect(page.getByRole('listitem')).toHaveCount(4);
  await expectAccessible(page);
  await office.button('수정: 3월 22일 (월)부터').click();
  await office.button('시간표 삭제').click();
  await page
    .getByRole('dialog', { name: /시간표 삭제/ })
    .getByRole('button', { name: '시간표 삭제' })
    .click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  expect(await planOn(VACATION.toDay)).toContain('민준 공원 16:40');
});

test('visits move by dragging, by keys and by buttons, and a stop is pinned and renamed', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, call, brings, routesOn } = await addPlannedAcademy(server);
  await call(updateRoute, { params: brings, body: { stops: ['푸른초', '공원', '역', '도서관'] } });
  const office = rosterPage(page);
  await signIn(page, admin, '/admin/routes');

  await office.button('등원').click();
  await handleOf(page, '도서관').scrollIntoViewIfNeeded();
  await handleOf(page, '푸른초').dragTo(handleOf(page, '역'));
  await handleOf(page, '도서관').press('ArrowUp');
  await page.keyboard.press('ArrowUp');
  await handleOf(page, '공원').click();
  await office.button('뒤로: 공원').click();
  await office.field('시각: 1번째 장소').fill('1425');
  await office.button('시각을 순서대로 놓기').click();
  await expectAccessible(page);
  await office.save();
  expect((await routesOn(TODAY))[0]).toMatchObject({
    stops: ['도서관', '공원', '역', '푸른초'],
    visits: ['14:10', null, null, '14:25'].map((plannedTime) => ({ plannedTime })),
  });

  await office.button('등원 더 보기').click();
  await office.button('장소와 지도').click();
  await office.button(/^2\. 공원/).click();
  await page.getByRole('region', { name: '지도' }).click();
  await expect(office.field('위도, 경도')).toHaveValue(/^37\.5\d+, 126\.9\d+$/);
  await office.field('장소 이름').fill('햇살공원');
  await office.save();
  await expect(page.locator('.pin')).toHaveText('2');
  expect((await routesOn(TODAY))[1]!.stops).toEqual(['햇살공원']);
  expect((await call(listStops)).filter(({ pin }) => pin)).toMatchObject([{ name: '햇살공원' }]);
});

test('an estimated departure is marked until it is confirmed, and routes are deleted together from Monday', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, call, takesHome, routesOn } = await addPlannedAcademy(server);
  await call(updateRoute, { params: takesHome, body: { departureStated: false } });
  const office = rosterPage(page);
  await signIn(page, admin, '/home');
  await expect(page.getByTestId('run-하원')).toContainText('16:00?');

  await page.goto('/admin/routes');
  await expect(page.getByText('16:00?')).toBeVisible();
  await office.button('하원').click();
  await office.tick('추정한 출발 시각이 맞습니다');
  await office.save();
  await expect(page.getByText('16:00', { exact: true })).toBeVisible();

  await office.tick('2개 모두 선택');
  await office.button('삭제').click();
  await office.pick('다음 월요일부터');
  await office.save('노선 삭제');
  await expect(page.getByText('저장했습니다. 3월 15일 (월)부터 바뀝니다.')).toBeVisible();
  await expect(office.button('함께 수정')).toBeHidden();
  expect(await routesOn(FRIDAY)).toHaveLength(2);
  expect(await routesOn(NEXT_MONDAY)).toEqual([]);
});

test('the order and times that three runs show are offered, and old riders are confirmed in one press', async ({
  page,
  academy,
  clock,
  signIn,
}) => {
  const children = [comingIn('민준', '공원'), comingIn('서연', '푸른초')];
  const { students, tap } = await academy.addVan(children, {
    departureTime: '15:00',
    ridersConfirmed: false,
  });
  for (const day of ['09', '10', '11']) {
    await clock.set(`2027-03-${day}T15:05:10+09:00`);
    await tap('boarding', [students[1]]);
    await clock.set(`2027-03-${day}T15:12:10+09:00`);
    await tap('boarding', [students[0]]);
    await tap('arrival', students);
  }
  const office = rosterPage(page);
  await signIn(page, academy.admin, '/admin/routes');

  await office.button('모두 맞습니다').click();
  await expect(page.getByText('명단 미확인')).toBeHidden();
  await office.button('1호차').click();
  await office.button('이 순서로 바꾸기').click();
  await office.button('이 시각으로 바꾸기').click();
  await office.save();
  const visits = [
    { stopName: '푸른초', plannedTime: '15:05', orderStated: true },
    { stopName: '공원', plannedTime: '15:12', orderStated: true },
  ];
  expect(await academy.admin.call(listRoutes)).toMatchObject([{ ridersConfirmed: true, visits }]);
});

test('the academy closes on the public holidays that stay ticked', async ({
  page,
  academy,
  signIn,
}) => {
  await academy.admin.call(updateAcademy, { body: { phone: '020001234' } });
  const office = rosterPage(page);
  await signIn(page, academy.admin, '/admin/academy');
  await expect(page.getByText('02-000-1234')).toBeVisible();

  await office.button('공휴일에 쉬기').click();
  await office.tick(/어린이날/);
  await office.button(/일 휴원$/).click();
  await expect(page.getByText('휴원일이 아닌 공휴일: 5월 5일 (수) 어린이날')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { closureDays } = await academy.admin.call(getAcademy);
  expect(closureDays.slice(0, 3)).toEqual(['2027-05-01', '2027-05-03', '2027-05-13']);
});
