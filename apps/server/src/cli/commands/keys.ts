import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { replaceLostKeys } from '../../crypto/lost-keys.ts';
import { addKey, resealPositions, switchKey } from '../../crypto/rotate.ts';
import type { KeyKind } from '../../crypto/secrets.ts';
import { OperatorError } from '../../operator-error.ts';
import { readSettings, secretsFileOf } from '../../settings.ts';
import { openExistingSite, openSiteWithoutKeys, requireDatabase } from '../site.ts';

interface Options {
  signing?: true;
}

const kindOf = ({ signing }: Options): KeyKind => (signing ? 'signing' : 'location');

export const keysCommand = new Command('keys').description('change the keys in the secrets file');

keysCommand
  .command('rotate')
  .description('encrypt every stored path under a new key, while the servers keep running')
  .option(
    '--signing',
    "replace the signing key instead, which ends all sign-ins and guardians' links",
  )
  .action(async (options: Options) => {
    await using site = await openExistingSite();
    const [file, db] = [secretsFileOf(site.settings), site.database.forLongWork];
    console.log(`Key ${await switchKey(file, db, kindOf(options))} is now in use.`);
    if (options.signing) console.log("All sign-ins and guardians' links have ended.");
    else console.log(`${await resealPositions(file, db)} positions were encrypted again.`);
    console.log(`Back up ${file}: earlier copies lack this key.`);
  });

keysCommand
  .command('add')
  .description('add the next key without using it, for servers that each have a copy of the file')
  .option('--signing', 'add a signing key instead')
  .action(async (options: Options) => {
    await using site = await openExistingSite();
    const file = secretsFileOf(site.settings);
    const id = await addKey(file, site.database.acrossAcademies, kindOf(options));
    console.log(`Key ${id} is waiting. Copy ${file} to every server, then run "keys rotate".`);
  });

keysCommand
  .command('reset')
  .description('replace a lost secrets file: keep the roster and records, and give up the paths')
  .option('--destroy-positions', 'confirm that every stored path and position is to be destroyed')
  .action(async ({ destroyPositions }: { destroyPositions?: true }) => {
    const settings = readSettings(process.env);
    const file = secretsFileOf(settings);
    requireDatabase(settings);
    if (existsSync(file)) {
      throw new OperatorError(
        `${file} is still there. If it is damaged or another database's, move it away first.`,
      );
    }
    if (!destroyPositions) {
      throw new OperatorError(
        'This destroys every stored path and position for good. Each backup and each server ' +
          `has a copy of ${file}, so look there first. To go on, add --destroy-positions.`,
      );
    }
    await using site = await openSiteWithoutKeys(settings);
    await replaceLostKeys(file, site.database.forLongWork);
    console.log("The stored positions are gone, and all sign-ins and guardians' links have ended.");
    console.log(`${file} is new. Copy it to your other servers, and make a backup.`);
  });
