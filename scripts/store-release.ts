// Stores this version's database and what a phone saves, which every later release must open whole:
// `node launcher/run.js scripts/store-release.ts`. Never run it again for a released version.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { writeBackup } from '../apps/server/src/backup/archive.ts';
import { openSite } from '../apps/server/src/cli/site.ts';
import { waitingMessages } from '../apps/server/src/features/operations/index.ts';
import { packageFile } from '../apps/server/src/package-file.ts';
import { emptyDataDir } from '../apps/server/test/command.ts';
import { startTestServer } from '../apps/server/test/server.ts';
import { addStoredAcademy, VACATION } from '../apps/server/test/stored-academy.ts';
import { answersOf, rowCountsOf, STORED_RELEASES } from '../apps/server/test/stored-release.ts';
import project from '../package.json' with { type: 'json' };

const ENDED_BY_A_RESTORE = { session: 0, family_sign_in: 0 };

const PATHS = [
  '/academy',
  '/academy/ladder',
  '/access-log',
  '/family-requests',
  '/imports',
  '/notices/log',
  '/routes',
  '/staff',
  '/stops',
  '/students',
  '/timetables',
  '/trips',
  `/plan/week?day=${VACATION.fromDay}`,
];

await using stack = new AsyncDisposableStack();
const { settings, secretsFile } = stack.use(await emptyDataDir());
const site = stack.use(await openSite(settings));
const server = await startTestServer({ databaseUrl: site.databaseUrl, keyring: site.keyring });
stack.defer(server.close);

const { tripId, onPhone } = await addStoredAcademy(server, secretsFile);
while ((await waitingMessages(server.db, server.clock.now())).count > 0) await setTimeout(50);

const folder = join(STORED_RELEASES, project.version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
await writeBackup(join(folder, 'backup.tgz'), site, secretsFile);

const rowCounts = { ...(await rowCountsOf(server.db)), ...ENDED_BY_A_RESTORE };
const trip = `/trips/${tripId}`;
const answers = await answersOf(server, [...PATHS, trip, `${trip}/incidents`]);
await writeFile(join(folder, 'contents.json'), `${JSON.stringify({ rowCounts, answers })}\n`);

const phoneFolder = packageFile(`apps/mobile/test/fixtures/${project.version}`);
await mkdir(phoneFolder, { recursive: true });
await writeFile(join(phoneFolder, 'saved.json'), `${JSON.stringify(onPhone)}\n`);
console.log(`Stored ${folder} and ${phoneFolder}`);
