import { finished, type PassThrough } from 'node:stream';
import { ApiError } from '@pickup/core/api-error';
import { streamChanges } from '@pickup/core/contract/live';
import { Gauge } from 'prom-client';
import type { Feature } from '../../http/feature.ts';
import { followChanges } from './follow-changes.ts';
import { rightsReader } from './rights.ts';

export const STREAMS_PER_USER = 20;

export const live: Feature = (api, services) => {
  const readRights = rightsReader(services);
  const streamsOfUser = new Map<string, Set<PassThrough>>();
  const openStreams = new Gauge({
    name: 'pickup_live_streams',
    help: 'Event streams open on this process',
    registers: [services.metrics],
  });

  api.serve(streamChanges, ({ caller, reply }) => {
    const own = streamsOfUser.get(caller.id) ?? new Set();
    if (own.size >= STREAMS_PER_USER * services.settings.RATE_LIMIT_FACTOR) {
      throw new ApiError('rate_limited');
    }
    const stream = followChanges(services, readRights, caller);
    streamsOfUser.set(caller.id, own.add(stream));
    openStreams.inc();
    finished(reply.raw, () => {
      stream.destroy();
      own.delete(stream);
      if (own.size === 0) streamsOfUser.delete(caller.id);
      openStreams.dec();
    });
    // Without this, nginx holds events back until its buffer is full.
    reply.header('x-accel-buffering', 'no');
    return stream;
  });

  api.app.addHook('preClose', (done) => {
    streamsOfUser.forEach((own) => own.forEach((stream) => stream.destroy()));
    done();
  });
};
