import type { FastifyContextConfig, FastifyInstance } from 'fastify';

export type DeclaredAccess = Map<string, NonNullable<FastifyContextConfig['access']>>;

/** Refuses any endpoint that does not say who may call it, and lists the rest by `METHOD /path`. */
export function requireDeclaredAccess(app: FastifyInstance): DeclaredAccess {
  const declared: DeclaredAccess = new Map();
  app.addHook('onRoute', ({ method, url, config }) => {
    const name = `${String(method)} ${url}`;
    if (!config?.access) throw new Error(`${name} does not declare who may call it`);
    if (method !== 'HEAD') declared.set(name, config.access);
  });
  return declared;
}
