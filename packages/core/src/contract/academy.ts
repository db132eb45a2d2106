import * as z from '../shaken/zod.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Instant, line, Name } from './fields.ts';
import { Version } from './version.ts';

export const Vehicle = z.object({
  id: Id,
  name: z.string(),
  plate: z.string(),
  driverName: z.string(),
  /** For children. */
  seats: z.int().nullable(),
  /** Its usual crew, who reach every route that it drives. The driver only reads. */
  chaperoneIds: z.array(Id),
  driverId: Id.nullable(),
  version: Version,
});
export type Vehicle = z.infer<typeof Vehicle>;

export const VehicleInput = z.object({
  name: Name,
  plate: line(20).default(''),
  driverName: line(50).default(''),
  /** Where one of these is left out, the vehicle keeps what it had. */
  seats: z.int().min(1).max(100).nullish(),
  chaperoneIds: z.array(Id).max(100).optional(),
  driverId: Id.nullish(),
});

export const Academy = z.object({
  id: Id,
  name: z.string(),
  phone: z.string(),
  createdAt: Instant,
  /** From today on. */
  closureDays: z.array(Day),
  vehicles: z.array(Vehicle),
  /** Of its details alone. */
  version: Version,
});
export type Academy = z.infer<typeof Academy>;

// A landline, a mobile or a 1588 number; empty for none.
const DIALLABLE = /^(?:\+?(?:[ ().-]{0,3}\d){8,13})?$/;

export const AcademyDetails = z.object({
  name: Name,
  phone: line(30).refine((typed) => DIALLABLE.test(typed), {
    error: 'must be a phone number, such as 02-000-1234',
    params: { rule: 'phone' },
  }),
});

export const getAcademy = endpoint({
  method: 'GET',
  path: '/academy',
  access: 'staff',
  summary: 'The caller’s academy, with its coming closure days and its vehicles',
  response: Academy,
});

export const getSetup = endpoint({
  method: 'GET',
  path: '/academy/setup',
  access: 'admin',
  summary: 'Which steps of setting the academy up are done',
  response: z.object({
    roster: z.boolean(),
    academy: z.boolean(),
    staff: z.boolean(),
    routes: z.boolean(),
  }),
});

export const updateAcademy = endpoint({
  method: 'PATCH',
  path: '/academy',
  access: 'admin',
  summary: 'Change the academy’s name or phone',
  body: AcademyDetails.extend({ version: Version }).partial(),
  response: Academy,
});

export const Holiday = z.object({ day: Day, name: z.string() });
export type Holiday = z.infer<typeof Holiday>;

export const listHolidays = endpoint({
  method: 'GET',
  path: '/academy/holidays',
  access: 'admin',
  summary: 'Korea’s public holidays from today, as far as they have been announced',
  response: z.array(Holiday),
});

export const addClosure = endpoint({
  method: 'POST',
  path: '/academy/closure-days',
  access: 'admin',
  summary: 'Close the academy on a span of days, when no child is expected',
  body: DaySpan,
});

export const removeClosure = endpoint({
  method: 'DELETE',
  path: '/academy/closure-days',
  access: 'admin',
  summary: 'Open the academy again on a span of days',
  query: DaySpan,
});

export const createVehicle = endpoint({
  method: 'POST',
  path: '/vehicles',
  access: 'admin',
  summary: 'Add a vehicle',
  body: VehicleInput,
  response: Vehicle,
});

export const updateVehicle = endpoint({
  method: 'PUT',
  path: '/vehicles/:id',
  access: 'admin',
  summary: 'Replace a vehicle’s name, plate, seats and crew',
  params: ById,
  body: VehicleInput.extend({ version: Version.optional() }),
  response: Vehicle,
});

export const deleteVehicle = endpoint({
  method: 'DELETE',
  path: '/vehicles/:id',
  access: 'admin',
  summary: 'Delete a vehicle; its routes and safety records stay',
  params: ById,
});
