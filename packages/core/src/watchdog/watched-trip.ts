import type { AlertKind, AlertTimes } from '../contract/alerts.ts';
import type { Moment } from '../seoul-time.ts';
import type { MeasuredFix } from './standstill.ts';

export interface ChildAboard {
  id: string;
  boardedAt: Moment;
  /** When someone last pressed "I can see them aboard". */
  seenAt: Moment | null;
  /** When they boarded another van that they have not left either. */
  boardedElsewhereAt: Moment | null;
}

export interface OpenAlert {
  kind: AlertKind;
  studentIds: readonly string[];
  since: Moment;
  raisedAt: Moment;
  escalatedAt: Moment | null;
}

/** All that the watchdog knows of a trip. */
export interface WatchedTrip {
  times: AlertTimes;
  /** The route's, as `HH:MM` in Seoul. */
  departureTime: string | null;
  startedAt: Moment;
  endedAt: Moment | null;
  lastTapAt: Moment;
  /** When children were tapped as having reached the academy. */
  arrivals: readonly Moment[];
  anyoneAlighted: boolean;
  aboard: readonly ChildAboard[];
  /** The latest fixes in time order; needed only when `mayBeStandingStill`. */
  path: readonly MeasuredFix[];
  /** Its crew owes the empty-van check now. */
  awaitsEmptyCheck: boolean;
  openAlerts: readonly OpenAlert[];
}
