import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { StaffContext } from '../../http/api.ts';
import type { Services } from '../../services.ts';

/** One thing that a member of staff does on a run, in one transaction. */
export interface Act {
  db: Db;
  services: Services;
  caller: Staff;
  /** When it was done, which for an entry of a phone's log may be long ago. */
  now: Date;
  /** The batch of a phone's log in which it came. */
  batchId?: string;
  /** It is one of a batch that has already locked every run, van and child. */
  holdsLocks?: boolean;
}

export function perform<Result>(
  services: Services,
  { caller, now, inAcademy }: StaffContext & { now: Date },
  work: (act: Act) => Promise<Result>,
): Promise<Result> {
  return inAcademy((db) => work({ db, services, caller, now }));
}
