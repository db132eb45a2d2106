import { POINT_INTERVAL } from '@pickup/core/points';
import { boardPage, boardPath } from './support/board-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('a chaperone declines location recording, then agrees in mid-trip', async ({
  page,
  server,
  academy,
  signIn,
  clock,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  await server.db.updateTable('appUser').set({ locationConsent: null }).execute();
  await page.context().clearPermissions();
  await signIn(page, van.chaperone, boardPath(van.route));
  const board = boardPage(page);
  const pointCount = async () => (await van.board()).trip?.pointCount;

  await test.step('declining needs no permission, and the notice goes', async () => {
    await board.tapBoarding('김민준');
    await expect(board.sheet).toContainText('운행 중 위치를 기록할까요?');
    await expectAccessible(page, 'location consent');
    await board.button('동의하지 않습니다').click();
    await board.passCountdown();
    await expect(board.trip).toContainText('위치 기록 안 함');
    await expect.poll(() => server.sent.length).toBe(1);
  });

  await test.step('with consent, a refused permission blocks boarding', async () => {
    await page.goto('/settings');
    await board.button('내용 보고 동의하기').click();
    await board.button('동의합니다').click();
    await expect(page.getByText('동의함', { exact: true })).toBeVisible();
    await page.goto(boardPath(van.route));
    await board.tapBoarding('이서연');
    await expect(board.sheet).toContainText('승차 알림을 보내지 않았습니다.');
    expect(await pointCount()).toBe(0);
  });

  await test.step('once it is granted, even a parked van is recorded, across a reload', async () => {
    await page.context().grantPermissions(['geolocation']);
    await clock.advance(POINT_INTERVAL);
    await expect.poll(pointCount).toBe(1);
    await expect(board.sheet).toBeHidden();
    await page.reload();
    await expect(page.getByText('앱을 닫으면 기록이 멈춥니다')).toBeVisible();
    await clock.advance(POINT_INTERVAL);
    await expect.poll(pointCount).toBe(2);
    await expect(board.trip).toContainText(/위치 \d+초 전/);
  });
});
