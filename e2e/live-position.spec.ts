import { offsetBy } from '@pickup/core/geo';
import type { Page } from '@playwright/test';
import { startTileServer } from '../apps/server/test/tile-server.ts';
import { boardPage, boardPath } from './support/board-page.ts';
import { test as base, DESKTOP, expect, PHONE } from './support/test.ts';

const test = base.extend({
  serverOptions: async ({}, use) => {
    const { TILE_URL, close } = await startTileServer();
    await use({ env: { TILE_URL } });
    close();
  },
});

function driveTo(phone: Page, metres: number) {
  const { lat, lng } = offsetBy({ lat: 37.5, lng: 127 }, 0, metres);
  return phone.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 8 });
}

test('once its chaperone agrees, a van moves as it is watched', async ({
  page,
  server,
  academy,
  signIn,
  openDevice,
}) => {
  const guardians = [{ linkConsentAt: server.clock.now() }];
  const van = await academy.addVan([{ name: '김민준', guardians }], { direction: 'from_academy' });
  await server.db.updateTable('appUser').set({ liveConsent: null }).execute();
  let metres = 0;
  await driveTo(page, metres);
  await signIn(page, van.chaperone, boardPath(van.route));
  const board = boardPage(page);
  let pace: unknown;
  page.on('response', async (response) => {
    if (!response.url().endsWith('/position')) return;
    pace = await response.json().then(({ paceMs }) => paceMs, String);
  });

  /** Drives on until the phone keeps this pace and the viewer's marker has begun to glide. */
  async function expectGlide(viewer: Page, marker: string, wantedPace: number) {
    await expect(viewer.locator('.leaflet-tile-loaded').first()).toBeAttached();
    await expect(viewer.locator('.leaflet-map-pane')).toHaveCSS('position', 'absolute');
    await viewer.locator(marker).evaluate((element) => {
      element.addEventListener('transitionrun', () => (element.dataset.glided = 'yes'));
    });
    await expect(async () => {
      await driveTo(page, (metres += 10));
      expect(pace).toBe(wantedPace);
      expect(await viewer.locator(marker).getAttribute('data-glided')).toBe('yes');
    }).toPass();
  }

  await test.step('a consent from before is asked for again, without holding up a tap', async () => {
    await board.tapBoarding('김민준');
    await board.passCountdown();
    await expect(board.trip).toContainText('위치 1개 기록');
    await board.button('내용 보고 동의하기').click();
    await expect(board.sheet).toContainText('누가 보고 있을 때는 1초마다');
    await board.button('동의합니다').click();
    await expect(board.button('내용 보고 동의하기')).toBeHidden();
  });

  await test.step('Today calls for a position every five seconds, and a picked van every second', async () => {
    const desk = await openDevice({ viewport: DESKTOP });
    await signIn(desk, academy.admin);
    await expectGlide(desk, '.pin.van', 5000);
    const lane = desk.getByTestId('van-1호차').getByRole('button').first();
    await lane.click();
    await expectGlide(desk, '.pin.van', 1000);
    await desk.close();
    await expect.poll(() => driveTo(page, ++metres).then(() => pace)).toBe(30_000);
  });

  await test.step('a guardian follows it until the child gets off', async () => {
    const guardian = await openDevice({ viewport: PHONE });
    await guardian.goto(/http\S+/.exec(server.sent[0]!.text)![0]);
    await expectGlide(guardian, '.van-marker', 1000);
    await van.tap('alighting', van.students);
    await expect(guardian.locator('.van-marker')).toBeHidden();
  });
});
