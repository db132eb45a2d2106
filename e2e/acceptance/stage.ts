import { API_PREFIX } from '@pickup/core/contract/endpoint';
import ky from 'ky';
import { addAcademy, type TestUser } from '../../apps/server/test/academy.ts';
import type { TestServer } from '../../apps/server/test/server.ts';
import { givePassword } from '../support/password.ts';
import type { Account, Stage } from './stage-client.ts';

export function stageOn(server: TestServer): Stage {
  const users = new Map<string, TestUser>();
  function accountOf(user: TestUser) {
    users.set(user.email, user);
    return givePassword(server, user);
  }

  return {
    serverUrl: () => Promise.resolve(server.url),

    async addAcademy(children) {
      const academy = await addAcademy(server);
      const { route, chaperone, students } = await academy.addVan(
        children.map(({ name, guardianPhone: phone }) => ({
          name,
          guardians: [phone ? { phone } : {}],
        })),
      );
      return {
        admin: await accountOf(academy.admin),
        chaperone: await accountOf(chaperone),
        route,
        students: students.map(({ id, name, guardians }) => ({
          id,
          name,
          guardianPhone: guardians[0]!.phone,
        })),
      };
    },

    async forgetConsent({ email }) {
      await server.db
        .updateTable('appUser')
        .set({ locationConsent: null })
        .where('email', '=', email)
        .execute();
      return null;
    },

    advance(millis) {
      server.clock.advance(millis);
      return Promise.resolve(server.clock.now().getTime());
    },

    async ask<Answer>({ email }: Account, call: string, json?: object) {
      const [method, path] = call.split(' ');
      const headers = { authorization: `Bearer ${await users.get(email)!.token()}` };
      const answer = await ky(server.url + API_PREFIX + path!, {
        method,
        json,
        headers,
        throwHttpErrors: false,
      }).text();
      return JSON.parse(answer || 'null') as Answer;
    },
  };
}
