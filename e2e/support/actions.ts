import type { Page } from '@playwright/test';

/**
 * Counts what a person does on the page from now on: each click, each press of Enter, and each
 * field typed. The browser reports them, so a test cannot leave one out.
 */
export async function countActions(page: Page): Promise<() => Promise<number>> {
  const key = 'actions-counted';
  await page.addInitScript(listen, key);
  await page.evaluate(listen, key);
  return () => page.evaluate((name) => Number(sessionStorage.getItem(name)), key);
}

/** Runs in the page. The count is kept in its session's storage, which outlasts a reload. */
function listen(key: string) {
  let fieldInUse: EventTarget | null = null;

  function count(field: EventTarget | null) {
    if (!field || field !== fieldInUse) {
      sessionStorage.setItem(key, String(Number(sessionStorage.getItem(key)) + 1));
    }
    fieldInUse = field;
  }

  addEventListener('pointerdown', () => count(null), true);
  addEventListener('keydown', (event) => event.key === 'Enter' && count(null), true);
  // Choosing a file is reported as input too.
  addEventListener('input', ({ target }) => count(target), true);
}
