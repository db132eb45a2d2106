// The invented academy that each release stores. It should use each feature that stores data.
import { randomUUID } from 'node:crypto';
import { addClosure, createVehicle, getAcademy } from '@pickup/core/contract/academy';
import { signUp } from '@pickup/core/contract/accounts';
import { DEFAULT_ALERT_TIMES, listAlerts, setAlertTimes } from '@pickup/core/contract/alerts';
import { getBoard, getBoardsAhead, listRuns } from '@pickup/core/contract/board';
import { sendBatch } from '@pickup/core/contract/crew-log';
import { createException } from '@pickup/core/contract/exceptions';
import { reportAbsence } from '@pickup/core/contract/family';
import { makeRequest } from '@pickup/core/contract/family-requests';
import { putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import { acknowledgeAlert } from '@pickup/core/contract/incidents';
import { setLadder } from '@pickup/core/contract/ladder';
import { eraseStudentData } from '@pickup/core/contract/privacy';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { createStop } from '@pickup/core/contract/stops';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { switchKey } from '../src/crypto/rotate.ts';
import { sweep } from '../src/features/watchdog/sweep.ts';
import type { TestAcademy } from './academy.ts';
import { startDriving } from './driving.ts';
import { signInFamily } from './family-client.ts';
import { addImporter, sample } from './importer.ts';
import type { TestServer } from './server.ts';
import { DIRECTOR } from './stored-release.ts';

const THURSDAY = '2027-03-11';
const FRIDAY = { fromDay: '2027-03-12', toDay: '2027-03-12' };
export const VACATION = { fromDay: '2027-07-26', toDay: '2027-08-20' };

/** Gives the id of the academy's one trip, and what its chaperone's phone held on the way. */
export async function addStoredAcademy(server: TestServer, secretsFile: string) {
  const { academy, send } = await addImporter(server);
  await addDirector(server, academy);
  await send(sample('timetables/term.csv'));
  await send(sample('timetables/vacation.csv'), VACATION);
  await makeSettings(academy);
  const van = await driveTrip(server, academy, secretsFile);
  await hearFromFamily(server, academy, van.route.id);
  return { tripId: van.tripId, onPhone: van.onPhone };
}

async function addDirector({ call, db }: TestServer, academy: TestAcademy) {
  const body = { ...DIRECTOR, name: '오원장', phone: '010-0000-0001' };
  const { user } = await call(signUp, { body });
  await db
    .updateTable('appUser')
    .set({ academyId: academy.id, role: 'admin' })
    .where('id', '=', user.id)
    .execute();
}

async function makeSettings({ admin: { call, id } }: TestAcademy) {
  const vehicle = { name: '예비차', plate: '00가 0000', driverName: '강기사', chaperoneIds: [id] };
  const emergencyContact = { name: '오실장', phone: '010-0000-0002' };
  await call(createVehicle, { body: vehicle });
  await call(createStop, { body: { name: '은행나무 앞', pin: { lat: 37.51, lng: 127.05 } } });
  await call(addClosure, { body: FRIDAY });
  await call(setAlertTimes, { body: DEFAULT_ALERT_TIMES });
  await call(setLadder, { body: { crew: 1, escalation: 4, calls: 3, emergencyContact } });
  await call(putLinkSettings, { body: { approachMessages: true } });
}

/** Under two keys, with a correction, an alert and a child who is erased afterwards. */
async function driveTrip(server: TestServer, academy: TestAcademy, secretsFile: string) {
  const { call } = academy.admin;
  const van = await startDriving(academy, server.clock);
  const trip = { params: { id: van.tripId } };
  const absentee = await academy.addStudent({ name: '박똠', guardians: [{}, {}] }, [van.route.id]);
  const leaver = await academy.addStudent({ name: '이서연' }, [van.route.id]);
  await van.tap('boarding', [absentee, leaver]);
  await van.chaperone.call(confirmBelts, trip);
  await switchKey(secretsFile, server.db, 'location');
  server.clock.advance(30 * SECOND);
  await van.advance();
  const [mistake] = await van.tap('alighting', [absentee]);
  await call(withdrawEvent, { params: { id: mistake!.eventId! } });

  server.clock.advance(25 * MINUTE);
  await sweep(server.services);
  const alerts = await van.chaperone.call(listAlerts);
  await van.chaperone.call(acknowledgeAlert, { params: alerts[0]! });
  const deed = { kind: 'sighting' as const, routeId: van.route.id, tripId: van.tripId };
  await van.chaperone.call(sendBatch, {
    params: { id: randomUUID() },
    body: { entries: [{ localId: randomUUID(), ageMs: 0, deed }] },
  });

  const onPhone = await phoneOf(server, van);
  await van.tap('arrival', [...van.students, absentee, leaver]);
  await van.chaperone.call(confirmEmptyVan, trip);
  await sweep(server.services);
  await call(createException, { body: { kind: 'absence', studentId: absentee.id, ...FRIDAY } });
  await call(revokeLinks, { params: absentee });
  await call(eraseStudentData, { params: leaver });
  return { ...van, onPhone };
}

/** Its copies, and a log with one unsent tap. */
async function phoneOf({ clock }: TestServer, van: Awaited<ReturnType<typeof startDriving>>) {
  const { call } = van.chaperone;
  const { id: studentId, name } = van.students[0]!;
  const unsent = {
    localId: randomUUID(),
    madeAt: clock.now().getTime(),
    phase: 'unsent',
    labels: { [studentId]: name },
    deed: {
      kind: 'tap',
      type: 'alighting',
      routeId: van.route.id,
      children: [{ studentId, name }],
    },
  };
  return {
    board: await call(getBoard, { params: van.route }),
    runs: await call(listRuns),
    tomorrow: (await call(getBoardsAhead)).tomorrow,
    vehicles: (await call(getAcademy)).vehicles,
    log: [unsent],
  };
}

async function hearFromFamily(server: TestServer, academy: TestAcademy, routeId: string) {
  const guardians = [{ linkConsentAt: server.clock.now() }];
  const child = await academy.addStudent({ name: '최하늘', guardians }, [routeId]);
  const { call } = await signInFamily(server, child.guardians[0]!.phone);
  await call(makeRequest, {
    params: child,
    body: { kind: 'stop', day: THURSDAY, routeId, stopName: '은행나무 앞' },
  });
  await call(reportAbsence, {
    params: child,
    body: { fromDay: '2027-03-15', toDay: '2027-03-16', absent: true },
  });
}
