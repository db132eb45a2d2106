import { randomBytes } from 'node:crypto';
import * as z from 'zod';

const Key = z.base64().length(44);

export const Secrets = z.object({
  /** Signs sign-ins and guardians' links. Replacing it ends them all. */
  signingKey: Key,
  /** AES-256 keys by id. */
  locationKeys: z.record(z.string(), Key),
  currentLocationKey: z.string(),
});
export type Secrets = z.infer<typeof Secrets>;

const newKey = (): string => randomBytes(32).toString('base64');

export function newSecrets(): Secrets {
  return { signingKey: newKey(), locationKeys: { k1: newKey() }, currentLocationKey: 'k1' };
}
