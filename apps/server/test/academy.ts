import { randomUUID } from 'node:crypto';
import type { NoticeType } from '@pickup/core/runs/taps';
import { getBoard } from '@pickup/core/contract/board';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { updateRoute } from '@pickup/core/contract/routes';
import { createSend } from '@pickup/core/contract/sends';
import { initialsOf } from '@pickup/core/search';
import type { Insertable } from 'kysely';
import { signAccessToken } from '../src/access/access-token.ts';
import { unusedLinkCode } from '../src/access/codes.ts';
import type { Tables } from '../src/db/tables.ts';
import { setRides, timetableIdOn } from '../src/features/timetable/index.ts';
import { apiClient } from '../src/http/client.ts';
import type { TestServer } from './server.ts';

type Fields<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

let phones = 0;
export const nextPhone = () => `+82100000${1000 + (phones++ % 7000)}`;

/** A signed-in user, whose token stays fresh however far the clock moves. */
export async function addUser(server: TestServer, fields: Fields<'appUser'> = {}) {
  const user = await server.db
    .insertInto('appUser')
    .values({
      name: '정미경',
      phone: nextPhone(),
      email: `${randomUUID()}@example.com`,
      linkCode: await unusedLinkCode(server.db),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const session = await server.db
    .insertInto('session')
    .values({ userId: user.id, createdAt: server.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = () => signAccessToken(server.services, session.id);
  return { ...user, token, call: apiClient(server.url, token) };
}

export type TestUser = Awaited<ReturnType<typeof addUser>>;

export interface StudentPlan {
  name: string;
  grade?: string;
  stopName?: string;
  weekdays?: number[];
  direction?: Direction;
  handoverTo?: string[];
  guardians?: Fields<'guardian'>[];
}

/** An academy with one administrator, and the means to fill it. */
export async function addAcademy(server: TestServer, name = '한빛영어') {
  const { db } = server;
  const { id: academyId } = await db
    .insertInto('academy')
    .values({ name })
    .returning('id')
    .executeTakeFirstOrThrow();

  const { withAcademy } = server.services.database;
  const timetableId = await withAcademy(academyId, (own) => timetableIdOn(own, '2027-01-01'));

  const addStaff = (fields: Fields<'appUser'> = {}) =>
    addUser(server, { academyId, locationConsent: true, liveConsent: true, ...fields });

  async function addStudent(plan: StudentPlan, routeIds: string[]) {
    const {
      name,
      grade,
      stopName = '푸른초 정문',
      weekdays,
      direction,
      handoverTo,
      guardians = [{}],
    } = plan;
    const student = await db
      .insertInto('student')
      .values({ academyId, name, nameInitials: initialsOf(name), grade, handoverTo })
      .returningAll()
      .executeTakeFirstOrThrow();
    const own = { academyId, studentId: student.id };
    const rides = routeIds.map((routeId) => ({ routeId, stopName, weekdays, direction }));
    await withAcademy(academyId, (own) => setRides(own, timetableId, [{ id: student.id, rides }]));
    const rows = guardians.map((fields, position) => ({
      ...own,
      position,
      name: '보호자',
      phone: nextPhone(),
      ...fields,
    }));
    return {
      ...student,
      guardians: await db.insertInto('guardian').values(rows).returningAll().execute(),
    };
  }

  /** A route with its own chaperone and students. */
  async function addVan(
    plans: (string | StudentPlan)[] = [],
    { stops, ...fields }: Fields<'route'> & { stops?: string[] } = {},
  ) {
    const chaperone = await addStaff();
    const route = await db
      .insertInto('route')
      .values({ academyId, timetableId, name: '1호차', ...fields })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .insertInto('assignment')
      .values({ academyId, routeId: route.id, userId: chaperone.id })
      .execute();
    if (stops) await admin.call(updateRoute, { params: route, body: { stops } });
    const students: Awaited<ReturnType<typeof addStudent>>[] = [];
    for (const plan of plans) {
      students.push(await addStudent(typeof plan === 'string' ? { name: plan } : plan, [route.id]));
    }
    const tap = (
      type: NoticeType,
      children: ({ id: string } | undefined)[],
      {
        by = chaperone,
        ...more
      }: { by?: TestUser; localId?: string; ageMs?: number; receivedBy?: string } = {},
    ) =>
      by.call(createSend, {
        body: {
          localId: randomUUID(),
          routeId: route.id,
          studentIds: children.map((child) => child!.id),
          type,
          ...more,
        },
      });
    const board = () => chaperone.call(getBoard, { params: route });
    /** In the order of `plans`. */
    const statuses = async () => {
      const seen = (await board()).students;
      return students.map((student) => seen.find(({ id }) => id === student.id)?.status);
    };
    return { route, chaperone, students, tap, board, statuses };
  }

  const admin = await addStaff({ name: '한원장', role: 'admin' });
  return { id: academyId, name, timetableId, admin, addStaff, addStudent, addVan };
}

export type TestAcademy = Awaited<ReturnType<typeof addAcademy>>;
export type TestVan = Awaited<ReturnType<TestAcademy['addVan']>>;
