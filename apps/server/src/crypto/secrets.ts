import { hash, randomBytes } from 'node:crypto';
import * as z from 'zod';

const Key = z.base64().length(44);
const NewestFirst = z.tuple([Key], Key);

/** Every key that a site has had. Old ones stay, so that an old copy of the database still opens. */
export const Secrets = z.object({
  /** For sign-ins and guardians' links. A new one ends them all. */
  signing: NewestFirst,
  /** For AES-256. */
  location: NewestFirst,
});
export type Secrets = z.infer<typeof Secrets>;

export type KeyKind = keyof Secrets;
export type KeyIds = Record<KeyKind, string>;

/** A key's name is its fingerprint, so the database can tell a wrong key without holding any. */
export const idOfKey = (key: string): string => hash('sha256', key).slice(0, 12);

const newKey = (): string => randomBytes(32).toString('base64');

export const newSecrets = (): Secrets => ({ signing: [newKey()], location: [newKey()] });

export const withNewKey = (secrets: Secrets, kind: KeyKind): Secrets => ({
  ...secrets,
  [kind]: [newKey(), ...secrets[kind]],
});

export const newestKeyIds = ({ signing, location }: Secrets): KeyIds => ({
  signing: idOfKey(signing[0]),
  location: idOfKey(location[0]),
});

export const holdsKeys = ({ signing, location }: Secrets, ids: KeyIds): boolean =>
  signing.map(idOfKey).includes(ids.signing) && location.map(idOfKey).includes(ids.location);
