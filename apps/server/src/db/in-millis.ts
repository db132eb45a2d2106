import { sql, type Expression, type RawBuilder } from 'kysely';

/** An instant as a number, for one that is only reckoned with: parsing its text is the dear part. */
export const inMillis = (instant: Expression<unknown>): RawBuilder<number> =>
  sql`floor(extract(epoch from ${instant}) * 1000)::bigint`;
