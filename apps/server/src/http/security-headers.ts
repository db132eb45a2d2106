import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings.ts';

/**
 * Helmet is built once here; its Fastify plugin builds it again for every request. A page that
 * needs a stricter header sets its own with `reply.header`.
 */
export function securityHeaders(settings: Settings): onRequestHookHandler {
  const overTls = Boolean(settings.TLS_CERT_FILE ?? settings.PUBLIC_URL?.startsWith('https:'));
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // React Native for Web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: overTls && { includeSubDomains: false },
  });
  return (request, reply, done) => {
    if (request.routeOptions.config.bare) {
      // The other headers would be a third of a watched phone's traffic, and of an open stream's memory.
      reply.header('x-content-type-options', 'nosniff');
      done();
    } else {
      setHeaders(request.raw, reply.raw, () => done());
    }
  };
}
