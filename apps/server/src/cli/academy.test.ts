import { getAcademy } from '@pickup/core/contract/academy';
import { getMe } from '@pickup/core/contract/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { addUser } from '../../test/academy.ts';
import { emptyDataDir, runCommand } from '../../test/command.ts';
import { freshDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { openSite } from './site.ts';

test('academy create makes an administrator while the server runs, once for each code', async () => {
  await using place = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  await using site = await openSite(place.settings);
  const server = await startTestServer({ databaseUrl: site.databaseUrl, keyring: site.keyring });
  onTestFinished(server.close);
  const user = await addUser(server);
  const create = () =>
    runCommand(
      ['academy', 'create', '한빛영어', '--admin', user.linkCode.toLowerCase()],
      place.env,
    );

  expect(await create()).toMatchObject({ code: 0, output: expect.stringContaining(user.email) });
  expect(await user.call(getMe)).toMatchObject({ role: 'admin' });
  expect(await user.call(getAcademy)).toMatchObject({ name: '한빛영어' });

  expect(await create()).toMatchObject({
    code: 1,
    output: expect.stringMatching(/^Nobody is waiting/),
  });
  expect(await server.db.selectFrom('academy').select('id').execute()).toHaveLength(1);
});

test('academy create refuses a DATA_DIR that holds no database', async () => {
  await using place = await emptyDataDir();
  expect(
    await runCommand(['academy', 'create', '한빛영어', '--admin', 'K7MXP4'], place.env),
  ).toMatchObject({
    code: 1,
    output: expect.stringContaining('holds no database'),
  });
});
