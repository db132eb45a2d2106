import { APPROACH, minutesToAnnounce } from '@pickup/core/forecast/approach';
import type { Leg } from '@pickup/core/contract/guardian-link';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { queueMessages, type MessageDraft } from '../messages/index.ts';
import type { Services } from '../../services.ts';
import { listedOn, loadBoards } from '../runs/index.ts';
import { wantedLegs } from './approach-wishes.ts';
import { lastForecastOf, sharedForecast, type Forecast } from '../tracking/index.ts';

/** Few enough to leave most of the pool's connections to requests. */
const VANS_AT_ONCE = 3;

interface Van {
  academyId: string;
  academyName: string;
  routeIds: string[];
  day: Day;
  tripId: string;
  pointCount: number;
  lastPointAt: string;
  /** Those whose guardians have yet to be told. */
  studentIds: string[];
}

interface Request {
  guardianId: string;
  studentId: string;
  recipient: string;
  leg: Leg;
}

type Trip = { [Field in 'academyId' | 'tripId' | 'routeIds' | 'day']: Given<Van[Field]> };

/** Those who have asked, and have yet to be told on this trip. */
const selectRequests = ({ academyId, tripId, routeIds, day }: Trip): RawBuilder<Request> => sql`
  select guardian.id as guardian_id, student_id, phone as recipient, leg
  from guardian, unnest(${wantedLegs}) as leg
  where student_id = any(${listedOn(routeIds, day, academyId)}) and not exists (
    select from approach_told told
    where told.guardian_id = guardian.id and told.route_id = any(${routeIds})
      and told.ride = case leg when 'pick_up' then ${day}::text else ${tripId}::text end)
  order by guardian_id`;

const CLAIMED_TRIP: Trip = {
  academyId: sql`trip.academy_id`,
  tripId: sql`trip.id`,
  routeIds: sql`route_ids`,
  day: sql`trip.day`,
};

/** The vans with a new fix, where anyone has asked. Each fix goes to one server alone. */
async function claimMovedVans(db: Db): Promise<Van[]> {
  const { rows } = await sql<Van>`
    with claimed as (
      insert into approach_look (academy_id, route_id, last_point_at)
      select academy_id, route_id, last_point_at from trip join link_setting using (academy_id)
      where ended_at is null and approach_messages
        and (approach_by_default
          or exists (select from approach_request where academy_id = trip.academy_id and wanted))
        and last_point_at > coalesce(
          (select last_point_at from approach_look where route_id = trip.route_id), '-infinity')
      order by route_id
      on conflict (route_id) do update set last_point_at = excluded.last_point_at
        where approach_look.last_point_at < excluded.last_point_at
      returning academy_id, route_id
    )
    select trip.academy_id, academy.name as academy_name, trip.id as trip_id, day,
      point_count, trip.last_point_at, route_ids, student_ids
    from claimed
    join academy on academy.id = claimed.academy_id
    join trip on trip.route_id = claimed.route_id and ended_at is null,
    lateral (select array_agg(route_id) as route_ids from trip_run where trip_id = trip.id) runs,
    lateral (select array_agg(student_id) as student_ids from (${selectRequests(CLAIMED_TRIP)}) it) asked
    where student_ids is not null`.execute(db);
  return rows;
}

/** Notes that a guardian is told on this occasion, a day or a trip. False if they already were. */
async function isFirstTelling(
  db: Db,
  guardianId: string,
  routeId: string,
  occasion: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into approach_told (guardian_id, route_id, ride) values (${guardianId}, ${routeId}, ${occasion})
    on conflict (guardian_id, route_id) do update set ride = excluded.ride
    where approach_told.ride <> excluded.ride`.execute(db);
  return Boolean(numAffectedRows);
}

function minutesToTell(
  { underWay, nextStops }: Forecast,
  studentId: string,
  now: Date,
): number | null {
  const next = nextStops.get(studentId);
  // Nobody knows how much longer a van will stand at the academy.
  return underWay && next ? minutesToAnnounce(next.estimate, now) : null;
}

/** A watched van has already been forecast from this fix, which spares reading its boards. */
function isKnownToBeFar({ tripId, pointCount, studentIds }: Van, now: Date): boolean {
  const forecast = lastForecastOf(tripId);
  if (forecast?.path.length !== pointCount) return false;
  return studentIds.every((id) => forecast.nextStops.has(id) && !minutesToTell(forecast, id, now));
}

async function tellApproachOf(db: Db, services: Services, van: Van): Promise<void> {
  const { academyId, academyName, routeIds, day, tripId } = van;
  const now = services.now();
  const [{ rows: requests }, boards] = await Promise.all([
    selectRequests(van).execute(db),
    loadBoards(db, routeIds, day, now),
  ]);
  const forecast = await sharedForecast(db, services, { ...van, id: tripId }, boards);
  const riders = boards.flatMap(({ route, students }) =>
    students.map((rider) => ({ ...rider, routeId: route.id })),
  );
  // With one id, siblings at one stop share a message.
  const localId = newId();
  const drafts: MessageDraft[] = [];
  for (const { leg, ...guardian } of requests) {
    const rider = riders.find(
      ({ id, direction, status }) =>
        id === guardian.studentId &&
        direction &&
        APPROACH[direction].leg === leg &&
        APPROACH[direction].status === status,
    );
    const minutes = minutesToTell(forecast, guardian.studentId, now);
    if (!rider || !minutes) continue;
    const { routeId, name, stopName } = rider;
    // A child waits for a route once a day, however many trips it makes meanwhile.
    const occasion = leg === 'pick_up' ? day : tripId;
    if (!(await isFirstTelling(db, guardian.guardianId, routeId, occasion))) continue;
    const variables = {
      academy: academyName,
      student: name,
      stop: stopName || '승하차 장소',
      minutes: String(minutes),
    };
    drafts.push({
      type: 'approach',
      localId,
      academyId,
      routeId,
      tripId,
      occurredAt: now,
      // Its link shows the ride that this boarding began.
      eventId: leg === 'drop_off' ? rider.statusEvent?.id : null,
      ...guardian,
      variables,
    });
  }
  await queueMessages(db, services, drafts);
}

/** Sends "about 5 minutes away" to each guardian who asked, once for each pick-up or drop-off. */
export async function tellApproaches(services: Services): Promise<void> {
  const { database, log } = services;
  const vans = await claimMovedVans(database.acrossAcademies);
  await pLimit(VANS_AT_ONCE).map(vans, async (van) => {
    if (isKnownToBeFar(van, services.now())) return;
    await database
      .withAcademy(van.academyId, (db) => tellApproachOf(db, services, van))
      .catch((err: unknown) => log.error({ err, tripId: van.tripId }, 'no approach was told'));
  });
}
