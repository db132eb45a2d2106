// The browser's own copy of the app's encrypted store.
import type { Page } from '@playwright/test';

const inStore = <Result>(page: Page, request: string) =>
  page.evaluate<Result>(`(async () => {
    const done = (it) => new Promise((resolve) => (it.onsuccess = () => resolve(it.result)));
    const database = await done(indexedDB.open('keyval-store'));
    return done(database.transaction('keyval', 'readwrite').objectStore('keyval').${request});
  })()`);

export const storedNames = (page: Page) => inStore<string[]>(page, 'getAllKeys()');

export const damageStored = (page: Page, name: string) =>
  inStore(page, `put({ iv: new Uint8Array(12), cipher: new ArrayBuffer(32) }, '${name}')`);
