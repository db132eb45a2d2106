import type { FastifyInstance } from 'fastify';
import { FAMILY_PATH, LINK_PATH } from '../../access/guardian-link.ts';
import { packageFile } from '../../package-file.ts';

const ROOT = packageFile('apps/server/guardian-page/dist');

/** The page is the same for everyone, so a link preview or crawler learns nothing from it. */
export function servePage(app: FastifyInstance): void {
  const open = { config: { access: 'anyone' } } as const;
  for (const path of [LINK_PATH, FAMILY_PATH]) {
    app.get(path, open, (_, reply) =>
      reply
        .headers({ vary: 'accept-encoding', 'x-robots-tag': 'noindex' })
        .sendFile('index.html', ROOT),
    );
  }
  app.get<{ Params: { file: string } }>(
    `${LINK_PATH}/:file(^[\\w-]+\\.(?:js|css)$)`,
    open,
    ({ params }, reply) => reply.header('vary', 'accept-encoding').sendFile(params.file, ROOT),
  );
}
