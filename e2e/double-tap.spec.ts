import type { Locator } from '@playwright/test';
import { boardPage, boardPath } from './support/board-page.ts';
import { expect, test } from './support/test.ts';

test.use({ hasTouch: true });

/** The second tap lands a little off, as a finger's does, on whatever is there by then. */
async function doubleTap(control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const page = control.page();
  // An animation times the pause, so stopping animations makes it short on any machine.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2 + 5, y + height / 2 - 5);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('a double tap is one action', async ({ page, academy, signIn }) => {
  const later = ['한지우', '허윤', '홍서아', '황도윤', '황시우', '황지호'];
  const van = await academy.addVan(['김민준', '박서준', '이서연', '최하은', ...later], {
    direction: 'to_academy',
  });
  await van.tap('boarding', [van.students[3]]);
  const board = boardPage(page);
  await signIn(page, van.chaperone, boardPath(van.route));

  await test.step('on a card, while quick taps on different cards all count', async () => {
    await doubleTap(board.checkbox('김민준'));
    for (const name of ['박서준', '이서연']) {
      const { x, y, height } = (await board.checkbox(name).boundingBox())!;
      await page.touchscreen.tap(x + 20, y + height / 2);
    }
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  });

  await test.step('on a button that gives way to another', async () => {
    await doubleTap(board.button('승차 알림 보내기 (3명)'));
    await board.passCountdown();
    await board.expectStatus('김민준', 'aboard');
    expect((await van.board()).trip).toMatchObject({ beltsConfirmedAt: null });
  });

  await test.step('on what opens a sheet', async () => {
    await doubleTap(board.button('김민준 더 보기'));
    await expect(board.sheet).toBeVisible();
    await expect(board.countdowns).toHaveCount(0);
    await board.button('닫기').click();
  });

  await test.step('on Cancel, which uncovers a card', async () => {
    await page.clock.pauseAt(await page.evaluate<number>('Date.now() + 10_000'));
    await board.tapAlighting('김민준');
    await doubleTap(page.getByTestId('cancel-김민준'));
    await page.clock.resume();
    await expect(board.countdowns).toHaveCount(0);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  });

  await test.step('on what closes a sheet', async () => {
    await board.button('학원 모두 도착 (4명)').click();
    await doubleTap(board.button('4명 모두 내렸습니다'));
    await board.passCountdown();
    await expect(board.trip).toContainText('운행 종료');
    await expect(board.sheet).toBeHidden();
    expect((await van.board()).trip).toMatchObject({
      beltsConfirmedAt: null,
      emptyConfirmedAt: null,
    });
  });
});

test('a double click is one action; a script’s clicks and the keyboard all count', async ({
  page,
  academy,
  signIn,
}) => {
  const van = await academy.addVan(['김민준']);
  const box = boardPage(page).checkbox('김민준');
  await signIn(page, van.chaperone, boardPath(van.route));

  await box.dblclick();
  await expect(box).toBeChecked();
  await box.click();
  await expect(box).not.toBeChecked();
  for (const checked of [true, false, true]) {
    await page.keyboard.press('Enter');
    await expect(box).toBeChecked({ checked });
  }
});
