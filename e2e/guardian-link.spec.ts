import { putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import { MINUTE } from '@pickup/core/seoul-time';
import type { Response } from '@playwright/test';
import type { TestAcademy } from '../apps/server/test/academy.ts';
import { addGuardianVan } from '../apps/server/test/guardian-van.ts';
import type { TestServer } from '../apps/server/test/server.ts';
import { startTileServer } from '../apps/server/test/tile-server.ts';
import { test as base, expect, expectAccessible, SMALL_PHONE } from './support/test.ts';

const test = base.extend<{ tiles: Awaited<ReturnType<typeof startTileServer>> }>({
  tiles: async ({}, use) => {
    const tiles = await startTileServer();
    await use(tiles);
    tiles.close();
  },
  serverOptions: ({ tiles }, use) => use({ env: { TILE_URL: tiles.TILE_URL } }),
});

/** The fourth trip of a van has just left, and the link is the one in the guardian's message. */
async function sendLink(server: TestServer, academy: TestAcademy) {
  await server.db.updateTable('academy').set({ phone: '02-000-1234' }).execute();
  await academy.admin.call(putLinkSettings, { body: { approachMessages: true } });
  const van = await addGuardianVan(server, academy);
  await van.driveThreeDays();
  server.clock.set('2027-03-11T15:01:00+09:00');
  const trip = await van.depart();
  const texts = () =>
    server.sent.filter(({ recipient }) => recipient === van.guardian.phone).map(({ text }) => text);
  const boarding = () => texts().find((text) => text.includes('15:01'));
  await expect.poll(boarding).toContain('승차했습니다');
  await trip.driveTo(120);
  return { van, trip, texts, link: /http\S+/.exec(boarding()!)![0] };
}

test('a guardian follows the link through the ride, and no further', async ({
  page,
  server,
  academy,
  tiles,
}) => {
  const { van, trip, texts, link } = await sendLink(server, academy);
  const responses: Response[] = [];
  page.on('response', (response) => responses.push(response));
  const headline = page.locator('.headline');
  const marker = page.locator('.van-marker');

  await test.step('a link preview learns no name, and is not a viewing', async () => {
    expect(await (await fetch(link)).text()).not.toMatch(/김민준|한빛영어/);
    const viewings = server.db.selectFrom('auditEntry').where('action', '=', 'link_viewed');
    expect(await viewings.select('id').execute()).toEqual([]);
  });

  await test.step('the page shows this child, the van and the time, in 100 KB', async () => {
    await page.goto(link);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('김민준 학생');
    await expect(page.getByRole('status')).toHaveText('탑승 중');
    await expect(headline).toHaveText('푸른아파트 정문 도착 예정 15:13 약 10분 뒤');
    await expect(marker).toBeVisible();
    await expect(page.getByText(/\d+초 전 위치/)).toBeVisible();
    await expect(page.getByRole('link', { name: '전화' })).toHaveAttribute('href', 'tel:020001234');
    await expectAccessible(page);

    expect(responses.filter((response) => new URL(response.url()).origin !== server.url)).toEqual(
      [],
    );
    const own = responses.filter(
      (response) => response.url().startsWith(server.url) && !response.url().endsWith('/ride/van'),
    );
    const sizes = await Promise.all(own.map((response) => response.request().sizes()));
    expect(sizes.reduce((sum, size) => sum + size.responseBodySize, 0)).toBeLessThan(100_000);
    await expect.poll(() => tiles.requests[0]?.headers.referer).toBe(`${server.url}/`);
  });

  await test.step('it moves by itself, and the message that was asked for comes', async () => {
    await page.getByRole('switch', { name: '하원 차량이 올 때' }).click();
    await expect(page.getByRole('switch')).toBeChecked();
    await trip.driveTo(420);
    await expect(headline).toContainText('약 5분 뒤');
    await expect.poll(() => texts().at(-1)).toContain('약 5분 뒤');
    await expect(page.locator('body')).not.toContainText(/이서연|박서준|은행|호수/);
  });

  await test.step('once the child is off there is no position, while the van drives on', async () => {
    expect(await trip.driveTo(840)).toMatchObject({ state: 'active' });
    await expect(page.getByRole('status')).toHaveText('하차 완료');
    await expect(headline).toHaveText('하차 시각 15:13');
    await expect(marker).toHaveCount(0);
    const view = responses.findLast((response) => response.url().includes('/ride/view'))!;
    expect(await view.text()).not.toMatch(/"lat"|"lng"|37\.\d{4}|127\.\d{4}/);
  });

  await test.step('an absence is said, confirmed and undone', async () => {
    await page.getByRole('checkbox', { name: '내일' }).click();
    await page.getByRole('checkbox', { name: '3월 15일' }).click();
    await page.getByRole('button', { name: '결석 알리기 (2일)' }).click();
    await expect.poll(() => texts().join()).toContain('3월 12일(금), 3월 15일(월)');
    await page.getByRole('button', { name: '3월 12일(금) 결석 취소' }).click();
    await expect(page.getByRole('alert')).toContainText('결석을 취소했습니다');
    await expect(page.getByRole('button', { name: '결석 취소' })).toHaveCount(1);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);
  });

  await test.step('a revoked link empties the page that is open', async () => {
    await academy.admin.call(revokeLinks, { params: van.child });
    await page.clock.fastForward(MINUTE);
    await expect(page.getByRole('heading')).toHaveText(['열 수 없는 링크입니다']);
  });
});

test('with no map the page still gives status and time, and offline it stops promising', async ({
  page,
  server,
  academy,
}) => {
  const { link } = await sendLink(server, academy);
  await page.setViewportSize(SMALL_PHONE);
  await page.route('**/leaflet-map-*.js', (route) => route.abort());
  await page.goto(link);
  await expect(page.getByText('지도를 불러오지 못했습니다')).toBeVisible();
  await expect(page.getByRole('status')).toHaveText('탑승 중');
  await expect(page.locator('.headline')).toContainText('15:13');

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SMALL_PHONE.width);

  await page.context().setOffline(true);
  await page.clock.fastForward(2 * MINUTE);
  await expect(page.getByText('다시 연결하는 중입니다')).toBeVisible();
  await expect(page.getByText('2분 전 위치')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('15:13');
});
