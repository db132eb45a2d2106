import type { AlertKind, AlertTimes } from '../contract/alerts.ts';
import type { Place } from '../contract/trips.ts';
import type { Fix } from '../geo.ts';
import type { EventType } from '../runs/taps.ts';
import type { Moment } from '../seoul-time.ts';
import type { Landmark } from './landmark.ts';
import type { Pace } from './legs.ts';
import type { WatchedVisit } from './visits.ts';

export interface ChildAboard {
  id: string;
  boardedAt: Moment;
  /** When someone last pressed "I can see them aboard". */
  seenAt: Moment | null;
  /** When they boarded another van that they have not left either. */
  boardedElsewhereAt: Moment | null;
}

export interface WatchedTap {
  studentId: string;
  type: EventType;
  place: Place | null;
  at: number;
}

export interface OpenAlert {
  id: string;
  kind: AlertKind;
  studentIds: readonly string[];
  since: Moment;
  raisedAt: Moment;
}

/** All that the watchdog knows of a trip. */
export interface WatchedTrip {
  times: AlertTimes;
  /** The route's, as `HH:MM` in Seoul. */
  departureTime: string | null;
  startedAt: Moment;
  departedAt: Moment | null;
  endedAt: Moment | null;
  /** A correction counts too: it shows that somebody is minding the board. */
  lastTapAt: Moment;
  /** Those that stand, in time order. */
  taps: readonly WatchedTap[];
  aboard: readonly ChildAboard[];
  /** Those of all its runs, each run's in driving order. */
  visits: readonly WatchedVisit[];
  pace: Pace;
  /** Where visits are, pinned or learned, by their keys. */
  landmarks: ReadonlyMap<string, Landmark>;
  /** The fixes since shortly before the last tap, in time order. */
  path: readonly Fix[];
  /** Its crew owes the empty-van check now. */
  awaitsEmptyCheck: boolean;
  openAlerts: readonly OpenAlert[];
}
