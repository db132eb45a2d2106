import { createVehicle } from '@pickup/core/contract/academy';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { expect } from 'vitest';
import type { StudentPlan, TestAcademy } from './academy.ts';
import type { TestServer } from './server.ts';

export const STOPS = ['공원', '푸른초', '도서관'];

const riding =
  (direction: Direction) =>
  (name: string, stopName: string, more: Partial<StudentPlan> = {}): StudentPlan => ({
    name,
    stopName,
    direction,
    ...more,
  });

export const goingHome = riding('from_academy');
export const comingIn = riding('to_academy');

/** A vehicle, and the means to give it loops along `STOPS`. */
export async function addVehicle(academy: TestAcademy, name = '1호차') {
  const vehicle = await academy.admin.call(createVehicle, { body: { name, plate: '00가 0001' } });
  const addLoop = (plans: StudentPlan[], fields: Parameters<TestAcademy['addVan']>[1] = {}) =>
    academy.addVan(plans, { name, vehicleId: vehicle.id, stops: STOPS, ...fields });
  return { ...vehicle, addLoop };
}

/** What a child's guardian has been told, without names or times, once nothing is left to tell. */
export async function toldOf(
  { db, sent }: TestServer,
  child?: { id: string; guardians: { phone: string }[] },
) {
  const waiting = db
    .selectFrom('message')
    .select('id')
    .where('studentId', '=', child!.id)
    .where('status', '=', 'queued');
  await expect.poll(() => waiting.execute()).toEqual([]);
  return sent
    .filter(({ recipient }) => recipient === child!.guardians[0]!.phone)
    .map(({ text }) => text.replace(/\[.*?\] |\S+ 학생[이의] |\d\d:\d\d /g, ''));
}
