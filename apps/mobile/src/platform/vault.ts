import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';

/** Bytes by name, sealed with AES-GCM under a key that stays on this device. */
export interface Vault {
  /** Undefined if there are none, and null if they are damaged. */
  read: (name: string) => Promise<Uint8Array | ArrayBuffer | null | undefined>;
  write: (name: string, plain: Uint8Array<ArrayBuffer>) => Promise<void>;
  remove: (name: string) => Promise<void>;
  names: () => Promise<string[]>;
}

// By default a locked iPhone refuses to read it, and a trip records while the phone is locked.
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function loadKey(): Promise<AESEncryptionKey> {
  const kept = await SecureStore.getItemAsync('vault-key', WHILE_LOCKED);
  if (kept) return AESEncryptionKey.import(kept, 'hex');
  const made = await AESEncryptionKey.generate().then((key) => key.encoded('hex'));
  await SecureStore.setItemAsync('vault-key', made, WHILE_LOCKED);
  // What a backup brought from another phone was sealed with a key that stayed there.
  await Storage.clear();
  return AESEncryptionKey.import(made, 'hex');
}

let loaded: AESEncryptionKey | undefined;
const deviceKey = async (): Promise<AESEncryptionKey> => (loaded ??= await loadKey());

export const vault: Vault = {
  async read(name) {
    const key = await deviceKey();
    const sealed = await Storage.getItem(name);
    if (!sealed) return undefined;
    try {
      return await aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
    } catch {
      return null;
    }
  },
  async write(name, plain) {
    const sealed = await aesEncryptAsync(plain, await deviceKey());
    await Storage.setItem(name, await sealed.combined('base64'));
  },
  remove: (name) => Storage.removeItem(name),
  names: () => Storage.getAllKeys(),
};
