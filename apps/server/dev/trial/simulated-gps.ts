import { setInterval } from 'node:timers/promises';
import { getBoard, listRuns } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { POINT_INTERVAL } from '@pickup/core/points';
import { millisOf, SECOND } from '@pickup/core/seoul-time';
import type { Call } from '../../src/http/client.ts';
import { realTime, reportFix } from '../../src/replay/drive.ts';
import type { Services } from '../../src/services.ts';
import { inventedVanOf } from './drive-run.ts';
import { STAFF } from './hanbit.ts';
import { inventItinerary } from './itinerary.ts';

const lacksGps = (trip: Trip): boolean =>
  trip.state === 'active' &&
  trip.chaperoneName === STAFF.chaperone.name &&
  trip.recorded &&
  trip.pointCount === 0 &&
  Date.now() - millisOf(trip.startedAt) > POINT_INTERVAL;

/** A desk may have no GPS, so a trip of the trial's chaperone that gets no fix is given a path. */
export function simulateMissingGps(phone: Call, { database, log }: Services): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  const report = (err: unknown): void => {
    if (!signal.aborted) log.warn({ err }, 'simulated positions stopped');
  };

  async function givePath(trip: Trip): Promise<void> {
    const van = inventedVanOf(await phone(getBoard, { params: { id: trip.routeId } }));
    if (!van) return;
    await database.withAcademy(trip.academyId, (db) =>
      db
        .updateTable('trip')
        .set({ chaperoneName: `${trip.chaperoneName} (모의 위치)` })
        .where('id', '=', trip.id)
        .execute(),
    );
    for (const fix of inventItinerary(van, millisOf(trip.startedAt)).fixes) {
      if ((await reportFix(phone, realTime(signal), trip.id, fix)) === 'ended') return;
    }
  }

  async function watch(): Promise<void> {
    for await (const endpoint of setInterval(5 * SECOND, listRuns, { signal })) {
      for (const { trip } of (await phone(endpoint)).runs) {
        if (trip && lacksGps(trip)) givePath(trip).catch(report);
      }
    }
  }

  watch().catch(report);
  return () => stopping.abort();
}
