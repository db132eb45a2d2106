import { streamChanges, WATCHED_EVENT } from '@pickup/core/contract/live';
import { streamVans } from '@pickup/core/contract/positions';
import type { Feature } from '../../http/feature.ts';
import { followChanges } from './follow-changes.ts';
import { followVans } from './follow-vans.ts';
import { rightsReader } from './rights.ts';

export const live: Feature = (api, services) => {
  const readRights = rightsReader(services);

  api.serve(streamChanges, ({ caller, query, reply }) => {
    const stream = api.openStream(reply, caller.id);
    followChanges(services, stream, readRights, caller);
    if (query.watched) {
      const tell = (): void => stream.enqueue(() => stream.send({}, WATCHED_EVENT));
      stream.onEnd(services.watchers.subscribe(caller.academyId, tell));
    }
  });

  api.serve(streamVans, ({ caller, query, reply }) => {
    const stream = api.openStream(reply, caller.id);
    followVans(services, stream, readRights, caller, query.picked ?? []);
  });
};
