import { MINUTE } from '@pickup/core/seoul-time';
import type { Trace } from '../../src/replay/traces.ts';
import { anyOf, driveOf, randomFrom, withDetour } from './drives.ts';
import { FAULTS } from './faults.ts';
import { HARD_DAYS, inOrder, swapped, type Scenario } from './proper-runs.ts';
import type { DrillRoute, Script, Setting } from './script.ts';

export type Group = 'fault' | 'proper' | 'swapped' | 'apart';

export interface DrillRun {
  group: Group;
  scenario: string;
  trace: string;
  script: Script;
}

/** A van drives its route once a day. */
export interface DrillVan {
  route: DrillRoute;
  runs: DrillRun[];
}

type Choice = [group: Group, name: string, write: Scenario];
export type Chooser = (setting: Setting) => Choice;

/** Half of all runs are proper, and one in ten of those has two stops swapped. */
const byChance: Chooser = ({ random }) => {
  const draw = random();
  if (draw < 0.4) return ['fault', ...anyOf(Object.entries(FAULTS), random)!];
  if (draw < 0.52) return ['apart', ...anyOf(Object.entries(HARD_DAYS), random)!];
  return random() < 0.1
    ? ['swapped', 'two stops swapped', swapped]
    : ['proper', 'in order', inOrder];
};

const LONG_LEG_MINUTES = 25;

/** Every twelve vans hold each mix: going home, coming in or a loop; timed or not; a long leg or none. */
function vanOf(traces: readonly Trace[], number: number, days: number, choose: Chooser): DrillVan {
  const { stops, trip } = traces[0]!;
  const random = randomFrom(`${trip} ${number}`);
  const children = stops.slice(1, -1).map((_, index) => index + 1);
  const dropOffs = [children.filter((child) => child % 2 === 1), children, []][number % 3]!;
  const isTimed = number % 2 === 0;
  const farStop = number % 4 < 2 ? undefined : anyOf(children.slice(1), random);
  const minutes = stops.map(
    ({ timetableMinute }, stop) =>
      timetableMinute + (farStop && stop >= farStop ? LONG_LEG_MINUTES : 0),
  );
  const pickUps = children.filter((child) => !dropOffs.includes(child));
  const route = { dropOffs, pickUps, minutes: isTimed ? minutes : null };

  const runs: DrillRun[] = [];
  while (runs.length < days) {
    const trace = traces[(number * days + runs.length) % traces.length]!;
    const direct = driveOf(trace);
    const drive = farStop ? withDetour(direct, farStop, LONG_LEG_MINUTES * MINUTE) : direct;
    const setting = { route, drive, random, history: runs.map(({ script }) => script) };
    const [group, scenario, write] = choose(setting);
    const script = write(setting);
    if (script) runs.push({ group, scenario, trace: trace.trip, script });
  }
  return { route, runs };
}

/** So many vans for each of the traces' routes. Trips that missed a stop are left out. */
export function fleetOf(traces: readonly Trace[], vans: number, days: number, choose = byChance) {
  const whole = traces.filter(
    ({ arrivals, stops }) => arrivals.length === stops.length && stops.length > 3,
  );
  return [...Map.groupBy(whole, ({ route }) => route).values()].flatMap((own) =>
    Array.from({ length: vans }, (_, number) => vanOf(own, number, days, choose)),
  );
}
