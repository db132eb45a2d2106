import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { Day, filter, Id, TimeOfDay } from './fields.ts';

const LONGEST_DELAY_MINUTES = 120;
const MOST_RUNS_ANNOUNCED = 1000;

/** How runs now differ from their timetable. The usual value takes an earlier announcement back. */
export const RunChange = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('delay'),
    minutes: z.int().min(0).max(LONGEST_DELAY_MINUTES).describe('In all, so 0 takes it back'),
  }),
  z.object({
    kind: z.literal('cancellation'),
    cancelled: z.boolean().describe('False takes it back'),
  }),
  z.object({
    kind: z.literal('van_change'),
    vehicleId: Id.nullable().describe('Null takes it back'),
  }),
]);
export type RunChange = z.infer<typeof RunChange>;

export const Announcement = z.object({
  day: Day,
  routeIds: z.array(Id).min(1).max(MOST_RUNS_ANNOUNCED),
  change: RunChange,
});
export type Announcement = z.infer<typeof Announcement>;

export const Mailing = z.object({
  children: z.int(),
  messages: z.int().describe('Siblings with the same news count once for each number'),
  example: z.string().nullable().describe('The first message, as an SMS would show it'),
});
export type Mailing = z.infer<typeof Mailing>;

export const RunNews = z.object({
  routeId: Id,
  routeName: z.string(),
  /** With its delay. */
  departureTime: TimeOfDay.nullable(),
  usualVehicleId: Id.nullable(),
  vehicleId: Id.nullable(),
  delayMinutes: z.int(),
  cancelled: z.boolean(),
  /** Its trip has ended, and nobody on it is still to ride. */
  over: z.boolean(),
  /** False for its driver, who only reads. */
  mayAnnounce: z.boolean(),
});
export type RunNews = z.infer<typeof RunNews>;

export const DayNews = z.object({
  day: Day,
  runs: z.array(RunNews),
  vehicles: z.array(z.object({ id: Id, name: z.string() })),
});
export type DayNews = z.infer<typeof DayNews>;

export const getDayNews = endpoint({
  method: 'GET',
  path: '/announcements',
  access: 'staff',
  summary: 'The caller’s runs on a day, today by default, with what has been announced of each',
  query: z.object({
    day: filter(Day),
    changed: z.literal('true').optional().describe('Only the runs to which a change has been made'),
  }),
  response: DayNews,
});

export const previewAnnouncement = endpoint({
  method: 'POST',
  path: '/announcements/preview',
  access: 'staff',
  summary: 'The messages that an announcement would make. Nothing is changed or sent',
  body: Announcement,
  response: Mailing,
});

export const announce = endpoint({
  method: 'POST',
  path: '/announcements',
  access: 'staff',
  summary:
    'Delay or cancel runs, or change their van, and tell their families. A repeat sends nothing',
  body: Announcement.extend({ localId: Id }),
  response: Mailing,
});

export const previewTimetableMessages = endpoint({
  method: 'GET',
  path: '/announcements/timetable',
  access: 'admin',
  summary: 'The messages that would tell families their stops and times from a day on',
  query: z.object({ fromDay: filter(Day) }),
  response: Mailing,
});

export const sendTimetableMessages = endpoint({
  method: 'POST',
  path: '/announcements/timetable',
  access: 'admin',
  summary: 'Tell each family its stops and times from a day on, unless it was last told the same',
  body: z.object({ fromDay: Day }),
  response: Mailing,
});
