import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';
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

/** Gives the session that a token names, unless it is forged, expired or made for something else. */
export function accessTokenReader({
  keyring,
  now,
}: Signer): (token: string) => Promise<string | undefined> {
  // A phone shows the same token for minutes, and checking a signature costs as much as an upload.
  const checked = new LRUCache<string, JWTPayload & { key: Buffer }>({ max: 20_000 });
  return async (token) => {
    const key = keyring.keyFor(PURPOSE);
    const known = checked.get(token);
    if (known?.key.equals(key) && now().getTime() < (known.exp ?? 0) * SECOND) return known.sub;

    const expected = { algorithms: ['HS256'], audience: PURPOSE, currentDate: now() };
    const verified = await jwtVerify(token, key, expected).catch(() => null);
    if (verified) checked.set(token, { ...verified.payload, key });
    return verified?.payload.sub;
  };
}
