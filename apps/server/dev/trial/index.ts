import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Site } from '../../src/cli/site.ts';
import type { Feature } from '../../src/http/feature.ts';
import { OperatorError } from '../../src/operator-error.ts';
import { startServer, type Server } from '../../src/server.ts';
import { createFakeDispatcher } from '../fake-dispatcher.ts';
import { openInbox } from '../viewer/inbox.ts';
import { serveViewer, VIEWER_PATH } from '../viewer/index.ts';
import { actAs } from './act-as.ts';
import { STAFF } from './hanbit.ts';
import { seed, type Passwords } from './seed.ts';
import { simulateMissingGps } from './simulated-gps.ts';
import { simulatedVan } from './simulated-van.ts';

export interface Trial extends Server {
  viewerUrl: string;
  signIns: Record<keyof Passwords, { email: string; password: string }>;
}

async function seedOnce(site: Site): Promise<Passwords> {
  const folder = site.settings.DATA_DIR;
  const file = join(folder, 'passwords.json');
  if (!existsSync(file)) {
    if (await site.database.acrossAcademies.selectFrom('appUser').select('id').executeTakeFirst()) {
      throw new OperatorError(
        `The trial’s first start was cut short. Delete ${folder} and start again.`,
      );
    }
    console.log('Inventing an academy and its last few days…');
    await writeFile(file, JSON.stringify(await seed(site)), { mode: 0o600 });
  }
  return JSON.parse(await readFile(file, 'utf8')) as Passwords;
}

/** The whole product with an invented academy, and a page in place of guardians' phones. */
export async function startTrial(site: Site): Promise<Trial> {
  const passwords = await seedOnce(site);
  const inbox = openInbox(join(site.settings.DATA_DIR, 'messages.jsonl'));

  const simulation: Feature = (api, services) => {
    const van = simulatedVan(actAs(services, STAFF.simulator), services.log);
    const stopGps = simulateMissingGps(actAs(services, STAFF.chaperone), services);
    api.app.server.once('listening', van.park);
    api.app.addHook('preClose', () => (stopGps(), van.stop()));
    serveViewer(api, services, inbox, van);
  };

  const server = await startServer({
    ...site,
    messageViewerUrl: VIEWER_PATH,
    moreFeatures: [simulation],
    dispatcher: createFakeDispatcher(inbox.receive),
  });
  return {
    ...server,
    viewerUrl: server.url + VIEWER_PATH,
    signIns: {
      director: { email: STAFF.director.email, password: passwords.director },
      chaperone: { email: STAFF.chaperone.email, password: passwords.chaperone },
    },
  };
}
