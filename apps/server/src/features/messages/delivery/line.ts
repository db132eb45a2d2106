import type { MessageFacts } from '@pickup/core/messages/compose';
import { SECOND } from '@pickup/core/seoul-time';
import { sql, type Expression, type RawBuilder } from 'kysely';

// The messages about one child to one number form a line, and leave in the order of their `seq`.

/** How long after a call the next in line waits for its report. */
export const HEAD_START = 10 * SECOND;
/** A message that is about to be tried again keeps its place, so that the next cannot race it. */
const ABOUT_TO = SECOND;

const after = (moment: Expression<Date>, millis: number): RawBuilder<Date> =>
  sql`${moment}::timestamptz + interval ${sql.lit(`${millis} ms`)}`;

/** Whether the row `earlier` stands before the row `message` in its line. */
export const isAhead = sql<boolean>`(earlier.unfinished and earlier.seq < message.seq
  and earlier.student_id = message.student_id and earlier.recipient = message.recipient)`;

/** Whether the row `message` must wait for one ahead of it. `offset 0` keeps it one index probe. */
export const mustWait = (now: Expression<Date>): RawBuilder<boolean> => sql`exists (
  select from message earlier
  where ${isAhead} and (earlier.holds_line
    or earlier.called_at between ${after(now, -HEAD_START)} and ${after(now, HEAD_START)}
    or not earlier.accepted and earlier.due_at <= ${after(now, ABOUT_TO)})
  offset 0)`;

/** The messages behind the row `message` that have left, and were not taken back. */
export const overtakers = sql<MessageFacts[]>`array(
  select json_build_object('type', type, 'occurredAt', occurred_at, 'variables', variables)
  from message later
  where later.student_id = message.student_id and later.recipient = message.recipient
    and later.seq > message.seq and later.left_at is not null and not later.withdrawn)`;
