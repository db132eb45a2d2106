import { exportTrips } from '@pickup/core/contract/roster-files';
import { startDriving } from '../apps/server/test/driving.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/test.ts';

test('a director reads who collected, viewed and exported', async ({
  page,
  server,
  academy,
  signIn,
}) => {
  const old = { academyId: academy.id, action: 'erased' as const, createdAt: server.clock.now() };
  const actors = ['첫 원장', ...Array<string>(99).fill('')];
  await server.db
    .insertInto('auditEntry')
    .values(actors.map((actorName) => ({ ...old, actorName })))
    .execute();
  await (await startDriving(academy, server.clock)).shownPath();
  await academy.admin.call(exportTrips, { query: { fromDay: '2027-03-01', toDay: '2027-03-08' } });

  await signIn(page, academy.admin, '/admin/access-log');
  await expect(page.getByText('운행 기록 · 2027-03-01 ~ 2027-03-08')).toBeVisible();
  await expect(page.getByText(/^2027-03-08 15:0\d · 정미경$/)).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize(DESKTOP);
  await page.getByRole('button', { name: '이전 기록 더 보기' }).click();
  await expect(page.getByText('첫 원장')).toBeVisible();

  await page.getByRole('button', { name: /구분/ }).click();
  await page.getByRole('dialog').getByText('위치 열람').click();
  await expect(page.getByText('1호차 · 2027-03-08')).toHaveCount(1);
  await expect(page.getByText('정미경')).toBeHidden();
  await expectAccessible(page);
});
