import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import type { Page } from '@playwright/test';
import { fastify } from 'fastify';
import { serveWebApp } from '../apps/server/src/http/web-app.ts';
import { buildServiceWorker } from '../scripts/build/service-worker.ts';
import { ROOT } from '../scripts/project.ts';
import { boardPage, boardPath } from './support/board-page.ts';
import { untilInstalled } from './support/service-worker.ts';
import { expect, test } from './support/test.ts';

test.use({ serviceWorkers: 'allow' });

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app can be installed, opens with no signal, and caches only its own files', async ({
  page,
  context,
  academy,
  signIn,
}) => {
  const van = await academy.addVan(['김민준']);
  await signIn(page, van.chaperone);
  await untilInstalled(page);
  await page.goto(boardPath(van.route));
  await boardPage(page).expectStatus('김민준', 'waiting');

  const chromium = await context.newCDPSession(page);
  const { errors, data } = await chromium.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const cached = await cachedPaths(page);
  for (const { src } of JSON.parse(data!).icons) expect(cached).toContain(src);

  await page.goto('/ride');
  await page.goto('/api/v1/site');
  expect(await cachedPaths(page)).toEqual(cached);
  expect(cached.filter((path) => !/^\/(_expo|icons)\//.test(path))).toEqual([
    '/index.html',
    '/manifest.json',
  ]);

  await chromium.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto(boardPath(van.route));
  await boardPage(page).expectStatus('김민준', 'waiting');
  for (const path of ['/ride', '/family/today', '/trial?van=1', '/api/v1/site']) {
    const tab = await context.newPage();
    await expect(tab.goto(path), path).rejects.toThrow('ERR_INTERNET_DISCONNECTED');
  }
});

/** Serves a copy of the web app, which can be released again, or fail as a proxy does. */
async function serveCopy(folder: string) {
  const filter = (file: string) => !/\.(br|gz)$/.test(file);
  await cp(join(ROOT, 'apps/mobile/dist'), folder, { recursive: true, filter });
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (_, reply, done) => {
    if (site.state === 'up') done();
    if (site.state === 'down') void reply.code(502).send();
  });
  await serveWebApp(app, folder);
  const site = {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    state: 'up' as 'up' | 'down' | 'hanging',
    async release(name: string) {
      const index = join(folder, 'index.html');
      const html = await readFile(index, 'utf8');
      await writeFile(index, html.replace(/<body.*>/, `<body id="${name}">`));
      await buildServiceWorker(folder);
    },
    [Symbol.asyncDispose]: () => app.close(),
  };
  return site;
}

test('a new release reaches an open page, but never one in use', async ({ page }, testInfo) => {
  await using site = await serveCopy(testInfo.outputPath('site'));
  const body = page.locator('body');
  const email = page.getByLabel('이메일');
  await site.release('first');
  await page.goto(site.url);
  await untilInstalled(page);

  await test.step('it is fetched while someone types, and shown after an idle hour', async () => {
    await site.release('second');
    const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    await page.clock.fastForward(10 * MINUTE);
    await expect
      .poll(() => oldWorker.evaluate((old) => navigator.serviceWorker.controller !== old))
      .toBe(true);
    await email.pressSequentially('mi');
    await page.clock.fastForward(50 * MINUTE);
    await email.pressSequentially('kyung');
    await page.clock.fastForward(50 * MINUTE);
    await email.pressSequentially('@');
    await expect(email).toHaveValue('mikyung@');
    await expect(body).toHaveId('first');
    await page.clock.fastForward(HOUR);
    await expect(body).toHaveId('second');
  });

  for (const state of ['down', 'hanging'] as const) {
    await test.step(`it opens while the server is ${state}`, async () => {
      site.state = state;
      await page.reload();
      await expect(email).toBeVisible();
      await expect(body).toHaveId('second');
    });
  }

  await test.step('opening the app brings the latest at once', async () => {
    await site.release('third');
    // Even if the worker itself can no longer be updated.
    await rm(testInfo.outputPath('site/service-worker.js'));
    site.state = 'up';
    // On a busy machine the server may miss the worker's two seconds.
    await expect(async () => {
      await page.goto(site.url);
      expect(await body.getAttribute('id')).toBe('third');
    }).toPass();
  });
});
