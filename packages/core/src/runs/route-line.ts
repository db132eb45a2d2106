import type { Rider } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { isAboard, isAwaited } from './standing.ts';
import { getsOff } from './taps.ts';

/** A visit with its riders. The academy is the first and the last. */
export interface LineVisit<Child extends Rider = Rider> {
  key: string;
  place: 'academy' | 'stop';
  /** Empty at the academy, and for children who have no stop. */
  stopName: string;
  plannedTime: string | null;
  /** Nobody has said that the van comes here at this point of the run. */
  guessed: boolean;
  gettingOff: Child[];
  gettingOn: Child[];
}

export const DEPARTURE = 'departure';
export const RETURN = 'return';

export const statedDepartureOf = ({ route, departureTime }: RunPlan): string | null =>
  route.departureStated ? departureTime : null;

const visitKeyOf = ({ visitId, stopName }: Rider): string => visitId ?? `stop:${stopName}`;

/** An absent child keeps their place, so that no card moves. One of another day gains it by a tap. */
export const hasPlaceToday = ({ attendance, statusEvent }: Rider): boolean =>
  attendance !== 'not_today' || statusEvent !== null;

/** The visits that have riders today, in driving order. Rides with no direction are on no line. */
export function routeLine<Child extends Rider>(
  run: RunPlan,
  riders: readonly Child[],
): LineVisit<Child>[] {
  const visit = (key: string, details: Partial<LineVisit<Child>>): LineVisit<Child> => ({
    key,
    place: 'stop',
    stopName: '',
    plannedTime: null,
    guessed: false,
    gettingOff: [],
    gettingOn: [],
    ...details,
  });
  const first = visit(DEPARTURE, { place: 'academy', plannedTime: statedDepartureOf(run) });
  const last = visit(RETURN, { place: 'academy' });
  const stops = new Map(
    run.visits.map(({ id, stopName, plannedTime, orderStated }) => [
      id,
      visit(id, { stopName, plannedTime, guessed: !orderStated }),
    ]),
  );

  for (const rider of riders.filter((it) => it.direction && hasPlaceToday(it))) {
    const key = visitKeyOf(rider);
    const stop = stops.get(key) ?? visit(key, { stopName: rider.stopName, guessed: true });
    stops.set(key, stop);
    const [from, to] = rider.direction === 'to_academy' ? [stop, last] : [first, stop];
    from.gettingOn.push(rider);
    to.gettingOff.push(rider);
  }

  return [first, ...stops.values(), last].filter(
    ({ gettingOff, gettingOn }) => gettingOff.length + gettingOn.length > 0,
  );
}

const tappedAt = ({ statusEvent }: Rider): number => millisOf(statusEvent?.occurredAt ?? 0);

/** The index of the visit at which a child last got on or off; -1 before the first. */
export function reachedIndex(line: readonly LineVisit[]): number {
  let reached = { index: -1, at: -Infinity };
  for (const [index, { gettingOff, gettingOn, place }] of line.entries()) {
    const tappedHere = [
      ...gettingOff.filter(({ statusEvent }) => statusEvent && getsOff(statusEvent.type)),
      ...gettingOn.filter(isAboard),
    ];
    for (const rider of tappedHere) {
      const at = tappedAt(rider);
      if (rider.statusEvent?.place === place && at >= reached.at) reached = { index, at };
    }
  }
  return reached.index;
}

/** The visits that the van may yet make. Where the order is a guess, none is known to be behind. */
export function visitsAhead<Child extends Rider>(
  line: readonly LineVisit<Child>[],
): LineVisit<Child>[] {
  const reached = reachedIndex(line);
  const here = line[reached];
  if (here?.key === RETURN) return [here];
  return line.filter(
    ({ place, guessed }, index) =>
      index >= reached || (place === 'stop' && (guessed || here?.guessed)),
  );
}

export const hasWork = ({ gettingOff, gettingOn }: LineVisit): boolean =>
  gettingOff.some(isAboard) || gettingOn.some(isAwaited);

/** 출발 after the last boarding at the door says that the van has left without the rest. */
function hasLeftAcademy([first]: readonly LineVisit[], departedAt: Moment | null): boolean {
  if (departedAt === null || first?.key !== DEPARTURE) return false;
  const boarded = first.gettingOn.filter(isAboard);
  return boarded.length > 0 && boarded.every((rider) => tappedAt(rider) <= millisOf(departedAt));
}

/** Where the van goes next. It goes back to a stop that it skipped before it goes home. */
export function nextVisit<Child extends Rider>(
  line: readonly LineVisit<Child>[],
  departedAt: Moment | null = null,
): LineVisit<Child> | undefined {
  const hasLeft = hasLeftAcademy(line, departedAt);
  const ahead = visitsAhead(line).filter(
    (visit) => hasWork(visit) && !(hasLeft && visit.key === DEPARTURE),
  );
  const isHome = line[reachedIndex(line)]?.key === RETURN;
  const skipped = line.find(
    (visit) =>
      visit.place === 'stop' && (isHome ? visit.gettingOff.some(isAboard) : hasWork(visit)),
  );
  return ahead.find(({ key }) => key !== RETURN || isHome) ?? skipped ?? ahead[0];
}

/** Whether a child is still to be collected, at the stop where the van is or at a later one. */
export const hasChildrenToCollect = (run: RunPlan, riders: readonly Rider[]): boolean =>
  visitsAhead(routeLine(run, riders)).some(
    ({ place, gettingOn }) => place === 'stop' && gettingOn.some(isAwaited),
  );
