// An invented crew. It decides by children's names, so that the same afternoon can be driven again.
import type { Board, Rider } from '@pickup/core/contract/board';
import type { Deed } from '@pickup/core/contract/crew-log';
import { NEVER_BOARDED } from '@pickup/core/contract/sends';
import { runsOn } from '@pickup/core/runs/foresee/trip-facts';
import { routeLine } from '@pickup/core/runs/route-line';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import type { NoticeType } from '@pickup/core/runs/taps';
import { cardsOf } from '../../src/features/board/model/cards';
import { mayDepart, nextStep, visitDue } from '../../src/features/board/model/steps';
import type { Dice } from './dice';

export const GUEST = '한시우';

/** Every id in it is taken from the board that the crew is looking at. */
export interface Move {
  loop: number;
  deedOn: (board: Board, bothLoops: readonly Board[]) => Deed;
}

const named = ({ students }: Board, name: string) => students.find((it) => it.name === name)!;
const namesOf = (riders: Rider[]) => riders.map(({ name }) => name).sort();
const onTrip = ({ route, trip }: Board) => ({ routeId: route.id, tripId: trip!.id });

export const tap =
  (type: NoticeType, ...names: string[]) =>
  (board: Board): Deed => ({
    kind: 'tap',
    routeId: board.route.id,
    type,
    children: names.map((name) => ({ name, studentId: named(board, name).id })),
  });

export const depart = ({ route }: Board): Deed => ({ kind: 'departure', routeId: route.id });

export const correct =
  (name: string) =>
  (board: Board): Deed => {
    const { id: studentId, statusEvent } = named(board, name);
    const { type, id } = statusEvent!;
    return {
      kind: 'correction',
      routeId: board.route.id,
      studentId,
      type,
      eventId: id || undefined,
    };
  };

export const carry =
  (name: string) =>
  ({ route, visits }: Board): Deed => ({
    kind: 'carrying',
    routeId: route.id,
    child: { name, direction: 'to_academy', visitId: visits.at(-1)!.id },
  });

const markAbsent =
  (name: string) =>
  (board: Board): Deed => ({
    kind: 'exception',
    routeId: board.route.id,
    exception: {
      kind: 'absence',
      studentId: named(board, name).id,
      routeId: board.route.id,
      fromDay: board.day,
      toDay: board.day,
      note: '',
    },
  });

const undoAbsence =
  (name: string) =>
  (board: Board): Deed => ({
    kind: 'exception_undone',
    routeId: board.route.id,
    exceptionId: named(board, name).exceptions.find(({ kind }) => kind === 'absence')!.id,
  });

export const close =
  (reason: string): Move['deedOn'] =>
  (board, bothLoops) => ({
    ...onTrip(board),
    kind: 'closure',
    children: runsOn(board.trip!, bothLoops)
      .flatMap(({ students }) => students.filter(isAboard))
      .map(({ id }) => ({ studentId: id, reason })),
  });

export const changeVan =
  (vehicleId: string) =>
  (board: Board): Deed => ({ ...onTrip(board), kind: 'van_change', vehicleId });

export const checkEmptyVan = ({ route, van }: Board): Deed => ({
  kind: 'empty_van_check',
  routeId: route.id,
  tripId: van.uncheckedTrip!.id,
});

/** Something other than the next step, now and then. */
function aside(board: Board, dice: Dice, spareId: string): Move['deedOn'] | undefined {
  const { students, trip } = board;
  const awaited = namesOf(students.filter(isAwaited));
  const absent = namesOf(students.filter(({ attendance }) => attendance === 'absent'));
  const tapped = namesOf(
    students.filter(({ statusEvent }) => statusEvent && statusEvent.type !== 'did_not_ride'),
  );
  const isCarrying = students.some(isAboard);

  if (tapped.length > 0 && dice.chance(0.1)) return correct(dice.pick(tapped));
  if (trip?.state === 'ended') return undefined;
  if (awaited.length > 0 && dice.chance(0.06)) return markAbsent(dice.pick(awaited));
  if (absent.length > 0 && dice.chance(0.15)) return undoAbsence(dice.pick(absent));
  if (!namesOf(students).includes(GUEST) && dice.chance(0.06)) return carry(GUEST);
  if (!isCarrying) return undefined;
  if (!trip!.beltsConfirmedAt && dice.chance(0.6)) {
    return (seen) => ({ ...onTrip(seen), kind: 'belts_check' });
  }
  if (dice.chance(0.06)) return (seen) => ({ ...onTrip(seen), kind: 'sighting' });
  if (board.vehicleId !== spareId && dice.chance(0.04)) return changeVan(spareId);
  return dice.chance(0.03) ? close(dice.pick(['집에 도착', NEVER_BOARDED.ko])) : undefined;
}

/** What the foot of the board offers; nothing once the run is over. */
function onward(board: Board, dice: Dice): Move['deedOn'] | undefined {
  if (board.van.uncheckedTrip) return checkEmptyVan;
  const cards = cardsOf({ board, confirmed: board, entries: [] }, 0);
  const next = visitDue(board, routeLine(board, cards));
  if (mayDepart(board, next) && dice.chance(0.5)) return depart;
  const step = nextStep(next);
  if (!step) return board.trip?.state === 'active' ? close('집에 도착') : undefined;
  const names = namesOf(step.cards);
  if (step.type === 'boarding' && dice.chance(0.15)) return tap('no_show', dice.pick(names));
  return dice.chance(0.25) ? tap(step.type, dice.pick(names)) : tap(step.type, ...names);
}

export function nextMove(boards: readonly Board[], dice: Dice, spareId: string): Move | undefined {
  const [first, second] = boards as [Board, Board];
  // The next class may board while the last is still getting off.
  const isUnloading = first.students.some(({ statusEvent }) => statusEvent?.type === 'arrival');
  const nextClass = second.students.filter(
    (it) => it.direction === 'from_academy' && isAwaited(it) && !it.aboardElsewhere,
  );
  if (isUnloading && !second.trip && nextClass.length > 0 && dice.chance(0.3)) {
    return { loop: 1, deedOn: tap('boarding', ...namesOf(nextClass)) };
  }

  if (second.van.uncheckedTrip && dice.chance(0.3)) return { loop: 1, deedOn: checkEmptyVan };

  for (const [loop, board] of boards.entries()) {
    const deedOn = onward(board, dice);
    if (deedOn) return { loop, deedOn: aside(board, dice, spareId) ?? deedOn };
  }
  return undefined;
}
