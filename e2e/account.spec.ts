import { MINUTE } from '@pickup/core/seoul-time';
import type { Page } from '@playwright/test';
import { startMailbox } from '../apps/server/test/mailbox.ts';
import { storedNames } from './support/stored.ts';
import { test as base, DESKTOP, expect } from './support/test.ts';

const test = base.extend<{ mailbox: Awaited<ReturnType<typeof startMailbox>> }>({
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox();
    await use(mailbox);
    mailbox.close();
  },
  serverOptions: ({ mailbox }, use) => use({ env: { SMTP_URL: mailbox.url } }),
});

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const see = (page: Page, words: string) =>
  expect(page.getByText(words).filter({ visible: true })).toBeVisible();

async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

test('an account, from sign-up to deletion', async ({
  page,
  academy,
  signIn,
  openDevice,
  mailbox,
}) => {
  const office = await openDevice({ viewport: DESKTOP });
  await signIn(office, academy.admin, '/admin/staff');

  await test.step('sign up, with each fault beside its field', async () => {
    await page.goto('/');
    await press(page, '회원가입');
    await fill(page, { 이름: '정미' });
    await press(page, '뒤로');
    await press(page, '버리기');
    await page.waitForURL('/login');
    await press(page, '회원가입');
    await fill(page, {
      이름: '정미경',
      '휴대폰 번호': '02-000-1234',
      이메일: 'Mi@example.com',
      비밀번호: 'qwerty123',
    });
    await fill(page, { '비밀번호 확인': 'qwerty12' });
    await press(page, '가입하기');
    await see(page, '휴대폰 번호를 010-0000-1234처럼');
    await see(page, '비밀번호가 서로 다릅니다');
    await fill(page, { '휴대폰 번호': '01000001234', '비밀번호 확인': 'qwerty123' });
    await press(page, '가입하기');
    await see(page, '너무 흔한 비밀번호');
    await fill(page, { 비밀번호: 'yellow van 27', '비밀번호 확인': 'yellow van 27' });
    await press(page, '가입하기');
    await see(page, '원장님께 이 코드를 알려 주세요');
    await see(page, '서버 운영자에게 알려 주세요');
  });

  await test.step('Pending leaves by itself once the code is entered', async () => {
    const code = await page.getByTestId('link-code').innerText();
    await fill(office, { '연결 코드': code.toLowerCase() });
    await office.keyboard.press('Enter');
    await see(office, '010-0000-1234');
    await page.waitForURL('/home');
  });

  await test.step('a forgotten password is reset by mail', async () => {
    await press(office, '정미경');
    await press(office, '모든 기기에서 로그아웃');
    await press(office, '모든 기기에서 로그아웃');
    await page.waitForURL('/login');
    await fill(page, { 이메일: 'mi@example.com', 비밀번호: 'forgotten 1' });
    await press(page, '로그인');
    await see(page, '이메일 또는 비밀번호가 맞지 않습니다');
    await press(page, '비밀번호를 잊으셨나요?');
    await see(page, '재설정 코드를 보내 드립니다');
    await fill(page, { 이메일: 'mi@example.com' });
    await press(page, '코드 받기');
    await expect.poll(() => mailbox.codes).toHaveLength(1);
    await see(page, '코드를 보냈습니다');
    await page.reload();
    await fill(page, {
      '재설정 코드': mailbox.codes[0]!,
      '새 비밀번호': 'blue van 28',
      '비밀번호 확인': 'blue van 28',
    });
    await press(page, '비밀번호 변경');
    await page.waitForURL('/home');
  });

  await test.step('promotion and unlinking show on her open screen', async () => {
    await press(office, '정미경');
    await press(office, '관리자로 지정');
    await press(office, '관리자로 지정');
    await press(page, '뒤로');
    await page.getByRole('link', { name: '직원' }).click();
    await see(page, '정미경 (나)');
    await press(office, '정미경');
    await press(office, '연결 해제');
    await press(office, '연결 해제');
    await page.waitForURL('/pending');
  });

  await test.step('Settings change the profile, password and language, and delete it all', async () => {
    await press(page, '설정');
    await press(page, '수정');
    await fill(page, { '휴대폰 번호': '010 0000 4321' });
    await press(page, '저장');
    await see(page, '010-0000-4321');
    await press(page, '비밀번호 변경');
    await fill(page, {
      '현재 비밀번호': 'blue van 28',
      '새 비밀번호': 'red van 29',
      '비밀번호 확인': 'red van 29',
    });
    await press(page, '저장');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('radio', { name: 'English' }).press('Space');
    await press(page, 'Delete account');
    await fill(page, { 'Current password': 'blue van 28' });
    await press(page, 'Delete account');
    await see(page, 'This is not your current password');
    await fill(page, { 'Current password': 'red van 29' });
    await press(page, 'Delete account');
    await page.waitForURL('/login');

    await page.reload();
    await fill(page, { Email: 'mi@example.com', Password: 'red van 29' });
    await page.context().setOffline(true);
    await press(page, 'Sign in');
    await see(page, 'Sign-in unavailable, retry');
  });
});

test('two tabs share one sign-in, and logging out leaves nothing', async ({
  page,
  context,
  server,
  academy,
  signIn,
}) => {
  const { chaperone, route } = await academy.addVan(['김민준']);
  await signIn(page, chaperone, '/settings');
  await see(page, chaperone.email);

  // The second tab rotates the refresh token twice; the first must not come back with its old one.
  const second = await context.newPage();
  for (const generation of [1, 2]) {
    server.clock.advance(16 * MINUTE);
    await second.goto(`/board/${route.id}`);
    await second.waitForResponse((it) => it.url().endsWith('/me') && it.ok());
    const session = server.db
      .selectFrom('session')
      .select('id')
      .where('usedGeneration', '=', generation);
    expect(await session.execute()).toHaveLength(1);
  }
  server.clock.advance(16 * MINUTE);
  await Promise.all([page.waitForEvent('download'), press(page, '내 정보 내려받기')]);

  expect(await storedNames(page)).toContainEqual(expect.stringMatching(/^academy\//));
  await press(page, '로그아웃');
  await press(page, '로그아웃');
  await Promise.all([page.waitForURL('/login'), second.waitForURL('/login')]);
  await expect.poll(() => storedNames(page)).toEqual(['device/device-token', 'vault-key']);
});

test('a logout that the server did not hear reaches it when the app is next opened', async ({
  page,
  context,
  server,
  academy,
  signIn,
}) => {
  const { chaperone } = await academy.addVan(['김민준']);
  await signIn(page, chaperone, '/settings');
  await see(page, chaperone.email);
  const sessions = () => server.db.selectFrom('session').select('id').execute();
  const before = await sessions();

  await page.route('**/api/v1/auth/*', (route) => route.abort());
  await press(page, '로그아웃');
  await press(page, '로그아웃');
  await page.waitForURL('/login');
  await page.close();
  expect(await sessions()).toHaveLength(before.length);

  const reopened = await context.newPage();
  await reopened.goto('/login');
  await expect.poll(sessions).toHaveLength(before.length - 1);
  await expect.poll(() => storedNames(reopened)).toEqual(['device/device-token', 'vault-key']);
});
