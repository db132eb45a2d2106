import type { CrewBoard } from '@pickup/core/contract/board';
import { DAY } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { aRide } from '../../../../packages/core/test/timetable';
import { aBoard, aRider, NOW } from '../../test/boards';
import { boardsOn, NO_COPIES, runsOn, withBoards } from './copies';

const today: CrewBoard = { ...aBoard(aRider('a')), duty: 'chaperone' };

/** Fetched while the child was on one of today's runs. */
const vacation: CrewBoard = {
  ...today,
  day: '2027-03-09',
  route: { ...today.route, id: 'vacation' },
  students: [
    aRider('a', null, '학교', { aboardElsewhere: true, rides: [aRide({ routeId: 'vacation' })] }),
  ],
  van: { ...today.van, headCount: 1 },
};

const copies = {
  ...withBoards(NO_COPIES, [today], NOW),
  tomorrow: { savedAt: NOW, answer: { day: vacation.day, closed: false, boards: [vacation] } },
};

test('tomorrow opens on its own timetable, with an empty van', () => {
  expect(runsOn(copies, NOW + DAY)?.runs).toMatchObject([
    { route: { id: 'vacation' }, waiting: 1, van: { headCount: 0 } },
  ]);
  expect(boardsOn(copies, NOW + DAY).at(-1)?.students).toMatchObject([{ aboardElsewhere: false }]);
});

test('nothing opens after three days', () => {
  expect(boardsOn(copies, NOW + 3 * DAY + 1)).toEqual([]);
  expect(runsOn(copies, NOW + 3 * DAY + 1)).toBeUndefined();
});
