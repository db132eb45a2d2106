import swagger from '@fastify/swagger';
import { API_PREFIX } from '@pickup/core/contract/endpoint';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes the contract's endpoints. Register it before them. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Bus Pickup Notifier', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      document.route.schema?.summary
        ? jsonSchemaTransform(document)
        : { url: document.url, schema: { hide: true } },
  });
  app.get(`${API_PREFIX}/openapi.json`, { config: { access: 'anyone' } }, () => app.swagger());
}
