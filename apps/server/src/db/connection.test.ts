import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { openConnection } from './connection.ts';
import { openPool } from './pool.ts';
import { EVERYDAY } from './time-limits.ts';

function packet(type: string, body: string) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(body.length + 4);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(body)]);
}

// A real PostgreSQL cannot be made to die at just this moment.
const WELCOME_THEN_DEATH = Buffer.concat([
  packet('R', '\0\0\0\0'),
  packet('Z', 'I'),
  packet('E', 'SFATAL\0C57P01\0Mterminating connection\0\0'),
]);

test('a database that dies in the same breath as its welcome fails the query, not the process', async () => {
  const dying = createServer((socket) => socket.once('data', () => socket.end(WELCOME_THEN_DEATH)));
  await once(dying.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void dying.close());
  const url = `postgresql://pickup@127.0.0.1:${(dying.address() as AddressInfo).port}/pickup`;

  await expect(openPool(url, { size: 1, limits: EVERYDAY }).lease()).rejects.toThrow();
  await expect(openConnection(url).then(({ query }) => query('select'))).rejects.toThrow();
});
