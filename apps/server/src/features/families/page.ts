import type { FastifyInstance } from 'fastify';
import { LINK_PATH } from '../../access/guardian-link.ts';
import { packageFile } from '../../package-file.ts';

const ROOT = packageFile('apps/server/guardian-page/dist');

/** The page is the same for everyone, so a link preview or crawler learns nothing from it. */
export function servePage(app: FastifyInstance): void {
  const open = { config: { access: 'anyone' } } as const;
  app.get(LINK_PATH, open, (_, reply) =>
    reply
      .headers({ vary: 'accept-encoding', 'x-robots-tag': 'noindex' })
      .sendFile('index.html', ROOT),
  );
  app.get<{ Params: { file: string } }>(
    `${LINK_PATH}/:file(^[\\w-]+\\.(?:js|css)$)`,
    open,
    ({ params }, reply) => reply.header('vary', 'accept-encoding').sendFile(params.file, ROOT),
  );
}
