import { createVehicle } from '@pickup/core/contract/academy';
import { carryChild } from '@pickup/core/contract/board';
import { MINUTE } from '@pickup/core/seoul-time';
import { rosterPage } from './support/roster-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test.use({ serverOptions: { watchdog: true } });

test('Today has one head count for a van, and is not green while anything is late or missed', async ({
  page,
  academy,
  clock,
  signIn,
}) => {
  const { id: vehicleId } = await academy.admin.call(createVehicle, { body: { name: '1호차' } });
  const onMondays = (name: string) => ({ name, weekdays: [1] });
  const inward = await academy.addVan([onMondays('이서연')], {
    name: '2부 등원',
    direction: 'to_academy',
    departureTime: '15:00',
    vehicleId,
  });
  const homeward = await academy.addVan([], {
    name: '1부 하원',
    direction: 'from_academy',
    departureTime: '15:30',
    vehicleId,
  });
  const minjun = await academy.addStudent(onMondays('김민준'), [
    inward.route.id,
    homeward.route.id,
  ]);
  const seojun = await academy.addStudent({ name: '박서준' }, []);
  const van = page.getByTestId('van-1호차');
  const allWell = page.getByText('타지 못한 학생이 없습니다');
  const { button, pick, save } = rosterPage(page);

  await signIn(page, academy.admin);
  await expect(allWell).toBeVisible();
  await expect(page.getByTestId('child-counts')).toContainText('2탈 예정');

  await clock.advance(25 * MINUTE);
  await expect(page.getByTestId('concern-late')).toContainText('2부 등원');
  await expect(allWell).toBeHidden();

  await inward.tap('boarding', inward.students);
  await homeward.chaperone.call(carryChild, { params: homeward.route, body: { name: '박서준' } });
  await homeward.tap('boarding', [seojun]);
  await expect(van).toContainText('2명 탑승');
  await expect(page.getByTestId('concern-carried')).toContainText('박서준');

  await inward.tap('arrival', inward.students);
  await expect(page.getByTestId('concern-missed')).toContainText('김민준');
  await expect(allWell).toBeHidden();
  await button(/^승차 누락 1명/).click();
  await expectAccessible(page);
  await button(/^김민준/).click();

  await homeward.tap('boarding', [minjun]);
  await homeward.tap('alighting', [minjun]);
  const day = page.getByTestId('day-김민준');
  await expect(day).toContainText(/하차 완료.*승차 누락2부 등원.*승차 · 학원.*하차 · 푸른초 정문/);
  await expect(day).not.toContainText('승차 예정');

  await button('결석으로 남기기').click();
  await pick('2부 등원');
  await save();
  await expect(allWell).toBeVisible();
});

test('namesakes are told apart on Today and in both notice logs', async ({
  page,
  academy,
  signIn,
}) => {
  const van = await academy.addVan([
    { name: '김민준', grade: '초3' },
    { name: '김민준', grade: '초5' },
  ]);
  await van.tap('boarding', [van.students[1]]);
  await signIn(page, academy.admin);
  await expect(page.getByTestId('van-1호차')).toContainText('탑승 중 1김민준 (초5)');
  for (const path of ['/admin/notices', `/board/${van.route.id}/notices`]) {
    await page.goto(path);
    await expect(page.getByTestId('notice')).toContainText('김민준 (초5) · 승차');
  }
});
