import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { idOfKey, newestKeyIds, type Secrets } from './secrets.ts';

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

/** Seals and signs with the keys in use, and opens with any. */
export function createKeyring(secrets: Secrets, inUse = newestKeyIds(secrets)): Keyring {
  const all = [...secrets.signing, ...secrets.location];
  const keys = new Map(all.map((key) => [idOfKey(key), createSecretKey(key, 'base64')]));
  const keyOf = (id: string): KeyObject => {
    const key = keys.get(id);
    if (!key) throw new Error(`The secrets file lacks the key ${id}`);
    return key;
  };
  const derived: Record<string, Buffer> = {};
  return {
    seal(plain, boundTo) {
      const keyId = inUse.location;
      const iv = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', keyOf(keyId), iv).setAAD(Buffer.from(boundTo));
      const cipher = Buffer.concat([aes.update(plain), aes.final(), aes.getAuthTag()]);
      return { keyId, iv, cipher };
    },
    open({ keyId, iv, cipher }, boundTo) {
      const aes = createDecipheriv('aes-256-gcm', keyOf(keyId), iv, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(boundTo))
        .setAuthTag(cipher.subarray(-TAG_BYTES));
      return Buffer.concat([aes.update(cipher.subarray(0, -TAG_BYTES)), aes.final()]);
    },
    keyFor: (purpose) =>
      (derived[purpose] ??= createHmac('sha256', keyOf(inUse.signing)).update(purpose).digest()),
  };
}
