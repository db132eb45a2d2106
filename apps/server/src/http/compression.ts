import { constants } from 'node:zlib';
import { fastifyCompress } from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Most answers are smaller, and would save no more than a packet or two. */
const LEAST_BYTES = 4000;
/** Up to here it takes a few milliseconds, which is less than handing it to another thread in pieces. */
const MOST_BYTES_AT_ONCE = 3_000_000;

/** zlib sets this much aside for each answer, and only a full garbage collection frees it. */
const CHUNK_BYTES = 2048;

/** For the endpoints that ask. JSON repeats itself so much that the quickest levels will do. */
export async function offerCompression(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCompress, {
    global: false,
    encodings: ['br', 'gzip'],
    threshold: LEAST_BYTES,
    syncThreshold: MOST_BYTES_AT_ONCE,
    brotliOptions: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { chunkSize: CHUNK_BYTES, level: 1 },
  });
}
