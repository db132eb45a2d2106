import { createHmac } from 'node:crypto';
import type { Keyring } from '../crypto/keyring.ts';

/** Stands for `parts`. Without the secrets file nobody can make one, or test a guess against it. */
export const keyedDigest = (keyring: Keyring, purpose: string, ...parts: string[]): string =>
  createHmac('sha256', keyring.keyFor(purpose)).update(JSON.stringify(parts)).digest('base64url');
