import type { Api } from '../../src/http/api.ts';
import type { Services } from '../../src/services.ts';
import type { SimulatedVan } from '../trial/simulated-van.ts';
import { follow, type Parts } from './follow.ts';
import type { Inbox } from './inbox.ts';
import { renderPage, renderParts } from './page.ts';

export const VIEWER_PATH = '/trial';

/** The trial's phone-shaped page of what guardians would receive. */
export function serveViewer(
  { app }: Api,
  { publicUrl }: Services,
  inbox: Inbox,
  van: SimulatedVan,
): void {
  const anyone = { config: { access: 'anyone' } } as const;
  const parts = (): Parts => renderParts(inbox.messages, van.isOut(), publicUrl());

  app.get(VIEWER_PATH, anyone, (_, reply) => reply.type('text/html').send(renderPage(parts())));
  app.get(`${VIEWER_PATH}/parts`, anyone, parts);
  app.get(`${VIEWER_PATH}/follow.js`, anyone, (_, reply) =>
    reply.type('text/javascript').send(`(${follow.toString()})()`),
  );
  app.post(`${VIEWER_PATH}/van/departure`, anyone, (_, reply) => {
    van.setOff();
    return reply.code(204).send();
  });
}
