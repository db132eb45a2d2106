import { hasFix, PACES } from '@pickup/core/points';
import type { Fix } from '@/platform/location-types';
import { isRecording, type Ledger } from './ledger';
import { oneAtATime } from './one-at-a-time';

/** Fixes never come quite on time, so one counts this many milliseconds before its turn. */
const EARLY = 500;

export interface ReporterPorts {
  ledger: () => Ledger;
  /** Resolves to the pace that the server wants from now on. */
  report: (tripId: string, fix: Fix) => Promise<number>;
  quicken: (interval: number | null) => Promise<void>;
}

/** Says where the van is between the points of its path, while somebody is looking. */
export interface Reporter {
  /** A position that fails to go is dropped: the next one is better. */
  offer: (fix: Fix) => void;
  setPace: (tripId: string, pace: number) => void;
  /** Reports the last fix, since the answer brings the pace. */
  askPace: () => void;
  /** Brings the phone's rate of fixes into line with the paces and the ledger. */
  settle: () => Promise<void>;
}

interface Pacing {
  pace: number;
  /** The time of the last turn taken, by the fixes' clock. */
  turnAt: number;
  sending: boolean;
}

export function createReporter({ ledger, report, quicken }: ReporterPorts): Reporter {
  let pacings = new Map<string, Pacing>();
  let latest: Fix | undefined;
  let quickenedTo: number | null = null;

  /** Those of the trips that are being recorded now. */
  function current(): Map<string, Pacing> {
    const recordings = isRecording(ledger()) ? ledger().recordings : [];
    const tripIds = recordings.flatMap(({ phase, tripId }) =>
      phase === 'active' && tripId ? tripId : [],
    );
    const unseen = (): Pacing => ({ pace: PACES.unseen, turnAt: 0, sending: false });
    pacings = new Map(tripIds.map((id) => [id, pacings.get(id) ?? unseen()]));
    if (recordings.length === 0) latest = undefined;
    return pacings;
  }

  const settle = oneAtATime(async () => {
    const quickest = Math.min(...Array.from(current().values(), ({ pace }) => pace));
    const wanted = quickest < PACES.unseen ? quickest : null;
    if (wanted === quickenedTo) return;
    await quicken(wanted);
    quickenedTo = wanted;
  });

  function setPace(tripId: string, pace: number): void {
    const pacing = current().get(tripId);
    if (pacing) pacing.pace = pace;
    void settle();
  }

  async function send(tripId: string, pacing: Pacing, fix: Fix): Promise<void> {
    pacing.sending = true;
    const [answer] = await Promise.allSettled([report(tripId, fix)]);
    pacing.sending = false;
    if (answer.status === 'fulfilled') setPace(tripId, answer.value);
    if (latest !== fix) sendDue();
  }

  function sendDue(): void {
    for (const [tripId, pacing] of current()) {
      const { pace, sending, turnAt } = pacing;
      if (!latest || sending || pace >= PACES.unseen) continue;
      const clockWentBack = latest.timestamp < turnAt - pace;
      const dueAt = clockWentBack ? 0 : turnAt + pace;
      if (latest.timestamp < dueAt - EARLY) continue;
      pacing.turnAt = Math.max(dueAt, latest.timestamp);
      void send(tripId, pacing, latest);
    }
  }

  return {
    offer(fix) {
      if (!hasFix(fix)) return;
      latest = fix;
      sendDue();
    },
    askPace() {
      for (const [tripId, pacing] of current()) {
        const mayQuicken = !pacing.sending && pacing.pace > PACES.watched;
        if (latest && mayQuicken) void send(tripId, pacing, latest);
      }
    },
    setPace,
    settle,
  };
}
