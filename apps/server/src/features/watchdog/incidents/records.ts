import { found } from '@pickup/core/api-error';
import {
  getLatestDrill,
  listTripIncidents,
  type IncidentRecord,
} from '@pickup/core/contract/ladder';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../../db/database.ts';
import type { Tables } from '../../../db/tables.ts';
import type { Feature } from '../../../http/feature.ts';
import { reachesOfIncident } from '../../messages/index.ts';
import { acknowledgementsOfIncident } from './load.ts';

const answeredPhones = sql<string[]>`array(
  select phone from acknowledgement join app_user on app_user.id = created_by
  where incident_id = incident.id)`;

const selectRecords = (db: Db): SelectQueryBuilder<Tables, 'incident', IncidentRecord> =>
  db
    .selectFrom('incident')
    .select(['id', 'openedAt', 'closedAt', answeredPhones.as('answeredPhones')])
    .select([reachesOfIncident.as('reaches'), acknowledgementsOfIncident.as('acknowledgements')]);

export const serveIncidentRecords: Feature = (api) => {
  api.serve(listTripIncidents, ({ params: { id }, inAcademy }) =>
    inAcademy(async (db) => {
      const [trip, records] = await Promise.all([
        db.selectFrom('trip').select('id').where('id', '=', id).executeTakeFirst(),
        selectRecords(db)
          .where(sql<boolean>`alert_ids && array(select id from alert where trip_id = ${id})`)
          .orderBy('openedAt')
          .execute(),
      ]);
      found(trip);
      return records;
    }),
  );

  api.serve(getLatestDrill, ({ inAcademy }) =>
    inAcademy(async (db) => {
      const drills = selectRecords(db).where('ladder', '=', 'drill').orderBy('openedAt', 'desc');
      return { drill: (await drills.limit(1).executeTakeFirst()) ?? null };
    }),
  );
};
