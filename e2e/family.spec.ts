import { updateAcademy } from '@pickup/core/contract/academy';
import { putLinkSettings } from '@pickup/core/contract/guardian-link';
import { createSend } from '@pickup/core/contract/sends';
import { createStudent, listStudents } from '@pickup/core/contract/students';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Page, Response } from '@playwright/test';
import type { TestAcademy } from '../apps/server/test/academy.ts';
import { addClasses } from '../apps/server/test/classes.ts';
import type { TestServer } from '../apps/server/test/server.ts';
import { boardPage } from './support/board-page.ts';
import { DESKTOP, expect, expectAccessible, SMALL_PHONE, test } from './support/test.ts';

const MOTHER = '010-0000-7001';
const FATHER = '010-0000-7002';

/** A van leaves at 15:35, collects 김민준 at its first stop, and his sister at its third. */
async function addSiblings(academy: TestAcademy, linkConsent: boolean) {
  const { admin } = academy;
  await admin.call(updateAcademy, { body: { phone: '02-000-1234' } });
  await admin.call(putLinkSettings, { body: { approachMessages: true } });
  const { loops, enrol } = await (await addClasses(academy, 2)).addVan();
  await enrol('이서연', 0);
  for (const [name, stopName] of [
    ['김민준', '공원'],
    ['김서아', '도서관'],
  ] as const) {
    const guardians = [
      { name: '어머니', phone: MOTHER, linkConsent },
      { name: '아버지', phone: FATHER },
    ];
    const rides = (['to_academy', 'from_academy'] as const).map((direction, index) => ({
      routeId: loops[index]!.id,
      direction,
      stopName,
      weekdays: [1, 3, 5],
    }));
    await admin.call(createStudent, { body: { name, guardians, rides } });
  }
  return loops[0]!;
}

/** The link or code in the newest such message to the mother. */
async function received(server: TestServer, template: string, variable: string) {
  const newest = () =>
    server.sent.findLast((it) => it.template_code === template && it.recipient.endsWith('7001'));
  await expect.poll(newest).toBeDefined();
  return newest()!.variables[variable]!;
}

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const follow = (page: Page, name: string) => page.getByRole('link', { name }).click();

test('a guardian of two goes from the invitation to the van at the first stop', async ({
  page,
  server,
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const route = await addSiblings(academy, true);
  const office = await openDevice({ viewport: DESKTOP });
  const brother = page.getByRole('article').filter({ hasText: '김민준' });
  const sister = page.getByRole('article').filter({ hasText: '김서아' });
  const responses: Response[] = [];
  page.on('response', (response) => responses.push(response));

  await test.step('the director invites everyone, and the link signs in for good', async () => {
    await signIn(office, academy.admin, '/admin/families');
    await press(office, '모두 초대 (2명)');
    await press(office, '초대 보내기');
    const link = await received(server, 'family_invitation', 'link');
    await page.goto(link);
    await press(page, '시작하기');
    await expect(brother).toContainText('15:40');
    await expect(sister).toContainText('15:50');
    await expectAccessible(page);

    // As Safari does after a week without a visit.
    await page.evaluate(() => localStorage.clear());
    const again = await page.context().newPage();
    await again.goto(link);
    await expect(again.getByRole('article')).toHaveCount(2);
    await again.close();
  });

  await test.step('one ride is cancelled, and another stop asked for and accepted', async () => {
    await follow(page, '김서아 3월 8일(월) 변경');
    await page.getByRole('radio', { name: '하원' }).check();
    await page.getByLabel('학원에 남길 말').fill('제가 데리러 갑니다');
    await expectAccessible(page);
    await press(page, '학원에 알리기');
    await expect(page.getByRole('region', { name: '김서아' })).toContainText('안 타요');
    expect(await received(server, 'absence', 'days')).toBe('3월 8일(월) 하원');

    await follow(page, '일정');
    await follow(page, '김민준 3월 10일(수) 변경');
    await page.getByRole('radio', { name: '다른 장소' }).check();
    await page.getByLabel('타거나 내릴 장소').fill('도서관');
    await press(page, '요청 보내기');
    const wednesday = page.getByRole('region', { name: '3월 10일(수)' });
    await expect(wednesday).toContainText('학원 확인 중');

    await office.getByRole('button', { name: '김민준' }).first().click();
    await expect(office.getByRole('button', { name: '로그아웃시키기' })).toBeVisible();
    await office.getByRole('checkbox', { name: '하원 차량이 올 때' }).click();
    await expect(office.getByRole('checkbox', { name: '하원 차량이 올 때' })).toBeChecked();
    await office.goto('/admin/today');
    await press(office, '김민준 수락');
    await received(server, 'request_accepted', 'wish');
    await clock.advance(MINUTE);
    await expect(wednesday).toContainText(/15:50\s+등원\s+도서관/);
    await follow(page, '설정');
    await expect(page.getByRole('switch', { name: '하원 차량이 올 때' })).toBeChecked();
    await follow(page, '오늘');
  });

  const phone = await openDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 37.5, longitude: 127 },
  });
  const board = boardPage(phone);

  await test.step('the crew is prompted for 출발, and the van comes into sight', async () => {
    await office.close();
    await signIn(phone, academy.admin, `/board/${route.id}`);
    await expect(board.foot('출발')).toBeVisible();
    await expect(phone.getByText('출발 시각입니다')).toHaveCount(0);
    await clock.set('2027-03-08T15:35:00+09:00');
    await expect(phone.getByText('15:35 출발 시각입니다')).toBeVisible();
    await expect(page.locator('.van-marker')).toHaveCount(0);

    const uploaded = phone.waitForResponse('**/points');
    await board.foot('출발').click();
    await uploaded;
    await page.clock.fastForward(MINUTE);
    await expect(brother.locator('.van-marker')).toBeVisible();
    await expect(brother).toContainText('다음 정류장입니다');
    await expect(sister.locator('figure')).toHaveCount(0);
    await expect(page.locator('body')).not.toContainText(/이서연|푸른초/);

    const files = responses.filter((response) => !response.url().includes('/api/'));
    const sizes = await Promise.all(files.map((response) => response.request().sizes()));
    expect(sizes.reduce((sum, size) => sum + size.responseBodySize, 0)).toBeLessThan(100_000);
  });

  await test.step('it reaches the first stop', async () => {
    await clock.set('2027-03-08T15:40:00+09:00');
    await phone.context().setGeolocation({ latitude: 37.505, longitude: 127 });
    await board.tapBoarding('김민준');
    await expect(async () => {
      await page.clock.fastForward(10 * SECOND);
      await expect(sister).toContainText('2정거장 전', { timeout: SECOND });
    }).toPass({ timeout: 20 * SECOND });
    await expect(brother).toContainText('탑승 중');
    await expect(page.getByRole('region', { name: '김민준' })).toContainText(/15:4\d 승차/);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);
  });

  await test.step('at the academy he has arrived, and not just got off', async () => {
    const { id } = (await academy.admin.call(listStudents)).find((it) => it.name === '김민준')!;
    await academy.admin.call(createSend, {
      body: { localId: crypto.randomUUID(), routeId: route.id, studentIds: [id], type: 'arrival' },
    });
    await page.reload();
    const chip = page.getByRole('region', { name: '김민준' }).locator('.chip');
    await expect(chip).toHaveText('학원 도착');
    await follow(page, '일정');
    await expect(page.getByRole('region', { name: '3월 8일(월)' })).toContainText('학원 도착');
  });
});

test('with no consent recorded, a guardian proves their child, in their own language', async ({
  server,
  academy,
  openDevice,
}) => {
  await addSiblings(academy, false);
  const page = await openDevice({ locale: 'vi-VN', viewport: SMALL_PHONE });
  await page.goto('/family');
  await page.getByLabel('Số di động').fill(MOTHER);
  await press(page, 'Nhận mã xác minh');
  await page.getByLabel('Mã 6 chữ số').fill(await received(server, 'family_code', 'code'));
  await press(page, 'Bắt đầu');
  await page.getByLabel('Số của phụ huynh khác').fill('010-0000-7003');
  await press(page, 'Bắt đầu');
  await expect(page.getByRole('alert')).toContainText('khác với số đã đăng ký');
  await expectAccessible(page);
  await page.getByLabel('Số của phụ huynh khác').fill(FATHER);
  await press(page, 'Bắt đầu');
  await expect(page.getByRole('article')).toHaveCount(2);

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  for (const tab of ['Hôm nay', 'Lịch', 'Cài đặt']) {
    await follow(page, tab);
    await expect(page.getByRole('link', { name: tab })).toHaveAttribute('aria-current', 'page');
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SMALL_PHONE.width);
  }

  await page.getByRole('combobox').selectOption('中文');
  await page.reload();
  for (const child of ['김민준', '김서아']) {
    await page.getByText(`撤回同意 (${child})`).click();
    await press(page, '确认撤回');
  }
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('家庭页面');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['family.language']);
});

test('a corrected number is offered for the sibling, and the failed notice dials the new one', async ({
  page,
  server,
  academy,
  signIn,
}) => {
  const guardians = [{ name: '어머니', phone: '+821000007001' }];
  const van = await academy.addVan(['김민준', '김서아'].map((name) => ({ name, guardians })));
  await van.tap('boarding', van.students.slice(0, 1));
  const fail = server.db
    .updateTable('message')
    .set({ state: 'failed', channel: null, failReason: 'bad_number' })
    .where('state', '=', 'sent')
    .returning('id');
  await expect.poll(() => fail.execute()).toHaveLength(1);

  await signIn(page, academy.admin, '/admin/students');
  await press(page, /^김민준/);
  await press(page, '학생 정보 수정');
  await page.locator('input[inputmode=tel]').fill(FATHER);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: '김서아' }).last()).toBeChecked();
  await press(page, '함께 바꾸기');
  const numbers = async () =>
    (await academy.admin.call(listStudents)).map((it) => it.guardians[0]!.phone);
  await expect.poll(numbers).toEqual(['+821000007002', '+821000007002']);

  await page.goto('/admin/notices');
  await press(page, '김민준 알림을 받는 사람에게 전화');
  await expect(page.getByTestId('dial-0')).toContainText(FATHER);
});
