import type { Ride } from '../../contract/roster-entities.ts';
import { findVisit } from '../../timetable/visits.ts';
import { keyOf } from '../sheet/cells.ts';
import type { RideEntry } from '../sheet/entry.ts';
import type { TimetableDraft } from './draft.ts';
import { NameIndex, recognise } from './name-index.ts';
import type { RouteRecord, VisitRecord } from './records.ts';

type Call = Pick<RideEntry, 'stopName' | 'time' | 'direction'>;

/** The visit at which a route serves a call, made if it is missing. A child keeps their own. */
export type VisitFinder = (route: RouteRecord, call: Call, ridden: readonly Ride[]) => VisitRecord;

/** Gives a visit the time that a sheet states, and with it its place in the driving order. */
function setTime(route: RouteRecord, visit: VisitRecord, time: string): void {
  visit.plannedTime = time;
  visit.orderStated = true;
  const others = route.visits.filter((other) => other !== visit);
  const next = others.findIndex(({ plannedTime }) => plannedTime !== null && plannedTime > time);
  route.visits = others.toSpliced(next < 0 ? others.length : next, 0, visit);
}

/**
 * A visit's time moves only if nobody still counts on it: none of the file's `placed` rides, and no
 * child whom the file leaves out.
 */
export function visitFinder(
  draft: TimetableDraft,
  placed: ReadonlyMap<RideEntry, RouteRecord>,
  ridesLeftOut: readonly Ride[],
): VisitFinder {
  const callKey = (route: RouteRecord, stopName: string, time: string | null): string =>
    [route.id, time, keyOf(stopName)].join();
  const statedCalls = new Set(
    placed.entries().map(([ride, route]) => callKey(route, ride.stopName, ride.time)),
  );
  const othersVisits = new Set(ridesLeftOut.map(({ visitId }) => visitId));

  const anywhere = new NameIndex<VisitRecord>();
  const indexes = new Map<RouteRecord, NameIndex<VisitRecord>>();
  function index(route: RouteRecord, visit: VisitRecord): void {
    const own = indexes.get(route) ?? new NameIndex<VisitRecord>();
    own.add(visit, visit.stopName);
    indexes.set(route, own);
    anywhere.add(visit, visit.stopName);
  }
  for (const route of draft.timetable.routes) for (const visit of route.visits) index(route, visit);

  function add(route: RouteRecord, name: string): VisitRecord {
    const [elsewhere] = anywhere.find(name);
    const visit = {
      id: draft.newId(),
      stopId: elsewhere?.stopId,
      stopName: elsewhere?.stopName ?? name,
      plannedTime: null,
      orderStated: false,
      importedAs: [name],
      importedTime: null,
    };
    route.visits.push(visit);
    index(route, visit);
    return visit;
  }

  function timedVisit(
    route: RouteRecord,
    visits: readonly VisitRecord[],
    name: string,
    time: string,
  ): VisitRecord {
    const isFree = ({ id, plannedTime, importedTime }: VisitRecord): boolean =>
      plannedTime === null ||
      (!othersVisits.has(id) &&
        ![plannedTime, importedTime].some((it) => it && statedCalls.has(callKey(route, name, it))));
    let visit =
      visits.find((it) => it.plannedTime === time) ?? visits.find((it) => it.importedTime === time);
    if (!visit) {
      visit = visits.find(isFree) ?? add(route, name);
      setTime(route, visit, time);
    }
    visit.importedTime = time;
    return visit;
  }

  return (route, { stopName, time, direction }, ridden) => {
    const onRoute = (name: string): readonly VisitRecord[] => indexes.get(route)?.find(name) ?? [];
    const visits =
      onRoute(stopName).length > 0
        ? onRoute(stopName)
        : onRoute(anywhere.find(stopName)[0]?.stopName ?? '');
    const visitId = visits.find(({ id }) => ridden.some((ride) => ride.visitId === id))?.id;
    const visit = time
      ? timedVisit(route, visits, stopName, time)
      : (findVisit(visits, { visitId, stopName: visits[0]?.stopName ?? null }, direction) ??
        add(route, stopName));
    recognise(visit, stopName);
    return visit;
  };
}
