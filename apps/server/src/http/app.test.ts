import { readFile } from 'node:fs/promises';
import { Agent, request } from 'undici';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { writeCertificate } from '../../test/certificate.ts';
import { emptyDataDir } from '../../test/command.ts';
import { startDriving } from '../../test/driving.ts';
import { startTestServer } from '../../test/server.ts';
import type { Feature } from './feature.ts';

const METRICS_TOKEN = 'a-token-of-twenty-four-letters';
const server = await startTestServer({ env: { METRICS_TOKEN } });
afterAll(server.close);

test.each(['/healthz', '/api/v1/trips', '/api/v1/nothing', '/login'])(
  '%s answers with the security headers',
  async (path) => {
    const { headers } = await fetch(server.url + path, { method: 'HEAD' });
    expect(headers.get('content-security-policy')).toMatch("default-src 'self'");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('strict-origin');
  },
);

test('an empty body or filter counts as one that was left out', async () => {
  const { admin, addStudent } = await addAcademy(server);
  const { id } = await addStudent({ name: '김민준' }, []);
  const headers = {
    authorization: `Bearer ${await admin.token()}`,
    'content-type': 'application/json',
  };
  const statusOf = async (method: string, path: string) =>
    (await fetch(`${server.url}/api/v1${path}`, { method, headers })).status;

  expect(await statusOf('DELETE', `/students/${id}`)).toBe(204);
  expect(await statusOf('POST', '/students')).toBe(400);
  expect(await statusOf('GET', '/notices?routeId=&since=')).toBe(200);
  expect(await statusOf('GET', '/trips?date=')).toBe(200);
  expect(await statusOf('POST', '/auth/logout')).toBe(204);
});

test('a large answer is compressed, and a small one is not', async () => {
  const children = Array.from({ length: 15 }, (_, index) => ({ name: `학생${index}` }));
  const { chaperone, route } = await (await addAcademy(server)).addVan(children);
  const headers = { authorization: `Bearer ${await chaperone.token()}`, 'accept-encoding': 'br' };
  const get = (path: string) => fetch(`${server.url}/api/v1${path}`, { headers });

  const board = await get(`/routes/${route.id}/board`);
  expect(board.headers.get('content-encoding')).toBe('br');
  expect(await board.json()).toHaveProperty('students.length', 15);
  expect((await get('/me')).headers.get('content-encoding')).toBeNull();
});

test('metrics go only to the holder of their token, and name no id', async () => {
  const van = await startDriving(await addAcademy(server), server.clock);
  const scrape = (token: string) =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  expect((await scrape(await van.chaperone.token())).status).toBe(401);

  const text = await (await scrape(METRICS_TOKEN)).text();
  expect(text).toMatch('pickup_active_trips 1');
  expect(text).toMatch('endpoint="/api/v1/trips/:id/points",status="200"');
  expect(text).not.toMatch(van.tripId);
});

test('with a certificate the server speaks TLS and asks browsers to keep to it', async () => {
  await using stack = new AsyncDisposableStack();
  const { path } = stack.use(await emptyDataDir());
  const env = writeCertificate(path, 'test');
  const secure = await startTestServer({ env });
  stack.defer(secure.close);

  const dispatcher = new Agent({ connect: { ca: await readFile(env.TLS_CERT_FILE) } });
  const { statusCode, headers } = await request(`${secure.url}/healthz`, { dispatcher });
  expect([secure.url.slice(0, 6), statusCode]).toEqual(['https:', 200]);
  expect(headers['strict-transport-security']).toBe('max-age=31536000');
  expect(await request(`${secure.url}/metrics`, { dispatcher })).toMatchObject({ statusCode: 404 });
});

test('a server that is stopping still answers the request it has begun', async () => {
  const [begun, stopping] = [Promise.withResolvers<null>(), Promise.withResolvers<string>()];
  const slow: Feature = ({ app }) => {
    app.get('/slow', { config: { access: 'anyone' } }, () => {
      begun.resolve(null);
      return stopping.promise;
    });
  };
  const own = await startTestServer({ moreFeatures: [slow] });
  const answer = fetch(`${own.url}/slow`);
  await begun.promise;
  const closed = own.close();
  await expect.poll(() => fetch(`${own.url}/healthz`).catch(() => 'refused')).toBe('refused');

  stopping.resolve('finished');
  expect(await (await answer).text()).toBe('finished');
  await closed;
});
