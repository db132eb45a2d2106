import { DAY, MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { TestServer } from '../apps/server/test/server.ts';
import { boardPage, boardPath } from './support/board-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

/** What the server has recorded, in order. */
async function recorded(server: TestServer) {
  const events = await server.db
    .selectFrom('standingEvent')
    .innerJoin('student', 'student.id', 'studentId')
    .select(['name', 'type'])
    .orderBy('seq')
    .execute();
  return events.map(({ name, type }) => `${name} ${type}`);
}

test('a run to the academy, from the first stop to the empty van', async ({
  page,
  server,
  academy,
  signIn,
}) => {
  const van = await academy.addVan(
    [
      { name: '김민준', grade: '초3' },
      { name: '이서연' },
      { name: '김민준', grade: '초5', stopName: '은행 앞' },
      { name: '박서준', stopName: '은행 앞', guardians: [{ name: '엄마' }, { name: '할머니' }] },
      { name: '최하은', weekdays: [2] },
    ],
    { direction: 'to_academy', departureTime: '15:10', stops: ['푸른초 정문', '은행 앞'] },
  );
  const board = boardPage(page);
  await signIn(page, van.chaperone);
  await page.getByTestId('run-1호차').click();

  await test.step('one tap boards a stop', async () => {
    await board.button('푸른초 정문 모두 승차 (2명)').click();
    await board.passCountdown();
    await expect(board.trip).toContainText('운행 중');
    expect(await van.statuses()).toEqual(['aboard', 'aboard', 'waiting', 'waiting', 'waiting']);
    await board.button('안전띠 확인').click();
    await expect(board.button('안전띠 확인')).toBeHidden();
  });

  await test.step('a child who is not aboard cannot alight', async () => {
    await board.tapAlighting('박서준');
    await expect(page.getByText('박서준: 탑승 중이 아닙니다')).toBeVisible();
    await expect(board.countdowns).toHaveCount(0);
  });

  await test.step('every guardian can be called about a no-show', async () => {
    await board.noShow('박서준');
    await board.expectStatus('박서준', 'no_show');
    await board.call('박서준');
    await expect(board.sheet.getByRole('button', { name: /엄마|할머니/ })).toHaveCount(2);
    await page.keyboard.press('Escape');
  });

  await test.step('ticks survive a search and a Cancel, and a send ends the search', async () => {
    await board.search.fill('ㄱㅁㅈ');
    await expect(board.cards).toHaveCount(2);
    await board.checkbox('김민준 (초5)').check();
    await board.search.fill('쵷');
    await expect(board.cards).toHaveCount(1);
    await board.checkbox('최하은').press('Space');
    await board.whileStill(async () => {
      await board.button('승차 알림 보내기 (2명)').click();
      await board.cancel('김민준');
    });
    await expect(board.search).toHaveValue('');
    await board.step('승차 알림 보내기 (2명)');
    await board.expectStatus('김민준 (초5)', 'aboard');
  });

  await test.step('a wrong boarding is corrected', async () => {
    await board.correct('김민준 (초5)');
    await board.expectStatus('김민준 (초5)', 'waiting');
  });

  await board.allArrived(3);
  await board.foot('차량에 남은 학생 없음').click();
  await expect
    .poll(async () => (await van.board()).trip)
    .toMatchObject({ beltsConfirmedAt: expect.any(String), emptyConfirmedAt: expect.any(String) });
  expect(await recorded(server)).toEqual([
    '김민준 boarding',
    '이서연 boarding',
    '박서준 no_show',
    '최하은 boarding',
    '김민준 arrival',
    '이서연 arrival',
    '최하은 arrival',
  ]);

  await test.step('what does not fit the ride asks first, and leaving sends it at once', async () => {
    await page.clock.pauseAt(server.clock.now().getTime() + MINUTE);
    await board.choose('김민준 (초3)', '도보 하원');
    await board.button('도보 하원 알림 보내기').click();
    await board.button('뒤로').click();
    await expect.poll(() => recorded(server)).toContain('김민준 walking_departure');
  });
});

test('a run home with quick taps, a bad signal and a forgotten child', async ({
  page,
  server,
  academy,
  clock,
  signIn,
}) => {
  const quick = ['강도윤', '김민준', '박서준', '송지호', '이서연'];
  const van = await academy.addVan([...quick, '정예은', '최하은', '한시우']);
  await van.tap('boarding', van.students);
  const sinceBoarding = async () => (await recorded(server)).slice(van.students.length);
  const board = boardPage(page);
  await page.setViewportSize({ width: 390, height: 1300 });
  await signIn(page, van.chaperone, boardPath(van.route));
  await board.expectStatus('강도윤', 'aboard');

  await test.step('five alightings, the third cancelled, then the tab is hidden', async () => {
    await page.clock.pauseAt(server.clock.now().getTime() + MINUTE);
    server.clock.advance(MINUTE);
    for (const name of quick) await board.tapAlighting(name);
    const placeOfLast = await board.countdowns.last().boundingBox();
    await board.cancel('박서준');
    await expect(board.countdowns).toHaveCount(4);
    expect(await board.countdowns.last().boundingBox()).toEqual(placeOfLast);

    const show = (value: string) =>
      page.evaluate(`
        Object.defineProperty(document, 'visibilityState', { value: '${value}', configurable: true });
        document.dispatchEvent(new Event('visibilitychange'))`);
    await show('hidden');
    await expect
      .poll(sinceBoarding)
      .toEqual(['강도윤', '김민준', '송지호', '이서연'].map((name) => `${name} alighting`));
    await show('visible');
    await page.clock.resume();
  });

  await test.step('a stalled answer never says "not sent", and clears by itself', async () => {
    await page.route('**/log-batches/*', (route) => route.fetch());
    await page.route('**/abandonment', (route) => route.abort());
    await board.tapAlighting('박서준');
    await board.passCountdown();
    await expect.poll(sinceBoarding).toHaveLength(5);
    await clock.advance(8 * SECOND);
    await expect(board.redRows).toContainText('전송됐는지 알 수 없습니다');
    await page.unrouteAll();
    await clock.advance(5 * SECOND);
    await expect(board.redRows).toHaveCount(0);
  });

  await test.step('with no signal a tap stays red, and the board opens from its cache', async () => {
    await page.route('**/api/**', (route) => route.abort());
    await page.context().setOffline(true);
    await board.tapAlighting('정예은');
    await board.passCountdown();
    await expect(board.redRows).toContainText('연결이 없어 알림을 보내지 못했습니다');
    await expectAccessible(page);
    await page.context().setOffline(false);
    await page.reload();
    await board.expectStatus('정예은', 'aboard');
    await page.unrouteAll();
    await clock.advance(MINUTE);
    await expect(page.getByText(/기준 명단/)).toBeHidden();
    expect(await sinceBoarding()).toHaveLength(5);
    await board.redRows.getByRole('button', { name: /다시 보내기/ }).click();
    await board.expectStatus('정예은', 'alighted');
  });

  await test.step('a child whom another phone boarded first is named', async () => {
    await page.route('**/log-batches/*', async (route) => {
      await van.tap('boarding', [van.students[0]]);
      await route.continue();
    });
    await board.board('강도윤', '김민준');
    await expect(board.redRows).toContainText('강도윤: 이미 탑승 중입니다.');
    await board.redRows.getByRole('button').click();
    await page.unrouteAll();
    await van.tap('alighting', van.students.slice(0, 2));
  });

  await test.step('the next morning nothing can be tapped until the old trip is closed', async () => {
    await clock.set('2027-03-09T08:00:00+09:00');
    await expect(board.sheet).toContainText('끝나지 않은 운행');
    await board.button('닫기').click();
    await board.tapAlighting('최하은');
    await expect(board.countdowns).toHaveCount(0);
    await board.sheet
      .getByRole('radio', { name: /하차를 누르지/ })
      .first()
      .click();
    await board.sheet.getByRole('radio', { name: '타지 않았음' }).last().click();
    await board.sheet.getByRole('button', { name: '운행 마감' }).click();
    for (const name of ['강도윤', '최하은', '한시우']) await board.expectStatus(name, 'waiting');
    await expect(board.trip).toContainText('운행 전');
    expect((await recorded(server)).slice(-2)).toEqual([
      '최하은 accounted_for',
      '한시우 did_not_ride',
    ]);
  });

  await test.step('three days with no signal end the cached board', async () => {
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await board.expectStatus('강도윤', 'waiting');
    await clock.advance(3 * DAY + MINUTE);
    await expect(page.getByText('불러오지 못했습니다')).toBeVisible();
    await expect(board.cards).toHaveCount(0);
  });
});

test('a search on a long board ends at the child, and gives nobody else the focus', async ({
  page,
  academy,
  signIn,
}) => {
  // Their remark makes their cards taller than the rest.
  const namesakes = ['초3', '초5'].map((grade) => ({ name: '강민준', grade }));
  const others = Array.from({ length: 30 }, (_, index) => ({ name: `김학생${index}` }));
  const van = await academy.addVan([...namesakes, ...others, { name: '최하은' }]);
  const board = boardPage(page);
  await signIn(page, van.chaperone);
  await page.getByTestId('run-1호차').click();
  await expect(board.card('강민준 (초3)')).toBeVisible();
  await board.search.fill('없는 이름');
  await expect(board.button('명단에 없는 학생 태우기')).toBeInViewport({ ratio: 1 });
  await board.search.fill('최');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  const found = (await board.card('최하은').boundingBox())!;
  const footer = (await board.button('명단에 없는 학생 태우기').boundingBox())!;
  expect(footer.y).toBeGreaterThan(found.y + found.height);
  await board.board('최하은');
  await expect(board.card('최하은')).toBeInViewport({ ratio: 1 });

  await board.search.fill('김학생1');
  await board.board('김학생1');
  await board.search.fill('김학생1');
  await page.getByTestId('alight-김학생1').press('Enter');
  await expect(board.card('강민준 (초3)')).toBeVisible();
  await expect(page.getByTestId(/^alight-강민준/).first()).not.toBeFocused();
});
