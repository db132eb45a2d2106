import { MINUTE } from '@pickup/core/seoul-time';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services.ts';

const LIFETIME = 15 * MINUTE;
const PURPOSE = 'access-token';

type Signer = Pick<Services, 'keyring' | 'now'>;

/** It names a session and nothing else: role and academy are read afresh on every request. */
export function signAccessToken({ keyring, now }: Signer, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setAudience(PURPOSE)
    .setExpirationTime(new Date(now().getTime() + LIFETIME))
    .sign(keyring.keyFor(PURPOSE));
}

/** The session that a token names, or null if it is forged, expired or made for something else. */
export async function sessionIdIn({ keyring, now }: Signer, token: string): Promise<string | null> {
  const expected = { algorithms: ['HS256'], audience: PURPOSE, currentDate: now() };
  const verified = await jwtVerify(token, keyring.keyFor(PURPOSE), expected).catch(() => null);
  return verified?.payload.sub ?? null;
}
