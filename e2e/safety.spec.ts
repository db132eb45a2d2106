import { createException } from '@pickup/core/contract/exceptions';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { uploadPoints } from '@pickup/core/contract/trips';
import { offsetBy } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { startTileServer } from '../apps/server/test/tile-server.ts';
import { test as base, DESKTOP, expect, expectAccessible } from './support/test.ts';

const test = base.extend({
  serverOptions: async ({}, use) => {
    const { TILE_URL, close } = await startTileServer();
    await use({ watchdog: true, env: { TILE_URL } });
    close();
  },
});
test.use({ viewport: DESKTOP });

const VAN = '<b>1호차';
const ROUTE = '<b>1호차 등원';

/** Ten minutes of a curve, with a spike at its third fix and a tunnel halfway. */
const curveFrom = (start: Date) =>
  Array.from({ length: 21 }, (_, n) => ({
    ...offsetBy(
      { lat: n === 2 ? 35 : 37.5, lng: 127 },
      600 * Math.cos(n / 4),
      900 * Math.sin(n / 4),
    ),
    recordedAt: new Date(start.getTime() + n * POINT_INTERVAL).toISOString(),
  })).toSpliced(9, 5);

test('the director follows a van, hears of a child left in it, and files its record', async ({
  page,
  server,
  academy,
  clock,
  signIn,
}) => {
  const vehicle = await server.db
    .insertInto('vehicle')
    .values({ academyId: academy.id, name: VAN, driverName: '최기사', createdAt: '2027-03-06' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const van = await academy.addVan(['김민준', '이서연', '박서준'], {
    name: ROUTE,
    direction: 'to_academy',
    vehicleId: vehicle.id,
  });
  const [minjun, seoyeon, seojun] = van.students;
  const { call } = van.chaperone;
  const run = page.getByTestId(`today-${ROUTE}`);
  const map = page.getByTestId('map');
  await signIn(page, academy.admin);
  await expect(run).toContainText('대기 3');

  const points = curveFrom(server.clock.now());
  const notices = await van.tap('boarding', van.students);
  const trip = { params: { id: notices[0]!.tripId! } };

  await test.step('taps, a no-show and the van appear by themselves', async () => {
    await expect(run).toContainText('탑승 중 3');
    await call(confirmBelts, trip);
    const mistake = notices.find(({ studentId }) => studentId === seojun!.id);
    await call(withdrawEvent, { params: { id: mistake!.eventId! } });
    await call(createException, {
      body: { kind: 'no_show', studentId: seojun!.id, routeId: van.route.id },
    });
    await expect(page.getByTestId('concern-noShow')).toContainText('박서준');

    await clock.advance(10 * MINUTE);
    await call(uploadPoints, {
      ...trip,
      body: { sentAt: server.clock.now().toISOString(), points },
    });
    await expect(map).toContainText(VAN);
    await expect(map.locator('.leaflet-tile-loaded').first()).toBeAttached();
  });

  await test.step('a child left aboard is an alert, and ㄱㅁㅈ finds him', async () => {
    await van.tap('arrival', [seoyeon]);
    await clock.advance(3 * MINUTE);
    await expect(page.getByTestId('alert-left_at_academy')).toContainText('김민준');
    await expect(map).toContainText('3분 전');
    await expectAccessible(page);

    await page.getByRole('searchbox').fill('ㄱㅁㅈ');
    await expect(page.getByTestId('day-김민준')).toContainText(/탑승 중.*15:0\d승차.*카카오톡/);
    await page.getByRole('searchbox').clear();
  });

  await test.step('with no stream, the poll clears the alert', async () => {
    await page.route('**/api/v1/live', (route) => route.abort());
    await page.reload();
    await expect(page.getByTestId('alert-left_at_academy')).toBeVisible();
    await van.tap('arrival', [minjun]);
    await call(confirmEmptyVan, trip);
    await expect(async () => {
      await clock.advance(5000);
      await expect(page.getByTestId('alert-left_at_academy')).toBeHidden({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await expect(run).toContainText('운행 종료');
  });

  await test.step('the trip shows its gap and its correction, or else its points', async () => {
    await page.locator('a[href="/admin/trips"]').click();
    await page.getByRole('button', { name: ROUTE, exact: true }).click();
    await expect(map.locator('path.path')).toHaveCount(2);
    await expect(page.getByRole('listitem').filter({ hasText: '정정' })).toContainText('박서준');
    await expect(page.getByText('위치 기록 끊김 3분')).toBeVisible();
    const entry = (hasText: string) => page.getByRole('listitem').filter({ hasText });
    await expect(entry('학원에서 내리지 않음')).toContainText(/김민준.*해제/);
    await expect(entry('빈 차 확인')).toContainText('정미경');
    await expectAccessible(page);

    await page.route('**/leaflet-map-*.js', (route) => route.abort());
    await page.reload();
    await expect(page.getByRole('table').getByRole('row')).toHaveCount(points.length + 1);
  });

  await test.step('the quarter’s record downloads and prints', async () => {
    await page.locator('a[href="/admin/safety"]').click();
    await expect(
      page.getByText('운행 1회 · 안전띠 확인 1회 · 빈 차 확인 1회 · 미운행 2일'),
    ).toBeVisible();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: '엑셀 파일 받기' }).click();
    expect((await download).suggestedFilename()).toBe('안전운행기록-2027-Q1-b-1호차.xlsx');

    await page.addInitScript('window.print = () => (document.body.dataset.printed = "yes")');
    await page.getByRole('button', { name: '인쇄' }).click();
    await expect(page.frameLocator('iframe').locator('[data-printed]')).toContainText('최기사');
  });
});

test('one press answers an alert, and the director is shown the third, and a stalled watchdog', async ({
  page,
  server,
  academy,
  clock,
  signIn,
}) => {
  const van = await academy.addVan(['김민준', '이서연']);
  await van.tap('boarding', van.students);
  await van.tap('arrival', [van.students[1]]);
  await signIn(page, academy.admin);
  await page.goto(`/board/${van.route.id}`);

  const alert = page.getByTestId('alert-left_at_academy');
  for (let answers = 0; answers < 3; answers++) {
    await clock.advance(3 * MINUTE);
    await alert.getByRole('button', { name: '차 안에 있는 것을 봤어요' }).click();
    await expect(alert).toBeHidden();
  }

  await page.goto('/admin/today');
  await expect(page.getByTestId('repeated-sighting')).toContainText(/김민준.*3번/);

  // The last good sweep was five minutes ago, and no other can be recorded.
  await server.db.transaction().execute(async (db) => {
    await sql`lock table watchdog_turn`.execute(db);
    await sql`update watchdog_turn set swept_at = now() - interval '5 minutes'`.execute(db);
    await sql`alter table watchdog_turn add check (false) not valid`.execute(db);
  });
  await page.reload();
  await expect(page.getByTestId('watchdog-behind')).toContainText('5분째');
});
