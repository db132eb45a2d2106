// Serves a throwaway stage on loopback, prints its address, and runs until its input closes.
import { once } from 'node:events';
import { fastify } from 'fastify';
import { createFakeDispatcher } from '../../apps/server/dev/fake-dispatcher.ts';
import startTestPostgres from '../../apps/server/test/postgres.ts';
import { startTestServer } from '../../apps/server/test/server.ts';
import type { Stage } from './stage-client.ts';
import { stageOn } from './stage.ts';

const stopPostgres = await startTestPostgres();
const server = await startTestServer({
  dispatcher: createFakeDispatcher(),
  env: { PORT: process.argv[2]! },
});
const stage = stageOn(server);

const control = fastify({ forceCloseConnections: true });
control.post<{ Params: { name: keyof Stage }; Body: string }>('/:name', async ({ params, body }) =>
  JSON.stringify(await Reflect.apply(stage[params.name], stage, JSON.parse(body))),
);
console.log(await control.listen({ host: '127.0.0.1', port: 0 }));

await once(process.stdin.resume(), 'end');
await control.close();
await server.close();
await stopPostgres();
