import { getBoard } from '@pickup/core/contract/board';
import { listRoutes } from '@pickup/core/contract/routes';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip } from '@pickup/core/contract/sends';
import type { Logger } from 'pino';
import type { Call } from '../../src/http/client.ts';
import { realTime } from '../../src/replay/drive.ts';
import { driveRun } from './drive-run.ts';

export interface SimulatedVan {
  isOut: () => boolean;
  /** Does nothing while it is out. */
  setOff: () => void;
  /** Ends a trip that the trial was stopped in the middle of. */
  park: () => void;
  stop: () => Promise<void>;
}

async function closeOpenTrips(phone: Call): Promise<void> {
  for (const route of await phone(listRoutes)) {
    const { trip, students } = await phone(getBoard, { params: { id: route.id } });
    if (trip?.state !== 'active') continue;
    const params = { id: trip.id };
    const children = students.map(({ id }) => ({ studentId: id, reason: '모의 운행 중단' }));
    await phone(closeTrip, { params, body: { children } });
    await phone(confirmEmptyVan, { params });
  }
}

/** A van that drives itself in real time, through the API and as its own chaperone. */
export function simulatedVan(phone: Call, log: Logger): SimulatedVan {
  const stopping = new AbortController();
  let outing: Promise<void> | null = null;

  /** The day's second route is the first that takes one class home and brings another. */
  async function driveLoop(): Promise<void> {
    await closeOpenTrips(phone);
    const [first, loop = first] = await phone(listRoutes);
    if (loop) await driveRun(phone, realTime(stopping.signal), loop.id, { live: true });
  }

  function begin(work: () => Promise<void>): void {
    outing ??= work()
      .catch((err: unknown) => {
        if (!stopping.signal.aborted) log.warn({ err }, 'the simulated van stopped');
      })
      .finally(() => (outing = null));
  }

  return {
    isOut: () => outing !== null,
    setOff: () => begin(driveLoop),
    park: () => begin(() => closeOpenTrips(phone)),
    async stop() {
      stopping.abort();
      await outing;
    },
  };
}
