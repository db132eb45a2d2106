import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { addAcademy, type TestAcademy, type TestUser } from '../../apps/server/test/academy.ts';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../apps/server/test/server.ts';
import { guard } from './guard.ts';
import { givePassword } from './password.ts';

export { expect };
export { expectAccessible } from './accessibility.ts';
export { DESKTOP, PHONE, SMALL_PHONE } from './screens.ts';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestServerOptions;
  /** The real server, with a database that belongs to this test. */
  server: TestServer;
  academy: TestAcademy;
  /** Moves the server and every browser together, firing the browsers' timers that fall due. */
  clock: { advance: (millis: number) => Promise<void>; set: (moment: string) => Promise<void> };
  /** Leaves the page on `path`, or else on the user's first screen. */
  signIn: (page: Page, user: TestUser, path?: string) => Promise<void>;
  /** Another phone or PC, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Puts a context on the server's clock and under the guard. */
  adopt: (context: BrowserContext) => Promise<BrowserContext>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  academy: async ({ server }, use) => use(await addAcademy(server)),

  adopt: async ({ server }, use) => {
    const faults: string[] = [];
    await use(async (context) => {
      guard(context, (fault) => faults.push(fault));
      await context.clock.install({ time: server.clock.now() });
      return context;
    });
    expect(faults, 'page errors and outside requests').toEqual([]);
  },

  context: async ({ adopt, context }, use) => use(await adopt(context)),

  openDevice: async ({ adopt, browser }, use) => {
    await using opened = new AsyncDisposableStack();
    await use(async (options) => {
      const context = await adopt(opened.use(await browser.newContext(options)));
      return context.newPage();
    });
  },

  clock: async ({ server, browser }, use) => {
    const advance = async (millis: number) => {
      server.clock.advance(millis);
      await Promise.all(browser.contexts().map((context) => context.clock.fastForward(millis)));
    };
    await use({
      advance,
      set: (moment) => advance(Date.parse(moment) - server.clock.now().getTime()),
    });
  },

  signIn: ({ server }, use) =>
    use(async (page, user, path) => {
      const { email, password } = await givePassword(server, user);
      await page.goto('/login');
      await page.locator('input').first().fill(email);
      await page.locator('input[type=password]').fill(password);
      await page.keyboard.press('Enter');
      await page.waitForURL((url) => !['/login', '/'].includes(url.pathname));
      if (path) await page.goto(path);
    }),
});
