import { parseMobile } from '../phone.ts';
import * as z from '../shaken/zod.ts';

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });

export const Instant = z.iso.datetime({ offset: true });
export const Day = z.iso.date().regex(/^20/, 'must be a date between 2000 and 2099');
export const TimeOfDay = z.iso.time({ precision: -1 });
export const Weekday = z.int().min(1).max(7);

/** A list's filter. Given empty, as in `?date=`, it counts as left out. */
export const filter = <Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodUnion<[Value, z.ZodLiteral<''>]>> => value.or(z.literal('')).optional();

// PostgreSQL cannot store NUL or half a surrogate pair, and no message should carry a control.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;

/** One line that a person typed. A Mac pastes Hangul decomposed, so it is composed here. */
export const line = (maxLength: number): z.ZodString =>
  z
    .string()
    .normalize('NFC')
    .trim()
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text), {
      error: 'must be one line of printable text',
      params: { rule: 'printable' },
    });

export const Name = line(50).min(1);

/** Takes a mobile number as typed, and gives it in E.164. */
export const TypedMobile = z
  .string()
  .max(40)
  .refine((typed) => parseMobile(typed) !== null, {
    error: 'must be a Korean mobile number, such as 010-0000-1234',
    params: { rule: 'mobile' },
  })
  .overwrite((typed) => parseMobile(typed) ?? typed)
  .meta({ examples: ['010-0000-1234'] });

/** In a query: ids with commas between. */
export const idList = (most: number): z.ZodType<string[], string> =>
  z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(z.array(Id).max(most));

/** Empty where the academy does not keep stops. */
export const StopName = line(50);
