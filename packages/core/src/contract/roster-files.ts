import { PROBLEM_CODES } from '../roster/problems.ts';
import * as z from '../shaken/zod.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Instant } from './fields.ts';
import { Direction, Guardian, Ride } from './roster-entities.ts';
import { FILE_LIMITS, MEGABYTE, XLSX_TYPE } from './spreadsheet.ts';
import { Class, Timetable } from './timetables.ts';
import { VanWeek } from './week.ts';

/** What a column of a roster holds. */
export const ColumnField = z.enum([
  'ignore',
  'name',
  'grade',
  'route',
  'stop',
  'weekdays',
  'time',
  'toRoute',
  'toStop',
  'toWeekdays',
  'toTime',
  'fromRoute',
  'fromStop',
  'fromWeekdays',
  'fromTime',
  'onDays',
  'class',
  'usesVan',
  'status',
  'gone',
  'note',
  'guardianName',
  'guardianPhone',
  'linkConsent',
  'mutedTypes',
]);
export type ColumnField = z.infer<typeof ColumnField>;

/** They travel in the address, whose length is limited. */
export const MAX_ANSWERS = 150;

/** For how long an import can be undone. */
export const UNDO_DAYS = 30;

export const ClassMinutes = z.coerce.number<number>().int().min(10).max(600);
export const Seats = z.coerce.number<number>().int().min(1).max(100);

/** Whose word holds where a file differs from what was changed in the app. */
export const Side = z.enum(['app', 'file']);
export type Side = z.infer<typeof Side>;

const listOf = (item: string, most: number): z.ZodString =>
  z.string().regex(new RegExp(`^(?:${item})(?:,(?:${item})){0,${most - 1}}$`));

export const ImportOptions = z
  .object({
    preview: z.stringbool().default(false),
    /** An index into `sheets`. By default, the likeliest, or all that are named after vans or days. */
    sheet: z.coerce.number<number>().int().min(0).optional(),
    /** The field of each column from the left, such as `name,ignore,guardianPhone`. */
    columns: listOf(ColumnField.options.join('|'), FILE_LIMITS.columns).optional(),
    /**
     * The word on rows: `7:new` for another child, `7:<student id>` for that one, `7:skip`, and `7:app`
     * or `7:file` for a conflict. Where several sheets are read, `1.7` is row 7 of sheet 1.
     */
    answers: listOf(
      '(?:\\d{1,3}\\.)?\\d{1,6}:(?:new|skip|app|file|[0-9a-f-]{36})',
      MAX_ANSWERS,
    ).optional(),
    /** Settles every conflict that `answers` does not. */
    conflicts: Side.optional(),
    /** Puts the rides in the timetable of exactly these dates. By default, in the one in force today. */
    fromDay: Day.optional(),
    toDay: Day.optional(),
    /** What becomes of the rides of children whom the file leaves out. */
    missing: z.enum(['keep', 'end']).default('keep'),
    /** For new classes whose end the file does not give. */
    classMinutes: ClassMinutes.optional(),
    /** For new vehicles. */
    seats: Seats.optional(),
  })
  .refine(({ fromDay, toDay }) => !fromDay || !toDay || fromDay <= toDay, {
    path: ['toDay'],
    error: 'must not be before fromDay',
  });
export type ImportOptions = z.output<typeof ImportOptions>;

export const RowPlace = z.object({
  /** An index into `sheets`. */
  sheet: z.int(),
  /** As the spreadsheet numbers it. */
  row: z.int(),
});
export type RowPlace = z.infer<typeof RowPlace>;

/** How `answers` names a row. */
export const rowKey = ({ sheet, row }: RowPlace): string => `${sheet}.${row}`;

export const inSheetOrder = (a: RowPlace, b: RowPlace): number =>
  a.sheet - b.sheet || a.row - b.row;

export const Problem = RowPlace.extend({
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
  note: z.string(),
  guardians: z.array(Guardian.omit({ id: true })),
  rides: z.array(Ride),
});
export type Particulars = z.infer<typeof Particulars>;

export const NamedRoute = z.object({ id: Id, name: z.string(), direction: Direction.nullable() });
export type NamedRoute = z.infer<typeof NamedRoute>;

/** A van's usual week as the import leaves it. */
export const ImportedVan = VanWeek.extend({ isNew: z.boolean() });
export type ImportedVan = z.infer<typeof ImportedVan>;

export const ImportResult = z.object({
  /** For undoing it; null in a preview. */
  importId: Id.nullable(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** What was not imported, and why. */
  problems: z.array(Problem),
  /** What was left out of rows that were otherwise imported. */
  remarks: z.array(Problem),
  /** For each row that waits, the students whom it may mean. */
  questions: z.array(
    RowPlace.extend({ phones: z.array(z.string()), namesakes: z.array(Particulars) }),
  ),
  /** Students who were changed in the app since the last import, and of whom the file says otherwise. */
  conflicts: z.array(RowPlace.extend({ holds: Side, app: Particulars, file: Particulars })),
  /** The students whom the file leaves out. */
  missing: z.array(Id),
  /** Those of them who had rides. */
  missingRiders: z.array(Particulars.pick({ id: true, name: true, grade: true })),
  newRoutes: z.array(NamedRoute),
  /** Those that are deleted because nobody is left on them. */
  droppedRoutes: z.array(NamedRoute),
  /** What the file lacks, each with the value given or suggested; null where it is not needed. */
  lacks: z.object({ classMinutes: z.int().nullable(), seats: z.int().nullable() }),
  /** The timetable that takes the rides, and its week afterwards. */
  timetable: Timetable.omit({ id: true }).extend({
    classes: z.array(Class.omit({ timetableId: true })),
    routes: z.array(NamedRoute),
    vans: z.array(ImportedVan),
    /** How many children ride on each day from Monday. */
    children: z.array(z.int()),
    /** The import makes it, or changes its routes or times. */
    changed: z.boolean(),
  }),
  /** What stands above the header. */
  title: z.string(),
  /** Filled in a preview only. */
  changes: z.array(RowPlace.extend({ before: Particulars.nullable(), after: Particulars })),
  sheets: z.array(z.string()),
  /** The sheet that `columns` describes, and all that were read. */
  sheet: z.int(),
  sheetsRead: z.array(z.int()),
  columns: z.array(z.object({ header: z.string(), field: ColumnField, sample: z.string() })),
});
export type ImportResult = z.infer<typeof ImportResult>;

export const importStudents = endpoint({
  method: 'POST',
  path: '/students/import',
  access: 'admin',
  summary: 'Import a roster or timetable from xlsx, xls, CSV or pasted cells, or preview doing so',
  query: ImportOptions,
  upload: { maxBytes: FILE_LIMITS.megabytes * MEGABYTE },
  response: ImportResult,
});

export const PastImport = z.object({
  id: Id,
  createdAt: Instant,
  created: z.int(),
  /** With those whose rides it ended. */
  updated: z.int(),
});
export type PastImport = z.infer<typeof PastImport>;

export const listImports = endpoint({
  method: 'GET',
  path: '/imports',
  access: 'admin',
  summary: 'The imports that changed something and can still be undone, the latest first',
  response: z.array(PastImport),
});

export const undoImport = endpoint({
  method: 'POST',
  path: '/imports/:id/undo',
  access: 'admin',
  summary: 'Undo the latest import; no removed guardian, number or consent comes back',
  params: ById,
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
