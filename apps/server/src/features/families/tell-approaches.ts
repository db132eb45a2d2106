import { APPROACH, minutesToAnnounce } from '@pickup/core/arrival/approach';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { queueMessages, type MessageDraft } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import { loadRiders } from '../board/index.ts';
import { requestStands } from './approach-wishes.ts';
import { forecast } from './forecast.ts';

/** Few enough to leave most of the pool's connections to requests. */
const VANS_AT_ONCE = 3;

interface Van {
  academyId: string;
  academyName: string;
  routeId: string;
  direction: Direction;
  tripId: string;
}

/** The vans with a new fix, where anyone has asked. Each fix goes to one server alone. */
async function claimMovedVans(db: Db): Promise<Van[]> {
  const { rows } = await sql<Van>`
    with claimed as (
      insert into approach_look (academy_id, route_id, last_point_at)
      select academy_id, route_id, last_point_at from trip join link_setting using (academy_id)
      where ended_at is null and approach_messages
        and exists (select from approach_request where academy_id = trip.academy_id)
        and last_point_at > coalesce(
          (select last_point_at from approach_look where route_id = trip.route_id), '-infinity')
      order by route_id
      on conflict (route_id) do update set last_point_at = excluded.last_point_at
        where approach_look.last_point_at < excluded.last_point_at
      returning academy_id, route_id
    )
    select claimed.*, academy.name as academy_name, direction, trip.id as trip_id from claimed
    join academy on academy.id = claimed.academy_id
    join route on route.id = claimed.route_id and direction is not null
    join trip on trip.route_id = claimed.route_id and ended_at is null`.execute(db);
  return rows;
}

async function tellApproachOf(db: Db, services: Services, van: Van): Promise<void> {
  const { academyId, academyName, routeId, direction, tripId } = van;
  const now = services.now();
  const today = seoulDay(now);
  const { leg, status } = APPROACH[direction];
  // A child waits for a route once a day, however many trips it makes meanwhile.
  const ride = leg === 'pick_up' ? today : tripId;

  const { rows: untold } = await sql<{ guardianId: string; studentId: string; recipient: string }>`
    select guardian_id, student_id, phone as recipient
    from approach_request join guardian on guardian.id = guardian_id
    where leg = ${leg} and student_id in (
        select student_id from ride where route_id = ${routeId}
        union all
        select student_id from day_exception where route_id = ${routeId} and to_day = ${today})
      and not exists (
        select from approach_told
        where guardian_id = guardian.id and route_id = ${routeId} and ride = ${ride})
      and ${requestStands}`.execute(db);
  if (untold.length === 0) return;

  const students = await loadRiders(db, [routeId], today);
  const route = { id: routeId, direction };
  const { nextStops } = await forecast(db, services, { route, tripId, students });
  const due = untold.flatMap((guardian): MessageDraft[] => {
    const child = students.find(({ id }) => id === guardian.studentId);
    const next = nextStops.get(guardian.studentId);
    const minutes = next && minutesToAnnounce(next.estimate, now);
    if (child?.status !== status || !minutes) return [];
    const variables = {
      academy: academyName,
      student: child.name,
      stop: child.stopName || '승하차 장소',
      minutes: String(minutes),
    };
    const about = { academyId, routeId, tripId, occurredAt: now };
    return [{ type: 'approach', ...about, ...guardian, variables }];
  });
  if (due.length === 0) return;

  const { rows: first } = await sql<{ guardianId: string }>`
    insert into approach_told (route_id, ride, guardian_id)
    select ${routeId}, ${ride}, unnest(${due.map(({ guardianId }) => guardianId).sort()}::uuid[])
    on conflict (guardian_id, route_id) do update set ride = excluded.ride
      where approach_told.ride <> excluded.ride
    returning guardian_id`.execute(db);
  const drafts = due.filter((draft) => first.some((it) => it.guardianId === draft.guardianId));
  await queueMessages(db, services, drafts);
}

/** Sends "about 5 minutes away" to each guardian who asked, once per ride. */
export async function tellApproaches(services: Services): Promise<void> {
  const { database, log } = services;
  const vans = (await claimMovedVans(database.acrossAcademies)).values();
  async function work(): Promise<void> {
    for (const van of vans) {
      await database
        .withAcademy(van.academyId, (db) => tellApproachOf(db, services, van))
        .catch((err: unknown) => log.error({ err, tripId: van.tripId }, 'no approach was told'));
    }
  }
  await Promise.all(Array.from({ length: VANS_AT_ONCE }, work));
}
