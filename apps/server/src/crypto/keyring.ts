import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Secrets } from './secrets.ts';

export interface Sealed {
  keyId: string;
  iv: Buffer;
  /** Ends with the GCM tag. */
  cipher: Buffer;
}

export interface Keyring {
  /** AES-256-GCM. It opens only with the same `boundTo`, so that rows cannot be swapped. */
  seal: (plain: Buffer, boundTo: string) => Sealed;
  open: (sealed: Sealed, boundTo: string) => Buffer;
  /** A signing key of its own for each purpose. */
  keyFor: (purpose: string) => Buffer;
}

const TAG_BYTES = 16;

export function createKeyring(secrets: Secrets): Keyring {
  const locationKey = (id: string): Buffer => {
    const key = secrets.locationKeys[id];
    if (!key) throw new Error(`The secrets file has no location key ${id}`);
    return Buffer.from(key, 'base64');
  };
  return {
    seal(plain, boundTo) {
      const keyId = secrets.currentLocationKey;
      const iv = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', locationKey(keyId), iv).setAAD(
        Buffer.from(boundTo),
      );
      return {
        keyId,
        iv,
        cipher: Buffer.concat([aes.update(plain), aes.final(), aes.getAuthTag()]),
      };
    },
    open({ keyId, iv, cipher }, boundTo) {
      const aes = createDecipheriv('aes-256-gcm', locationKey(keyId), iv, {
        authTagLength: TAG_BYTES,
      })
        .setAAD(Buffer.from(boundTo))
        .setAuthTag(cipher.subarray(-TAG_BYTES));
      return Buffer.concat([aes.update(cipher.subarray(0, -TAG_BYTES)), aes.final()]);
    },
    keyFor: (purpose) => createHmac('sha256', secrets.signingKey).update(purpose).digest(),
  };
}
