import { constants } from 'node:zlib';
import { fastifyCompress } from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Most answers are smaller, and would save no more than a packet or two. */
const LEAST_BYTES = 4000;
/** Up to here it costs less than handing the work to another thread. */
const MOST_BYTES_AT_ONCE = 256_000;

/** For the endpoints that ask. JSON repeats itself so much that the quickest levels will do. */
export async function offerCompression(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCompress, {
    global: false,
    encodings: ['br', 'gzip'],
    threshold: LEAST_BYTES,
    syncThreshold: MOST_BYTES_AT_ONCE,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 1 },
  });
}
