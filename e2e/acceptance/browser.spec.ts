import type { Page } from '@playwright/test';
import { createFakeDispatcher } from '../../apps/server/dev/fake-dispatcher.ts';
import { expect, test } from '../support/test.ts';
import { CHECKS } from './checks.ts';
import type { Driver, Target } from './driver.ts';
import { stageOn } from './stage.ts';

function locate(page: Page, target: Target) {
  const exact = true;
  if (typeof target === 'string' || target instanceof RegExp)
    return page.getByText(target, { exact });
  if ('id' in target) return page.getByTestId(target.id);
  if ('label' in target) return page.getByLabel(target.label, { exact });
  return page.getByRole('button', { name: target.button, exact });
}

/** Runs in the page. */
function countWatches() {
  const { geolocation } = navigator;
  const [watch, clear] = [
    geolocation.watchPosition.bind(geolocation),
    geolocation.clearWatch.bind(geolocation),
  ];
  const watches = new Set<number>();
  geolocation.watchPosition = (...args) => {
    const id = watch(...args);
    watches.add(id);
    return id;
  };
  geolocation.clearWatch = (id) => {
    clear(id);
    watches.delete(id);
  };
  Object.assign(window, { watches });
}

function browserDriver(newPage: () => Promise<Page>, pass: Driver['pass']): Driver {
  let current: Page | undefined;
  let dialled: string | undefined;
  const page = () => current!;
  const find = (target: Target) => locate(page(), target).filter({ visible: true }).first();

  return {
    async install() {
      await current?.context().close();
      current = await newPage();
      await current.addInitScript(countWatches);
      // A `tel:` address goes to another program, which only the browser's own protocol reports.
      const browser = await current.context().newCDPSession(current);
      const noteCall = ({ url }: { url: string }) => {
        if (url.startsWith('tel:')) dialled = url;
      };
      browser.on('Page.frameRequestedNavigation', noteCall).on('Page.windowOpen', noteCall);
      await browser.send('Page.enable');
      await current.goto('/');
    },
    open: (path) => page().goto(path),
    tap: (target) => find(target).click(),
    type: (target, text) => find(target).fill(text),
    see: (target, text = '') => expect(find(target)).toContainText(text),
    seeNo: (target) => expect(find(target)).toBeHidden(),
    read: (target) => find(target).innerText(),
    pass,
    setAirplaneMode: (on) => page().context().setOffline(on),
    dialled: () => Promise.resolve(dialled),
    isUsingLocation: () => page().evaluate<boolean>('watches.size > 0'),
    eventually: (assertion) => expect(assertion).toPass({ intervals: [50], timeout: 20_000 }),
  };
}

test.use({ serverOptions: { dispatcher: createFakeDispatcher() } });

test('the acceptance checks', async ({ server, openDevice, clock }) => {
  test.slow();
  const app = browserDriver(() => openDevice({ locale: 'en-US' }), clock.advance);
  for (const [name, check] of Object.entries(CHECKS)) {
    await test.step(name, () => check(app, stageOn(server)));
  }
});
