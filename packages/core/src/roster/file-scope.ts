import type { Direction } from '../contract/roster-entities.ts';
import { Fault } from './problems.ts';
import type { TimetableDraft } from './routes/draft.ts';
import { EVERY_WAY } from './settle-rides.ts';
import type { Entry, RideEntry } from './sheet/entry.ts';
import { directionIn } from './sheet/van-words.ts';
import type { StudentRecord } from './student-record.ts';

/** The directions that a file is the truth about. A list of rides home leaves the pick-ups alone. */
export function directionsCovered(
  draft: TimetableDraft,
  entries: readonly Entry[],
): Set<Direction | null> {
  const directionOf = ({ direction, routeName }: RideEntry): Direction | null => {
    const [known] = draft.routesNamed(routeName);
    return direction ?? (known ? known.direction : directionIn(routeName));
  };
  const telling = entries.filter(({ rides }) => rides);
  const named = new Set(
    telling.flatMap(({ directions, rides }) => [...directions, ...(rides ?? []).map(directionOf)]),
  );
  const isOneWay = named.size === 1 && !named.has(null);
  return isOneWay || telling.length === 0 ? named : new Set(EVERY_WAY);
}

const ONLY_VAN = '1호차';

const isTimed = (ride: RideEntry): boolean => Boolean(ride.time ?? ride.class?.startTime);

export const namesVan = ({ rides }: Entry): boolean => rides?.some((it) => it.routeName) ?? false;

/**
 * A row with times and no van means the van that its child takes already. In a file that names no van
 * at all, a row with a stop means the academy's only one.
 */
export function withImpliedVan(
  draft: TimetableDraft,
  student: StudentRecord,
  entry: Entry,
  fileNamesVans: boolean,
): Entry {
  if (!entry.rides?.length || namesVan(entry)) return entry;
  const { vehicles } = draft.timetable;
  const own = vehicles.filter(({ id }) =>
    student.rides.some((it) => draft.routeOf(it).vehicleId === id),
  );

  function vanFor({ stopName }: RideEntry): string {
    if (own[0] && own.length === 1) return own[0].name;
    return stopName && !fileNamesVans && vehicles.length < 2 ? (vehicles[0]?.name ?? ONLY_VAN) : '';
  }

  const mayMeanNoVan = fileNamesVans && student.rides.length > 0;
  return {
    ...entry,
    rides: entry.rides.map((ride) => (isTimed(ride) ? { ...ride, routeName: vanFor(ride) } : ride)),
    remarks: mayMeanNoVan ? [...entry.remarks, new Fault('rides_kept', entry.name)] : entry.remarks,
  };
}
