import { Command } from 'commander';
import { secretsFileOf } from '../../settings.ts';
import { openExistingSite } from '../site.ts';

const datedName = (): string =>
  `pickup-notifier-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.tgz`;

export const backupCommand = new Command('backup')
  .description('save the database and its secrets to one file, while the servers keep running')
  .argument('[file]', 'by default, a dated name in this folder')
  .action(async (file: string = datedName()) => {
    const { writeBackup } = await import('../../backup/archive.ts');
    await using site = await openExistingSite();
    await writeBackup(file, site, secretsFileOf(site.settings));
    console.log(
      `Saved ${file}. It holds the keys too, so encrypt it before it leaves this machine.`,
    );
  });
