import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { ApiError } from '@pickup/core/api-error';
import { HEARTBEAT_INTERVAL } from '@pickup/core/live/intervals';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Gauge } from 'prom-client';
import type { Services } from '../services.ts';

export const STREAMS_PER_USER = 20;
/** A reader this far behind is cut off, and fetches everything afresh when it returns. */
const MAX_UNREAD_BYTES = 512 * 1024;

/** Server-sent events to one reader. */
export interface EventStream {
  send: (data: object, name?: string) => void;
  /** Sends a comment line, which shows the reader that the stream is alive. */
  beat: () => void;
  /** Runs work in turn, so that no event overtakes the loss of the right to it. A failure ends the stream. */
  enqueue: (work: () => unknown) => void;
  every: (interval: number, work: () => unknown) => void;
  end: () => void;
  onEnd: (release: () => void) => void;
}

/** Makes a stream of the reply. `readerId` names whoever the limit on open streams applies to. */
export type OpenStream = (reply: FastifyReply, readerId: string) => EventStream;

/** The reader may have left while its request was being admitted. */
function onClose(response: ServerResponse, release: () => void): void {
  if (response.closed) release();
  else response.once('close', release);
}

function eventStream(reply: FastifyReply): EventStream {
  const response = reply.raw;
  const held = new DisposableStack();
  let queue: Promise<unknown> = Promise.resolve();

  function write(text: string): void {
    if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
    if (held.disposed || response.destroyed) return;
    response.write(text);
    heartbeat.refresh();
  }

  function fail(err: unknown): void {
    const isFault = !held.disposed && !(err instanceof ApiError);
    if (isFault) reply.log.warn({ err }, 'could not keep up a live stream');
    stream.end();
  }

  const stream: EventStream = {
    send: (data, name) =>
      write(`${name ? `event: ${name}\n` : ''}data: ${JSON.stringify(data)}\n\n`),
    beat: () => write(':\n\n'),
    enqueue(work) {
      queue = queue.then(() => held.disposed || work()).catch(fail);
    },
    every(interval, work) {
      const timer = setInterval(stream.enqueue, interval, work);
      stream.onEnd(() => clearInterval(timer));
    },
    end() {
      response.end();
      held.dispose();
    },
    onEnd: (release) => (held.disposed ? release() : held.defer(release)),
  };

  // Any event shows as well as a beat that the stream is alive.
  const heartbeat = held.use(setInterval(stream.enqueue, HEARTBEAT_INTERVAL, stream.beat));
  onClose(response, () => held.dispose());
  // Without this header, nginx holds events back until its buffer is full.
  reply.type('text/event-stream').header('x-accel-buffering', 'no');
  // The stream ends with its connection, since framing each event as a chunk doubles its cost.
  reply.header('connection', 'close').hijack();
  response.removeHeader('transfer-encoding');
  response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
  return stream;
}

export function streamOpener(app: FastifyInstance, { metrics, settings }: Services): OpenStream {
  const streamsOfReader = new Map<string, Set<ServerResponse>>();
  const openStreams = new Gauge({
    name: 'pickup_live_streams',
    help: 'Event streams open on this process',
    registers: [metrics],
  });

  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    streamsOfReader.forEach((own) => own.forEach((response) => response.destroy()));
    done();
  });

  return (reply, readerId) => {
    const own = streamsOfReader.get(readerId) ?? new Set();
    if (own.size >= STREAMS_PER_USER * settings.RATE_LIMIT_FACTOR) {
      throw new ApiError('rate_limited');
    }
    streamsOfReader.set(readerId, own.add(reply.raw));
    openStreams.inc();
    onClose(reply.raw, () => {
      own.delete(reply.raw);
      if (own.size === 0) streamsOfReader.delete(readerId);
      openStreams.dec();
    });
    const stream = eventStream(reply);
    if (isClosing || reply.request.method === 'HEAD') stream.end();
    return stream;
  };
}
