import { SECOND } from '@pickup/core/seoul-time';
import { Command } from 'commander';
import { requireEncryptedTraffic } from '../../http/tls.ts';
import { readSettings } from '../../settings.ts';
import { openSite } from '../site.ts';
import { untilStopped } from '../until-stopped.ts';

/** Ending then loses nothing: whatever was acknowledged is in the database. */
const STOP_LIMIT = 25 * SECOND;

export const serveCommand = new Command('serve')
  .description('run the API, the web app and the workers')
  .action(async () => {
    // Most of the code, which other commands need not load.
    const { loadDispatcher } = await import('../../features/messages/delivery/load-dispatcher.ts');
    const { loadPusher } = await import('../../features/messages/delivery/load-pusher.ts');
    const { startServer } = await import('../../server.ts');
    const settings = readSettings(process.env);
    requireEncryptedTraffic(settings);
    const dispatcher = await loadDispatcher(process.env);

    await using site = await openSite(settings);
    const stopped = untilStopped();
    const pusher = await loadPusher(settings, site.keyring);
    const server = await startServer({ ...site, dispatcher, pusher });
    await stopped;
    site.log.info('stopping');
    setTimeout(() => {
      site.log.error('could not stop in good order');
      process.exit(1);
    }, STOP_LIMIT).unref();
    await server.close();
  });
