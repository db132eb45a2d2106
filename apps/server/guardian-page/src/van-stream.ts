import type { SeenVan } from '@pickup/core/contract/family';
import { SECOND } from '@pickup/core/seoul-time';
import { createParser } from 'eventsource-parser';
import { nothing } from 'lit-html';
import { AsyncDirective, directive } from 'lit-html/async-directive.js';
import { redraw } from './draw.ts';

/** The server writes at least every 15 seconds. */
const DEAD_AFTER = 20 * SECOND;
const BETWEEN_ATTEMPTS = 10 * SECOND;

export interface VanSource {
  path: string;
  token: string;
  onMove: (van: SeenVan) => void;
  /** The ride may have changed. */
  onEnd: () => Promise<void>;
}

let flowing = 0;

/** Whether the server is sending a van's moves, so that nobody need ask for them. */
export const isVanFlowing = (): boolean => flowing > 0;

async function read({ path, token, onMove }: VanSource, stop: AbortController): Promise<void> {
  let deadline: number | undefined;
  function expectBytes(): void {
    window.clearTimeout(deadline);
    deadline = window.setTimeout(() => stop.abort(), DEAD_AFTER);
  }

  expectBytes();
  const headers = { authorization: `Bearer ${token}` };
  const { ok, body } = await fetch(path, { headers, signal: stop.signal });
  if (!ok || !body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ data }) => onMove(JSON.parse(data) as SeenVan) });
  flowing++;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      expectBytes();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      redraw();
    }
  } finally {
    flowing--;
  }
}

/** Follows a van while its place on the page is in sight, and no longer: it keeps a phone busy. */
class VanStream extends AsyncDirective {
  private connection: AbortController | undefined;
  private attemptedAt = -Infinity;

  override disconnected(): void {
    this.connection?.abort();
  }

  private async follow(source: VanSource): Promise<void> {
    this.attemptedAt = Date.now();
    this.connection = new AbortController();
    await Promise.allSettled([read(source, this.connection)]);
    await source.onEnd();
    this.connection = undefined;
  }

  render(source: VanSource): typeof nothing {
    const isDue = !this.connection && Date.now() - this.attemptedAt >= BETWEEN_ATTEMPTS;
    if (document.hidden) this.connection?.abort();
    else if (isDue) void this.follow(source);
    return nothing;
  }
}

export const vanStream = directive(VanStream);
