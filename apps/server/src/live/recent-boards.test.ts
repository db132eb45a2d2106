import { EventEmitter } from 'node:events';
import type { Board } from '@pickup/core/contract/board';
import { MINUTE } from '@pickup/core/seoul-time';
import { expect, onTestFinished, test } from 'vitest';
import { changesOn, type Change } from './changes.ts';
import { recentBoardsOn } from './recent-boards.ts';

/** Its `delayMinutes` says which reading it came from. */
const boardOf = (reading: number, state = 'active', id = 'route') =>
  ({
    route: { id },
    day: '2027-03-08',
    delayMinutes: reading,
    trip: { id: 'trip', state, pointCount: 1 },
    van: { activeTrips: [] },
    students: [],
  }) as unknown as Board;

function setUp(state = 'active') {
  let time = Date.parse('2027-03-08T06:00Z');
  let readings = 0;
  const bus = new EventEmitter();
  const changes = changesOn({
    on: (topic, listener) => void bus.on(topic, listener),
    send: () => undefined,
    close: () => Promise.resolve(),
  });
  onTestFinished(changes.close);
  const { read, keepFrom } = recentBoardsOn(
    changes,
    () => new Date(time),
    (academyId, ids) =>
      Promise.resolve(academyId === 'ours' ? ids.map((id) => boardOf(++readings, state, id)) : []),
  );
  return {
    read,
    keepFrom,
    reading: async () => (await read('ours', ['route']))[0]!.delayMinutes,
    hear: (change: Partial<Change>) => changes.announce({ academyId: 'ours', ...change }),
    reconnect: () => bus.emit('reconnect'),
    wait: (millis: number) => (time += millis),
  };
}

test.each<[string, Partial<Change>, number]>([
  ['a tap', { routeId: 'route', kind: 'run' }, 2],
  ['a tap on a run that shares the van', { routeId: 'route', kind: 'run', indirect: true }, 2],
  ['an administrator’s edit', {}, 2],
  ['a delivery', { routeId: 'route', kind: 'delivery' }, 1],
  ['a tap elsewhere', { routeId: 'another', kind: 'run' }, 1],
  ['another academy’s edit', { academyId: 'theirs' }, 1],
])('after %s, even one heard during the first reading', async (_, change, expected) => {
  const { reading, hear } = setUp();
  const first = reading();
  hear(change);
  expect([await first, await reading()]).toEqual([1, expected]);
});

test('no board outlasts a time when changes went unheard, though nobody here follows it', async () => {
  const { reading, reconnect } = setUp();
  await reading();
  reconnect();
  expect(await reading()).toBe(2);
});

test('a longer path shows without a reading, on every run of its trip', async () => {
  const { read, hear } = setUp();
  await read('ours', ['route', 'joined']);
  const path = { tripId: 'trip', pointCount: 2, lastPointAt: '2027-03-08T06:00:00.000Z' };
  hear({ routeId: 'route', positionOnly: true, path });
  const trip = { pointCount: 2, lastPointAt: path.lastPointAt };
  expect(await read('ours', ['route', 'joined'])).toMatchObject([
    { delayMinutes: 1, trip },
    { delayMinutes: 2, trip },
  ]);
});

test('a board is kept for a minute, while its van is out, and for its own academy alone', async () => {
  const { read, reading, wait } = setUp();
  await reading();
  wait(MINUTE);
  expect(await reading()).toBe(2);
  expect(await read('theirs', ['route'])).toEqual([]);

  const parked = setUp('ended');
  expect([await parked.reading(), await parked.reading()]).toEqual([1, 2]);
});

test.each([
  ['its own changes', 'batch', 7],
  ['another’s', 'another', 1],
])('a batch’s board is kept or read again after %s', async (_, batchId, expected) => {
  const { keepFrom, reading, hear } = setUp();
  await keepFrom({ academyId: 'ours', batchId: 'batch' }, () => {
    hear({ routeId: 'route', kind: 'run', batchId });
    return Promise.resolve({ boards: [boardOf(7)] });
  });
  hear({ routeId: 'route', kind: 'run', batchId: 'batch' });
  expect(await reading()).toBe(expected);
});
