import { POINT_INTERVAL } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import type { Fix } from '@/platform/location-types';
import { durable, type Shelf } from './durable';
import {
  addFix,
  addTap,
  EMPTY_LEDGER,
  expire,
  isRecording,
  setConsent,
  setPaused,
  signal,
  withEarlier,
  type Ledger,
} from './ledger';
import { awaitLog, stopAwaitingLog } from './log-wait';
import { oneAtATime } from './one-at-a-time';
import { createReporter, type ReporterPorts } from './reporter';
import { checkRoute, reportFix, uploadOwed, type TripServer } from './server-sync';
import type { SeenTrip, TripEvent } from './trip-machine';

/**
 * Android hands over each fix in a job, and from version 16 it stops doing so once the jobs' time
 * passes a daily quota. But the phone may sleep when a job ends, so a quick upload is waited for.
 */
const UPLOAD_WAIT = SECOND;

const pause = (millis: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, millis));

export interface RecorderPorts {
  shelf: Shelf<Ledger>;
  server: TripServer;
  updates: {
    start: () => Promise<void>;
    stop: () => Promise<void>;
    quicken: ReporterPorts['quicken'];
  };
}

/** No member throws, and none that a send calls can make it wait. */
export interface Recorder {
  /**
   * For whatever may start a trip: a boarding, 출발 or a change of van. Location updates start at
   * once, because a phone refuses to start them after the app has left the front.
   */
  startTapped: (tap: { localId: string; routeId: string }) => void;
  /** The server has it, and says which trip it began, if any. */
  startAnswered: (localId: string, trip: SeenTrip | null) => void;
  /** It was cancelled or dismissed, so the fixes held for it go. */
  startDropped: (localId: string) => void;
  /** A hint that the server is asked to confirm, since a board may come from the cache. */
  tripSeen: (routeId: string, trip: SeenTrip | null) => void;
  /** What entries that are not sent yet make of the route's trip. */
  tripForeseen: (routeId: string, running: boolean) => void;
  /** Whether any entry waits to be sent. Until none does, no point is given up. */
  setLogWaiting: (waiting: boolean) => void;
  setConsent: (granted: boolean) => void;
  setPaused: (paused: boolean) => void;
  /** Resolves once the fixes are stored. A slow upload goes on after that. */
  record: (fixes: Fix[]) => Promise<void>;
  /** For when somebody may have begun to watch the van. */
  askPace: () => void;
  /** Starts afresh what a kill, a reboot or a system setting may have stopped. */
  reconcile: () => Promise<void>;
  forget: () => Promise<void>;
  /** Call it at a sign-in, with the reading of what that person's last one left. */
  restore: (reading: Promise<Ledger | null>) => Promise<void>;
  ledger: () => Ledger;
  subscribe: (listener: () => void) => () => void;
}

export function createRecorder({ shelf, server, updates }: RecorderPorts): Recorder {
  const ledger = durable(EMPTY_LEDGER, shelf);
  const routesInDoubt = new Set<string>();
  let updatesAre: 'on' | 'off' | 'unknown' = 'unknown';
  let logIs: 'waiting' | 'sent' | 'unknown' = 'unknown';
  let retry: ReturnType<typeof setTimeout> | undefined;

  const reporter = createReporter({
    ledger: ledger.get,
    report: (tripId, fix) => reportFix(server, tripId, fix),
    quicken: updates.quicken,
  });

  const switchUpdates = oneAtATime(async () => {
    const wanted = isRecording(ledger.get()) ? 'on' : 'off';
    // A ledger that cannot be read yet may hold a trip.
    if (wanted === updatesAre || (wanted === 'off' && !ledger.isLoaded())) return;
    updatesAre = 'unknown';
    await (wanted === 'on' ? updates.start() : updates.stop());
    updatesAre = wanted;
  });

  /** Brings the store and the phone's location updates into line with the ledger. */
  async function settle(): Promise<void> {
    const now = Date.now();
    ledger.update((each) => expire(each, now));
    await Promise.all([switchUpdates(), reporter.settle(), ledger.flush().then(switchUpdates)]);
  }

  const sync = oneAtATime(async () => {
    clearTimeout(retry);
    for (const { routeId, tripId } of ledger.get().recordings) {
      if (tripId === null) routesInDoubt.add(routeId);
    }
    // Here, so that no upload from before the entries arrived is still on its way.
    if (logIs === 'sent') ledger.update(stopAwaitingLog);
    const routeIds = [...routesInDoubt];
    routesInDoubt.clear();
    await Promise.all(
      routeIds.map((id) => checkRoute(ledger, server, id).catch(() => routesInDoubt.add(id))),
    );
    await settle();
    await Promise.allSettled(
      ledger.get().recordings.map((each) => uploadOwed(ledger, server, each, reporter.setPace)),
    );
    await settle();
    // After a trip no fix comes to prompt the upload of its tail.
    if (ledger.get().queue.length > 0) retry = setTimeout(() => void sync(), POINT_INTERVAL);
  });

  function change(how: (ledger: Ledger) => Ledger): void {
    ledger.update(how);
    void settle();
  }

  const tell = (localId: string, event: TripEvent): void =>
    change((each) => signal(each, (recording) => recording.localId === localId, event));

  return {
    startTapped({ localId, routeId }) {
      const tappedAt = Date.now();
      change((each) => addTap(each, { localId, routeId, tappedAt }));
    },
    startAnswered(localId, trip) {
      tell(localId, trip ? { type: 'SEEN', trip } : { type: 'DROP' });
      if (trip) void sync();
    },
    startDropped: (localId) => tell(localId, { type: 'DROP' }),
    tripSeen(routeId, trip) {
      const before = ledger.get();
      const after = signal(before, (each) => each.routeId === routeId, { type: 'SEEN', trip });
      if (after === before) return;
      routesInDoubt.add(routeId);
      void sync();
    },
    tripForeseen(routeId, running) {
      const type = running ? 'RESUME' : 'END';
      change((each) => signal(each, (recording) => recording.routeId === routeId, { type }));
    },
    setLogWaiting(waiting) {
      logIs = waiting ? 'waiting' : 'sent';
      if (waiting) change(awaitLog);
      else if (ledger.get().recordings.some(({ awaitsLog }) => awaitsLog)) void sync();
    },
    setConsent: (granted) => change((each) => setConsent(each, granted)),
    setPaused: (paused) => change((each) => setPaused(each, paused)),

    async record(fixes) {
      const now = Date.now();
      const inOrder = [...fixes].sort((a, b) => a.timestamp - b.timestamp);
      const before = ledger.get();
      ledger.update((each) =>
        inOrder.reduce((sofar, fix) => addFix(sofar, fix, now), expire(each, now)),
      );
      const latest = inOrder.at(-1);
      if (latest) reporter.offer(latest);
      await settle();
      if (ledger.get() !== before) await Promise.race([sync(), pause(UPLOAD_WAIT)]);
    },
    askPace: reporter.askPace,
    async reconcile() {
      updatesAre = 'unknown';
      await settle();
      for (const { routeId } of ledger.get().recordings) routesInDoubt.add(routeId);
      await sync();
    },
    forget() {
      clearTimeout(retry);
      routesInDoubt.clear();
      ledger.update(() => EMPTY_LEDGER);
      return settle();
    },
    async restore(reading) {
      // Their log is still being read, and may hold the entries that these points wait for.
      logIs = 'unknown';
      const earlier = await reading.catch(() => null);
      if (!earlier) return;
      change((each) => withEarlier(each, earlier));
      for (const { routeId } of earlier.recordings) routesInDoubt.add(routeId);
      await sync();
    },
    ledger: ledger.get,
    subscribe: ledger.subscribe,
  };
}
