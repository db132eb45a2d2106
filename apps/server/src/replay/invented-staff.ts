import { randomBytes, randomInt } from 'node:crypto';
import {
  refreshSession,
  setLocationConsent,
  signUp,
  type SignedIn,
} from '@pickup/core/contract/accounts';
import { linkStaff } from '@pickup/core/contract/staff';
import type { User } from '@pickup/core/contract/user';
import { MINUTE } from '@pickup/core/seoul-time';
import { apiClient, type Call } from '../http/client.ts';

type Person = Pick<User, 'name' | 'phone' | 'email'>;

export interface InventedAccount {
  user: User;
  password: string;
  call: Call;
}

/** Calls as a signed-in person, renewing the tokens before they run out. */
export function staySignedIn(url: string, signedIn: SignedIn): Call {
  let [tokens, since] = [signedIn, Date.now()];
  return apiClient(url, async () => {
    if (Date.now() - since > 5 * MINUTE) {
      const body = { refreshToken: tokens.refreshToken };
      [tokens, since] = [await apiClient(url)(refreshSession, { body }), Date.now()];
    }
    return tokens.accessToken;
  });
}

export async function inventAccount(url: string, person: Person): Promise<InventedAccount> {
  const password = `van${randomInt(10)}-${randomBytes(6).toString('hex')}`;
  const signedIn = await apiClient(url)(signUp, { body: { ...person, password } });
  return { user: signedIn.user, password, call: staySignedIn(url, signedIn) };
}

/** A chaperone of the administrator's academy who has agreed to recording. */
export async function hire(url: string, admin: Call, person: Person): Promise<InventedAccount> {
  const account = await inventAccount(url, person);
  await admin(linkStaff, { body: { linkCode: account.user.linkCode } });
  await account.call(setLocationConsent, { body: { granted: true, live: true } });
  return account;
}
