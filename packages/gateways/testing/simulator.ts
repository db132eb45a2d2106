import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** A message that reached a phone. */
export interface Delivery {
  recipient: string;
  /** What it said, in the plain wording. */
  text: string;
  channel: 'kakao' | 'sms' | 'voice';
  /** All that the phone showed, where that was Kakao's longer wording. */
  shown?: string;
}

export const FAULTS = [
  'lose_request',
  'lose_reply',
  'stall_before',
  'stall_after',
  'error_before',
  'error_after',
  'throttle',
  'act_late',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface Call {
  /** Only a `send` can reach a phone. */
  kind: 'prepare' | 'send' | 'lookup';
  /** Which of the simulator's addresses was called, counting from 0. */
  door: number;
  body: string;
  /** When the gateway was first called about this message, in real time. */
  begunAt: number;
}

/** How the gateway behaves. A test changes these as it goes. Times are in milliseconds. */
export interface Conditions {
  now: () => number;
  answerDelay: number;
  listingLag: () => number;
  reportDelay: () => number;
  /** How long after hanging up an `act_late` request is carried out. */
  lateBy: number;
  fault: (call: Call) => Fault | undefined | Promise<Fault | undefined>;
  account:
    | 'good'
    | 'unpaid'
    | 'unapproved'
    | 'revoked'
    | 'quota_spent'
    | 'other_address'
    | 'inactive_profile'
    | 'unverified';
  /** How many requests the account may make in five seconds, through all its doors. */
  requestLimit: number;
  /** Replaces the code of every delivery report; nothing then reaches a phone. */
  reportCode?: string;
}

export interface World {
  conditions: Conditions;
  ledger: Delivery[];
  /** What the vendor's documents do not allow. A correct adapter leaves this empty. */
  complaints: string[];
}

export interface Simulator extends World, AsyncDisposable {
  /** Listens on one more loopback address, and gives the settings that point an adapter at it. */
  openDoor: () => Promise<Record<string, string>>;
  /** The calls refused for passing `requestLimit`. */
  overLimit: Call[];
}

export interface VendorRequest {
  method: string;
  url: URL;
  headers: IncomingMessage['headers'];
  json: unknown;
}
export type Reply = [status: number, body: object];

/** One vendor's protocol. `answer` throws for a request that breaks it. */
export interface Vendor {
  settings: (url: string) => Record<string, string>;
  kindOf: (method: string, path: string) => Call['kind'];
  /** For a call that continues an earlier one: when that one came. */
  begunAt?: (path: string) => number | undefined;
  answer: (request: VendorRequest) => Reply;
}

const TOO_MANY: Reply = [429, { errorCode: 'TooManyRequests' }];
const LIMIT_WINDOW = 5000;
/** The account has no limit until a test sets one, so its adapter need not hold back. */
const UNPACED = { GATEWAY_RATE: '10000' };

export function simulate(createVendor: (world: World) => Vendor): Simulator {
  const conditions: Conditions = {
    now: Date.now,
    answerDelay: 0,
    listingLag: () => 0,
    reportDelay: () => 0,
    lateBy: 100,
    fault: () => undefined,
    account: 'good',
    requestLimit: Infinity,
  };
  const world: World = { conditions, ledger: [], complaints: [] };
  const vendor = createVendor(world);
  const servers: Server[] = [];
  const overLimit: Call[] = [];
  const admittedAt: number[] = [];

  function admit(): boolean {
    const earliest = admittedAt.at(-conditions.requestLimit) ?? -Infinity;
    if (conditions.now() - earliest < LIMIT_WINDOW) return false;
    admittedAt.push(conditions.now());
    return true;
  }

  async function serve(door: number, request: IncomingMessage, out: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const body = await text(request);
    const act = (): Reply => {
      try {
        return vendor.answer({ method, url, headers, json: body ? JSON.parse(body) : undefined });
      } catch (error) {
        world.complaints.push(`${method} ${url.pathname}: ${String(error)}`);
        return [400, { errorCode: 'ValidationError' }];
      }
    };
    const reply = async ([status, answer]: Reply): Promise<void> => {
      if (conditions.answerDelay) await sleep(conditions.answerDelay);
      out.writeHead(status, { 'content-type': 'application/json' });
      out.end(JSON.stringify(answer));
    };

    const kind = vendor.kindOf(method, url.pathname);
    const begunAt = vendor.begunAt?.(url.pathname) ?? Date.now();
    const call = { kind, door, body, begunAt };
    if (!admit()) {
      overLimit.push(call);
      return reply(TOO_MANY);
    }

    const fault = await conditions.fault(call);
    if (!fault) return reply(act());
    if (fault === 'lose_reply' || fault.endsWith('_after')) act();
    if (fault === 'act_late') setTimeout(act, conditions.lateBy);

    out.setHeader('retry-after', '0');
    if (fault === 'throttle') return reply(TOO_MANY);
    if (fault.startsWith('error')) return reply([503, { errorCode: 'InternalError' }]);
    if (!fault.startsWith('stall')) out.destroy();
  }

  return {
    ...world,
    overLimit,
    async openDoor() {
      const door = servers.length;
      const server = createServer((request, out) => {
        serve(door, request, out).catch(() => out.destroy());
      });
      servers.push(server);
      await once(server.listen(0, '127.0.0.1'), 'listening');
      const { port } = server.address() as AddressInfo;
      return { ...UNPACED, ...vendor.settings(`http://127.0.0.1:${port}`) };
    },
    async [Symbol.asyncDispose]() {
      const closed = servers.map((server) => server[Symbol.asyncDispose]());
      for (const server of servers) server.closeAllConnections();
      await Promise.all(closed);
    },
  };
}
