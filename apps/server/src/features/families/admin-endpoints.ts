import { found } from '@pickup/core/api-error';
import { answerRequest, listWaitingRequests } from '@pickup/core/contract/family-requests';
import { getLinkSettings, putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import {
  endGuardianSignIns,
  getGuardianChoices,
  inviteFamilies,
  inviteGuardian,
  listGuardians,
  makeGuardianChoices,
} from '@pickup/core/contract/guardians';
import type { Feature } from '../../http/feature.ts';
import { perform } from '../runs/index.ts';
import { giveAnswer, loadWaitingRequests } from './answer-requests.ts';
import { changeChoices, loadChoices } from './choices.ts';
import {
  endSignIns,
  inviteEveryone,
  inviteOne,
  loadGuardians,
  requireGuardian,
} from './guardians.ts';
import { loadLinkSettings, saveLinkSettings } from './link-settings.ts';

/** What the director does about families. */
export const serveAdminEndpoints: Feature = (api, services) => {
  api.serve(listGuardians, ({ now, inAcademy }) => inAcademy((db) => loadGuardians(db, now)));

  api.serve(inviteFamilies, async ({ inAcademy }) => ({
    invited: await inAcademy((db) => inviteEveryone(db, services)),
  }));

  api.serve(inviteGuardian, ({ params, inAcademy }) =>
    inAcademy((db) => inviteOne(db, services, params.id)),
  );

  api.serve(endGuardianSignIns, ({ params, query, now, inAcademy }) =>
    inAcademy(async (db) => {
      const { phone } = await requireGuardian(db, now, params.id);
      await endSignIns(db, phone, query.signInId);
    }),
  );

  api.serve(getGuardianChoices, ({ params, now, inAcademy }) =>
    inAcademy(async (db) => {
      await requireGuardian(db, now, params.id);
      return loadChoices(db, params.id);
    }),
  );

  api.serve(makeGuardianChoices, ({ params, body, now, inAcademy }) =>
    inAcademy(async (db) => {
      await requireGuardian(db, now, params.id);
      await changeChoices(db, params.id, body);
    }),
  );

  api.serve(listWaitingRequests, ({ today, inAcademy }) =>
    inAcademy((db) => loadWaitingRequests(db, today)),
  );

  api.serve(answerRequest, (call) =>
    perform(services, call, (act) => giveAnswer(act, call.params.id, call.body.accepted)),
  );

  api.serve(getLinkSettings, ({ inAcademy }) => inAcademy(loadLinkSettings));

  api.serve(putLinkSettings, ({ body, inAcademy }) =>
    inAcademy((db) => saveLinkSettings(db, body)),
  );

  api.serve(revokeLinks, ({ params, now, inAcademy }) =>
    inAcademy(async (db) => {
      const student = await db
        .selectFrom('student')
        .select('id')
        .where('id', '=', params.id)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
      await db
        .insertInto('linkRevocation')
        .values({ studentId: found(student).id, revokedAt: now })
        .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ revokedAt: now }))
        .execute();
    }),
  );
};
