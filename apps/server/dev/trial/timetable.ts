import { found } from '@pickup/core/api-error';
import { createVehicle } from '@pickup/core/contract/academy';
import type { Route } from '@pickup/core/contract/roster-entities';
import { createRoute } from '@pickup/core/contract/routes';
import { createStudent } from '@pickup/core/contract/students';
import { createClass, createTimetable, type Class } from '@pickup/core/contract/timetables';
import { MINUTE, type Day } from '@pickup/core/seoul-time';
import { addMinutes } from '@pickup/core/timetable/times';
import type { Call } from '../../src/http/client.ts';
import { CLASSES, LOOP_TIMES, type InventedVan } from './hanbit.ts';
import { USUAL_LEG } from './itinerary.ts';

export async function addClasses(director: Call, fromDay: Day): Promise<Class[]> {
  const { id } = await director(createTimetable, { body: { name: '이번 학기', fromDay } });
  return Promise.all(CLASSES.map((body) => director(createClass, { params: { id }, body })));
}

/** Each loop takes one class home and brings the next. The first and last do only one of the two. */
function addLoops(
  director: Call,
  van: InventedVan,
  vehicleId: string,
  classes: Class[],
): Promise<Route[]> {
  const loops = LOOP_TIMES.map((departureTime, index) => {
    const [leaving, coming] = [classes[index - 1], classes[index]];
    const duties = [leaving && `${leaving.name} 하원`, coming && `${coming.name} 등원`];
    const body = {
      name: `${van.vehicle.name} ${duties.filter(Boolean).join('·')}`,
      vehicleId,
      departureTime,
      takesHomeClassId: leaving?.id,
      bringsClassId: coming?.id,
      visits: van.stops.map(({ name }, place) => ({
        stopName: name,
        plannedTime: addMinutes(departureTime, Math.round(((place + 1) * USUAL_LEG) / MINUTE)),
      })),
    };
    return director(createRoute, { body });
  });
  return Promise.all(loops);
}

export async function addVan(
  director: Call,
  van: InventedVan,
  chaperoneId: string,
  classes: Class[],
): Promise<void> {
  const vehicle = await director(createVehicle, {
    body: { ...van.vehicle, chaperoneIds: [chaperoneId] },
  });
  const loops = await addLoops(director, van, vehicle.id, classes);
  for (const { name: stopName, children } of van.stops) {
    for (const { name, grade, classNumber, phones } of children) {
      const guardians = phones.map((digits, index) => ({
        name: index === 0 ? '어머니' : '아버지',
        phone: `010-0000-${digits}`,
        linkConsent: !digits.startsWith('8'),
      }));
      const rides = [
        { routeId: found(loops[classNumber - 1]).id, stopName, direction: 'to_academy' as const },
        { routeId: found(loops[classNumber]).id, stopName, direction: 'from_academy' as const },
      ];
      await director(createStudent, { body: { name, grade, guardians, rides } });
    }
  }
}
