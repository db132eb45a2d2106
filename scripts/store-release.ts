// Stores this version's database, which every later release must open whole:
// `node launcher/run.js scripts/store-release.ts`. Never run it again for a released version.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { addClosure, createVehicle } from '@pickup/core/contract/academy';
import { signUp } from '@pickup/core/contract/accounts';
import { DEFAULT_ALERT_TIMES, setAlertTimes } from '@pickup/core/contract/alerts';
import { createException } from '@pickup/core/contract/exceptions';
import { putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import { eraseStudentData } from '@pickup/core/contract/privacy';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { SECOND } from '@pickup/core/seoul-time';
import { writeBackup } from '../apps/server/src/backup/archive.ts';
import { openSite } from '../apps/server/src/cli/site.ts';
import { switchKey } from '../apps/server/src/crypto/rotate.ts';
import { waitingMessages } from '../apps/server/src/features/operations/index.ts';
import { addAcademy } from '../apps/server/test/academy.ts';
import { emptyDataDir } from '../apps/server/test/command.ts';
import { startDriving } from '../apps/server/test/driving.ts';
import { startTestServer } from '../apps/server/test/server.ts';
import {
  answersOf,
  DIRECTOR,
  rowCountsOf,
  STORED_RELEASES,
} from '../apps/server/test/stored-release.ts';
import project from '../package.json' with { type: 'json' };

await using stack = new AsyncDisposableStack();
const { settings, secretsFile } = stack.use(await emptyDataDir());
const site = stack.use(await openSite(settings));
const server = await startTestServer({ databaseUrl: site.databaseUrl, keyring: site.keyring });
stack.defer(server.close);
const { db, clock } = server;

const academy = await addAcademy(server);
const { call } = academy.admin;
const { user } = await server.call(signUp, {
  body: { ...DIRECTOR, name: '오원장', phone: '010-0000-0001' },
});
await db
  .updateTable('appUser')
  .set({ academyId: academy.id, role: 'admin' })
  .where('id', '=', user.id)
  .execute();
const friday = { fromDay: '2027-03-12', toDay: '2027-03-12' };
await call(createVehicle, { body: { name: '1호차', plate: '00가 0000', driverName: '강기사' } });
await call(addClosure, { body: friday });
await call(setAlertTimes, { body: DEFAULT_ALERT_TIMES });
await call(putLinkSettings, { body: { approachMessages: true } });

// One trip, under two keys, with a correction and a child who is erased afterwards.
const van = await startDriving(academy, clock);
const trip = { params: { id: van.tripId } };
const absentee = await academy.addStudent({ name: '박똠', guardians: [{}, {}] }, [van.route.id]);
const leaver = await academy.addStudent({ name: '이서연' }, [van.route.id]);
await van.tap('boarding', [absentee, leaver]);
await van.chaperone.call(confirmBelts, trip);
await switchKey(secretsFile, db, 'location');
clock.advance(30 * SECOND);
await van.advance();
const [mistake] = await van.tap('alighting', [absentee]);
await call(withdrawEvent, { params: { id: mistake?.eventId ?? '' } });
await van.tap('arrival', [...van.students, absentee, leaver]);
await van.chaperone.call(confirmEmptyVan, trip);
await call(createException, { body: { kind: 'absence', studentId: absentee.id, ...friday } });
await call(revokeLinks, { params: { id: absentee.id } });
await call(eraseStudentData, { params: { id: leaver.id } });
while ((await waitingMessages(db, clock.now())).count > 0) await setTimeout(50);

const folder = join(STORED_RELEASES, project.version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
await writeBackup(join(folder, 'backup.tgz'), site, secretsFile);

// A restore ends every session.
const rowCounts = { ...(await rowCountsOf(db)), session: 0 };
const lists = ['access-log', 'academy', 'staff', 'routes', 'students', 'notices/log', 'trips'];
const answers = await answersOf(
  server,
  [...lists, `trips/${van.tripId}`].map((path) => `/${path}`),
);
await writeFile(join(folder, 'contents.json'), `${JSON.stringify({ rowCounts, answers })}\n`);
console.log(`Stored ${folder}`);
