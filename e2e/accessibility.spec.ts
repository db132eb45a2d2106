import { globSync } from 'node:fs';
import { uploadPoints } from '@pickup/core/contract/trips';
import type { Page } from '@playwright/test';
import { createFakeDispatcher } from '../apps/server/dev/fake-dispatcher.ts';
import { addUser } from '../apps/server/test/academy.ts';
import { DESKTOP, expect, expectAccessible, SMALL_PHONE, test } from './support/test.ts';

/** Read from the router's files, so that a new screen is checked without being listed. */
const SCREENS = globSync('**/*.tsx', { cwd: new URL('../apps/mobile/src/app/', import.meta.url) })
  .filter((file) => !/(_layout|\+not-found)\.tsx$/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
  // The root only leads on to a first screen.
  .filter((path) => path !== '');

const SIGNED_OUT = ['/login', '/signup', '/reset-password'];
const UNLINKED = '/pending';

/** Runs in the page. Finds text that lies beyond the window's side, where nothing scrolls to it. */
function textBeyondTheEdge() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.textContent || element.outerHTML);
}

async function checkScreen(page: Page, path: string) {
  await page.goto(path);
  const looks = [
    { colorScheme: 'light', size: SMALL_PHONE },
    { colorScheme: 'dark', size: DESKTOP },
  ] as const;
  for (const { colorScheme, size } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page).toHaveURL(path);
    const name = `${path}, ${colorScheme}, ${size.width} dp`;
    await expectAccessible(page, name);
    expect.soft(await page.evaluate(textBeyondTheEdge), `overflow of ${name}`).toEqual([]);
  }
}

test.use({ serverOptions: { dispatcher: createFakeDispatcher() } });

test('every screen is accessible, and fits a small phone', async ({
  page,
  server,
  academy,
  signIn,
  openDevice,
}) => {
  test.slow();
  const newcomer = await openDevice();
  for (const path of SIGNED_OUT) await checkScreen(newcomer, path);
  await signIn(newcomer, await addUser(server));
  await checkScreen(newcomer, UNLINKED);
  await newcomer.close();

  const unreachable = { name: '이서연', guardians: [{ phone: '+821000009001' }] };
  const longNamed = {
    name: '알렉산드라 크리스티나 김',
    stopName: '래미안대치팰리스아파트 1단지 후문 버스 정류장 앞',
  };
  const van = await academy.addVan(['김민준', unreachable, longNamed], {
    name: '1호차 월수금 초등 고학년 두 번째 하원',
  });
  await van.tap('boarding', van.students.slice(1));
  const trip = (await van.board()).trip!;
  const sentAt = server.clock.now().toISOString();
  const points = [{ recordedAt: sentAt, lat: 37.4996, lng: 127.0628 }];
  await van.chaperone.call(uploadPoints, { params: trip, body: { sentAt, points } });

  await signIn(page, academy.admin);
  for (const screen of SCREENS.filter((path) => ![...SIGNED_OUT, UNLINKED].includes(path))) {
    await checkScreen(page, screen.replace('[routeId]', van.route.id).replace('[id]', trip.id));
  }
});
