import { Vehicle } from '@pickup/core/contract/academy';
import { DayBoards } from '@pickup/core/contract/board';
import { nextVisit, routeLine } from '@pickup/core/runs/route-line';
import { describe, expect, test } from 'vitest';
import saved from '../../test/fixtures/0.1.0/saved.json';
import second from '../../test/fixtures/0.2.0/saved.json';
import { LogEntry } from '../log/entry';
import { FirstSends } from '../log/first-sends';
import { boardOnDay } from './next-day';
import { SavedBoard, SavedRuns } from './saved-shapes';

describe('what release 0.1.0 saved on a phone', () => {
  test('a board opens in mid-trip, with its statuses, numbers and next stop', () => {
    const board = SavedBoard.parse(saved.board);
    expect(board).toMatchObject(saved.board);
    expect(board).toMatchObject({ duty: 'chaperone', van: { headCount: 1 } });
    expect(board.students.map(({ attendance }) => attendance)).toEqual([
      'expected',
      'no_show',
      'expected',
    ]);
    expect(nextVisit(routeLine(board, board.students))?.stopName).toBe('은행 앞');
    expect(boardOnDay(board, '2027-03-10').students[1]?.expectedToday).toBe(true);
  });

  test('a later release’s board is never taken for one of these', () => {
    const later = { ...saved.board, van: SavedBoard.parse(saved.board).van };
    expect(SavedBoard.safeParse(later).success).toBe(false);
  });

  test('the list of runs opens', () => {
    const runs = SavedRuns.parse(saved.runs);
    expect(runs).toMatchObject(saved.runs);
    expect(runs.runs).toMatchObject([{ departureTime: '15:10', van: { headCount: 1 } }]);
  });

  test('unsent taps are kept whole', () => {
    const [unsent, partlySent] = saved.sends;
    const { localId, routeId, type, students, tappedAt } = unsent!;
    const children = students.map(({ id, name }) => ({ studentId: id, name }));
    expect(FirstSends.parse(saved.sends)).toMatchObject([
      { localId, madeAt: tappedAt, phase: 'unknown', deed: { routeId, type, children } },
      { phase: 'answered', outcome: { skipped: partlySent!.skipped } },
    ]);
  });
});

test('what release 0.2.0 saved on a phone opens whole', () => {
  expect({
    board: SavedBoard.parse(second.board),
    runs: SavedRuns.parse(second.runs),
    tomorrow: DayBoards.parse(second.tomorrow),
    vehicles: Vehicle.array().parse(second.vehicles),
    log: LogEntry.array().parse(second.log),
  }).toMatchObject(second);
});
