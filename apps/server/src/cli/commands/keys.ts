import { Command } from 'commander';
import { addKey, resealPoints, switchKey } from '../../crypto/rotate.ts';
import type { KeyKind } from '../../crypto/secrets.ts';
import { secretsFileOf } from '../../settings.ts';
import { openExistingSite } from '../site.ts';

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
    else console.log(`${await resealPoints(file, db)} stored points were encrypted again.`);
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
