import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emptyDataDir } from '../../test/command.ts';
import { blankDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import {
  answersOf,
  rowCountsOf,
  STORED_RELEASES,
  type Contents,
} from '../../test/stored-release.ts';
import { openSite, reachPostgres } from '../cli/site.ts';
import { restoreBackup } from './restore.ts';

test.each(readdirSync(STORED_RELEASES))(
  'the database of release %s opens whole',
  async (version) => {
    const stored = (name: string) => join(STORED_RELEASES, version, name);
    const { rowCounts, answers } = JSON.parse(
      readFileSync(stored('contents.json'), 'utf8'),
    ) as Contents;
    await using stack = new AsyncDisposableStack();
    const { settings } = stack.use(await emptyDataDir({ DATABASE_URL: await blankDatabase() }));
    await restoreBackup(stored('backup.tgz'), stack.use(await reachPostgres(settings)), settings);

    const { database, databaseUrl, keyring } = stack.use(await openSite(settings));
    expect(await rowCountsOf(database.acrossAcademies)).toMatchObject(rowCounts);

    const server = await startTestServer({ databaseUrl, keyring });
    stack.defer(server.close);
    expect(await answersOf(server, Object.keys(answers))).toMatchObject(answers);
  },
);
