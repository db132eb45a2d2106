import { readFileSync } from 'node:fs';
import { getPlan } from '@pickup/core/contract/plan';
import { importStudents, undoImport } from '@pickup/core/contract/roster-files';
import { listRoutes } from '@pickup/core/contract/routes';
import { listStudents, updateStudent } from '@pickup/core/contract/students';
import { formatWeekdays } from '@pickup/core/timetable/weekdays';
import { addAcademy } from './academy.ts';
import type { TestServer } from './server.ts';

/** A file in `rosters/` or `timetables/`. */
export const sample = (path: string) => readFileSync(new URL(path, import.meta.url));

export const causes = (problems: { row: number; code: string }[]) =>
  problems.map(({ row, code }) => `${row} ${code}`);

/** The director of a new academy, who imports files and looks at what they did. */
export async function addImporter(server: TestServer) {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const send = (file: string | Uint8Array, query = {}) =>
    admin.call(importStudents, { file: Buffer.from(file), query });
  const undo = ({ importId }: { importId: string | null }) =>
    admin.call(undoImport, { params: { id: importId! } });
  const runsOn = async (day: string) => (await admin.call(getPlan, { query: { day } })).runs;
  const student = async (name: string) =>
    (await admin.call(listStudents)).find((it) => it.name === name)!;

  async function edit(
    name: string,
    change: (known: Awaited<ReturnType<typeof student>>) => object,
  ) {
    const known = await student(name);
    await admin.call(updateStudent, { params: known, body: { ...known, ...change(known) } });
  }

  /** Each student as one line: name, grade, guardians and rides. */
  async function roster() {
    const routes = await admin.call(listRoutes);
    return (await admin.call(listStudents)).map(({ name, grade, guardians, rides }) =>
      [
        `${name} ${grade}`.trim(),
        ...guardians.map(
          (it) => `${it.name} ${it.phone.replace('+82100000', '')}${it.linkConsent ? ' link' : ''}`,
        ),
        ...rides.map(({ routeId, visitId, stopName, weekdays }) => {
          const route = routes.find(({ id }) => id === routeId)!;
          const time = route.visits.find(({ id }) => id === visitId)?.plannedTime ?? [];
          return [route.name, stopName, time, formatWeekdays(weekdays, 'ko')].flat().join('/');
        }),
      ].join(' | '),
    );
  }
  return { academy, admin, send, undo, runsOn, student, edit, roster };
}
