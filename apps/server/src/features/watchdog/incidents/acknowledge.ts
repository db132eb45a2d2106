import { found } from '@pickup/core/api-error';
import { acknowledgeAlert, answerDrill } from '@pickup/core/contract/incidents';
import { isPausing } from '@pickup/core/watchdog/ladder';
import { subjectsOf } from '@pickup/core/watchdog/ladder-incidents';
import type { Staff } from '../../../access/caller.ts';
import type { Feature } from '../../../http/feature.ts';
import { lockWatchdog } from '../lock.ts';
import { alertWithinSight } from '../open-alerts.ts';
import { announce, type Scene } from './climb.ts';
import { loadOpenTrouble, type IncidentRow } from './load.ts';

/**
 * It covers the children whom the incident names now. A second press within the pause changes
 * nothing, nor does one after the incident has ended.
 */
async function acknowledge(
  scene: Scene,
  caller: Staff,
  isMeant: (incident: IncidentRow) => boolean,
): Promise<void> {
  const { db, now } = scene;
  await lockWatchdog(db, caller.academyId);
  const { incidents, alerts } = await loadOpenTrouble(db);
  const incident = incidents.find(isMeant);
  const earlier = incident?.acknowledgements.findLast(({ userId }) => userId === caller.id);
  if (!incident || (earlier && isPausing(earlier.at, now))) return;

  await db
    .insertInto('acknowledgement')
    .values({
      incidentId: incident.id,
      createdBy: caller.id,
      createdByName: caller.name,
      createdAt: now,
    })
    .execute();
  const shown = alerts.filter(({ id }) => incident.alertIds.includes(id));
  await db
    .updateTable('incident')
    .set({ toldOf: subjectsOf(shown) })
    .where('id', '=', incident.id)
    .where('ladder', '=', 'child')
    .execute();
  announce(scene, shown);
}

export const serveAcknowledgements: Feature = (api, services) => {
  api.serve(acknowledgeAlert, ({ params: { id }, caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const alert = db.selectFrom('alert').select('id').where('id', '=', id);
      found(await alert.where(alertWithinSight(caller, today)).executeTakeFirst());
      const scene = { db, services, academyId: caller.academyId, now };
      await acknowledge(scene, caller, ({ alertIds }) => alertIds.includes(id));
    }),
  );

  api.serve(answerDrill, ({ caller, now, inAcademy }) =>
    inAcademy((db) => {
      const scene = { db, services, academyId: caller.academyId, now };
      return acknowledge(scene, caller, ({ ladder }) => ladder === 'drill');
    }),
  );
};
