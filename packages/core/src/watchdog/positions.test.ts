import { expect, test } from 'vitest';
import { aChild, aRide, aRun, MONDAY, visitsTo } from '../../test/timetable.ts';
import { DEFAULT_ALERT_TIMES } from '../contract/alerts.ts';
import { offsetBy } from '../geo.ts';
import { applyTap } from '../runs/apply-tap.ts';
import { boardOf } from '../runs/board.ts';
import { MINUTE, seoulMoment } from '../seoul-time.ts';
import { causesOfTrip } from './causes.ts';
import { landmarkAt, type Landmark } from './landmark.ts';
import { landmarksOf } from './learn-landmarks.ts';
import { NO_PACE } from './legs.ts';
import { ownAlarmAt } from './own-alarm.ts';
import { watchedVisits } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';

const START = seoulMoment(MONDAY, '15:00').getTime();
const minuteOf = (time: number | null) => time && (time - START) / MINUTE;
const northBy = (metres: number) => offsetBy({ lat: 37.5, lng: 127 }, metres, 0);

/** Along a road due north, the park is at 900 m and the school at 1,800. */
const PLACES = { 공원0: landmarkAt(northBy(900)), 학교1: landmarkAt(northBy(1800)) };

/** A child goes home to one stop, and another is collected at the other. */
function loop(dropOff: keyof typeof PLACES) {
  const run = aRun({
    departureTime: '15:00',
    visits: visitsTo(['공원', '15:03'], ['학교', '15:06']),
  });
  const children = Object.keys(PLACES).map((visitId) => {
    const direction = visitId === dropOff ? 'from_academy' : 'to_academy';
    return aChild({ id: direction, rides: [aRide({ visitId, direction })] });
  });
  const board = boardOf(run, children, [], START);
  const boarding = { type: 'boarding', studentIds: ['from_academy'], tappedAt: START } as const;
  return { ...board, students: applyTap(board.students, boarding, START) };
}

/** The first alert of a van that is so far north at each minute, or gives no fix for null. */
function firstAlert(
  dropOff: keyof typeof PLACES,
  northAt: (minute: number) => number | null,
  places: Record<string, Landmark> = PLACES,
  changes: Partial<WatchedTrip> = {},
) {
  const trip: WatchedTrip = {
    times: DEFAULT_ALERT_TIMES,
    departureTime: '15:00',
    startedAt: START,
    departedAt: null,
    endedAt: null,
    lastTapAt: START,
    taps: [{ studentId: 'from_academy', type: 'boarding', place: 'academy', at: START }],
    aboard: [{ id: 'from_academy', boardedAt: START, seenAt: null, boardedElsewhereAt: null }],
    visits: watchedVisits(loop(dropOff)),
    pace: NO_PACE,
    landmarks: new Map(Object.entries(places)),
    path: [],
    awaitsEmptyCheck: false,
    openAlerts: [],
    ...changes,
  };
  for (let minute = 0; ; minute += 0.5) {
    const [north, now] = [northAt(minute), START + minute * MINUTE];
    if (north !== null) trip.path = [...trip.path, { ...northBy(north), recordedAt: now }];
    const cause = causesOfTrip(trip, now).find(({ dueAt }) => dueAt <= now);
    if (cause) return `${cause.kind} at ${minute}`;
  }
}

const driving = (minute: number) => 300 * minute;
const haltingAt = (metres: number) => (minute: number) => Math.min(driving(minute), metres);

test('a van that drives past a child’s stop is raised by its position alone', () => {
  expect(firstAlert('공원0', driving)).toBe('passed_stop at 4.5');
  expect(firstAlert('공원0', driving, {})).toBe('aboard_too_long at 8');
});

/** The van drives on, but at these minutes its fixes say otherwise. */
const drivingBut = (jumps: Record<number, number>) => (minute: number) =>
  jumps[minute] ?? driving(minute);

test('a stop is not passed by a fix that jumps', () => {
  const jumping = (minute: number) => (minute === 3 ? 900 : haltingAt(500)(minute));
  expect(firstAlert('공원0', jumping)).toBe('aboard_too_long at 8');
});

/** What three trips teach that drove like this for a quarter of an hour, and tapped the park then. */
function taughtBy(northAt: (minute: number) => number, tapMinute: number) {
  const fixes = Array.from({ length: 30 }, (_, index) => ({
    ...northBy(northAt(index / 2)),
    recordedAt: (index / 2) * MINUTE,
  }));
  const course = { fixes, taps: [{ stop: '공원0', at: tapMinute * MINUTE }] };
  return Object.fromEntries(landmarksOf([course, course, course]));
}

test('the usual road shows a pass even if every fix at the stop jumps, and none if the van stays', () => {
  const places = taughtBy(driving, 3.5);
  const jumps = { 2.5: -3000, 3: 6000, 3.5: -3000 };
  expect(firstAlert('공원0', drivingBut(jumps), places)).toBe('passed_stop at 5');
  const stays = (minute: number) => ({ 4: 1900, 4.5: 300 })[minute] ?? haltingAt(900)(minute);
  expect(firstAlert('공원0', stays, places)).toBe('aboard_too_long at 8');
});

test('a stop is not passed on the other side of the road', () => {
  const outAndBack = (minute: number) => 1500 - Math.abs(driving(minute) - 1500);
  const changes = plannedFor([0, 7], '공원0');
  expect(firstAlert('공원0', outAndBack, taughtBy(outAndBack, 7.5), changes)).toBe(
    'passed_stop at 9',
  );
});

test('a van that circles the block to reach a stop has not passed it', () => {
  const circling = drivingBut({ 4: 1220, 4.5: 1100, 5: 900 });
  const reaching = (minute: number) => circling(Math.min(minute, 5));
  expect(firstAlert('공원0', reaching)).toBe('aboard_too_long at 8');
});

test('a place that only a trip or two have shown allows a wait, and raises nothing', () => {
  const unsure = { 공원0: { ...PLACES.공원0, isSure: false } };
  expect(firstAlert('공원0', driving, unsure)).toBe('aboard_too_long at 8');
  expect(firstAlert('학교1', haltingAt(900), unsure)).toBe('aboard_too_long at 17.5');
});

test('a van may wait at a pick-up for a quarter of an hour, and nowhere else', () => {
  expect(firstAlert('학교1', haltingAt(900))).toBe('aboard_too_long at 17.5');
  expect(firstAlert('학교1', haltingAt(900), {})).toBe('aboard_too_long at 17.5');
  expect(firstAlert('학교1', haltingAt(600))).toBe('aboard_too_long at 11');
});

/** The loop, with each visit planned for these minutes instead. */
function plannedFor(
  minutes: number[],
  dropOff: keyof typeof PLACES = '학교1',
): Partial<WatchedTrip> {
  const visits = watchedVisits(loop(dropOff)).map((visit, index) => {
    const minute = minutes[index];
    return { ...visit, plannedAt: minute === undefined ? null : START + minute * MINUTE };
  });
  return { visits };
}

test('a van may stand near a pick-up, but not once a child aboard is overdue', () => {
  expect(firstAlert('학교1', haltingAt(750), PLACES, plannedFor([0, 3, 10]))).toBe(
    'aboard_too_long at 15',
  );
});

test('a van that halts long before it is due at a stop of unknown place is not there', () => {
  const longLeg = plannedFor([0, 25, 28]);
  expect(firstAlert('학교1', haltingAt(driving(20)), {}, longLeg)).toBe('aboard_too_long at 33');
  expect(firstAlert('학교1', haltingAt(driving(24)), {}, longLeg)).toBe('aboard_too_long at 38.5');
});

test('a van that stands at a later pick-up, with one still to make before it, keeps no child late', () => {
  const [departure, park, ...rest] = watchedVisits(loop('학교1'));
  const earlier = { ...park!, key: 'earlier', gettingOn: ['third'], awaited: ['third'] };
  const visits = [departure!, earlier, park!, ...rest].map((visit, index) => ({ ...visit, index }));
  const places = { ...PLACES, earlier: landmarkAt(northBy(1400)) };
  expect(firstAlert('학교1', haltingAt(900), places, { visits })).toBe('aboard_too_long at 11');
});

test('a known long leg explains no silence about a child whose own time is unknown', () => {
  const noFixes = () => null;
  expect(firstAlert('학교1', noFixes, {}, plannedFor([0, 25]))).toBe('no_tap at 20');
  expect(firstAlert('학교1', noFixes, {}, plannedFor([0, 25, 28]))).toBe('no_tap at 30');
});

const aboard = ['from_academy', 'another'].map((id) => ({
  id,
  boardedAt: START,
  seenAt: null,
  boardedElsewhereAt: null,
}));

test('driving explains no silence about the last child, though a pick-up is still untapped', () => {
  expect(firstAlert('학교1', driving, {}, plannedFor([0]))).toBe('no_tap at 20');
});

test('driving explains a silence of up to 40 minutes, but not on the last leg, and walking never', () => {
  const untimed = { ...plannedFor([0]), aboard };
  expect(firstAlert('학교1', haltingAt(driving(16)), {}, untimed)).toBe('no_tap at 20');
  expect(firstAlert('학교1', haltingAt(driving(25)), {}, untimed)).toBe('no_tap at 27.5');
  expect(firstAlert('학교1', driving, {}, untimed)).toBe('no_tap at 40');
  expect(firstAlert('학교1', (minute) => 90 * minute, {}, untimed)).toBe('no_tap at 20');
  const visits = untimed.visits?.filter(({ key }) => key !== '공원0');
  expect(firstAlert('학교1', driving, {}, { visits, aboard })).toBe('no_tap at 20');
});

test('a child who never boarded at the academy does not make the last leg an earlier one', () => {
  const [departure, park, school] = plannedFor([0]).visits!;
  const visits = [
    { ...departure!, awaited: ['absent'] },
    { ...park!, guessed: true, gettingOff: ['first'], gettingOn: [], awaited: [] },
    { ...school!, guessed: true },
  ];
  const taps = [
    { studentId: 'from_academy', type: 'boarding', place: 'academy', at: START },
    { studentId: 'first', type: 'alighting', place: 'stop', at: START },
  ] as const;
  expect(firstAlert('학교1', driving, {}, { visits, taps, aboard })).toBe('no_tap at 20');
});

test('a pass is remembered for as long as the academy allows it', () => {
  const times = { ...DEFAULT_ALERT_TIMES, passedStop: 8, overdue: 15 };
  expect(firstAlert('공원0', haltingAt(1300), PLACES, { times })).toBe('passed_stop at 10.5');
});

test('a wait outlasts three lost fixes and a tap that is a minute late', () => {
  const lostAfter = (minute: number) => (minute > 12 ? null : haltingAt(900)(minute));
  expect(firstAlert('학교1', lostAfter)).toBe('aboard_too_long at 15');
});

test('a phone that dies during a wait no longer excuses it', () => {
  const dying = (minute: number) => (minute > 7 ? null : haltingAt(900)(minute));
  expect(firstAlert('학교1', dying)).toBe('aboard_too_long at 11');
});

test('a wait excuses no child who should have got off before it', () => {
  const hurrying = (minute: number) => haltingAt(1800)(2 * minute);
  expect(firstAlert('공원0', hurrying, { 학교1: PLACES.학교1 })).toBe('aboard_too_long at 8');
});

test('the phone sets its own alarm from an unsent boarding, and allows for a wait on the way', () => {
  expect(minuteOf(ownAlarmAt(loop('공원0')))).toBe(8);
  expect(minuteOf(ownAlarmAt(loop('공원0'), { seenAt: START + 8 * MINUTE }))).toBe(13);
  expect(minuteOf(ownAlarmAt(loop('학교1')))).toBe(17.7);
  expect(ownAlarmAt({ ...loop('공원0'), students: [] })).toBeNull();
});

test('the phone’s own fixes put its alarm off while the van drives a leg of unknown length', () => {
  const timed = loop('학교1');
  const board = {
    ...timed,
    visits: timed.visits.map((visit) => ({ ...visit, plannedTime: null })),
    students: [...timed.students, { ...timed.students[1]!, id: 'another', direction: null }],
  };
  const path = [21, 21.5, 22].map((minute) => ({
    ...northBy(driving(minute)),
    recordedAt: START + minute * MINUTE,
  }));
  expect(minuteOf(ownAlarmAt(board))).toBe(20);
  expect(minuteOf(ownAlarmAt(board, { path }))).toBeCloseTo(24.5, 1);
});
