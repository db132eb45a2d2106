// Stand-ins for native modules. Each refuses what the module's Kotlin and Swift sources refuse.
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';
import { handset } from './handset';

const ios = Platform.OS === 'ios';

const native =
  <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
  (...args: Args) =>
    new Promise<Result>((resolve) => resolve(work(...args)));

/** With Location Services off, an iPhone reports every app's permission as denied. */
const permissionsHidden = () => ios && !handset.locationOn;

const foreground = () => ({
  granted: handset.foreground === 'granted' && !permissionsHidden(),
  // Expo takes a dismissed prompt for a lasting refusal, though Android would show it again.
  canAskAgain: ['granted', 'undetermined'].includes(handset.foreground) && !permissionsHidden(),
  ...(ios
    ? { ios: { accuracy: handset.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: handset.precise ? 'fine' : 'coarse' } }),
});

export const location = {
  getForegroundPermissionsAsync: native(foreground),
  getBackgroundPermissionsAsync: native(() => ({
    granted: handset.background && !permissionsHidden(),
    canAskAgain: false,
  })),
  requestForegroundPermissionsAsync: native(() => {
    if (['undetermined', 'dismissed'].includes(handset.foreground) && !permissionsHidden()) {
      handset.prompts++;
      handset.foreground = handset.answer;
    }
    return foreground();
  }),
  hasServicesEnabledAsync: native(() => handset.locationOn),
  hasStartedLocationUpdatesAsync: native(() => handset.updates !== null),
  startLocationUpdatesAsync: native((_task: string, options: LocationTaskOptions) => {
    if (handset.foreground !== 'granted') throw new Error('Not authorized to use location');
    if (!handset.inFront) throw new Error('Updates can start only in front');
    if (ios && !handset.locationOn) throw new Error('Location services are disabled');
    // With location off, Android registers the task and never subscribes.
    handset.updates = { options, dueAt: handset.locationOn ? Date.now() : Infinity };
  }),
  stopLocationUpdatesAsync: native(() => {
    if (!handset.updates) throw new Error('Task not found');
    handset.updates = null;
  }),
};

function openKeychain({ keychainAccessible }: { keychainAccessible?: string } = {}) {
  const locked = ios && !handset.inFront && keychainAccessible !== 'after first unlock';
  if (locked || handset.keychainThrows) throw new Error('User interaction is not allowed');
  return handset.keychain;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: native((name: string, options?: object) => openKeychain(options).get(name) ?? null),
  setItemAsync: native((name: string, value: string, options?: object) =>
    openKeychain(options).set(name, value),
  ),
};

export const keyValueStore = {
  getItem: native((name: string) => handset.files.get(name) ?? null),
  setItem: native((name: string, value: string) => handset.files.set(name, value)),
  removeItem: native((name: string) => handset.files.delete(name)),
  getAllKeys: native(() => [...handset.files.keys()]),
  clear: native(() => handset.files.clear()),
};

const keyOf = (bytes: Buffer) => ({ bytes, encoded: native(() => bytes.toString('hex')) });
type Key = ReturnType<typeof keyOf>;

export const crypto = {
  randomUUID,
  AESEncryptionKey: {
    generate: native(() => keyOf(randomBytes(32))),
    import: native((hex: string) => keyOf(Buffer.from(hex, 'hex'))),
  },
  AESSealedData: { fromCombined: (base64: string) => Buffer.from(base64, 'base64') },
  aesEncryptAsync: native((plain: Uint8Array, key: Key) => {
    const iv = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const sealed = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    return { combined: native(() => sealed.toString('base64')) };
  }),
  aesDecryptAsync: native((sealed: Buffer, key: Key) => {
    const cipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
    cipher.setAuthTag(sealed.subarray(-16));
    return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]);
  }),
};
