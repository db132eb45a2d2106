import { createVehicle } from '@pickup/core/contract/academy';
import { updateRoute } from '@pickup/core/contract/routes';
import { getTrip } from '@pickup/core/contract/trips';
import { POINT_INTERVAL } from '@pickup/core/points';
import type { StudentPlan, TestAcademy } from '../apps/server/test/academy.ts';
import { boardPage, boardPath } from './support/board-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const [PARK, SCHOOL, LIBRARY] = ['햇살공원', '푸른초 정문', '구립도서관'];
const VISITS = [
  { stopName: PARK, plannedTime: '15:16' },
  { stopName: SCHOOL, plannedTime: '15:22' },
  { stopName: LIBRARY, plannedTime: '15:29' },
];

const goingHome = (stopName: string, ...names: string[]) =>
  names.map((name): StudentPlan => ({ name, stopName, direction: 'from_academy' }));
const comingIn = (stopName: string, ...names: string[]) =>
  names.map((name): StudentPlan => ({ name, stopName, direction: 'to_academy' }));

/** A van with its crew, and the means to give it runs. */
async function addCrewedVan(academy: TestAcademy) {
  const chaperone = await academy.addStaff();
  const driver = await academy.addStaff({ name: '오기사' });
  const { id: vehicleId } = await academy.admin.call(createVehicle, {
    body: { name: '1호차', chaperoneIds: [chaperone.id], driverId: driver.id },
  });
  async function addRun(name: string, departureTime: string, plans: StudentPlan[]) {
    const stops = VISITS.map(({ stopName }) => stopName);
    const run = await academy.addVan(plans, { name, departureTime, vehicleId, stops });
    const visits = (await run.board()).visits.map((visit, index) => ({
      ...visit,
      ...VISITS[index],
    }));
    await academy.admin.call(updateRoute, { params: run.route, body: { visits } });
    return run;
  }
  return { chaperone, driver, addRun };
}

test('a loop, from the academy’s door to the next loop’s', async ({
  page,
  server,
  academy,
  signIn,
}) => {
  const { chaperone, addRun } = await addCrewedVan(academy);
  const first = await addRun('2부 순환', '15:10', [
    ...goingHome(PARK, '김민준', '이서연'),
    { name: '최하은', stopName: PARK, direction: 'from_academy', handoverTo: ['엄마', '할머니'] },
    ...comingIn(PARK, '강도윤'),
    ...comingIn(SCHOOL, '박서준', '송지호'),
  ]);
  const second = await addRun('3부 순환', '16:10', goingHome(LIBRARY, '정예은', '한시우'));
  await academy.addStudent({ name: '윤채원', stopName: SCHOOL, direction: 'to_academy' }, [
    first.route.id,
    second.route.id,
  ]);
  const toldOf = (name: string) => server.sent.filter(({ text }) => text.includes(name)).length;
  const board = boardPage(page);
  await signIn(page, chaperone);
  await page.getByTestId('run-2부 순환').click();

  await test.step('the class boards in one press, and no card moves', async () => {
    await expect(board.trip).toContainText('다음 · 15:10학원');
    const place = await board.card('송지호').boundingBox();
    await board.whileStill(async () => {
      await board.foot('모두 승차 (3명)').click();
      await expect(board.foot('안전띠 확인')).toBeDisabled();
      await board.passCountdown();
    });
    await board.expectStatus('김민준', 'aboard');
    await board.expectHeads(3);
    await expect(board.trip).toContainText(`다음 · 15:16${PARK}`);
    expect(await board.card('송지호').boundingBox()).toEqual(place);
    await board.foot('안전띠 확인').click();
    await expectAccessible(page, 'a loop');
  });

  await test.step('on the way home, 학원 도착 is not first and asks', async () => {
    await board.button('김민준 더 보기').click();
    await expect(board.sheet).toContainText(/승차 정정.*학원 도착/);
    await board.sheet.getByRole('button', { name: '학원 도착' }).click();
    await board.button('보내지 않기').click();
  });

  await test.step('a child who is handed over is left out of the bulk alighting', async () => {
    await board.step('2명 하차');
    await board.expectStatus('최하은', 'aboard');
    await board.handOver('최하은', '할머니');
    const { events } = await academy.admin.call(getTrip, { params: (await first.board()).trip! });
    expect(events.at(-1)).toMatchObject({ studentName: '최하은', receivedBy: '할머니' });
    await board.step('강도윤 승차');
  });

  await test.step('a no-show tells the guardian, and so does undoing it', async () => {
    await board.noShow('박서준');
    await expect.poll(() => toldOf('박서준')).toBe(1);
    await board.correct('박서준');
    await board.expectStatus('박서준', 'waiting');
    await expect.poll(() => toldOf('박서준')).toBe(2);
    await board.board('박서준', '송지호');
  });

  await test.step('the head count is the van’s while the next class boards', async () => {
    await second.tap('boarding', [second.students[0]]);
    await board.expectHeads(4);
    await expect(page.getByTestId('other-runs')).toContainText('3부 순환');
    await board.allArrived(3);
    await board.expectHeads(1);
  });

  await test.step('the run’s end asks about a child who was never tapped', async () => {
    await expect(board.trip).toContainText('확인할 학생 1명');
    await board.button('윤채원 미탑승').click();
    await board.untilSent();
    await expect(page.getByTestId('untapped')).toBeHidden();
    await expect.poll(() => toldOf('윤채원')).toBe(1);
  });

  await test.step('the next loop has the hint, and the check that is still owed', async () => {
    await board.button('뒤로').click();
    await expect(page.getByText('2부 순환 · 빈 차 확인 필요')).toBeVisible();
    await page.getByTestId('run-2부 순환').click();
    await board.button('운행 메뉴').click();
    await board.button('다음 운행 · 16:10 3부 순환').click();
    await expect(board.card('윤채원')).toContainText('2부 순환 · 미탑승');
    await board.expectStatus('윤채원', 'waiting');
    await board.foot('앞 운행에서 남은 학생 없음').click();
    await expect(board.foot('한시우 승차')).toBeVisible();
    expect((await first.board()).trip?.emptyConfirmedAt).not.toBeNull();
  });
});

test('a pick-up that leaves empty, takes a guest and changes vans', async ({
  page,
  academy,
  clock,
  signIn,
  openDevice,
}) => {
  const { chaperone, driver, addRun } = await addCrewedVan(academy);
  const run = await addRun('1부 등원', '15:10', [
    ...comingIn(PARK, '강도윤', '김민준', '박서준'),
    ...comingIn(SCHOOL, '송지호', '이서연', '정예은'),
    ...comingIn(LIBRARY, '최하은', '한시우'),
  ]);
  for (const grade of ['초2', '초5']) await academy.addStudent({ name: '윤채원', grade }, []);
  await academy.admin.call(createVehicle, { body: { name: '2호차' } });
  const trip = async () => (await run.board()).trip;
  const board = boardPage(page);
  await signIn(page, chaperone, boardPath(run.route));

  await test.step('eight children fit, and the list gives way to a banner about the last', async () => {
    for (const { name } of run.students)
      await expect(board.card(name)).toBeInViewport({ ratio: 1 });
    await board.tapAlighting('한시우');
    await expect(page.getByText('한시우: 탑승 중이 아닙니다')).toBeVisible();
    await expect(board.button(`${PARK} 모두 승차 (3명)`)).not.toBeInViewport({ ratio: 1 });
    await expect(board.card('한시우')).toBeInViewport({ ratio: 1 });
  });

  await test.step('출발 starts a recorded trip, which can be closed while the van is empty', async () => {
    await board.foot('출발').click();
    await expect.poll(trip).toMatchObject({ state: 'active', pointCount: 1 });
    await board.foot('운행 마감').click();
    await expect(board.sheet).toContainText('한시우');
    await board.sheet.getByRole('button', { name: '운행 마감' }).click();
    await expect(board.trip).toContainText('운행 전');
  });

  await test.step('of three ticked, a no-show and a walker are not boarded', async () => {
    for (const name of ['강도윤', '김민준', '박서준']) await board.checkbox(name).check();
    await board.noShow('김민준');
    await run.tap('walking_departure', [run.students[2]]);
    await board.step('승차 알림 보내기 (1명)');
    expect((await run.statuses()).slice(0, 3)).toEqual(['aboard', 'waiting', 'walked']);
  });

  await test.step('any child is carried by their whole name, at a stop of the route', async () => {
    await board.search.fill('채원');
    await board.button('명단에 없는 학생 태우기').click();
    await board.button('명단에 넣기').click();
    await expect(board.sheet).toContainText('이 이름의 원생이 없습니다');
    await board.sheet.getByLabel('학생 이름').fill('윤채원');
    await board.button('명단에 넣기').click();
    await board.sheet.getByRole('radio', { name: /초5/ }).click();
    await board.sheet.getByRole('button', { name: /승하차 장소/ }).click();
    await board.button(`15:29 ${LIBRARY}`).click();
    await board.button('명단에 넣기').click();
    await expect(board.card('윤채원')).toBeInViewport();
    await expect(board.button(`${LIBRARY} 모두 승차 (3명)`)).toBeVisible();
    expect((await run.board()).students).toContainEqual(expect.objectContaining({ grade: '초5' }));
  });

  await test.step('everyone moves to another van, whose trip this phone records', async () => {
    await board.button('운행 메뉴').click();
    await board.button(/다른 차로 모두 옮기기/).click();
    await board.button('2호차').click();
    await board.button('모두 옮겼습니다').click();
    await board.foot('1호차에 남은 학생 없음').click();
    await board.expectHeads(1);
    await clock.advance(POINT_INTERVAL);
    expect(await trip()).toMatchObject({ vehicleName: '2호차' });
    await expect.poll(async () => (await trip())?.pointCount).toBeGreaterThan(0);
  });

  await test.step('the driver reads the next stops, and can record nothing', async () => {
    const cab = await openDevice();
    await signIn(cab, driver);
    await cab.getByTestId('run-1부 등원').click();
    await expect(cab.getByRole('heading', { level: 2 })).toHaveText([SCHOOL, LIBRARY, '학원']);
    await expect(cab.getByRole('button')).toHaveText(['', `${SCHOOL} 길 안내`]);
    await expectAccessible(cab, 'the driver’s board');
    await cab.evaluate('window.open = (address) => void (document.title = address)');
    await boardPage(cab).button(`${SCHOOL} 길 안내`).click();
    await expect(cab).toHaveTitle(`https://map.kakao.com/link/search/${encodeURI(SCHOOL)}`);
  });
});
