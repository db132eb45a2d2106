import type { LadderSettings } from '@pickup/core/contract/ladder';
import type { Day } from '@pickup/core/seoul-time';
import type { Audience } from '@pickup/core/watchdog/ladder';
import { sql } from 'kysely';
import { withinReach } from '../../../access/route-reach.ts';
import type { Db } from '../../../db/database.ts';
import type { AlertRow } from './load.ts';

export interface Person {
  name: string;
  phone: string;
  /** The sign-ins of their devices that take pushes. */
  sessionIds: string[];
}

export type People = Record<Audience, Person[]>;

type Member = Person & Record<'isAdmin' | 'isCrew' | 'isDriver', boolean>;

/** A trip's crew is whoever set out or tapped on it. With no trip, it is the run's chaperones. */
export async function peopleFor(
  db: Db,
  alerts: readonly AlertRow[],
  { emergencyContact }: LadderSettings,
  today: Day,
): Promise<People> {
  const vanIds = alerts.map(({ vanId }) => vanId);
  const tripIds = alerts.flatMap(({ tripId }) => tripId ?? []);
  const routeIds = alerts.filter(({ tripId }) => !tripId).map(({ routeId }) => routeId);
  const chaperones = withinReach({ id: sql`app_user.id`, role: 'chaperone' }, today);

  const { rows: staff } = await sql<Member>`
    select name, phone, role = 'admin' as is_admin,
      array(select session_id from push_address where user_id = app_user.id) as session_ids,
      exists (select from trip where id = any(${tripIds}) and chaperone_id = app_user.id)
        or exists (select from event where trip_id = any(${tripIds}) and created_by = app_user.id)
        or exists (select from route where id = any(${routeIds}) and ${chaperones}) as is_crew,
      exists (
        select from crew_member
        where vehicle_id = any(${vanIds}) and user_id = app_user.id and duty = 'driver') as is_driver
    from app_user order by name, id`.execute(db);

  return {
    allStaff: staff,
    crew: staff.filter(({ isCrew }) => isCrew),
    drivers: staff.filter(({ isDriver }) => isDriver),
    administrators: staff.filter(({ isAdmin }) => isAdmin),
    emergencyContact: emergencyContact ? [{ ...emergencyContact, sessionIds: [] }] : [],
  };
}
