import { sql, type RawBuilder } from 'kysely';

/**
 * Joins the row `claim` to its message as `held`, locked, unless its turn has moved on or another
 * transaction has it. Update that by `message.ctid = held.place`: no plan can make this join slow,
 * whereas one by id that was planned for an empty queue takes the square of the batch's size.
 */
export const heldRow: RawBuilder<unknown> = sql`lateral (
  select ctid as place, * from message
  where id = claim.id and turn = claim.turn
  for no key update skip locked) held`;
