import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, Name } from './fields.ts';

export const Pin = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A place, which any number of routes may visit. */
export const Stop = z.object({
  id: Id,
  name: z.string(),
  /** Where a person put it on the map. */
  pin: Pin.nullable(),
});
export type Stop = z.infer<typeof Stop>;

export const StopChange = z.object({ name: Name, pin: Pin.nullable() }).partial();
export type StopChange = z.infer<typeof StopChange>;

export const listStops = endpoint({
  method: 'GET',
  path: '/stops',
  access: 'admin',
  summary: 'The academy’s stops by name, with their pins',
  response: z.array(Stop),
});

export const createStop = endpoint({
  method: 'POST',
  path: '/stops',
  access: 'admin',
  summary: 'Add a stop, even one with the name of another; a visit takes it by `stopId`',
  body: StopChange.required({ name: true }),
  response: Stop,
});

export const updateStop = endpoint({
  method: 'PATCH',
  path: '/stops/:id',
  access: 'admin',
  summary: 'Rename or pin a stop, for every route and timetable',
  params: ById,
  body: StopChange,
  response: Stop,
});
