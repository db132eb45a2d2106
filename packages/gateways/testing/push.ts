import assert from 'node:assert';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoAddress, PushAddress, WebAddress } from '@pickup/core/contract/push';
import { ALARM_CHANNEL, type Pusher } from '@pickup/core/pusher';
import { Dispatcher1Wrapper, Pool, type Dispatcher } from 'undici';
import * as z from 'zod';
import { createPusher } from '../src/push/index.ts';
import { newBrowser, receiveWebPush, type Browser } from './web-push.ts';

export interface Device<Address extends PushAddress = PushAddress> {
  address: Address;
  /** Each payload whole, as it passed through the service. */
  received: object[];
  /** The app was removed, or the subscription ended. */
  gone: boolean;
}

export interface PushSimulator extends AsyncDisposable {
  /** The real sender, on connections that can reach this simulator and nothing else. */
  pusher: Pusher;
  addPhone: () => Device<ExpoAddress>;
  addBrowser: () => Device<WebAddress>;
  /** While it has a `status`, every request gets that answer. */
  outage: { status?: number };
  /** The address that each request was meant for. */
  requests: string[];
  /** What the services' documents do not allow. A correct sender leaves this empty. */
  complaints: string[];
}

const EXPO_API = 'https://exp.host/--/api/v2/push';

/** Without its priority, sound and channel, a push would be late, silent or not shown. */
const ExpoAlarm = z.strictObject({
  to: z.string(),
  title: z.string(),
  body: z.string(),
  tag: z.string(),
  collapseId: z.string().max(64),
  ttl: z.int().positive(),
  priority: z.literal('high'),
  sound: z.literal('default'),
  interruptionLevel: z.literal('time-sensitive'),
  channelId: z.literal(ALARM_CHANNEL),
});
const ExpoSend = z.array(ExpoAlarm).min(1).max(100);
const ExpoReceipts = z.strictObject({ ids: z.array(z.string()).max(1000) });

const NOT_REGISTERED = {
  status: 'error',
  message: 'Not a registered push notification recipient',
  details: { error: 'DeviceNotRegistered' },
};

type Reply = [status: number, body?: object];

/** Expo's push service and a browser's, on loopback. */
export async function simulatePush(): Promise<PushSimulator> {
  const expoAccessToken = randomUUID();
  const phones = new Map<string, Device<ExpoAddress>>();
  const browsers = new Map<string, Device<WebAddress> & Browser>();
  const receipts = new Map<string, object>();
  const outage: PushSimulator['outage'] = {};
  const requests: string[] = [];
  const complaints: string[] = [];

  function ticketFor(alarm: z.infer<typeof ExpoAlarm>): object {
    assert(Buffer.byteLength(JSON.stringify(alarm)) <= 4096, 'MessageTooBig');
    const phone = phones.get(alarm.to);
    if (!phone) return NOT_REGISTERED;
    // Expo learns that an app is gone only from Apple or Google, after the ticket.
    const id = randomUUID();
    receipts.set(id, phone.gone ? NOT_REGISTERED : { status: 'ok' });
    if (!phone.gone) phone.received.push(alarm);
    return { status: 'ok', id };
  }

  function answerAsExpo(url: string, { headers }: IncomingMessage, body: Buffer): Reply {
    assert.equal(headers.authorization, `Bearer ${expoAccessToken}`);
    assert.equal(headers['content-type'], 'application/json');
    const text = headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body;
    const json: unknown = JSON.parse(text.toString());
    if (url === `${EXPO_API}/send`) return [200, { data: ExpoSend.parse(json).map(ticketFor) }];
    assert.equal(url, `${EXPO_API}/getReceipts`);
    const { ids } = ExpoReceipts.parse(json);
    return [200, { data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) }];
  }

  function answerAsBrowsers(url: string, { headers }: IncomingMessage, body: Buffer): Reply {
    const browser = browsers.get(url);
    if (!browser) return [404];
    if (browser.gone) return [410];
    browser.received.push(receiveWebPush(browser, new URL(url).origin, headers, body));
    return [201];
  }

  async function answer(request: IncomingMessage): Promise<Reply> {
    const url = decodeURIComponent(request.url?.slice(1) ?? '');
    const body = await buffer(request);
    requests.push(url);
    if (outage.status) return [outage.status];
    try {
      assert.equal(request.method, 'POST');
      return (url.startsWith(EXPO_API) ? answerAsExpo : answerAsBrowsers)(url, request, body);
    } catch (error) {
      complaints.push(`${url}: ${String(error)}`);
      return [400];
    }
  }

  const server = createServer((request, out) => {
    answer(request).then(
      ([status, body]) => out.writeHead(status, { location: '/moved' }).end(JSON.stringify(body)),
      () => out.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  // A pool connects to its one origin, whatever address a request names. That travels as the path.
  const pool = new Dispatcher1Wrapper(new Pool(origin));
  const agent = {
    dispatch(options: Dispatcher.DispatchOptions, handler: Dispatcher.DispatchHandler): boolean {
      const path = `/${encodeURIComponent(String(options.origin) + options.path)}`;
      return pool.dispatch({ ...options, origin, path }, handler);
    },
  };
  // Proves on loopback that `fetch` obeys the agent, before any request names a real service.
  await fetch(`${origin}/proof`, { method: 'POST', dispatcher: agent } as RequestInit);
  assert.deepEqual(requests.splice(0), [`${origin}/proof`], 'fetch ignores its dispatcher');

  const identity = { subject: 'https://van.example.com', privateKey: randomBytes(32) };
  const pusher = createPusher({ ...identity, expoAccessToken }, agent);

  return {
    pusher,
    outage,
    requests,
    complaints,
    addPhone() {
      const token = `ExponentPushToken[${randomBytes(16).toString('base64url')}]`;
      const phone = { address: { service: 'expo' as const, token }, received: [], gone: false };
      phones.set(token, phone);
      return phone;
    },
    addBrowser() {
      const secrets = newBrowser(pusher.webKey);
      const address: WebAddress = {
        service: 'web',
        endpoint: `https://fcm.googleapis.com/fcm/send/${randomUUID()}`,
        keys: {
          p256dh: secrets.pair.getPublicKey('base64url'),
          auth: secrets.auth.toString('base64url'),
        },
      };
      const browser = { ...secrets, address, received: [], gone: false };
      browsers.set(address.endpoint, browser);
      return browser;
    },
    async [Symbol.asyncDispose]() {
      await pool.destroy();
      await server[Symbol.asyncDispose]();
    },
  };
}
