import { fileURLToPath } from 'node:url';
import { getAcademy } from '@pickup/core/contract/academy';
import { listRoutes } from '@pickup/core/contract/routes';
import { listStudents } from '@pickup/core/contract/students';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/test.ts';

const fixture = (name: string) =>
  fileURLToPath(new URL(`../apps/server/test/rosters/${name}`, import.meta.url));

test('on a phone, a director adds a route and a student, and later erases them', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, field, open, save, select, tick } = rosterPage(page);
  await signIn(page, academy.admin);
  await open('노선');
  await button('노선 추가').click();
  await field('노선 이름').fill('1호차');
  await field('출발 시각').fill('930');
  await button('장소 추가').click();
  await field('1번째 장소').fill('푸른초');
  await expectAccessible(page, 'route form');
  await save();

  await open('학생');
  await button('학생 추가').click();
  await field('이름').fill('<b>민준');
  await field('보호자 이름').fill('박지영');
  await field('보호자 연락처').fill('010-000-1001');
  await tick('학원 도착');
  await button('노선 추가').click();
  await select('노선', '1호차');
  await button('푸른초').click();
  await tick('일');
  await button('저장').click();
  await expect(page.getByRole('alert')).toContainText('010-0000-1234처럼');
  await expectAccessible(page, 'student form');
  await field('보호자 연락처').fill('01000001001');
  await save();

  await open('노선');
  await button(/^09:30/).click();
  await field('1번째 장소').fill('푸른초 정문');
  await save();
  expect(await academy.admin.call(listStudents)).toMatchObject([
    {
      guardians: [{ mutedTypes: ['arrival'] }],
      rides: [{ stopName: '푸른초 정문', weekdays: [1, 2, 3, 4, 5, 6] }],
    },
  ]);

  await open('학생');
  await page.getByRole('searchbox').fill('1001');
  await button(/^<b>민준/).click();
  await expectAccessible(page, 'student');
  await button('학생 삭제').click();
  await button('학생 삭제').click();
  await expect(page.getByText('아직 학생이 없습니다')).toBeVisible();
  await button('삭제한 학생').click();
  await button(/^<b>민준/).click();
  await button('개인정보 영구 삭제').click();
  await button('개인정보 영구 삭제').click();
  await expect(page.getByText('삭제한 학생이 없습니다')).toBeVisible();
});

test('a director makes a loop, and saving a form neither loses a detail nor confirms a guess', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, field, open, pick, save, select, tick } = rosterPage(page);
  const { call } = academy.admin;
  const { chaperone } = await academy.addVan(['김민준'], { departureTime: '15:00' });
  const driver = await academy.addStaff({ name: '최기사' });
  const stored = () => Promise.all([call(listRoutes), call(listStudents), call(getAcademy)]);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin);

  async function edit(place: string, name: string | RegExp, fill?: () => Promise<void>) {
    await open(place);
    await button(name).click();
    if (place === '학생') await button('학생 정보 수정').click();
    await fill?.();
    await save();
    if (place === '학생') await button('닫기').click();
  }

  await edit('노선', '1호차', async () => {
    await field('시각: 1번째 장소').fill('1505');
    await button('장소 추가').click();
    await field('2번째 장소').fill('푸른초 정문');
    await field('시각: 2번째 장소').fill('1525');
    await field('출발 시각').fill('1510');
    await button('요일마다 다른 출발 시각').click();
    await field('수 출발').fill('1400');
  });
  await edit('학생', '김민준', async () => {
    await pick('등원');
    await pick('2번째 · 15:35');
    await field('늘 보이는 메모').fill('멀미');
    await pick('정해진 사람에게 인계');
    await field('인계받을 사람 1').fill('할머니');
  });
  await edit('학원 설정', '차량 추가', async () => {
    await field('차량 이름').fill('노랑이');
    await field('학생 좌석 수').fill('12');
    await tick('정미경');
    await select('기사님 계정', '최기사');
  });

  const made = await stored();
  const [[route], [student], { vehicles }] = made;
  expect(route).toMatchObject({
    weekdayTimes: [{ weekday: 3, departureTime: '14:00' }],
    visits: [
      { plannedTime: '15:15', orderStated: false },
      { plannedTime: '15:35', orderStated: true, stopId: route!.visits[0]!.stopId },
    ],
  });
  expect(student).toMatchObject({
    note: '멀미',
    handoverTo: ['할머니'],
    rides: [{ direction: 'to_academy', visitId: route!.visits[1]!.id, weekdaysStated: false }],
  });
  expect(vehicles).toMatchObject([
    { seats: 12, chaperoneIds: [chaperone.id], driverId: driver.id },
  ]);

  await edit('노선', '1호차');
  await edit('학생', '김민준');
  await edit('학원 설정', /^노랑이/);
  expect(await stored()).toEqual(made);
});

test('on a PC, a director corrects an import, records consent, and exports', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, chooseFile, open, pick, select, tick } = rosterPage(page);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin);
  await button('바로 가기').click();

  await chooseFile(fixture('bad-rows.csv'));
  await expect(page.getByText('엑셀이 전화번호를 반올림해 버렸습니다')).toBeVisible();
  await expectAccessible(page, 'preview');
  expect(await academy.admin.call(listRoutes)).toEqual([]);
  await button('1명 가져오기').click();

  await button('명단 가져오기').click();
  await page
    .getByRole('textbox')
    .fill('이름\t차량\t연락처\n김민준\t1호차\t010-0000-2001\n=1+1\t1호차\t010-0000-2002');
  await button('미리 보기').click();
  await expect(button('가져올 내용이 없습니다')).toBeDisabled();
  await select('연락처', '보호자 연락처');
  await pick(/^같은 학생/);
  await expect(button('2명 가져오기')).toBeEnabled();
  await expectAccessible(page, 'preview with a question');
  await button('2명 가져오기').click();

  await button('위치 링크 동의').click();
  await tick('모두 선택 (2명)');
  await tick(/^=1\+1/);
  await expectAccessible(page, 'consent');
  await button('동의 기록 (1명)').click();
  await expect(page.getByText('동의 없음')).toHaveCount(1);

  await open('학원 설정');
  const download = page.waitForEvent('download');
  await button('학생 명단').click();
  const exported = await (await download).path();
  await open('학생');
  await button('명단 가져오기').click();
  await chooseFile(exported);
  await expect(page.getByText('그대로2', { exact: true })).toBeVisible();
});
