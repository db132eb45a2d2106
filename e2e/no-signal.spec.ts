import { unlinkStaff } from '@pickup/core/contract/staff';
import { getTrip } from '@pickup/core/contract/trips';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { DAY, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { boardPage, boardPath } from './support/board-page.ts';
import { untilInstalled } from './support/service-worker.ts';
import { damageStored, storedNames } from './support/stored.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a run is opened, driven and finished with no signal, and sent in one press', async ({
    page,
    context,
    server,
    academy,
    clock,
    signIn,
  }) => {
    const loop = await academy.addVan(
      [
        { name: '김민준', stopName: '공원', direction: 'from_academy' },
        { name: '이서연', stopName: '공원', direction: 'from_academy' },
        { name: '박서준', stopName: '푸른초', direction: 'to_academy' },
        { name: '송지호', stopName: '푸른초', direction: 'to_academy' },
      ],
      { stops: ['공원', '푸른초'] },
    );
    await academy.addStudent({ name: '한시우' }, []);
    const board = boardPage(page);
    async function take(label: string) {
      await clock.advance(4 * MINUTE);
      await board.foot(label).click();
      const tappedAt = server.clock.now().getTime();
      await expect(board.countdowns).toBeVisible();
      await clock.advance(3 * SECOND);
      await expect(board.countdowns).toBeHidden();
      return tappedAt;
    }

    const kept = page.waitForResponse('**/boards');
    await signIn(page, loop.chaperone);
    await (await kept).finished();
    await untilInstalled(page);
    await expect(page.getByTestId('run-1호차')).toBeVisible();
    await context.setOffline(true);
    await clock.advance(DAY);
    await page.getByTestId('run-1호차').click();

    const boardedAt = await take('모두 승차 (2명)');
    await expect(board.redRows).toContainText('연결이 없어 알림을 보내지 못했습니다');
    await board.expectStatus('김민준', 'waiting');
    await expect(board.card('김민준')).toContainText('승차 미전송');
    await board.expectHeads(2);
    await board.foot('안전띠 확인').click();
    await take('모두 하차 (2명)');
    await expectAccessible(page);

    await page.reload();
    await expect(board.card('김민준')).toContainText('하차 미전송');
    await board.choose('송지호', /^미탑승/);
    await take('박서준 승차');
    await board.correct('박서준');
    await take('박서준 승차');

    await board.button('운행 메뉴').click();
    await board.sheet.getByRole('button', { name: '명단에 없는 학생 태우기' }).click();
    await board.sheet.getByRole('textbox').fill('한시우');
    await page.keyboard.press('Enter');
    await take('한시우 승차');
    await board.expectHeads(2);
    await board.allArrived(2);
    await board.checkEmptyVan();

    await page.evaluate('window.buzzes = 0; navigator.vibrate = () => window.buzzes++; null');
    await context.setOffline(false);
    await expect(board.redRows).toContainText('연결되었습니다');
    expect(await page.evaluate('window.buzzes')).toBe(1);
    await clock.advance(3 * MINUTE);
    expect((await loop.board()).trip).toBeNull();
    await board.button('다시 보내기 (11건)').click();
    await expect(board.redRows).toBeHidden();
    await board.expectStatus('한시우', 'alighted');

    const trip = await academy.admin.call(getTrip, { params: (await loop.board()).trip! });
    expect(trip).toMatchObject({
      state: 'ended',
      studentCount: 4,
      beltsConfirmedAt: expect.any(String),
      emptyConfirmedAt: expect.any(String),
    });
    expect(Math.abs(Date.parse(trip.startedAt) - boardedAt)).toBeLessThan(MINUTE);
    const toldOf = (name: string) => server.sent.filter(({ text }) => text.includes(name));
    await expect
      .poll(() => toldOf('박서준'))
      .toMatchObject([{ template_code: 'late_boarding' }, { template_code: 'late_arrival' }]);
  });
});

test('unsent taps wait for the next sign-in, when this one is ended from elsewhere', async ({
  page,
  context,
  server,
  academy,
  clock,
  signIn,
}) => {
  const van = await academy.addVan(['김민준']);
  const board = boardPage(page);
  await signIn(page, van.chaperone, boardPath(van.route));
  await board.expectStatus('김민준', 'waiting');
  await context.setOffline(true);
  await board.tapBoarding('김민준');
  await board.passCountdown();
  await expect(board.redRows).toBeVisible();

  await server.db.deleteFrom('session').where('userId', '=', van.chaperone.id).execute();
  await context.setOffline(false);
  await clock.advance(5 * SECOND);
  await page.waitForURL('/login');

  await signIn(page, van.chaperone);
  await board.button('다시 보내기 (1건)').click();
  await expect.poll(() => server.sent).toHaveLength(1);
});

test('the crew is told of a tap that cannot be saved, is damaged or expires; unlinking erases it', async ({
  page,
  academy,
  clock,
  signIn,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  const board = boardPage(page);
  const log = `log/${van.chaperone.id}`;
  await page.route('**/log-batches/**', (route) => route.abort());
  await signIn(page, van.chaperone, boardPath(van.route));
  await board.expectStatus('김민준', 'waiting');

  await page.evaluate('crypto.subtle.encrypt = () => Promise.reject(new Error()); null');
  await board.tapBoarding('김민준');
  const unsaved = page.getByText('기록을 휴대폰에 저장하지 못했습니다');
  await expect(unsaved).toBeVisible();
  await page.evaluate('delete crypto.subtle.encrypt');
  await board.tapBoarding('이서연');
  await expect(unsaved).toBeHidden();
  await clock.advance(CANCEL_WINDOW);
  await expect(board.button('다시 보내기 (2건)')).toBeVisible();

  await page.goto('/manifest.json');
  await damageStored(page, log);
  await page.goto(boardPath(van.route));
  await expect(board.redRows).toContainText('기록 1건을 더는 보낼 수 없습니다');

  await board.tapBoarding('김민준', '이서연');
  await board.passCountdown();
  await expect(board.redRows).toHaveCount(2);
  await clock.advance(3 * DAY + MINUTE);
  await page.reload();
  await board.expectStatus('김민준', 'waiting');
  await board.button('어떤 기록인지 보기').click();
  await expect(board.sheet).toContainText(/3월 8일.* 승차 \(2명\).*읽을 수 없는 기록/);
  await board.button('확인했어요').click();
  await expect(board.redRows).toBeHidden();

  await board.tapBoarding('김민준');
  await board.passCountdown();
  await expect(board.redRows).toBeVisible();
  await expect.poll(() => storedNames(page)).toContain(log);
  await academy.admin.call(unlinkStaff, { params: { id: van.chaperone.id } });
  await page.reload();
  await expect.poll(() => storedNames(page)).not.toContain(log);
});

test('a tap costs its phone one request', async ({ page, academy, signIn }) => {
  // With no message to deliver, nothing but the tap itself changes.
  const guardians = [{ mutedTypes: ['boarding' as const, 'alighting' as const] }];
  const van = await academy.addVan(
    ['김민준', '박서준', '이서연'].map((name) => ({ name, guardians })),
  );
  await van.tap('boarding', van.students);
  const board = boardPage(page);
  await signIn(page, van.chaperone, boardPath(van.route));
  await board.alight('김민준');

  const calls: string[] = [];
  await board.whileStill(async () => {
    await board.tapAlighting('박서준');
    page.on('request', (request) => calls.push(request.method()));
    await board.passCountdown();
    await board.expectStatus('박서준', 'alighted');
    await board.alight('이서연');
    await expect(board.trip).toContainText('운행 종료');
  });
  expect(calls).toEqual(['PUT', 'PUT']);
});
