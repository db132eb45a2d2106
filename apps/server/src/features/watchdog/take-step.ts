import type { Cause } from '@pickup/core/watchdog/causes';
import type { Step } from '@pickup/core/watchdog/steps';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { queueMessages } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import type { TripUnderWatch } from './watched-trips.ts';

interface Scene {
  db: Db;
  services: Services;
  trip: TripUnderWatch;
  now: Date;
}

interface Person {
  id: string;
  phone: string;
}

/** Changes an alert and queues its messages in one transaction, so neither happens alone. */
export async function takeStep(scene: Scene, step: Step): Promise<void> {
  const { db, trip, now } = scene;
  const alert = db
    .updateTable('alert')
    .where('tripId', '=', trip.id)
    .where('kind', '=', step.kind)
    .where('clearedAt', 'is', null);

  switch (step.action) {
    case 'raise':
      return raise(scene, step);
    case 'escalate': {
      const { id: alertId, firstToldIds } = await alert
        .set({ escalatedAt: now, studentIds: step.studentIds })
        .returning(['id', 'firstToldIds'])
        .executeTakeFirstOrThrow();
      const untold = (await administrators(db)).filter(({ id }) => !firstToldIds.includes(id));
      return tell(scene, untold, step, alertId);
    }
    case 'revise':
      await alert.set({ studentIds: step.studentIds }).execute();
      return;
    case 'clear':
      await alert.set({ clearedAt: now }).execute();
  }
}

async function raise(scene: Scene, cause: Cause): Promise<void> {
  const { db, trip, now } = scene;
  const crew = await crewOf(db, trip.id);
  const unattended = crew.length === 0;
  const people = unattended ? await administrators(db) : crew;
  const alert = await db
    .insertInto('alert')
    .values({
      tripId: trip.id,
      kind: cause.kind,
      studentIds: cause.studentIds,
      since: new Date(cause.since),
      raisedAt: now,
      firstToldIds: people.map(({ id }) => id),
      escalatedAt: unattended ? now : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tell(scene, people, cause, alert.id);
}

/** Whoever has tapped on the trip and still belongs to the academy. */
const crewOf = (db: Db, tripId: string): Promise<Person[]> =>
  db
    .selectFrom('appUser')
    .select(['id', 'phone'])
    .where('id', 'in', db.selectFrom('event').select('createdBy').where('tripId', '=', tripId))
    .execute();

const administrators = (db: Db): Promise<Person[]> =>
  db.selectFrom('appUser').select(['id', 'phone']).where('role', '=', 'admin').execute();

async function tell(
  { db, services, trip, now }: Scene,
  people: Person[],
  cause: Cause,
  alertId: string,
): Promise<void> {
  const { children, ...names } = await db
    .selectFrom('route')
    .select([
      'name as route',
      sql<string>`(select name from academy)`.as('academy'),
      sql<string[]>`array(
        select name from student where id = any(${cause.studentIds}) order by name
      )`.as('children'),
    ])
    .where('id', '=', trip.routeId)
    .executeTakeFirstOrThrow();
  // One name stands for all, so that the message stays short.
  const [first = '', ...others] = children;
  const student = others.length > 0 ? `${first} 외 ${others.length}명` : first;

  await queueMessages(
    db,
    services,
    people.map(({ phone }) => ({
      type: 'staff_alert',
      academyId: trip.academyId,
      routeId: trip.routeId,
      tripId: trip.id,
      alertId,
      recipient: phone,
      occurredAt: now,
      variables: { ...names, student, kind: cause.kind },
    })),
  );
}
