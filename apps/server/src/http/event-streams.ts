import { finished, PassThrough, type Readable } from 'node:stream';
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
  /** What the endpoint answers with. */
  body: Readable;
  send: (data: object, name?: string) => void;
  /** Sends a comment line, which shows the reader that the stream is alive. */
  beat: () => void;
  /** Runs work in turn, so that no event overtakes the loss of the right to it. A failure ends the stream. */
  enqueue: (work: () => unknown) => void;
  every: (interval: number, work: () => unknown) => void;
  end: () => void;
  onEnd: (release: () => void) => void;
}

/** `readerId` names whoever the limit on open streams applies to. */
export type OpenStream = (reply: FastifyReply, readerId: string) => EventStream;

function eventStream(reply: FastifyReply): EventStream {
  const body = new PassThrough();
  const held = new DisposableStack();
  let queue: Promise<unknown> = Promise.resolve();

  function write(text: string): void {
    if (body.writableLength > MAX_UNREAD_BYTES) body.destroy();
    if (!body.writable) return;
    body.write(text);
    heartbeat.refresh();
  }

  function fail(err: unknown): void {
    const isFault = body.writable && !(err instanceof ApiError);
    if (isFault) reply.log.warn({ err }, 'could not keep up a live stream');
    stream.end();
  }

  const stream: EventStream = {
    body,
    send: (data, name) =>
      write(`${name ? `event: ${name}\n` : ''}data: ${JSON.stringify(data)}\n\n`),
    beat: () => write(':\n\n'),
    enqueue(work) {
      queue = queue.then(() => held.disposed || work()).catch(fail);
    },
    every(interval, work) {
      const timer = setInterval(() => stream.enqueue(work), interval);
      stream.onEnd(() => clearInterval(timer));
    },
    end() {
      body.end();
      held.dispose();
    },
    onEnd: (release) => (held.disposed ? release() : held.defer(release)),
  };

  finished(reply.raw, () => body.destroy());
  body.once('close', () => held.dispose());
  // Any event shows as well as a beat that the stream is alive.
  const heartbeat = held.use(setInterval(() => stream.enqueue(stream.beat), HEARTBEAT_INTERVAL));
  // Without this header, nginx holds events back until its buffer is full.
  reply.type('text/event-stream').header('x-accel-buffering', 'no');
  return stream;
}

export function streamOpener(app: FastifyInstance, { metrics, settings }: Services): OpenStream {
  const streamsOfReader = new Map<string, Set<Readable>>();
  const openStreams = new Gauge({
    name: 'pickup_live_streams',
    help: 'Event streams open on this process',
    registers: [metrics],
  });

  app.addHook('preClose', (done) => {
    streamsOfReader.forEach((own) => own.forEach((body) => body.destroy()));
    done();
  });

  return (reply, readerId) => {
    const own = streamsOfReader.get(readerId) ?? new Set();
    if (own.size >= STREAMS_PER_USER * settings.RATE_LIMIT_FACTOR) {
      throw new ApiError('rate_limited');
    }
    const stream = eventStream(reply);
    streamsOfReader.set(readerId, own.add(stream.body));
    openStreams.inc();
    stream.body.once('close', () => {
      own.delete(stream.body);
      if (own.size === 0) streamsOfReader.delete(readerId);
      openStreams.dec();
    });
    return stream;
  };
}
