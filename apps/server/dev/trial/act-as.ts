import { signAccessToken } from '../../src/access/access-token.ts';
import { apiClient, type Call } from '../../src/http/client.ts';
import type { Services } from '../../src/services.ts';

/** Calls the API as one of the invented staff, whatever has become of their password. */
export function actAs(services: Services, { email }: { email: string }): Call {
  const db = services.database.acrossAcademies;

  async function token(): Promise<string> {
    const { id } = await db
      .selectFrom('appUser')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    await db
      .insertInto('session')
      .values({ id, userId: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return signAccessToken(services, id);
  }

  return (endpoint, ...input) => apiClient(services.publicUrl(), token)(endpoint, ...input);
}
