import { isAboardKind, type AlertKind } from '../contract/alert-kind.ts';
import { millisOf, MINUTE, type Moment } from '../seoul-time.ts';
import { isAtTop, isPausing, timeSince, type Climb, type Ladder } from './ladder.ts';

// Which incidents an academy's open alerts make: one for each van, and one for all its late runs.

export const DRILL_LENGTH = 10 * MINUTE;
/** Runs that fall late this soon after a message about others wait for the next. */
const BETWEEN_LATE_MESSAGES = 30 * MINUTE;
/** Four positions in a row have failed to come. */
const SILENCE = 2 * MINUTE;

export interface AlertToTell {
  id: string;
  kind: AlertKind;
  vanId: string;
  studentIds: readonly string[];
  raisedAt: Moment;
  /** The last word from the phone that records its trip. Null if none does. */
  phoneHeardAt: Moment | null;
}

export interface OpenIncident extends Climb {
  id: string;
  /** A van's id, `late_runs` or `drill`. An academy has one open incident for each. */
  scope: string;
  /** Every alert that it has held, and when the latest of those to end did so. */
  alertIds: readonly string[];
  lastClearedAt: Moment | null;
  /** The subjects of which people have been told, and which are still in trouble. */
  toldOf: readonly string[];
}

export type Regrouping =
  | { action: 'close'; id: string }
  | { action: 'open'; scope: string; ladder: Ladder; alertIds: string[] }
  | { action: 'follow'; id: string; alertIds: string[]; toldOf: string[] };

const isLateRun = ({ kind }: Pick<AlertToTell, 'kind'>): boolean => kind === 'run_not_started';

export const scopeOf = (alert: Pick<AlertToTell, 'kind' | 'vanId'>): string =>
  isLateRun(alert) ? 'late_runs' : alert.vanId;

function ladderFor(alerts: readonly AlertToTell[]): Ladder {
  if (alerts.every(isLateRun)) return 'late_runs';
  return alerts.every(({ kind }) => kind === 'empty_check_missing') ? 'empty_check' : 'child';
}

/** What would be news: each child, however many rules see them, and each late run or missing check. */
export const subjectsOf = (alerts: readonly AlertToTell[]): string[] => [
  ...new Set(alerts.flatMap((it) => (ladderFor([it]) === 'child' ? it.studentIds : it.id))),
];

export const isVanUnreachable = (alerts: readonly AlertToTell[], now: Moment): boolean =>
  alerts.some(
    ({ kind, phoneHeardAt }) =>
      isAboardKind(kind) && phoneHeardAt !== null && timeSince(phoneHeardAt, now) >= SILENCE,
  );

/** Whether these, the open alerts of its scope, are still this incident rather than the next. */
function carriesOn(incident: OpenIncident, alerts: readonly AlertToTell[], now: Moment): boolean {
  const { ladder, alertIds, lastClearedAt, toldOf } = incident;
  if (ladder === 'drill') return timeSince(incident.openedAt, now) < DRILL_LENGTH;

  const isUnbroken = alerts.some(
    ({ id, raisedAt }) =>
      alertIds.includes(id) || millisOf(raisedAt) <= millisOf(lastClearedAt ?? 0),
  );
  if (!isUnbroken || ladder !== ladderFor(alerts)) return false;

  const hasNews = subjectsOf(alerts).some((subject) => !toldOf.includes(subject));
  if (!hasNews) return true;
  // Whoever went to check did not know of this child, who must not wait out the pause.
  if (ladder === 'child' && isPausing(incident.acknowledgedAt, now)) return false;
  if (!isAtTop(incident)) return true;
  return ladder === 'late_runs' && timeSince(incident.climbedAt, now) < BETWEEN_LATE_MESSAGES;
}

function follow(incident: OpenIncident, alerts: readonly AlertToTell[]): Regrouping[] {
  const subjects = subjectsOf(alerts);
  const alertIds = [...new Set(incident.alertIds.concat(alerts.map(({ id }) => id)))];
  const toldOf = incident.toldOf.filter((subject) => subjects.includes(subject));
  const isSame =
    alertIds.length === incident.alertIds.length && toldOf.length === incident.toldOf.length;
  return isSame ? [] : [{ action: 'follow', id: incident.id, alertIds, toldOf }];
}

/** What brings an academy's incidents into line with its open alerts, in the order to do it. */
export function regroup(
  incidents: readonly OpenIncident[],
  alerts: readonly AlertToTell[],
  now: Moment,
): Regrouping[] {
  const scopes = new Set(incidents.map(({ scope }) => scope).concat(alerts.map(scopeOf)));
  return [...scopes].flatMap((scope) => {
    const own = alerts.filter((alert) => scopeOf(alert) === scope);
    const incident = incidents.find((it) => it.scope === scope);
    if (incident && carriesOn(incident, own, now)) return follow(incident, own);

    const changes: Regrouping[] = incident ? [{ action: 'close', id: incident.id }] : [];
    const alertIds = own.map(({ id }) => id);
    if (own.length > 0) changes.push({ action: 'open', scope, ladder: ladderFor(own), alertIds });
    return changes;
  });
}
