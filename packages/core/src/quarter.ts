import { addDays, type Day } from './seoul-time.ts';

/** A quarter of a year, as `2027-Q1`. Quarters of this form sort as text. */
export type Quarter = string;

export const quarterOf = (day: Day): Quarter =>
  `${day.slice(0, 4)}-Q${Math.ceil(Number(day.slice(5, 7)) / 3)}`;

export const partsOf = (quarter: Quarter): { year: number; number: number } => ({
  year: Number(quarter.slice(0, 4)),
  number: Number(quarter.slice(-1)),
});

export function addQuarters(quarter: Quarter, count: number): Quarter {
  const { year, number } = partsOf(quarter);
  const index = year * 4 + number - 1 + count;
  return `${Math.floor(index / 4)}-Q${(index % 4) + 1}`;
}

export function firstDayOf(quarter: Quarter): Day {
  const { year, number } = partsOf(quarter);
  return `${year}-${String(number * 3 - 2).padStart(2, '0')}-01`;
}

export const lastDayOf = (quarter: Quarter): Day =>
  addDays(firstDayOf(addQuarters(quarter, 1)), -1);

export const daysOf = (quarter: Quarter): Day[] =>
  Array.from({ length: 92 }, (_, index) => addDays(firstDayOf(quarter), index)).filter(
    (day) => quarterOf(day) === quarter,
  );
