import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AlertKind } from '../contract/alert-kind.ts';
import { MINUTE } from '../seoul-time.ts';
import { regroup, type AlertToTell, type OpenIncident } from './ladder-incidents.ts';
import { LADDERS } from './ladder.ts';

const alert = (fields: Partial<AlertToTell> = {}): AlertToTell => ({
  id: 'first',
  kind: 'no_tap',
  vanId: 'van',
  studentIds: ['minjun'],
  raisedAt: 0,
  phoneHeardAt: null,
  ...fields,
});
const later = (fields: Partial<AlertToTell> = {}) =>
  alert({ id: 'second', raisedAt: 5 * MINUTE, ...fields });

const incident = (fields: Partial<OpenIncident> = {}): OpenIncident => ({
  id: 'incident',
  scope: 'van',
  ladder: 'child',
  openedAt: 0,
  climbed: 3,
  climbedAt: 3 * MINUTE,
  firstAcknowledgedAt: null,
  acknowledgedAt: null,
  alertIds: ['first'],
  lastClearedAt: null,
  toldOf: ['minjun'],
  ...fields,
});

const actions = (open: OpenIncident, alerts: AlertToTell[], minute = 5) =>
  regroup([open], alerts, minute * MINUTE).map(({ action }) => action);

test('every alert is in one incident, each van has at most one, and late runs share one', async () => {
  const anyAlert = fc.record({
    kind: fc.constantFrom(...AlertKind.options),
    vanId: fc.constantFrom('a', 'b', 'c'),
  });
  await fc.assert(
    fc.property(fc.array(anyAlert), (drawn) => {
      const alerts = drawn.map((fields, index) => alert({ ...fields, id: String(index) }));
      const opened = regroup([], alerts, 0).filter((it) => it.action === 'open');
      const scopeHolding = ({ id }: AlertToTell) =>
        opened.filter(({ alertIds }) => alertIds.includes(id)).map(({ scope }) => scope);
      expect(alerts.map(scopeHolding)).toEqual(
        alerts.map(({ kind, vanId }) => [kind === 'run_not_started' ? 'late_runs' : vanId]),
      );
      expect(new Set(opened.map(({ scope }) => scope)).size).toBe(opened.length);

      const standing = opened.map((it) => incident({ ...it, climbed: 0, toldOf: [] }));
      expect(regroup(standing, alerts, 0)).toEqual([]);
    }),
  );
});

test('an incident passes from one rule to the next, but not across a sighting', () => {
  expect(actions(incident({ lastClearedAt: 5 * MINUTE }), [later()])).toEqual(['follow']);
  expect(actions(incident({ lastClearedAt: 4 * MINUTE }), [later()])).toEqual(['close', 'open']);
  expect(actions(incident({ lastClearedAt: 4 * MINUTE }), [])).toEqual(['close']);
});

test('a finished ladder starts again for another child, and not for another rule', () => {
  const finished = incident({ climbed: LADDERS.child.length });
  const anotherChild = later({ studentIds: ['seoyeon'] });
  expect(actions(finished, [alert(), later({ kind: 'standing_still' })])).toEqual(['follow']);
  expect(actions(finished, [alert(), anotherChild])).toEqual(['close', 'open']);
  expect(actions(incident(), [alert(), anotherChild])).toEqual(['follow']);
});

test('a child gets a ladder of their own, whoever is seeing to a missing check', () => {
  const check = alert({ kind: 'empty_check_missing', studentIds: [] });
  const paused = incident({ ladder: 'empty_check', climbed: 1, acknowledgedAt: 4 * MINUTE });
  expect(regroup([paused], [check, later()], 5 * MINUTE)).toMatchObject([
    { action: 'close' },
    { action: 'open', ladder: 'child' },
  ]);
});

test('another late run makes another message only after half an hour', () => {
  const told = incident({ scope: 'late_runs', ladder: 'late_runs', toldOf: ['first'] });
  const runs = [alert({ kind: 'run_not_started' }), later({ kind: 'run_not_started' })];
  expect(actions(told, runs, 32)).toEqual(['follow']);
  expect(actions(told, runs, 33)).toEqual(['close', 'open']);
});
