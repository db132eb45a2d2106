// Retakes the pictures in docs/images, on a throwaway trial.
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mock } from 'node:test';
import { listRoutes } from '@pickup/core/contract/routes';
import { listTrips } from '@pickup/core/contract/trips';
import { addDays, SECOND, seoulDay, seoulMoment, weekdayOf } from '@pickup/core/seoul-time';
import { chromium, type Page } from '@playwright/test';
import { actAs } from '../apps/server/dev/trial/act-as.ts';
import { driveRun } from '../apps/server/dev/trial/drive-run.ts';
import { STAFF } from '../apps/server/dev/trial/hanbit.ts';
import { startTrial } from '../apps/server/dev/trial/index.ts';
import { openTrialSite } from '../apps/server/src/cli/site.ts';
import { buildPages } from '../scripts/build/pages.ts';
import { boardPage } from './support/board-page.ts';
import { executablePath } from './support/chromium.ts';
import { DESKTOP, PHONE } from './support/screens.ts';

await buildPages();

// The pictures show last Wednesday's afternoon, whenever they are taken.
const today = seoulDay(Date.now());
const wednesday = addDays(today, -weekdayOf(today) - 4);
const at = (time: string) => seoulMoment(wednesday, time).getTime();
mock.timers.enable({ apis: ['Date'], now: at('14:32') });

await using folder = await mkdtempDisposable(join(tmpdir(), 'pickup-pictures-'));
await using site = await openTrialSite({ DATA_DIR: folder.path, PORT: '0', TILE_URL: '' });
await using running = new AsyncDisposableStack();
const trial = running.adopt(await startTrial(site), ({ close }) => close());
const browser = running.use(await chromium.launch({ executablePath }));

async function open(viewport: typeof PHONE, url: string) {
  const page = await browser.newPage({
    viewport,
    locale: 'ko-KR',
    deviceScaleFactor: viewport === PHONE ? 2 : 1.5,
    permissions: ['geolocation'],
    geolocation: { latitude: 37.4945, longitude: 127.0634, accuracy: 8 },
  });
  await page.clock.setFixedTime(Date.now());
  await page.goto(url);
  return page;
}

async function signIn(viewport: typeof PHONE, who: keyof typeof trial.signIns) {
  const page = await open(viewport, `${trial.url}/login`);
  await page.locator('input').first().fill(trial.signIns[who].email);
  await page.locator('input[type=password]').fill(trial.signIns[who].password);
  await page.keyboard.press('Enter');
  return page;
}

async function take(page: Page, name: string) {
  await page.screenshot({ path: join(import.meta.dirname, `../docs/images/${name}.png`) });
  console.log(`docs/images/${name}.png`);
}

/** Drives a run from its departure time, to its end or until the clock shows `stopAt`. */
async function drive(who: keyof typeof STAFF, leaves: string, stopAt = '23:59') {
  const phone = actAs(trial.services, STAFF[who]);
  const route = (await phone(listRoutes)).find(({ departureTime }) => departureTime === leaves);
  const stopped = Promise.withResolvers<undefined>();
  const until = async (moment: number) => {
    if (moment > at(stopAt)) await new Promise(() => stopped.resolve(undefined));
    mock.timers.setTime(moment);
  };
  await until(at(leaves));
  await Promise.race([driveRun(phone, { now: Date.now, until }, route!.id), stopped.promise]);
}

const phone = await signIn(PHONE, 'chaperone');
const board = boardPage(phone);
await phone.getByTestId('run-1호차 등원').waitFor();
await take(phone, 'home');
await phone.getByTestId('run-1호차 등원').click();
for (const name of ['김민준', '이서연']) await board.checkbox(name).check();
await take(phone, 'board-boarding');
await board.board('김민준', '이서연', '박서준');
await phone.getByText('위치 1개 기록').waitFor();
await phone.clock.setFixedTime(Date.now() + 24 * SECOND);
await phone.getByText('00:24').waitFor();
await board.tapAlighting('이서연');
await take(phone, 'board-trip');
await board.cancel('이서연');
await board.allArrived(3);
await board.button('차량에 남은 학생 없음').click();
await phone.getByText('빈 차 확인을 기록했습니다').waitFor();
await phone.close();

await drive('simulator', '15:30');
await drive('chaperone', '17:10');
await drive('simulator', '18:10', '18:14');
const desk = await signIn(DESKTOP, 'director');
await desk.locator('.leaflet-marker-icon').first().waitFor();
await take(desk, 'today');
const director = actAs(trial.services, STAFF.director);
const trips = await director(listTrips, { query: { date: addDays(wednesday, -1) } });
const trip = trips.find(({ routeName }) => routeName === '1호차 1부 하원·2부 등원');
await desk.goto(`${trial.url}/admin/trips/${trip!.id}`);
await desk.locator('.leaflet-marker-icon').first().waitFor();
await take(desk, 'trip');

const guardian = await open(PHONE, trial.viewerUrl);
const link = guardian.getByText('송채원 학생이 18:10').getByRole('link').first();
await link.waitFor();
await guardian.addStyleTag({ content: '.guide { display: none }' });
await take(guardian, 'messages');
await guardian.goto((await link.getAttribute('href'))!);
await guardian.locator('.leaflet-marker-icon').first().waitFor();
await take(guardian, 'guardian');
