import { Command } from 'commander';
import { untilStopped } from '../until-stopped.ts';

export const serveCommand = new Command('serve')
  .description('run the API, the web app and the workers')
  .action(async () => {
    const [{ readSettings }, { loadDispatcher }, { openSite }, { startServer }] = await Promise.all(
      [
        import('../../settings.ts'),
        import('../../delivery/load-dispatcher.ts'),
        import('../site.ts'),
        import('../../server.ts'),
      ],
    );
    const settings = readSettings(process.env);
    const dispatcher = await loadDispatcher(process.env);

    await using site = await openSite(settings);
    const stopped = untilStopped();
    const server = await startServer({ ...site, dispatcher });
    await stopped;
    site.log.info('stopping');
    await server.close();
  });
