import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, globSync } from 'node:fs';
import { chmod, mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromDebian, installLine, isRoot, offerToRun, onPath } from '../../../launcher/install.js';
import { startDatabaseProxy } from './database-proxy.ts';

const NOBODY = 65_534;

/** The real PgBouncer, which is fetched first if the machine lacks it. */
export async function requirePgBouncer() {
  const unpacked = onPath('pgbouncer').length > 0 ? undefined : fromDebian('pgbouncer');
  if (unpacked) {
    const libraries = globSync(join(unpacked, '{,usr/}lib/*-linux-*'));
    const env = { LD_LIBRARY_PATH: libraries.join(':') };
    return { program: join(unpacked, 'usr/sbin/pgbouncer'), env };
  }
  const line = installLine({ apt: 'pgbouncer', brew: 'pgbouncer' });
  if (onPath('pgbouncer').length === 0) await offerToRun(line, { unattended: false });
  const [program] = onPath('pgbouncer');
  if (!program) throw new Error(`The tests need PgBouncer. Type: ${line}`);
  return { program, env: {} };
}

/** A PgBouncer in front of the database, which drops start-up options as most are set to. */
export async function startPgBouncer(databaseUrl: string, settings: Record<string, string> = {}) {
  await using started = new AsyncDisposableStack();
  const folder = started.use(await mkdtempDisposable(join(tmpdir(), 'pickup-pooler-'))).path;
  // It refuses to run as root, and no other account can reach the database's own socket.
  const target = new URL(started.use(await startDatabaseProxy(databaseUrl)).url);
  await chmod(folder, 0o777);

  const lines = Object.entries({
    unix_socket_dir: folder,
    listen_port: '6432',
    auth_type: 'any',
    pool_mode: 'session',
    default_pool_size: '50',
    ignore_startup_parameters: 'options',
    ...settings,
  }).map(([name, value]) => `${name} = ${value}`);
  const databases = `* = host=${target.hostname} port=${target.port} user=${target.username}`;
  const file = join(folder, 'pgbouncer.ini');
  await writeFile(file, ['[databases]', databases, '[pgbouncer]', ...lines].join('\n'));
  await chmod(file, 0o644);

  const { program, env } = await requirePgBouncer();
  const account = isRoot ? { uid: NOBODY, gid: NOBODY } : {};
  const child = spawn(program, [file], { ...account, env, cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  started.defer(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  while (!existsSync(join(folder, '.s.PGSQL.6432'))) {
    if (child.exitCode !== null) throw new Error(`${program} did not start`);
    await sleep(20);
  }

  const running = started.move();
  return {
    url: `postgresql://${target.username}@localhost:6432${target.pathname}?host=${folder}`,
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}
