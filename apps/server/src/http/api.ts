import type { Readable } from 'node:stream';
import {
  API_PREFIX,
  ErrorBody,
  type Access,
  type Answer,
  type Endpoint,
  type ParsedInput,
} from '@pickup/core/contract/endpoint';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { doorkeeper, type Admit, type Caller, type Staff } from '../access/caller.ts';
import { admitFamily, type Family } from '../access/family.ts';
import { limitPerMinute } from '../access/rate-limit.ts';
import type { Isolation, Work } from '../db/database.ts';
import { takingTurns } from '../db/turns.ts';
import type { Services } from '../services.ts';
import { streamOpener, type OpenStream } from './event-streams.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A `link`, `map` or `operator` endpoint checks its own secret. */
    access?: Access | 'link' | 'map' | 'operator';
    /** Its answer goes without the headers that protect pages. */
    bare?: boolean;
  }
  interface FastifyRequest {
    caller: Caller | null;
    family: Family | null;
  }
}

export interface StaffContext {
  caller: Staff;
  /** One transaction in the caller's academy. */
  inAcademy: <Result>(work: Work<Result>, isolation?: Isolation) => Promise<Result>;
}

interface ContextFor {
  anyone: unknown;
  user: { caller: Caller };
  staff: StaffContext;
  admin: StaffContext;
  guardian: { family: Family };
}

export type Context<E extends Endpoint> = ParsedInput<E> &
  ContextFor[E['access']] & { now: Date; today: Day; request: FastifyRequest; reply: FastifyReply };

/** A stream is an answer that its handler has shaped and written itself. */
type Result<E extends Endpoint> = E extends { response: object } ? Answer<E> | Readable : unknown;
type Handler<E extends Endpoint> = (context: Context<E>) => Result<E> | Promise<Result<E>>;

export interface Api {
  /** Serves an endpoint of the contract: admits its caller, validates its input, shapes its answer. */
  serve: <E extends Endpoint>(endpoint: E, handler: Handler<E>) => void;
  /** For pages and probes outside the contract. Each must still declare `config.access`. */
  app: FastifyInstance;
  openStream: OpenStream;
}

const REQUESTS_PER_USER = 1200;
/** An open page makes seven. */
const REQUESTS_PER_FAMILY = 240;
// Many phones share one carrier address.
const REQUESTS_PER_ADDRESS = 6000;
/** One holds the subject's lock, and the next stands ready. */
const WRITES_PER_SUBJECT = 2;
/** However many frequent calls there are, they are admitted with 25 queries a second. */
const PAUSE_BETWEEN_FREQUENT_CALLS = 40;

export function createApi(app: FastifyInstance, services: Services): Api {
  const { settings, database, changes } = services;
  const limitUser = limitPerMinute(REQUESTS_PER_USER * settings.RATE_LIMIT_FACTOR);
  const limitFamily = limitPerMinute(REQUESTS_PER_FAMILY * settings.RATE_LIMIT_FACTOR);
  const limitAddress = limitPerMinute(REQUESTS_PER_ADDRESS * settings.RATE_LIMIT_FACTOR);
  const admitAtOnce = doorkeeper(services);
  const admitTogether = doorkeeper(services, PAUSE_BETWEEN_FREQUENT_CALLS);
  const inTurn = takingTurns(WRITES_PER_SUBJECT);
  app.decorateRequest('caller', null);
  app.decorateRequest('family', null);

  /** Writes to one subject take turns, so that a stuck route leaves connections for the others. */
  function transactionsFor(request: FastifyRequest, academyId: string): StaffContext['inAcademy'] {
    return (work, isolation) =>
      request.method === 'GET'
        ? database.withAcademy(academyId, work, isolation)
        : inTurn(`${academyId} ${subjectOf(request)}`, () =>
            database.withAcademy(academyId, work, isolation),
          );
  }

  let lastFrequentCallAt = -Infinity;
  function admitterFor({ frequent, unhurried }: Endpoint): Admit {
    const now = performance.now();
    if (frequent) lastFrequentCallAt = now;
    else if (!unhurried) return admitAtOnce;
    const hasCompany = now - lastFrequentCallAt < PAUSE_BETWEEN_FREQUENT_CALLS;
    return hasCompany ? admitTogether : admitAtOnce;
  }

  function serve<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
    const { method, access, frequent } = endpoint;
    app.route({
      method,
      url: API_PREFIX + endpoint.path,
      config: { access, bare: frequent ?? endpoint.produces === 'text/event-stream' },
      schema: schemaOf(endpoint),
      bodyLimit: endpoint.upload?.maxBytes,
      compress: endpoint.response && !frequent ? {} : false,
      // Before the body is read, so that a stranger costs little and learns nothing.
      async onRequest(request) {
        if (access === 'anyone') return limitAddress(request.ip);
        if (access === 'guardian') {
          request.family = await admitFamily(services, request.headers.authorization);
          return limitFamily(request.family.phone);
        }
        request.caller = await admitterFor(endpoint)(request.headers.authorization, access);
        await limitUser(request.caller.id);
      },
      async handler(request, reply) {
        const { caller, family, params, query, body } = request;
        const academyId = caller?.academyId;
        const now = services.now();
        // Nothing stores a write's answer, and HTTP/1.1 keeps a connection open unasked.
        if (frequent) reply.raw.removeHeader('connection');
        else reply.header('cache-control', 'no-store');
        const answer = await handler({
          params,
          query,
          body,
          caller,
          family,
          now,
          request,
          reply,
          today: seoulDay(now),
          file: Buffer.isBuffer(body) ? body : NO_BYTES,
          inAcademy: academyId && transactionsFor(request, academyId),
        } as Context<E>);

        // Whatever an administrator changes may show on any board, or change who may see it.
        if (academyId && access === 'admin' && method !== 'GET') changes.announce({ academyId });

        if (endpoint.response) return answer;
        if (reply.sent) return reply;
        return endpoint.produces
          ? reply.type(endpoint.produces).send(answer)
          : reply.code(204).send();
      },
    });
  }

  return { serve, app, openStream: streamOpener(app, services) };
}

const NO_BYTES = Buffer.alloc(0);

/** What a write is about: the id in its path, the route in its body, or else its whole endpoint. */
function subjectOf({ params, body, routeOptions }: FastifyRequest): string {
  const { id } = params as { id?: string };
  const { routeId } = (body ?? {}) as { routeId?: string };
  return id ?? routeId ?? routeOptions.url ?? '';
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, upload, response, produces } = endpoint;
  return {
    summary,
    description: `Who may call: ${access}.`,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['application/octet-stream'] }),
    ...(produces && { produces: [produces] }),
    response: { ...(response && { 200: response }), '4xx': ErrorBody },
  };
}
