import type { Board, Carrying, Rider } from '../../contract/board.ts';
import type { DeedOf } from '../../contract/crew-log.ts';
import type { DayException } from '../../contract/roster-entities.ts';
import { closingEventOf } from '../../contract/sends.ts';
import { initialsOf } from '../../search.ts';
import { millisOf, seoulDay } from '../../seoul-time.ts';
import { expectationOf } from '../../timetable/plan.ts';
import { findVisit } from '../../timetable/visits.ts';
import { applyTap } from '../apply-tap.ts';
import { placeOf } from '../place.ts';
import { riderOf } from '../rider.ts';
import { isAboard } from '../standing.ts';
import { MAX_TAP_AGE, STALE_AFTER, STATUS_AFTER } from '../taps.ts';
import type { Done } from './done.ts';
import { untapped } from './new-day.ts';

function exceptionOf(
  { localId, madeAt }: Done,
  fields: Pick<DayException, 'kind' | 'studentId' | 'routeId'> & Partial<DayException>,
  day = seoulDay(madeAt),
): DayException {
  return {
    id: localId,
    fromDay: day,
    toDay: day,
    stopName: null,
    visitId: null,
    direction: null,
    insteadOfRouteId: null,
    carried: false,
    note: '',
    source: 'staff',
    createdByName: '',
    createdAt: new Date(madeAt).toISOString(),
    ...fields,
  };
}

/** A child of whom the phone knows only what the crew has said. */
function guest(board: Board, done: Done, id: string, child: Carrying): Rider {
  const { name, direction = null, visitId = null } = child;
  const ride = exceptionOf(
    done,
    {
      kind: 'other_ride',
      studentId: id,
      routeId: board.route.id,
      direction,
      visitId,
      stopName: findVisit(board.visits, { visitId, stopName: null }, direction)?.stopName ?? '',
      carried: true,
    },
    board.day,
  );
  const student = {
    id,
    academyId: board.route.academyId,
    name,
    nameInitials: initialsOf(name),
    grade: '',
    note: '',
    handoverTo: null,
    deleted: false,
    guardians: [],
    rides: [],
  };
  return riderOf({ ...student, exceptions: [ride], events: [], onTrips: [] }, board, done.madeAt);
}

function afterTap(board: Board, done: Done, { type, children }: DeedOf<'tap'>): Rider[] {
  const { localId, madeAt } = done;
  const riderWith = (id: string): Rider | undefined => board.students.find((it) => it.id === id);
  const takenOffTheRun = children
    .filter(({ studentId }) => type === 'boarding' && !riderWith(studentId))
    .map((child) => guest(board, done, child.studentId, child));
  // The phone's clock may be minutes out, which must not keep a child aboard.
  const leeway = type === 'boarding' ? STALE_AFTER : MAX_TAP_AGE;
  const studentIds = children
    .map(({ studentId }) => studentId)
    .filter((id) => millisOf(riderWith(id)?.statusEvent?.occurredAt ?? 0) <= madeAt + leeway);
  const tap = { type, localId, studentIds, tappedAt: madeAt };
  return applyTap([...board.students, ...takenOffTheRun], tap, madeAt);
}

function withExceptions(rider: Rider, exceptions: DayException[], board: Board): Rider {
  const expectation = expectationOf({ rides: rider.rides, exceptions }, board);
  const isNoShow = expectation.attendance === 'expected' && rider.statusEvent?.type === 'no_show';
  const attendance = isNoShow ? 'no_show' : expectation.attendance;
  return { ...rider, ...expectation, attendance, expectedToday: attendance === 'expected' };
}

function afterException(
  rider: Rider,
  board: Board,
  done: Done,
  { exception }: DeedOf<'exception'>,
): Rider {
  const made =
    exception.kind === 'other_ride'
      ? exceptionOf(
          done,
          { ...exception, direction: exception.direction ?? rider.direction },
          exception.day,
        )
      : exceptionOf(done, exception);
  return withExceptions(rider, [...rider.exceptions, made], board);
}

/** A board holds only a child's latest event, so the one before it is inferred, and has no id. */
function afterCorrection(rider: Rider, board: Board, { type }: DeedOf<'correction'>): Rider {
  if (rider.statusEvent?.type !== type) return rider;
  if (STATUS_AFTER[type] === 'alighted') {
    const { boardedAt, occurredAt: leftAt } = rider.statusEvent;
    const occurredAt = boardedAt ?? board.trip?.startedAt ?? leftAt;
    const place = placeOf('boarding', rider);
    return {
      ...rider,
      status: 'aboard',
      statusEvent: { id: '', type: 'boarding', occurredAt, place },
    };
  }
  const exceptions = rider.exceptions.filter(({ kind }) => kind !== type);
  return withExceptions({ ...rider, status: 'waiting', statusEvent: null }, exceptions, board);
}

function afterClosure(rider: Rider, board: Board, { madeAt }: Done, reason: string): Rider {
  if (board.trip?.day !== board.day) return untapped(rider, board);
  const type = closingEventOf(reason);
  const occurredAt = new Date(madeAt).toISOString();
  const boardedAt = type === 'accounted_for' ? rider.statusEvent?.occurredAt : undefined;
  const statusEvent = { id: '', type, occurredAt, place: null, boardedAt };
  return { ...rider, status: STATUS_AFTER[type], statusEvent };
}

export function ridersAfter(board: Board, done: Done): Rider[] {
  const { students } = board;
  const { deed, localId } = done;
  const change = (id: string, how: (rider: Rider) => Rider): Rider[] =>
    students.map((rider) => (rider.id === id ? how(rider) : rider));

  switch (deed.kind) {
    case 'tap':
      return afterTap(board, done, deed);
    case 'correction':
      return change(deed.studentId, (rider) => afterCorrection(rider, board, deed));
    case 'carrying':
      return [...students, guest(board, done, localId, deed.child)];
    case 'exception':
      return change(deed.exception.studentId, (rider) => afterException(rider, board, done, deed));
    case 'exception_undone':
      return students.map((rider) => {
        const left = rider.exceptions.filter(({ id }) => id !== deed.exceptionId);
        return left.length < rider.exceptions.length ? withExceptions(rider, left, board) : rider;
      });
    case 'closure':
      return students.map((rider) => {
        const answer = deed.children.find(({ studentId }) => studentId === rider.id);
        return answer && isAboard(rider) ? afterClosure(rider, board, done, answer.reason) : rider;
      });
    default:
      return students;
  }
}
