import { Command } from 'commander';
import { readSettings } from '../../settings.ts';

export const doctorCommand = new Command('doctor')
  .description('check the settings, database, keys, gateway and mail server; sends nothing')
  .action(async () => {
    const { examine } = await import('../examine.ts');
    for await (const { verdict, subject, text } of examine(readSettings(process.env))) {
      console.log(`${verdict.padEnd(8)}${subject.padEnd(10)}${text}`);
      if (verdict === 'FAULT') process.exitCode = 1;
    }
    // A frozen database can leave a connection waiting for ever.
    if (process.exitCode) process.stdout.write('', () => process.exit());
  });
