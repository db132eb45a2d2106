import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** The same database and user, reached through a port on loopback. */
function throughPort(databaseUrl: string, port: number) {
  const { user = '', password, database } = new pg.Client(databaseUrl);
  const url = new URL(`postgresql://127.0.0.1:${port}/${database}`);
  url.username = user;
  url.password = password ?? '';
  return url.href;
}

/** A network between a server and its PostgreSQL that can fail without a word to either. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  /** What each silenced socket has yet to pass on, its hanging up included. */
  const held = new Map<Socket, (() => void)[]>();
  let frozen = false;

  function relay(from: Socket, to: Socket) {
    const pass = (step: () => void) => {
      const steps = held.get(from);
      if (steps) steps.push(step);
      else step();
    };
    sockets.add(from);
    if (frozen) held.set(from, []);
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('end', () => pass(() => to.end()));
    from.on('error', () => pass(() => to.destroy()));
    from.on('close', () => sockets.delete(from));
  }

  function silence() {
    for (const socket of sockets) held.set(socket, held.get(socket) ?? []);
  }

  const listener = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const database = connect({ ...target, allowHalfOpen: true, noDelay: true });
    relay(client, database);
    relay(database, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: throughPort(databaseUrl, (listener.address() as AddressInfo).port),
    /** The connections now open carry nothing more. New ones work. */
    silence,
    /** No connection carries anything, old or new: each side sees the other frozen. */
    freeze() {
      frozen = true;
      silence();
    },
    /** Whatever was held up arrives, and every connection works again. */
    thaw() {
      frozen = false;
      const steps = [...held.values()].flat();
      held.clear();
      for (const step of steps) step();
    },
    async [Symbol.asyncDispose]() {
      for (const socket of sockets) socket.destroy();
      await listener[Symbol.asyncDispose]();
    },
  };
}

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;
