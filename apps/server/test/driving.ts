import { setTimeout } from 'node:timers/promises';
import { getTrip, uploadPoints } from '@pickup/core/contract/trips';
import type { TestAcademy } from './academy.ts';
import type { TestClock } from './clock.ts';

/** A van on a trip with one child aboard, which remembers each point that the server stored. */
export async function startDriving(academy: TestAcademy, clock: TestClock, child = '김민준') {
  const van = await academy.addVan([child]);
  const [notice] = await van.tap('boarding', van.students);
  const params = { id: notice!.tripId! };
  const latitudes: number[] = [];

  async function advance() {
    const recordedAt = clock.now().toISOString();
    const lat = 37.512345 + latitudes.length / 1e5;
    const body = {
      sentAt: recordedAt,
      points: [{ recordedAt, lat, lng: 127.054321, accuracy: 8 }],
    };
    const { stored } = await van.chaperone.call(uploadPoints, { params, body });
    if (stored) latitudes.push(lat);
  }

  /** Keeps uploading, within the rate limit, until `work` settles. */
  async function during<Result>(work: Promise<Result>) {
    const stop = new AbortController();
    const upload = async () => {
      while (!stop.signal.aborted) await Promise.all([advance(), setTimeout(60)]);
    };
    const [result] = await Promise.all([work.finally(() => stop.abort()), upload()]);
    return result;
  }

  const shownPath = async () =>
    (await academy.admin.call(getTrip, { params })).points.map(({ lat }) => lat);

  await advance();
  return { ...van, tripId: params.id, latitudes, advance, during, shownPath };
}
