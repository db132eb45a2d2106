import { sweep } from '../src/features/watchdog/sweep.ts';
import type { TestClock } from './clock.ts';
import { MONDAY_AFTERNOON, startTestServer, type TestServerOptions } from './server.ts';

/** A clock that moves only when it is moved, so that a threshold can be met to the second. */
export function stoppedClock(): TestClock {
  let time = Date.parse(MONDAY_AFTERNOON);
  return {
    now: () => new Date(time),
    advance: (millis) => void (time += millis),
    set: (moment) => void (time = new Date(moment).getTime()),
  };
}

/** A server whose watchdog sweeps only when it is told to. */
export async function startWatchedServer(options: TestServerOptions = {}) {
  const server = await startTestServer({ ...options, clock: stoppedClock() });
  const sweepAfter = (millis: number) => {
    server.clock.advance(millis);
    return sweep(server.services);
  };
  return { ...server, sweepAfter };
}

export type WatchedServer = Awaited<ReturnType<typeof startWatchedServer>>;
