import { ApiError } from '@pickup/core/api-error';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';
import { followRenewals, readCertificate } from './certificate.ts';
import { offerCompression } from './compression.ts';
import { drainOnClose } from './drain.ts';
import { answerError } from './errors.ts';
import { checkInput, shapeAnswers } from './schemas.ts';
import { securityHeaders } from './security-headers.ts';

const MAX_JSON_BYTES = 256 * 1024;
const MAX_UPLOAD_MILLIS = 120_000;

/** An HTTP server with what every request shares, and no endpoint yet. */
export async function createApp(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const certificate = await readCertificate(settings);
  const app: FastifyInstance = Fastify({
    https: certificate,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    requestTimeout: MAX_UPLOAD_MILLIS,
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerError,
  });
  if (certificate) followRenewals(app, settings, certificate);
  app.addHook('onRequest', securityHeaders(settings));
  drainOnClose(app);
  await offerCompression(app);
  app.setValidatorCompiler(checkInput);
  app.setSerializerCompiler(shapeAnswers);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // Many clients declare JSON on every call, those that have no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null)),
  );
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  return app;
}
