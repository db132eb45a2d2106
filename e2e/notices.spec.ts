import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { createFakeDispatcher } from '../apps/server/dev/fake-dispatcher.ts';
import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/test.ts';

const phones = createFakeDispatcher();
let trouble: string | undefined;
const dispatcher: MessageDispatcher = {
  send: (message) =>
    trouble ? Promise.resolve({ result: 'failed', reason: trouble }) : phones.send(message),
};
test.use({ serverOptions: { dispatcher }, locale: 'ko-KR' });

test('a chaperone sees what failed, and the director finds it and sends it again', async ({
  page,
  academy,
  signIn,
  openDevice,
}) => {
  const van = await academy.addVan([
    { name: '김민준', guardians: [{ name: '어머니' }] },
    { name: '이서연', guardians: [{ name: '아버지', phone: '+821000008123' }] },
    { name: '최서준', guardians: [{ name: '할머니', phone: '+821000009123' }] },
  ]);
  const phone = await openDevice({ viewport: PHONE, locale: 'ko-KR' });
  await signIn(phone, van.chaperone, `/board/${van.route.id}/notices`);
  await expect(phone.getByText('오늘 보낸 알림이 없습니다')).toBeVisible();

  await van.tap('boarding', van.students);
  await expect(phone.getByTestId('notice')).toHaveText([
    /최서준.*할머니.*실패.*전달되지 않았습니다/,
    /이서연.*문자 전달/,
    /김민준.*카카오톡 전달/,
  ]);
  await expect(phone.getByText('다시 보내기')).toHaveCount(0);
  await expectAccessible(phone);
  await phone.getByRole('button', { name: /최서준.*전화/ }).click();
  await expect(phone.getByTestId('dial-0')).toContainText('할머니 010-0000-9123');

  const crowd = await academy.addVan(
    Array.from({ length: 55 }, (_, index) => `학생${index}`),
    { name: '2호차' },
  );
  await crowd.tap('walking_departure', crowd.students);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin, '/admin/notices');
  await page.getByText('학생54').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('김민준')).toBeVisible({ timeout: 300 });
  }).toPass();
  await page.getByRole('button', { name: /^노선.*전체/ }).click();
  await page.getByRole('button', { name: '1호차' }).click();

  trouble = 'gateway_unavailable';
  await van.tap('alighting', [van.students[0]]);
  await expect(page.getByTestId('gateway-banner')).toContainText('순서대로 보냅니다');
  trouble = 'balance_empty';
  await expect(page.getByTestId('gateway-banner')).toContainText('잔액이 부족합니다');
  await expectAccessible(page);
  trouble = undefined;
  await page.getByRole('button', { name: '김민준 알림 다시 보내기' }).click();
  await expect(page.getByTestId('gateway-banner')).toBeHidden();

  await page.getByRole('button', { name: /^학생.*전체/ }).click();
  await page.getByLabel('이름 또는 초성').fill('ㄱㅁㅈ');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /김민준/ })
    .click();
  await expect(page.getByTestId(/^notice-/)).toHaveText(['카카오톡 전달', '카카오톡 전달']);
  await page.getByText('하차', { exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /김민준 학생이 15:0\d 차량에서 하차했습니다/,
  );
  await page.getByRole('button', { name: '닫기' }).click();

  await page.getByRole('button', { name: '발송량' }).click();
  await expect(page.getByRole('dialog')).toContainText('카카오톡 57건 · 단문 1건 · 장문 0건');
  await page.getByRole('button', { name: '닫기' }).click();
  await page.getByRole('button', { name: '내보내기' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '엑셀 파일 받기' }).click();
  expect(await (await download).failure()).toBeNull();
});

test('a number that fails all day takes one row on Today', async ({ page, academy, signIn }) => {
  const van = await academy.addVan([
    { name: '최서준', guardians: [{ phone: '+821000009124' }] },
    { name: '한시우', guardians: [{ phone: '+821000009125' }] },
  ]);
  await van.tap('boarding', van.students);
  await van.tap('alighting', [van.students[1]]);

  await signIn(page, academy.admin, '/admin/today');
  await expect(page.getByText('전달되지 않은 알림 3건')).toBeVisible();
  await expect(page.getByTestId('notice')).toHaveText([/한시우 · 하차/, /최서준 · 승차/]);
  await page.getByRole('button', { name: '모두 보기' }).click();
  await expect(page.getByTestId('notice').filter({ visible: true })).toHaveCount(3);
});
