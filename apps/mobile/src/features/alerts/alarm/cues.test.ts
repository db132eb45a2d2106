import { DAY } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { aTap, NOW } from '../../../../test/boards';
import { isAnsweredHere } from './answered-here';
import { insistsOn } from './cues';

const chaperone = { role: 'chaperone', phone: '01000000001' } as const;
const director = { role: 'admin', phone: '01000000002' } as const;
const raisedAt = new Date(NOW).toISOString();
const alert = {
  id: 'alert',
  kind: 'standing_still' as const,
  duty: 'chaperone' as const,
  students: ['김민준', '이서연'].map((name) => ({ id: name, name })),
  chaperonePhone: chaperone.phone,
  raisedAt,
  escalatedAt: raisedAt,
  incident: null,
};

test('with no server, an alert keeps sounding only for whoever can still answer it', () => {
  expect(insistsOn(alert, chaperone, true)).toBe(true);
  expect(insistsOn({ ...alert, duty: 'driver' }, chaperone, true)).toBe(false);
  expect(insistsOn({ ...alert, kind: 'not_collected' }, chaperone, true)).toBe(false);
  expect(insistsOn(alert, director, true)).toBe(false);
  expect(insistsOn(alert, director, false)).toBe(true);
});

test('unsent taps answer an alert if they came after it, and cover all of its children', () => {
  const taps = alert.students.map(({ id }) => aTap('arrival', id, 'unsent'));
  const yesterdays = taps.map((tap) => ({ ...tap, madeAt: NOW - DAY }));
  expect(isAnsweredHere(alert, taps)).toBe(true);
  expect(isAnsweredHere(alert, taps.slice(1))).toBe(false);
  expect(isAnsweredHere(alert, yesterdays)).toBe(false);
});
