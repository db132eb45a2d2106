// Retakes the pictures in docs/images, on a throwaway trial.
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mock } from 'node:test';
import { listRoutes } from '@pickup/core/contract/routes';
import { listStudents, updateStudent } from '@pickup/core/contract/students';
import { listTrips } from '@pickup/core/contract/trips';
import { addDays, seoulDay, seoulMoment, weekdayOf } from '@pickup/core/seoul-time';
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
mock.timers.enable({ apis: ['Date'], now: at('14:00') });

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

/** Drives the run that `leaves` then, from `startAt` to its end or until the clock shows `stopAt`. */
async function drive(who: keyof typeof STAFF, leaves: string, stopAt = '23:59', startAt = leaves) {
  const phone = actAs(trial.services, STAFF[who]);
  const route = (await phone(listRoutes)).find(({ departureTime }) => departureTime === leaves);
  const stopped = Promise.withResolvers<undefined>();
  const until = async (moment: number) => {
    if (moment > at(stopAt)) await new Promise(() => stopped.resolve(undefined));
    mock.timers.setTime(moment);
  };
  await until(at(startAt));
  await Promise.race([driveRun(phone, { now: Date.now, until }, route!.id), stopped.promise]);
}

const LOOP = '1호차 1부 하원·2부 등원';

const director = actAs(trial.services, STAFF.director);

// The trial leaves weekdays unstated, so that it can be tried on any day.
for (const student of await director(listStudents)) {
  const rides = student.rides.map((ride) => ({ ...ride, weekdays: [1, 2, 3, 4, 5] }));
  await director(updateStudent, { params: student, body: { ...student, rides } });
}

await drive('chaperone', '14:15');
await drive('simulator', '14:15');
mock.timers.setTime(at('15:24'));

const phone = await signIn(PHONE, 'chaperone');
const board = boardPage(phone);
await phone.getByTestId(`run-${LOOP}`).waitFor();
await take(phone, 'home');
await phone.getByTestId(`run-${LOOP}`).click();
for (const name of ['김민준', '이서연']) await board.checkbox(name).check();
await take(phone, 'board-boarding');
await phone.close();

// A minute late, so that the family's page shows it still on its way.
await drive('simulator', '15:25', '15:28', '15:26');
await drive('chaperone', '15:25', '15:28');
mock.timers.setTime(at('15:28'));
const onTheRoad = await signIn(PHONE, 'chaperone');
await onTheRoad.getByTestId(`run-${LOOP}`).click();
await boardPage(onTheRoad).tapAlighting('박서준');
// On a slow machine, the picture would outlast the countdown.
await onTheRoad.clock.pauseAt(Date.now());
await take(onTheRoad, 'board-trip');
await boardPage(onTheRoad).cancel('박서준');
await onTheRoad.close();

const desk = await signIn(DESKTOP, 'director');
await desk.locator('.leaflet-marker-icon').first().waitFor();
await take(desk, 'today');
await desk.goto(`${trial.url}/admin/week`);
await desk.getByText('15:25').first().waitFor();
await take(desk, 'week');
const trips = await director(listTrips, { query: { date: addDays(wednesday, -1) } });
await desk.goto(`${trial.url}/admin/trips/${trips.find((it) => it.routeName === LOOP)!.id}`);
await desk.locator('.leaflet-marker-icon').first().waitFor();
await take(desk, 'trip');

const messages = await open(PHONE, trial.viewerUrl);
await messages.getByRole('article').first().waitFor();
await messages.addStyleTag({ content: '.guide { display: none }' });
await take(messages, 'messages');

const family = await open(PHONE, `${trial.url}/family`);
await family.getByLabel('휴대폰 번호').fill('010-0000-3002');
await family.keyboard.press('Enter');
const [code] = /\d{6}/.exec(await messages.getByText('인증번호는').innerText())!;
await family.getByLabel('인증번호').fill(code);
await family.keyboard.press('Enter');
await family.locator('.leaflet-marker-icon').first().waitFor();
await take(family, 'guardian');
