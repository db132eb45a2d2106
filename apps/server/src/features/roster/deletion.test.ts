import { eraseStudentData, exportStudentData } from '@pickup/core/contract/privacy';
import { restoreStudent } from '@pickup/core/contract/restoration';
import { deleteRoute, updateRoute } from '@pickup/core/contract/routes';
import { deleteStudents } from '@pickup/core/contract/student-batches';
import {
  createStudent,
  deleteStudent,
  listStudents,
  updateStudent,
} from '@pickup/core/contract/students';
import { createTimetable } from '@pickup/core/contract/timetables';
import { afterAll, expect, test } from 'vitest';
import { addAcademy, nextPhone } from '../../../test/academy.ts';
import { addClasses } from '../../../test/classes.ts';
import { downloadSheets } from '../../../test/download.ts';
import { startTestServer } from '../../../test/server.ts';
import { restore } from './deletion.ts';

const server = await startTestServer();
afterAll(server.close);

async function pupil() {
  const academy = await addAcademy(server);
  const { loops, enrol } = await (await addClasses(academy, 1)).addVan();
  const student = await enrol('김민준', 0);
  return { admin: academy.admin, loops, student, params: { id: student.id } };
}

test('a restored student is as they were, less a removed guardian and a withdrawn consent', async () => {
  const { admin, student, params } = await pupil();
  const { name, rides } = student;
  const mother = student.guardians[0]!;
  const both = [
    { ...mother, linkConsent: true },
    { name: '삼촌', phone: nextPhone() },
  ];
  await admin.call(updateStudent, { params, body: { name, rides, guardians: both } });
  const guardians = [{ ...mother, linkConsent: false }];
  const before = await admin.call(updateStudent, { params, body: { name, rides, guardians } });
  expect(before.guardians).toEqual([mother]);

  await admin.call(deleteStudent, { params });
  expect(await admin.call(restoreStudent, { params })).toEqual(before);
  expect(await admin.call(restoreStudent, { params })).toEqual(before);
});

test('their rides follow a renamed stop, and do not return to a deleted route', async () => {
  const { admin, loops, params } = await pupil();
  await admin.call(deleteStudent, { params });
  const renamedStops = [{ from: '푸른초', to: '푸른초 후문' }];
  await admin.call(updateRoute, { params: { id: loops[0]!.id }, body: { renamedStops } });
  await admin.call(deleteRoute, { params: { id: loops[1]!.id } });
  const { rides } = await admin.call(restoreStudent, { params });
  expect(rides).toMatchObject([{ stopName: '푸른초 후문', weekdays: [1, 3, 5] }]);
});

test('they return to a change that was planned, and to a timetable copied meanwhile', async () => {
  const { admin, loops, student, params } = await pupil();
  const rides = student.rides.map((ride) => ({ ...ride, weekdays: [2] }));
  await admin.call(updateStudent, { params, body: { ...student, rides, fromDay: '2027-03-15' } });
  await admin.call(deleteStudent, { params });
  await admin.call(createTimetable, {
    body: { name: '새 학기', fromDay: '2027-04-05', copyOf: loops[0]!.timetableId },
  });
  await admin.call(restoreStudent, { params });

  const weekOn = async (day: string) =>
    (await admin.call(listStudents, { query: { day } }))[0]!.rides.map(({ weekdays }) =>
      weekdays.join(''),
    );
  expect(await weekOn('2027-03-08')).toEqual(['135', '135']);
  expect(await weekOn('2027-03-15')).toEqual(['2', '2']);
  expect(await weekOn('2027-04-05')).toEqual(['2', '2']);
});

test('a student who was added again is not restored beside themselves', async () => {
  const { admin, student, params } = await pupil();
  await admin.call(deleteStudent, { params });
  await admin.call(createStudent, { body: student });
  await expect(admin.call(restoreStudent, { params })).rejects.toMatchObject({
    code: 'student_exists',
  });
});

test('the rides kept for a deleted student are exported, and erased for good', async () => {
  const { admin, params } = await pupil();
  await admin.call(deleteStudent, { params });
  const sheets = await downloadSheets(server.url, admin, exportStudentData, { params });
  expect(sheets['노선']).toHaveLength(2);

  await admin.call(eraseStudentData, { params });
  const kept = server.db.selectFrom('formerRide').selectAll().where('studentId', '=', params.id);
  expect(await kept.execute()).toEqual([]);
  await expect(admin.call(restoreStudent, { params })).rejects.toMatchObject({ code: 'not_found' });
});

// The endpoint would refuse anyway, since it finds no student to answer with.
test('restoring an erased student is refused by itself', async () => {
  const { admin, student, params } = await pupil();
  await admin.call(deleteStudent, { params });
  await admin.call(eraseStudentData, { params });
  const restoring = server.services.database.withAcademy(student.academyId, (db) =>
    restore(db, student.id, '2027-03-08'),
  );
  await expect(restoring).rejects.toMatchObject({ code: 'not_found' });
});

test('several students are deleted together, or none while one is aboard', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { students, tap } = await addVan(['김민준', '문서하', '한도윤']);
  const studentIds = students.map(({ id }) => id);
  await tap('boarding', [students[2]]);
  await expect(admin.call(deleteStudents, { body: { studentIds } })).rejects.toMatchObject({
    code: 'student_aboard',
  });
  expect(await admin.call(listStudents)).toHaveLength(3);
  await admin.call(deleteStudents, { body: { studentIds: studentIds.slice(0, 2) } });
  expect(await admin.call(listStudents)).toMatchObject([{ name: '한도윤' }]);
});
