import { expect, type Page } from '@playwright/test';

/** Waits until the app would open with no signal. Needs `test.use({ serviceWorkers: 'allow' })`. */
export const untilInstalled = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
