import * as z from 'zod';
import { PROBLEM_CODES } from '../roster/problems.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { Id } from './fields.ts';
import { Direction, Guardian, Ride } from './roster-entities.ts';
import { FILE_LIMITS, MEGABYTE, XLSX_TYPE } from './spreadsheet.ts';

/** What a column of a roster holds. */
export const ColumnField = z.enum([
  'ignore',
  'name',
  'grade',
  'route',
  'stop',
  'weekdays',
  'toRoute',
  'toStop',
  'toWeekdays',
  'fromRoute',
  'fromStop',
  'fromWeekdays',
  'guardianName',
  'guardianPhone',
  'linkConsent',
  'mutedTypes',
]);
export type ColumnField = z.infer<typeof ColumnField>;

/** They travel in the address, whose length is limited. */
export const MAX_ANSWERS = 150;

const listOf = (item: string, most: number): z.ZodString =>
  z.string().regex(new RegExp(`^(?:${item})(?:,(?:${item})){0,${most - 1}}$`));

export const ImportOptions = z.object({
  preview: z.stringbool().default(false),
  /** An index into `sheets`. By default, the sheet that looks most like a roster. */
  sheet: z.coerce.number<number>().int().min(0).optional(),
  /** The field of each column from the left, such as `name,ignore,guardianPhone`. */
  columns: listOf(ColumnField.options.join('|'), FILE_LIMITS.columns).optional(),
  /** The word on rows that wait: `7:new` for another child, `7:<student id>` for that one. */
  answers: listOf('\\d{1,6}:(?:new|[0-9a-f-]{36})', MAX_ANSWERS).optional(),
});
export type ImportOptions = z.output<typeof ImportOptions>;

export const Problem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  code: z.enum(PROBLEM_CODES),
  message: z.string(),
  /** The cell or name concerned. */
  value: z.string(),
});
export type Problem = z.infer<typeof Problem>;

export const Particulars = z.object({
  id: Id,
  name: z.string(),
  grade: z.string(),
  guardians: z.array(Guardian.omit({ id: true })),
  rides: z.array(Ride),
});
export type Particulars = z.infer<typeof Particulars>;

export const NamedRoute = z.object({ id: Id, name: z.string(), direction: Direction.nullable() });
export type NamedRoute = z.infer<typeof NamedRoute>;

export const ImportResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** What was not imported, and why. */
  problems: z.array(Problem),
  /** What was left out of rows that were otherwise imported. */
  remarks: z.array(Problem),
  /** For each row that waits, the students whom it may mean. */
  questions: z.array(
    z.object({ row: z.int(), phones: z.array(z.string()), namesakes: z.array(Particulars) }),
  ),
  newRoutes: z.array(NamedRoute),
  /** Filled in a preview only. */
  changes: z.array(z.object({ row: z.int(), before: Particulars.nullable(), after: Particulars })),
  sheets: z.array(z.string()),
  sheet: z.int(),
  columns: z.array(z.object({ header: z.string(), field: ColumnField, sample: z.string() })),
});
export type ImportResult = z.infer<typeof ImportResult>;

export const importStudents = endpoint({
  method: 'POST',
  path: '/students/import',
  access: 'admin',
  summary: 'Import a roster from xlsx, xls, CSV or pasted cells, or preview doing so',
  query: ImportOptions,
  upload: { maxBytes: FILE_LIMITS.megabytes * MEGABYTE },
  response: ImportResult,
});

const inLanguage = { language: z.enum(['ko', 'en']).default('ko') };

export const getRosterTemplate = endpoint({
  method: 'GET',
  path: '/students/template',
  access: 'admin',
  summary: 'An empty roster to fill in',
  query: z.object(inLanguage),
  produces: XLSX_TYPE,
});

export const exportStudents = endpoint({
  method: 'GET',
  path: '/students/export',
  access: 'admin',
  summary: 'The roster, in a form that imports back unchanged',
  query: z.object(inLanguage),
  produces: XLSX_TYPE,
});

export const exportTrips = endpoint({
  method: 'GET',
  path: '/trips/export',
  access: 'admin',
  summary: 'The trips and taps of a span of days, without positions',
  query: DaySpan.safeExtend(inLanguage),
  produces: XLSX_TYPE,
});

export const exportNotices = endpoint({
  method: 'GET',
  path: '/notices/export',
  access: 'admin',
  summary: 'The notices of a span of days',
  query: DaySpan.safeExtend(inLanguage),
  produces: XLSX_TYPE,
});
