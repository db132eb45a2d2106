import { expect, test } from 'vitest';
import { listAlerts } from '../contract/alerts.ts';
import { getDayNews } from '../contract/announcements.ts';
import { getBoard, listRuns } from '../contract/board.ts';
import { getGatewayState, getNoticeLog, listNotices } from '../contract/notices.ts';
import { getToday } from '../contract/today.ts';
import { isOutdated, type Held, type Staleness } from './outdated.ts';

const delivered = { id: 'notice', status: 'sent_kakao' } as const;
const CALM = {
  board: { path: getBoard.path, input: { params: { id: 'here' } } },
  runs: { path: listRuns.path },
  notices: { path: listNotices.path, input: { query: { routeId: 'here' } }, answer: [delivered] },
  alerts: { path: listAlerts.path, answer: [] },
  today: { path: getToday.path },
  failures: {
    path: getNoticeLog.path,
    input: { query: { status: 'failed' } },
    answer: { notices: [] },
  },
  gateway: { path: getGatewayState.path, answer: { trouble: null } },
};

const fetchedAfter = (change: Partial<Staleness>, held: Record<string, Held> = CALM) =>
  Object.keys(held).filter((name) =>
    isOutdated(held[name]!, { scope: 'route', routeId: 'here', ...change }),
  );

test('a device fetches nothing after its own tap, a delivery that it shows, or a position', () => {
  expect(fetchedAfter({ kind: 'run', isOwn: true })).toEqual([]);
  expect(fetchedAfter({ kind: 'delivery', delivered })).toEqual([]);
  expect(fetchedAfter({ scope: 'position' })).toEqual([]);
});

test('another’s tap outdates its own route’s board and notices, and the list of runs', () => {
  expect(fetchedAfter({ kind: 'run' })).toEqual(['board', 'runs', 'notices']);
  expect(fetchedAfter({ kind: 'run', routeId: 'there' })).toEqual(['runs']);
});

test('a change of no stated kind, such as an alert or a failure, outdates them all', () => {
  expect(fetchedAfter({})).toEqual(Object.keys(CALM));
});

test('a tap may end an alert, and a delivery a failure, also in an answer that is on its way', () => {
  const troubled = {
    alerts: { ...CALM.alerts, answer: [{}] },
    notices: { ...CALM.notices, answer: undefined },
    failures: { ...CALM.failures, answer: { notices: [{}] } },
    gateway: { ...CALM.gateway, answer: undefined },
  };
  expect(fetchedAfter({ kind: 'run', isOwn: true }, troubled)).toContain('alerts');
  expect(fetchedAfter({ kind: 'delivery', delivered }, troubled)).toEqual([
    'notices',
    'failures',
    'gateway',
  ]);
});

test('a tap outdates the day’s news only if its own run has some', () => {
  const delayedBy = (delayMinutes: number) => ({
    path: getDayNews.path,
    answer: { runs: [{ routeId: 'here', delayMinutes, cancelled: false }] },
  });
  const news = { usual: delayedBy(0), delayed: delayedBy(10) };
  expect(fetchedAfter({ kind: 'run' }, news)).toEqual(['delayed']);
  expect(fetchedAfter({}, news)).toEqual(['usual', 'delayed']);
});
