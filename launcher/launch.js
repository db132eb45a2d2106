import { fork } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import module from 'node:module';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { announce, fromCondaForge, majorVersionOf, onPath, succeeds } from './install.js';

const NODE_MAJOR = 24;
const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** An installed package has built JavaScript in place of the sources. */
export const isCheckout = existsSync(join(ROOT, 'apps/server/src'));

/**
 * Runs one of the project's scripts on a Node that is new enough, with its dependencies installed.
 * @param {string} script its path from the project's root
 * @param {string[]} args
 * @param {string[]} [options] for Node itself
 */
export async function launch(script, args, options = []) {
  if (parseInt(process.versions.node) < NODE_MAJOR) return restartOn(findNode(), options);
  if (options.some((option) => !process.execArgv.includes(option))) restartWith(options);

  process.env.PATH = [dirname(process.execPath), process.env.PATH].join(delimiter);
  // A killed launcher cannot pass its signal on, but its channel closes.
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel?.unref();
  if (isCheckout && !hasDependencies()) installDependencies();

  const file = join(ROOT, script);
  process.argv = [process.execPath, file, ...args];
  module.enableCompileCache();
  await import(pathToFileURL(file).href);
}

function findNode() {
  const installed = onPath('node').find((node) => majorVersionOf(node) >= NODE_MAJOR);
  if (installed) return installed;
  const folder = fromCondaForge('nodejs', NODE_MAJOR);
  if (folder) return join(folder, 'node');
  return fail(
    `This needs Node ${NODE_MAJOR} or later. Get it from nodejs.org, or type: nvm install ${NODE_MAJOR}`,
  );
}

/**
 * Node takes its options only at its start. The process keeps its id.
 * @param {string[]} options
 */
function restartWith(options) {
  // Windows cannot, and a supervisor such as pm2 would lose its channel to us.
  if (process.platform === 'win32' || process.channel) return;
  const { execPath, execArgv, argv } = process;
  process.execve?.(execPath, [execPath, ...options, ...execArgv, ...argv.slice(1)], process.env);
}

/**
 * @param {string} node
 * @param {string[]} options
 */
function restartOn(node, options) {
  const [, entry = '', ...args] = process.argv;
  const child = fork(entry, args, { execPath: node, execArgv: [...options, ...process.execArgv] });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

/**
 * @typedef {{ packages: Record<string, { version?: string, optional?: boolean }> }} Lockfile
 * @type {(text: string) => Lockfile}
 */
const parseLockfile = JSON.parse;

/** Compares the lockfile with npm's own record of what it has installed. */
function hasDependencies() {
  const [wanted = {}, installed = {}] = ['package-lock.json', 'node_modules/.package-lock.json']
    .map((path) => join(ROOT, path))
    .map((file) => (existsSync(file) ? parseLockfile(readFileSync(file, 'utf8')).packages : {}));
  return Object.entries(wanted).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
}

function installDependencies() {
  announce('Installing the npm packages');
  // An outer npm, such as `npm install --global` or `npm pack --dry-run`, hands its flags down.
  const here = ['--prefix', ROOT, '--global=false', '--dry-run=false', '--include=dev'];
  if (!succeeds('npm', ['ci', ...here, '--ignore-scripts', '--no-audit', '--no-fund'])) {
    fail('The npm packages could not be installed.');
  }
}

/**
 * @param {string} message
 * @returns {never}
 */
function fail(message) {
  console.error(message);
  process.exit(1);
}
