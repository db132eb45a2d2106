import type { Day } from '@pickup/core/seoul-time';
import type { Db } from '../../db/database.ts';

export const isClosed = (db: Db, day: Day): Promise<boolean> =>
  db.selectFrom('closureDay').select('day').where('day', '=', day).executeTakeFirst().then(Boolean);
