import type { Direction } from '../../contract/roster-entities.ts';
import type { Problem, RowPlace } from '../../contract/roster-files.ts';
import type { MutableType } from '../../runs/taps.ts';
import type { Fault } from '../problems.ts';

/** What one row says of one child. An empty text or a null is something that it does not say. */
export interface Entry extends RowPlace {
  name: string;
  grade: string;
  /** Empty where the sheet has a column for it and the cell is blank. */
  note: string | null;
  phoneCells: PhoneCell[];
  /** Empty where the row says that the child takes no van. */
  rides: RideEntry[] | null;
  /** The directions that its sheet has columns for, or names in a heading. */
  directions: Direction[];
  /** Marked as withdrawn or paused. */
  gone: boolean;
  /** Why the row cannot be imported. */
  fault: Fault | null;
  remarks: Fault[];
}

/** A guardian's phone cell that could be read, though it may be empty. */
export interface PhoneCell {
  /** Whose column it is, such as 어머니1 or 보호자2. */
  column: string;
  guardians: GuardianEntry[];
}

export interface GuardianEntry {
  phone: string;
  name: string;
  /** What to call a new guardian who has no name, such as 어머니. */
  relation: string;
  linkConsent: boolean | null;
  mutedTypes: MutableType[] | null;
}

export interface ClassEntry {
  name: string;
  startTime: string | null;
  endTime: string | null;
}

export interface RideEntry {
  /** A route's name or a van's. */
  routeName: string;
  direction: Direction | null;
  stopName: string;
  weekdays: number[] | null;
  /** When the van is at the stop. */
  time: string | null;
  class: ClassEntry | null;
}

export const phonesOf = ({ phoneCells }: Pick<Entry, 'phoneCells'>): string[] =>
  phoneCells.flatMap(({ guardians }) => guardians.map(({ phone }) => phone));

export const problemAt = ({ sheet, row }: RowPlace, { code, message, value }: Fault): Problem => ({
  sheet,
  row,
  code,
  message,
  value,
});
