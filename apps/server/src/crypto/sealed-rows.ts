import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Keyring, Sealed } from './keyring.ts';
import type { SealedTable } from './sealed-tables.ts';

const ROWS_PER_BATCH = 2000;

/** `primaryKey` is JSON, from which PostgreSQL gets back each column exactly. */
type Row = Sealed & { primaryKey: string };

/** Seals the table's positions with the key in use. Returns how many changed. */
export async function resealTable(
  db: Db,
  table: SealedTable,
  keyring: Keyring,
  keyInUse: string,
): Promise<number> {
  let resealed = 0;
  for await (const rows of batchesUnderOtherKeys(db, table, keyInUse)) {
    const sealed = rows.map((row) => {
      const boundTo = table.boundTo(row as never);
      return keyring.seal(keyring.open(row, boundTo), boundTo);
    });
    await sql`
      update ${sql.id(table.name)} stored
      set key_id = ${keyInUse}, iv = batch.iv, cipher = batch.cipher
      from unnest(
        ${rows.map(({ primaryKey }) => primaryKey)}::json[],
        ${sealed.map(({ iv }) => iv)}::bytea[],
        ${sealed.map(({ cipher }) => cipher)}::bytea[]
      ) batch (primary_key, iv, cipher),
      ${matchingBatch(table, keyInUse)}`.execute(db);
    resealed += rows.length;
  }
  return resealed;
}

/** Destroys the table's positions, except those that are sealed with the key in use. */
export async function discardUnderOtherKeys(
  db: Db,
  table: SealedTable,
  keyInUse: string,
): Promise<void> {
  const discard = table.outlivesPosition
    ? sql`update ${sql.id(table.name)} stored set key_id = null, iv = null, cipher = null from`
    : sql`delete from ${sql.id(table.name)} stored using`;
  for await (const rows of batchesUnderOtherKeys(db, table, keyInUse)) {
    await sql`
      ${discard} unnest(${rows.map(({ primaryKey }) => primaryKey)}::json[]) batch (primary_key),
      ${matchingBatch(table, keyInUse)}`.execute(db);
  }
}

const keyOf = (alias: string, { primaryKey }: SealedTable): RawBuilder<unknown> =>
  sql.join(primaryKey.map((column) => sql.id(alias, column)));

/** A position that a server replaced or removed after the batch was read is left as it is. */
const matchingBatch = (table: SealedTable, keyInUse: string): RawBuilder<unknown> => sql`
  json_populate_record(null::${sql.id(table.name)}, batch.primary_key) chosen
  where (${keyOf('stored', table)}) = (${keyOf('chosen', table)}) and stored.key_id <> ${keyInUse}`;

async function* batchesUnderOtherKeys(
  db: Db,
  table: SealedTable,
  keyInUse: string,
): AsyncGenerator<Row[]> {
  const name = sql.id(table.name);
  const key = keyOf('stored', table);
  let rest = sql`true`;
  for (;;) {
    const { rows } = await sql<Row>`
      select *, (select to_json(it)::text from (select ${key}) it) as primary_key
      from ${name} stored where key_id <> ${keyInUse} and ${rest}
      order by ${key} limit ${ROWS_PER_BATCH}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`(${key}) > (
      select ${keyOf('done', table)} from json_populate_record(null::${name}, ${last.primaryKey}) done)`;
  }
}
