import { HEARTBEAT_INTERVAL, RouteChange } from '@pickup/core/contract/live';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { createParser } from 'eventsource-parser';

const POLL_INTERVAL = 5 * SECOND;
/** A server killed just after a commit announces nothing, so even a sound stream is checked. */
const RECHECK_INTERVAL = MINUTE;
const DEAD_AFTER = HEARTBEAT_INTERVAL + 5 * SECOND;
const LONGEST_PAUSE = 30 * SECOND;

/** Without `routeId`, any route may have changed. */
export type Staleness = Pick<RouteChange, 'scope' | 'batchId'> & { routeId?: string };

export interface LiveParts {
  open: (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
  refresh: (staleness: Staleness) => void;
}

/** Follows the server's stream, and polls whenever that is down. Returns the way to stop. */
export function stayCurrent({ open, refresh }: LiveParts): () => void {
  let stopped = false;
  let failures = 0;
  let pace = 0;
  let connection: AbortController;
  let poll: ReturnType<typeof setInterval> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function pollEvery(interval: number): void {
    if (pace === interval) return;
    pace = interval;
    clearInterval(poll);
    poll = setInterval(() => refresh({ scope: 'route' }), interval);
  }

  function after(delay: number, action: () => void): void {
    clearTimeout(deadline);
    deadline = setTimeout(action, delay);
  }

  async function listen(): Promise<void> {
    const expectBytes = (): void => after(DEAD_AFTER, () => connection.abort());
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => refresh(RouteChange.parse(JSON.parse(data))),
    });
    expectBytes();
    const reader = (await open(connection.signal)).getReader();
    for (let first = true; ; first = false) {
      const { done, value } = await reader.read();
      if (done || stopped) return;
      expectBytes();
      if (first) {
        // From here on the stream tells of every change; this fetches those that came before.
        refresh({ scope: 'academy' });
        pollEvery(RECHECK_INTERVAL);
      } else failures = 0;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    await listen().catch(() => connection.abort());
    if (stopped) return;
    pollEvery(POLL_INTERVAL);
    // At random, so that a restarted server is not met by every phone at once.
    const pause = Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE) * (0.5 + Math.random());
    after(pause, () => void connect());
  }

  pollEvery(POLL_INTERVAL);
  void connect();
  return () => {
    stopped = true;
    connection.abort();
    clearInterval(poll);
    clearTimeout(deadline);
  };
}
