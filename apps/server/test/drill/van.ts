import { setPushAddress } from '@pickup/core/contract/push';
import { updateRoute } from '@pickup/core/contract/routes';
import { addMinutes } from '@pickup/core/timetable/times';
import { addAcademy } from '../academy.ts';
import { addVehicle, comingIn, goingHome } from '../loops.ts';
import type { WatchedServer } from '../watched-server.ts';
import type { DrillRoute } from './script.ts';

export const DEPARTURE_TIME = '15:00';

/** An academy of its own with one van, and a director who takes messages and pushes. */
export async function addDrillVan(
  server: WatchedServer,
  { dropOffs, pickUps, minutes }: DrillRoute,
) {
  const { db } = server;
  const academy = await addAcademy(server);
  const { id: academyId, timetableId, admin } = academy;
  const children = [...dropOffs, ...pickUps].sort((a, b) => a - b);
  const plans = children.map((child) =>
    (dropOffs.includes(child) ? goingHome : comingIn)(`학생${child}`, `정류장${child}`),
  );
  const stops = children.map((child) => `정류장${child}`);
  const van = await (
    await addVehicle(academy)
  ).addLoop(plans, { stops, departureTime: DEPARTURE_TIME });
  await db
    .updateTable('ride')
    .set({ weekdaysStated: true })
    .where('academyId', '=', academyId)
    .execute();

  if (minutes) {
    const times = minutes.map((minute) => addMinutes(DEPARTURE_TIME, minute));
    const { id: bringsClassId } = await db
      .insertInto('class')
      .values({ academyId, timetableId, name: '1부', startTime: times.at(-1)!, endTime: '23:00' })
      .returning('id')
      .executeTakeFirstOrThrow();
    const visits = (await van.board()).visits.map((visit, index) => ({
      ...visit,
      plannedTime: times[index + 1],
    }));
    await admin.call(updateRoute, { params: van.route, body: { visits, bringsClassId } });
  }

  const token = `ExpoPushToken[${admin.id}]`;
  await admin.call(setPushAddress, { body: { address: { service: 'expo', token } } });
  return { ...van, academyId, admin, directorAddresses: [admin.phone, token] };
}

export type StagedVan = Awaited<ReturnType<typeof addDrillVan>>;
