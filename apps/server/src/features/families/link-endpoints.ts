import { ApiError, found } from '@pickup/core/api-error';
import type { FamilyDay } from '@pickup/core/contract/family';
import { ABSENCE_DAYS, AbsenceChange, ApproachWish } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LINK_PATH, messageIdIn } from '../../access/guardian-link.ts';
import { limitPerMinute } from '../../access/rate-limit.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { changeAbsence } from './absence.ts';
import { changeWish } from './approach-wishes.ts';
import { followVan } from './follow-van.ts';
import { viewLink } from './link-view.ts';
import { openLink, type Link } from './open-link.ts';
import { watcherByLink } from './van-watchers.ts';

/** An open page makes six. */
const REQUESTS_PER_LINK = 120;

function daysNamed(named: readonly string[], days: FamilyDay[]): FamilyDay[] {
  const picked = days
    .slice(0, ABSENCE_DAYS)
    .filter(({ day, rides }) => named.includes(day) && rides.length > 0);
  if (picked.length < new Set(named).size) throw new ApiError('not_a_ride_day');
  return picked;
}

/** What a ride's page calls, with its link's token as the bearer. A change answers with the view. */
export function serveLinkEndpoints({ app, openStream }: Api, services: Services): void {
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

  const streamed = { onRequest, config: { ...guarded.config, bare: true } };
  app.get(`${LINK_PATH}/van`, streamed, async (request, reply) => {
    const link = linkOf(request);
    const watcher = found(await watcherByLink(services, link));
    const stream = openStream(reply, link.messageId);
    followVan(services, stream, watcher, () => openLink(services, link.messageId));
  });

  app.put<{ Body: AbsenceChange }>(
    `${LINK_PATH}/absence`,
    { ...guarded, schema: { body: AbsenceChange } },
    async (request) => {
      const link = linkOf(request);
      const report = {
        pickDays: (days: FamilyDay[]) => daysNamed(request.body.days, days),
        absent: request.body.absent,
        routeId: null,
        note: '',
      };
      await withAcademy(link.academyId, (db) => changeAbsence(db, services, link, report));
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
