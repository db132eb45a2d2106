// Until the server hears of a logout, it goes on pushing alerts to this device.
import { revokeSession } from '@pickup/core/contract/accounts';
import { SECOND } from '@pickup/core/seoul-time';
import { storeUnder } from '@/platform/encrypted-store';
import { call, isRefusal } from './client';
import { onContactChange } from './contact';

const RETRY_AFTER = 30 * SECOND;

const logoutTokens = storeUnder('logout/');
let retry: ReturnType<typeof setTimeout> | undefined;

async function tellAll(): Promise<void> {
  for (const name of await logoutTokens.names()) {
    const logoutToken = String(await logoutTokens.get(name));
    await call(revokeSession, { body: { logoutToken } }).catch((error: unknown) => {
      // The token is damaged, or the server has new keys and so has ended every sign-in.
      if (!isRefusal(error, 401)) throw error;
    });
    await logoutTokens.remove(name);
  }
}

/** Tells the server of each logout that it has yet to hear of, and keeps on until it has. */
export function tellOfLogouts(): void {
  tellAll().catch(() => {
    clearTimeout(retry);
    retry = setTimeout(tellOfLogouts, RETRY_AFTER);
  });
}

onContactChange(tellOfLogouts);

export async function logOutLater(logoutToken: string): Promise<void> {
  await logoutTokens.set(String(Date.now()), logoutToken);
  tellOfLogouts();
}
