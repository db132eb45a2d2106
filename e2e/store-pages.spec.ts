import { givePassword } from './support/password.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test.use({
  serverOptions: { env: { OPERATOR_NAME: '한빛교육', OPERATOR_CONTACT: 'privacy@vans.example' } },
});

test('someone with only a browser learns who runs the app, and deletes their account', async ({
  page,
  server,
  academy,
}) => {
  const { chaperone } = await academy.addVan([]);
  const { email, password } = await givePassword(server, chaperone);
  for (const path of ['/privacy', '/delete-account']) {
    await page.goto(path);
    await expect(page.getByText('‘승하차 알림’ 운영자: 한빛교육')).toBeVisible();
    await expect(page.getByText('privacy@vans.example')).toBeVisible();
  }
  await expectAccessible(page, 'account deletion');

  await page.getByLabel('이메일').fill(email);
  await page.getByLabel('비밀번호', { exact: true }).fill(password);
  await page.getByRole('button', { name: '로그인' }).click();
  await expect(page.getByText(email)).toBeVisible();
  await page.getByRole('button', { name: '계정 삭제' }).click();
  const sheet = page.getByRole('dialog').last();
  await sheet.getByLabel('현재 비밀번호').fill(password);
  await sheet.getByRole('button', { name: '계정 삭제' }).click();

  await expect(page.getByText('계정을 삭제했습니다')).toBeVisible();
  const accounts = await server.db.selectFrom('appUser').select('email').execute();
  expect(accounts).toEqual([{ email: academy.admin.email }]);
});
