import { resolve } from 'node:path';
import { SECOND } from '@pickup/core/seoul-time';
import { readTraces } from '../../src/replay/traces.ts';
import startTestPostgres from '../postgres.ts';
import { drill } from './drill.ts';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error(
    'Usage: npm run test:watchdog -- FOLDER (of fixes.csv, arrivals.csv and stops.csv)',
  );
  process.exit(2);
}

const traces = await readTraces(resolve(process.env.INIT_CWD ?? '', folder));
console.log(`Driving ${traces.length} trips through each scenario. This takes a few minutes.`);
const stopPostgres = await startTestPostgres();
const results = await drill(traces).finally(stopPostgres);

for (const [scenario, own] of Map.groupBy(results, (result) => result.scenario)) {
  const wrong = own.filter(({ right }) => !right);
  const delays = own.flatMap(({ lateBy }) => (lateBy === null ? [] : Math.round(lateBy / SECOND)));
  const timing =
    delays.length > 0 ? `, ${Math.min(...delays)} to ${Math.max(...delays)} s from its time` : '';
  const expected = own[0]?.expected?.kind ?? 'no alert';
  console.log(`${scenario}: ${own.length - wrong.length} of ${own.length} (${expected}${timing})`);
  for (const { trip, expected, raised } of wrong) {
    console.log(`  trip ${trip}: ${JSON.stringify({ expected, raised })}`);
  }
}
process.exitCode = results.length > 0 && results.every(({ right }) => right) ? 0 : 1;
