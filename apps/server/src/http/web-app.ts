import { extname } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { ApiError } from '@pickup/core/api-error';
import type { FastifyInstance } from 'fastify';

// Expo names these after their content, so one name never has two versions.
const FINGERPRINTED = /^(_expo\/static|assets)\//;
const FILE_PATH = /^[\w@+./-]{1,200}$/;

/** Serves a web export. Any address that names no file is a screen, which the app itself draws. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    // The API works without a web build.
    suppressWarning: true,
  });
  app.get<{ Params: { '*': string } }>('/*', { config: { access: 'anyone' } }, (request, reply) => {
    const path = request.params['*'];
    const isFile = extname(path) !== '';
    if (path.startsWith('api/') || (isFile && !FILE_PATH.test(path))) {
      throw new ApiError('not_found');
    }
    reply.header('vary', 'accept-encoding');
    if (!isFile) return reply.sendFile('index.html');
    return reply.sendFile(path, FINGERPRINTED.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
}
