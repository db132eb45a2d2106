import { Command } from 'commander';
import { untilStopped } from '../until-stopped.ts';

export const trialCommand = new Command('trial')
  .description('try the whole product on this computer, with an invented academy')
  .action(async () => {
    const [{ openTrialSite }, { startTrial }] = await Promise.all([
      import('../site.ts'),
      import('../../../dev/trial/index.ts'),
    ]);
    await using site = await openTrialSite();
    const stopped = untilStopped();
    const { url, viewerUrl, signIns, close } = await startTrial(site);
    console.log(`
The trial is running. No real message is sent.

  App              ${url}
  Guardians' phone ${viewerUrl}

  Chaperone        ${signIns.chaperone.email}  ${signIns.chaperone.password}
  Administrator    ${signIns.director.email}   ${signIns.director.password}

Its data is kept in ${site.settings.DATA_DIR}. Stop it with Ctrl-C.`);
    await stopped;
    await close();
  });
