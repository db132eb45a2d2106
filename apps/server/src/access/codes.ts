import { randomInt } from 'node:crypto';
import { LINK_CODE_LENGTH } from '@pickup/core/contract/user';
import type { Db } from '../db/database.ts';

// Without those that are taken for each other: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V.
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';

/** A code for a person to read aloud or copy by eye. */
export const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export async function unusedLinkCode(db: Db): Promise<string> {
  const code = randomCode(LINK_CODE_LENGTH);
  const holder = await db
    .selectFrom('appUser')
    .select('id')
    .where('linkCode', '=', code)
    .executeTakeFirst();
  return holder ? unusedLinkCode(db) : code;
}
