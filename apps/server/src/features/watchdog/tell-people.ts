import type { AlertKind } from '@pickup/core/contract/alerts';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { queueMessages } from '../messages/index.ts';
import { loadAlertTimes } from './alert-times.ts';

/** One academy's transaction, under the watchdog's lock. */
export interface Scene {
  db: Db;
  services: Services;
  academyId: string;
  now: Date;
}

interface Person {
  id: string;
  phone: string;
}

interface UntoldAlert {
  id: string;
  kind: AlertKind;
  routeId: string;
  tripId: string | null;
  studentIds: string[];
}

/** The academies for which `tellPeople` may have work, even if none of their alerts changes. */
export async function academiesToTell(acrossAcademies: Db): Promise<string[]> {
  const rows = await acrossAcademies
    .selectFrom('alert')
    .select('academyId')
    .distinct()
    .where('clearedAt', 'is', null)
    .where('escalatedAt', 'is', null)
    .execute();
  return rows.map(({ academyId }) => academyId);
}

/** Tells whoever is due to hear of an academy's open alerts: the crew, then the administrators. */
export async function tellPeople(scene: Scene): Promise<void> {
  const { db, now } = scene;
  const [times, admins, alerts] = await Promise.all([
    loadAlertTimes(db),
    db.selectFrom('appUser').select(['id', 'phone']).where('role', '=', 'admin').execute(),
    db
      .selectFrom('alert')
      .selectAll()
      .where('clearedAt', 'is', null)
      .where('escalatedAt', 'is', null)
      .execute(),
  ]);

  for (const alert of alerts) {
    const update = db.updateTable('alert').where('id', '=', alert.id);
    const isNew = alert.firstToldIds.length === 0;
    const crew = isNew ? await crewOf(db, alert) : [];
    const overdue = Math.abs(millisOf(now) - millisOf(alert.raisedAt)) >= times.escalation * MINUTE;
    if (crew.length > 0) {
      await update.set({ firstToldIds: crew.map(({ id }) => id) }).execute();
      await tell(scene, crew, alert);
    } else if (isNew || overdue) {
      await update.set({ escalatedAt: now }).execute();
      const untold = admins.filter(({ id }) => !alert.firstToldIds.includes(id));
      await tell(scene, untold, alert);
    }
  }
}

/** Whoever has tapped on the trip and still belongs to the academy. */
const crewOf = (db: Db, { tripId }: UntoldAlert): Promise<Person[]> =>
  db
    .selectFrom('appUser')
    .select(['id', 'phone'])
    .where('id', 'in', db.selectFrom('event').select('createdBy').where('tripId', '=', tripId))
    .execute();

async function tell(
  { db, services, academyId, now }: Scene,
  people: Person[],
  { id: alertId, kind, routeId, tripId, studentIds }: UntoldAlert,
): Promise<void> {
  const { children, ...names } = await db
    .selectFrom('route')
    .select([
      'name as route',
      sql<string>`(select name from academy)`.as('academy'),
      sql<string[]>`array(
        select name from student where id = any(${studentIds}) order by name
      )`.as('children'),
    ])
    .where('id', '=', routeId)
    .executeTakeFirstOrThrow();
  // One name stands for all, so that the message stays short.
  const [first = '', ...others] = children;
  const student = others.length > 0 ? `${first} 외 ${others.length}명` : first;

  await queueMessages(
    db,
    services,
    people.map(({ phone }) => ({
      type: 'staff_alert',
      academyId,
      routeId,
      tripId,
      alertId,
      recipient: phone,
      occurredAt: now,
      variables: { ...names, student, kind },
    })),
  );
}
