import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { openChannel } from './channel.ts';

type Topic = 'change' | 'position' | 'watch' | 'peer';

/** Short lines of ASCII words, from any server process to all of them, itself too, in order. */
export interface Bus {
  /** It never throws, and never delays its caller. */
  send: (topic: Topic, words: readonly string[]) => void;
  on: (topic: Topic | 'reconnect', listener: (words: string[]) => void) => void;
  close: () => Promise<void>;
}

/** The pause after each batch: a lone line leaves at once, and a rush costs 40 queries a second. */
const BATCH_INTERVAL = 25;
const MAX_PAYLOAD_BYTES = 7900;

/** All else is soon said again, so it need not outlast a lost connection. */
const mustArrive = (line: string): boolean => line.startsWith('change ');

function payloadsOf(lines: readonly string[]): string[] {
  const full: string[] = [];
  let payload = '';
  for (const line of lines) {
    if (payload.length + line.length > MAX_PAYLOAD_BYTES) {
      full.push(payload);
      payload = '';
    }
    payload += `${line}\n`;
  }
  return [...full, payload];
}

export async function openBus(databaseUrl: string, log: Logger): Promise<Bus> {
  const topics = new EventEmitter<Record<string, [string[]]>>();

  function deliver(line: string): void {
    const [topic = '', ...words] = line.split(' ');
    try {
      topics.emit(topic, words);
    } catch (err) {
      log.warn({ err, topic }, 'could not read a live update');
    }
  }

  const channel = await openChannel(databaseUrl, log, {
    onPayload: (payload) => payload.trimEnd().split('\n').forEach(deliver),
    onReconnect: () => deliver('reconnect'),
  });

  let waiting = new Set<string>();
  let sending: Promise<void> | null = null;
  let closing = false;

  async function sendWaiting(): Promise<void> {
    // Requests that shared a query are answered in one turn, and their lines leave together.
    await new Promise(setImmediate);
    while (waiting.size > 0) {
      const lines = [...waiting];
      waiting = new Set();
      await channel.notify(payloadsOf(lines)).catch(() => {
        waiting = new Set(closing ? [] : [...lines, ...waiting].filter(mustArrive));
      });
      await sleep(BATCH_INTERVAL);
    }
    sending = null;
  }

  return {
    send(topic, words) {
      waiting.add([topic, ...words].join(' '));
      sending ??= sendWaiting();
    },
    on: (topic, listener) => void topics.on(topic, listener),
    async close() {
      closing = true;
      await sending;
      await channel.close();
    },
  };
}
