import { setTimeout as sleep } from 'node:timers/promises';
import { getSite } from '@pickup/core/contract/site';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { signInFamily } from '../../../test/family-client.ts';
import { addGuardianVan } from '../../../test/guardian-van.ts';
import { linkAmong } from '../../../test/link-client.ts';
import { startTestServer } from '../../../test/server.ts';
import { startTileServer, TILE } from '../../../test/tile-server.ts';
import { createLog } from '../../log.ts';
import { tileUrlOf } from './provider.ts';

const provider = await startTileServer();
let logged = '';
const server = await startTestServer({
  env: { TILE_URL: provider.TILE_URL },
  log: createLog('debug', { write: (line) => void (logged += line) }),
});
afterAll(() => server.close().then(provider.close));
beforeEach(() => void provider.requests.splice(0));
const academy = await addAcademy(server);
const admin = await academy.admin.token();

async function ask(address: string, token = admin) {
  const headers = { authorization: `Bearer ${token}`, 'x-forwarded-for': '203.0.113.7' };
  const response = await fetch(`${server.url}/tiles/${address}`, { headers });
  const caching = response.headers.get('cache-control');
  return { status: response.status, caching, text: await response.text() };
}

test('the provider is asked once, as this site, and its key stays here', async () => {
  expect((await server.call(getSite)).tileUrl).toBe(`${server.url}/tiles/{z}/{x}/{y}`);
  const answers = [...(await Promise.all([ask('3/1/2'), ask('3/1/2')])), await ask('3/1/2')];
  const served = { status: 200, caching: 'private, max-age=604800', text: TILE };
  expect(answers).toEqual([served, served, served]);
  const headers = { referer: `${server.url}/`, 'user-agent': `PickupNotifier (+${server.url})` };
  expect(provider.requests).toMatchObject([{ url: '/secret-key/3/2/1.svg', headers }]);
  expect(JSON.stringify(provider.requests)).not.toMatch(/Bearer|203\.0\.113/);
});

test('only an administrator, or a guardian who is shown a van, gets a tile', async () => {
  const van = await addGuardianVan(server, academy);
  const link = linkAmong(server, (await van.depart()).notices, van.guardian);
  const family = await signInFamily(server, van.guardian.phone);
  const tokens = [link.token, family.token, await van.chaperone.token(), 'forged', `${admin}x`];
  const statuses = () => Promise.all(tokens.map(async (it) => (await ask('4/1/1', it)).status));
  expect(await statuses()).toEqual([200, 200, 403, 401, 401]);
  await van.tap('alighting', [van.child]);
  expect(await statuses()).toEqual([404, 404, 403, 401, 401]);
});

test.each(['19/0/0', '3/8/0', '3/0/8', '3/-1/0', '3/1.5/0', '3/1e0/0', '3/0/..%2F..'])(
  '%s is no tile',
  async (address) => {
    expect((await ask(address)).status).toBe(404);
    expect(provider.requests).toEqual([]);
  },
);

test('an expired tile is asked about, and serves on while the provider is down', async () => {
  const fleeting = { 'content-type': 'image/png', 'cache-control': 'max-age=0', etag: '"a"' };
  for (const status of [200, 304, 500]) {
    provider.nextAnswers.push((_, response) =>
      response.writeHead(status, fleeting).end(`${status}`),
    );
    expect(await ask('5/1/1')).toMatchObject({ status: 200, text: '200' });
    await sleep(10);
  }
  const asked = provider.requests.map(({ headers }) => headers['if-none-match']);
  expect(asked).toEqual([undefined, '"a"', '"a"']);
});

test.each([
  ['a page', 200, { 'content-type': 'text/html' }, 'secret-key is wrong'],
  ['a redirect', 302, { location: '/elsewhere' }, ''],
  ['a flood', 200, { 'content-type': 'image/png' }, 'x'.repeat(2_000_000)],
])(
  '%s from the provider is not passed on, and no log names the tile',
  async (_, status, headers, body) => {
    provider.nextAnswers.push((_, response) => response.writeHead(status, headers).end(body));
    const answer = await ask('18/223571/101543');
    expect(answer.status).toBe(502);
    expect(provider.requests).toHaveLength(1);
    expect(logged).toContain('could not fetch a map tile');
    expect(logged + answer.text).not.toMatch(/secret-key|223571|101543/);
  },
);

test('a template is filled as Leaflet fills it', () => {
  expect(tileUrlOf('{s}/{z}/{x}/{-y}{r}', { z: 3, x: 1, y: 2 })).toBe('a/3/1/5');
});
