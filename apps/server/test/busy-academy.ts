import { randomUUID } from 'node:crypto';
import { createVehicle } from '@pickup/core/contract/academy';
import { createException } from '@pickup/core/contract/exceptions';
import { addSubstitute } from '@pickup/core/contract/routes';
import { createClass } from '@pickup/core/contract/timetables';
import { uploadPoints } from '@pickup/core/contract/trips';
import { addDays, seoulDay } from '@pickup/core/seoul-time';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { addAcademy } from './academy.ts';
import { addFamily } from './family-client.ts';
import type { TestServer } from './server.ts';

/** An academy in mid-trip, with one of everything. Its children and routes are named after `mark`. */
export async function addBusyAcademy(server: TestServer, mark = '우리') {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const now = server.clock.now();
  const vehicle = await admin.call(createVehicle, { body: { name: '1호차' } });
  const van = await academy.addVan(
    [1, 2, 3].map((n) => ({
      name: `${mark}${n}`,
      stopName: mark,
      guardians: [{ linkConsentAt: now }],
    })),
    { name: mark, vehicleId: vehicle.id },
  );
  const notice = (await van.tap('boarding', van.students.slice(0, 1)))[0]!;
  const sentAt = server.clock.now().toISOString();
  await van.chaperone.call(uploadPoints, {
    params: { id: notice.tripId! },
    body: { sentAt, points: [{ recordedAt: sentAt, lat: 37.5, lng: 127 }] },
  });
  const exception = await admin.call(createException, {
    body: { kind: 'no_show', studentId: van.students[1]!.id, routeId: van.route.id, note: mark },
  });
  const alert = await server.db
    .insertInto('alert')
    .values({
      academyId: academy.id,
      kind: 'no_tap',
      tripId: notice.tripId,
      routeId: van.route.id,
      vanId: vehicle.id,
      day: seoulDay(now),
      studentIds: [notice.studentId!],
      since: now,
      raisedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  /** Has this route tomorrow, and so no right to it today. */
  const colleague = await academy.addStaff();
  const tomorrow = addDays(seoulDay(now), 1);
  await admin.call(addSubstitute, {
    params: van.route,
    body: { userId: colleague.id, day: tomorrow },
  });
  const lesson = await admin.call(createClass, {
    params: { id: academy.timetableId },
    body: { name: mark, startTime: '14:00', endTime: '15:00' },
  });

  const idleImport = {
    id: randomUUID(),
    academyId: academy.id,
    madeTimetable: false,
    created: 0,
    updated: 0,
    createdAt: now,
  };
  await server.db.insertInto('rosterImport').values(idleImport).execute();

  const family = await addFamily(server, van.students[0]!.guardians[0]!, {
    day: tomorrow,
    routeId: van.route.id,
    name: mark,
  });

  const ids = {
    signIn: [family.signInId],
    request: [family.requestId],
    import: [idleImport.id],
    timetable: [academy.timetableId],
    class: [lesson.id],
    stop: (await van.board()).visits.map(({ stopId }) => stopId),
    route: [van.route.id],
    student: van.students.map(({ id }) => id),
    guardian: van.students.map(({ guardians }) => guardians[0]!.id),
    user: [colleague.id, van.chaperone.id],
    vehicle: [vehicle.id],
    exception: [exception.id],
    trip: [notice.tripId!],
    event: [notice.eventId!],
    send: [notice.localId!],
    notice: [notice.id],
    alert: [alert.id],
  };
  return { ...academy, van, family, colleague, tomorrow, ids };
}

export type BusyAcademy = Awaited<ReturnType<typeof addBusyAcademy>>;

/** Every row that an academy owns, once its messages have gone. */
export async function rowsOf({ db }: TestServer, academyId: string) {
  const unfinished = db
    .selectFrom('message')
    .select('id')
    .where('academyId', '=', academyId)
    .where('status', '=', 'queued');
  await expect.poll(() => unfinished.execute()).toEqual([]);
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns where column_name = 'academy_id' order by 1`.execute(
    db,
  );
  const rows = await Promise.all(
    tables.map(async ({ name }) => {
      const own = sql`select it::text from ${sql.id(name)} it where academy_id = ${academyId} order by 1`;
      return [name, (await own.execute(db)).rows] as const;
    }),
  );
  return Object.fromEntries(rows);
}

/** All the text of an answer, a workbook's too. */
export async function textOf(response: Response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('event-stream')) return response.body!.cancel().then(() => '');
  if (!type.includes('spreadsheet')) return response.text();
  return Buffer.concat(Object.values(unzipSync(await response.bytes()))).toString();
}
