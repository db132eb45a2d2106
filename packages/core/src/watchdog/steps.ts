import { AlertKind } from '../contract/alerts.ts';
import { HOUR, millisOf, type Moment } from '../seoul-time.ts';
import type { Cause } from './deadline.ts';
import type { OpenAlert } from './watched-trip.ts';

export type Step =
  | { action: 'raise'; kind: AlertKind; since: number; studentIds: string[] }
  | { action: 'revise'; alertId: string; studentIds: string[] }
  | { action: 'clear'; alertId: string };

/** An alert stamped further ahead than this was raised by a clock that has since been put right. */
const LONGEST_CLOCK_LAG = HOUR;

/** A server whose clock lags must not clear what another has just raised. */
function presentFor(openAlerts: readonly OpenAlert[], clock: number): number {
  const raisings = openAlerts.map(({ raisedAt }) => millisOf(raisedAt));
  return Math.max(clock, ...raisings.filter((at) => at - clock <= LONGEST_CLOCK_LAG));
}

/** What brings a trip's or a run's open alerts into line with its causes: one of each kind at most. */
export function nextSteps(
  openAlerts: readonly OpenAlert[],
  causesAt: (now: number) => readonly Cause[],
  clock: Moment,
): Step[] {
  const now = presentFor(openAlerts, millisOf(clock));
  const due = causesAt(now).filter(({ dueAt }) => dueAt <= now);

  return AlertKind.options.flatMap((kind): Step | [] => {
    const alert = openAlerts.find((it) => it.kind === kind);
    const causes = due.filter((it) => it.kind === kind);
    if (causes.length === 0) return alert ? { action: 'clear', alertId: alert.id } : [];

    const studentIds = causes.flatMap((cause) => cause.studentIds).sort();
    const since = Math.min(...causes.map((cause) => cause.since));
    if (!alert) return { action: 'raise', kind, since, studentIds };
    const isSame = alert.studentIds.join() === studentIds.join();
    return isSame ? [] : { action: 'revise', alertId: alert.id, studentIds };
  });
}
