import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DAY } from '@pickup/core/seoul-time';
import { readTraces, type Trace } from '../../src/replay/traces.ts';
import startTestPostgres from '../postgres.ts';
import { drill } from './drill.ts';
import { fleetOf } from './fleet.ts';
import { INVENTED_LOOPS } from './invented.ts';
import { reportOf, summaryOf } from './report.ts';

const DAYS = 9;
const VANS_PER_ROUTE = { recorded: 48, invented: 12 };

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { tuning: { type: 'boolean', default: false } },
});
const [folder] = positionals;

/** The last day of the trips, by UTC, is kept for the report. The rules are tuned on the others. */
function chooseDays(traces: Trace[]): Trace[] {
  const dayOf = ({ fixes }: Trace) => Math.floor(fixes[0]!.recordedAt / DAY);
  const lastDay = Math.max(...traces.map(dayOf));
  return traces.filter((trace) => dayOf(trace) < lastDay === values.tuning);
}

const traces = folder
  ? chooseDays(await readTraces(resolve(process.env.INIT_CWD ?? '', folder)))
  : [];
const fleet = [
  ...fleetOf(traces, VANS_PER_ROUTE.recorded, DAYS),
  ...fleetOf(INVENTED_LOOPS, VANS_PER_ROUTE.invented, DAYS),
];
console.log(
  `Driving ${fleet.length} vans for ${DAYS} days, on ${traces.length} recorded trips and on invented loops. This takes about a quarter of an hour.`,
);
const stopPostgres = await startTestPostgres();
const outcomes = await drill(fleet).finally(stopPostgres);

const summary = summaryOf(outcomes);
console.log(reportOf(outcomes));
console.log(JSON.stringify(summary));
const { missed, late, prompted, escalated } = summary;
process.exitCode = missed + late === 0 && prompted <= 1 / 20 && escalated <= 1 / 200 ? 0 : 1;
