import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error.ts';
import { prepareCluster, SUPERUSER, type Cluster } from './private-cluster.ts';
import { disownStaleLocks } from './stale-locks.ts';

export interface PrivatePostgres {
  /** The address of one database in this cluster. */
  urlOf: (database: string) => string;
  /** Stops PostgreSQL if this process started it. */
  stop: () => Promise<void>;
}

type Parameters = Record<string, string>;

const PARAMETERS: Parameters = {
  listen_addresses: '',
  port: '5432',
  // Errors and their statements can quote a row.
  log_min_messages: 'log',
  log_min_error_statement: 'panic',
};

// Runs its arguments until its input closes, which happens however the parent dies.
const TETHER = `
  exec 3<&0
  "$@" & postgres=$!
  (read -r _ <&3; while kill -INT $postgres; do sleep 1; done) >/dev/null 2>&1 &
  wait $postgres
  kill $!`;

const STARTING_OR_STOPPING = '57P03';
// The processes of a killed PostgreSQL hold its folder for a moment.
const MAX_LAUNCHES = 20;

/**
 * Keeps a PostgreSQL running in `folder`, reachable only by its Unix socket. It joins one that
 * another command runs there, and starts its own whenever none answers.
 */
export async function startPrivatePostgres(
  folder: string,
  parameters: Parameters = {},
  log?: Logger,
): Promise<PrivatePostgres> {
  const cluster = await prepareCluster(folder);
  const urlOf = (database: string): string =>
    `postgresql://${SUPERUSER}@localhost:5432/${database}?host=${cluster.socketFolder}&sslmode=disable`;
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort').then(() => true);
  let own: Postmaster | undefined;

  async function connect(): Promise<Watch> {
    let launches = 0;
    for (;;) {
      try {
        return await watch(urlOf('postgres'));
      } catch (error) {
        const answered = error instanceof pg.DatabaseError;
        if (answered && error.code !== STARTING_OR_STOPPING) throw error;
        if (!answered && !own?.isRunning()) {
          if (launches++ === MAX_LAUNCHES) {
            throw new OperatorError(`PostgreSQL did not start:\n${own?.lastWords() ?? ''}`);
          }
          await disownStaleLocks(cluster);
          own = launch(cluster, parameters);
        }
        await setTimeout(20 * (launches || 1));
      }
    }
  }

  async function supervise(connection: Watch): Promise<void> {
    while (!(await Promise.race([stopped, connection.lost]))) {
      log?.warn('the private database stopped; starting it again');
      try {
        connection = await connect();
      } catch (err) {
        log?.error({ err }, 'the private database did not start');
        await setTimeout(1000);
      }
    }
    await connection.end();
    await own?.stop();
  }

  const supervised = supervise(await connect());
  return {
    urlOf,
    stop() {
      stopping.abort();
      return supervised;
    },
  };
}

interface Watch {
  lost: Promise<undefined>;
  end: () => Promise<void>;
}

/** An idle connection, whose end tells at once that PostgreSQL has gone. */
async function watch(url: string): Promise<Watch> {
  const client = new pg.Client(url).on('error', () => undefined);
  const lost = new Promise<undefined>((resolve) => client.on('end', () => resolve(undefined)));
  await client.connect();
  return { lost, end: () => client.end() };
}

interface Postmaster {
  isRunning: () => boolean;
  lastWords: () => string;
  stop: () => Promise<unknown>;
}

function launch(
  { folder, socketFolder, programs, account }: Cluster,
  more: Parameters,
): Postmaster {
  const parameters = { ...PARAMETERS, unix_socket_directories: socketFolder, ...more };
  const flags = Object.entries(parameters).map(([name, value]) => `--${name}=${value}`);
  const command = [join(programs, 'postgres'), '-D', folder, ...flags];
  const child = spawn('/bin/sh', ['-c', TETHER, 'tether', ...command], {
    ...account,
    cwd: '/',
    env: { PATH: '/usr/bin:/bin', LC_ALL: 'C' },
    // Out of the terminal's reach: at Ctrl-C the server still needs it to finish its work.
    detached: true,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  let lastWords = '';
  child.stderr.on('data', (text) => (lastWords = (lastWords + String(text)).slice(-2000)));
  return {
    isRunning: () => child.exitCode === null && child.signalCode === null,
    lastWords: () => lastWords,
    stop() {
      child.stdin.destroy();
      return exited;
    },
  };
}
