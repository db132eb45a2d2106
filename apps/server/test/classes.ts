import { createVehicle } from '@pickup/core/contract/academy';
import type { Route } from '@pickup/core/contract/roster-entities';
import { createRoute } from '@pickup/core/contract/routes';
import { createStudent } from '@pickup/core/contract/students';
import { createClass } from '@pickup/core/contract/timetables';
import { addMinutes } from '@pickup/core/timetable/times';
import { nextPhone, type TestAcademy } from './academy.ts';
import { STOPS } from './loops.ts';

/** Classes from 16:00, named 1부 onward, and the means to add vans that loop between them. */
export async function addClasses({ admin, timetableId }: TestAcademy, count = 3) {
  const startOf = (index: number) => addMinutes('16:00', 80 * index);
  const classes = await Promise.all(
    Array.from({ length: count }, (_, index) => {
      const startTime = startOf(index);
      return admin.call(createClass, {
        params: { id: timetableId },
        body: { name: `${index + 1}부`, startTime, endTime: addMinutes(startTime, 50) },
      });
    }),
  );

  async function addVan(name = '1호차', seats = 15) {
    const vehicle = await admin.call(createVehicle, { body: { name, seats } });
    const loops: Route[] = [];
    for (let index = 0; index <= count; index++) {
      const departureTime = addMinutes(startOf(index), -25);
      const body = {
        name: `${name} ${index + 1}회`,
        vehicleId: vehicle.id,
        departureTime,
        takesHomeClassId: classes[index - 1]?.id,
        bringsClassId: classes[index]?.id,
        visits: STOPS.map((stopName, place) => ({
          stopName,
          plannedTime: addMinutes(departureTime, 5 * (place + 1)),
        })),
      };
      loops.push(await admin.call(createRoute, { body }));
    }

    /** A child who comes from 푸른초 and goes home to 도서관. */
    const enrol = (child: string, classIndex: number, weekdays = [1, 3, 5]) =>
      admin.call(createStudent, {
        body: {
          name: child,
          guardians: [{ name: '어머니', phone: nextPhone() }],
          rides: [
            {
              routeId: loops[classIndex]!.id,
              direction: 'to_academy',
              stopName: '푸른초',
              weekdays,
            },
            {
              routeId: loops[classIndex + 1]!.id,
              direction: 'from_academy',
              stopName: '도서관',
              weekdays,
            },
          ],
        },
      });
    return { vehicle, loops, enrol };
  }

  return { classes, addVan };
}
