import { found } from '@pickup/core/api-error';
import type { Route } from '@pickup/core/contract/roster-entities';
import type { Send } from '@pickup/core/contract/sends';
import type { Day } from '@pickup/core/seoul-time';
import { compiledOnce } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import { selectTogether } from '../../../db/read-together.ts';
import { withChildren } from '../load-children.ts';
import { runFactsIn, runSelects, type RunFacts, type RunRows } from '../run-facts.ts';
import { selectSend, type SendRecord } from './send-record.ts';

interface TapFacts extends Omit<RunFacts, 'routes'> {
  route: Route;
  academyName: string;
  /** The send that this one repeats. */
  first: SendRecord | undefined;
}

const readTapFacts = compiledOnce<
  { localId: string; routeIds: string[]; studentIds: string[]; day: Day },
  RunRows & { sends: SendRecord[]; academies: { name: string }[] }
>((db, { localId, routeIds, studentIds, day }) =>
  selectTogether(
    {
      ...runSelects(db, routeIds, day),
      sends: selectSend(localId),
      academies: db.selectFrom('academy').select('name'),
    },
    withChildren(studentIds, day),
  ),
);

/** All that a tap is judged by, in one statement. */
export async function loadTapFacts(db: Db, send: Send, day: Day): Promise<TapFacts> {
  const { localId, routeId, studentIds } = send;
  const [answer] = await readTapFacts(db, { localId, routeIds: [routeId], studentIds, day });
  const rows = found(answer);
  const { calendar, children, routes, trips } = runFactsIn(rows, day);
  return {
    calendar,
    children,
    trips,
    route: found(routes[0]),
    academyName: found(rows.academies[0]).name,
    first: rows.sends[0],
  };
}
