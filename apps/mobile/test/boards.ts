import type { Rider } from '@pickup/core/contract/board';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { boardOf } from '@pickup/core/runs/board';
import { riderOf } from '@pickup/core/runs/rider';
import type { NoticeType } from '@pickup/core/runs/taps';
import { aChild, aRide, aRun, visitsTo } from '../../../packages/core/test/timetable';
import type { LogEntry } from '../src/log/entry';

export const NOW = Date.parse('2027-03-08T06:00:00Z');

const run = aRun({ visits: visitsTo(['학교'], ['공원'], ['아파트']) });

/** Their id is their name. */
export function aRider(
  name: string,
  direction: Direction | null = null,
  stopName = '학교',
  fields: Partial<Rider> = {},
): Rider {
  const child = aChild({ id: name, name, rides: fields.rides ?? [aRide({ direction, stopName })] });
  return { ...riderOf(child, run, NOW), ...fields };
}

/** A Monday run by 학교, 공원 and 아파트. */
export const aBoard = (...students: Rider[]) => ({ ...boardOf(run, [], [], NOW), students });

export const aTap = (
  type: NoticeType,
  id: string,
  phase: LogEntry['phase'] = 'sending',
): LogEntry => ({
  localId: `${type} ${id}`,
  deed: { kind: 'tap', routeId: run.route.id, type, children: [{ studentId: id, name: id }] },
  labels: { [id]: id },
  madeAt: NOW,
  phase,
});
