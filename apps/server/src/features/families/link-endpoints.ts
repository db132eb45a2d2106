import { found } from '@pickup/core/api-error';
import { AbsenceChange, ApproachWish } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LINK_PATH, messageIdIn } from '../../access/guardian-link.ts';
import { limitPerMinute } from '../../access/rate-limit.ts';
import type { Services } from '../../services.ts';
import { changeAbsence } from './absence.ts';
import { changeWish } from './approach-wishes.ts';
import { openLink, type Link } from './open-link.ts';
import { viewLink } from './view.ts';

/** An open page makes six. */
const REQUESTS_PER_LINK = 120;

/** What the guardian's page calls, with its link's token as the bearer. Each answers with the view. */
export function serveLinkEndpoints(app: FastifyInstance, services: Services): void {
  const { withAcademy } = services.database;
  const limit = limitPerMinute(REQUESTS_PER_LINK * services.settings.RATE_LIMIT_FACTOR);
  app.decorateRequest('link', null);

  // Before the body is read. A forged token costs one hash and never reaches the database.
  async function onRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.header('cache-control', 'no-store');
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    const messageId = found(messageIdIn(services, token));
    await limit(messageId);
    request.setDecorator('link', await openLink(services, messageId));
  }

  const guarded = { config: { access: 'link' }, onRequest } as const;
  const linkOf = (request: FastifyRequest): Link => request.getDecorator<Link>('link');
  const view = (link: Link, refresh = true): Promise<LinkView> =>
    withAcademy(link.academyId, (db) => viewLink(db, services, link, { refresh }), 'snapshot');

  app.get<{ Querystring: { refresh?: unknown } }>(`${LINK_PATH}/view`, guarded, (request) =>
    view(linkOf(request), request.query.refresh !== undefined),
  );

  app.put<{ Body: AbsenceChange }>(
    `${LINK_PATH}/absence`,
    { ...guarded, schema: { body: AbsenceChange } },
    async (request) => {
      const link = linkOf(request);
      await withAcademy(link.academyId, (db) => changeAbsence(db, services, link, request.body));
      return view(link);
    },
  );

  app.put<{ Body: ApproachWish }>(
    `${LINK_PATH}/approach`,
    { ...guarded, schema: { body: ApproachWish } },
    async (request) => {
      const link = linkOf(request);
      await withAcademy(link.academyId, (db) => changeWish(db, link.guardianId, request.body));
      return view(link);
    },
  );
}
