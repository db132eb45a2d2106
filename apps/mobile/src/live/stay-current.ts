import { RouteChange, WATCHED_EVENT } from '@pickup/core/contract/live';
import { REFETCH_INTERVAL } from '@pickup/core/live/intervals';
import type { Staleness } from '@pickup/core/live/outdated';
import { SECOND } from '@pickup/core/seoul-time';
import { followStream, type StreamParts } from './follow-stream';

const POLL_INTERVAL = 5 * SECOND;

export interface LiveParts {
  open: StreamParts['open'];
  refresh: (staleness: Staleness) => void;
  /** Somebody has begun to watch one of the academy's vans. */
  onWatched?: () => void;
  /** The stream has opened, or has failed to. */
  onTried?: () => void;
}

/** Follows the server's stream, and polls whenever that is down. Returns the way to stop. */
export function stayCurrent({ open, refresh, onWatched, onTried }: LiveParts): () => void {
  let pace = 0;
  let poll: ReturnType<typeof setInterval> | undefined;

  function pollEvery(interval: number): void {
    if (pace === interval) return;
    pace = interval;
    clearInterval(poll);
    poll = setInterval(() => refresh({ scope: 'route' }), interval);
  }

  pollEvery(POLL_INTERVAL);
  const stop = followStream({
    open,
    onUp() {
      refresh({ scope: 'academy' });
      pollEvery(REFETCH_INTERVAL);
      onTried?.();
    },
    onEvent({ event, data }) {
      if (event === WATCHED_EVENT) onWatched?.();
      else refresh(RouteChange.parse(JSON.parse(data)));
    },
    onDown() {
      pollEvery(POLL_INTERVAL);
      onTried?.();
    },
  });
  return () => {
    stop();
    clearInterval(poll);
  };
}
