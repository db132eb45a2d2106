import { Point } from '@pickup/core/contract/trips';
import { MAX_RECORDING, plausiblePoints, POINT_INTERVAL } from '@pickup/core/points';
import { IDLE_LIMIT } from '@pickup/core/runs/trip-rules';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import * as z from '@pickup/core/shaken/zod';
import type { Fix } from '@/platform/location-types';
import { Recording, step, wantsFixes, type TripEvent } from './trip-machine';

const MAX_QUEUED_POINTS = 480;
/** A silence this long means that something keeps the phone from reporting. */
export const LONG_SILENCE = 2 * MINUTE;

/** How far from its due time a fix may come without being dropped or shifting the schedule. */
const EARLY = 5 * SECOND;
const LATE = 10 * SECOND;

// The server judges positions, so one bad point cannot make the whole ledger unreadable.
const KeptPoint = Point.extend({ lat: z.number(), lng: z.number() });

/** All that recording must remember if the app is killed. */
export const Ledger = z.object({
  consent: z.boolean(),
  paused: z.boolean(),
  recordings: z.array(Recording),
  queue: z.array(
    z.object({
      point: KeptPoint,
      /** The `localId` of each recording that has yet to upload it. */
      owedTo: z.array(z.string()),
    }),
  ),
  /**
   * Each recording's latest uploads. The server cuts an idle trip's path back to its last tap, so
   * they are needed again if the crew turns out to have been tapping with no signal.
   */
  spares: z.array(z.object({ point: KeptPoint, localId: z.string() })).default([]),
  nextPointAt: z.number(),
  lastPointAt: z.number().nullable(),
  hadSilence: z.boolean(),
});
export type Ledger = z.infer<typeof Ledger>;

const FRESH_SCHEDULE = { nextPointAt: 0, lastPointAt: null, hadSilence: false };

export const EMPTY_LEDGER: Ledger = {
  consent: false,
  paused: false,
  recordings: [],
  queue: [],
  spares: [],
  ...FRESH_SCHEDULE,
};

export const isRecording = ({ consent, paused, recordings }: Ledger): boolean =>
  consent && !paused && recordings.some(wantsFixes);

export function setConsent(ledger: Ledger, consent: boolean): Ledger {
  if (consent === ledger.consent) return ledger;
  return { ...ledger, ...FRESH_SCHEDULE, consent, paused: false, queue: [], spares: [] };
}

export const setPaused = (ledger: Ledger, paused: boolean): Ledger => ({
  ...ledger,
  ...FRESH_SCHEDULE,
  paused,
});

export function addTap(ledger: Ledger, tap: Omit<Recording, 'tripId' | 'phase'>): Ledger {
  if (ledger.recordings.some(({ localId }) => localId === tap.localId)) return ledger;
  return {
    ...ledger,
    ...(isRecording(ledger) ? null : FRESH_SCHEDULE),
    recordings: [...ledger.recordings, { ...tap, tripId: null, phase: 'tapped' }],
  };
}

/** Takes up what an earlier sign-in left, unless consent has been withdrawn since. */
export function withEarlier(ledger: Ledger, earlier: Ledger): Ledger {
  if (!ledger.consent) return ledger;
  return {
    ...ledger,
    paused: ledger.paused || earlier.paused,
    recordings: [...earlier.recordings, ...ledger.recordings],
    queue: [...earlier.queue, ...ledger.queue],
    spares: [...earlier.spares, ...ledger.spares],
  };
}

export const pointsOwedTo = ({ queue }: Ledger, { localId }: Recording): Point[] =>
  queue.filter(({ owedTo }) => owedTo.includes(localId)).map(({ point }) => point);

/** Forgets recordings that have nothing left to do, and points that nobody is owed. */
function tidy(ledger: Ledger): Ledger {
  const recordings = ledger.recordings.filter((recording) =>
    recording.phase === 'expired'
      ? recording.tripId !== null && pointsOwedTo(ledger, recording).length > 0
      : recording.phase !== 'dropped',
  );
  const kept = new Set(recordings.map(({ localId }) => localId));
  const queue = ledger.queue.filter(({ owedTo }) => owedTo.some((localId) => kept.has(localId)));
  return { ...ledger, recordings, queue };
}

export function signal(
  ledger: Ledger,
  concerns: (recording: Recording) => boolean,
  event: TripEvent,
): Ledger {
  const recordings = ledger.recordings.map((each) => (concerns(each) ? step(each, event) : each));
  const unchanged = recordings.every((each, index) => each === ledger.recordings[index]);
  return unchanged ? ledger : tidy({ ...ledger, recordings });
}

const isOverdue = ({ tappedAt }: Recording, now: number): boolean =>
  now - tappedAt >= MAX_RECORDING;

function dropNeedlessSpares(ledger: Ledger, now: number): Ledger {
  const spares = ledger.spares.filter(({ point, localId }) => {
    const recording = ledger.recordings.find((each) => each.localId === localId);
    if (recording?.awaitsLog) return true;
    return recording?.phase === 'active' && now - millisOf(point.recordedAt) <= IDLE_LIMIT;
  });
  return spares.length === ledger.spares.length ? ledger : { ...ledger, spares };
}

/** An overdue recording always stops, but its points wait for as long as its entries do. */
export function expire(ledger: Ledger, now: number): Ledger {
  const stopped = signal(ledger, (each) => isOverdue(each, now), { type: 'END' });
  const isDone = (each: Recording): boolean => isOverdue(each, now) && !each.awaitsLog;
  return dropNeedlessSpares(signal(stopped, isDone, { type: 'EXPIRE' }), now);
}

function toPoint({ timestamp, ...position }: Fix): Point | null {
  return Point.safeParse({ ...position, recordedAt: new Date(timestamp).toJSON() }).data ?? null;
}

/** Its trip has ended, perhaps only because the server lacks the entries that wait. */
const mayGoOn = (recording: Recording, now: number): boolean =>
  recording.phase === 'ended' && recording.awaitsLog === true && !isOverdue(recording, now);

/** Thins fixes to one per interval, since an iPhone reports about every second. */
export function addFix(ledger: Ledger, fix: Fix, now: number): Ledger {
  const { timestamp } = fix;
  if (!isRecording(ledger) || timestamp < ledger.nextPointAt - EARLY) return ledger;

  const point = toPoint(fix);
  if (!point || plausiblePoints({ sentAt: now, points: [point] }, now).length === 0) return ledger;
  // A phone may begin with a fix that it cached long before the tap.
  const owedTo = ledger.recordings
    .filter((recording) => wantsFixes(recording) || mayGoOn(recording, now))
    .filter(({ tappedAt }) => timestamp >= tappedAt - EARLY)
    .map(({ localId }) => localId);
  if (owedTo.length === 0) return ledger;

  const due = ledger.nextPointAt === 0 ? timestamp : Math.max(ledger.nextPointAt, timestamp - LATE);
  return {
    ...ledger,
    queue: [...ledger.queue, { point, owedTo }].slice(-MAX_QUEUED_POINTS),
    nextPointAt: due + POINT_INTERVAL,
    lastPointAt: timestamp,
    hadSilence: ledger.hadSilence || timestamp - (ledger.lastPointAt ?? timestamp) > LONG_SILENCE,
  };
}

export function markUploaded(ledger: Ledger, { localId }: Recording, points: Point[]): Ledger {
  const uploaded = new Set(points);
  const queue = ledger.queue.map(({ point, owedTo }) => ({
    point,
    owedTo: uploaded.has(point) ? owedTo.filter((each) => each !== localId) : owedTo,
  }));
  const spares = [...ledger.spares, ...points.map((point) => ({ point, localId }))];
  return tidy({ ...ledger, queue, spares: ledger.consent ? spares : [] });
}
