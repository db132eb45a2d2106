import { globSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  fromCondaForge,
  installLine,
  isRoot,
  majorVersionOf,
  offerToRun,
  onPath,
} from '../../../../launcher/install.js';
import { OperatorError } from '../operator-error.ts';

export const OLDEST_POSTGRES = 15;
const POSTGRES_TO_INSTALL = 18;

// Debian, Red Hat and Homebrew keep these programs off PATH.
const USUAL_PLACES = [
  '/usr/lib/postgresql/*/bin',
  '/usr/pgsql-*/bin',
  '/{opt/homebrew,usr/local}/opt/postgresql@*/bin',
];

interface Wanted {
  /** A machine can have the clients without the server. */
  program?: string;
  /** A data folder opens only with the major version that made it. */
  major?: number;
  isUsable?: (folder: string) => boolean;
}

function findInstalled(wanted: Wanted): string | undefined {
  const { program = 'postgres', major, isUsable = () => true } = wanted;
  const offPath = globSync(USUAL_PLACES.map((folder) => join(folder, program)));
  return [...onPath(program), ...offPath.sort().reverse()]
    .map((file) => dirname(realpathSync(file)))
    .find((folder) => {
      const version = majorVersionOf(join(folder, program));
      return (major ? version === major : version >= OLDEST_POSTGRES) && isUsable(folder);
    });
}

/** The folder of PostgreSQL's programs, which are installed first if the machine lacks them. */
export async function postgresPrograms(wanted: Wanted = {}): Promise<string> {
  const major = wanted.major ?? POSTGRES_TO_INSTALL;
  const atHand = findInstalled(wanted) ?? fromCondaForge('postgresql', major);
  if (atHand) return atHand;

  const apt = wanted.major ? `postgresql-${major}` : 'postgresql';
  const line = installLine({ apt, brew: `postgresql@${major}` });
  await offerToRun(line, { unattended: isRoot && Boolean(process.env.CI) });
  const installed = findInstalled(wanted);
  if (installed) return installed;
  const version = wanted.major ?? `${OLDEST_POSTGRES} or later`;
  throw new OperatorError(`This needs PostgreSQL ${version}. Type: ${line}`);
}
