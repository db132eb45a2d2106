import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Instant } from './fields.ts';
import { XLSX_TYPE } from './spreadsheet.ts';

export const confirmBelts = endpoint({
  method: 'PUT',
  path: '/trips/:id/belts-check',
  access: 'staff',
  summary: 'Confirm, during a trip, that belts are fastened; a repeat changes nothing',
  params: ById,
});

export const confirmEmptyVan = endpoint({
  method: 'PUT',
  path: '/trips/:id/empty-van-check',
  access: 'staff',
  summary: 'Confirm, after a trip, that no child is left in the van; a repeat changes nothing',
  params: ById,
});

const Quarter = z
  .string()
  .regex(/^20\d\d-Q[1-4]$/, 'must be a quarter, such as 2027-Q1')
  .meta({ examples: ['2027-Q1'] });

/** null stands for the trips of routes that had no vehicle. */
const RecordedVehicle = z.object({ id: Id, name: z.string(), plate: z.string() }).nullable();

const Confirmation = z.object({ at: Instant, byName: z.string() }).nullable();
export type Confirmation = z.infer<typeof Confirmation>;

export const RecordedTrip = z.object({
  id: Id,
  routeName: z.string(),
  startedAt: Instant,
  endedAt: Instant.nullable(),
  plate: z.string(),
  driverName: z.string(),
  chaperoneName: z.string(),
  studentCount: z.int(),
  belts: Confirmation,
  emptyVan: Confirmation,
});
export type RecordedTrip = z.infer<typeof RecordedTrip>;

export const SafetyRecord = z.object({
  academyName: z.string(),
  quarter: Quarter,
  vehicle: RecordedVehicle,
  /** In time order: a line for each trip, and one with no trip for each idle day. */
  lines: z.array(z.object({ day: Day, closed: z.boolean(), trip: RecordedTrip.nullable() })),
});
export type SafetyRecord = z.infer<typeof SafetyRecord>;

export const listSafetyRecords = endpoint({
  method: 'GET',
  path: '/safety-records',
  access: 'admin',
  summary: 'The vehicles that have a safety record for a quarter, removed ones too',
  query: z.object({ quarter: Quarter }),
  response: z.array(z.object({ vehicle: RecordedVehicle })),
});

export const RecordChoice = z.object({
  quarter: Quarter,
  vehicleId: Id.optional().describe('Leave it out for the trips of routes that had no vehicle'),
});
export type RecordChoice = z.infer<typeof RecordChoice>;

export const getSafetyRecord = endpoint({
  method: 'GET',
  path: '/safety-record',
  access: 'admin',
  summary: 'A vehicle’s 안전운행기록 for a quarter',
  query: RecordChoice,
  response: SafetyRecord,
});

export const exportSafetyRecord = endpoint({
  method: 'GET',
  path: '/safety-record/export',
  access: 'admin',
  summary: 'A vehicle’s 안전운행기록 as a spreadsheet',
  query: RecordChoice,
  produces: XLSX_TYPE,
});

export const printSafetyRecord = endpoint({
  method: 'GET',
  path: '/safety-record/page',
  access: 'admin',
  summary: 'A vehicle’s 안전운행기록 as a page to print',
  query: RecordChoice,
  produces: 'text/html; charset=utf-8',
});
