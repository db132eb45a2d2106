import { HEARTBEAT_INTERVAL } from '@pickup/core/live/intervals';
import { SECOND } from '@pickup/core/seoul-time';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

const DEAD_AFTER = HEARTBEAT_INTERVAL + 5 * SECOND;
const LONGEST_PAUSE = 30 * SECOND;

export interface StreamParts {
  open: (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
  /** From here on the stream tells of everything. What came before has to be fetched. */
  onUp: () => void;
  onEvent: (message: EventSourceMessage) => void;
  onDown: () => void;
}

/** Reads a stream of the server's events, and opens it again when it fails. Returns the way to stop. */
export function followStream({ open, onUp, onEvent, onDown }: StreamParts): () => void {
  let stopped = false;
  let failures = 0;
  let connection: AbortController;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, action: () => void): void {
    clearTimeout(deadline);
    deadline = setTimeout(action, delay);
  }

  async function listen(): Promise<void> {
    const expectBytes = (): void => after(DEAD_AFTER, () => connection.abort());
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    expectBytes();
    const reader = (await open(connection.signal)).getReader();
    for (let first = true; ; first = false) {
      const { done, value } = await reader.read();
      if (done || stopped) return;
      expectBytes();
      if (first) onUp();
      else failures = 0;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    await listen().catch(() => connection.abort());
    if (stopped) return;
    onDown();
    // At random, so that a restarted server is not met by every phone at once.
    const pause = Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE) * (0.5 + Math.random());
    after(pause, () => void connect());
  }

  void connect();
  return () => {
    stopped = true;
    connection.abort();
    clearTimeout(deadline);
  };
}
