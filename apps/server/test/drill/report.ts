import type { AlertKind } from '@pickup/core/contract/alerts';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { DrillRun, Group } from './fleet.ts';

/** What came of one run, in milliseconds since its departure time. */
export interface Outcome extends DrillRun {
  /** When an alert first named each child. */
  namedAt: Map<number, number>;
  /** What sounded the crew's phone: the server's alerts, or its own alarm. */
  prompts: Set<AlertKind | 'own_alarm'>;
  /** When a message or a push first reached the administrator. */
  toldAt?: number;
}

const ADMINISTRATOR_WITHIN = 3 * MINUTE;

/** By how much a run's slowest alert, or its word to the administrator, passed its time. */
function lateBy({ script, namedAt, toldAt = Infinity }: Outcome): number {
  const alerts = script.forgotten.map(({ child, by }) => (namedAt.get(child) ?? Infinity) - by);
  if (alerts.includes(Infinity)) return Infinity;
  const raisedAt = Math.min(...script.forgotten.map(({ child }) => namedAt.get(child)!));
  return Math.max(...alerts, toldAt - raisedAt - ADMINISTRATOR_WITHIN);
}

const wasMissed = (outcome: Outcome) => lateBy(outcome) === Infinity;
const wasLate = (outcome: Outcome) => lateBy(outcome) > 0 && !wasMissed(outcome);
const wasPrompted = ({ prompts }: Outcome) => prompts.size > 0;
const wasEscalated = ({ toldAt }: Outcome) => toldAt !== undefined;

export function summaryOf(outcomes: readonly Outcome[]) {
  const those = (...groups: Group[]) => outcomes.filter(({ group }) => groups.includes(group));
  const shareOf = (runs: Outcome[], test: (outcome: Outcome) => boolean) =>
    Number((runs.filter(test).length / runs.length).toFixed(4));
  return {
    missed: those('fault').filter(wasMissed).length,
    late: those('fault').filter(wasLate).length,
    prompted: shareOf(those('proper'), wasPrompted),
    escalated: shareOf(those('proper', 'swapped'), wasEscalated),
  };
}

/** The same run, with each child's time lasting as long as the run looks like a proper one. */
function whilePlausible(outcome: Outcome): Outcome {
  const forgotten = outcome.script.forgotten.map(({ child, by, looksProperUntil = 0 }) => ({
    child,
    by: Math.max(by, looksProperUntil),
  }));
  return { ...outcome, script: { ...outcome.script, forgotten } };
}

function describeLate(runs: Outcome[]): string {
  const late = runs.filter(wasLate).map((run) => Math.ceil(lateBy(run) / SECOND));
  const delays = late.length > 0 ? ` (by ${late.sort((a, b) => a - b).join(', ')} s)` : '';
  return `${late.length} late${delays}`;
}

function describeFaults(runs: Outcome[]): string {
  const late = describeLate(runs);
  const stillLate = describeLate(runs.map(whilePlausible));
  const remark = stillLate === late ? '' : `; once the run no longer looked proper, ${stillLate}`;
  return `${runs.filter(wasMissed).length} missed, ${late}${remark}`;
}

function describeProper(runs: Outcome[]): string {
  const prompted = runs.filter(wasPrompted);
  const byKind = Map.groupBy(prompted, ({ prompts }) => [...prompts][0]);
  const kinds = Array.from(byKind, ([kind, own]) => `${own.length} ${kind}`).join(', ');
  const escalated = runs.filter(wasEscalated).length;
  const lookingParked = runs.filter(({ script }) => script.looksParked).length;
  return [
    `${prompted.length} prompted${kinds && ` (${kinds})`}`,
    `${escalated} reached the director`,
    `${lookingParked} waited past the time allowed to a van parked there`,
  ].join(', ');
}

const HEADINGS: [Group[], string][] = [
  [['fault'], 'Forgotten children'],
  [['proper', 'swapped'], 'Proper runs'],
  [['apart'], 'Apart: a proper run that'],
];

export function reportOf(outcomes: readonly Outcome[]): string {
  const sorted = outcomes.toSorted((a, b) => a.scenario.localeCompare(b.scenario));
  return HEADINGS.flatMap(([groups, heading]) => {
    const own = sorted.filter(({ group }) => groups.includes(group));
    const describe = groups.includes('fault') ? describeFaults : describeProper;
    const lines = Array.from(
      Map.groupBy(own, ({ scenario }) => scenario),
      ([scenario, runs]) => `  ${scenario}: ${runs.length} runs, ${describe(runs)}`,
    );
    return [heading, ...lines];
  }).join('\n');
}
