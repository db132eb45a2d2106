import { Command } from 'commander';
import { readSettings } from '../../settings.ts';
import { openSite, reachPostgres } from '../site.ts';

export const restoreCommand = new Command('restore')
  .description('fill an empty DATA_DIR or database from a backup')
  .argument('<file>', 'a file that "backup" made')
  .action(async (file: string) => {
    const { restoreBackup } = await import('../../backup/restore.ts');
    const settings = readSettings(process.env);
    await using postgres = await reachPostgres(settings);
    await restoreBackup(file, postgres, settings);

    await using site = await openSite(settings);
    const academies = await site.database.acrossAcademies
      .selectFrom('academy')
      .select('id')
      .execute();
    console.log(`Restored ${file}. Academies: ${academies.length}.`);
    console.log(
      "Everyone must sign in again, guardians' links have ended, and no old message will go.",
    );
  });
