import { expect, test } from 'vitest';
import { aChild, aRide, aRun, MONDAY, visitsTo } from '../../test/timetable.ts';
import { DEFAULT_ALERT_TIMES } from '../contract/alerts.ts';
import { offsetBy } from '../geo.ts';
import { applyTap } from '../runs/apply-tap.ts';
import { boardOf } from '../runs/board.ts';
import { MINUTE, seoulMoment } from '../seoul-time.ts';
import { causesOfTrip } from './causes.ts';
import { landmarkAt, type Landmark } from './landmarks.ts';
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
    pastTaps: [],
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

test('a stop is not passed on the other side of the road, nor by a fix that jumps', () => {
  const onTheWayBack = { 공원0: { ...PLACES.공원0, heading: -Math.PI / 2 } };
  expect(firstAlert('공원0', driving, onTheWayBack)).toBe('aboard_too_long at 8');
  const jumping = (minute: number) => (minute === 3 ? 900 : haltingAt(500)(minute));
  expect(firstAlert('공원0', jumping)).toBe('aboard_too_long at 8');
});

/** The van drives on, but at these minutes its fixes say otherwise. */
const drivingBut = (jumps: Record<number, number>) => (minute: number) =>
  jumps[minute] ?? driving(minute);

test('a jump on the way to a stop does not put the van on the other side of the road', () => {
  const northbound = { 공원0: { ...PLACES.공원0, heading: Math.PI / 2 } };
  const firstSeenAhead = (minute: number) =>
    minute < 3 ? null : drivingBut({ 3: 1400, 3.5: 1040 })(minute);
  expect(firstAlert('공원0', firstSeenAhead, northbound)).toBe('passed_stop at 5');
});

test('a van that circles the block to reach a stop has not passed it', () => {
  const circling = drivingBut({ 4: 1220, 4.5: 1100, 5: 900 });
  const reaching = (minute: number) => circling(Math.min(minute, 5));
  expect(firstAlert('공원0', reaching)).toBe('aboard_too_long at 8');
});

test('a place that only a trip or two have shown allows a wait, and raises nothing', () => {
  const unsure = { 공원0: { ...PLACES.공원0, isSure: false } };
  expect(firstAlert('공원0', driving, unsure)).toBe('aboard_too_long at 8');
  expect(firstAlert('학교1', haltingAt(900), unsure)).toBe('standing_still at 19.5');
});

test('a van may wait at a pick-up for a quarter of an hour, and nowhere else', () => {
  expect(firstAlert('학교1', haltingAt(900))).toBe('standing_still at 19.5');
  expect(firstAlert('학교1', haltingAt(900), {})).toBe('standing_still at 19.5');
  expect(firstAlert('학교1', haltingAt(600))).toBe('aboard_too_long at 11');
});

/** The loop that collects at the park, with each visit planned for these minutes instead. */
function plannedFor(minutes: number[]): Partial<WatchedTrip> {
  const visits = watchedVisits(loop('학교1')).map((visit, index) => {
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
  expect(firstAlert('학교1', haltingAt(driving(21)), {}, longLeg)).toBe('aboard_too_long at 33');
  expect(firstAlert('학교1', haltingAt(driving(24)), {}, longLeg)).toBe('standing_still at 40.5');
});

test('a van that stands at a later pick-up, with one still to make before it, keeps no child late', () => {
  const [departure, park, ...rest] = watchedVisits(loop('학교1'));
  const earlier = { ...park!, key: 'earlier', gettingOn: ['third'], awaited: ['third'] };
  const visits = [departure!, earlier, park!, ...rest].map((visit, index) => ({ ...visit, index }));
  const places = { ...PLACES, earlier: landmarkAt(northBy(1400)) };
  expect(firstAlert('학교1', haltingAt(900), places, { visits })).toBe('aboard_too_long at 11');
});

test('a known long leg explains no silence about a child whose own time is unknown', () => {
  expect(firstAlert('학교1', driving, {}, plannedFor([0, 25]))).toBe('no_tap at 20');
  expect(firstAlert('학교1', driving, {}, plannedFor([0, 25, 28]))).toBe('no_tap at 30');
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
  expect(minuteOf(ownAlarmAt(loop('학교1')))).toBe(19.2);
  expect(ownAlarmAt({ ...loop('공원0'), students: [] })).toBeNull();
});
