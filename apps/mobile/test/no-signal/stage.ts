import { millisOf, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { addAcademy } from '../../../server/test/academy';
import type { TestClock } from '../../../server/test/clock';
import { addVehicle, comingIn, goingHome } from '../../../server/test/loops';
import { MONDAY_AFTERNOON, startTestServer, type TestServer } from '../../../server/test/server';
import { GUEST } from './crew';

/** Its clock moves only when it is told to, so that times can be compared to the millisecond. */
export function startStillServer() {
  let time = millisOf(MONDAY_AFTERNOON);
  const clock: TestClock = {
    now: () => new Date(time),
    advance: (millis) => void (time += millis),
    set: (moment) => void (time = millisOf(moment)),
  };
  return startTestServer({ clock, env: { RATE_LIMIT_FACTOR: '100' } });
}

/** A van with two loops and one chaperone, a spare van, and a child who rides neither. */
export async function addStage(server: TestServer) {
  const academy = await addAcademy(server);
  const van = await addVehicle(academy);
  const spare = await addVehicle(academy, '2호차');
  const first = await van.addLoop(
    [
      goingHome('강도윤', '공원'),
      goingHome('김민준', '푸른초'),
      comingIn('박서준', '푸른초'),
      comingIn('송지호', '도서관'),
    ],
    { name: '1부' },
  );
  const second = await van.addLoop([comingIn('정예은', '푸른초')], { name: '2부' });
  const { chaperone } = first;
  const routes = [first.route, second.route];
  await academy.addStudent(goingHome('이서연', '공원'), [second.route.id]);
  await academy.addStudent({ name: GUEST }, []);
  await server.db
    .insertInto('assignment')
    .values({ academyId: academy.id, routeId: second.route.id, userId: chaperone.id })
    .execute();

  /** All that today has left on the server, without ids and with times of day. */
  async function record() {
    const day = seoulDay(server.clock.now());
    const time = (column: string) => sql`(${sql.ref(column)} - ${seoulMoment(day)}::timestamptz)`;
    const child = sql`(select name from student where id = student_id)`;
    const onTrip = sql`(select ${time('started_at')} from trip where id = trip_id)`;
    const today = sql`academy_id = ${academy.id} and day = ${day}`;
    const ofTrips = sql`trip_id = any(array(select id from trip where ${today}))`;
    const ofChildren = sql`student_id = any(array(select id from student where academy_id = ${academy.id}))`;
    const { rows } = await sql<{ line: string }>`
      select row('event', ${time('occurred_at')}, ${child}, type, place, stop_name, reason, ${onTrip},
        (select ${time('created_at')} from withdrawal where event_id = event.id),
        array(select state = 'muted' from message where event_id = event.id and type <> 'correction')
      )::text as line from event where ${today} and ${ofChildren}
      union all
      select row('trip', ${time('started_at')}, ${time('departed_at')}, ${time('ended_at')},
        ${time('belts_confirmed_at')}, ${time('empty_confirmed_at')}, vehicle_name, recorded, void
      )::text from trip where ${today}
      union all
      select row('ride', ${time('boarded_at')}, ${time('left_at')}, ${child}, ${onTrip})::text
      from trip_student where ${ofTrips}
      union all
      select row('sighting', ${time('seen_at')}, ${child})::text from sighting where ${ofTrips}
      union all
      select row(kind, ${time('created_at')}, ${child}, stop_name)::text
      from day_exception where ${ofChildren} and to_day = ${day}
      order by line`.execute(server.db);
    return rows.map(({ line }) => line);
  }

  return { server, academy, chaperone, routes, spare, first, record };
}

export type Stage = Awaited<ReturnType<typeof addStage>>;
