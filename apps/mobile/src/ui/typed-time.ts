import { TimeOfDay } from '@pickup/core/contract/fields';
import * as z from '@pickup/core/shaken/zod';

/** A number pad has no colon, so 930 and 9:30 are both 09:30. */
const withColon = (typed: string): string =>
  typed && typed.replace(/^(\d\d?)[:. ]?(\d\d)$/, '$1:$2').padStart(5, '0');

export const RequiredTime = z.string().trim().transform(withColon).pipe(TimeOfDay);

/** null where nothing is typed. */
export const TypedTime = z
  .string()
  .trim()
  .transform((typed) => withColon(typed) || null)
  .pipe(TimeOfDay.nullable());
