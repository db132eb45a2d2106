import type { Board } from '@pickup/core/contract/board';
import type { User } from '@pickup/core/contract/user';
import { foresee, foreseeRiders } from '@pickup/core/runs/foresee/foresee';
import { isUnderWay, isWaiting, type LogEntry } from './entry';
import { isUnmatchedName } from './settle';

/**
 * A day's boards by this phone's own knowledge. A tap that is about to be answered moves only its
 * children: what it makes of the trip is left for the server to say.
 */
export function layOver<Kept extends Board>(
  boards: readonly Kept[],
  entries: readonly LogEntry[],
  user: User,
): readonly Kept[] {
  return entries.reduce((sofar, entry) => {
    if (isWaiting(entry)) return foresee(sofar, entry, user);
    if (isUnmatchedName(entry))
      return [entry, ...(entry.stranded ?? [])].reduce(foreseeRiders, sofar);
    return isUnderWay(entry) && entry.deed.kind === 'tap' ? foreseeRiders(sofar, entry) : sofar;
  }, boards);
}
