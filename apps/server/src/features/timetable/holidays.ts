import * as almanacs from '@hyunbinseo/holidays-kr/all';
import type { Holiday } from '@pickup/core/contract/academy';
import type { Day } from '@pickup/core/seoul-time';

// The government's own list, since no rule foresees an election or a change of the law. It publishes
// each year's in the summer before.
const HOLIDAYS: Holiday[] = Object.values<Record<Day, readonly string[]>>(almanacs)
  .flatMap((year) => Object.entries(year))
  .map(([day, names]) => ({ day, name: names.join(', ').replaceAll('ㆍ', '·') }));

export const holidaysFrom = (today: Day): Holiday[] => HOLIDAYS.filter(({ day }) => day >= today);
