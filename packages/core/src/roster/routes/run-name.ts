import { Name } from '../../contract/fields.ts';
import type { Direction } from '../../contract/roster-entities.ts';
import { DIRECTION_WORDS } from '../sheet/van-words.ts';
import { CLASS_LINKS, plannedTimes, type RouteRecord, type TimetableRecord } from './records.ts';

export const shortened = (name: string): string =>
  name.slice(0, Name.maxLength ?? undefined).toWellFormed();

type Nameable = Pick<
  RouteRecord,
  'vehicleId' | 'bringsClassId' | 'takesHomeClassId' | 'direction' | 'visits'
>;

/** What to call a run that its sheet does not name: 1호차 1부 하원·2부 등원, or 1호차 16:10 하원. */
export function runName(route: Nameable, { vehicles, classes }: TimetableRecord): string {
  const van = vehicles.find(({ id }) => id === route.vehicleId)?.name;
  const served = (['from_academy', 'to_academy'] as const).flatMap((direction) => {
    const lesson = classes.find(({ id }) => id === route[CLASS_LINKS[direction]]);
    return lesson ? `${lesson.name} ${DIRECTION_WORDS[direction]}` : [];
  });
  const byTime = [plannedTimes(route)[0], route.direction && DIRECTION_WORDS[route.direction]];
  const words = served.length > 0 ? [served.join('·')] : byTime;
  return shortened([van, ...words].filter(Boolean).join(' '));
}

/** Of a loop's name, the half that concerns one ride. Any other name stays whole. */
export function halfOfName(name: string, direction: Direction | null): string {
  if (!direction) return name;
  return name.replace(/(\S+ 하원)·(\S+ 등원)$/, direction === 'from_academy' ? '$1' : '$2');
}
