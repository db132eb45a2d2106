import type { MutableType } from '../runs/taps.ts';
import { Name } from '../contract/fields.ts';
import type { Direction } from '../contract/roster-entities.ts';
import type { ColumnField } from '../contract/roster-files.ts';
import { Grade, StopName } from '../contract/students.ts';
import {
  holdsMobile,
  readConsent,
  readMutedTypes,
  readPhones,
  readText,
  readWeekdays,
} from './cells.ts';
import type { Column } from './find-header.ts';
import { fieldOf, guardianIn, isBarePhone, relationsIn } from './headers.ts';
import { Fault } from './problems.ts';

/** In an entry, an empty text or a null is something that the row does not say. */
export interface Entry {
  name: string;
  grade: string;
  guardians: GuardianEntry[];
  rides: RideEntry[];
}

export interface GuardianEntry {
  phone: string;
  name: string;
  /** What to call a new guardian who has no name, such as 어머니. */
  relation: string;
  linkConsent: boolean | null;
  mutedTypes: MutableType[] | null;
}

export interface RideEntry {
  routeName: string;
  direction: Direction | null;
  stopName: string;
  weekdays: number[] | null;
}

type Row = readonly string[];
/** A column's index, if the sheet has that column. */
type Place = number | undefined;

const cellAt = (row: Row, place: Place): string => (place === undefined ? '' : (row[place] ?? ''));
const readName = (cell: string): string => cell && readText(Name, cell);

const placesOf = (columns: readonly Column[], wanted: ColumnField): number[] =>
  columns.flatMap(({ field }, place) => (field === wanted ? place : []));

/** What keeps a whole sheet from being imported with these columns. */
export function columnFaults(columns: readonly Column[]): Fault[] {
  const faults = placesOf(columns, 'name').length === 0 ? [new Fault('no_name_column')] : [];
  if (placesOf(columns, 'guardianPhone').length > 0) return faults;
  const bare = columns.find(({ header }) => isBarePhone(header));
  return [...faults, bare ? new Fault('whose_phone', bare.header) : new Fault('no_phone_column')];
}

function guardianReaders(columns: readonly Column[]): ((row: Row) => GuardianEntry[])[] {
  const headers = columns.map(({ header }) => header);
  const whose = headers.map(guardianIn);
  const phonePlaces = placesOf(columns, 'guardianPhone');

  return phonePlaces.map((phonePlace, order) => {
    const alike = (place: number): boolean => whose[place] === whose[phonePlace];
    /** The column that goes with this phone: by whom the headers name, or else by their order. */
    function companion(field: ColumnField): Place {
      const places = placesOf(columns, field);
      const named = places.filter(alike)[phonePlaces.filter(alike).indexOf(phonePlace)];
      const free = places.filter((place) => phonePlaces.every((at) => whose[at] !== whose[place]));
      const forAll = field !== 'guardianName' && free.length === 1;
      return named ?? free[forAll ? 0 : order];
    }
    const [name, consent, muted] = (['guardianName', 'linkConsent', 'mutedTypes'] as const).map(
      companion,
    );
    const [headerRelation = '보호자'] = relationsIn(cellAt(headers, phonePlace));

    return (row) => {
      const phones = readPhones(cellAt(row, phonePlace));
      const labels = relationsIn(cellAt(row, phonePlace));
      const names = phones.length > 1 ? cellAt(row, name).split(/[,/\n]/) : [cellAt(row, name)];
      return phones.map((phone, index) => ({
        phone,
        name: readName(cellAt(names, index).trim()),
        relation: labels.length === phones.length ? cellAt(labels, index) : headerRelation,
        linkConsent: readConsent(cellAt(row, consent)),
        mutedTypes: readMutedTypes(cellAt(row, muted)),
      }));
    };
  });
}

interface Leg extends Record<'route' | 'stop' | 'weekdays', Place> {
  direction: Direction | null;
}

/** The rides that one row can hold: to the academy, from it, and on a route that says which itself. */
function legsOf(columns: readonly Column[]): Leg[] {
  const first = (...fields: ColumnField[]): Place =>
    fields.flatMap((field) => placesOf(columns, field))[0];
  const has = (...fields: ColumnField[]): boolean => first(...fields) !== undefined;
  // One van with a pick-up stop and a drop-off stop makes a run each way.
  const oneVanBothWays = has('toStop') && has('fromStop') && !has('toRoute', 'fromRoute');
  const legs: Leg[] = [
    {
      direction: 'to_academy',
      route: first(oneVanBothWays ? 'route' : 'toRoute'),
      stop: first('toStop', 'stop'),
      weekdays: first('toWeekdays', 'weekdays'),
    },
    {
      direction: 'from_academy',
      route: first(oneVanBothWays ? 'route' : 'fromRoute'),
      stop: first('fromStop', 'stop'),
      weekdays: first('fromWeekdays', 'weekdays', 'toWeekdays'),
    },
  ];
  const directed = legs.filter(({ route }) => route !== undefined);
  if (directed.length > 0 && (oneVanBothWays || !has('route'))) return directed;
  const stop = first('stop', 'toStop', 'fromStop');
  const weekdays = first('weekdays', 'toWeekdays', 'fromWeekdays');
  return [...directed, { direction: null, route: first('route'), stop, weekdays }];
}

const TOTAL = /^(?:합 ?계|소계|총계|총원|총 ?인원|계|총|total|sum)(?:$|[ :\d])/i;

/** Gives a reader of rows, which throws a `Fault` for a bad one and skips those that are no child. */
export function rowReader(columns: readonly Column[]): (row: Row) => Entry | null {
  const [namePlace] = placesOf(columns, 'name');
  const [gradePlace] = placesOf(columns, 'grade');
  const readers = guardianReaders(columns);
  const legs = legsOf(columns);

  /** An empty or merely numbered row, a total, or the header printed again. */
  const isNoChild = (row: Row): boolean =>
    columns.every(({ field }, place) => field === 'ignore' || !row[place]) ||
    (!row.some(holdsMobile) &&
      (TOTAL.test(row.find(Boolean) ?? '') || fieldOf(cellAt(row, namePlace)) === 'name'));

  return (row) => {
    if (isNoChild(row)) return null;
    const name = readName(cellAt(row, namePlace));
    if (!name) throw new Fault('no_name');
    const guardians = readers.flatMap((read) => read(row));
    if (guardians.length === 0) throw new Fault('no_phone', name);
    const rides = legs.map(({ direction, route, stop, weekdays }) => ({
      direction,
      routeName: readName(cellAt(row, route)),
      stopName: readText(StopName, cellAt(row, stop)),
      weekdays: readWeekdays(cellAt(row, weekdays)),
    }));
    return { name, grade: readText(Grade, cellAt(row, gradePlace)), guardians, rides };
  };
}
