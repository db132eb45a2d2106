import { hash } from '@node-rs/argon2';
import type { TestUser } from '../../apps/server/test/academy.ts';
import type { TestServer } from '../../apps/server/test/server.ts';

export const PASSWORD = 'yellow-van-2027';

/** Lets a factory's user sign in through the login form. */
export async function givePassword(server: TestServer, { authUid, email }: TestUser) {
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });
  await server.db
    .insertInto('credential')
    .values({ authUid, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { email, password: PASSWORD };
}
