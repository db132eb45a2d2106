import { existsSync } from 'node:fs';
import { Command } from 'commander';
import project from '../../../../package.json' with { type: 'json' };
import { OperatorError } from '../operator-error.ts';
import { academyCommand } from './commands/academy.ts';
import { backupCommand } from './commands/backup.ts';
import { doctorCommand } from './commands/doctor.ts';
import { gatewayCommand } from './commands/gateway.ts';
import { keysCommand } from './commands/keys.ts';
import { replayCommand } from './commands/replay.ts';
import { restoreCommand } from './commands/restore.ts';
import { serveCommand } from './commands/serve.ts';
import { templatesCommand } from './commands/templates.ts';
import { trialCommand } from './commands/trial.ts';

const program = new Command(project.name)
  .description(project.description)
  .version(project.version)
  .addCommand(trialCommand)
  .addCommand(replayCommand)
  .addCommand(serveCommand)
  .addCommand(academyCommand)
  .addCommand(templatesCommand)
  .addCommand(gatewayCommand)
  .addCommand(doctorCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(keysCommand);

// The environment wins over the file.
if (existsSync('.env')) process.loadEnvFile();

try {
  await program.parseAsync();
} catch (error) {
  // What the system refused, such as a port in use or a missing file, is the operator's to fix too.
  const isFixable =
    error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  if (!isFixable) throw error;
  program.error(error.message);
}
