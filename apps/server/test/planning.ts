import { getPlan } from '@pickup/core/contract/plan';
import { createRoute, listRoutes } from '@pickup/core/contract/routes';
import {
  createStudent,
  getStudent,
  listStudents,
  updateStudent,
} from '@pickup/core/contract/students';
import { createTimetable, listMissedEdits } from '@pickup/core/contract/timetables';
import { addAcademy, nextPhone } from './academy.ts';
import type { TestServer } from './server.ts';

export const TODAY = '2027-03-08';
export const FRIDAY = '2027-03-12';
export const NEXT_MONDAY = '2027-03-15';
export const VACATION = { name: '방학', fromDay: '2027-03-22', toDay: '2027-03-28' };
export const AFTER_VACATION = '2027-03-29';
export const NEXT_TERM = { name: '2학기', fromDay: '2027-04-05' };

/** An academy whose one child, 민준, is brought from 푸른초 and taken home to 공원. */
export async function addPlannedAcademy(server: TestServer) {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const chaperone = await academy.addStaff();
  const chaperoneIds = [chaperone.id];
  const brings = await call(createRoute, {
    body: {
      name: '등원',
      direction: 'to_academy',
      departureTime: '14:00',
      chaperoneIds,
      visits: [{ stopName: '푸른초', plannedTime: '14:10' }],
    },
  });
  const takesHome = await call(createRoute, {
    body: {
      name: '하원',
      direction: 'from_academy',
      departureTime: '16:00',
      chaperoneIds,
      visits: [{ stopName: '공원', plannedTime: '16:10' }],
    },
  });

  const routesOn = (day: string) => call(listRoutes, { query: { day } });
  const enrol = (name: string, rides: { routeId: string; stopName: string }[], fromDay?: string) =>
    call(createStudent, {
      body: { name, guardians: [{ name: '보호자', phone: nextPhone() }], rides, fromDay },
    });
  const child = await enrol('민준', [
    { routeId: brings.id, stopName: '푸른초' },
    { routeId: takesHome.id, stopName: '공원' },
  ]);

  /** Changes one of 민준's stops as his form does: it sends all that it read back. */
  async function moveStop(
    from: string,
    to: string,
    dates: { day?: string; fromDay?: string } = {},
  ) {
    const read = await call(getStudent, { params: child, query: { day: dates.day } });
    const rides = read.rides.map((it) => (it.stopName === from ? { ...it, stopName: to } : it));
    return call(updateStudent, { params: child, body: { ...read, rides, ...dates } });
  }

  /** Who is expected, as `name stop time`. */
  async function planOn(day: string) {
    const [{ runs }, students] = await Promise.all([
      call(getPlan, { query: { day } }),
      call(listStudents),
    ]);
    const nameOf = (id: string) => students.find((student) => student.id === id)?.name;
    return runs.flatMap(({ riders }) =>
      riders
        .map((it) => [nameOf(it.studentId), it.stopName, it.plannedTime].join(' ').trim())
        .sort(),
    );
  }

  const copy = (dates: { name: string; fromDay: string; toDay?: string }) =>
    call(createTimetable, { body: { ...dates, copyOf: academy.timetableId } });
  const missed = async () => (await call(listMissedEdits)).map(({ name, day }) => `${name} ${day}`);

  return {
    ...academy,
    call,
    chaperone,
    brings,
    takesHome,
    child,
    routesOn,
    enrol,
    moveStop,
    planOn,
    copy,
    missed,
  };
}
