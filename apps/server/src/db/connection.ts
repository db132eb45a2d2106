import { SECOND } from '@pickup/core/seoul-time';
import pg from 'pg';
import { CONNECTION_WAIT, LONGEST_PAUSE, PROMPT_ANSWER } from './time-limits.ts';
import { DatabaseUnreachable, hasCode, READ_ONLY } from './unavailable.ts';

const TICK = SECOND;
const PING_AFTER = 2 * SECOND;

/** `patience` is how long PostgreSQL may say nothing once this query's turn has come. */
export type Query = (query: string | pg.QueryConfig, patience?: number) => Promise<pg.QueryResult>;

/** An error can come with the connection's very first answer. Unheard, it would end the process. */
export function hearErrors(client: pg.ClientBase): void {
  client.on('error', () => undefined);
}

/**
 * Watches over an open connection, and returns the way to query it. One that goes silent is
 * dropped. One that is unused is pinged, which finds a dead connection before a tap does, and shows
 * PostgreSQL that a pause in a transaction is not a frozen server.
 */
export function supervise(client: pg.Client, usualPatience: number): Query {
  const { stream } = client.connection;
  /** The patience of each unanswered query, oldest first. */
  const unanswered: number[] = [];
  // Counted in ticks, so that a process that was itself held up does not blame the database.
  let silentFor = 0;
  let unusedFor = 0;
  let loss: unknown;

  /** Sends the queries of one tick in one system call, rather than each in its own. */
  function gather(): void {
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  const send: Query = async (query, patience = usualPatience) => {
    gather();
    if (unanswered.length === 0) silentFor = 0;
    unanswered.push(patience);
    try {
      return await client.query(query);
    } catch (error) {
      if (loss) throw new DatabaseUnreachable(loss);
      // It could stay read-only after the database has recovered, or another has taken over.
      if (hasCode(error, READ_ONLY)) {
        loss = error;
        void client.end();
      }
      throw error;
    } finally {
      unanswered.shift();
    }
  };

  function tick(): void {
    silentFor += TICK;
    unusedFor += TICK;
    const [patience] = unanswered;
    if (patience) {
      if (silentFor >= patience) stream.destroy(new Error(`no answer in ${patience / SECOND} s`));
    } else if (unusedFor >= LONGEST_PAUSE && client.getTransactionStatus() !== 'I') {
      stream.destroy(new Error('a transaction was left open'));
    } else if (silentFor >= PING_AFTER) {
      send(';', PROMPT_ANSWER).catch(() => undefined);
    }
  }

  const ticking = setInterval(tick, TICK).unref();
  client.once('end', () => clearInterval(ticking));
  client.on('error', (error) => (loss ??= error));
  stream.on('data', () => (silentFor = 0));
  // A silent peer would never return the goodbye.
  stream.once('finish', () => stream.destroy());

  return (query, patience) => {
    unusedFor = 0;
    return send(query, patience);
  };
}

export interface Connection extends AsyncDisposable {
  client: pg.Client;
  query: Query;
}

/** One connection outside any pool, for statements that take PostgreSQL little work. */
export async function openConnection(url: string, name?: string): Promise<Connection> {
  const client = new pg.Client({
    connectionString: url,
    application_name: name,
    connectionTimeoutMillis: CONNECTION_WAIT,
    pipeline: true,
  });
  hearErrors(client);
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachable(error);
  });
  return {
    client,
    query: supervise(client, PROMPT_ANSWER),
    [Symbol.asyncDispose]: () => client.end(),
  };
}
