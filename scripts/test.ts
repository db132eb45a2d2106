// `npm test` runs every check, and `npm test -- lint types` only those named.
import { availableParallelism } from 'node:os';
import { postgresPrograms } from '../apps/server/src/db/postgres-programs.ts';
import { requirePgBouncer } from '../apps/server/test/pgbouncer.ts';
import { announce } from '../launcher/install.js';
import { requireBrowser } from './checks/browser.ts';
import { schedule, type Task } from './checks/schedule.ts';
import { tally } from './checks/tally.ts';
import { shell } from './project.ts';

const cores = availableParallelism();
// Tests spend much of their time waiting, so even two cores have room for two workers a runner.
const workers = Math.max(2, Math.min(6, Math.floor(cores / 2)));

/** The longest come first, so that no core is left with one at the end. */
const CHECKS: (Task & { line: string })[] = [
  { name: 'web', line: 'node scripts/build/pages.ts' },
  { name: 'playwright', after: 'web', line: `playwright test -c e2e --workers ${workers}` },
  { name: 'vitest', after: 'web', line: `vitest run --maxWorkers ${workers}` },
  { name: 'jest', line: `cd apps/mobile && jest --maxWorkers ${workers}` },
  {
    name: 'android-ios',
    // Hermes has no compiler for Linux on Arm, and a wrong import fails before it would run.
    // Each further worker warms up a Babel of its own, on cores that are already busy.
    line: 'cd apps/mobile && expo export -p android -p ios --no-bytecode --no-minify --max-workers 1 --output-dir .cache/phones',
  },
  { name: 'lint', line: 'eslint --max-warnings 0' },
  {
    name: 'types',
    line: 'tsc -p tsconfig.source.json && tsc -p apps/mobile/tsconfig.source.json && tsc -p apps/mobile/service-worker',
  },
  { name: 'format', line: 'prettier --check --cache .' },
];

const known = CHECKS.map(({ name }) => name);
const asked = process.argv.length > 2 ? process.argv.slice(2) : known;
if (!asked.every((name) => known.includes(name))) {
  console.error(`The checks are: ${known.join(', ')}`);
  process.exit(1);
}
const needed = CHECKS.flatMap(({ name, after }) => (asked.includes(name) ? [name, after] : []));

await postgresPrograms();
if (needed.includes('vitest')) await requirePgBouncer();
if (needed.includes('playwright')) await requireBrowser();

const total = { passed: 0, failed: 0 };
const checks = CHECKS.filter(({ name }) => needed.includes(name));
await schedule(checks, cores, async ({ name, line }) => {
  announce(`${name}: ${line}`);
  const started = performance.now();
  const finished = await shell(line);
  const seconds = Math.round((performance.now() - started) / 1000);
  const { passed, failed } = tally(finished);
  total.passed += passed;
  total.failed += failed;
  if (!finished.ok) console.log(finished.output);
  console.log(
    `${finished.ok ? '✓' : '✗'} ${name}: ${passed} of ${passed + failed} in ${seconds} s`,
  );
});

console.log(`${total.passed} passed, ${total.failed} failed`);
if (total.failed > 0) process.exitCode = 1;
