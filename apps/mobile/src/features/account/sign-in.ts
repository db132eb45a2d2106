import { logIn, logOut, type SignedIn } from '@pickup/core/contract/accounts';
import * as z from '@pickup/core/shaken/zod';
import { call } from '@/api/client';
import { logOutLater } from '@/api/unheard-logouts';
import { deviceStore } from '@/platform/encrypted-store';
import { keepSession, loadSession } from '@/session';

/** The device token outlives the session: it says nothing about the user, and opens nothing. */
export async function enter(session: SignedIn): Promise<void> {
  await Promise.allSettled([
    deviceStore.set('device-token', session.deviceToken),
    keepSession(session),
  ]);
}

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  const deviceToken = z.string().safeParse(await deviceStore.get('device-token')).data;
  await enter(await call(logIn, { body: { ...credentials, deviceToken } }));
}

async function endOnServer(): Promise<void> {
  const session = await loadSession();
  try {
    await call(logOut);
  } catch {
    if (session?.logoutToken) await logOutLater(session.logoutToken);
  }
}

export async function signOut(): Promise<void> {
  await Promise.allSettled([endOnServer()]);
  await keepSession(null);
}
