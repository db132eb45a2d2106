import { found } from '@pickup/core/api-error';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './database.ts';

export type Selects = Record<string, Expression<object>>;

export type RowsOf<Named extends Selects> = {
  [Name in keyof Named]: Named[Name] extends Expression<infer Row> ? Row[] : never;
};

/** The selects that give these rows. */
export type SelectsOf<Rows> = {
  [Name in keyof Rows]: Rows[Name] extends readonly (infer Row)[] ? Expression<Row> : never;
};

/** Several selects as one statement: they see one moment, and cost this process far less. */
export function selectTogether<Named extends Selects>(
  selects: Named,
  withClause = sql``,
): RawBuilder<RowsOf<Named>> {
  const columns = Object.entries(selects).map(
    ([name, select]) =>
      sql`(select coalesce(json_agg(it), '[]') from (${select}) it) as ${sql.raw(`"${name}"`)}`,
  );
  return sql<RowsOf<Named>>`${withClause} select ${sql.join(columns)}`;
}

export async function readTogether<Named extends Selects>(
  db: Db,
  selects: Named,
  withClause = sql``,
): Promise<RowsOf<Named>> {
  const { rows } = await selectTogether(selects, withClause).execute(db);
  return found(rows[0]);
}
