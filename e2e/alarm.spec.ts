import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Page } from '@playwright/test';
import { boardPage, boardPath } from './support/board-page.ts';
import { untilInstalled } from './support/service-worker.ts';
import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/test.ts';

test.use({ viewport: DESKTOP, serverOptions: { watchdog: true } });

/** Gives the way to ask how many times the page has started a tone. */
async function listenTo(page: Page) {
  await page.addInitScript(`
    const { start } = OscillatorNode.prototype;
    window.rings = 0;
    OscillatorNode.prototype.start = function (when) { window.rings++; start.call(this, when); };`);
  return () => page.evaluate<number>('window.rings');
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an alert sounds in the van, follows the director to any screen, and stays in the timeline', async ({
  page,
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  const phone = await openDevice({ viewport: PHONE });
  const [ringsInOffice, ringsInVan] = [await listenTo(page), await listenTo(phone)];
  await signIn(page, academy.admin, '/admin/students');
  await signIn(phone, van.chaperone, boardPath(van.route));
  const [notice] = await van.tap('boarding', van.students);
  await van.tap('arrival', [van.students[1]]);
  const onPhone = phone.getByTestId('alert-left_at_academy');
  await phone.getByTestId('head-count').click();
  expect([await ringsInOffice(), await ringsInVan()]).toEqual([0, 0]);

  await test.step('it shows and sounds for both, and keeps on in the van', async () => {
    await clock.advance(MINUTE);
    await expect(onPhone).toContainText('김민준');
    await expect(page.getByTestId('alarm-bar')).toContainText('김민준');
    await expect(page).toHaveTitle(/^\(1\) 안전 알림/);
    await expect(async () => {
      await clock.advance(10 * SECOND);
      expect(await ringsInVan()).toBeGreaterThan(1);
    }).toPass({ intervals: [SECOND] });
    expect(await ringsInOffice()).toBe(1);
    await expectAccessible(page);
  });

  await test.step('nobody answers, until the director says that she is checking', async () => {
    await clock.advance(3 * MINUTE);
    await expect(onPhone).toContainText('관리자에게도 알렸습니다');
    await clock.advance(2 * MINUTE);
    await expect(onPhone).toContainText('메시지로 거듭 알리고 있습니다');
    await page.getByTestId('alarm-bar').click();
    await button(page, '확인할게요').click();
    await expect(onPhone).toContainText('한원장 님이 확인 중입니다');
  });

  await test.step('the child is tapped off, and the trip remembers', async () => {
    await van.tap('arrival', [van.students[0]]);
    await clock.advance(10 * SECOND);
    await expect(page.getByTestId('alarm-bar')).toBeHidden();
    await expect(page).not.toHaveTitle(/안전 알림/);
    await page.goto(`/admin/trips/${notice!.tripId!}`);
    const entry = (hasText: string) => page.getByRole('listitem').filter({ hasText });
    await expect(entry('한원장 님에게 알림')).toContainText('메시지 전달 · 2번');
    await expect(entry('한원장 님이 확인하러 감')).toBeVisible();
  });
});

test('the director adds an emergency contact, runs a drill and sees whom it reached', async ({
  page,
  academy,
  signIn,
  openDevice,
}) => {
  const { chaperone } = await academy.addVan(['김민준']);
  const phone = await openDevice({ viewport: PHONE });
  await signIn(phone, chaperone);
  await signIn(page, academy.admin, '/admin/academy');

  await button(page, '수정: 답이 없을 때 연락 순서').click();
  await page.getByLabel('비상 연락처 이름').fill('한이사');
  await button(page, '연락 순서 저장').click();
  await expect(page.getByText('입력해 주세요.', { exact: true })).toBeVisible();
  await page.getByLabel('비상 연락처 휴대폰').fill('010-0000-0001');
  const saved = page.waitForResponse((it) => it.request().method() === 'PUT' && it.ok());
  await button(page, '연락 순서 저장').click();
  await saved;

  await button(page, '훈련 시작').click();
  await button(page, '지금 보내기').click();
  await expect(phone.getByTestId('drill')).toContainText('실제 상황이 아닙니다');
  await button(phone, '잘 받았어요').click();
  await expect(phone.getByTestId('drill')).toBeHidden();

  const report = page.getByTestId('drill-report');
  await expect(report).toContainText('정미경메시지 전달푸시 받을 기기 없음앱에서 답함');
  await expect(report).toContainText('한이사메시지 전달');
  await expectAccessible(page);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test('a push is shown, and stays until it is pressed', async ({ page, context, server }) => {
    const devTools = await context.newCDPSession(page);
    const registered = new Promise<string>((resolve) =>
      devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
        if (first) resolve(first.registrationId);
      }),
    );
    await page.goto('/login');
    await untilInstalled(page);
    await devTools.send('ServiceWorker.enable');

    // The browser hands it to the worker directly, with no push service.
    const push = { title: '차량 안전 알림', body: '지금 확인해 주세요.', tag: 'incident' };
    await devTools.send('ServiceWorker.deliverPushMessage', {
      origin: server.url,
      registrationId: await registered,
      data: JSON.stringify(push),
    });
    const shown = () =>
      page.evaluate(async () => {
        const notifications = await (await navigator.serviceWorker.ready).getNotifications();
        return notifications.map(({ title, body, requireInteraction }) => [
          title,
          body,
          requireInteraction,
        ]);
      });
    await expect.poll(shown).toEqual([[push.title, push.body, true]]);
  });
});

test('with no signal the crew’s own alarm rings for an unsent boarding, and one press answers it', async ({
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const van = await academy.addVan(['김민준']);
  const phone = await openDevice({ viewport: PHONE });
  const rings = await listenTo(phone);
  const board = boardPage(phone);
  await signIn(phone, van.chaperone, boardPath(van.route));
  await expect(board.card('김민준')).toBeVisible();
  await phone.context().setOffline(true);
  await board.tapBoarding('김민준');
  await board.passCountdown();
  await board.expectHeads(1);

  const alarm = phone.getByTestId('own-alarm');
  await clock.advance(19 * MINUTE);
  expect(await rings()).toBe(0);
  await clock.advance(MINUTE);
  await expect(alarm).toContainText('김민준');
  await expect.poll(rings).toBeGreaterThan(0);

  await button(phone, '차 안에 있는 것을 봤어요').click();
  await expect(alarm).toBeHidden();
  await clock.advance(20 * MINUTE);
  await expect(alarm).toBeVisible();
});

test('an alert that is answered with no signal asks again, and can be answered again', async ({
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  await van.tap('boarding', van.students);
  await van.tap('arrival', [van.students[1]]);
  const phone = await openDevice({ viewport: PHONE });
  await signIn(phone, van.chaperone, boardPath(van.route));
  await boardPage(phone).expectHeads(1);
  await clock.advance(MINUTE);
  await expect(phone.getByTestId('alert-left_at_academy')).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, '차 안에 있는 것을 봤어요').click();
  await expect(phone.getByTestId('answer-unsent')).toBeVisible();
  await clock.advance(MINUTE);
  const alarm = phone.getByTestId('own-alarm');
  await expect(alarm).toContainText('김민준');
  await button(phone, '차 안에 있는 것을 봤어요').click();
  await expect(alarm).toBeHidden();

  await boardPage(phone).tapAlighting('김민준');
  await boardPage(phone).passCountdown();
  await expect(boardPage(phone).redRows).toContainText('연결이 없어');
  await expect(phone.getByTestId('answer-unsent')).toContainText('전화로 알려 주세요');
  await phone.context().setOffline(false);
  await expect(phone.getByTestId('answer-unsent')).toContainText('‘다시 보내기’를 누르면');
  await phone.getByTestId('retry').click();
  await expect(phone.getByTestId('answer-unsent')).toBeHidden();
  // The server ends it only at its next sweep, so this must not wait for that.
  expect(await phone.getByTestId('alert-left_at_academy').count()).toBe(0);
});

test('a director who rides with the van answers from Today', async ({
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  await van.tap('boarding', van.students, { by: academy.admin });
  await van.tap('arrival', [van.students[1]], { by: academy.admin });
  const phone = await openDevice({ viewport: PHONE });
  await signIn(phone, academy.admin, '/admin/today');
  await clock.advance(MINUTE);
  const alert = phone.getByTestId('alert-left_at_academy');
  await expect(alert).toContainText('김민준');
  await button(phone, '차 안에 있는 것을 봤어요').click();
  await expect(alert).toBeHidden();
});
