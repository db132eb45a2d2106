import { del, get, keys, set, update } from 'idb-keyval';
import type { Vault } from './vault';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  cipher: ArrayBuffer;
}

/** Scripts can use this key but not read it. Of two tabs that make one at once, the first wins. */
async function loadKey(): Promise<CryptoKey> {
  let key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await update<CryptoKey>('vault-key', (kept) => (key = kept ?? key));
  return key;
}

let loaded: CryptoKey | undefined;
const deviceKey = async (): Promise<CryptoKey> => (loaded ??= await loadKey());

export const vault: Vault = {
  async read(name) {
    const sealed = await get<Sealed>(name);
    if (!sealed) return undefined;
    const key = await deviceKey();
    return crypto.subtle
      .decrypt({ name: 'AES-GCM', iv: sealed.iv }, key, sealed.cipher)
      .catch(() => null);
  },
  async write(name, plain) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    await set(name, {
      iv,
      cipher: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await deviceKey(), plain),
    });
  },
  remove: (name) => del(name),
  names: () => keys<string>(),
};
