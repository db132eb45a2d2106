import type { RunPlan } from '../contract/plan.ts';
import type { Visit } from '../contract/roster-entities.ts';
import type { PlanWarning } from '../contract/week.ts';
import { getOrAdd } from '../get-or-add.ts';
import type { Day } from '../seoul-time.ts';
import type { ExpectedRider } from './expected-riders.ts';
import { minutesAfter, minutesOf } from './times.ts';

export interface CrewedRun {
  plan: RunPlan;
  riders: readonly ExpectedRider[];
  chaperoneIds: readonly string[];
}

/** A run's stated riders, and the minutes of the day in which it is known to be on the road. */
interface KnownRun extends CrewedRun {
  start: number;
  end: number;
}

/** The minute of the run's day at which it is known to make a visit. */
function minuteOf({ departureTime }: RunPlan, visit: Visit | undefined): number | undefined {
  if (!departureTime || !visit?.plannedTime || !visit.orderStated) return undefined;
  return minutesOf(departureTime) + minutesAfter(departureTime, visit.plannedTime);
}

/** What is left of a run without its guesses; nothing if it is not known when, or that, it leaves. */
function withoutGuesses({ plan, riders: expected, chaperoneIds }: CrewedRun): KnownRun[] {
  const { route, departureTime, visits } = plan;
  const riders = expected.filter(({ stated }) => stated);
  if (departureTime === null || !route.departureStated || riders.length === 0) return [];

  const start = minutesOf(departureTime);
  const lastMinute = (end: number, visit: Visit): number => {
    const minute = minuteOf(plan, visit) ?? start;
    return minute > end && riders.some(({ visitId }) => visitId === visit.id) ? minute : end;
  };
  return [{ plan, riders, chaperoneIds, start, end: visits.reduceRight(lastMinute, start) }];
}

const overlap = (a: KnownRun, b: KnownRun): boolean =>
  a.start === b.start || (a.start < b.end && b.start < a.end);

const onlyGoes = ({ riders }: KnownRun, way: ExpectedRider['direction']): boolean =>
  riders.every(({ direction }) => direction === way);

/** A ride home and a pick-up that leave together are one loop, kept as two routes. */
const makeALoop = (out: KnownRun, back: KnownRun): boolean =>
  out.start === back.start && onlyGoes(out, 'from_academy') && onlyGoes(back, 'to_academy');

const vanClashes = (a: KnownRun, b: KnownRun): boolean => !makeALoop(a, b) && !makeALoop(b, a);

/** Where both runs have someone else too, the chaperones can share them out. */
function chaperoneClashes(a: KnownRun, b: KnownRun): boolean {
  const sameVan = a.plan.vehicleId !== null && a.plan.vehicleId === b.plan.vehicleId;
  return !sameVan && (a.chaperoneIds.length === 1 || b.chaperoneIds.length === 1);
}

/** One run may let a child off before the other collects them. */
function childClashes(a: KnownRun, b: KnownRun, studentId: string): boolean {
  const rides = [a, b].flatMap(({ riders, plan }) =>
    riders
      .filter((rider) => rider.studentId === studentId)
      .map(({ direction, visitId }) => ({
        direction,
        time: minuteOf(
          plan,
          plan.visits.find(({ id }) => id === visitId),
        ),
      })),
  );
  const off = rides.find(({ direction }) => direction === 'from_academy');
  const on = rides.find(({ direction }) => direction === 'to_academy');
  if (!off || !on) return true;
  return on.time !== undefined && off.time !== undefined && on.time < off.time;
}

interface Rule {
  kind: PlanWarning['kind'];
  subjectsOf: (run: KnownRun) => readonly string[];
  /** Asked of two runs that share the subject and are on the road together. */
  clashes: (a: KnownRun, b: KnownRun, subjectId: string) => boolean;
}

const RULES: Rule[] = [
  {
    kind: 'van_twice',
    subjectsOf: ({ plan }) => (plan.vehicleId ? [plan.vehicleId] : []),
    clashes: vanClashes,
  },
  {
    kind: 'chaperone_twice',
    subjectsOf: ({ chaperoneIds }) => chaperoneIds,
    clashes: chaperoneClashes,
  },
  {
    kind: 'child_twice',
    subjectsOf: ({ riders }) => riders.map(({ studentId }) => studentId),
    clashes: childClashes,
  },
];

/** If any two of a subject's runs overlap, then two that leave one after the other do. */
function subjectsInOverlaps(runs: readonly KnownRun[], { subjectsOf }: Rule): Set<string> {
  const subjects = new Set<string>();
  const lastRunOf = new Map<string, KnownRun>();
  for (const run of [...runs].sort((a, b) => a.start - b.start)) {
    for (const subjectId of subjectsOf(run)) {
      const last = lastRunOf.get(subjectId);
      if (last && overlap(last, run)) subjects.add(subjectId);
      lastRunOf.set(subjectId, run);
    }
  }
  return subjects;
}

/** Leaves out the thousands of subjects whose runs never overlap. */
function runsBySubject(runs: readonly KnownRun[], rule: Rule): Map<string, KnownRun[]> {
  const runsOf = new Map<string, KnownRun[]>();
  const subjects = subjectsInOverlaps(runs, rule);
  if (subjects.size === 0) return runsOf;
  for (const run of runs) {
    for (const subjectId of rule.subjectsOf(run)) {
      if (subjects.has(subjectId)) getOrAdd(runsOf, subjectId, () => []).push(run);
    }
  }
  return runsOf;
}

/** Each van, chaperone and child that one day's runs put in two places at once. */
export function clashesOn(day: Day, runs: readonly CrewedRun[]): PlanWarning[] {
  const known = runs.flatMap(withoutGuesses);
  const warnings: PlanWarning[] = [];
  for (const rule of RULES) {
    for (const [subjectId, own] of runsBySubject(known, rule)) {
      const clashing = own.filter((a) =>
        own.some((b) => a !== b && overlap(a, b) && rule.clashes(a, b, subjectId)),
      );
      if (clashing.length === 0) continue;
      const routeIds = clashing.map(({ plan }) => plan.route.id);
      warnings.push({ kind: rule.kind, day, subjectId, routeIds });
    }
  }
  return warnings;
}
