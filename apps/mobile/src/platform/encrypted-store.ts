import pLimit from 'p-limit';
import { vault } from './vault';

/** JSON values by name. A call rejects while the device's secure store cannot be read. */
export interface EncryptedStore {
  /** Undefined if there is none, and null if it is damaged. */
  get: (name: string) => Promise<unknown>;
  set: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  names: () => Promise<string[]>;
  clear: () => Promise<void>;
}

/** Sealing takes time, so a later write could otherwise land before an earlier one. */
const inTurn = pLimit(1);

export function storeUnder(prefix: string): EncryptedStore {
  const own = async (): Promise<string[]> =>
    (await vault.names()).filter((name) => name.startsWith(prefix));
  return {
    async get(name) {
      const plain = await inTurn(() => vault.read(prefix + name));
      return plain && (JSON.parse(new TextDecoder().decode(plain)) as unknown);
    },
    set: (name, value) =>
      inTurn(() => vault.write(prefix + name, new TextEncoder().encode(JSON.stringify(value)))),
    remove: (name) => inTurn(() => vault.remove(prefix + name)),
    names: async () => (await inTurn(own)).map((name) => name.slice(prefix.length)),
    clear: () =>
      inTurn(async () => {
        await Promise.all((await own()).map(vault.remove));
      }),
  };
}

export const deviceStore = storeUnder('device/');
