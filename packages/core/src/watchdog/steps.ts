import type { AlertKind } from '../contract/alerts.ts';
import { HOUR, millisOf, MINUTE, type Moment } from '../seoul-time.ts';
import { causesForAlarm, type Cause } from './causes.ts';
import type { WatchedTrip } from './watched-trip.ts';

/** `revise` changes which children an open alert names, and messages nobody. */
export type Step =
  ({ action: 'raise' | 'revise' | 'escalate' } & Cause) | { action: 'clear'; kind: AlertKind };

/** An alert stamped further ahead than this was raised by a clock that has since been put right. */
const LONGEST_CLOCK_LAG = HOUR;

/** A server whose clock lags must not clear what another has just raised. */
function presentFor({ openAlerts }: WatchedTrip, clock: number): number {
  const raisings = openAlerts.map(({ raisedAt }) => millisOf(raisedAt));
  return Math.max(clock, ...raisings.filter((at) => at - clock <= LONGEST_CLOCK_LAG));
}

/** What brings a trip's open alerts into line with its causes. A trip has at most one of a kind. */
export function nextSteps(trip: WatchedTrip, clock: Moment): Step[] {
  const now = presentFor(trip, millisOf(clock));
  const causes = causesForAlarm(trip, now);
  const cleared = trip.openAlerts
    .filter((alert) => !causes.some(({ kind }) => kind === alert.kind))
    .map(({ kind }): Step => ({ action: 'clear', kind }));

  const advanced = causes.flatMap((cause): Step | [] => {
    const alert = trip.openAlerts.find(({ kind }) => kind === cause.kind);
    if (!alert) return { action: 'raise', ...cause };
    const overdue = Math.abs(now - millisOf(alert.raisedAt)) >= trip.times.escalation * MINUTE;
    if (overdue && alert.escalatedAt === null) return { action: 'escalate', ...cause };
    return alert.studentIds.join() === cause.studentIds.join()
      ? []
      : { action: 'revise', ...cause };
  });
  return [...cleared, ...advanced];
}
